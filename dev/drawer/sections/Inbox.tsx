import MessageSquare from 'lucide-react-native/icons/message-square';

import { ListRow } from '@/components/ui/ListRow';
import { newestCode } from '@/dev/sms/text';

import { Section } from '../Section';
import { copyCode, useTexts } from '../texts';

const SHOWN = 2;

const timeOf = (moment: number) =>
  new Date(moment).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });

export function Inbox() {
  const { data: texts = [], isError } = useTexts();
  return (
    <Section title="SMS inbox">
      {isError && <ListRow title="The hub is not answering" subtitle="Is npm start running?" />}
      {texts.length === 0 && !isError && (
        <ListRow icon={MessageSquare} title="No texts yet" subtitle="Sign-in codes arrive here." />
      )}
      {texts.slice(0, SHOWN).map((text) => (
        <ListRow
          key={text.id}
          icon={MessageSquare}
          title={newestCode([text])}
          subtitle={`${text.phone} · ${timeOf(text.sentAt)}`}
          value="Copy"
          onPress={() => copyCode(text)}
        />
      ))}
    </Section>
  );
}
