import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { radius } from '@/constants/theme';
import { useTint, type Tint } from '@/hooks/ui/useTint';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tint;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone = 'accent', size = 36, round }: IconTileProps) {
  const { fill, ink } = useTint(tone);
  const shape = { width: size, height: size, borderRadius: round ? radius.pill : radius.sm };
  return (
    <View style={[styles.tile, shape, { backgroundColor: fill }]}>
      <Icon icon={icon} size={size / 2} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
