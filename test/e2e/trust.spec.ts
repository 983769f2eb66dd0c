import type { Page } from '@playwright/test';

import { invite } from '@/test/support/trust';

import { expect, portraitPath, server, test } from './support/fixtures';

const DESK = { width: 1280, height: 800 };
const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();

async function takeSelfie(page: Page) {
  const opening = page.waitForEvent('filechooser');
  await press(page, 'Open the camera');
  const camera = await opening;
  expect(await camera.element().getAttribute('capture')).toBe('user');
  await camera.setFiles(portraitPath('woman-07-c'));
  const pose = await page.getByRole('heading', { level: 2 }).innerText();
  await press(page, 'Send to the committee');
  await expect(page.getByRole('heading', { name: 'It’s with the committee' })).toBeVisible();
  return pose;
}

test('a selfie is refused with a reason, taken again, and earns the badge', async ({
  people,
  openAs,
}) => {
  const member = await people.createMember({ firstName: 'Thema', face: 'woman-07' });
  const page = await openAs(member, { path: '/selfie' });
  await press(page, 'Show my pose');
  const pose = await takeSelfie(page);

  const path = `/console/selfies?id=${member.id}`;
  const desk = await openAs(await people.createStaff(), { path, viewport: DESK });
  await expect(desk.getByText(pose)).toBeVisible();
  await expect(desk.getByRole('img', { name: 'Thema’s selfie' })).toBeVisible();
  await press(desk, 'Ask for another');
  await desk.getByRole('checkbox', { name: 'Face unclear' }).click();
  await press(desk, 'Ask for another');

  await expect(page.getByText(/^We couldn’t see your face clearly/)).toBeVisible();
  await expect(desk.getByRole('button', { name: /^Thema, \d/ })).toHaveCount(0);
  await press(page, 'Show a new pose');
  await takeSelfie(page);
  await press(desk, /^Thema, \d/);
  await expect(desk.getByRole('img', { name: 'Thema’s selfie' })).toBeVisible();
  await press(desk, /^Verify/);
  await expect(page.getByRole('heading', { name: 'You’re verified' })).toBeVisible();

  const neighbor = await openAs(await people.createMember({ firstName: 'Zora' }));
  await expect(neighbor.getByText('Verified', { exact: true })).toBeVisible();
});

test('an invitation is written, shared, pasted after three wrong tries, and read by the committee', async ({
  people,
  openAs,
}) => {
  const [zora, simone] = [
    await people.createMember({ firstName: 'Zora' }),
    await people.createApplicant({ firstName: 'Simone' }),
  ];
  const [used, expired] = [await invite(zora), await invite(zora)];
  await server.db.doc(`invitations/${used.code}`).update({ used: true });
  await server.db.doc(`invitations/${expired.code}`).update({ expiresAt: expired.createdAt });

  const permissions = ['clipboard-read', 'clipboard-write'];
  const hers = await openAs(zora, { path: '/profile', permissions });
  await press(hers, 'Vouch for someone');
  await press(hers, 'Write an invitation');
  await hers.getByRole('textbox', { name: 'Their first name' }).fill('Mona');
  const words = 'She is honest, funny and good to her neighbors.';
  await hers.getByRole('textbox', { name: 'A few words' }).fill(words);
  await press(hers, 'Create the invitation');
  await expect(hers.getByText('None left this month')).toBeVisible();
  await hers
    .getByRole('group', { name: 'For Mona' })
    .getByRole('button', { name: 'Share' })
    .click();
  await expect(hers.getByText(/^Copied/)).toBeVisible();
  const message = await hers.evaluate(() => navigator.clipboard.readText());

  const page = await openAs(simone);
  await press(page, 'Have an invitation?');
  const field = page.getByRole('textbox', { name: 'Invitation code' });
  for (const [typed, answer] of [
    [used.code, 'has already been used'],
    [expired.code, 'has expired'],
    ['2222 2222', 'We don’t know that code'],
  ] as const) {
    await field.fill(typed);
    await field.press('Enter');
    await expect(page.getByText(answer)).toBeVisible();
    await expect(field).toHaveValue(typed);
  }
  await field.fill(message);
  await press(page, 'Add to my application');
  await press(page, 'Done');
  await expect(page.getByRole('button', { name: 'A member vouched for you' })).toBeVisible();

  const path = `/console/applications?id=${(await simone.read()).user.applicationId}`;
  const desk = await openAs(await people.createStaff(), { path, viewport: DESK });
  await expect(desk.getByText('Vouched for by Zora')).toBeVisible();
  await expect(desk.getByText(words)).toBeVisible();
});
