import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { askHub } from '@/dev/hub/fromApp';
import type { PushEvent } from '@/domain/push';
import { SECOND } from '@/domain/time';
import type { Push } from '@/services/providers/interfaces';

import { TOKEN_KEY, type Delivery, type TestDecision } from './delivery';

const RETRY_AFTER = 2 * SECOND;

async function loadToken() {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

let deviceToken: Promise<string> | undefined;
const register = () => (deviceToken ??= loadToken());

/** Long polling, which phones and browsers both do with nothing but `fetch`. */
async function listen(onEvent: (event: PushEvent) => void, signal: AbortSignal) {
  const path = `/push/${await register()}/next`;
  let query = '';
  while (!signal.aborted) {
    const delivery = onlineManager.isOnline()
      ? await askHub<Delivery>(path + query, undefined, signal).catch(() => null)
      : null;
    if (delivery) {
      query = `?after=${delivery.cursor}`;
      delivery.events.forEach(onEvent);
    } else {
      await new Promise((resume) => setTimeout(resume, RETRY_AFTER));
    }
  }
}

export const provider: Push = {
  register,
  onMessage(listener) {
    const subscription = new AbortController();
    void listen((event) => listener(event, false), subscription.signal);
    return () => subscription.abort();
  },
};

export async function emitTestEvent(decision: TestDecision) {
  await askHub(`/push/${await register()}/test`, { decision });
}
