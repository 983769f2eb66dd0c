import { fireEvent, screen } from '@testing-library/react-native';
import { signInAsync } from 'expo-apple-authentication';
import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { act } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { ApplicationScreen } from '@/screens/joining/ApplicationScreen';
import { ApplicationStepScreen } from '@/screens/joining/ApplicationStepScreen';
import { StatusScreen } from '@/screens/joining/StatusScreen';
import { CodeScreen } from '@/screens/joining/CodeScreen';
import { PhoneScreen } from '@/screens/joining/PhoneScreen';
import Welcome from '@/app/(auth)/welcome';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { EditProfileScreen } from '@/screens/profile/EditProfileScreen';
import { ClosedScreen } from '@/screens/joining/ClosedScreen';
import { ChangesScreen } from '@/screens/console/ChangesScreen';
import { SECOND } from '@/domain/time';
import { useDraftSaving } from '@/hooks/application/useDraft';
import { signIn } from '@/services/session';
import { useUnsavedDraft } from '@/store/draft';
import { HOUSTON } from '@/test/support/samples';
import { callsTo } from './support/api';
import { merge } from './support/firestore';
import { advance, renderScreen } from './support/renderScreen';
import { MY_ID, NOW, sampleProfile } from './support/samples';

jest.mock('expo-apple-authentication', () => {
  const { Button } = jest.requireActual('react-native');
  return {
    ...jest.requireActual('expo-apple-authentication'),
    AppleAuthenticationButton: (props: object) => (
      <Button title="Sign in with Apple" accessibilityLabel="Sign in with Apple" {...props} />
    ),
    isAvailableAsync: async () => true,
    signInAsync: jest.fn(),
  };
});
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('@/services/notifications/permission', () => ({ readPermission: async () => 'granted' }));
jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  getPendingResultAsync: async () => null,
}));

const open: typeof renderScreen = async (subject, scene) => {
  const view = await renderScreen(subject, scene);
  await advance(10);
  return view;
};

async function press(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name })[0]!);
  await advance(10);
}

const openStep = (step: string, component = ApplicationStepScreen) =>
  open(component, {
    route: 'application/[step]',
    url: `/application/${step}`,
    user: { status: 'draft' },
  });

test('Welcome hands the server’s nonce to Apple’s sheet, and takes a cancel quietly', async () => {
  const credential = { identityToken: 'identity', authorizationCode: 'code' };
  (signInAsync as jest.Mock)
    .mockRejectedValueOnce({ code: 'ERR_REQUEST_CANCELED' })
    .mockResolvedValueOnce({ ...credential, user: 'apple-id' });
  await open(Welcome, {
    user: null,
    replies: { 'signIn.appleNonce': { nonce: 'once' }, 'signIn.verifyApple': { token: 'custom' } },
  });
  await press('Sign in with Apple');
  expect(screen.queryByText(/Apple couldn’t/)).toBeNull();
  await press('Sign in with Apple');
  expect(signInAsync).toHaveBeenCalledWith({ nonce: 'once' });
  expect(callsTo('signIn.verifyApple')).toEqual([credential]);
  expect(signIn).toHaveBeenCalledWith('custom');
});

test('a number is read as one of the chosen country', async () => {
  const view = await open(PhoneScreen, {
    user: null,
    replies: { 'signIn.sendCode': (sent) => sent },
  });
  await press(/^Country/);
  fireEvent.changeText(screen.getByLabelText('Search by name or code'), 'ghana');
  await press(/Ghana/);
  fireEvent.changeText(screen.getByLabelText('Phone number'), '024 123 4567');
  await press('Send code');
  expect(callsTo('signIn.sendCode')).toEqual([{ phone: '+233241234567' }]);
  expect(view.getPathname()).toBe('/code');
});

test('a new code is on offer after 30 seconds, and a pasted one signs in', async () => {
  await open(CodeScreen, {
    url: '/?to=14045550123',
    replies: { 'signIn.sendCode': (sent) => sent, 'signIn.verifyCode': { token: 'custom' } },
  });
  await advance(29 * SECOND);
  screen.getByText('You can ask for a new code in 1 second.');
  await advance(SECOND);
  await press('Send a new code');
  screen.getByText('You can ask for a new code in 30 seconds.');
  fireEvent.changeText(screen.getByLabelText('Code'), 'Code: 123-456');
  await advance();
  expect(callsTo('signIn.verifyCode')).toEqual([{ phone: '+14045550123', code: '123456' }]);
});

test('a position that never comes gives way to the search', async () => {
  (requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ status: 'granted' });
  (getCurrentPositionAsync as jest.Mock).mockReturnValue(new Promise(() => {}));
  await openStep('city');
  await press('Use my location');
  await advance(16 * SECOND);
  screen.getByText('We couldn’t find where you are. Try again, or search for your city.');
});

test('a held photo moves, and denied access leads to Settings', async () => {
  (requestMediaLibraryPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });
  await openStep('photos');
  act(() => fireGestureHandler(getByGestureTestId('photo-0'), [{ translationX: 120 }]));
  expect(useUnsavedDraft.getState().unsaved?.photoKeys).toEqual(['photo-2', 'photo-1']);
  await press('Add a photo');
  await press('Choose from your photos');
  screen.getByText('Akoma can’t open your photos');
  screen.getByRole('button', { name: 'Open Settings' });
});

test('a saved answer stays in its field when the listener has not received the write', async () => {
  function StepWithAutosave() {
    useDraftSaving();
    return <ApplicationStepScreen />;
  }
  await openStep('about', StepWithAutosave);
  merge.mockResolvedValueOnce();
  fireEvent.changeText(screen.getByDisplayValue(sampleProfile().about), 'Written on the train');
  await advance(SECOND);
  expect(useUnsavedDraft.getState().unsaved).toBeNull();
  expect(screen.getByDisplayValue('Written on the train')).toBeOnTheScreen();
});

const SENT_BACK = {
  status: 'changes_requested',
  note: 'Say more.',
  submittedAt: NOW,
  decidedAt: NOW,
} as const;

test('Status shows the note and its dates', async () => {
  await open(StatusScreen, { user: SENT_BACK });
  screen.getByText('Almost there, Imani');
  screen.getByText('Say more.');
  expect(screen.getAllByText('January 7, 2027')).toHaveLength(2);
});

test('resubmitting with an answer that is too short opens its step', async () => {
  const documents = { [`drafts/${MY_ID}`]: { about: 'Hello' } };
  const view = await open(ApplicationScreen, { user: SENT_BACK, documents });
  await press('Resubmit');
  expect(view.getPathname()).toBe('/application/about');
});

test('Closed leads to deleting the account', async () => {
  const view = await open(ClosedScreen, { user: { status: 'removed' } });
  screen.getByText('Your membership has ended');
  await press('Delete account');
  expect(view.getPathname()).toBe('/delete-account');
});

test('Profile marks what is in review, and keeps the approved name on the card', async () => {
  const profile = sampleProfile({
    pending: [
      { kind: 'photo', value: 'photo-3' },
      { kind: 'name', value: 'Mani' },
    ],
    photoOrder: ['photo-1', 'photo-3', 'photo-2'],
  });
  await open(ProfileScreen, { documents: { [`profiles/${MY_ID}`]: profile } });
  screen.getByRole('button', { name: 'Photo 2, In review' });
  screen.getByText('Mani');
  screen.getByText('Imani, 31');
});

test('a member searches for a new home only once location is denied, and confirms the move', async () => {
  (requestForegroundPermissionsAsync as jest.Mock).mockResolvedValue({ status: 'denied' });
  await open(EditProfileScreen, {
    route: 'edit/[step]',
    url: '/edit/city',
    replies: { 'places.search': [HOUSTON], 'profile.edit': undefined },
  });
  expect(screen.queryByText('Search for a city')).toBeNull();
  await press('Use my location');
  await press('Search for a city');
  fireEvent.changeText(screen.getByPlaceholderText('Search for a city'), 'houston');
  fireEvent.press(await screen.findByText('Houston'));
  await advance(SECOND);
  await press('Save');
  await press('I’ve moved');
  const { cityId, lat, lng } = HOUSTON;
  expect(callsTo('profile.edit')).toEqual([{ home: { cityId, lat, lng } }]);
});

test('the console shows an old birthdate beside the new, and approves it', async () => {
  const change = { kind: 'birthdate', value: '1990-06-15' } as const;
  const member = {
    ...sampleProfile(),
    id: 'nia',
    since: NOW,
    photos: [],
    changes: [{ ...change, photo: null }],
  };
  await open(ChangesScreen, {
    url: '/?id=nia',
    replies: {
      'profile.changes': { items: [member], next: null },
      'profile.approveChange': undefined,
    },
  });
  screen.getByText('Jun 15, 1995 (age 31)');
  screen.getByText('Jun 15, 1990 (age 36)');
  await press('Approve');
  expect(callsTo('profile.approveChange')).toEqual([{ memberId: 'nia', ...change }]);
});
