import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PhotoViewer } from '@/components/chat/PhotoViewer';
import { Photo } from '@/components/media/Photo';
import { Pill } from '@/components/ui/Pill';
import { Touchable } from '@/components/ui/Touchable';
import { layout, radius, space } from '@/constants/theme';
import type { PhotoRef } from '@/domain/photos';
import { useOverlayId } from '@/hooks/ui/useOverlays';
import { t } from '@/i18n';

interface PhotoGridProps {
  name: string;
  photos: PhotoRef[];
  /** These are marked as new. */
  newKeys?: string[];
  /** As many as suit the window, unless given. */
  columns?: number;
}

/** Large photos, each of which opens at full size. */
export function PhotoGrid({ name, photos, newKeys = [], columns }: PhotoGridProps) {
  const [enlarged, setEnlarged] = useState<PhotoRef | null>(null);
  const fitting = useWindowDimensions().width < layout.wideFrom ? 2 : 3;
  const width = `${99.99 / (columns ?? fitting)}%` as const;
  // No shortcut may act behind the enlarged photo.
  useOverlayId(enlarged !== null);

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.key} style={[styles.cell, { width }]}>
          <Touchable
            aria-label={t('member.photo', { name, number: index + 1, total: photos.length })}
            onPress={() => setEnlarged(photo)}
            style={styles.frame}
          >
            <Photo photo={photo} />
          </Touchable>
          {newKeys.includes(photo.key) && (
            <Pill label={t('console.newPhoto')} tone="primary" style={styles.mark} />
          )}
        </View>
      ))}
      <PhotoViewer photo={enlarged} onClose={() => setEnlarged(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
  frame: { aspectRatio: 4 / 5, overflow: 'hidden', borderRadius: radius.md },
  mark: { position: 'absolute', top: space.lg, left: space.lg, pointerEvents: 'none' },
});
