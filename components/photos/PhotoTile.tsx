import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import type { PhotoRef } from '@/domain/photos';
import { useMyProfile } from '@/hooks/session/useMyProfile';
import { t } from '@/i18n';

interface PhotoTileProps {
  photo: PhotoRef;
  index: number;
  onPress: () => void;
}

const ROOM_FOR_AN_ICON = 390;

/** One of the signed-in person's own photos. */
export function PhotoTile({ photo, index, onPress }: PhotoTileProps) {
  const { width, fontScale } = useWindowDimensions();
  const icon = width / fontScale >= ROOM_FOR_AN_ICON ? Clock : undefined;
  const inReview = useMyProfile().data?.pending?.some(({ value }) => value === photo.key);
  const mark = inReview
    ? { icon, label: t('photos.inReview') }
    : index === 0 && { label: t('photos.main') };
  const name = t('photos.numbered', { number: index + 1 });
  return (
    <Touchable
      aria-label={mark ? `${name}, ${mark.label}` : name}
      onPress={onPress}
      style={styles.tile}
    >
      <Photo photo={photo} style={StyleSheet.absoluteFill} />
      {mark && <Pill tone="onPhoto" {...mark} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'flex-end',
    padding: 6,
    overflow: 'hidden',
    borderRadius: radius.md,
  },
});
