import type { Page } from '@playwright/test';

import { storePath, type StoreAccount } from '@/dev/billing/account';
import { askHubAsServer } from '@/dev/hub/fromServer';

import { expect, test } from './support/fixtures';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last().click();
const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

async function inDrawer(page: Page, role: 'button' | 'tab', name: string) {
  const drawer = page.getByRole('dialog', { name: 'Dev tools' });
  await page.getByRole('button', { name: 'Open dev tools' }).press('Enter');
  await drawer.getByRole(role, { name, exact: true }).click();
  if (role === 'tab') {
    await expect(drawer.getByRole('tab', { name, selected: true })).toBeVisible();
    await drawer.getByRole('button', { name: 'Close' }).click();
  }
  await expect(drawer).toBeHidden();
}

test('a member is refused, waits for approval, upgrades, cancels and is refunded', async ({
  people,
  openAs,
}) => {
  const member = await people.createMember();
  const page = await openAs(member, { path: '/settings/subscription', drawer: true });
  await press(page, 'See plans');
  await expect(page.getByRole('radio')).toHaveText([
    /1 month\$24\.99/,
    /3 months\$56\.97/,
    /6 months\$89\.94/,
  ]);
  await shown(page, 'Renews every 3 months until you cancel. It belongs to this account');

  await press(page, 'Join Deluxe for $56.97');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await shown(page, 'You canceled the purchase.');
  for (const [payment, message] of [
    ['Refuse', 'The store declined the payment.'],
    ['Pending', 'Your payment is waiting for approval.'],
  ] as const) {
    await inDrawer(page, 'tab', payment);
    await press(page, 'Join Deluxe for $56.97');
    await press(page, 'Subscribe');
    await shown(page, message);
  }
  expect((await member.read()).entitlement).toBeNull();

  await inDrawer(page, 'button', 'Approve the pending payment');
  await expect(page).toHaveURL('/settings/subscription');
  await shown(page, '$56.97 every 3 months');

  await press(page, 'Upgrade to VIP');
  await press(page, 'Upgrade to VIP for $89.97');
  await press(page, 'Subscribe');
  await expect(page).toHaveURL('/settings/subscription');
  await shown(page, 'VIP · 3 months');
  await shown(page, /^Renews \w+ \d/);

  await press(page, /^Manage in the store/);
  await press(page, 'Cancel the subscription');
  await shown(page, /^Ends \w+ \d/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await inDrawer(page, 'button', 'Refund');
  await shown(page, 'Free membership');
});

test('a purchase paid as the app died is granted at the next start, to that account alone', async ({
  people,
  openAs,
}) => {
  const [buyer, other] = [await people.createMember(), await people.createMember()];
  const page = await openAs(buyer, { path: '/paywall' });
  await page.route('**/api', (route) =>
    route.request().postData()?.includes('billing.claim') ? route.abort() : route.fallback(),
  );
  await press(page, /^Join Deluxe/);
  await press(page, 'Subscribe');
  await shown(page, 'Your payment went through, but we couldn’t start your plan yet.');
  expect((await buyer.read()).entitlement).toBeNull();
  await page.close();

  const restarted = await page.context().newPage();
  await restarted.goto('/settings/subscription');
  await shown(restarted, 'Deluxe · 3 months');
  const payer = await askHubAsServer<string>(`/store/payers/${buyer.id}`);
  await expect
    .poll(() => askHubAsServer<StoreAccount>(storePath(payer)))
    .toMatchObject({ unfinished: false });
  await press(restarted, /^Restore purchases/);
  await shown(restarted, 'Your Deluxe plan is restored.');

  const borrowed = await openAs(other, { path: '/paywall', drawer: true });
  await borrowed.getByRole('button', { name: 'Open dev tools' }).press('Enter');
  await borrowed.getByLabel('Store account').fill(payer);
  await press(borrowed, 'Switch');
  await shown(borrowed, '(active)');
  await press(borrowed, 'Close');
  await press(borrowed, /^Join Deluxe/);
  await shown(borrowed, 'belongs to another Akoma account');
  expect((await other.read()).entitlement).toBeNull();
});
