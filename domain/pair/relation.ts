import { isListed, MATCH_STATES, type MatchState, type Pair } from './pair';

/** What the visibility rule needs to know of a pair. */
export interface Relation {
  /** By either of them. */
  blocked: boolean;
  /** The viewer has liked, passed, written to or declined the other. */
  answered: boolean;
  likesViewer: boolean;
  /** The other's request is in the viewer's list. */
  awaitsViewer: boolean;
  match: MatchState;
}

export function relationOf({ mine, theirs, match }: Pair): Relation {
  return {
    blocked: mine.blockedAt !== null || theirs.blockedAt !== null,
    answered:
      Boolean(mine.like ?? mine.pass ?? mine.request) || theirs.request?.status === 'declined',
    likesViewer: theirs.like !== null,
    awaitsViewer: isListed(theirs.request),
    match,
  };
}

/** A relation as the small number that the seen documents store. Strangers are 0. */
export function packRelation(relation: Relation): number {
  const { blocked, answered, likesViewer, awaitsViewer, match } = relation;
  return (
    Number(blocked) |
    (Number(answered) << 1) |
    (Number(likesViewer) << 2) |
    (Number(awaitsViewer) << 3) |
    (MATCH_STATES.indexOf(match) << 4)
  );
}

export function unpackRelation(mark: number): Relation {
  return {
    blocked: Boolean(mark & 1),
    answered: Boolean(mark & 2),
    likesViewer: Boolean(mark & 4),
    awaitsViewer: Boolean(mark & 8),
    match: MATCH_STATES[mark >> 4] ?? 'ended',
  };
}
