import Heart from 'lucide-react-native/icons/heart';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { IncognitoBadge } from '@/components/incognito/IncognitoBadge';
import { Chip } from '@/components/ui/Chip';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { openPaywall } from '@/hooks/billing/openPaywall';
import { useBrowsing } from '@/hooks/discover/useBrowsing';
import { useAllowance } from '@/hooks/session/useAllowance';
import { t } from '@/i18n';

export function DiscoverHeader({ onEditFilters }: { onEditFilters: () => void }) {
  const { visiting } = useBrowsing();
  return (
    <Header
      title={t('common.tabs.discover')}
      overline={visiting ? t('member.visiting', { city: visiting }) : undefined}
      actions={
        <>
          <LikesLeft />
          <IncognitoBadge />
          <IconButton icon={Sliders} label={t('discover.filters.title')} onPress={onEditFilters} />
        </>
      }
    />
  );
}

function LikesLeft() {
  const { left } = useAllowance('likesUsed');
  if (typeof left !== 'number') return null;
  return (
    <Chip
      icon={Heart}
      tone={left > 0 ? 'accent' : 'gold'}
      label={t('discover.likesLeft', { count: left })}
      onPress={() => openPaywall(left > 0 ? 'upgrade' : 'likes')}
    />
  );
}
