import { View, type ViewProps } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';

interface CardProps extends ViewProps {
  onPress?: () => void;
  highlighted?: boolean;
}

export function Card({ onPress, highlighted, style, ...props }: CardProps) {
  const styles = useStyles();
  const look = [styles.card, highlighted && styles.highlighted, style];
  if (onPress) return <Touchable {...props} onPress={onPress} style={look} />;
  return <View {...props} style={look} />;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: {
    borderColor: colors.primary,
    backgroundColor: colors.accentTint,
    boxShadow: `0 0 0 1px ${colors.primary}`,
  },
}));
