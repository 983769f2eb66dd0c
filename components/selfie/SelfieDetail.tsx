import { StyleSheet, View } from 'react-native';
import { DetailPage } from '@/components/console/DetailPage';
import { PhotoGrid } from '@/components/console/PhotoGrid';
import { dotted, durationOf, nameAndAge } from '@/components/console/wording';
import { Photo } from '@/components/media/Photo';
import { PoseFigure } from '@/components/selfie/PoseFigure';
import { SelfieDecision } from '@/components/selfie/SelfieDecision';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { radius, space } from '@/constants/theme';
import type { ItemOf } from '@/hooks/server/usePages';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';
import { serverNow } from '@/services/clock';

export type SelfieCase = ItemOf<'selfie.queue'>;

export const waitOf = ({ since }: SelfieCase) =>
  t('selfie.review.waiting', { time: durationOf(serverNow() - since) });

export function SelfieDetail({ person }: { person: SelfieCase }) {
  const { firstName: name, pose } = person;
  const isOwn = useMe().id === person.id;
  return (
    <DetailPage
      title={nameAndAge(person)}
      subtitle={dotted(person.city, t(`moderation.statuses.${person.status}`), waitOf(person))}
      footer={isOwn ? <Banner message={t('errors.ownCase')} /> : <SelfieDecision person={person} />}
    >
      <Card style={styles.pose}>
        <PoseFigure pose={pose} width={72} />
        <View style={styles.words}>
          <Text variant="overline" tone="accent">
            {t('selfie.review.asked')}
          </Text>
          <Text variant="heading">{t(`selfie.poses.${pose}`)}</Text>
          <Text variant="caption" tone="muted">
            {t('selfie.review.guide')}
          </Text>
        </View>
      </Card>
      <View style={styles.sides}>
        <View style={styles.side}>
          <SectionLabel title={t('selfie.review.selfie')} />
          <Photo
            photo={person.selfie}
            label={t('selfie.review.selfieOf', { name })}
            contentFit="contain"
            cachePolicy="memory"
            style={styles.selfie}
          />
        </View>
        <View style={styles.side}>
          <SectionLabel title={t('selfie.review.photos')} />
          <PhotoGrid
            name={name}
            photos={person.photos}
            columns={person.photos.length > 4 ? 3 : 2}
          />
        </View>
      </View>
    </DetailPage>
  );
}

const styles = StyleSheet.create({
  pose: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.xs },
  sides: { flexDirection: 'row', flexWrap: 'wrap', gap: space.lg },
  side: { flexGrow: 1, flexBasis: 260, gap: space.sm },
  selfie: { width: '100%', aspectRatio: 3 / 4, borderRadius: radius.md },
});
