import { isDeepStrictEqual } from 'node:util';
import type { Listing } from '@/domain/member/listing';

/** The fields with which a member limits who sees them. */
const VISIBILITY_FIELDS = ['incognitoUntil', 'pausedFrom', 'hiddenNumbers'] as const;

export function hasVisibilityChanged(before: Listing, after: Listing): boolean {
  return VISIBILITY_FIELDS.some((field) => !isDeepStrictEqual(before[field], after[field]));
}
