import { useId, useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { inputStyle } from '@/components/ui/inputStyle';
import { Text } from '@/components/ui/Text';
import { fonts, radius, space } from '@/constants/theme';
import { cleanParagraphs, lengthOf } from '@/domain/text';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import { t } from '@/i18n';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  label: string;
  value: string;
  /** The label is then only spoken. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  /** Shows a counter. Longer text is kept, so that a paste loses nothing. */
  limit?: number;
  /** A multiline field starts at `minLines` and grows to `maxLines`. */
  minLines?: number;
  maxLines?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

const LINE_HEIGHT = 22;
const PADDING = 14;
const heightOf = (lines: number) => lines * LINE_HEIGHT + 2 * PADDING;

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  limit,
  minLines = 3,
  maxLines = 10,
  leading,
  trailing,
  style,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  const edge = error ? colors.danger : colors.accent;
  const length = lengthOf(cleanParagraphs(input.value));

  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text aria-hidden variant="captionStrong">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          (focused || Boolean(error)) && { borderColor: edge },
          focused && { boxShadow: `inset 0 0 0 1px ${edge}` },
        ]}
      >
        {leading ? <View style={styles.leading}>{leading}</View> : null}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          keyboardAppearance={dark ? 'dark' : 'light'}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            inputStyle,
            input.multiline && styles.multiline,
            input.multiline && { minHeight: heightOf(minLines), maxHeight: heightOf(maxLines) },
          ]}
        />
        {trailing}
      </View>
      {error || hint || limit ? (
        <View style={styles.notes}>
          <View style={styles.note}>
            <FieldError id={noteId} message={error} />
            {hint && !error ? (
              <Text id={noteId} variant="caption" tone="muted">
                {hint}
              </Text>
            ) : null}
          </View>
          {limit ? (
            <Text variant="caption" tone={length > limit ? 'danger' : 'muted'}>
              {t('ui.counter', { length, max: limit })}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: { gap: space.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  leading: { marginLeft: PADDING, marginRight: -space.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: heightOf(1),
    paddingHorizontal: PADDING,
    color: colors.text,
    fontFamily: fonts.regular,
    // Below 16, Safari zooms the page on focus.
    fontSize: 16,
  },
  multiline: {
    paddingTop: PADDING,
    paddingBottom: PADDING,
    lineHeight: LINE_HEIGHT,
    textAlignVertical: 'top',
  },
  notes: { flexDirection: 'row', gap: space.md },
  note: { flex: 1 },
}));
