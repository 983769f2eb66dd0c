import { MINUTE } from '../time';

/** A closed laptop says no goodbye, so a mark lapses unless it is renewed. */
export const PRESENCE_LASTS = 2 * MINUTE;

/** `reviewing/{reviewer's uid}`: the application that a reviewer has open. */
export interface ReviewerPresence {
  reviewerId: string;
  name: string | null;
  applicationId: string;
  until: number;
}
