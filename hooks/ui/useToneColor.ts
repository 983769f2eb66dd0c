import { fixedColors } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

export type Tone =
  'default' | 'muted' | 'accent' | 'gold' | 'danger' | 'onPrimary' | 'onPhoto' | 'onPhotoMuted';

export function useToneColor(tone: Tone) {
  const { colors } = useTheme();
  if (tone === 'onPhoto' || tone === 'onPhotoMuted') return fixedColors[tone];
  return tone === 'default' ? colors.text : colors[tone];
}
