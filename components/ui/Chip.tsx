import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import type { Tint } from '@/hooks/ui/useTint';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon?: LucideIcon;
  tone?: Tint;
  large?: boolean;
  /** Makes the chip a radio button, or whatever `role` says. Without it, it is a button. */
  selected?: boolean;
}

export function Chip({ label, icon, tone = 'neutral', large, selected, ...props }: ChipProps) {
  const role = selected === undefined ? 'button' : 'radio';
  return (
    <Touchable role={role} aria-checked={selected} {...props} style={styles.target}>
      <Pill label={label} icon={icon} large={large} tone={selected ? 'primary' : tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    outlineOffset: -2,
  },
});
