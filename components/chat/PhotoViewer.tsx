import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Zoomable } from '@/components/chat/Zoomable';
import { Photo } from '@/components/media/Photo';
import { IconButton } from '@/components/ui/IconButton';
import { Layer } from '@/components/ui/Layer';
import { fixedColors, space } from '@/constants/theme';
import type { PhotoRef } from '@/domain/photos';
import { useWindowTop } from '@/hooks/ui/useWindowTop';
import { t } from '@/i18n';

interface PhotoViewerProps {
  /** Null while it is closed. */
  photo: PhotoRef | null;
  onClose: () => void;
}

export function PhotoViewer({ photo, onClose }: PhotoViewerProps) {
  const top = useWindowTop() + space.lg;
  if (!photo) return null;
  return (
    <Layer label={t('chat.photo')} onClose={onClose}>
      <StatusBar style="light" />
      <View style={styles.fill}>
        <Zoomable>
          <Photo
            photo={photo}
            label={t('chat.photo')}
            contentFit="contain"
            cachePolicy="memory"
            style={styles.fill}
          />
        </Zoomable>
        <IconButton
          icon={X}
          label={t('common.close')}
          variant="onPhoto"
          onPress={onClose}
          style={[styles.close, { top }]}
        />
      </View>
    </Layer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: fixedColors.black },
  close: {
    position: 'absolute',
    right: space.lg,
    backgroundColor: fixedColors.photoScrim,
  },
});
