import { Image, type ImageProps } from 'expo-image';
import type { PhotoRef } from '@/domain/photos';
import { usePhotoUrl } from '@/hooks/media/usePhotoUrl';
import { makeStyles } from '@/hooks/ui/makeStyles';

interface PhotoProps extends Pick<
  ImageProps,
  'style' | 'contentFit' | 'contentPosition' | 'priority' | 'cachePolicy'
> {
  photo: PhotoRef;
  /** Without one, the photo is decoration to a screen reader. */
  label?: string;
}

/** A stored photo. It fills its parent unless `style` gives it a size. */
export function Photo({ photo, label = '', style, ...props }: PhotoProps) {
  const styles = useStyles();
  const { url, onLoad, onError } = usePhotoUrl(photo);
  return (
    <Image
      source={url ? { uri: url, cacheKey: photo.key } : null}
      recyclingKey={photo.key}
      cachePolicy="memory-disk"
      accessibilityLabel={label}
      accessible={label !== ''}
      draggable={false}
      loading="eager"
      onLoad={onLoad}
      onError={onError}
      style={[styles.ground, style ?? styles.fill]}
      {...props}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  ground: { backgroundColor: colors.surfaceAlt },
  fill: { width: '100%', height: '100%' },
}));
