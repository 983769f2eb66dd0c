import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MapPin from 'lucide-react-native/icons/map-pin';

import { toast } from '@/components/ui/toast';
import { askHub } from '@/dev/hub/fromApp';
import { useVisitor } from '@/hooks/session/useMe';
import { queryClient } from '@/services/queryClient';
import { useDeck } from '@/store/deck';

import { ActionRow } from '../ActionRow';
import { Section, type SectionProps } from '../Section';

async function bringCommunity(userId: string) {
  const { city } = await askHub<{ city: string }>('/community/bring', { userId });
  useDeck.setState(({ deal }) => ({ cards: [], deal: deal + 1, more: true }));
  await queryClient.invalidateQueries();
  toast(`The community now lives around ${city}.`, { tone: 'success' });
}

export function Shortcuts({ close }: SectionProps) {
  const user = useVisitor()?.user;
  if (user?.status !== 'waitlisted' && user?.status !== 'accepted') return null;
  return (
    <Section title="Shortcuts">
      {user.status === 'waitlisted' && (
        <ActionRow
          icon={BadgeCheck}
          title="Accept my application"
          subtitle="Ruth, a reviewer, lets you in."
          run={() => askHub('/community/accept', { userId: user.id })}
          onDone={close}
        />
      )}
      <ActionRow
        icon={MapPin}
        title="Bring the community to my city"
        subtitle="Every demo member moves near you."
        run={() => bringCommunity(user.id)}
        onDone={close}
      />
    </Section>
  );
}
