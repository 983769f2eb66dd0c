import { useLocalSearchParams } from 'expo-router';
import { TOPICS } from '@/domain/lounge/post';

/** The topic that the address names, if it is one. */
export function useTopic() {
  const { topic } = useLocalSearchParams();
  return TOPICS.find((each) => each === topic);
}
