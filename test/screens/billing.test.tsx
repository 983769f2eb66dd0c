import { fireEvent, screen } from 'expo-router/testing-library';
import { PaywallScreen } from '@/screens/member/PaywallScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SubscriptionScreen } from '@/screens/settings/SubscriptionScreen';
import { PlanWatcher } from '@/components/billing/PlanWatcher';
import { PLANS } from '@/domain/billing/plans';
import { refuse } from '@/domain/errors';
import { DAY, HOUR, MINUTE } from '@/domain/time';
import { callsTo, setReplies } from './support/api';
import { advance, renderScreen, setOnline } from './support/renderScreen';
import { MY_ID, NOW, sampleEntitlement } from './support/samples';

let mockStore;
jest.mock('@provider/billing/app', () => ({
  get provider() {
    return mockStore;
  },
}));

const transaction = { receipt: 'signed', finish: jest.fn(async () => {}) };
const MAY_JOIN = { entitlement: null, change: 'join', replacing: null } as const;
const holding = (...plan: Parameters<typeof sampleEntitlement>) => ({
  [`entitlements/${MY_ID}`]: sampleEntitlement(...plan),
});

beforeEach(() => {
  mockStore = {
    getProducts: async () =>
      PLANS.map(({ id, months }) => ({ id, price: 10 + 10 * months, currency: 'GBP' })),
    purchase: jest.fn(async () => transaction),
    restore: async () => [],
    onEntitlementChange: () => () => {},
    manage: jest.fn(async () => {}),
  };
});

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advance();
}

test('the paywall says when likes return, and sells at the store’s prices', async () => {
  const view = await renderScreen(PaywallScreen, {
    route: 'paywall',
    url: '/paywall?reason=likes',
    documents: { [`dailyCounters/${MY_ID}`]: { likesUsed: 25, resetsAt: NOW + 5 * HOUR } },
    replies: { 'billing.check': MAY_JOIN, 'billing.claim': sampleEntitlement('deluxe') },
  });
  await screen.findByText(/^You get 25 more in 5 hours/);
  await press(/6 months/, 'radio');
  await press('Join Deluxe for £70.00');
  await screen.findByText('Welcome to Deluxe.');
  expect(mockStore.purchase.mock.calls).toEqual([
    ['deluxe_6m', { accountToken: MY_ID, replacing: null, starts: 'now' }],
  ]);
  expect(transaction.finish).toHaveBeenCalledTimes(1);
  expect(view.getPathname()).toBe('/');
});

test('a plan that was just granted stays, though the app reconnects before its listener has heard', async () => {
  await renderScreen(SubscriptionScreen, {
    replies: { 'billing.restore': sampleEntitlement('deluxe') },
  });
  await press(/^Restore/);
  await screen.findByText('£20.00 every month');
  await setOnline(false);
  await setOnline(true);
  await advance();
  expect(screen.queryByText('Free membership')).toBeNull();
});

test('a downgrade says that it waits for the renewal, and asks the store for that', async () => {
  await renderScreen(PaywallScreen, {
    route: 'paywall',
    tier: 'vip',
    replies: {
      'billing.check': { entitlement: null, change: 'switch', replacing: 'held' },
      'billing.claim': sampleEntitlement('vip', { nextProductId: 'deluxe_1m' }),
    },
  });
  await screen.findByText(/^This is the plan you have/);
  await press('Deluxe', 'tab');
  screen.getByText(/^Starts February \d, 2027, and renews every month/);
  await press('Switch to Deluxe for £20.00');
  await screen.findByText('Your plan changes at its next renewal.');
  expect(mockStore.purchase.mock.calls).toMatchObject([
    ['deluxe_1m', { replacing: 'held', starts: 'atRenewal' }],
  ]);
});

test('the store’s sheet stays shut when the check refuses', async () => {
  await renderScreen(PaywallScreen, {
    replies: { 'billing.check': () => refuse('planElsewhere') },
  });
  await press(/^Join Deluxe/);
  await screen.findByText(/^You already have a plan through a different store account/);
  expect(mockStore.purchase).not.toHaveBeenCalled();
});

test('with no provider there is nothing to buy', async () => {
  mockStore = undefined;
  await renderScreen(PaywallScreen);
  await screen.findByText('That isn’t available in this version of Akoma.');
  expect(screen.queryByRole('button', { name: /^Join/ })).toBeNull();
});

test('an open transaction is finished only once the server has granted it', async () => {
  mockStore.onEntitlementChange = (listener) => void listener(transaction);
  await renderScreen(PlanWatcher, { replies: { 'billing.claim': () => refuse('unreachable') } });
  expect(callsTo('billing.claim')).toEqual([{ receipt: 'signed' }]);
  expect(transaction.finish).not.toHaveBeenCalled();
  setReplies({ 'billing.claim': sampleEntitlement('vip') });
  await setOnline(false);
  await setOnline(true);
  expect(transaction.finish).toHaveBeenCalledTimes(1);
});

test('Subscription shows the plan, warns of its end and follows the lapse', async () => {
  await renderScreen(SubscriptionScreen, {
    documents: holding('deluxe', { willRenew: false, expiresAt: NOW + MINUTE }),
  });
  await screen.findByText('£20.00 every month');
  screen.getByText(/^Your Deluxe plan ends on January/);
  await press(/Manage in the store/);
  expect(mockStore.manage).toHaveBeenCalledTimes(1);
  await advance(MINUTE);
  screen.getByText('Free membership');
});

test('an incognito member is warned in the app of a failed payment', async () => {
  await renderScreen(PlanWatcher, {
    user: { incognito: true },
    documents: holding('vip', { paymentFailed: true, expiresAt: NOW + 6 * DAY }),
  });
  await screen.findByText(/^Update your payment method.*Incognito ends with it/);
});

test('the incognito switch leads anyone but a VIP to the paywall', async () => {
  const view = await renderScreen(SettingsScreen, { tier: 'deluxe' });
  await press(/Incognito/, 'switch');
  expect(view.getPathname()).toBe('/paywall');
  expect(callsTo('incognito.set')).toEqual([]);
});
