import ExternalLink from 'lucide-react-native/icons/external-link';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { Linking } from 'react-native';
import { AdLayout, type AdInDeck } from '@/components/discover/AdLayout';
import type { SponsorCard } from '@/domain/ads/ad';
import { showError } from '@/hooks/server/useChange';
import { t } from '@/i18n';

export function SponsorFace({ ad, ...inDeck }: AdInDeck & { ad: SponsorCard }) {
  return (
    <AdLayout
      label={t('discover.ad.label', { sponsor: ad.sponsor })}
      photo={ad.photo}
      icon={Megaphone}
      headline={ad.headline}
      body={ad.body}
      action={{
        role: 'link',
        icon: ExternalLink,
        label: t('discover.ad.learnMore'),
        onPress: () => Linking.openURL(ad.url).catch(showError),
      }}
      {...inDeck}
    />
  );
}
