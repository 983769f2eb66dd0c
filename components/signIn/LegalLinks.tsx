import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '@/components/ui/TextButton';
import { space } from '@/constants/theme';
import { t } from '@/i18n';

const PAGES = ['values', 'terms', 'privacy'] as const;

export function LegalLinks() {
  return (
    <View style={styles.links}>
      {PAGES.map((page) => (
        <TextButton
          key={page}
          role="link"
          label={t(`application.pages.${page}`)}
          onPress={() => router.push(`/about/${page}`)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xl },
});
