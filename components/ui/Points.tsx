import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

/** A few short things to know, each beside an icon. */
export function Points({ title, points }: { title?: string; points: [LucideIcon, string][] }) {
  return (
    <Card style={styles.card}>
      {title ? <SectionLabel title={title} /> : null}
      {points.map(([icon, text]) => (
        <View key={text} style={styles.point}>
          <IconTile icon={icon} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  point: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
