import { Stack } from 'expo-router';

/** Each screen draws its own header. */
export const STACK_OPTIONS = { headerShown: false };

export function PlainStack() {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
