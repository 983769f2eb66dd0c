import { block, writeTo } from '@/test/support/safety';

import { expect, test } from './support/fixtures';

test('an applicant hides from her cousin and starts paused, then ends the pause', async ({
  people,
  openAs,
}) => {
  const imani = await people.createApplicant({ firstName: 'Imani' });
  const cousin = await people.createMember({ firstName: 'Dele', gender: 'man' });
  const cardsForCousin = () => cousin.call('members.cards', { ids: [imani.id] });
  const page = await openAs(imani, { path: '/waitlist' });
  await page.getByRole('switch', { name: 'Start paused' }).click();
  await expect(page.getByRole('switch', { name: 'Start paused' })).toBeChecked();

  await page.getByRole('button', { name: 'Hide from people I know' }).click();
  const field = page.getByRole('textbox', { name: 'Phone numbers' });
  const spelled = cousin.phone.replace(/\+1(...)(...)/, '($1) $2-');
  await field.fill(`Dele ${spelled}\n+44 20 7946 0958, 555-01`);
  await page.getByRole('button', { name: 'Hide me from them' }).click();
  await expect(page.getByText('We couldn’t read “555-01”')).toBeVisible();
  await expect(field).toHaveValue('555-01');
  await expect(page.getByRole('heading', { name: 'Your list · 2 of 200' })).toBeVisible();

  await page.goBack();
  await people.decide(imani, 'accepted');
  await imani.call('members.finishIntro', { intro: 'tour' });
  await page.getByRole('button', { name: 'Come in' }).click();
  await page.getByRole('button', { name: 'End my pause' }).click();
  await expect(page.getByRole('heading', { name: /^Dele/ })).toBeVisible();
  expect(await cardsForCousin()).toEqual([]);

  await page.goto('/settings/people-i-know');
  await page
    .getByRole('button', { name: `ends in ${cousin.phone.slice(-4)}` })
    .first()
    .click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Your list · 1 of 200' })).toBeVisible();
  expect(await cardsForCousin()).toMatchObject([{ firstName: 'Imani' }]);
});

test('a member pauses, reports a request whose sender blocked her, and shares a date from a chat', async ({
  people,
  openAs,
}) => {
  const zora = await people.createMember({ firstName: 'Zora' });
  const julian = await people.createMember({ firstName: 'Julian', gender: 'man' });
  const rex = await people.createMember({ firstName: 'Rex', gender: 'man' });
  const matchId = await people.match(zora, julian);
  await writeTo(rex, zora);
  await block(rex, zora);

  const permissions = ['clipboard-read', 'clipboard-write'];
  const page = await openAs(zora, { path: '/settings', permissions });
  await page.getByRole('switch', { name: 'Pause my profile' }).click();
  await expect(page.getByRole('switch', { name: 'Pause my profile' })).toBeChecked();
  await page.getByRole('button', { name: 'Report a past request' }).click();
  await page.getByRole('button', { name: 'Report Rex' }).click();
  await page.getByRole('radio', { name: /^Harassment/ }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText(/^Thank you/)).toBeVisible();

  await page.addInitScript(() => Object.assign(navigator, { share: undefined }));
  await page.goto(`/chat/${matchId}`);
  await page.getByRole('button', { name: 'More options for Julian' }).click();
  await page.getByRole('button', { name: 'Share a date' }).click();
  await page.getByRole('textbox', { name: 'Where' }).fill('Paschal’s');
  await page.getByRole('textbox', { name: 'When' }).fill('Friday at 7');
  await page.getByRole('button', { name: 'Send to a friend' }).click();
  await expect(page.getByText(/^Copied/)).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Who: Julian, \d+ · .+\nWhere: Paschal’s\nWhen: Friday at 7/,
  );
});
