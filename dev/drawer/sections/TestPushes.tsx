import Bell from 'lucide-react-native/icons/bell';

import { emitTestEvent } from '@/dev/push/app';
import { TEST_DECISIONS } from '@/dev/push/delivery';
import { useSession } from '@/store/session';

import { ActionRow } from '../ActionRow';
import { Section, type SectionProps } from '../Section';

export function TestPushes({ close }: SectionProps) {
  const userId = useSession((session) => session.userId);
  if (!userId) return null;
  return (
    <Section title="Send this device a test push">
      {TEST_DECISIONS.map((decision) => (
        <ActionRow
          key={decision}
          icon={Bell}
          title={`Application ${decision}`}
          run={() => emitTestEvent(decision)}
          onDone={close}
        />
      ))}
    </Section>
  );
}
