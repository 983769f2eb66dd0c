import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/constants/theme';
import { searchCountries, type Country } from '@/domain/signIn/countries';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

interface CountryPickerProps {
  country: Country;
  onPick: (country: Country) => void;
}

export function CountryPicker({ country, onPick }: CountryPickerProps) {
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const pick = (chosen: Country) => {
    setOpen(false);
    onPick(chosen);
  };
  return (
    <>
      <Touchable
        aria-label={t('signIn.phone.country', { ...country })}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        <Text variant="button">
          {country.code} {country.dial}
        </Text>
        <Icon icon={ChevronDown} size={16} tone="muted" />
      </Touchable>
      <Sheet tall visible={open} title={t('signIn.countries.title')} onClose={() => setOpen(false)}>
        <CountrySearch onPick={pick} />
      </Sheet>
    </>
  );
}

function CountrySearch({ onPick }: Pick<CountryPickerProps, 'onPick'>) {
  const [typed, setTyped] = useState('');
  const found = searchCountries(typed);
  return (
    <>
      <SearchField label={t('signIn.countries.search')} value={typed} onChangeText={setTyped} />
      {found.length === 0 ? (
        <Text role="status" tone="muted">
          {t('signIn.countries.nothingFound')}
        </Text>
      ) : (
        <ListGroup>
          {found.map((country) => (
            <ListRow
              key={country.code}
              title={country.name}
              value={country.dial}
              onPress={() => onPick(country)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginRight: space.xs,
    paddingRight: space.md,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
}));
