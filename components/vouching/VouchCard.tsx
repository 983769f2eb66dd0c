import { StyleSheet, View } from 'react-native';
import { dotted } from '@/components/console/wording';
import { Avatar } from '@/components/media/Avatar';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { Applicant } from '@/hooks/review/useQueue';
import { t } from '@/i18n';

export function VouchCard({ vouch }: { vouch: NonNullable<Applicant['vouch']> }) {
  const { firstName, job, city, photo, removed, forName, words } = vouch;
  return (
    <Card style={styles.card}>
      <Avatar photo={photo} size={48} />
      <View style={styles.words}>
        <Text variant="overline" tone="gold">
          {t('vouching.review.by', { name: firstName })}
        </Text>
        <Text selectable>{words}</Text>
        <Text variant="caption" tone="muted">
          {dotted(job, city, t('vouching.review.writtenFor', { name: forName }))}
        </Text>
        {removed && (
          <Pill tone="danger" label={t('vouching.review.removed', { name: firstName })} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
