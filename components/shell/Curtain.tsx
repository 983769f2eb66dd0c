import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo } from '@/components/ui/Logo';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { themes } from '@/constants/theme';

/** The plum ground that stands in for the whole app. It shows the mark unless given something to say. */
export function Curtain({ children }: PropsWithChildren) {
  return (
    <ThemeScope name="plum">
      <View style={styles.curtain}>{children ?? <Logo size={96} />}</View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  curtain: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: themes.plum.colors.background,
  },
});
