import { View, type ViewProps } from 'react-native';
import { radius, space, themes } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';

interface ArchProps extends ViewProps {
  width: number;
  height: number;
  /** Centers a small child, such as an icon. A photo fills the doorway instead. */
  centered?: boolean;
  /** Rings of light, for the moment someone is let in. */
  halo?: boolean;
}

const INSET = space.xs + 1;
const RINGS = [1, 2, 3, 4].map((ring) => ({ reach: 20 * ring, opacity: 0.55 - 0.12 * ring }));

const vault = (width: number) => ({
  borderTopLeftRadius: width / 2,
  borderTopRightRadius: width / 2,
});

export function Arch({ width, height, centered, halo, style, children, ...props }: ArchProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.outline, vault(width), { width, height }, style]}>
      {halo &&
        RINGS.map(({ reach, opacity }) => (
          <View
            key={reach}
            style={[
              styles.ring,
              vault(width + 2 * reach),
              { opacity, top: -reach, left: -reach, right: -reach },
            ]}
          />
        ))}
      <View style={[styles.doorway, vault(width - 2 * INSET), centered && styles.centered]}>
        {children}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, name }) => ({
  outline: {
    padding: space.xs,
    borderWidth: 1,
    borderColor: themes.plum.colors.gold,
    borderRadius: radius.sm,
  },
  ring: {
    position: 'absolute',
    bottom: 0,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: themes.plum.colors.gold,
  },
  doorway: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.sm - INSET,
    backgroundColor: name === 'plum' ? colors.surfaceAlt : colors.accentTint,
  },
  centered: { alignItems: 'center', justifyContent: 'center', paddingTop: space.sm },
}));
