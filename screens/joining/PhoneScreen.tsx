import { CountryPicker } from '@/components/signIn/CountryPicker';
import { LegalLinks } from '@/components/signIn/LegalLinks';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { Question } from '@/components/ui/Question';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { usePhoneForm } from '@/hooks/signIn/usePhoneForm';
import { t } from '@/i18n';

export function PhoneScreen() {
  const form = usePhoneForm();
  return (
    <Screen
      plum
      scroll
      header={<Header back="/welcome" />}
      footer={
        <>
          <LegalLinks />
          <Button label={t('signIn.phone.send')} loading={form.busy} onPress={form.send} />
        </>
      }
    >
      <Question title={t('signIn.phone.title')} hint={t('signIn.phone.hint')} />
      <TextField
        autoFocus
        label={t('signIn.phone.label')}
        hint={t('signIn.phone.rates')}
        error={form.error}
        inputMode="tel"
        autoComplete="tel"
        leading={<CountryPicker country={form.country} onPick={form.pickCountry} />}
        value={form.typed}
        onChangeText={form.type}
        onSubmitEditing={form.send}
      />
    </Screen>
  );
}
