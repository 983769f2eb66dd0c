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

/** What only the phone number or Apple id remembers. The audit log has this account's decisions. */
export function rememberedLines(history: IdentityEvent[], accountCreatedAt: number): HistoryLine[] {
  return history.flatMap(({ event, at, afterDeletion }) => {
    if (afterDeletion || at < accountCreatedAt) return fromEarlierAccount({ event, at });
    return event === 'reported' ? { event, at } : [];
  });
}
