import Camera from 'lucide-react-native/icons/camera';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import PenLine from 'lucide-react-native/icons/pen-line';
import { StyleSheet, View } from 'react-native';
import { Tiles } from '@/components/console/Tiles';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { t } from '@/i18n';

const POINTS = [
  ['detail', PenLine],
  ['photos', Camera],
  ['values', HeartHandshake],
] as const;

export function Rubric() {
  return (
    <View style={styles.rubric}>
      <SectionLabel title={t('review.rubric.title')} />
      <Tiles minWidth={200}>
        {POINTS.map(([point, icon]) => (
          <ListRow
            key={point}
            icon={icon}
            title={t(`review.rubric.${point}.title`)}
            subtitle={t(`review.rubric.${point}.text`)}
            style={styles.point}
          />
        ))}
      </Tiles>
      <Text variant="captionStrong" tone="gold">
        {t('review.rubric.never')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  rubric: { gap: 10 },
  point: { alignItems: 'flex-start', minHeight: 0, paddingVertical: 0 },
});
