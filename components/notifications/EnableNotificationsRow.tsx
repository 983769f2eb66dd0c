import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { ListRow } from '@/components/ui/ListRow';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { t } from '@/i18n';

const ICONS = { undetermined: Bell, denied: BellOff, unavailable: BellOff, granted: BellRing };

/** A row for a `ListGroup` that says whether this device shows notifications, and turns them on. */
export function EnableNotificationsRow() {
  const { permission = 'undetermined', enable } = usePushPermission();
  const canEnable = permission === 'undetermined' || permission === 'denied';
  return (
    <ListRow
      icon={ICONS[permission]}
      title={t(`notifications.enable.${permission}.title`)}
      subtitle={t(`notifications.enable.${permission}.subtitle`)}
      onPress={canEnable ? enable : undefined}
    />
  );
}
