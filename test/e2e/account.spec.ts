import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';
import { settings } from '@/dev/hub/settings';
import { codeSentTo, expect, pushTokenOf, server, test } from './support/fixtures';

const press = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).click();
const heading = (page: Page, name: string) => page.getByRole('heading', { name });

async function signInByPhone(page: Page, phone: string) {
  await press(page, 'Continue with phone');
  await page.getByRole('textbox', { name: 'Phone number' }).fill(phone);
  await press(page, 'Send code');
  await expect(heading(page, 'Enter your code')).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(await codeSentTo(phone));
}

test('acceptance 11: a Deluxe member is warned of forfeiture, deletes the account, and signs in again to a free draft', async ({
  people,
  openAs,
}) => {
  const member = await people.createMember({ tier: 'deluxe' });
  const page = await openAs(member, { path: '/settings' });
  await press(page, 'Delete account');
  await expect(page.getByText('You’ll forfeit your Deluxe plan')).toBeVisible();
  await expect(page.getByText(/The store goes on billing you until you cancel/)).toBeVisible();

  await press(page, 'Delete my account');
  await press(page, 'Forfeit and delete');
  await expect(heading(page, 'Your account is deleted')).toBeVisible();
  await press(page, 'Done');
  await signInByPhone(page, member.phone);
  await expect(page).toHaveURL(/\/application/);

  const { docs } = await server.db.collection('users').where('phone', '==', member.phone).get();
  expect(docs.map((user) => user.data())).toMatchObject([{ status: 'draft', tier: 'free' }]);
  await expect.poll(member.read).toBe(null);
});

test('a signed-out visitor reads the privacy policy, signs in to delete a closed account, and is brought back to it', async ({
  people,
  openAs,
}) => {
  const applicant = await people.createApplicant();
  await people.decide(applicant, 'rejected', 'Not this time.');
  const page = await openAs(null, { path: '/about/privacy' });
  await expect(page.getByRole('link', { name: settings.operator.email })).toBeVisible();

  await page.goto('/delete-account');
  await signInByPhone(page, applicant.phone);
  await expect(page.getByText(`ending in ${applicant.phone.slice(-4)}`)).toBeVisible();
  await press(page, 'Back');
  await expect(page).toHaveURL('/closed');
  await press(page, 'Delete account');
  await press(page, 'Delete my account');
  await press(page, 'Delete for good');
  await expect(heading(page, 'Your account is deleted')).toBeVisible();
  await expect.poll(applicant.read).toBe(null);
});

test('a member changes their settings, which outlast a reload, and exports their data', async ({
  people,
  openAs,
}) => {
  const member = await people.createMember({ firstName: 'Adéọlá' });
  const admirer = await people.createMember({ firstName: 'Makena' });
  await member.call('notifications.register', { token: pushTokenOf(member) });
  await people.swipe(admirer, member, 'like');
  const page = await openAs(member, { path: '/settings' });

  await press(page, /^Appearance/);
  await page.getByRole('radio', { name: 'Dark' }).click();
  await press(page, /^Distance/);
  await page.getByRole('radio', { name: 'Miles' }).click();
  await press(page, 'Notifications');
  await page.getByRole('switch', { name: 'New matches' }).click();
  await page.getByRole('switch', { name: 'Show previews' }).click();
  await expect
    .poll(async () => (await server.db.doc(`preferences/${member.id}`).get()).data())
    .toEqual({ match: false, previews: true });

  await page.reload();
  await expect(page.getByRole('switch', { name: 'New matches' })).not.toBeChecked();
  await press(page, 'Back');
  await expect(heading(page, 'Settings')).toHaveCSS('color', 'rgb(242, 242, 242)');
  await expect(page.getByRole('button', { name: 'Distance' })).toContainText('Miles');

  await press(page, 'Export my data');
  await press(page, 'Create my file');
  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'Download')]);
  expect(download.suggestedFilename()).toBe('akoma-my-data.zip');
  const files = unzipSync(await readFile(await download.path()));
  const photos = member.profile.photoKeys.map((key) => `photos/${key}.jpg`);
  const texts = [
    'README.txt',
    'account.json',
    'applications.json',
    'devices.json',
    'profile.json',
    'selfie-check.json',
    'settings.json',
  ];
  expect(Object.keys(files).sort()).toEqual([...texts, ...photos].sort());
  expect(JSON.parse(strFromU8(files['profile.json']!))).toMatchObject([{ firstName: 'Adéọlá' }]);
  for (const photo of photos) expect([...files[photo]!.slice(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
  for (const text of texts)
    expect(strFromU8(files[text]!)).not.toMatch(new RegExp(`Makena|${admirer.id}`));

  await press(page, 'Back');
  await press(page, 'Sign out');
  await page.getByLabel('Sign out of Akoma?').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/welcome');
});
