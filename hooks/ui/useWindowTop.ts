import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';

/** The top inset for what covers the window. A screen's own is zero under the connection banner. */
export const useWindowTop = () =>
  Math.max(useSafeAreaInsets().top, initialWindowMetrics?.insets.top ?? 0);
