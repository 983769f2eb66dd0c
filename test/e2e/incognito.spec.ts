import { SECOND } from '@/domain/time';

import { expect, test } from './support/fixtures';

test('acceptance 9: a VIP in incognito never appears to someone they have not liked', async ({
  people,
  openAs,
}) => {
  const vip = await people.createMember({ firstName: 'Imani' });
  const dele = await people.createMember({ firstName: 'Dele', gender: 'man' });
  await people.createMember({ firstName: 'Nia' });

  const hers = await openAs(vip, { path: '/settings' });
  await hers.getByRole('switch', { name: 'Incognito' }).click();
  await expect(hers.getByRole('heading', { name: 'Go incognito' })).toBeVisible();
  await hers.getByRole('button', { name: 'Join VIP for $89.97' }).click();
  await hers.getByRole('button', { name: 'Subscribe' }).click();
  await expect(hers).toHaveURL('/settings');
  await expect(hers.getByRole('switch', { name: 'Incognito' })).toBeChecked();

  const his = await openAs(dele, { path: 'about:blank' });
  const replies: string[] = [];
  await his.route('**/api', async (route) => {
    const response = await route.fetch();
    replies.push(await response.text());
    await route.fulfill({ response });
  });
  await his.goto('/discover');
  await expect(his.getByRole('heading', { name: /^Nia/ })).toBeVisible();
  await his.getByRole('button', { name: 'Pass', exact: true }).click();
  await expect(his.getByText('No new members nearby')).toBeVisible();
  await his.unrouteAll({ behavior: 'wait' });
  expect(replies.join()).toContain('Nia');
  expect(replies.join()).not.toMatch(new RegExp(`Imani|${vip.id}`));
  await his.goto(`/member/${vip.id}`);
  await expect(his.getByText('This member isn’t available')).toBeVisible();

  await people.swipe(vip, dele, 'like');
  await his.goto('/discover');
  await expect(his.getByRole('heading', { name: /^Imani/ })).toBeVisible();
});

test('an open app follows a lapse by the clock, and says that incognito is off', async ({
  people,
  openAs,
}) => {
  const vip = await people.createMember({ tier: 'vip' });
  await vip.call('incognito.set', { on: true });
  const page = await openAs(vip, { path: '/discover' });
  const badge = page.getByRole('button', { name: 'Incognito', exact: true });
  await badge.click();
  await expect(page.getByText('Who can see you')).toBeVisible();

  await people.grantPlan(vip, 'vip', Date.now() + 2 * SECOND);
  await expect(page.getByRole('heading', { name: 'Incognito is off' })).toBeVisible();
  await page.getByRole('button', { name: 'Got it' }).click();
  await expect
    .poll(async () => (await vip.read()).user)
    .toMatchObject({ incognito: false, incognitoLapse: { seen: true } });
  await expect(badge).toBeHidden();
});
