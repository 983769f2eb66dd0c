import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState } from 'react';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { t } from '@/i18n';
import type { LocalPhoto } from '@/services/photos/localPhoto';
import { pickPhotos, recoverPickedPhotos } from '@/services/photos/pick';

interface PhotoSourceSheetProps {
  visible: boolean;
  room: number;
  onClose: () => void;
  onPicked: (photos: LocalPhoto[]) => void;
}

const SOURCES = [
  { source: 'library', icon: Images },
  { source: 'camera', icon: Camera },
] as const;

export function PhotoSourceSheet({ room, onPicked, ...sheet }: PhotoSourceSheetProps) {
  const [onEntry] = useState({ room, onPicked });
  useEffect(
    () => void recoverPickedPhotos('profile', onEntry.room).then(onEntry.onPicked),
    [onEntry],
  );
  return (
    <ActionSheet
      {...sheet}
      title={t('photos.add')}
      actions={SOURCES.map(({ source, icon }) => ({
        icon,
        title: t(`photos.${source}`),
        onPress: () => pickPhotos('profile', source, room).then(onPicked),
      }))}
    />
  );
}
