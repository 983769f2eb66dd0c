import * as z from 'zod';
import { t } from '@/i18n';
import { unique } from '../lists';
import { NOTE_LIMIT } from '../review/application';
import { OUTCOMES, photoKeysIn, type Report } from '../safety/report';
import { idSchema, paragraphsSchema } from '../schemas';

export const REPORTS_PER_DECISION = 20;

const idsSchema = z.array(idSchema).max(REPORTS_PER_DECISION).overwrite(unique);

/** It names the reports that were read, so one that arrives meanwhile stays open. */
export const reportDecisionSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    reportIds: idsSchema.min(1),
    outcome: z.enum(OUTCOMES),
    note: paragraphsSchema({ min: 0, max: NOTE_LIMIT }).default(''),
    /** The keys of the photos, and the ids of the posts, to take down. */
    takeDown: z.array(idSchema).max(100).default([]),
  })
  .refine(({ outcome, takeDown }) => outcome !== 'takeDown' || takeDown.length > 0, {
    path: ['takeDown'],
    error: t('reports.takeDown.choose'),
  })
  .refine(({ outcome, note }) => outcome === 'dismiss' || note, {
    path: ['note'],
    error: t('reports.noteRequired'),
  });

export type ReportDecision = z.output<typeof reportDecisionSchema>;

/** What in the evidence is the reported member's own, and so can be taken down. */
export function removableIn(reports: Pick<Report, 'targetId' | 'evidence'>[]) {
  const photoKeys = reports.flatMap(({ targetId, evidence: { profile, messages } }) =>
    photoKeysIn({ profile, messages: messages.filter(({ fromId }) => fromId === targetId) }),
  );
  const posts = reports.flatMap(({ evidence }) => evidence.post ?? []);
  return {
    photoKeys: unique(photoKeys),
    posts: [...new Map(posts.map((post) => [post.id, post])).values()],
  };
}
