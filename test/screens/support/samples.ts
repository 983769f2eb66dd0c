import type { Entitlement, PaidTier } from '@/domain/billing/entitlement';
import { DEFAULT_FILTERS } from '@/domain/discover/filters';
import { NO_INTENTIONS } from '@/domain/intentions/intentions';
import { plainCard, type Card } from '@/domain/member/card';
import { INTROS, newUser, type User } from '@/domain/member/user';
import { homeFields, type Profile } from '@/domain/profile/profile';
import { DAY } from '@/domain/time';
import { SAMPLE_FORM } from '@/test/support/samples';
import { NOW } from './now';

export { NOW };
export const MY_ID = 'imani';

export const sampleUser = (changes?: Partial<User>): User => ({
  ...newUser({ id: MY_ID, phone: '+14045550123', identityKey: 'identity' }, NOW - 30 * DAY),
  status: 'accepted',
  seenIntros: [...INTROS],
  ...changes,
});

export function sampleProfile(changes?: Partial<Profile>): Profile {
  const { home, ...content } = SAMPLE_FORM;
  return {
    ...content,
    ...homeFields(home),
    ...DEFAULT_FILTERS,
    userId: MY_ID,
    intentions: NO_INTENTIONS,
    photoKeys: ['photo-1', 'photo-2'],
    overrideCity: null,
    overrideLat: null,
    overrideLng: null,
    ...changes,
  };
}

export const sampleEntitlement = (tier: PaidTier, changes?: Partial<Entitlement>): Entitlement => ({
  userId: MY_ID,
  tier,
  expiresAt: NOW + 30 * DAY,
  willRenew: true,
  productId: `${tier}_1m`,
  ...changes,
});

/** Another member, aged 31 and 6 km away, whose id is the name in lower case. */
export const sampleCard = (firstName: string, changes?: Partial<Card>): Card => ({
  ...plainCard(firstName.toLowerCase(), sampleProfile({ firstName }), NOW),
  km: 6,
  ...changes,
});
