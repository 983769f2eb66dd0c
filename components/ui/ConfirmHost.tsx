import { Animated, ScrollView, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useConfirmation } from '@/components/ui/confirm';
import { Overlay } from '@/components/ui/Overlay';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { radius, shadows, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { useTheme } from '@/hooks/ui/useTheme';
import { t } from '@/i18n';

export function ConfirmHost() {
  const { name } = useTheme();
  return (
    <ThemeScope name={useConfirmation(({ theme }) => theme ?? name)}>
      <Dialog />
    </ThemeScope>
  );
}

function Dialog() {
  const styles = useStyles();
  const { question, answer } = useConfirmation();
  if (!question) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive } = question;
  const cancel = () => answer?.(false);

  return (
    <Overlay centered visible={answer !== undefined} label={title} onClose={cancel}>
      {(shown) => (
        <Animated.View style={[styles.dialog, { opacity: shown }]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {message ? (
              <Text tone="muted" align="center">
                {message}
              </Text>
            ) : null}
            <View style={styles.answers}>
              <Button variant="ghost" label={cancelLabel} onPress={cancel} />
              <Button
                variant={destructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={() => answer?.(true)}
              />
            </View>
          </ScrollView>
        </Animated.View>
      )}
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dialog: {
    ...shadows.floating,
    flexShrink: 1,
    width: '100%',
    maxWidth: 360,
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  content: { gap: space.sm, padding: space.xl, paddingBottom: space.md },
  // Cancel is drawn last but comes first, so that focus lands on the safe answer.
  answers: { flexDirection: 'column-reverse', gap: space.xs, marginTop: space.md },
}));
