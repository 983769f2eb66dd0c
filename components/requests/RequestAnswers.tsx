import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { space } from '@/constants/theme';
import type { Card } from '@/domain/member/card';
import { useAnswerRequest } from '@/hooks/requests/useAnswerRequest';
import { t } from '@/i18n';

interface RequestAnswersProps extends Pick<ButtonProps, 'size'> {
  sender: Card;
  onDeclined?: () => void;
}

export function RequestAnswers({ sender, size = 'small', onDeclined }: RequestAnswersProps) {
  const { accept, decline } = useAnswerRequest(sender, onDeclined);
  return (
    <View style={styles.answers}>
      <Button
        {...decline}
        size={size}
        variant="secondary"
        label={t('requests.decline.action')}
        style={styles.answer}
      />
      <Button
        {...accept}
        size={size}
        icon={Check}
        label={t('requests.accept')}
        style={styles.answer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  answer: { flexGrow: 1, minWidth: '45%' },
});
