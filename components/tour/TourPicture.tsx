import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Arch } from '@/components/ui/Arch';
import { IconTile } from '@/components/ui/IconTile';
import { Pill } from '@/components/ui/Pill';
import { space } from '@/constants/theme';
import { t } from '@/i18n';

export const TOUR_CARDS = ['choose', 'share', 'write'] as const;

const PORTRAITS = {
  choose: require('@/assets/portraits/welcome-center.webp'),
  share: require('@/assets/portraits/welcome-left.webp'),
  write: require('@/assets/portraits/welcome-right.webp'),
};
const TALLEST = 190;
const SHARE_OF_THE_WINDOW = 0.22;

export function TourPicture({ card }: { card: (typeof TOUR_CARDS)[number] }) {
  const height = Math.min(TALLEST, useWindowDimensions().height * SHARE_OF_THE_WINDOW);
  return (
    <View aria-hidden style={styles.picture}>
      {card === 'choose' && <IconTile round icon={X} size={48} tone="neutral" />}
      <Arch width={height * 0.72} height={height} style={card === 'choose' && styles.tilted}>
        <Image source={PORTRAITS[card]} style={styles.portrait} />
      </Arch>
      {card === 'choose' && <IconTile round icon={Heart} size={48} tone="primary" />}
      {card === 'share' && (
        <Pill
          tone="primary"
          icon={Sparkles}
          label={t('intentions.shared.goal.marriage')}
          style={styles.caption}
        />
      )}
      {card === 'write' && (
        <Pill tone="primary" icon={Star} label={t('tour.write.example')} style={styles.caption} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    marginBottom: space.sm,
    paddingBottom: space.md,
  },
  tilted: { transform: [{ rotate: '5deg' }] },
  portrait: { width: '100%', height: '100%' },
  caption: { position: 'absolute', bottom: 0 },
});
