import { t } from '@/i18n';
import type { Member } from '../member/listing';
import { DAY } from '../time';
import { includesTier, tierAt, type Entitlement } from './entitlement';
import { planOf } from './plans';

const WARN_BEFORE = 3 * DAY;

/** When to warn of a tier that the next renewal will not keep. Null if it will. */
export function warningTime(entitlement: Entitlement | null): number | null {
  if (!entitlement) return null;
  const { tier, willRenew, nextProductId, expiresAt } = entitlement;
  const keepsTier = willRenew && includesTier(planOf(nextProductId)?.tier ?? tier, tier);
  return keepsTier ? null : expiresAt - WARN_BEFORE;
}

function troubleWith(entitlement: Entitlement, now: number) {
  const isHeld = now < entitlement.expiresAt;
  if (entitlement.paymentFailed) return isHeld ? 'paymentFailed' : 'suspended';
  return isHeld && now >= (warningTime(entitlement) ?? Infinity) ? 'ending' : null;
}

/** What a member should hear about their plan now, in a push and on screen. */
export function warningFor(
  { user, entitlement }: Pick<Member, 'user' | 'entitlement'>,
  now: number,
  formatDate: (time: number) => string,
) {
  const trouble = entitlement && troubleWith(entitlement, now);
  if (!trouble) return null;
  const warning = t(`billing.warnings.${trouble}.body`, {
    tier: t(`common.tiers.${entitlement.tier}`),
    date: formatDate(entitlement.expiresAt),
  });
  const isHidden = user.incognito && tierAt(entitlement, now) === 'vip';
  const outcome = user.pauseOnLapse || user.pausedBy ? 'pause.warning' : 'incognito.warning';
  return {
    title: t(`billing.warnings.${trouble}.title`),
    body: isHidden ? t(outcome, { warning }) : warning,
  };
}
