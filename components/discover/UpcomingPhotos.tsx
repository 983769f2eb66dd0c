import { Preload } from '@/components/media/Preload';
import { useSponsor } from '@/hooks/discover/useSponsor';
import { useMyCard } from '@/hooks/session/useMyProfile';
import { useDeck } from '@/store/deck';

const PHOTOS_AHEAD = 10;

/** Loads the first photo of the coming cards, and the member's own for a match. */
export function UpcomingPhotos() {
  const { cards, adsSeen } = useDeck();
  const adPhoto = useSponsor(adsSeen)?.photo;
  const ownPhoto = useMyCard()?.photos[0];
  const firstPhotos = cards.slice(0, PHOTOS_AHEAD).map(({ photos }) => photos[0]);
  return <Preload photos={[...firstPhotos, adPhoto, ownPhoto]} />;
}
