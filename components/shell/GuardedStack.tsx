import { Stack } from 'expo-router';
import { STACK_OPTIONS } from '@/components/shell/PlainStack';
import { hasAccess, type Access } from '@/domain/member/access';
import { isClosed } from '@/domain/member/status';
import { useVisitor } from '@/hooks/session/useMe';
import { useTimeZoneSync } from '@/hooks/session/useTimeZoneSync';
import { useScreens } from '@/hooks/shell/useScreens';

/** Who may open which part of the app. Anyone else falls to the index, which sends them home. */
export function GuardedStack() {
  const me = useVisitor();
  const may = (access: Access) => me !== null && hasAccess(me, access);
  const closed = me !== null && isClosed(me.user.status);
  const { screens } = useScreens(me !== null);
  useTimeZoneSync();

  return (
    <>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="index" />
        <Stack.Protected guard={!me}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Protected guard={may('applicant')}>
          <Stack.Screen name="(applicant)" />
        </Stack.Protected>
        <Stack.Protected guard={may('member')}>
          <Stack.Screen name="(member)" />
          <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
        </Stack.Protected>
        <Stack.Protected guard={closed}>
          <Stack.Screen name="closed" />
        </Stack.Protected>
        <Stack.Protected guard={may('signedIn') && !closed}>
          <Stack.Screen name="settings" />
        </Stack.Protected>
        <Stack.Protected guard={may('signedIn') && !closed && me?.user.status !== 'draft'}>
          <Stack.Screen name="intentions" />
          <Stack.Screen name="interests" />
          <Stack.Screen name="selfie" />
        </Stack.Protected>
        <Stack.Protected guard={may('signedIn')}>
          <Stack.Screen name="export" />
        </Stack.Protected>
        <Stack.Protected guard={may('moderator')}>
          <Stack.Screen name="console" />
        </Stack.Protected>
      </Stack>
      {screens && may('member') && <screens.PlanWatcher />}
    </>
  );
}
