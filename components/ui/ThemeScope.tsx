import type { PropsWithChildren } from 'react';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { paperThemes } from '@/components/ui/libraryThemes';
import { themes, type ThemeName } from '@/constants/theme';
import { ThemeContext } from '@/hooks/ui/useTheme';

export function ThemeScope({ name, children }: PropsWithChildren<{ name: ThemeName }>) {
  return (
    <ThemeContext value={themes[name]}>
      <PaperThemeProvider theme={paperThemes[name]}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
