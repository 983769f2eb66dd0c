import { NoteSheet } from '@/components/console/NoteSheet';
import type { Decision } from '@/hooks/review/useDecision';
import type { Applicant } from '@/hooks/review/useQueue';
import { t } from '@/i18n';

const SHEETS = [
  {
    verdict: 'changes_requested',
    notes: ['unclearPhotos', 'groupPhotos', 'thinAbout', 'thinAnswers', 'contactDetails'],
  },
  { verdict: 'rejected', notes: ['values', 'promotion', 'notGenuine', 'intentions'] },
] as const;

export function VerdictSheets({
  applicant,
  decision,
}: {
  applicant: Applicant;
  decision: Decision;
}) {
  const name = applicant.content.firstName;
  return SHEETS.map(({ verdict, notes }) => (
    <NoteSheet
      key={verdict}
      draftId={`${applicant.id}/${verdict}`}
      visible={decision.writing === verdict}
      onClose={decision.stopWriting}
      title={t(`review.sheets.${verdict}.title`, { name })}
      message={t(`review.sheets.${verdict}.message`)}
      confirmLabel={t(`review.sheets.${verdict}.confirm`)}
      destructive={verdict === 'rejected'}
      readyMade={notes.map((note) => ({
        label: t(`review.notes.${note}.label`),
        text: t(`review.notes.${note}.text`),
      }))}
      onSend={(note) => decision.send(verdict, note)}
    />
  ));
}
