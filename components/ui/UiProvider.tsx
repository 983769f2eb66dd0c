import { ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost } from '@/components/ui/ConfirmHost';
import { InputProviders } from '@/components/ui/InputProviders';
import { navigationThemes, paperThemes } from '@/components/ui/libraryThemes';
import { ThemeScope } from '@/components/ui/ThemeScope';
import { ToastHost } from '@/components/ui/ToastHost';
import { useAppearance } from '@/store/appearance';

export function UiProvider({ children }: PropsWithChildren) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = useAppearance(({ scheme }) => (scheme === 'system' ? system : scheme));

  return (
    <SafeAreaProvider>
      <InputProviders>
        <PaperProvider theme={paperThemes[name]}>
          <NavigationThemeProvider value={navigationThemes[name]}>
            <ThemeScope name={name}>
              {children}
              <ConfirmHost />
              <ToastHost />
            </ThemeScope>
          </NavigationThemeProvider>
        </PaperProvider>
      </InputProviders>
    </SafeAreaProvider>
  );
}
