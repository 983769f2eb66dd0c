import { useState } from 'react';
import { NoteSheet } from '@/components/console/NoteSheet';
import { TakeDownPicker } from '@/components/reports/TakeDownPicker';
import type { CaseFile } from '@/hooks/reports/useCase';
import { sendDecision, type Begun } from '@/hooks/reports/useCaseDecision';
import { useLingering } from '@/hooks/ui/useLingering';
import { t } from '@/i18n';
import { text as moderation } from '@/i18n/en/moderation';
import { text as reports } from '@/i18n/en/reports';

const WORDS = {
  warn: 'reports.warn',
  takeDown: 'reports.takeDown',
  remove: 'moderation.remove',
} as const;
const NOTES = {
  warn: reports.warn.notes,
  takeDown: reports.takeDown.notes,
  remove: moderation.remove.notes,
};

interface SanctionSheetProps {
  /** Null while it is closed. */
  begun: Begun | null;
  name: string;
  file: CaseFile;
  onClose: () => void;
}

export function SanctionSheet({ begun, name, file, onClose }: SanctionSheetProps) {
  const decision = useLingering(begun);
  const [takeDown, setTakeDown] = useState<string[]>([]);
  if (!decision) return null;
  const { outcome, memberId } = decision;
  const words =
    outcome === 'remove' && file.standing !== 'member' ? 'reports.uphold' : WORDS[outcome];

  return (
    <NoteSheet
      visible={begun !== null}
      onClose={onClose}
      draftId={`${outcome} ${memberId}`}
      title={t(`${words}.title`, { name })}
      message={t(`${words}.message`, { name })}
      confirmLabel={t(`${words}.confirm`)}
      readyMade={Object.values(NOTES[outcome])}
      destructive={outcome !== 'warn'}
      onSend={(note) => sendDecision({ ...decision, note, takeDown }, t(`${words}.done`, { name }))}
    >
      {outcome === 'takeDown' && (
        <TakeDownPicker name={name} file={file} value={takeDown} onChange={setTakeDown} />
      )}
    </NoteSheet>
  );
}
