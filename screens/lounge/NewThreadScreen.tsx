import { LoungeRoom } from '@/components/lounge/LoungeRoom';
import { NewThread } from '@/components/lounge/NewThread';
import { useGoBack } from '@/hooks/ui/useGoBack';

export function NewThreadScreen() {
  return (
    <LoungeRoom onLeave={useGoBack('/lounge')}>
      <NewThread />
    </LoungeRoom>
  );
}
