import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import { typography } from '@/constants/theme';
import { useToneColor, type Tone } from '@/hooks/ui/useToneColor';

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  children: ReactNode;
}

// Titles grow less than body text, as the system's own do, so a word still fits on a line.
const LARGEST_SIZE = 48;

export function Text({ variant = 'body', tone = 'default', align, style, ...props }: TextProps) {
  const color = useToneColor(tone);
  return (
    <PaperText
      maxFontSizeMultiplier={LARGEST_SIZE / typography[variant].fontSize}
      lineBreakStrategyIOS="standard"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      {...props}
      style={[typography[variant], { color }, align && { textAlign: align }, style]}
    />
  );
}
