import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { TextButton, type TextButtonProps } from '@/components/ui/TextButton';
import { space } from '@/constants/theme';

export function SectionLabel({ title, action }: { title: string; action?: TextButtonProps }) {
  return (
    <View style={styles.row}>
      <Text role="heading" aria-level={2} variant="overline" tone="muted" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
  // The action keeps its full target without making the label's line taller.
  action: { alignItems: 'flex-end', marginVertical: -14 },
});
