import type { Traits } from '../intentions/traits';
import { chunks } from '../lists';

export interface Candidate {
  id: string;
  score: number;
  likesViewer: boolean;
}

/** With the 12 rosters that a 50 km circle can touch, this keeps a page within 35 reads. */
export const DECK_PAGE_SIZE = 15;
const WILD_CARDS = 5;
const RANKED_CARDS = DECK_PAGE_SIZE - WILD_CARDS;

/** How well two people might suit. Each doubling of the distance costs as much as one shared interest. */
export function scoreOf({ goal, children, faith, schools, interests }: Traits, km: number): number {
  const outlook = (goal ? 4 : 0) + (children ? 2 : 0) + (faith ? 2 : 0);
  return outlook + 2 * schools.length + interests.length - Math.log2(km);
}

/**
 * The best scores in order, with a wild card after every second one: someone who already likes the
 * viewer, or else anyone at all, so that an admirer cannot be told by standing out of order.
 */
export function choosePage(candidates: Candidate[], random: () => number): Candidate[] {
  const ranked = highestFirst(candidates, ({ score }) => score);
  const others = ranked.splice(RANKED_CARDS);
  const drawn = highestFirst(others, ({ likesViewer }) => Number(likesViewer) + random());
  const wild = highestFirst(drawn.slice(0, WILD_CARDS), random);
  return chunks(ranked, RANKED_CARDS / WILD_CARDS).flatMap((run, index) =>
    run.concat(wild[index] ?? []),
  );
}

function highestFirst(candidates: Candidate[], measure: (candidate: Candidate) => number) {
  return candidates
    .map((candidate) => ({ candidate, value: measure(candidate) }))
    .sort((a, b) => b.value - a.value)
    .map(({ candidate }) => candidate);
}
