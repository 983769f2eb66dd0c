import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { TextButton } from '@/components/ui/TextButton';
import { space } from '@/constants/theme';
import { t } from '@/i18n';

interface MatchesHeaderProps {
  /** Null while the search is closed. */
  search: string | null;
  onSearch: (search: string | null) => void;
}

export function MatchesHeader({ search, onSearch }: MatchesHeaderProps) {
  const label = t('matches.search');
  if (search === null) {
    const open = <IconButton icon={Search} label={label} onPress={() => onSearch('')} />;
    return <Header title={t('common.tabs.matches')} actions={open} />;
  }
  const close = (
    <TextButton variant="bodyStrong" label={t('common.cancel')} onPress={() => onSearch(null)} />
  );
  return (
    <Header actions={close}>
      <SearchField
        autoFocus
        label={label}
        value={search}
        onChangeText={onSearch}
        style={styles.field}
      />
    </Header>
  );
}

const styles = StyleSheet.create({
  // The field is taller than the title, and the list must not move when it takes its place.
  field: { marginVertical: -space.xs },
});
