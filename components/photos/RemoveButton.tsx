import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { radius } from '@/constants/theme';
import { t } from '@/i18n';

export function RemoveButton({ number, onPress }: { number: number; onPress: () => void }) {
  return (
    <Touchable
      aria-label={t('photos.removeNumbered', { number })}
      onPress={onPress}
      style={styles.corner}
    >
      <IconTile round icon={X} size={26} tone="onPhoto" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 2,
    right: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
