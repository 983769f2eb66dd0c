import { router } from 'expo-router';
import { FlatList, StyleSheet, View } from 'react-native';
import { nameOn } from '@/components/chat/wording';
import { Avatar } from '@/components/media/Avatar';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import type { MatchEntry } from '@/hooks/matches/useMatches';
import { t } from '@/i18n';

interface NewMatchesProps {
  entries: MatchEntry[];
  onEndReached: () => void;
}

const FACE = 72;

/** The matches in which nobody has written yet. */
export function NewMatches({ entries, onEndReached }: NewMatchesProps) {
  if (entries.length === 0) return null;
  return (
    <View>
      <View style={styles.label}>
        <SectionLabel title={t('matches.newMatches')} />
      </View>
      <FlatList
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        data={entries}
        keyExtractor={({ match }) => match.id}
        renderItem={({ item }) => <NewMatch {...item} />}
        onEndReached={onEndReached}
        contentContainerStyle={styles.row}
      />
    </View>
  );
}

function NewMatch({ match, card }: MatchEntry) {
  const name = nameOn(card);
  return (
    <Touchable
      role="link"
      aria-label={t('matches.newMatch', { name })}
      onPress={() => router.navigate(`/chat/${match.id}`)}
      style={styles.match}
    >
      <Avatar ring photo={card?.photos[0]} size={FACE} />
      <Text variant="captionStrong" align="center" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: space.lg },
  row: { paddingLeft: space.lg, paddingTop: space.md, paddingBottom: space.lg },
  match: { width: FACE, gap: space.xs, marginRight: space.md, borderRadius: radius.sm },
});
