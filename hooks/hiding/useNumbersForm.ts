import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { toast } from '@/components/ui/toast';
import { messageOf } from '@/domain/errors';
import { MOST_HIDDEN_NUMBERS as limit } from '@/domain/hiding/keys';
import { readNumbers } from '@/domain/hiding/readNumbers';
import { countryOf } from '@/domain/signIn/countries';
import { countryOfPhone } from '@/domain/signIn/phone';
import { useChange } from '@/hooks/server/useChange';
import { useMe } from '@/hooks/session/useMe';
import { t } from '@/i18n';
import { useEndings, useTypedNumbers } from '@/store/hiding';

const MOST_NAMED = 3;
const LONGEST_NAMED = 40;

function nameUnread(unread: string[]): string | null {
  if (unread.length === 0) return null;
  const named = unread
    .slice(0, MOST_NAMED)
    .map((text) => t('hiding.quoted', { text: Array.from(text).slice(0, LONGEST_NAMED).join('') }))
    .join(', ');
  const count = unread.length - MOST_NAMED;
  return t('hiding.unread', { named: count > 0 ? t('hiding.andMore', { named, count }) : named });
}

export function useNumbersForm() {
  const { phone } = useMe().user;
  const { typed } = useTypedNumbers();
  const [problem, setProblem] = useState<string | null>(null);
  // A number with no country code is taken to be from the member's own country.
  const read = () =>
    readNumbers(typed, countryOf(countryOfPhone(phone ?? '') ?? getLocales()[0]?.regionCode).code);

  function type(text: string) {
    useTypedNumbers.setState({ typed: text });
    setProblem(null);
  }

  const { mutate, isPending } = useChange('hiding.add', {
    onError: (error) => setProblem(messageOf(error)),
    onSuccess({ keys }, { phones }) {
      const added = Object.fromEntries(phones.map((each, index) => [keys[index], each.slice(-4)]));
      useEndings.setState(({ endings }) => ({ endings: { ...endings, ...added } }));
      toast(t('hiding.added', { count: phones.length }), { tone: 'success' });
      const { unread } = read();
      type(unread.join('\n'));
      setProblem(nameUnread(unread));
    },
  });

  function submit() {
    const { phones, unread } = read();
    if (phones.length === 0) setProblem(nameUnread(unread) ?? t('hiding.blank'));
    else if (phones.length > limit) setProblem(t('errors.tooManyNumbers', { limit }));
    else mutate({ phones });
  }

  return { typed, type, problem, submit, isPending };
}
