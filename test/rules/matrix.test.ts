import { afterAll, expect, test } from 'vitest';
import { createWorld, isAllowed, serverCollections } from './world';

const world = await createWorld();
afterAll(world.cleanup);

const [owner, partner] = [await world.createMember(), await world.createMember()];
const matchId = await world.match(owner, partner);
const clients = Object.entries({
  anonymous: null,
  applicant: await world.createApplicant(),
  stranger: await world.createMember({ tier: 'vip' }),
  owner,
  reviewer: await world.createStaff(),
}).map(([role, person]) => [role, world.clientOf(person)]);
const drafter = await world.createApplicant();

/** Where a client may do anything at all. Every other collection is closed to all five. */
const OPEN = {
  users: { allowed: ['owner get'] },
  profiles: { allowed: ['owner get'] },
  entitlements: { allowed: ['owner get'] },
  dailyCounters: { allowed: ['owner get'] },
  drafts: {
    id: drafter.id,
    ownedBy: drafter,
    data: { firstName: 'Nia' },
    allowed: ['owner get', 'owner create', 'owner update'],
  },
  preferences: { data: { previews: true }, allowed: ['owner get', 'owner create', 'owner update'] },
  matches: { id: matchId, allowed: ['owner get'] },
  directMessages: {
    data: { toId: owner.id, status: 'pending', withheld: false },
    allowed: ['owner get'],
  },
  revisions: { id: 'applications', allowed: ['reviewer get'] },
  'channels/{match}/messages': { allowed: ['owner get', 'owner list'] },
  'channels/{match}/typing': {
    data: { until: 1 },
    allowed: ['owner get', 'owner create', 'owner update'],
  },
};

const names = [...new Set([...Object.keys(OPEN), ...serverCollections(), 'anythingElse'])];

test('the matrix finds the server’s collections', () => {
  expect(names).toEqual(
    expect.arrayContaining(['applications', 'swipes', 'blocks', 'listings', 'jobs', 'smsBudgets']),
  );
});

test.each(names)(
  '%s × anonymous, applicant, stranger, owner, reviewer × get, list, create, update, delete',
  async (name) => {
    const { id = owner.id, ownedBy, data: given, allowed = [] } = OPEN[name] ?? {};
    const path = name.replace('{match}', matchId);
    const stored = world.server.db.doc(`${path}/${id}`);
    const everyClaim = {
      userId: id,
      ownerId: id,
      fromId: id,
      authorId: id,
      reporterId: id,
      blockerId: id,
    };
    const data = given ?? (await stored.get()).data() ?? everyClaim;

    const attemptAll = (actions) =>
      Promise.all(
        clients.flatMap(([role, client]) => {
          const collection = (
            role === 'owner' && ownedBy ? world.clientOf(ownedBy) : client
          ).collection(path);
          return Object.entries(actions).map(async ([action, attempt]) =>
            (await isAllowed(attempt(collection))) ? [`${role} ${action}`] : [],
          );
        }),
      );

    await stored.delete();
    const whileMissing = await attemptAll({ create: (collection) => collection.doc(id).set(data) });
    await stored.set(data);
    const whileStored = await attemptAll({
      get: (collection) => collection.doc(id).get(),
      list: (collection) => collection.get(),
    });
    const changes = await attemptAll({
      update: (collection) => collection.doc(id).update(data),
      delete: (collection) => collection.doc(id).delete(),
    });
    expect([whileMissing, whileStored, changes].flat(2).sort()).toEqual([...allowed].sort());
  },
);
