import { createContext, useContext } from 'react';
import { themes } from '@/constants/theme';

export const ThemeContext = createContext(themes.light);

export function useTheme() {
  return useContext(ThemeContext);
}
