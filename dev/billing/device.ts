import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { askHub } from '@/dev/hub/fromApp';
import { useSession } from '@/store/session';

import { STORE_ACCOUNT_KEY, storePath, type StoreAccount } from './account';

const OWN_ACCOUNT_KEY = 'dev.ownStoreAccount';

const newAccountName = () => `buyer-${randomUUID().slice(0, 6)}@example.com`;

async function loadOwnAccount() {
  const name = (await AsyncStorage.getItem(OWN_ACCOUNT_KEY)) ?? newAccountName();
  await AsyncStorage.setItem(OWN_ACCOUNT_KEY, name);
  return name;
}

let ownAccount: Promise<string> | undefined;

/** The one picked in the drawer; else the one that pays for the member, as on their own phone; else the device's. */
export async function storeAccountName(): Promise<string> {
  return (
    (await AsyncStorage.getItem(STORE_ACCOUNT_KEY)) ??
    (await askHub<string | null>(`/store/payers/${useSession.getState().userId}`)) ??
    (ownAccount ??= loadOwnAccount())
  );
}

export const pickStoreAccount = (name: string) =>
  name ? AsyncStorage.setItem(STORE_ACCOUNT_KEY, name) : AsyncStorage.removeItem(STORE_ACCOUNT_KEY);

export async function askAsBuyer<Reply>(action: string, body?: object) {
  return askHub<Reply>(storePath(await storeAccountName(), action), body);
}

export const useStoreAccount = () =>
  useQuery({ queryKey: ['dev', 'store'], queryFn: () => askAsBuyer<StoreAccount>(''), gcTime: 0 });
