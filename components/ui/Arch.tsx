import { View, type ViewProps } from 'react-native';
import { radius, space, themes } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';

interface ArchProps extends ViewProps {
  width: number;
  height: number;
  /** Centers a small child, such as an icon. A photo fills the doorway instead. */
  centered?: boolean;
}

const INSET = space.xs + 1;

const vault = (width: number) => ({
  borderTopLeftRadius: width / 2,
  borderTopRightRadius: width / 2,
});

export function Arch({ width, height, centered, style, children, ...props }: ArchProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.outline, vault(width), { width, height }, style]}>
      <View style={[styles.doorway, vault(width - 2 * INSET), centered && styles.centered]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  outline: {
    padding: space.xs,
    borderWidth: 1,
    borderColor: themes.plum.colors.gold,
    borderRadius: radius.sm,
  },
  doorway: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sm - INSET,
    backgroundColor: colors.accentTint,
  },
  centered: { alignItems: 'center', justifyContent: 'center', paddingTop: space.sm },
}));
