import PenLine from 'lucide-react-native/icons/pen-line';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AdSheet } from '@/components/ads/AdSheet';
import { phaseToday, scheduleOf } from '@/components/ads/wording';
import { DetailPage } from '@/components/console/DetailPage';
import { Tiles } from '@/components/console/Tiles';
import { dateOf } from '@/components/console/wording';
import { SponsorFace } from '@/components/discover/SponsorFace';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { space } from '@/constants/theme';
import type { ListedAd } from '@/hooks/ads/useAdForm';
import { useChange } from '@/hooks/server/useChange';
import { t } from '@/i18n';

export function AdDetail({ ad }: { ad: ListedAd }) {
  const [editing, setEditing] = useState(false);
  const remove = useChange('ads.delete', { refreshes: ['ads.list'] });

  async function askToDelete() {
    const confirmed = await confirm({
      title: t('ads.delete.title', { sponsor: ad.sponsor }),
      message: t('ads.delete.message'),
      confirmLabel: t('ads.delete.confirm'),
      destructive: true,
    });
    if (confirmed) remove.mutate({ id: ad.id });
  }

  const footer = (
    <View style={styles.actions}>
      <Button
        variant="danger"
        label={t('ads.delete.action')}
        loading={remove.isPending}
        onPress={askToDelete}
      />
      <Button icon={PenLine} label={t('ads.edit')} onPress={() => setEditing(true)} />
    </View>
  );
  return (
    <DetailPage
      title={ad.sponsor}
      subtitle={t('ads.preview')}
      badge={
        <Pill label={scheduleOf(ad)} tone={phaseToday(ad) === 'running' ? 'accent' : 'neutral'} />
      }
      footer={footer}
    >
      <Tiles minWidth={300}>
        <View style={styles.card}>
          <SponsorFace ad={ad} />
        </View>
        <ListGroup>
          <ListRow title={t('ads.fields.startsOn')} value={dateOf(ad.startsOn)} />
          <ListRow title={t('ads.fields.endsOn')} value={dateOf(ad.endsOn)} />
          <ListRow title={t('ads.fields.url')} subtitle={ad.url} />
        </ListGroup>
      </Tiles>
      <AdSheet ad={ad} visible={editing} onClose={() => setEditing(false)} />
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  card: { height: 540, maxWidth: 398 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
