import { fixedColors } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

export type Tint = 'accent' | 'gold' | 'neutral' | 'danger' | 'primary' | 'onPhoto';

/** A ground, and the ink that reads on it. */
export function useTint(tint: Tint) {
  const { colors } = useTheme();
  return {
    accent: { fill: colors.accentTint, ink: colors.accent },
    gold: { fill: colors.goldTint, ink: colors.gold },
    neutral: { fill: colors.surfaceAlt, ink: colors.text },
    danger: { fill: colors.dangerTint, ink: colors.danger },
    primary: { fill: colors.primary, ink: colors.onPrimary },
    onPhoto: { fill: fixedColors.photoScrim, ink: fixedColors.onPhoto },
  }[tint];
}
