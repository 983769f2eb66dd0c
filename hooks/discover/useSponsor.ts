import type { SponsorCard } from '@/domain/ads/ad';
import { MINUTE } from '@/domain/time';
import { useCall } from '@/hooks/server/useCall';
import { useMe } from '@/hooks/session/useMe';

// Each launch starts the rotation somewhere else, so that short visits are shared among sponsors.
const FIRST_TURN = Math.floor(Math.random() * 1000);

/** The sponsor whose turn it is at the deck's ad of this number, if any is running. */
export function useSponsor(adNumber: number): SponsorCard | undefined {
  const input = useMe().tier === 'free' ? {} : null;
  const { data: ads = [] } = useCall('ads.current', input, { staleTime: 10 * MINUTE });
  return ads[(FIRST_TURN + adNumber) % ads.length];
}
