import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { radius, space } from '@/constants/theme';

/** The outline of a list of people while it loads. */
export function SkeletonRows({ count = 5, avatar = 56 }: { count?: number; avatar?: number }) {
  return (
    <View style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton width={avatar} height={avatar} radius={radius.pill} />
          <View style={styles.lines}>
            <Skeleton width="40%" height={14} />
            <Skeleton width="75%" />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1, gap: space.sm },
});
