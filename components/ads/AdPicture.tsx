import ImagePlus from 'lucide-react-native/icons/image-plus';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { TextButton } from '@/components/ui/TextButton';
import { radius, space } from '@/constants/theme';
import type { AdEditor } from '@/hooks/ads/useAdForm';
import { t } from '@/i18n';

export function AdPicture({ editor: { form, change, upload, pickPicture } }: { editor: AdEditor }) {
  const { photoKey } = form;
  return (
    <>
      <View style={styles.row}>
        {photoKey ? (
          <Photo photo={{ key: photoKey }} label={t('ads.picture.label')} style={styles.picture} />
        ) : null}
        <Button
          size="small"
          variant="secondary"
          icon={ImagePlus}
          label={t(photoKey ? 'ads.picture.replace' : 'ads.picture.add')}
          loading={upload.isPending}
          onPress={pickPicture}
        />
        {photoKey ? (
          <TextButton label={t('ads.picture.remove')} onPress={() => change({ photoKey: null })} />
        ) : null}
      </View>
      {upload.isError && (
        <Banner
          tone="danger"
          message={t('ads.picture.failed')}
          action={{ label: t('common.retry'), onPress: () => upload.mutate(upload.variables) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  picture: { width: 56, height: 56, borderRadius: radius.sm },
});
