/** Lists that only a function may read, and that stay live through a revision mark. */
export type Feed =
  'applications' | 'reviewing' | 'profileChanges' | 'selfies' | 'reports' | 'lounge';

/** `revisions/{feed}`: a counter with no content. */
export interface Revision {
  count: number;
  movedAt: number;
}
