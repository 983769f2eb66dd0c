import type { LucideIcon } from 'lucide-react-native';
import Hand from 'lucide-react-native/icons/hand';
import HandFist from 'lucide-react-native/icons/hand-fist';
import Pointer from 'lucide-react-native/icons/pointer';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Arch } from '@/components/ui/Arch';
import { Icon } from '@/components/ui/Icon';
import { radius, themes } from '@/constants/theme';
import type { Pose } from '@/domain/selfie/check';

/** Where the hand goes on a figure that is 100 wide and 125 tall, and its turn in degrees. */
const HANDS: Record<Pose, { icon: LucideIcon; x: number; y: number; turn?: number }> = {
  wave: { icon: Hand, x: 82, y: 74 },
  thumbUp: { icon: ThumbsUp, x: 82, y: 78 },
  fist: { icon: HandFist, x: 82, y: 74 },
  pointUp: { icon: Pointer, x: 83, y: 76 },
  head: { icon: Hand, x: 50, y: 21, turn: -90 },
  ear: { icon: Pointer, x: 84, y: 60, turn: -90 },
  chin: { icon: Pointer, x: 52, y: 91 },
  heart: { icon: Hand, x: 63, y: 108, turn: 45 },
};
const HAND_SIZE = 26;
const { light, dark, plum } = themes;

export function PoseFigure({ pose, width }: { pose: Pose; width: number }) {
  const { icon, x, y, turn = 0 } = HANDS[pose];
  const size = (width * HAND_SIZE) / 100;
  const place = { left: `${x}%`, top: `${y / 1.25}%`, margin: -size / 2, width: size } as const;
  return (
    <Arch aria-hidden width={width} height={width * 1.25}>
      <Svg width="100%" height="100%" viewBox="0 0 100 125" preserveAspectRatio="xMidYMid slice">
        <Path d="M0 0h100v125H0z" fill={dark.colors.accent} />
        <Circle cx={50} cy={55} r={41} fill={light.colors.accentTint} opacity={0.45} />
        <Circle
          cx={50}
          cy={45}
          r={22}
          fill={plum.colors.background}
          stroke={plum.colors.background}
          strokeWidth={9}
          strokeLinecap="round"
          strokeDasharray="0.1 6.8"
        />
        <Path
          d="M12 125c0-20 4-27 14-30l16-6h16l16 6c10 3 14 10 14 30z"
          fill={light.colors.primary}
        />
        <Path d="M43 74h14l1 15c-3 8-13 8-16 0z" fill={plum.colors.surfaceAlt} />
        <Circle cx={33.5} cy={61} r={4} fill={plum.colors.surfaceAlt} />
        <Circle cx={66.5} cy={61} r={4} fill={plum.colors.surfaceAlt} />
        <Path d="M34 55c0-20 32-20 32 0 0 16-7 26-16 26S34 71 34 55z" fill={plum.colors.border} />
      </Svg>
      <View style={[styles.hand, place, { transform: [{ rotate: `${turn}deg` }] }]}>
        <Icon icon={icon} size={size * 0.66} color={plum.colors.onPrimary} />
      </View>
    </Arch>
  );
}

const styles = StyleSheet.create({
  hand: {
    position: 'absolute',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: plum.colors.primary,
  },
});
