import { View, type ViewProps } from 'react-native';
import { useTheme } from '@/hooks/ui/useTheme';

// Paper moves its indicators by the native driver, which a browser lacks.
export { ActivityIndicator } from 'react-native';

export function Bar({ progress, style }: { progress: number } & Pick<ViewProps, 'style'>) {
  const { colors } = useTheme();
  return (
    <View style={[style, { backgroundColor: colors.border }]}>
      <View style={[style, { backgroundColor: colors.primary, width: `${progress * 100}%` }]} />
    </View>
  );
}
