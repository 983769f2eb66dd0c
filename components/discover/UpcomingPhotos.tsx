import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { useSponsor } from '@/hooks/discover/useSponsor';
import { useMyCard } from '@/hooks/session/useMyProfile';
import { useDeck } from '@/store/deck';

const PHOTOS_AHEAD = 10;

const WaitingPhoto = memo(Photo);

/**
 * Loads the first photo of the coming cards, and the member's own for a match, unseen.
 * `Image.prefetch` would not do: it caches by URL instead of by key, and cannot renew an expired one.
 */
export function UpcomingPhotos() {
  const { cards, adsSeen } = useDeck();
  const adPhoto = useSponsor(adsSeen)?.photo;
  const ownPhoto = useMyCard()?.photos[0];
  return (
    <View aria-hidden style={styles.unseen}>
      {cards
        .slice(0, PHOTOS_AHEAD)
        .map(({ id, photos: [photo] }) => photo && <WaitingPhoto key={id} photo={photo} />)}
      {adPhoto && <WaitingPhoto photo={adPhoto} />}
      {ownPhoto && <WaitingPhoto photo={ownPhoto} />}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
