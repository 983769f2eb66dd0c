import EyeOff from 'lucide-react-native/icons/eye-off';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { space } from '@/constants/theme';
import { useHiddenWords } from '@/hooks/requests/useHiddenWords';
import { t } from '@/i18n';

export function HiddenWordsScreen() {
  const { query, words, typed, problem, type, add, remove } = useHiddenWords();
  return (
    <Screen scroll header={<Header title={t('safety.words.title')} back="/settings" />}>
      <Text tone="muted">{t('safety.words.intro')}</Text>
      <QueryState query={query} skeleton={<Skeleton height={80} />}>
        {() => (
          <>
            <TextField
              label={t('safety.words.label')}
              hint={t('safety.words.hint')}
              autoCapitalize="none"
              autoCorrect={false}
              returnKeyType="done"
              blurOnSubmit={false}
              value={typed}
              error={problem}
              onChangeText={type}
              onSubmitEditing={add}
              trailing={
                <IconButton
                  icon={Plus}
                  label={t('safety.words.add')}
                  variant="plain"
                  tone="accent"
                  onPress={add}
                />
              }
            />
            <Words words={words} onRemove={remove} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function Words({ words, onRemove }: { words: string[]; onRemove: (word: string) => void }) {
  if (words.length === 0) {
    return (
      <EmptyState
        icon={EyeOff}
        title={t('safety.words.none')}
        message={t('safety.words.noneMessage')}
      />
    );
  }
  return (
    <View style={styles.list}>
      <SectionLabel title={t('safety.words.list', { count: words.length })} />
      <View style={styles.chips}>
        {words.map((word) => (
          <Chip
            key={word}
            icon={X}
            tone="accent"
            label={word}
            aria-label={t('safety.words.remove', { word })}
            onPress={() => onRemove(word)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.xs, marginTop: space.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
