import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { confirm } from '@/components/ui/confirm';
import { toast } from '@/components/ui/toast';
import type { ReportDecision } from '@/domain/reports/decision';
import type { Outcome } from '@/domain/safety/report';
import { refresh } from '@/hooks/server/useCall';
import { showError } from '@/hooks/server/useChange';
import { t } from '@/i18n';
import { call, type InputOf } from '@/services/api';
import type { CaseRow, OpenReport } from './useCase';

export type Sanction = Exclude<Outcome, 'dismiss'>;

/** A decision that still needs its note. It covers the reports that were on screen when it began. */
export interface Begun extends Pick<ReportDecision, 'id' | 'memberId' | 'reportIds'> {
  outcome: Sanction;
}

export async function sendDecision(decision: InputOf<'reports.decide'>, done: string) {
  await call('reports.decide', decision);
  void refresh('reports.queue', 'reports.case', 'moderation.history', 'moderation.search');
  toast(done, { tone: 'success' });
}

export function useCaseDecision({ id: memberId, firstName: name }: CaseRow, reports: OpenReport[]) {
  const [begun, setBegun] = useState<Begun | null>(null);
  const onThese = () => ({ id: randomUUID(), memberId, reportIds: reports.map(({ id }) => id) });

  async function dismiss() {
    const decision = { ...onThese(), outcome: 'dismiss' as const };
    const sure = await confirm({
      title: t('reports.dismiss.title', { count: reports.length }),
      message: t('reports.dismiss.message', { name }),
      confirmLabel: t('reports.dismiss.action'),
    });
    if (sure) await sendDecision(decision, t('reports.dismiss.done', { name })).catch(showError);
  }

  return {
    begun,
    dismiss,
    begin: (outcome: Sanction) => setBegun({ ...onThese(), outcome }),
    cancel: () => setBegun(null),
  };
}
