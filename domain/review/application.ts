import type { ProfileContent } from '../profile/profile';

export const VERDICTS = ['accepted', 'rejected', 'changes_requested'] as const;
export type Verdict = (typeof VERDICTS)[number];

export const NOTE_LIMIT = 1000;

/** What the committee remembers of a phone number or Apple id, also after its account is deleted. */
export interface HistoryEvent {
  event: 'rejected' | 'removed' | 'reported';
  at: number;
}

/** `applications/{id}`: one turn in the queue. */
export interface Application {
  id: string;
  userId: string;
  submittedAt: number;
  decision: Verdict | 'pending';
  reviewerId: string | null;
  note: string | null;
  decidedAt: number | null;
  /** Goes up with each edit, so that a decision names what the reviewer saw. */
  version: number;
  content: ProfileContent;
  /** On a resubmission, the turn that was sent back. */
  previous: Pick<Application, 'note' | 'decidedAt' | 'content'> | null;
  history: HistoryEvent[];
}
