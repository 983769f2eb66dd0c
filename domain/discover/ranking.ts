export interface Candidate {
  id: string;
  km: number;
  likesViewer: boolean;
}

/** With the 12 rosters that a 50 km circle can touch, this keeps a page within 35 reads. */
export const DECK_PAGE_SIZE = 15;
const ADMIRERS_PER_PAGE = 5;

/**
 * The nearest people, with a few who already like the viewer. The page is shuffled, so that an
 * admirer cannot be told by standing out of order.
 */
export function choosePage(candidates: Candidate[], random: () => number): Candidate[] {
  const ranked = [...candidates].sort((a, b) => a.km - b.km);
  const admirers = ranked.filter(({ likesViewer }) => likesViewer).slice(0, ADMIRERS_PER_PAGE);
  return [...new Set([...admirers, ...ranked.slice(0, DECK_PAGE_SIZE)])]
    .slice(0, DECK_PAGE_SIZE)
    .map((candidate) => ({ candidate, order: random() }))
    .sort((a, b) => a.order - b.order)
    .map(({ candidate }) => candidate);
}
