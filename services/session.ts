import { onAuthStateChanged, signInWithCustomToken } from 'firebase/auth';
import { useSession } from '@/store/session';
import { deleteAccountFiles } from './accountFiles';
import { handStorageTo, lastOwner } from './accountStorage';
import { reportError } from './crashReports';
import { auth } from './firebase';
import { dismissNotifications } from './notifications/dismiss';
import { keepCacheFor } from './queryCache';
import { queryClient } from './queryClient';

let stopKeepingCache: (() => void) | undefined;

async function switchTo(userId: string | null): Promise<void> {
  const { userId: current } = useSession.getState();
  if (current === userId) return;
  // The write fails when the device's storage is full, which must not block the sign-in.
  const erased = handStorageTo(userId).catch(reportError);
  // The screens go first, so that none asks for the last account's data again.
  if (current) useSession.setState({ userId: null });
  stopKeepingCache?.();
  await erased;
  if (current) await Promise.all([deleteAccountFiles(), dismissNotifications()]).catch(reportError);
  queryClient.clear();
  stopKeepingCache = userId ? await keepCacheFor(userId) : undefined;
  useSession.setState({ userId });
}

/** Opens the last account from the device at once: Firebase confirms it only after a round trip. */
export function startSession(): void {
  let switching = lastOwner()
    .then((userId) => (userId ? switchTo(userId) : undefined))
    .catch(reportError);
  onAuthStateChanged(auth, (user) => {
    switching = switching.then(() => switchTo(user?.uid ?? null)).catch(reportError);
  });
}

export async function signIn(token: string): Promise<void> {
  await signInWithCustomToken(auth, token);
}

export const signOut = () => auth.signOut();
