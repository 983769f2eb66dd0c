import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import { AppleButton } from '@/components/signIn/AppleButton';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space } from '@/constants/theme';
import { useAppleSignIn } from '@/hooks/signIn/useAppleSignIn';
import { useBottomInset } from '@/hooks/ui/useBottomInset';
import { t } from '@/i18n';

export function WaysIn() {
  const apple = useAppleSignIn();
  return (
    <View style={[styles.ways, { marginBottom: useBottomInset() }]}>
      <Button
        icon={Smartphone}
        label={t('signIn.welcome.phone')}
        onPress={() => router.navigate('/phone')}
      />
      {apple.available && <AppleButton loading={apple.busy} onPress={apple.start} />}
      <Touchable role="link" onPress={() => router.push('/about/values')} style={styles.values}>
        <Text variant="overline" tone="muted" align="center" style={styles.fine}>
          {t('signIn.welcome.values')}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  ways: { gap: 10, paddingBottom: space.sm },
  values: { justifyContent: 'center', marginTop: -space.sm, borderRadius: radius.sm },
  fine: { fontSize: 11 },
});
