import { LoungeRoom } from '@/components/lounge/LoungeRoom';
import { Threads } from '@/components/lounge/Threads';

export default function LoungeScreen() {
  return (
    <LoungeRoom>
      <Threads />
    </LoungeRoom>
  );
}
