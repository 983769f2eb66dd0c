import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { messageOf } from '@/domain/errors';
import { NOTE_LIMIT } from '@/domain/review/application';
import { t } from '@/i18n';
import { setNoteDraft, useNoteDrafts } from '@/store/noteDrafts';

interface NoteSheetProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title'> {
  /** Names what the note is about. Its text is kept under this name until it is sent. */
  draftId: string;
  /** What sending it will do. */
  message: string;
  readyMade: { label: string; text: string }[];
  confirmLabel: string;
  destructive?: boolean;
  /** The sheet closes when this resolves, and shows the refusal when it rejects. */
  onSend: (note: string) => Promise<unknown>;
  /** Anything else to settle, above the note. */
  children?: ReactNode;
}

/** Asks staff for the words that a person will read. */
export function NoteSheet(props: NoteSheetProps) {
  const { draftId, message, readyMade, confirmLabel, destructive, onSend, children, ...sheet } =
    props;
  const note = useNoteDrafts((drafts) => drafts[draftId] ?? '');
  const [error, setError] = useState<string | null>(null);
  const [sending, setSending] = useState(false);

  function write(text: string) {
    setNoteDraft(draftId, text);
    setError(null);
  }
  const toggle = (text: string) =>
    write((note.includes(text) ? note.replace(text, '') : `${note.trim()}\n\n${text}`).trim());

  async function send() {
    setSending(true);
    try {
      await onSend(note);
      write('');
      sheet.onClose();
    } catch (refusal) {
      setError(messageOf(refusal));
    }
    setSending(false);
  }

  const variant = destructive ? 'danger' : 'primary';
  return (
    <Sheet
      {...sheet}
      footer={<Button label={confirmLabel} variant={variant} loading={sending} onPress={send} />}
    >
      <Text tone="muted">{message}</Text>
      {children}
      <View role="group" aria-label={t('console.note.readyMade')} style={styles.chips}>
        {readyMade.map(({ label, text }) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            tone="accent"
            selected={note.includes(text)}
            onPress={() => toggle(text)}
          />
        ))}
      </View>
      <TextField
        multiline
        minLines={4}
        label={t('console.note.label')}
        placeholder={t('console.note.placeholder')}
        limit={NOTE_LIMIT}
        value={note}
        onChangeText={write}
        error={error}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginVertical: -space.sm },
});
