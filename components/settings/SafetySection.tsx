import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { t } from '@/i18n';

const PAGES = [
  { page: 'blocked', icon: Ban, title: t('safety.blocked.title') },
  { page: 'hidden-words', icon: MessageSquareOff, title: t('safety.words.title') },
  { page: 'past-matches', icon: Flag, title: t('safety.past.title') },
  { page: 'past-requests', icon: MessageSquareWarning, title: t('safety.pastRequests.title') },
];

export function SafetySection() {
  return (
    <>
      <SectionLabel title={t('settings.safety')} />
      <ListGroup>
        {PAGES.map(({ page, ...row }) => (
          <ListRow key={page} {...row} onPress={() => router.push(`/settings/${page}`)} />
        ))}
      </ListGroup>
    </>
  );
}
