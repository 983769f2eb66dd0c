import { StyleSheet } from 'react-native';
import type { Theme, ThemeName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';

/** Returns a hook that gives the style sheet for the nearest theme, built once per theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const sheets: Partial<Record<ThemeName, Styles>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.name] ??= StyleSheet.create(build(theme)));
  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
