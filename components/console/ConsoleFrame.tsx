import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ConsoleMenu } from '@/components/console/ConsoleMenu';
import { Logo } from '@/components/ui/Logo';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { space, themes } from '@/constants/theme';
import { useIsWide } from '@/hooks/console/useIsWide';
import { t } from '@/i18n';
import { closeConsoleMenu, useConsoleMenu } from '@/store/consoleMenu';

/** Puts the menu beside the page, or in a sheet where there is no room for it. */
export function ConsoleFrame({ children }: PropsWithChildren) {
  const wide = useIsWide();
  const { open } = useConsoleMenu();
  return (
    <View style={styles.frame}>
      {wide && <Sidebar />}
      <View style={styles.page}>{children}</View>
      <Sheet visible={open && !wide} onClose={closeConsoleMenu} title={t('console.title')}>
        <ConsoleMenu />
      </Sheet>
    </View>
  );
}

function Sidebar() {
  return (
    <ThemeScope name="plum">
      <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.sidebar}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            <Logo />
            <Text variant="heading">{t('console.title')}</Text>
          </View>
          <ConsoleMenu />
        </ScrollView>
      </SafeAreaView>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  page: { flex: 1 },
  sidebar: { width: 232, backgroundColor: themes.plum.colors.background },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg },
  brand: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
});
