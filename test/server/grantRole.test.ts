import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { peopleOn } from '../support/people';
import { createTestServer } from '../support/server';

const server = createTestServer();
const people = peopleOn(server);

function grantRole(...args: string[]) {
  const command = ['scripts/run.js', 'grant-role', ...args, '--project', server.projectId];
  const { status, stdout, stderr } = spawnSync(process.execPath, command, { encoding: 'utf8' });
  return [status, (stdout || stderr).trim()];
}

test('grant-role gives a role and takes it, logs both, and makes no account for a wrong number', async () => {
  const person = await people.createAccount('+14045550123');
  expect(grantRole('(404) 555-0123', 'Reviewer', '--name', 'Ruth')).toEqual([
    0,
    'Ruth, +14045550123: reviewer',
  ]);
  expect(await person.call('review.queue', {})).toEqual({ items: [], next: null });

  expect(grantRole(person.id, 'none')).toEqual([0, 'Ruth, +14045550123: no role']);
  await expect(person.call('review.queue', {})).rejects.toMatchObject({ code: 'forbidden' });

  const walter = await people.createStaff('reviewer', 'Walter');
  const { items } = await walter.call('staff.log', {});
  expect(items.filter(({ targetId }) => targetId === person.id)).toMatchObject([
    { action: 'role_revoked', targetName: 'Ruth', note: 'Reviewer' },
    { action: 'role_granted', targetName: 'Ruth', note: 'Reviewer' },
  ]);
  expect(grantRole('404', '555', '0199', 'moderator')).toEqual([
    1,
    expect.stringContaining('No account has +14045550199.'),
  ]);
});
