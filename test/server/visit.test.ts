import { expect, test } from 'vitest';
import { DEFAULT_FILTERS } from '@/domain/discover/filters';
import { DAY } from '@/domain/time';
import { peopleOn } from '../support/people';
import { ATLANTA, HOUSTON } from '../support/samples';
import { createTestServer } from '../support/server';

const deckOf = async (member) =>
  (await member.call('discover.page', { filters: DEFAULT_FILTERS })).cards;

test('another city moves a member both ways, until they go home or their plan ends', async () => {
  const server = createTestServer();
  const { createMember, grantPlan } = peopleOn(server);
  const [traveler, neighbor, host] = [
    await createMember({ tier: 'deluxe' }),
    await createMember(),
    await createMember({ home: HOUSTON }),
  ];
  const visit = (cityId) => traveler.call('discover.visit', { cityId });
  async function expectHome() {
    expect(await deckOf(traveler)).toMatchObject([{ id: neighbor.id }]);
    expect(await deckOf(neighbor)).toMatchObject([{ id: traveler.id, visiting: null }]);
    expect(await deckOf(host)).toEqual([]);
  }

  await expect(visit(-1)).rejects.toMatchObject({ code: 'unknownCity' });
  for (const home of [null, ATLANTA.cityId]) {
    await visit(HOUSTON.cityId);
    expect(await deckOf(traveler)).toMatchObject([{ id: host.id, km: 1 }]);
    expect(await deckOf(host)).toMatchObject([{ id: traveler.id, km: 1, visiting: 'Houston' }]);
    expect(await deckOf(neighbor)).toEqual([]);
    await visit(home);
    await expectHome();
  }

  await visit(HOUSTON.cityId);
  server.clock.now += 30 * DAY;
  await expectHome();
  await expect(visit(HOUSTON.cityId)).rejects.toMatchObject({ code: 'needsDeluxe' });
  await grantPlan(traveler, 'deluxe');
  await expectHome();
});
