import { StyleSheet, View } from 'react-native';
import { WaysIn } from '@/components/signIn/WaysIn';
import { WelcomePortraits } from '@/components/signIn/WelcomePortraits';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { t } from '@/i18n';

export default function Welcome() {
  return (
    <Screen plum scroll contentStyle={styles.content}>
      <View style={styles.story}>
        <Logo wordmark size={36} />
        <WelcomePortraits />
        <View style={styles.words}>
          <Text role="heading" variant="display" align="center">
            {t('signIn.welcome.title')}
          </Text>
          <Text tone="muted" align="center">
            {t('signIn.welcome.message')}
          </Text>
        </View>
      </View>
      <WaysIn />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
  story: { flexGrow: 1, alignItems: 'center', justifyContent: 'space-evenly', gap: space.md },
  words: { maxWidth: 340, gap: space.md },
});
