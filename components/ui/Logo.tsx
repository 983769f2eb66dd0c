import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import { t } from '@/i18n';

const DOORWAY = 'M11 59V26a21 21 0 0 1 42 0v33z';
const HEART =
  'M32 46c-7-5.5-12-9.8-12-15.2 0-3.7 2.8-6.3 6.2-6.3 2.5 0 4.6 1.4 5.8 3.7 1.2-2.3 3.3-3.7 5.8-3.7 3.4 0 6.2 2.6 6.2 6.3C44 36.2 39 40.5 32 46z';

export function Logo({ size = 28, wordmark }: { size?: number; wordmark?: boolean }) {
  const { accent } = useTheme().colors;
  const lettering = { fontSize: size * 0.76, lineHeight: size };
  return (
    <View accessible role="img" aria-label={t('common.appName')} style={styles.logo}>
      <Svg width={size} height={size} viewBox="0 0 64 64" fill="none">
        <Path d={DOORWAY} stroke={accent} strokeWidth={3.5} strokeLinejoin="round" />
        <Path d={HEART} fill={accent} />
      </Svg>
      {wordmark && (
        <Text variant="heading" allowFontScaling={false} style={lettering}>
          {t('common.appName')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
