import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { DeleteAccountScreen } from '@/screens/settings/DeleteAccountScreen';
import { ExportScreen } from '@/screens/settings/ExportScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { NotificationsScreen } from '@/screens/settings/NotificationsScreen';
import { refuse } from '@/domain/errors';
import { signOut } from '@/services/session';
import { useDeletion } from '@/store/deletion';
import { callsTo, setReplies } from './support/api';
import { read } from './support/firestore';
import { advance, renderScreen } from './support/renderScreen';
import { MY_ID } from './support/samples';

let mockStored: number[] | null = null;
jest.mock('expo-apple-authentication', () => ({ isAvailableAsync: async () => false }));
jest.mock('@/services/notifications/permission', () => ({ readPermission: async () => 'granted' }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {},
  File: class {
    uri = 'file:///export.zip';
    exists = true;
    create = () => (mockStored = []);
    write = (bytes: Uint8Array) => mockStored?.push(...bytes);
    delete = () => (mockStored = null);
  },
}));

async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advance();
}

test('Settings shows a member their plan and privacy, and staff the console', async () => {
  await renderScreen(SettingsScreen, { tier: 'vip', user: { role: 'moderator' } });
  for (const row of [/^VIP/, 'Incognito', 'Blocked members', 'Committee console'])
    screen.getByText(row);
  await press(/^Distance/);
  await press('Miles', 'radio');
  await screen.findByRole('button', { name: 'Miles' });
});

test('Settings shows an applicant only what applies to them', async () => {
  await renderScreen(SettingsScreen, { user: { status: 'waitlisted' } });
  for (const row of ['Notifications', 'Export my data', 'Delete account']) screen.getByText(row);
  expect(screen.queryByText(/Free membership|Incognito|Distance|console/)).toBe(null);
});

test('a kind of notification is turned off', async () => {
  await renderScreen(NotificationsScreen);
  await press('Messages', 'switch');
  expect(read(`preferences/${MY_ID}`)).toEqual({ message: false });
});

test.each([
  ['values', /Akan word for heart/],
  ['safety', /Your company forbids child sexual abuse/],
  ['terms', /25 likes and 3 direct messages/],
  ['privacy', /GeoNames/],
])('/about/%s is open to anyone', async (page, words) => {
  await renderScreen(AboutScreen, { user: null, route: 'about/[page]', url: `/about/${page}` });
  screen.getByText(words);
  screen.getByText('members@example.com');
});

test('an export that failed is retried, owns up to a missing photo, is shared, and is erased on leaving', async () => {
  jest.spyOn(global, 'fetch').mockImplementation(async (url) => {
    const arrayBuffer = async () => new Uint8Array([1, 2, 3]).buffer;
    return { ok: url === 'memory:a', arrayBuffer } as Response;
  });
  const view = await renderScreen(ExportScreen, {
    replies: { 'account.export': () => refuse('offline') },
  });
  await press('Create my file');
  await screen.findByText(/You’re offline/);

  setReplies({
    'account.export': ({ from }) => ({
      pages: [{ file: 'matches', items: [{ createdAt: from ? 0 : 1000 }] }],
      photos: ['a', 'b'].map((key) => ({ key, url: `memory:${key}` })),
      progress: from ? 1 : 0.5,
      next: from ? null : { file: 'matches', after: null },
    }),
  });
  await press('Retry');
  await screen.findByText('One photo couldn’t be fetched, and isn’t in the file.');
  await press('Save or share');
  expect(shareAsync).toHaveBeenCalledWith('file:///export.zip', expect.anything());

  const files = unzipSync(Uint8Array.from(mockStored!));
  expect(Object.keys(files)).toEqual(['photos/a.jpg', 'README.txt', 'matches.json']);
  expect(JSON.parse(strFromU8(files['matches.json']!))).toEqual([
    { createdAt: '1970-01-01T00:00:00.000Z' },
    { createdAt: '1970-01-01T00:00:01.000Z' },
  ]);
  view.unmount();
  expect(mockStored).toBe(null);
});

describe('deleting the account', () => {
  beforeEach(() => useDeletion.setState({ farewell: null }));

  test('asks first, and a failure leaves the person signed in', async () => {
    await renderScreen(DeleteAccountScreen, {
      tier: 'vip',
      replies: { 'account.delete': () => refuse('unreachable') },
    });
    screen.getByText('You’ll forfeit your VIP plan');
    await press('Delete my account');
    await press('Keep my account');
    await press('Delete my account');
    await press('Forfeit and delete');
    expect(callsTo('account.delete')).toEqual([{ forfeitsPlan: true }]);
    expect(signOut).not.toHaveBeenCalled();
    expect(useDeletion.getState().farewell).toBe(null);
  });

  test('sends a visitor to sign in', async () => {
    const view = await renderScreen(DeleteAccountScreen, { user: null });
    await press('Continue with phone');
    expect(view.getPathname()).toBe('/phone');
  });
});
