import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/ui/CountBadge';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import { t } from '@/i18n';

interface TabBarItemProps {
  options: BottomTabNavigationOptions;
  focused: boolean;
  onPress: () => void;
}

export function TabBarItem({ options, focused, onPress }: TabBarItemProps) {
  const { colors } = useTheme();
  const { title: label = '', tabBarIcon, tabBarBadge: badge = 0 } = options;
  const color = focused ? colors.accent : colors.muted;

  return (
    <Touchable
      role="tab"
      aria-selected={focused}
      aria-label={badge ? t('ui.labelWithBadge', { label, badge }) : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View aria-hidden style={[styles.icon, focused && { backgroundColor: colors.accentTint }]}>
        {tabBarIcon?.({ focused, color, size: 22 })}
      </View>
      <Text
        variant="smallStrong"
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
      <CountBadge count={badge} size={18} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingTop: 11,
    paddingBottom: space.sm,
    borderRadius: radius.lg,
    outlineOffset: -2,
  },
  icon: { paddingHorizontal: 14, paddingVertical: space.xs, borderRadius: radius.md },
  label: { fontSize: 11 },
  badge: { position: 'absolute', top: 6, left: '54%', fontSize: 11 },
});
