import { EnableNotificationsRow } from '@/components/notifications/EnableNotificationsRow';
import { NotificationChoices } from '@/components/settings/NotificationChoices';
import { Header } from '@/components/ui/Header';
import { ListGroup } from '@/components/ui/ListGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { hasAccess } from '@/domain/member/access';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

export function NotificationsScreen() {
  const isMember = hasAccess(useMe(), 'member');
  return (
    <Screen scroll header={<Header title={t('settings.notifications.title')} back="/settings" />}>
      <ListGroup>
        <EnableNotificationsRow />
      </ListGroup>
      {isMember && <NotificationChoices />}
      <Text variant="caption" tone="muted">
        {t('settings.notifications.always')}
      </Text>
    </Screen>
  );
}
