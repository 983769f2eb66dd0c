import { StyleSheet, View } from 'react-native';
import { dateOf, dotted, identityOf } from '@/components/console/wording';
import { answersIn, interestName } from '@/components/intentions/wording';
import { Text } from '@/components/ui/Text';
import { unique } from '@/domain/lists';
import type { ProfileContent } from '@/domain/profile/profile';
import { photoChanges } from '@/domain/review/changes';
import { t } from '@/i18n';
import { useAppearance } from '@/store/appearance';

interface Versions {
  before: ProfileContent;
  after: ProfileContent;
}

const wordsByLabel = (content: ProfileContent): Partial<Record<string, string>> => ({
  [t('review.fields.name')]: content.firstName,
  [t('review.fields.birthdate')]: dateOf(content.birthdate),
  [t('review.fields.identity')]: identityOf(content),
  [t('review.fields.city')]: dotted(content.city, content.region),
  [t('review.fields.job')]: content.job,
  [t('review.fields.education')]: content.education,
  [t('member.about')]: content.about,
  ...Object.fromEntries(content.prompts.map(({ q, a }) => [t(`member.prompts.${q}`), a])),
  ...Object.fromEntries(
    answersIn(useAppearance.getState().unit, content.intentions).map(({ label, text }) => [
      label,
      text,
    ]),
  ),
  [t('intentions.interests.title')]: dotted(...content.intentions.interests.map(interestName)),
});

function differences({ before, after }: Versions) {
  const { added, removed, reordered } = photoChanges(before, after);
  const photos = dotted(
    added.length > 0 ? t('review.changes.added', { count: added.length }) : null,
    removed.length > 0 ? t('review.changes.removed', { count: removed.length }) : null,
    reordered ? t('review.changes.reordered') : null,
  );
  const was = wordsByLabel(before);
  const now = { [t('review.fields.photos')]: photos || undefined, ...wordsByLabel(after) };
  return unique([...Object.keys(now), ...Object.keys(was)])
    .filter((label) => was[label] !== now[label])
    .map((label) => ({ label, was: was[label], now: now[label] }));
}

/** Each part of a profile that differs, the old words struck out above the new. */
export function Changes(versions: Versions) {
  const changes = differences(versions);
  if (changes.length === 0) return <Text tone="muted">{t('review.changes.none')}</Text>;
  return changes.map(({ label, was, now }) => (
    <View key={label} style={styles.change}>
      <Text variant="captionStrong">{label}</Text>
      {was ? (
        <Text tone="muted" accessibilityHint={t('review.changes.was')} style={styles.struck}>
          {was}
        </Text>
      ) : null}
      {now ? <Text>{now}</Text> : null}
    </View>
  ));
}

const styles = StyleSheet.create({
  change: { gap: 2 },
  struck: { textDecorationLine: 'line-through' },
});
