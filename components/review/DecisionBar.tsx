import Check from 'lucide-react-native/icons/check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import type { Verdict } from '@/domain/review/application';
import type { Decision } from '@/hooks/review/useDecision';
import { useHotkeys } from '@/hooks/ui/useHotkeys';
import { t } from '@/i18n';

interface DecisionBarProps {
  decision: Decision;
  /** Missing when nobody else is waiting. */
  onSkip?: () => void;
}

const ONE_ROW_FROM = 1200;

export function DecisionBar({ decision, onSkip }: DecisionBarProps) {
  const wide = useWindowDimensions().width >= ONE_ROW_FROM;
  const size = wide ? 'regular' : 'small';
  const stretch = !wide && styles.stretch;
  const button = (verdict: Verdict) => ({
    label: t(`review.verdicts.${verdict}`),
    disabled: !decision.isReady,
    onPress: () => decision.choose(verdict),
  });
  const [accept, askForChanges, reject] = [
    button('accepted'),
    button('changes_requested'),
    button('rejected'),
  ];
  useHotkeys({ a: accept.onPress, c: askForChanges.onPress, r: reject.onPress, s: onSkip });

  return (
    <View style={styles.bar}>
      <View style={[styles.pair, stretch]}>
        <Button {...reject} size={size} variant="danger" shortcut="R" style={stretch} />
        <Button
          label={t('review.skip')}
          size={size}
          variant={wide ? 'ghost' : 'secondary'}
          shortcut="S"
          disabled={!onSkip}
          onPress={onSkip}
          style={stretch}
        />
      </View>
      <View style={[styles.pair, styles.stretch]}>
        <Button
          {...askForChanges}
          size={size}
          variant="secondary"
          shortcut="C"
          style={styles.shrink}
        />
        <Button
          {...accept}
          size={size}
          icon={Check}
          shortcut="A"
          loading={decision.isSending && !decision.writing}
          style={[styles.stretch, wide && styles.accept]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pair: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.sm, maxWidth: '100%' },
  stretch: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  accept: { maxWidth: 190 },
});
