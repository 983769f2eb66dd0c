import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { accountStorage } from '@/services/accountStorage';
import { useSession } from './session';

/** A store that belongs to the signed-in account, and starts over when that changes. */
export function createAccountStore<State extends object>(initial: State) {
  const store = create<State>(() => initial);
  useSession.subscribe(() => store.setState(initial, true));
  return store;
}

/** The same, kept on the device until sign-out. */
export function createStoredAccountStore<State extends object>(name: string, initial: State) {
  const storage = () =>
    createJSONStorage<State>(() => accountStorage(useSession.getState().userId));
  const store = create<State>()(persist(() => initial, { name, version: 1, storage: storage() }));
  useSession.subscribe(() => {
    // The reset goes to the last account's storage, which by now takes no writes.
    store.setState(initial, true);
    store.persist.setOptions({ storage: storage() });
    void store.persist.rehydrate();
  });
  return store;
}
