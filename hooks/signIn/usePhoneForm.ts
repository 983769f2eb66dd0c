import { getLocales } from 'expo-localization';
import { router } from 'expo-router';
import { useState } from 'react';
import { isRefusal } from '@/domain/errors';
import { countryOf, type Country } from '@/domain/signIn/countries';
import { countryOfPhone, normalizePhone, spacedPhone } from '@/domain/signIn/phone';
import { useChange } from '@/hooks/server/useChange';
import { t } from '@/i18n';

const askForCode = (phone: string) =>
  router.push({ pathname: '/code', params: { to: spacedPhone(phone).slice('+'.length) } });

export function usePhoneForm() {
  const [country, setCountry] = useState(() => countryOf(getLocales()[0]?.regionCode));
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const sending = useChange('signIn.sendCode', {
    onSuccess: ({ phone }) => askForCode(phone),
    // The code that was sent a moment ago still works.
    onError: (refusal, { phone }) =>
      isRefusal(refusal, 'resendTooSoon') ? askForCode(phone) : setError(refusal.message),
  });

  return {
    country,
    typed,
    error,
    busy: sending.isPending,
    pickCountry(chosen: Country) {
      setCountry(chosen);
      setError(undefined);
    },
    type(text: string) {
      setTyped(text);
      setError(undefined);
      setCountry(countryOf(countryOfPhone(text) ?? country.code));
    },
    send() {
      const phone = normalizePhone(typed, country.code);
      if (!phone) setError(t('signIn.invalidPhone'));
      else if (!sending.isPending) sending.mutate({ phone });
    },
  };
}
