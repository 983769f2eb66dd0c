import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { TabBarItem } from '@/components/ui/TabBarItem';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { radius, shadows, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { useTheme } from '@/hooks/ui/useTheme';

interface TabBarProps extends BottomTabBarProps {
  /** The bar turns plum while one of these tabs is focused. */
  plumRoutes?: readonly string[];
}

export function TabBar({ plumRoutes = [], ...props }: TabBarProps) {
  const theme = useTheme();
  const { routes, index } = props.state;
  const plum = plumRoutes.some((name) => name === routes[index]?.name);
  return (
    <ThemeScope name={plum ? 'plum' : theme.name}>
      <Bar {...props} />
    </ThemeScope>
  );
}

function Bar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.lg) }]}
    >
      <View style={styles.ground} />
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name, params }, index) => {
          const options = descriptors[key]?.options;
          if (!options?.tabBarIcon) return null;
          const focused = index === state.index;
          const open = () => {
            const event = navigation.emit({
              type: 'tabPress',
              target: key,
              canPreventDefault: true,
            });
            if (!focused && !event.defaultPrevented) navigation.navigate(name, params);
          };
          return <TabBarItem key={key} options={options} focused={focused} onPress={open} />;
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: 0,
    pointerEvents: 'box-none',
  },
  // Keeps scraps of the page from showing under the bar.
  ground: {
    position: 'absolute',
    top: radius.lg,
    left: -space.lg,
    right: -space.lg,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    ...shadows.floating,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
