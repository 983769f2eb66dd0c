import moment from 'moment';
import type { Tier } from '@/domain/billing/entitlement';
import { planOf, type Plan } from '@/domain/billing/plans';
import type { Me } from '@/hooks/session/useMe';
import { t } from '@/i18n';
import type { Product } from '@/services/providers/billing';

export const tierName = (tier: Tier) => t(`common.tiers.${tier}`);
export const periodName = ({ months }: Plan) => t('billing.months', { count: months });
export const everyPeriod = ({ months }: Plan) => t('billing.every', { count: months });
export const planName = (plan: Plan) =>
  t('billing.planName', { tier: tierName(plan.tier), period: periodName(plan) });
export const longDate = (time: number) => moment(time).format('LL');

/** What happens next to the member's plan, in one line. */
export function outlookOf({ tier, entitlement }: Me): string {
  if (!entitlement) return t('billing.outlook.free');
  const date = longDate(entitlement.expiresAt);
  if (tier === 'free')
    return t('billing.outlook.ended', { tier: tierName(entitlement.tier), date });
  if (entitlement.paymentFailed) return t('billing.outlook.paymentFailed', { date });
  if (!entitlement.willRenew) return t('billing.outlook.ends', { date });
  const next = planOf(entitlement.nextProductId);
  return next
    ? t('billing.outlook.switches', { date, plan: planName(next) })
    : t('billing.outlook.renews', { date });
}

/** The sum billed, or its share of one month. */
export function priceOf({ price, currency }: Product, months = 1): string {
  return new Intl.NumberFormat(undefined, { style: 'currency', currency }).format(price / months);
}
