import { Redirect, useLocalSearchParams } from 'expo-router';
import { CodeField } from '@/components/signIn/CodeField';
import { ResendCode } from '@/components/signIn/ResendCode';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { useCodeForm } from '@/hooks/signIn/useCodeForm';
import { t } from '@/i18n';

export function CodeScreen() {
  // An address would read the number's plus sign as a space.
  const { to } = useLocalSearchParams<{ to?: string }>();
  const phone = `+${to}`;
  const form = useCodeForm(phone);
  if (!/^\+[\d ]+$/.test(phone)) return <Redirect href="/phone" />;

  return (
    <Screen
      plum
      scroll
      header={<Header back="/phone" />}
      footer={<Button label={t('common.continue')} loading={form.busy} onPress={form.submit} />}
    >
      <Question title={t('signIn.code.title')} hint={t('signIn.code.hint', { phone })} />
      <CodeField code={form.code} error={form.error} onType={form.type} />
      <ResendCode phone={phone} onSent={() => form.type('')} />
    </Screen>
  );
}
