import { useWindowDimensions } from 'react-native';

const THREE_COLUMNS_FROM = 1000;

/** Whether the sidebar, a list and its detail fit side by side. */
export const useIsWide = () => useWindowDimensions().width >= THREE_COLUMNS_FROM;
