import type { LucideIcon } from 'lucide-react-native';
import { Icon } from '@/components/ui/Icon';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { fixedColors, radius, shadows } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';
import type { Tone } from '@/hooks/ui/useToneColor';

const SIZES = {
  regular: { box: 44, glyph: 20 },
  medium: { box: 48, glyph: 22 },
  large: { box: 68, glyph: 30 },
};

const TONES = {
  outlined: 'default',
  raised: 'default',
  filled: 'onPrimary',
  plain: 'muted',
  onPhoto: 'onPhoto',
} as const;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof TONES;
  size?: keyof typeof SIZES;
  tone?: Tone;
  solid?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'outlined',
  size = 'regular',
  tone = TONES[variant],
  solid,
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  const { box, glyph } = SIZES[size];
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.circle, styles[variant], { width: box, height: box }, style]}
    >
      <Icon icon={icon} size={glyph} tone={tone} solid={solid} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => {
  const outlined = { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface };
  return {
    circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    outlined,
    raised: { ...outlined, ...shadows.raised },
    filled: { backgroundColor: colors.primary },
    plain: {},
    onPhoto: { backgroundColor: fixedColors.photoGlass },
  };
});
