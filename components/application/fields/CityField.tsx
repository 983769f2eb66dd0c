import { useMutation } from '@tanstack/react-query';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { CityPicker } from '@/components/places/CityPicker';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import type { StepForm } from '@/hooks/application/useStepForm';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';
import { locateDevice } from '@/services/location';

export function CityField({ answers: { home }, change, errorAt }: StepForm) {
  const [searching, setSearching] = useState(false);
  const locating = useMutation({ mutationFn: locateDevice });
  // A member's new home comes from the device, unless the device cannot tell.
  const maySearch = useMe().user.status !== 'accepted' || locating.isError;

  return (
    <>
      {home && (
        <ListGroup role="status">
          <ListRow icon={MapPin} title={home.city} subtitle={home.region} />
        </ListGroup>
      )}
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('places.useLocation')}
        loading={locating.isPending}
        onPress={() =>
          locating.mutate(undefined, { onSuccess: (found) => change({ home: found }) })
        }
      />
      {maySearch && (
        <Button
          variant="secondary"
          icon={Search}
          label={t('places.search')}
          onPress={() => setSearching(true)}
        />
      )}
      <FieldError message={locating.error?.message ?? errorAt('home')} />
      <CityPicker
        visible={searching}
        onClose={() => setSearching(false)}
        onPick={(chosen) => {
          locating.reset();
          change({ home: chosen });
        }}
      />
    </>
  );
}
