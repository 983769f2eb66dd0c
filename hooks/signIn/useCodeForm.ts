import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { isRefusal, messageOf } from '@/domain/errors';
import { CODE_RULES, codeDigits } from '@/domain/signIn/code';
import { t } from '@/i18n';
import { call } from '@/services/api';
import { haptics } from '@/services/haptics';
import { signIn } from '@/services/session';

export function useCodeForm(phone: string) {
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const checking = useMutation({
    mutationFn: async (digits: string) =>
      signIn((await call('signIn.verifyCode', { phone, code: digits })).token),
    onError(refusal) {
      haptics.error();
      setError(messageOf(refusal));
      if (isRefusal(refusal, 'codeWrong', 'codeExpired')) setCode('');
    },
  });
  const busy = checking.isPending || checking.isSuccess;

  function submit(digits = code) {
    if (digits.length < CODE_RULES.digits) setError(t('signIn.invalidCode'));
    else if (!busy) checking.mutate(digits);
  }

  function type(text: string) {
    const digits = codeDigits(text).slice(0, CODE_RULES.digits);
    setCode(digits);
    setError(undefined);
    if (digits !== code && digits.length === CODE_RULES.digits) submit(digits);
  }

  return { code, error, busy, type, submit };
}
