import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { layout, space } from '@/constants/theme';

const WIDTHS = ['64%', '46%', '72%', '38%'] as const;

export function ChatSkeleton() {
  return (
    <View style={styles.chat}>
      {WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={layout.touchTarget}
          style={index % 2 === 1 && styles.mine}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1, justifyContent: 'flex-end', gap: space.sm, padding: space.lg },
  mine: { alignSelf: 'flex-end' },
});
