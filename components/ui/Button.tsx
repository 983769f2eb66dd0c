import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { KeyCap } from '@/components/ui/KeyCap';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { fixedColors, radius, space, type Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

const looks = (colors: Colors) => ({
  primary: { fill: colors.primary, edge: colors.primary, ink: colors.onPrimary },
  secondary: { fill: 'transparent', edge: colors.border, ink: colors.text },
  ghost: { fill: 'transparent', edge: 'transparent', ink: colors.accent },
  danger: { fill: 'transparent', edge: colors.border, ink: colors.danger },
  white: { fill: fixedColors.white, edge: fixedColors.white, ink: fixedColors.black },
});

export interface Action {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof ReturnType<typeof looks>;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  loading?: boolean;
  /** The key to show beside the label. `useHotkeys` makes it work. */
  shortcut?: string;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  loading = false,
  shortcut,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { fill, edge, ink } = looks(useTheme().colors)[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      {...props}
      onPress={loading ? undefined : onPress}
      style={[styles.button, styles[size], { backgroundColor: fill, borderColor: edge }, style]}
    >
      {loading ? (
        <View aria-hidden>
          <Spinner color={ink} />
        </View>
      ) : (
        icon && <Icon icon={icon} color={ink} />
      )}
      <Text
        variant={size === 'small' ? 'bodyStrong' : 'button'}
        align="center"
        maxFontSizeMultiplier={size === 'small' ? 1.4 : 2}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
      {shortcut ? <KeyCap label={shortcut} color={ink} /> : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  regular: { minHeight: 54, paddingHorizontal: 20 },
  small: { paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
});
