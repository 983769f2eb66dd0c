import type { StyleProp, TextStyle } from 'react-native';
import { Badge } from 'react-native-paper';
import { fonts } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

interface CountBadgeProps {
  /** Zero draws nothing, and a string is shown as it is. */
  count: number | string;
  max?: number;
  size?: number;
  style?: StyleProp<TextStyle>;
}

export function CountBadge({ count, max = 99, size = 24, style }: CountBadgeProps) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <Badge size={size} allowFontScaling={false} style={[styles.badge, { lineHeight: size }, style]}>
      {typeof count === 'number' && count > max ? t('ui.countOver', { max }) : count}
    </Badge>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  badge: {
    alignSelf: 'auto',
    paddingHorizontal: 5,
    backgroundColor: colors.primary,
    color: colors.onPrimary,
    fontFamily: fonts.semibold,
    fontSize: 12,
  },
}));
