import { DRAWER_HIDDEN_KEY } from '@/dev/drawer/hidden';
import { env } from '@/dev/guard';
import { askHubAsServer } from '@/dev/hub/fromServer';
import { requestJson } from '@/dev/hub/request';
import { localServer } from '@/dev/hub/server';
import { settings } from '@/dev/hub/settings';
import { TOKEN_KEY } from '@/dev/push/delivery';
import type { PushEvent } from '@/domain/push';
import { HOUR } from '@/domain/time';

export interface Account {
  id: string;
}

/** The push token of every browser that is opened as this person. */
export const pushTokenOf = ({ id }: Account) => `device-${id}`;

/** What the server has sent to that token, oldest first. */
export const pushesTo = (person: Account) =>
  askHubAsServer<PushEvent[]>(`/push/${pushTokenOf(person)}`);

/** Signs in at the Auth emulator, and gives the entry in which Firebase Auth keeps a session. */
async function storedSession({ id }: Account) {
  const { apiKey } = settings.firebase;
  const api = `http://${env('FIREBASE_AUTH_EMULATOR_HOST')}/identitytoolkit.googleapis.com/v1`;
  const { idToken, refreshToken } = await requestJson<Record<string, string>>(
    `${api}/accounts:signInWithCustomToken?key=${apiKey}`,
    { token: await localServer.auth.createCustomToken(id), returnSecureToken: true },
  );
  const stsTokenManager = { accessToken: idToken, refreshToken, expirationTime: Date.now() + HOUR };
  return {
    name: `firebase:authUser:${apiKey}:[DEFAULT]`,
    value: JSON.stringify({ uid: id, emailVerified: false, isAnonymous: false, stsTokenManager }),
  };
}

/** What a browser has stored before it first opens the app. */
export async function storageOf(person: Account | null, { drawer = false } = {}) {
  const localStorage = drawer ? [] : [{ name: DRAWER_HIDDEN_KEY, value: 'true' }];
  if (person) {
    localStorage.push(await storedSession(person), { name: TOKEN_KEY, value: pushTokenOf(person) });
  }
  return { cookies: [], origins: [{ origin: env('AKOMA_APP_URL'), localStorage }] };
}
