import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { showError } from '@/hooks/server/useChange';
import { call } from '@/services/api';
import { appleSheet } from '@/services/providers/apple';
import { signIn } from '@/services/session';

async function signInWithApple(): Promise<void> {
  const { nonce } = await call('signIn.appleNonce', {});
  const credential = await appleSheet.authorize(nonce);
  if (credential) await signIn((await call('signIn.verifyApple', credential)).token);
}

export function useAppleSignIn() {
  // Not a query, because sign-out clears the query cache just after Welcome mounts.
  const [available, setAvailable] = useState(false);
  useEffect(() => void appleSheet.isAvailable().then(setAvailable), []);
  const { mutate, isPending } = useMutation({ mutationFn: signInWithApple, onError: showError });
  return { available, busy: isPending, start: () => mutate() };
}
