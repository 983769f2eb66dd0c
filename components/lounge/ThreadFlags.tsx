import Lock from 'lucide-react-native/icons/lock';
import Pin from 'lucide-react-native/icons/pin';
import { StyleSheet, View } from 'react-native';
import { Pill } from '@/components/ui/Pill';
import { space } from '@/constants/theme';
import type { ShownPost } from '@/domain/lounge/post';
import { t } from '@/i18n';

export function ThreadFlags({ thread: { pinned, locked } }: { thread: ShownPost }) {
  if (!pinned && !locked) return null;
  return (
    <View style={styles.row}>
      {pinned && <Pill icon={Pin} label={t('lounge.pinned')} />}
      {locked && <Pill icon={Lock} tone="neutral" label={t('lounge.locked')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
