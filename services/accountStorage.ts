import AsyncStorage from '@react-native-async-storage/async-storage';

const OWNER_KEY = 'akoma.account';

let owner: string | null = null;

export const lastOwner = () => AsyncStorage.getItem(OWNER_KEY);

/** Gives the device's storage to one account, or to none, and erases what any other left there. */
export async function handStorageTo(userId: string | null): Promise<void> {
  owner = userId;
  const keys = await AsyncStorage.getAllKeys();
  const isOwn = (key: string) =>
    userId !== null && (key === OWNER_KEY || key.startsWith(`${OWNER_KEY}.${userId}.`));
  const others = keys.filter((key) => key.startsWith(OWNER_KEY) && !isOwn(key));
  await Promise.all(others.map((key) => AsyncStorage.removeItem(key)));
  if (userId) await AsyncStorage.setItem(OWNER_KEY, userId);
}

/** One account's part of AsyncStorage. A write that arrives after its sign-out is dropped. */
export function accountStorage(userId: string | null | undefined) {
  const keyOf = (name: string) => `${OWNER_KEY}.${userId}.${name}`;
  return {
    getItem: (name: string) => AsyncStorage.getItem(keyOf(name)),
    removeItem: (name: string) => AsyncStorage.removeItem(keyOf(name)),
    async setItem(name: string, value: string) {
      if (userId && userId === owner) await AsyncStorage.setItem(keyOf(name), value);
    },
  };
}
