import { useState } from 'react';
import { CityRows } from '@/components/discover/CityRows';
import { IntentionFilters } from '@/components/intentions/IntentionFilters';
import { CityPicker } from '@/components/places/CityPicker';
import { Button } from '@/components/ui/Button';
import { RangeSlider } from '@/components/ui/RangeSlider';
import { Sheet } from '@/components/ui/Sheet';
import { Slider } from '@/components/ui/Slider';
import { AGE_RANGE, DEFAULT_FILTERS, KM_RANGE, type Filters } from '@/domain/discover/filters';
import { openPaywall } from '@/hooks/billing/openPaywall';
import { ageLabel, useBrowsing } from '@/hooks/discover/useBrowsing';
import { useDistance } from '@/hooks/member/useDistance';
import { useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';

interface FiltersSheetProps {
  visible: boolean;
  setVisible: (visible: boolean) => void;
}

export function FiltersSheet({ visible, setVisible }: FiltersSheetProps) {
  const locked = useMe().tier === 'free';
  const distance = useDistance();
  const [changes, setChanges] = useState<Partial<Filters>>({});
  const [pickingCity, setPickingCity] = useState(false);
  const filters = { ...useBrowsing().filters, ...changes };
  const change = (more: Partial<Filters>) => setChanges((made) => ({ ...made, ...more }));

  const close = () => {
    setVisible(false);
    setChanges({});
  };
  const save = useChange('discover.saveFilters', { onSuccess: close });
  const visit = useChange('discover.visit');

  async function pickCity() {
    if (!locked) return setPickingCity(true);
    setVisible(false);
    if (!(await openPaywall('city'))) return;
    setVisible(true);
    setPickingCity(true);
  }

  return (
    <>
      <Sheet
        visible={visible}
        onClose={close}
        title={t('discover.filters.title')}
        action={{ label: t('discover.filters.reset'), onPress: () => setChanges(DEFAULT_FILTERS) }}
        footer={
          <Button
            label={t('discover.filters.apply')}
            loading={save.isPending}
            onPress={() => save.mutate(filters)}
          />
        }
      >
        <RangeSlider
          label={t('discover.filters.age')}
          {...AGE_RANGE}
          format={ageLabel}
          value={[filters.ageMin, filters.ageMax]}
          onChange={([ageMin, ageMax]) => change({ ageMin, ageMax })}
        />
        <Slider
          label={t('discover.filters.distance')}
          {...KM_RANGE}
          step={KM_RANGE.min}
          format={distance}
          value={filters.maxKm}
          onChange={(maxKm) => change({ maxKm })}
        />
        <CityRows
          locked={locked}
          moving={visit.isPending}
          onPickCity={pickCity}
          onGoHome={() => visit.mutate({ cityId: null })}
        />
        <IntentionFilters filters={filters} onChange={change} />
      </Sheet>
      <CityPicker
        visible={pickingCity}
        title={t('discover.city.title')}
        note={t('discover.city.notice')}
        onClose={() => setPickingCity(false)}
        onPick={({ cityId }) => visit.mutate({ cityId })}
      />
    </>
  );
}
