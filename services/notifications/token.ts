import { provider as push } from '@provider/push/app';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { call } from '../api';
import { withinTimeLimit } from '../documents';

/** Outlives a sign-out, so that one made offline can still free the token later. */
const CLAIMED_TOKEN_KEY = 'pushToken';

let holder: string | null | undefined;
let handing = Promise.resolve();

async function registerToken(): Promise<void> {
  if (!push) return;
  // `register` never settles if the push service is unreachable, which would block `unregisterToken`.
  const token = await withinTimeLimit(push.register());
  await AsyncStorage.setItem(CLAIMED_TOKEN_KEY, token);
  await call('notifications.register', { token });
}

async function unregisterToken(): Promise<void> {
  const token = await AsyncStorage.getItem(CLAIMED_TOKEN_KEY);
  if (!token) return;
  await call('notifications.unregister', { token });
  await AsyncStorage.removeItem(CLAIMED_TOKEN_KEY);
}

/** Points this device's pushes at the signed-in account, or at none. After a failure, call it again. */
export function handPushTokenTo(userId: string | null): void {
  handing = handing.then(async () => {
    if (holder === userId) return;
    const [{ status }] = await Promise.allSettled([userId ? registerToken() : unregisterToken()]);
    holder = status === 'fulfilled' ? userId : undefined;
  });
}
