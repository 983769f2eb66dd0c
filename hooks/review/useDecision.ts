import { useState } from 'react';
import { toast } from '@/components/ui/toast';
import type { Verdict } from '@/domain/review/application';
import { showError, useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';
import { useSettled } from '@/hooks/ui/useSettled';
import { t } from '@/i18n';
import type { Applicant, ReviewQueue } from './useQueue';

/** Longer than the gap in a double press, and shorter than anyone takes to read a profile. */
export const PAUSE_BEFORE_DECIDING = 800;

/** Deciding one application, in the version that the reviewer has read. */
export function useDecision(applicant: Applicant, { hasLeft, finish }: ReviewQueue) {
  const isOwn = useMe().id === applicant.userId;
  const [read, setRead] = useState(applicant);
  const [writing, setWriting] = useState<Verdict | null>(null);
  const [earlyPresses, setEarlyPresses] = useState(0);
  const hasPaused = useSettled(earlyPresses, PAUSE_BEFORE_DECIDING) === earlyPresses;

  const { mutateAsync, isPending, isSuccess } = useChange('review.decide', {
    refreshes: ['moderation.search'],
    onSuccess(_, { decision }) {
      toast(t(`review.decided.${decision}`, { name: applicant.content.firstName }), {
        tone: 'success',
      });
      finish(applicant);
    },
    // Whoever calls `send` shows the refusal.
    onError: () => undefined,
  });
  const send = (decision: Verdict, note = '') =>
    mutateAsync({ applicationId: applicant.id, version: read.version, decision, note });

  const isSending = isPending || isSuccess;
  const wasEdited = read.version !== applicant.version;
  const isReady = hasPaused && !(isOwn || hasLeft || wasEdited || isSending);

  function choose(decision: Verdict) {
    if (!isReady) setEarlyPresses(earlyPresses + 1);
    else if (decision === 'accepted') send(decision).catch(showError);
    else setWriting(decision);
  }

  return {
    isOwn,
    isReady,
    isSending,
    isGone: hasLeft && !isSending,
    /** What the reviewer had read, if the applicant has since changed it. */
    outdated: wasEdited ? read.content : null,
    catchUp: () => setRead(applicant),
    choose,
    /** The verdict whose note is being written. */
    writing,
    stopWriting: () => setWriting(null),
    send,
  };
}

export type Decision = ReturnType<typeof useDecision>;
