import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import { useTint, type Tint } from '@/hooks/ui/useTint';

interface PillProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tint;
  large?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, icon, tone = 'accent', large, style }: PillProps) {
  const { fill, ink } = useTint(tone);
  return (
    <View style={[styles.slot, style]}>
      <View style={[styles.pill, large && styles.large, { backgroundColor: fill }]}>
        {icon && <Icon icon={icon} size={14} color={ink} />}
        <Text
          variant={large ? 'captionStrong' : 'smallStrong'}
          maxFontSizeMultiplier={1.5}
          style={[styles.label, { color: ink }]}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The slot takes the parent's alignment, so the pill hugs its label in a row or a column.
  slot: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    minHeight: 28,
    paddingHorizontal: 11,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  large: { minHeight: 36, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
