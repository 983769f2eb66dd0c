import type { Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { keyProps } from '@/components/ui/keyProps';
import { layout } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

// A browser presses a button on Space, but leaves that to us for these roles.
const PRESSED_BY_SPACE = ['checkbox', 'radio', 'switch', 'tab', 'menuitem'];

export function Touchable({ role = 'button', style, onPress, disabled, ...props }: TouchableProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      {...(PRESSED_BY_SPACE.includes(role) && !disabled && keyProps({ ' ': onPress }))}
      role={role}
      disabled={disabled}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // The browser draws the outline, and only for keyboard focus.
  target: {
    minWidth: layout.touchTarget,
    minHeight: layout.touchTarget,
    outlineColor: colors.accent,
    outlineOffset: 2,
  },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
