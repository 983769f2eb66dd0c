import { router } from 'expo-router';
import Inbox from 'lucide-react-native/icons/inbox';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

/** The way to the console, for staff only. */
export function ConsoleLink() {
  if (!useMe().user.role) return null;
  return (
    <ListGroup>
      <ListRow icon={Inbox} title={t('status.console')} onPress={() => router.push('/console')} />
    </ListGroup>
  );
}
