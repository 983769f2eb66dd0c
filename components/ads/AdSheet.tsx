import { router } from 'expo-router';
import { Platform } from 'react-native';
import { AdPicture } from '@/components/ads/AdPicture';
import { Tiles } from '@/components/console/Tiles';
import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { toast } from '@/components/ui/toast';
import { AD_LIMITS } from '@/domain/ads/ad';
import { useAdForm, type AdField, type ListedAd } from '@/hooks/ads/useAdForm';
import { refresh } from '@/hooks/server/useCall';
import { t } from '@/i18n';

export function AdSheet({
  ad,
  ...sheet
}: { ad?: ListedAd } & Pick<SheetProps, 'visible' | 'onClose'>) {
  const editor = useAdForm(ad, async (id) => {
    sheet.onClose();
    toast(t('ads.saved'), { tone: 'success' });
    await refresh('ads.list');
    router.setParams({ id });
  });
  const field = (name: AdField) => ({
    label: t(`ads.fields.${name}`),
    value: editor.form[name],
    error: editor.errorIn(name),
    onChangeText: (text: string) => editor.change({ [name]: text }),
  });
  const wouldCoverPicker = editor.isPicking && Platform.OS === 'ios';

  return (
    <Sheet
      {...sheet}
      visible={sheet.visible && !wouldCoverPicker}
      title={t(ad ? 'ads.edit' : 'ads.add')}
      action={editor.reset && { label: t('ads.reset'), onPress: editor.reset }}
      footer={<Button label={t('common.save')} loading={editor.isBusy} onPress={editor.submit} />}
    >
      <AdPicture editor={editor} />
      <TextField {...field('sponsor')} />
      <TextField {...field('headline')} />
      <TextField {...field('body')} multiline minLines={2} limit={AD_LIMITS.body} />
      <TextField {...field('url')} inputMode="url" autoCapitalize="none" autoCorrect={false} />
      <Tiles minWidth={130}>
        <TextField {...field('startsOn')} />
        <TextField {...field('endsOn')} />
      </Tiles>
    </Sheet>
  );
}
