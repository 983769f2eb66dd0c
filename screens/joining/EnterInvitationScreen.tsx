import { Redirect } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { Vouched } from '@/components/vouching/Vouched';
import { messageOf } from '@/domain/errors';
import { useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';
import { haptics } from '@/services/haptics';

export function EnterInvitationScreen() {
  const { status, vouched } = useMe().user;
  const [typed, setTyped] = useState('');
  const { mutate, isPending, error, variables } = useChange('vouching.redeem', {
    onSuccess: haptics.success,
    onError: haptics.error,
  });
  const send = () => mutate({ typed });

  if (status === 'draft') return <Redirect href="/application" />;
  if (vouched) return <Vouched />;
  return (
    <Screen
      scroll
      header={<Header back="/waitlist" />}
      footer={<Button label={t('vouching.enter.confirm')} loading={isPending} onPress={send} />}
    >
      <Question title={t('vouching.enter.title')} hint={t('vouching.enter.message')} />
      <TextField
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        label={t('vouching.enter.label')}
        placeholder={t('vouching.enter.placeholder')}
        hint={t('vouching.enter.fieldHint')}
        error={error && variables?.typed === typed ? messageOf(error) : null}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={send}
      />
    </Screen>
  );
}
