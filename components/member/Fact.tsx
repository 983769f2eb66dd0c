import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';

interface FactProps {
  icon: LucideIcon;
  text: string;
  onPhoto?: boolean;
}

export function Fact({ icon, text, onPhoto }: FactProps) {
  return (
    <View style={[styles.fact, onPhoto && styles.tight]}>
      <Icon icon={icon} size={onPhoto ? 16 : 20} tone={onPhoto ? 'onPhoto' : 'accent'} />
      <Text
        tone={onPhoto ? 'onPhoto' : 'default'}
        numberOfLines={onPhoto ? 1 : undefined}
        maxFontSizeMultiplier={onPhoto ? 1.4 : 2}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.md, maxWidth: '100%' },
  tight: { gap: 6 },
  text: { flexShrink: 1 },
});
