import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fixedColors, fonts, themes, type Theme } from '@/constants/theme';

function toPaper({ dark, colors }: Theme): MD3Theme {
  const base = dark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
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
