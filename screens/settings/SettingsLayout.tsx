import { Stack } from 'expo-router';
import { STACK_OPTIONS } from '@/components/shell/PlainStack';
import { hasAccess } from '@/domain/member/access';
import { useMe } from '@/hooks/session/useMe';

export function SettingsLayout() {
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="index" />
      <Stack.Protected guard={hasAccess(useMe(), 'member')}>
        <Stack.Screen name="blocked" />
        <Stack.Screen name="hidden-words" />
        <Stack.Screen name="past-matches" />
        <Stack.Screen name="past-requests" />
        <Stack.Screen name="subscription" />
      </Stack.Protected>
    </Stack>
  );
}
