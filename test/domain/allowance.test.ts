import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allowanceLeft } from '@/domain/member/allowance';
import { spend } from '@/domain/member/spending';
import { HOUR } from '@/domain/time';

const spender = (timeZone, tier = 'free') => ({ user: { id: 'a', timeZone }, tier });
const like = (counter, timeZone, time) =>
  spend(counter, 'likesUsed', spender(timeZone), Date.parse(time));
const usedUp = { ...like(null, 'America/New_York', '2027-03-03T17:00Z'), likesUsed: 25 };

test('the 26th like is refused until local midnight', () => {
  expect(() => like(usedUp, 'America/New_York', '2027-03-04T04:59:59Z')).toThrow(
    'You’ve used today’s 25 likes',
  );
  expect(like(usedUp, 'America/New_York', '2027-03-04T05:00Z')).toMatchObject({
    localDate: '2027-03-04',
    likesUsed: 1,
  });
});

test('a day on which the clocks change still ends at midnight', () => {
  expect(like(null, 'America/New_York', '2027-03-14T06:00Z').resetsAt).toBe(
    Date.parse('2027-03-15T04:00Z'),
  );
});

test('a new time zone takes effect only when the day ends', () => {
  expect(() => like(usedUp, 'Asia/Tokyo', '2027-03-03T18:00Z')).toThrow(
    'You’ve used today’s 25 likes',
  );
});

test('paid tiers have no limit', () => {
  const now = usedUp.resetsAt - 1;
  expect(spend(usedUp, 'likesUsed', spender('UTC', 'deluxe'), now).likesUsed).toBe(26);
  expect(allowanceLeft(usedUp, 'likesUsed', 'vip', now)).toBeNull();
});

test('however a member hops between zones, no date opens twice or ahead of the world', () => {
  const zone = fc.constantFrom(
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
    'Africa/Lagos',
    'America/Havana',
    'Asia/Kathmandu',
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(zone, fc.nat(30)), { maxLength: 40 }), (hops) => {
      let [counter, now] = [usedUp, usedUp.resetsAt - 1];
      for (const [timeZone, hours] of hops) {
        now += hours * HOUR;
        const next = spend(counter, 'likesUsed', spender(timeZone, 'vip'), now);
        expect(next.localDate > counter.localDate).toBe(next.likesUsed === 1);
        expect(next.resetsAt).toBeGreaterThan(now);
        expect(Date.parse(next.localDate)).toBeLessThanOrEqual(now + 14 * HOUR);
        counter = next;
      }
    }),
    { seed: 4 },
  );
});
