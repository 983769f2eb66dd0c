import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

interface PictureWithWordsProps {
  title: string;
  message: string;
  children: ReactNode;
}

export function PictureWithWords({ title, message, children }: PictureWithWordsProps) {
  return (
    <View style={styles.column}>
      <View style={styles.picture}>{children}</View>
      <Text role="heading" aria-level={2} aria-live="polite" variant="title" align="center">
        {title}
      </Text>
      <Text tone="muted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, justifyContent: 'center', gap: space.sm },
  picture: { alignItems: 'center', gap: space.md, marginBottom: space.sm },
});
