import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { t } from '@/i18n';

export function Vouched() {
  const goBack = useGoBack('/waitlist');
  return (
    <Screen header={<Header onBack={goBack} />}>
      <EmptyState
        icon={HeartHandshake}
        title={t('vouching.entered.row')}
        message={t('vouching.entered.message')}
        action={{ label: t('vouching.entered.done'), onPress: goBack }}
      />
    </Screen>
  );
}
