import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { MINUTE } from '@/domain/time';
import { useSession } from './session';

const SIGN_IN_TAKES_AT_MOST = 15 * MINUTE;

interface Deletion {
  /** A sign-in before this time leads back to the deletion page. */
  returnBefore: number;
  /** Set as an account is deleted, for the words that follow its sign-out. */
  farewell: { hadPlan: boolean } | null;
}

export const useDeletion = create<Deletion>()(
  persist((): Deletion => ({ returnBefore: 0, farewell: null }), {
    name: 'deletion',
    storage: createJSONStorage(() => AsyncStorage),
    // A phone's browser may reload the page while its owner looks for the code.
    partialize: ({ returnBefore }) => ({ returnBefore }),
  }),
);

useSession.subscribe(({ userId }) => userId && useDeletion.setState({ farewell: null }));

export function returnAfterSignIn(): void {
  useDeletion.setState({ returnBefore: Date.now() + SIGN_IN_TAKES_AT_MOST });
}

export function forgetReturn(): void {
  useDeletion.setState({ returnBefore: 0 });
}

export function isDeletionUnderWay(signedIn: boolean): boolean {
  const { returnBefore, farewell } = useDeletion.getState();
  return signedIn ? Date.now() < returnBefore : farewell !== null;
}
