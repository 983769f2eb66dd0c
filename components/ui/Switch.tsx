import { Animated, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { fixedColors, motion, radius } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { useEased } from '@/hooks/ui/useEased';

export interface SwitchState {
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

const TRAVEL = 20;

export function Switch({ label, value, onChange, disabled }: SwitchState & { label: string }) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <SwitchTrack on={value} />
    </Touchable>
  );
}

export function SwitchTrack({ on }: { on: boolean }) {
  const styles = useStyles();
  const translateX = useEased(on ? TRAVEL : 0, { duration: motion.fast });
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <Animated.View style={[styles.knob, on && styles.knobOn, { transform: [{ translateX }] }]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { justifyContent: 'center', borderRadius: radius.pill },
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  trackOn: { backgroundColor: colors.primary },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: fixedColors.white },
  knobOn: { backgroundColor: colors.onPrimary },
}));
