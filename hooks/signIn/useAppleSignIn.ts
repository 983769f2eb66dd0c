import { useMutation, useQuery } from '@tanstack/react-query';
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
  const { data: available = false } = useQuery({
    queryKey: ['appleAvailable'],
    queryFn: () => appleSheet.isAvailable(),
    networkMode: 'always',
  });
  const { mutate, isPending } = useMutation({ mutationFn: signInWithApple, onError: showError });
  return { available, busy: isPending, start: () => mutate() };
}
