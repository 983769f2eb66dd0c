import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

/** Opens a screen that asks one thing. */
export function Question({ title, hint }: { title: string; hint: string }) {
  return (
    <View style={styles.question}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="muted">{hint}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.sm },
});
