import { useCalendars } from 'expo-localization';
import { useCall } from '@/hooks/server/useCall';
import { useVisitor } from './useMe';

/** Tells the server the device's time zone whenever it differs, since allowances reset at local midnight. */
export function useTimeZoneSync(): void {
  const me = useVisitor();
  const [{ timeZone }] = useCalendars();
  useCall(
    'members.setTimeZone',
    me && timeZone && timeZone !== me.user.timeZone ? { timeZone } : null,
    { staleTime: Infinity },
  );
}
