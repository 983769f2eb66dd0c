import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { Refusal } from '@/domain/errors';
import { sweep } from '@/functions/jobs/runner';
import { route } from '@/functions/router';
import { setRole } from '@/functions/staff/roles';
import { seededRandom } from '../support/crowd';
import { OPERATIONS, validInputs } from '../support/inputs';
import { metered } from '../support/meter';
import { peopleOn } from '../support/people';
import { createTestServer } from '../support/server';

const SEED = Number(process.env.AKOMA_SEED ?? 7);
const ODD_CALLS = 12;
const server = createTestServer();
const people = peopleOn(server);
let match;

beforeAll(async () => {
  match = await people.createMember();
});

/** Someone new whom the operation lets in, so that its input is what gets judged. */
async function prepare(access) {
  const caller = await (access === 'applicant'
    ? people.createApplicant()
    : people.createMember({ tier: 'vip' }));
  const ids = [caller.id, match.id, ...caller.profile.photoKeys, ...match.profile.photoKeys];
  if (access !== 'applicant') {
    await setRole(server, { phone: caller.phone, role: 'reviewer', name: 'Ruth' });
    await people.grantPlan(match, 'vip');
    ids.push(await people.match(caller, match));
  }
  return { caller, pool: { ids } };
}

const prepared = new Map();
async function actorFor({ access }) {
  const kind = access === 'applicant' ? access : 'member';
  const kept = prepared.get(kind);
  const user = (await kept?.caller.read())?.user;
  if (!user || user.deletedAt !== null) prepared.set(kind, await prepare(kind));
  return prepared.get(kind);
}

async function attempt(caller, name, input) {
  const { result, writes } = await metered(() =>
    route(server, caller.id, name, input).then(
      () => null,
      (error) => error,
    ),
  );
  return { error: result, writes };
}

/** Every copy of `value` in which one part, or the whole, is replaced. */
function withOnePart(value, replacementsFor) {
  const whole = replacementsFor(value);
  if (typeof value !== 'object' || value === null) return whole;
  const parts = Object.entries(value).slice(0, Array.isArray(value) ? 1 : undefined);
  return whole.concat(
    parts.flatMap(([key, part]) =>
      withOnePart(part, replacementsFor).map((other) =>
        Object.assign(structuredClone(value), { [key]: other }),
      ),
    ),
  );
}

function oversized(part) {
  if (typeof part === 'string') return ['x'.repeat(1_100_000)];
  if (Array.isArray(part) && part.length > 0) return [Array(40_000).fill(part[0])];
  return [];
}

const ODD_TEXTS = [
  '',
  ' ',
  'a/b',
  '..',
  '__name__',
  '__proto__',
  '\u0000',
  '\ud800',
  '{{x}} $t(y)',
  'x'.repeat(7000),
];
const ODD_VALUES = [null, true, 0, -1, 0.5, 2 ** 53 - 1, 1e308, [], [[]], [null], {}, ...ODD_TEXTS];

describe.each(OPERATIONS)('%s', (name, operation) => {
  const isValid = (input) => operation.input.safeParse(input).success;
  const samples = (pool, count) => validInputs(name, seededRandom(SEED), pool, count);

  test('refuses malformed and oversized input by name, and writes nothing', async () => {
    const { caller, pool } = await actorFor(operation);
    const valid = samples(pool, 3);
    for (const input of withOnePart(valid[0], oversized).slice(0, 2)) {
      expect(await attempt(caller, name, input)).toMatchObject({
        error: { code: 'inputTooLarge' },
        writes: 0,
      });
    }

    const mangled = valid.flatMap((input) => withOnePart(input, () => ODD_VALUES));
    const bad = fc.oneof(fc.jsonValue(), fc.constantFrom(...mangled));
    await fc.assert(
      fc.asyncProperty(
        bad.filter((input) => !isValid(input)),
        async (input) => {
          const { error, writes } = await attempt(caller, name, input);
          expect(error).toMatchObject({ name: 'Refusal', code: 'invalidInput' });
          expect(error.message).toMatch(/^\p{Lu}[^{}]+$/u);
          expect(writes).toBe(0);
        },
      ),
      { seed: SEED, numRuns: 6, endOnFailure: true },
    );
  });

  test('answers odd but well-formed input, or refuses it with a typed reason', async () => {
    const { pool } = await actorFor(operation);
    const valid = samples(pool, 3);
    const random = seededRandom(SEED);
    const odd = withOnePart(valid[0], () => ODD_VALUES).filter(isValid);
    for (const input of [...valid, ...odd.filter(() => random.next() < ODD_CALLS / odd.length)]) {
      const { error } = await attempt((await actorFor(operation)).caller, name, input);
      if (error) expect(error, JSON.stringify(input)).toBeInstanceOf(Refusal);
    }
  });
});

test('the sweep then finishes all the work that those calls left', async () => {
  await sweep(server);
  const due = server.db.collection('jobs').where('attempts', '>', 0);
  expect((await due.get()).docs.map((job) => job.data())).toEqual([]);
});
