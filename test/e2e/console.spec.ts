import type { Page } from '@playwright/test';
import { changeRole } from '@/functions/staff/roles';
import type { Person } from '@/test/support/people';
import { expect, portraitPath, pushesTo, pushTokenOf, server, test } from './support/fixtures';

const DESK = { viewport: { width: 1280, height: 800 } };

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name });
const statusOf = async (person: Person) => (await person.read()).user.status;

// Other tests share the queue, so each opens its own applicant by link.
const deskAt = async (applicant: Person) => ({
  ...DESK,
  path: `/console/applications?id=${(await applicant.read()).user.applicationId}`,
});

test('acceptance 2: a reviewer accepts an applicant, who gets a push and next opens on Discover', async ({
  people,
  openAs,
}) => {
  const applicant = await people.createApplicant({ firstName: 'Adaeze' });
  await applicant.call('notifications.register', { token: pushTokenOf(applicant) });
  const [ruth, walter] = [
    await people.createStaff(),
    await people.createStaff('reviewer', 'Walter'),
  ];
  const [phone, desk] = await Promise.all([
    openAs(applicant),
    openAs(ruth, await deskAt(applicant)),
  ]);
  await expect(heading(phone, 'You’re on the list, Adaeze')).toBeVisible();
  await expect(heading(desk, /^Adaeze, /)).toBeVisible();

  await walter.call('review.open', { applicationId: (await applicant.read()).user.applicationId });
  await expect(desk.getByText('has this application open too.')).toBeVisible();

  const profile = { ...applicant.profile, job: 'Harpist' };
  await applicant.call('application.submit', { profile, acceptsTerms: true });
  await expect(desk.getByText('Edited while you were reading')).toBeVisible();
  await expect(button(desk, 'Accept')).toBeDisabled();
  await button(desk, 'I’ve read it').click();
  await expect(button(desk, 'Accept')).toBeEnabled();
  await desk.keyboard.press('a');

  await expect(heading(desk, /^Adaeze, /)).toBeHidden();
  await expect.poll(() => pushesTo(applicant)).toMatchObject([{ title: 'Welcome to Akoma' }]);
  await phone.goto('/');
  await expect(phone).toHaveURL('/discover');
  await button(phone, 'Meet the members').click();
  await expect(heading(phone, 'No new members nearby')).toBeVisible();
});

test('acceptance 3: a rejected applicant opens on Closed, and is in nobody’s Discover', async ({
  people,
  openAs,
}) => {
  const applicant = await people.createApplicant({ firstName: 'Vernon', gender: 'man' });
  const neighbor = await people.createMember();
  const desk = await openAs(await people.createStaff(), await deskAt(applicant));

  await expect(button(desk, 'Reject')).toBeEnabled();
  await desk.keyboard.press('r');
  await button(desk, 'Reject application').click();
  await expect(desk.getByText('Give a reason. The applicant will read it.')).toBeVisible();
  await desk.getByRole('checkbox', { name: 'Promotes a business' }).click();
  await desk.getByLabel('Your note').press('ControlOrMeta+End');
  await desk.keyboard.type(' Take care.');
  await button(desk, 'Reject application').click();
  await expect.poll(() => statusOf(applicant)).toBe('rejected');

  const [closed, discover] = await Promise.all([
    openAs(applicant),
    openAs(neighbor, { path: '/console' }),
  ]);
  await expect(heading(closed, 'We can’t offer you a place')).toBeVisible();
  await expect(
    closed.getByText(/^Your profile promotes a business\..* Take care\.$/),
  ).toBeVisible();
  await expect(heading(discover, 'No new members nearby')).toBeVisible();
});

test('a moderator on a phone finds a member by number and removes them, then loses the role', async ({
  people,
  openAs,
}) => {
  const member = await people.createMember({ firstName: 'Lamont', gender: 'man' });
  const odessa = await people.createStaff('moderator', 'Odessa');
  const [phone, staff] = await Promise.all([
    openAs(member),
    openAs(odessa, { path: '/console/audit' }),
  ]);
  await expect(phone).toHaveURL('/discover');
  await expect(staff).toHaveURL('/console/reports');

  await button(staff, 'Committee menu').click();
  await expect(button(staff, 'Members')).toBeVisible();
  await expect(button(staff, /^Applications/)).toBeHidden();
  await button(staff, 'Members').click();
  await staff.getByRole('searchbox').fill(member.phone.replace(/^\+1(...)(...)/, '($1) $2-'));
  await expect(staff).toHaveURL(/q=/);
  await button(staff, /^Lamont, /).click();
  await button(staff, 'Remove member').click();
  await staff.getByLabel('Your note').fill('You asked members for money.');
  await button(staff, 'Remove from Akoma').click();

  await expect(heading(phone, 'Your membership has ended')).toBeVisible();
  await expect(staff.getByRole('listitem').first()).toHaveText(/^Removed.*by Odessa.*for money\.$/);
  await button(staff, 'Back').click();
  await expect(button(staff, /^Lamont, .*Removed$/)).toBeVisible();
  await changeRole(server, odessa.id, { role: null });
  await expect(staff).toHaveURL(/\/application\b/);
});

test('a reviewer enters a sponsor card with a picture, deletes it, and finds that in the audit log', async ({
  people,
  openAs,
  town,
}) => {
  const sponsor = `${town.city} Books`;
  const desk = await openAs(await people.createStaff(), { ...DESK, path: '/console/ads' });
  await button(desk, 'New card').click();
  const fields = {
    Sponsor: sponsor,
    Headline: 'Meet between the shelves',
    Message: 'Readings every Thursday.',
    Link: 'example.com',
    'First day': '3/14/2099',
  };
  for (const [name, text] of Object.entries(fields))
    await desk.getByRole('textbox', { name }).fill(text);
  const [chooser] = await Promise.all([
    desk.waitForEvent('filechooser'),
    button(desk, 'Add a picture').click(),
  ]);
  await chooser.setFiles(portraitPath('woman-03-a'));
  await expect(button(desk, 'Replace')).toBeVisible();
  await button(desk, 'Save').click();
  await expect(desk.getByText('The last day can’t come before the first.')).toBeVisible();
  await desk.getByLabel('Last day').fill('april 1st, 2099');
  await button(desk, 'Save').click();

  await expect(heading(desk, sponsor)).toBeVisible();
  await expect(desk.getByText('Apr 1, 2099')).toBeVisible();
  await button(desk, 'Delete').click();
  await button(desk, 'Delete card').click();
  await expect(heading(desk, sponsor)).toHaveCount(0);
  await button(desk, 'Audit log').click();
  await expect(
    desk.getByRole('listitem').filter({ hasText: sponsor }).filter({ hasText: 'deleted' }),
  ).toBeVisible();
  await desk.goBack();
  await expect(button(desk, 'New card')).toBeVisible();
});
