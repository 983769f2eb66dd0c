import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { toast } from '@/components/ui/toast';
import { messageOf, refuse } from '@/domain/errors';
import { reportSchema, type ReportForm } from '@/domain/safety/schema';
import { check } from '@/domain/schemas';
import { t } from '@/i18n';
import { useReportDrafts } from '@/store/reportDrafts';

export type SendReport = (report: ReportForm) => Promise<unknown>;

export function useReportForm(subjectId: string, send: SendReport, onSent: () => void) {
  const draft = useReportDrafts((drafts) => drafts[subjectId]);
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn() {
      const checked = check(reportSchema, { id: randomUUID(), ...draft });
      return checked.ok ? send(checked.value) : refuse('invalidInput', { reason: checked.reason });
    },
    onSuccess() {
      useReportDrafts.setState({ [subjectId]: undefined });
      onSent();
      toast(t('safety.report.sent'), { tone: 'success' });
    },
  });

  function change(fields: Partial<ReportForm>) {
    if (error) reset();
    // A new id for new words, so that they are not taken for a repeat of a report that got through.
    useReportDrafts.setState({ [subjectId]: { ...draft, ...fields, id: randomUUID() } });
  }

  return { ...draft, change, submit: () => mutate(), error: error && messageOf(error), isPending };
}
