import type { SwipeAction } from '../pair/pair';

/** A card let go this many points from the middle is swiped. */
export const SWIPE_DISTANCE = 110;

const SHORTEST_FLICK = 40;
// A flick counts for as far as it would carry the card in this time.
const FLICK_SECONDS = 0.12;

/** Null when the card should spring back. One flung toward the middle is a change of mind. */
export function actionOfDrag(distance: number, pointsPerSecond: number): SwipeAction | null {
  const reach = Math.sign(distance) * (distance + pointsPerSecond * FLICK_SECONDS);
  if (Math.abs(distance) < SHORTEST_FLICK || reach < SWIPE_DISTANCE) return null;
  return distance > 0 ? 'like' : 'pass';
}
