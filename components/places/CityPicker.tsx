import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { Text } from '@/components/ui/Text';
import type { Place } from '@/domain/geo';
import { useCitySearch } from '@/hooks/places/useCitySearch';
import { t } from '@/i18n';

interface CityPickerProps {
  visible: boolean;
  onClose: () => void;
  onPick: (place: Place) => void;
  title?: string;
  /** What choosing a city will do. */
  note?: string;
}

export function CityPicker({ title = t('places.title'), note, onPick, ...sheet }: CityPickerProps) {
  const pick = (place: Place) => {
    sheet.onClose();
    onPick(place);
  };
  return (
    <Sheet tall title={title} {...sheet}>
      {note ? <Text tone="muted">{note}</Text> : null}
      <CitySearch onPick={pick} />
      <Text variant="small" tone="muted" align="center">
        {t('places.credit')}
      </Text>
    </Sheet>
  );
}

function CitySearch({ onPick }: Pick<CityPickerProps, 'onPick'>) {
  const [typed, setTyped] = useState('');
  const { query, results } = useCitySearch(typed);
  return (
    <>
      <SearchField autoFocus label={t('places.search')} value={typed} onChangeText={setTyped} />
      {query ? (
        <QueryState query={results} skeleton={<SkeletonRows count={3} avatar={36} />}>
          {(places) =>
            places.length === 0 ? (
              <Text role="status" tone="muted">
                {t('places.nothingFound', { query })}
              </Text>
            ) : (
              <ListGroup>
                {places.map((place) => (
                  <ListRow
                    key={place.cityId}
                    icon={MapPin}
                    title={place.city}
                    subtitle={place.region}
                    onPress={() => onPick(place)}
                  />
                ))}
              </ListGroup>
            )
          }
        </QueryState>
      ) : null}
    </>
  );
}
