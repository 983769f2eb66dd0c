import { LoungeRoom } from '@/components/lounge/LoungeRoom';
import { Threads } from '@/components/lounge/Threads';

export function LoungeScreen() {
  return (
    <LoungeRoom>
      <Threads />
    </LoungeRoom>
  );
}
