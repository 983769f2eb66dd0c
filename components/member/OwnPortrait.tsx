import { useWindowDimensions } from 'react-native';
import { Photo } from '@/components/media/Photo';
import { Arch } from '@/components/ui/Arch';
import { useMyCard } from '@/hooks/session/useMyProfile';

const TALLEST_WINDOW = 900;

/** The person's main photo in the doorway. `share` is how much of the window's height it takes. */
export function OwnPortrait({ share = 0.22, halo }: { share?: number; halo?: boolean }) {
  const photo = useMyCard()?.photos[0];
  const height = Math.round(share * Math.min(useWindowDimensions().height, TALLEST_WINDOW));
  return (
    <Arch halo={halo} width={Math.round(0.78 * height)} height={height}>
      {photo && <Photo photo={photo} />}
    </Arch>
  );
}
