import type { Place } from '../geo';
import type { ProfileContent } from '../profile/profile';

/** `drafts/{uid}`, written by its owner: the application so far. Only Submit makes it count. */
export interface Draft extends Partial<Omit<ProfileContent, 'city' | 'region'>> {
  home?: Place;
  /** The step to resume at, from 0. */
  step?: number;
}
