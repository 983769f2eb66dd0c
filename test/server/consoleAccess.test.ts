import { expect, test } from 'vitest';
import { ROLES } from '@/domain/member/user';
import { route } from '@/functions/router';
import { changeRole } from '@/functions/staff/roles';
import { seededRandom } from '../support/crowd';
import { OPERATIONS, validInputs } from '../support/inputs';
import { peopleOn } from '../support/people';
import { createTestServer } from '../support/server';

const server = createTestServer();
const people = peopleOn(server);
const callers = {
  nobody: { id: null },
  applicant: await people.createApplicant(),
  member: await people.createMember({ tier: 'vip' }),
  moderator: await people.createStaff('moderator'),
  reviewer: await people.createStaff('reviewer'),
  formerReviewer: await people.createStaff('reviewer'),
};
await callers.formerReviewer.call('review.queue', {});
await changeRole(server, callers.formerReviewer.id, { role: null });

const forStaff = OPERATIONS.filter(([, { access }]) => ROLES.includes(access));

test.each(forStaff)(
  '%s is refused to all but the staff whose work it is',
  async (name, { access }) => {
    const [input] = validInputs(
      name,
      seededRandom(1),
      { ids: ['00000000-0000-4000-8000-000000000000'] },
      1,
    );
    const admitted = [];
    for (const [who, { id }] of Object.entries(callers)) {
      const refusal = await route(server, id, name, input).then(
        () => null,
        ({ code }) => code,
      );
      if (refusal !== 'forbidden' && refusal !== 'signedOut') admitted.push(who);
    }
    expect(admitted).toEqual(access === 'reviewer' ? ['reviewer'] : ['moderator', 'reviewer']);
  },
);

test('of the console’s operations, these alone need less than a reviewer', () => {
  const lesser = OPERATIONS.filter(
    ([name, { access }]) => /^(review|ads|staff|moderation)\./.test(name) && access !== 'reviewer',
  );
  expect(Object.fromEntries(lesser.map(([name, { access }]) => [name, access]))).toEqual({
    'ads.current': 'member',
    'moderation.readNotice': 'member',
    'moderation.search': 'moderator',
    'moderation.history': 'moderator',
    'moderation.remove': 'moderator',
    'staff.counts': 'moderator',
  });
});
