import { useFonts } from 'expo-font';
import { fonts } from '@/constants/theme';

/** True once text can be drawn. If a font fails to load, the system's own stands in. */
export function useAppFonts() {
  const [loaded, error] = useFonts({
    [fonts.serif]: require('@/assets/fonts/Fraunces-SemiBold.ttf'),
    [fonts.regular]: require('@/assets/fonts/PlusJakartaSans-Regular.ttf'),
    [fonts.semibold]: require('@/assets/fonts/PlusJakartaSans-SemiBold.ttf'),
  });
  return loaded || error !== null;
}
