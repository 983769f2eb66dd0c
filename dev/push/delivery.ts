import type { PushEvent } from '@/domain/push';

/** What an open app is handed, and where its next request goes on from. */
export interface Delivery {
  events: PushEvent[];
  cursor: number;
}

export const TEST_DECISIONS = ['accepted', 'rejected'] as const;
export type TestDecision = (typeof TEST_DECISIONS)[number];

/** Where a device keeps its token in AsyncStorage. */
export const TOKEN_KEY = 'dev.pushToken';
