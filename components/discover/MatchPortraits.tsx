import Heart from 'lucide-react-native/icons/heart';
import { Animated, useWindowDimensions, View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { Arch } from '@/components/ui/Arch';
import { Icon } from '@/components/ui/Icon';
import { layout, motion, radius, space } from '@/constants/theme';
import type { PhotoRef } from '@/domain/photos';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { useEased } from '@/hooks/ui/useEased';

const SEAL_SIZE = 68;
const BELOW_PORTRAITS = 220;

/** Two doorways that lean together, and the heart that seals them. */
export function MatchPortraits({ mine, theirs }: { mine?: PhotoRef; theirs?: PhotoRef }) {
  const styles = useStyles();
  const window = useWindowDimensions();
  const room = window.height - BELOW_PORTRAITS;
  const width = Math.min(0.41 * Math.min(window.width, layout.phoneWidth), 0.26 * room);
  const arrived = useEased(1, { from: 0, duration: 2 * motion.slow });
  const between = (outputRange: number[] | string[]) =>
    arrived.interpolate({ inputRange: [0, 1], outputRange });
  const scale = arrived.interpolate({
    inputRange: [0, 0.7, 0.95, 1],
    outputRange: [0, 0, 1.25, 1],
  });

  const portrait = (photo: PhotoRef | undefined, side: number) => (
    <Animated.View
      style={{
        transform: [
          { translateX: between([side * width, 0]) },
          { rotate: between([`${side * 18}deg`, `${side * 5}deg`]) },
        ],
      }}
    >
      <Arch width={width} height={1.48 * width}>
        {photo && <Photo photo={photo} />}
      </Arch>
    </Animated.View>
  );

  return (
    <View aria-hidden style={styles.pair}>
      {portrait(mine, -1)}
      {portrait(theirs, 1)}
      <Animated.View style={[styles.seal, { transform: [{ scale }] }]}>
        <Icon solid icon={Heart} size={28} tone="onPrimary" />
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pair: { flexDirection: 'row', justifyContent: 'center', paddingBottom: space.xl },
  seal: {
    position: 'absolute',
    bottom: 0,
    width: SEAL_SIZE,
    height: SEAL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 5,
    borderRadius: radius.pill,
    borderColor: colors.background,
    backgroundColor: colors.primary,
  },
}));
