import { Redirect } from 'expo-router';
import { useSections } from '@/hooks/console/useSections';

export function ConsoleHomeScreen() {
  const [first] = useSections().sections;
  return first ? <Redirect href={`/console/${first.name}`} /> : null;
}
