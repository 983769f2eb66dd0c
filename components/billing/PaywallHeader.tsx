import X from 'lucide-react-native/icons/x';
import moment from 'moment';
import type { PaywallProps } from '@/components/billing/Paywall';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { FREE_ALLOWANCE, type DailyCounter } from '@/domain/member/allowance';
import { useOwnDocument } from '@/hooks/session/useMe';
import { useNow } from '@/hooks/session/useNow';
import { t } from '@/i18n';

const RETURNING: Partial<Record<PaywallProps['reason'], number>> = {
  likes: FREE_ALLOWANCE.likesUsed,
  directMessages: FREE_ALLOWANCE.dmsUsed,
};

function whenTheyReturn(count: number, resetsAt: number, now: number) {
  const reset = moment(resetsAt);
  const time = reset.format('HH:mm') === '00:00' ? t('billing.midnight') : reset.format('LT');
  return t('billing.allowanceReturns', { count, time, wait: reset.from(now) });
}

export function PaywallHeader({ reason, onClose }: PaywallProps) {
  const resetsAt = useOwnDocument<DailyCounter>('dailyCounters').data?.resetsAt ?? 0;
  const now = useNow(resetsAt);
  const count = RETURNING[reason];
  return (
    <Header
      title={t(`billing.reasons.${reason}.title`)}
      subtitle={
        count && now < resetsAt
          ? whenTheyReturn(count, resetsAt, now)
          : t(`billing.reasons.${reason}.subtitle`)
      }
      actions={onClose && <IconButton icon={X} label={t('common.close')} onPress={onClose} />}
    />
  );
}
