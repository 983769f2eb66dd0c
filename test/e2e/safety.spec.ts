import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';

test('acceptance 12: a block ends the chat for both, and neither is in the other’s Discover', async ({
  people,
  openAs,
}) => {
  const zora = await people.createMember({ firstName: 'Zora' });
  const marcus = await people.createMember({ firstName: 'Marcus', gender: 'man' });
  await people.createMember({ firstName: 'Sage', gender: 'nonbinary' });
  const matchId = await people.match(zora, marcus);
  await marcus.call('chat.send', { id: randomUUID(), matchId, text: 'Dinner on Thursday?' });
  const path = `/chat/${matchId}`;
  const [hers, his] = await Promise.all([openAs(zora, { path }), openAs(marcus, { path })]);
  await expect(his.getByRole('button', { name: 'You: Dinner on Thursday?' })).toBeVisible();

  await hers.getByRole('button', { name: 'More options for Marcus' }).click();
  await hers.getByRole('button', { name: /^Block/ }).click();
  await hers
    .getByRole('dialog', { name: 'Block Marcus?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await his.getByRole('button', { name: 'Back to Matches' }).click();

  for (const page of [hers, his]) {
    await expect(page.getByText('No matches yet')).toBeVisible();
    await expect
      .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
      .not.toContain('Dinner on Thursday?');
    await page.getByRole('tab', { name: 'Discover' }).click();
    await expect(page.getByRole('heading', { name: /^Sage, / })).toBeVisible();
    await page.getByRole('button', { name: 'Pass', exact: true }).click();
    await expect(page.getByText('No new members nearby')).toBeVisible();
  }

  await hers.goto('/settings/blocked');
  await hers.getByRole('button', { name: 'Unblock Marcus' }).click();
  await hers.getByRole('dialog').getByRole('button', { name: 'Unblock' }).click();
  await expect(hers.getByText('You haven’t blocked anyone')).toBeVisible();
  await expect(
    marcus.call('chat.send', { id: randomUUID(), matchId, text: 'Hello?' }),
  ).rejects.toThrow('This member isn’t available.');
});

test('a past match is reported, a moderator removes them, and the reporter hears of it', async ({
  people,
  openAs,
}) => {
  const zora = await people.createMember({ firstName: 'Zora' });
  const dorian = await people.createMember({ firstName: 'Dorian', gender: 'man' });
  const matchId = await people.match(zora, dorian);
  await dorian.call('chat.send', { id: randomUUID(), matchId, text: 'I know where you work.' });
  await dorian.call('chat.unmatch', { matchId });
  const [reporter, desk] = await Promise.all([
    openAs(zora, { path: '/settings/past-matches' }),
    openAs(await people.createStaff('moderator'), { viewport: { width: 1280, height: 1600 } }),
  ]);
  await expect(desk.getByText('Oldest first, by member')).toBeVisible();

  await reporter.getByRole('button', { name: 'Report Dorian' }).click();
  await reporter.getByRole('radio', { name: /^Harassment/ }).click();
  await reporter.getByRole('textbox').fill('He frightened me, then unmatched.');
  await reporter.getByRole('button', { name: 'Send report' }).click();

  await desk.getByRole('button', { name: /^Dorian Harassment/ }).click();
  const report = desk.getByRole('article', { name: 'Reported by Zora' });
  await expect(report).toContainText('He frightened me, then unmatched.');
  await expect(report).toContainText('I know where you work.');
  await desk.keyboard.press('r');
  await desk.getByRole('checkbox', { name: 'Harassment' }).click();
  await desk.getByRole('button', { name: 'Remove from Akoma' }).click();
  await expect(desk.getByText('I know where you work.')).toBeHidden();
  expect((await dorian.read()).user.status).toBe('removed');

  await reporter.goto('/discover');
  await expect(reporter.getByText('Your report was handled')).toBeVisible();
});
