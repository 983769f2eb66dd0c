import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { fixedColors, radius, space } from '@/constants/theme';
import type { Upload } from '@/hooks/photos/usePhotoUploads';
import { t } from '@/i18n';

export function UploadTile({ upload, onRetry }: { upload: Upload; onRetry: () => void }) {
  const caption = (
    <Text variant="smallStrong" tone="onPhoto" align="center" maxFontSizeMultiplier={1.2}>
      {upload.failed
        ? `${t('photos.notUploaded')}\n${t('photos.tapToRetry')}`
        : t('photos.uploading')}
    </Text>
  );
  return (
    <View style={styles.tile}>
      <Image source={upload.uri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {upload.failed ? (
        <Touchable onPress={onRetry} style={styles.scrim}>
          <Icon icon={RotateCw} size={24} tone="onPhoto" />
          {caption}
        </Touchable>
      ) : (
        <View style={styles.scrim}>
          {caption}
          <ProgressBar label={t('photos.uploading')} value={upload.progress} style={styles.bar} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, overflow: 'hidden', borderRadius: radius.md },
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    backgroundColor: fixedColors.photoScrim,
    outlineOffset: -4,
  },
  bar: { width: '70%' },
});
