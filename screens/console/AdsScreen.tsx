import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { AdDetail } from '@/components/ads/AdDetail';
import { AdSheet } from '@/components/ads/AdSheet';
import { scheduleOf } from '@/components/ads/wording';
import { ListDetail, ROW_AVATAR } from '@/components/console/ListDetail';
import { Avatar } from '@/components/media/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import type { ListedAd } from '@/hooks/ads/useAdForm';
import { useSelection } from '@/hooks/console/useSelection';
import { usePages } from '@/hooks/server/usePages';
import { t } from '@/i18n';

const row = (ad: ListedAd) => ({
  title: ad.sponsor,
  subtitle: scheduleOf(ad),
  leading: <Avatar photo={ad.photo} icon={Megaphone} size={ROW_AVATAR} />,
});

export function AdsScreen() {
  const pages = usePages('ads.list', {});
  const selection = useSelection(pages.query.data?.items);
  const [adding, setAdding] = useState(false);
  const add = { label: t('ads.add'), onPress: () => setAdding(true) };

  return (
    <>
      <ListDetail
        title={t('console.sections.ads')}
        subtitle={t('ads.subtitle')}
        actions={<IconButton icon={Plus} {...add} />}
        pages={pages}
        selection={selection}
        row={row}
        empty={{
          icon: Megaphone,
          title: t('ads.empty.title'),
          message: t('ads.empty.message'),
          action: { ...add, label: t('ads.empty.action') },
        }}
      >
        {(ad) => <AdDetail ad={ad} />}
      </ListDetail>
      <AdSheet visible={adding} onClose={() => setAdding(false)} />
    </>
  );
}
