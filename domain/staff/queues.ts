import type { Feed } from '../feeds';

/** Work that waits for the committee, named by the feed that keeps it live. */
export type Queue = Extract<Feed, 'applications' | 'profileChanges' | 'selfies' | 'reports'>;

/** Firestore counts a thousand documents for the price of one read. */
export const LONGEST_COUNT = 999;
