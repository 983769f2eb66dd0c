import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { Platform } from 'react-native';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/IconButton';
import { t } from '@/i18n';
import type { PhotoSource } from '@/services/photos/pick';

export function AddPhotoButton({ onChoose }: { onChoose: (source: PhotoSource) => void }) {
  const [asking, setAsking] = useState(false);
  // A browser's own picker already offers the camera.
  const start = () => (Platform.OS === 'web' ? onChoose('library') : setAsking(true));
  return (
    <>
      <IconButton icon={ImageIcon} label={t('photos.add')} onPress={start} />
      <ActionSheet
        visible={asking}
        title={t('photos.add')}
        onClose={() => setAsking(false)}
        actions={[
          { title: t('photos.library'), icon: ImageIcon, onPress: () => onChoose('library') },
          { title: t('photos.camera'), icon: Camera, onPress: () => onChoose('camera') },
        ]}
      />
    </>
  );
}
