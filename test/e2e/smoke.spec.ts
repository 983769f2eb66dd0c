import { expect, pushesTo, pushTokenOf, test } from './support/fixtures';

test('a member opens the app already signed in, and it reaches the server', async ({
  people,
  openAs,
}) => {
  const member = await people.createMember({ timeZone: 'America/New_York' });
  await openAs(member, { timezoneId: 'Africa/Accra' });
  await expect.poll(async () => (await member.read()).user.timeZone).toBe('Africa/Accra');
});

test('a job that the server queues is run by its trigger', async ({ people }) => {
  const applicant = await people.createApplicant();
  await applicant.call('notifications.register', { token: pushTokenOf(applicant) });
  await people.decide(applicant, 'accepted');
  await expect.poll(() => pushesTo(applicant)).toMatchObject([{ kind: 'application' }]);
});
