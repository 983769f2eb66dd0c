import { ThemeProvider as NavigationThemeProvider } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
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

const PAPER_ICONS: Record<string, LucideIcon> = { check: Check, close: X, magnify: Search };

function PaperIcon({ name, color, size }: { name: string; color?: string; size: number }) {
  const Glyph = PAPER_ICONS[name];
  return Glyph ? <Glyph color={color} size={size} /> : null;
}

const paperSettings = { icon: PaperIcon, rippleEffectEnabled: false };

export function UiProvider({ children }: PropsWithChildren) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = useAppearance(({ scheme }) => (scheme === 'system' ? system : scheme));

  return (
    <SafeAreaProvider>
      <InputProviders>
        <PaperProvider theme={paperThemes[name]} settings={paperSettings}>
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
