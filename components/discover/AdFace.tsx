import { HouseFace } from '@/components/discover/HouseFace';
import { SponsorFace } from '@/components/discover/SponsorFace';
import { useSponsor } from '@/hooks/discover/useSponsor';

/** The sponsors take turns. When there are none, Akoma's own cards do. */
export function AdFace({ number, inert }: { number: number; inert: boolean }) {
  const ad = useSponsor(number);
  return ad ? <SponsorFace ad={ad} inert={inert} /> : <HouseFace number={number} inert={inert} />;
}
