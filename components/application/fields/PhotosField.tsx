import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EmptySlot } from '@/components/application/EmptySlot';
import { Movable } from '@/components/photos/Movable';
import { PhotoAdvice } from '@/components/photos/PhotoAdvice';
import { PhotoCell, PhotoGrid } from '@/components/photos/PhotoGrid';
import { PhotoMenu } from '@/components/photos/PhotoMenu';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import { PhotoTile } from '@/components/photos/PhotoTile';
import { RemoveButton } from '@/components/photos/RemoveButton';
import { UploadTile } from '@/components/photos/UploadTile';
import { FieldError } from '@/components/ui/FieldError';
import { moved } from '@/domain/lists';
import type { StepForm } from '@/hooks/application/useStepForm';
import { t } from '@/i18n';

export function PhotosField({ answers: { photoKeys }, photos, change, errorAt }: StepForm) {
  const [adding, setAdding] = useState(false);
  const [menu, setMenu] = useState({ visible: false, index: 0 });
  const move = (from: number, to: number) => change({ photoKeys: moved(photoKeys, from, to) });
  const remove = (index: number) =>
    change({ photoKeys: photoKeys.filter((_, at) => at !== index) });

  return (
    <>
      <PhotoGrid>
        {photoKeys.map((key, index) => (
          <Movable key={key} index={index} onMove={move}>
            <PhotoTile
              photo={{ key, url: photos.localUriOf(key) }}
              index={index}
              onPress={() => setMenu({ visible: true, index })}
            />
            <RemoveButton number={index + 1} onPress={() => remove(index)} />
          </Movable>
        ))}
        {photos.pending.map((upload, index) => (
          <PhotoCell key={upload.uri}>
            <UploadTile upload={upload} onRetry={() => photos.retry(upload.uri)} />
            {upload.failed && (
              <RemoveButton
                number={photoKeys.length + index + 1}
                onPress={() => photos.drop(upload.uri)}
              />
            )}
          </PhotoCell>
        ))}
        {Array.from({ length: photos.room }, (_, index) => (
          <PhotoCell key={index}>
            <EmptySlot
              hideLabel
              label={t('photos.add')}
              onPress={() => setAdding(true)}
              style={styles.slot}
            />
          </PhotoCell>
        ))}
      </PhotoGrid>
      <FieldError message={errorAt('photoKeys')} />
      <PhotoAdvice />
      <PhotoSourceSheet
        visible={adding}
        room={photos.room}
        onClose={() => setAdding(false)}
        onPicked={photos.add}
      />
      <PhotoMenu
        {...menu}
        total={photoKeys.length}
        onClose={() => setMenu({ ...menu, visible: false })}
        onMove={(to) => move(menu.index, to)}
        onRemove={() => remove(menu.index)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
});
