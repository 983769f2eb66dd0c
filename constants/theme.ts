const light = {
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceAlt: '#F5F5F7',
  border: '#E5E7EB',
  /** The edge of a control that has nothing else to be seen by: 3 to 1 on a surface. */
  borderStrong: '#8A909C',
  text: '#1A1A1A',
  muted: '#626875',
  primary: '#7C3AED',
  onPrimary: '#FFFFFF',
  accent: '#6D28D9',
  accentTint: '#F3F0FF',
  gold: '#8A6212',
  goldTint: '#FBF3DF',
  danger: '#C62828',
  dangerTint: '#FDECEC',
};

export type Colors = typeof light;

const dark: Colors = {
  background: '#0A0A0A',
  surface: '#1C1C1E',
  surfaceAlt: '#2C2C2E',
  border: '#3A3A3C',
  borderStrong: '#78787D',
  text: '#F2F2F2',
  muted: '#A1A1A1',
  primary: '#7C3AED',
  onPrimary: '#FFFFFF',
  accent: '#C4A5FD',
  accentTint: '#2D1B69',
  gold: '#E5B654',
  goldTint: '#33280F',
  danger: '#F87171',
  dangerTint: '#3B1717',
};

const plum: Colors = {
  background: '#170B2B',
  surface: '#251640',
  surfaceAlt: '#332154',
  border: '#40305F',
  borderStrong: '#82729F',
  text: '#FBF6EC',
  muted: '#BDB0D4',
  primary: '#E5B654',
  onPrimary: '#170B2B',
  accent: '#E5B654',
  accentTint: '#3A2A3A',
  gold: '#E5B654',
  goldTint: '#3A2A3A',
  danger: '#F87171',
  dangerTint: '#401A36',
};

export type ThemeName = 'light' | 'dark' | 'plum';

export interface Theme {
  name: ThemeName;
  dark: boolean;
  colors: Colors;
}

export const themes: Record<ThemeName, Theme> = {
  light: { name: 'light', dark: false, colors: light },
  dark: { name: 'dark', dark: true, colors: dark },
  plum: { name: 'plum', dark: true, colors: plum },
};

/** The same in every theme, because they lie on a photo or over the whole screen. */
export const fixedColors = {
  white: '#FFFFFF',
  black: '#000000',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  onPhoto: '#FFFFFF',
  onPhotoMuted: 'rgba(255, 255, 255, 0.85)',
  onPhotoFaint: 'rgba(255, 255, 255, 0.45)',
  photoGlass: 'rgba(255, 255, 255, 0.14)',
  photoScrim: 'rgba(0, 0, 0, 0.6)',
};

/** Top to bottom, behind the words on a photo. */
export const photoGradient = [
  'rgba(16, 7, 31, 0)',
  'rgba(16, 7, 31, 0.76)',
  'rgba(16, 7, 31, 0.96)',
] as const;

/** The figures that stand in for members whom a free member may not see yet. */
export const silhouettes = [
  { ground: '#B69CE6', skin: '#7B4A2D', clothes: '#4C2889' },
  { ground: '#E5A055', skin: '#5E3823', clothes: '#7D2140' },
  { ground: '#93BBA5', skin: '#8F5634', clothes: '#233252' },
  { ground: '#E0A5B2', skin: '#6B4028', clothes: '#1F5F4E' },
] as const;

export const fonts = {
  serif: 'Fraunces-SemiBold',
  regular: 'PlusJakartaSans-Regular',
  semibold: 'PlusJakartaSans-SemiBold',
};

export const typography = {
  display: { fontFamily: fonts.serif, fontSize: 40, lineHeight: 46 },
  headline: { fontFamily: fonts.serif, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: fonts.serif, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: fonts.serif, fontSize: 20, lineHeight: 25 },
  button: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 17 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { sm: 12, md: 16, lg: 24, pill: 999 } as const;

export const motion = { fast: 150, normal: 250, slow: 400 } as const;

export const shadows = {
  soft: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  raised: { boxShadow: '0 3px 10px rgba(0, 0, 0, 0.12)' },
  floating: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.14)' },
} as const;

export const layout = {
  touchTarget: 44,
  /** The member app's column in a wide window. */
  phoneWidth: 430,
  /** From this width on, a window is not a phone. */
  wideFrom: 600,
} as const;
