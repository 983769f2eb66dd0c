import { router } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import Heart from 'lucide-react-native/icons/heart';
import Sprout from 'lucide-react-native/icons/sprout';
import { AdLayout, type AdInDeck } from '@/components/discover/AdLayout';
import { openPaywall } from '@/hooks/billing/openPaywall';
import { t } from '@/i18n';

const HOUSE_ADS = [
  { name: 'deluxe', icon: Heart, onPress: () => openPaywall('likesYou') },
  { name: 'values', icon: Sprout, onPress: () => router.navigate('/about/values') },
  { name: 'vip', icon: Crown, onPress: () => openPaywall('lounge') },
] as const;

export function HouseFace({ number, ...inDeck }: AdInDeck & { number: number }) {
  const { name, icon, onPress } = HOUSE_ADS[number % HOUSE_ADS.length] ?? HOUSE_ADS[0];
  return (
    <AdLayout
      label={t('discover.ad.label', { sponsor: t('common.appName') })}
      icon={icon}
      headline={t(`discover.ad.${name}.headline`)}
      body={t(`discover.ad.${name}.body`)}
      action={{ label: t(`discover.ad.${name}.action`), onPress }}
      {...inDeck}
    />
  );
}
