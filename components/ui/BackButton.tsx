import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { IconButton } from '@/components/ui/IconButton';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { t } from '@/i18n';

export function BackButton({ fallback = '/', onPress }: { fallback?: Href; onPress?: () => void }) {
  const goBack = useGoBack(fallback);
  return <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onPress ?? goBack} />;
}
