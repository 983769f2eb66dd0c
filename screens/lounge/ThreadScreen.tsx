import { useLocalSearchParams } from 'expo-router';
import { LoungeRoom } from '@/components/lounge/LoungeRoom';
import { Thread } from '@/components/lounge/Thread';
import { useGoBack } from '@/hooks/ui/useGoBack';

export function ThreadScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LoungeRoom key={id} onLeave={useGoBack('/lounge')}>
      <Thread id={id} />
    </LoungeRoom>
  );
}
