import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { PromptAnswer } from '@/domain/profile/profile';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

export function QuotedPrompt({ quote }: { quote: PromptAnswer }) {
  const styles = useStyles();
  return (
    <View style={styles.quote}>
      <Text variant="caption" tone="muted">
        {t(`member.prompts.${quote.q}`)}
      </Text>
      <Text variant="heading" style={styles.answer}>
        {quote.a}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  quote: { gap: 2, paddingLeft: space.md, borderLeftWidth: 3, borderColor: colors.primary },
  answer: { fontSize: 16, lineHeight: 22 },
}));
