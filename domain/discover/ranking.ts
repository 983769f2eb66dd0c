import type { Traits } from '../intentions/traits';
import { chunks } from '../lists';

export interface Candidate {
  id: string;
  score: number;
  likesViewer: boolean;
}

/** With the 12 rosters that a 50 km circle can touch, this keeps a page within 35 reads. */
const DECK_PAGE_SIZE = 15;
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
  const ranked = highest(RANKED_CARDS, candidates, ({ score }) => score);
  const others = candidates.filter((candidate) => !ranked.includes(candidate));
  const drawn = highest(WILD_CARDS, others, ({ likesViewer }) => Number(likesViewer) + random());
  const wild = highest(WILD_CARDS, drawn, random);
  return chunks(ranked, RANKED_CARDS / WILD_CARDS).flatMap((run, index) =>
    run.concat(wild[index] ?? []),
  );
}

/** The highest first. A large city has too many candidates to sort them all. */
function highest(
  count: number,
  candidates: Candidate[],
  measure: (candidate: Candidate) => number,
) {
  let best: { candidate: Candidate; value: number }[] = [];
  for (const candidate of candidates) {
    const value = measure(candidate);
    if (value <= (best[count - 1]?.value ?? -Infinity)) continue;
    best = [...best, { candidate, value }].sort((a, b) => b.value - a.value).slice(0, count);
  }
  return best.map(({ candidate }) => candidate);
}
