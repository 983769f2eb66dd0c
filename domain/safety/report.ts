import type { Message } from '../chat/records';
import type { Card } from '../member/card';

export const REPORT_REASONS = ['harassment', 'inappropriate_photo', 'fake', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const OUTCOMES = ['dismiss', 'warn', 'takeDown', 'remove'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const REPORT_TEXT_LIMIT = 1000;
export const EVIDENCE_MESSAGES = 50;

export interface ReportedPost {
  id: string;
  title: string | null;
  body: string;
  /** The reporter saw no name on it. */
  nameless: boolean;
}

export type KeptMessage = Pick<Message, 'id' | 'fromId' | 'text' | 'photoKey' | 'sentAt'>;

/** As things stood when the report was made. */
export interface Evidence {
  /** Null if the member had already deleted their account. */
  profile: Card | null;
  /** Oldest first. */
  messages: KeptMessage[];
  post: ReportedPost | null;
}

/** `reports/{id}`, found by `reporterId` and `targetId`. It outlives both accounts. */
export interface Report {
  id: string;
  reporterId: string;
  reporterName: string;
  targetId: string;
  targetName: string;
  targetIdentityKey: string;
  reason: ReportReason;
  text: string | null;
  evidence: Evidence;
  createdAt: number;
  state: 'open' | 'actioned' | 'dismissed';
  decision: { id: string; outcome: Outcome; at: number } | null;
}

/** `cases/{targetId}`: one row of the committee's queue, for as long as a member has open reports. */
export interface Case {
  id: string;
  firstName: string;
  photoKey: string | null;
  reason: ReportReason;
  openedAt: number;
  openReports: number;
}

export function caseOf(oldest: Report, openReports: number): Case {
  return {
    id: oldest.targetId,
    firstName: oldest.targetName,
    photoKey: oldest.evidence.profile?.photos[0]?.key ?? null,
    reason: oldest.reason,
    openedAt: oldest.createdAt,
    openReports,
  };
}

export function photoKeysIn({ profile, messages }: Pick<Evidence, 'profile' | 'messages'>) {
  return [
    ...(profile?.photos.map(({ key }) => key) ?? []),
    ...messages.flatMap(({ photoKey }) => photoKey ?? []),
  ];
}
