import { BlurTargetView, BlurView } from 'expo-blur';
import Lock from 'lucide-react-native/icons/lock';
import { useRef } from 'react';
import { Platform, StyleSheet, type View } from 'react-native';
import Svg, { Ellipse, Rect } from 'react-native-svg';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { layout, radius, silhouettes } from '@/constants/theme';
import { t } from '@/i18n';

/** What is blurred is a drawing: the server sends a free member nothing about the person. */
export function HiddenTile({ place, onPress }: { place: number; onPress: () => void }) {
  const figure = useRef<View>(null);
  const { ground, skin, clothes } = silhouettes[place % silhouettes.length] ?? silhouettes[0];
  return (
    <Touchable aria-label={t('likes.hidden')} onPress={onPress} style={styles.tile}>
      <BlurTargetView ref={figure} style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 80 100" preserveAspectRatio="xMidYMid slice">
          <Rect width={80} height={100} fill={ground} />
          <Ellipse cx={40} cy={102} rx={29} ry={46} fill={clothes} />
          <Ellipse cx={40} cy={39} rx={18} ry={20} fill={skin} />
        </Svg>
      </BlurTargetView>
      <BlurView
        blurTarget={figure}
        blurMethod="dimezisBlurViewSdk31Plus"
        intensity={40}
        style={StyleSheet.absoluteFill}
      />
      <IconTile round icon={Lock} tone="onPhoto" size={layout.touchTarget} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    // In a browser the blur also saturates, and without a filter the page bleeds in at its corners.
    filter: Platform.select({ web: 'saturate(0.6)' }),
  },
});
