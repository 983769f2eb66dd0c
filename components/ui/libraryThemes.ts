import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as base, type MD3Theme } from 'react-native-paper';
import { fixedColors, fonts, themes, type Theme } from '@/constants/theme';

// Importing MD3DarkTheme would bring in all of Paper, since its Babel plugin does not know the name.
function toPaper({ dark, colors }: Theme): MD3Theme {
  return {
    ...base,
    dark,
    fonts: configureFonts({
      config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.accentTint,
      onPrimaryContainer: colors.accent,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.muted,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: fixedColors.backdrop,
    },
  };
}

function toNavigation({ dark, colors }: Theme): NavigationTheme {
  const { primary, background, surface, text, border } = colors;
  return {
    ...DefaultTheme,
    dark,
    colors: { primary, background, card: surface, text, border, notification: primary },
  };
}

export const paperThemes = {
  light: toPaper(themes.light),
  dark: toPaper(themes.dark),
  plum: toPaper(themes.plum),
};

export const navigationThemes = {
  light: toNavigation(themes.light),
  dark: toNavigation(themes.dark),
};
