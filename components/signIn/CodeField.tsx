import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { CODE_RULES } from '@/domain/signIn/code';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

interface CodeFieldProps {
  code: string;
  error?: string;
  onType: (text: string) => void;
}

/** One real input lies over the boxes, so that paste, autofill and screen readers all work. */
export function CodeField({ code, error, onType }: CodeFieldProps) {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const current = focused ? Math.min(code.length, CODE_RULES.digits - 1) : null;
  return (
    <>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_RULES.digits }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[
              styles.box,
              Boolean(error) && styles.wrong,
              index === current && styles.current,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('signIn.code.label')}
          aria-invalid={Boolean(error)}
          inputMode="numeric"
          autoComplete="one-time-code"
          keyboardAppearance="dark"
          value={code}
          onChangeText={onType}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldError message={error} />
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 64,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wrong: { borderColor: colors.danger },
  current: { borderColor: colors.accent, boxShadow: `inset 0 0 0 1px ${colors.accent}` },
  // iOS sends no touches to a view that is wholly transparent.
  input: { ...StyleSheet.absoluteFillObject, opacity: 0.02, color: 'transparent', fontSize: 16 },
}));
