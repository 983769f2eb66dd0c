import type { LucideIcon } from 'lucide-react-native';
import Hand from 'lucide-react-native/icons/hand';
import HandFist from 'lucide-react-native/icons/hand-fist';
import Pointer from 'lucide-react-native/icons/pointer';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { Arch } from '@/components/ui/Arch';
import { IconTile } from '@/components/ui/IconTile';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { themes } from '@/constants/theme';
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
const HAND_SIZE = 28;
const { light, dark, plum } = themes;

export function PoseFigure({ pose, width }: { pose: Pose; width: number }) {
  const { icon, x, y, turn = 0 } = HANDS[pose];
  const size = (width * HAND_SIZE) / 100;
  const place = { left: `${x}%`, top: `${y / 1.25}%`, margin: -size / 2 } as const;
  return (
    <Arch aria-hidden width={width} height={width * 1.25}>
      <Svg width="100%" height="100%" viewBox="0 0 100 125" preserveAspectRatio="xMidYMid slice">
        <Path d="M0 0h100v125H0z" fill={dark.colors.accentTint} />
        <Circle cx={50} cy={47} r={27} fill={plum.colors.background} />
        <Path d="M10 125c0-24 14-35 40-35s40 11 40 35z" fill={light.colors.primary} />
        <Path d="M42 74h16v17a8 7 0 0 1-16 0z" fill={plum.colors.borderStrong} />
        <Ellipse cx={50} cy={61} rx={20.5} ry={5} fill={plum.colors.borderStrong} />
        <Ellipse cx={50} cy={60} rx={17} ry={21} fill={dark.colors.accent} />
        <Path
          d="M43.5 57v2M56.5 57v2M44 68q6 5 12 0"
          fill="none"
          stroke={plum.colors.background}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
      <View style={[styles.hand, place, { transform: [{ rotate: `${turn}deg` }] }]}>
        <ThemeScope name="plum">
          <IconTile round icon={icon} tone="primary" size={size} />
        </ThemeScope>
      </View>
    </Arch>
  );
}

const styles = StyleSheet.create({ hand: { position: 'absolute' } });
