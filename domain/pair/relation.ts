import { MATCH_STATES, type MatchState, type Pair } from './pair';

/** What the visibility rule needs to know of a pair. */
export interface Relation {
  /** By either of them. */
  blocked: boolean;
  /** The viewer has liked, passed, written to or declined the other. */
  answered: boolean;
  likesViewer: boolean;
  match: MatchState;
}

export function relationOf({ mine, theirs, match }: Pair): Relation {
  return {
    blocked: mine.blockedAt !== null || theirs.blockedAt !== null,
    answered:
      Boolean(mine.like ?? mine.pass ?? mine.request) || theirs.request?.status === 'declined',
    likesViewer: theirs.like !== null,
    match,
  };
}

/** A relation as the small number that the seen documents store. Strangers are 0. */
export function packRelation({ blocked, answered, likesViewer, match }: Relation): number {
  return (
    Number(blocked) |
    (Number(answered) << 1) |
    (Number(likesViewer) << 2) |
    (MATCH_STATES.indexOf(match) << 3)
  );
}

export function unpackRelation(mark: number): Relation {
  return {
    blocked: Boolean(mark & 1),
    answered: Boolean(mark & 2),
    likesViewer: Boolean(mark & 4),
    match: MATCH_STATES[mark >> 3] ?? 'ended',
  };
}
