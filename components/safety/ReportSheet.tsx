import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { FieldError } from '@/components/ui/FieldError';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { REPORT_REASONS, REPORT_TEXT_LIMIT } from '@/domain/safety/report';
import { useReportForm, type SendReport } from '@/hooks/safety/useReportForm';
import { t } from '@/i18n';

interface ReportSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title'> {
  /** The member or post, under whose id an unsent report is kept. */
  subjectId: string;
  send: SendReport;
  /** Says what is kept with the report. */
  hint?: string;
  children?: ReactNode;
}

export function ReportSheet({ subjectId, send, hint, children, ...sheet }: ReportSheetProps) {
  const form = useReportForm(subjectId, send, sheet.onClose);
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <FieldError message={form.error} />
          <Button label={t('safety.report.send')} loading={form.isPending} onPress={form.submit} />
        </>
      }
    >
      <Text tone="muted">{t('safety.report.promise')}</Text>
      <ListGroup role="radiogroup" aria-label={t('safety.report.question')}>
        {REPORT_REASONS.map((reason) => (
          <Choice
            key={reason}
            title={t(`safety.reasons.${reason}`)}
            subtitle={t(`safety.reasonHints.${reason}`)}
            checked={reason === form.reason}
            onPress={() => form.change({ reason })}
          />
        ))}
      </ListGroup>
      {children}
      <TextField
        multiline
        label={t('safety.report.details')}
        hint={hint}
        limit={REPORT_TEXT_LIMIT}
        minLines={2}
        value={form.text ?? ''}
        onChangeText={(text) => form.change({ text })}
      />
      <Text variant="captionStrong">{t('safety.report.danger')}</Text>
    </Sheet>
  );
}
