import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { EmptyState } from '@/components/ui/EmptyState';
import { t } from '@/i18n';

interface ErrorStateProps {
  message?: string;
  offline?: boolean;
  onRetry: () => void;
}

export function ErrorState({ message = t('errors.internal'), offline, onRetry }: ErrorStateProps) {
  const words = offline
    ? { icon: WifiOff, title: t('ui.offlineTitle'), message: t('ui.offlineMessage') }
    : { icon: CircleAlert, title: t('ui.errorTitle'), message };
  return <EmptyState {...words} action={{ label: t('common.retry'), onPress: onRetry }} />;
}
