import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Action } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { radius, space } from '@/constants/theme';
import { useTint } from '@/hooks/ui/useTint';

interface BannerProps {
  message: string;
  icon?: LucideIcon;
  tone?: 'accent' | 'gold' | 'neutral' | 'danger';
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, icon, tone = 'gold', action, style }: BannerProps) {
  const { fill, ink } = useTint(tone);
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: fill }, style]}
    >
      {icon && <Icon icon={icon} size={18} color={ink} />}
      <Text variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && <TextButton tone={tone === 'neutral' ? 'accent' : tone} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radius.md,
  },
  message: { flex: 1, paddingVertical: space.md },
});
