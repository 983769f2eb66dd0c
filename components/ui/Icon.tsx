import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useToneColor, type Tone } from '@/hooks/ui/useToneColor';

interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  color?: string;
  solid?: boolean;
}

export function Icon({ icon: Glyph, size = 20, tone = 'default', color, solid }: IconProps) {
  const toneColor = useToneColor(tone);
  const ink = color ?? toneColor;
  return (
    <View aria-hidden>
      <Glyph size={size} color={ink} fill={solid ? ink : 'none'} />
    </View>
  );
}
