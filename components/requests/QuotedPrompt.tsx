import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { fonts, space } from '@/constants/theme';
import type { PromptAnswer } from '@/domain/profile/profile';
import { makeStyles } from '@/hooks/ui/makeStyles';
import { t } from '@/i18n';

interface QuotedPromptProps {
  quote: PromptAnswer;
  onPrimary?: boolean;
  numberOfLines?: number;
  style?: StyleProp<ViewStyle>;
}

/** The prompt that a message answers. */
export function QuotedPrompt({ quote, onPrimary, numberOfLines, style }: QuotedPromptProps) {
  const styles = useStyles();
  return (
    <View style={[styles.quote, onPrimary && styles.onPrimary, style]}>
      <Text variant="small" tone={onPrimary ? 'onPrimary' : 'muted'}>
        {t(`member.prompts.${quote.q}`)}
      </Text>
      <Text
        tone={onPrimary ? 'onPrimary' : 'default'}
        numberOfLines={numberOfLines}
        style={styles.answer}
      >
        {quote.a}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  quote: { paddingLeft: space.md, borderLeftWidth: 2, borderColor: colors.accent },
  onPrimary: { borderColor: colors.onPrimary },
  answer: { fontFamily: fonts.serif },
}));
