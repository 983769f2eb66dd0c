import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import type { PhotoRef } from '@/domain/photos';

const WaitingPhoto = memo(Photo);

/**
 * Loads photos that are about to be needed, unseen. `Image.prefetch` would not do: it caches by URL
 * instead of by key, and cannot renew a URL that has expired.
 */
export function Preload({ photos }: { photos: (PhotoRef | null | undefined)[] }) {
  const byKey = new Map(photos.flatMap((photo) => (photo ? [[photo.key, photo]] : [])));
  return (
    <View aria-hidden style={styles.unseen}>
      {[...byKey].map(([key, photo]) => (
        <WaitingPhoto key={key} photo={photo} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', top: 0, width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
