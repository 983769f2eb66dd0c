import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { fixedColors, space } from '@/constants/theme';

interface PromptCardProps extends ComponentProps<typeof Card> {
  question: string;
  answer: string;
  onPhoto?: boolean;
  numberOfLines?: number;
}

export function PromptCard(props: PromptCardProps) {
  const { question, answer, onPhoto, numberOfLines, style, children, ...card } = props;
  return (
    <Card {...card} style={[styles.card, onPhoto && styles.glass, style]}>
      <Text variant="caption" tone={onPhoto ? 'onPhotoMuted' : 'muted'}>
        {question}
      </Text>
      <Text
        variant="heading"
        tone={onPhoto ? 'onPhoto' : 'default'}
        numberOfLines={numberOfLines}
        style={onPhoto && styles.compact}
      >
        {answer}
      </Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  glass: { paddingVertical: space.md, borderWidth: 0, backgroundColor: fixedColors.photoGlass },
  compact: { fontSize: 16, lineHeight: 21 },
});
