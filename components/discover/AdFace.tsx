import { HouseFace } from '@/components/discover/HouseFace';
import { SponsorFace } from '@/components/discover/SponsorFace';
import { openPaywall } from '@/hooks/billing/openPaywall';
import { useSponsor } from '@/hooks/discover/useSponsor';

/** The sponsors take turns. When there are none, Akoma's own cards do. */
export function AdFace({ number, inert }: { number: number; inert: boolean }) {
  const ad = useSponsor(number);
  const inDeck = { inert, onRemoveAds: () => openPaywall('ads') };
  return ad ? <SponsorFace ad={ad} {...inDeck} /> : <HouseFace number={number} {...inDeck} />;
}
