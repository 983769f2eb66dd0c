import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextField, type TextFieldProps } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { cleanParagraphs, lengthOf } from '@/domain/text';
import { t } from '@/i18n';

interface SendFieldProps extends TextFieldProps {
  limit: number;
  send: Action & { disabled?: boolean };
  /** A button before the field. */
  before?: ReactNode;
}

const COUNTED_FROM = 0.9;

/** The foot of a conversation: a field that grows, and its send button. */
export function SendField({ limit, error, send, before, ...field }: SendFieldProps) {
  const length = lengthOf(cleanParagraphs(field.value));
  return (
    <>
      <FieldError message={error} />
      {length >= COUNTED_FROM * limit && (
        <Text variant="caption" align="right" tone={length > limit ? 'danger' : 'muted'}>
          {t('ui.counter', { length, max: limit })}
        </Text>
      )}
      <View style={styles.row}>
        {before}
        <TextField hideLabel multiline minLines={1} maxLines={5} style={styles.field} {...field} />
        <IconButton variant="filled" icon={ArrowUp} {...send} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The buttons are centered on the field's last line.
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm, paddingBottom: space.xs },
  field: { flex: 1, marginBottom: -space.xs },
});
