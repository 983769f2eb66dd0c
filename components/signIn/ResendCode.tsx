import { useEffect, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { CODE_RULES } from '@/domain/signIn/code';
import { SECOND } from '@/domain/time';
import { useChange } from '@/hooks/server/useChange';
import { t } from '@/i18n';

export function ResendCode({ phone, onSent }: { phone: string; onSent: () => void }) {
  const [left, setLeft] = useState<number>(CODE_RULES.resendAfter);
  const waiting = left > 0;
  const resend = useChange('signIn.sendCode', {
    onSuccess() {
      setLeft(CODE_RULES.resendAfter);
      onSent();
    },
  });

  // Reads the clock, since timers stop while the person is away in their messages.
  useEffect(() => {
    if (!waiting) return;
    const until = Date.now() + CODE_RULES.resendAfter;
    const timer = setInterval(() => setLeft(until - Date.now()), SECOND);
    return () => clearInterval(timer);
  }, [waiting]);

  return waiting ? (
    <Text variant="caption" tone="muted">
      {t('signIn.code.resendIn', { count: Math.ceil(left / SECOND) })}
    </Text>
  ) : (
    <Button
      variant="secondary"
      label={t('signIn.code.resend')}
      loading={resend.isPending}
      onPress={() => resend.mutate({ phone })}
    />
  );
}
