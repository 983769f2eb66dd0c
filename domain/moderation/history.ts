import type { HistoryEvent } from '../review/application';
import type { AuditAction } from '../staff/audit';

/** One line of what the committee knows about a person. */
export interface HistoryLine {
  event: AuditAction | 'applied' | 'reported' | `earlier_${HistoryEvent['event']}`;
  at: number;
  actorName?: string | null;
  note?: string | null;
}

/** An entry of `identities/{key}.history`. */
export interface IdentityEvent extends HistoryEvent {
  /** The event concerns a deleted account, even if `at` is later than the next account's creation. */
  afterDeletion?: true;
}

export const fromEarlierAccount = ({ event, at }: HistoryEvent): HistoryLine => ({
  event: `earlier_${event}`,
  at,
});

/** The entries of `history` that the audit log lacks: reports, and every event of an earlier account. */
export function buildIdentityHistoryLines(
  history: IdentityEvent[],
  accountCreatedAt: number,
): HistoryLine[] {
  return history.flatMap(({ event, at, afterDeletion }) => {
    if (afterDeletion || at < accountCreatedAt) return fromEarlierAccount({ event, at });
    return event === 'reported' ? { event, at } : [];
  });
}
