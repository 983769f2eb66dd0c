import { usePathname } from 'expo-router';
import { ConsolePage, type ConsolePageProps } from '@/components/console/ConsolePage';
import { useIsWide } from '@/hooks/console/useIsWide';

/** The detail half of a `ListDetail`. On a phone it leads back to the list. */
export function DetailPage(props: Omit<ConsolePageProps, 'back'>) {
  const list = usePathname();
  return <ConsolePage scroll back={useIsWide() ? undefined : list} {...props} />;
}
