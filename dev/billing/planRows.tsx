import CalendarX from 'lucide-react-native/icons/calendar-x';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CircleX from 'lucide-react-native/icons/circle-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { longDate, planName } from '@/components/billing/wording';
import { ActionRow } from '@/dev/drawer/ActionRow';
import { planOf } from '@/domain/billing/plans';
import { accessEndsAt } from '@/domain/billing/purchase';

import { canHappen, type StoreAccount, type StoreEvent } from './account';
import { askAsBuyer } from './device';

const ROWS = {
  renew: { icon: RefreshCw, title: 'Renew now' },
  cancel: { icon: CircleX, title: 'Cancel the subscription' },
  resume: { icon: Repeat, title: 'Keep renewing this plan' },
  endSoon: { icon: Timer, title: 'End in one minute' },
  grace: { icon: CreditCard, title: 'Fail the renewal, with grace' },
  retry: { icon: CirclePause, title: 'End the grace' },
  lapse: { icon: CalendarX, title: 'Lapse now' },
  refund: { icon: Undo2, title: 'Refund' },
};

export function describePlan({ plan }: StoreAccount) {
  if (!plan) return 'No subscription';
  const { productId, state } = plan.purchase;
  return `${planName(planOf(productId)!)}, until ${longDate(accessEndsAt(plan.purchase))} (${state})`;
}

/** A row for each of these events that can happen to the account's plan. */
export function planRows(
  { plan }: StoreAccount,
  events: readonly StoreEvent[],
  onDone: () => void,
) {
  return events
    .filter((event) => plan && canHappen(event, plan.purchase, Date.now()))
    .map((event) => (
      <ActionRow
        key={event}
        {...ROWS[event]}
        run={() => askAsBuyer('event', { event })}
        onDone={onDone}
      />
    ));
}
