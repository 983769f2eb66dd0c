import House from 'lucide-react-native/icons/house';
import Lock from 'lucide-react-native/icons/lock';
import Plane from 'lucide-react-native/icons/plane';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Spinner } from '@/components/ui/Spinner';
import { useBrowsing } from '@/hooks/discover/useBrowsing';
import { useMyProfile } from '@/hooks/session/useMyProfile';
import { t } from '@/i18n';

interface CityRowsProps {
  locked: boolean;
  moving: boolean;
  onPickCity: () => void;
  onGoHome: () => void;
}

export function CityRows({ locked, moving, onPickCity, onGoHome }: CityRowsProps) {
  const { visiting } = useBrowsing();
  const { data: profile } = useMyProfile();
  if (!profile) return null;
  const { city, region } = profile;
  const lock = locked && <Pill icon={Lock} label={t('common.tiers.deluxe')} />;

  return (
    <ListGroup>
      <ListRow
        icon={Plane}
        title={t('discover.city.title')}
        subtitle={
          visiting
            ? t('discover.city.seenAs', { city: visiting })
            : t('discover.city.now', { city, region })
        }
        trailing={moving ? <Spinner /> : lock}
        onPress={onPickCity}
      />
      {visiting ? (
        <ListRow
          icon={House}
          title={t('discover.city.goHome', { city })}
          chevron={false}
          onPress={onGoHome}
        />
      ) : null}
    </ListGroup>
  );
}
