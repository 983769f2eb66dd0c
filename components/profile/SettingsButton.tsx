import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/i18n';

export function SettingsButton() {
  return (
    <IconButton
      icon={Settings}
      label={t('status.settings')}
      onPress={() => router.push('/settings')}
    />
  );
}
