import { StyleSheet, View } from 'react-native';
import { PreviewButton } from '@/components/profile/PreviewButton';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import { previewOf } from '@/domain/application/check';
import type { Answers } from '@/domain/application/draft';
import { plainCard } from '@/domain/member/card';
import { localToday } from '@/hooks/application/useStepForm';
import { useMe } from '@/hooks/session/useMe';
import { useMyProfile } from '@/hooks/session/useMyProfile';
import { t } from '@/i18n';
import { serverNow } from '@/services/clock';

export function SubmitBar({ answers, ...button }: ButtonProps & { answers: Answers }) {
  const { id } = useMe();
  const content = previewOf(answers, localToday(), useMyProfile().data?.intentions);
  return (
    <>
      <Text variant="small" tone="muted" align="center">
        {t('application.agreement')}
      </Text>
      <View style={styles.buttons}>
        {content && <PreviewButton card={plainCard(id, content, serverNow())} />}
        <Button {...button} style={styles.submit} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  submit: { flexGrow: 1 },
});
