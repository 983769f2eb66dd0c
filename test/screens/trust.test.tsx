import { fireEvent, screen } from '@testing-library/react-native';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { Share } from 'react-native';
import { EnterInvitationScreen } from '@/screens/joining/EnterInvitationScreen';
import { InvitationsScreen } from '@/screens/member/InvitationsScreen';
import { SelfiesScreen } from '@/screens/console/SelfiesScreen';
import { SelfieScreen } from '@/screens/profile/SelfieScreen';
import { refuse } from '@/domain/errors';
import type { SelfieCheck } from '@/domain/selfie/check';
import { DAY, MINUTE, SECOND } from '@/domain/time';
import { callsTo } from './support/api';
import { advance, renderScreen } from './support/renderScreen';
import { NOW, sampleProfile } from './support/samples';

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: async () => null,
}));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openSettings: jest.fn(),
}));
jest.mock('@/services/photos/encode', () => ({ encodeJpeg: async (uri: string) => ({ uri }) }));

const selfie: SelfieCheck = {
  pose: 'ear',
  drawnAt: NOW,
  earlierDraws: [],
  photoKey: null,
  refusal: null,
};
const allowCamera = (granted: boolean) =>
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted });

async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advance(SECOND);
}

test('a denied camera leads to Settings, and costs no pose', async () => {
  allowCamera(false);
  await renderScreen(SelfieScreen, { replies: { 'selfie.start': undefined } });
  await press('Show my pose');
  screen.getByText('Akoma can’t use your camera');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(callsTo('selfie.start')).toEqual([]);
  allowCamera(true);
  await press('Show my pose');
  expect(callsTo('selfie.start')).toEqual([{}]);
});

test('a selfie from the front camera outlasts a failed send, until its pose expires', async () => {
  allowCamera(true);
  (launchCameraAsync as jest.Mock).mockResolvedValue({ assets: [{ uri: 'file:///selfie.jpg' }] });
  await renderScreen(SelfieScreen, {
    user: { selfie },
    replies: { 'selfie.send': () => refuse('unreachable') },
  });
  await press('Open the camera');
  expect(launchCameraAsync).toHaveBeenCalledWith({ cameraType: 'front' });
  await press('Send to the committee');
  await press('Send to the committee');
  expect(callsTo('selfie.send')).toHaveLength(2);
  jest.setSystemTime(NOW + 15 * MINUTE);
  await advance(MINUTE);
  screen.getByText('That pose has expired');
});

test('the console verifies the photos that it showed', async () => {
  const [sent, shown] = [
    { key: 'sent', url: 'memory:sent' },
    { key: 'shown', url: 'memory:shown' },
  ];
  const check = { id: 'nia', status: 'waitlisted', since: NOW, pose: 'ear', selfie: sent } as const;
  const items = [{ ...sampleProfile(), ...check, photos: [shown] }];
  await renderScreen(SelfiesScreen, {
    user: { role: 'reviewer' },
    route: 'console/selfies',
    url: '/console/selfies?id=nia',
    replies: { 'selfie.queue': { items, next: null }, 'selfie.approve': undefined },
  });
  await screen.findByText('Point to your ear');
  await advance(SECOND);
  await press(/^Verify/);
  expect(callsTo('selfie.approve')).toEqual([{ userId: 'nia', key: 'sent', photoKeys: ['shown'] }]);
});

test('an invitation goes to the share sheet, and a blank one is not sent', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const items = [
    { code: '7KQM2XW9', forName: 'Simone', words: '', createdAt: NOW, expiresAt: NOW + DAY },
  ];
  await renderScreen(InvitationsScreen, {
    replies: { 'vouching.mine': { month: '2027-01', left: 2, items } },
  });
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: expect.stringMatching(/^Simone, .* 7KQM-2XW9 /) });
  screen.getByText('A fresh 3 on February 1');
  await press('Write an invitation');
  await press('Create the invitation');
  screen.getByText('Tell us who it’s for.');
  expect(callsTo('vouching.invite')).toEqual([]);
});

test('a refused code stays in its field, with the reason', async () => {
  await renderScreen(EnterInvitationScreen, {
    user: { status: 'waitlisted' },
    replies: { 'vouching.redeem': () => refuse('invitationUsed') },
  });
  fireEvent.changeText(await screen.findByPlaceholderText('7KQM-2XW9'), '5k0m 2x19');
  await press('Add to my application');
  screen.getByText(/^That invitation has already been used/);
  screen.getByDisplayValue('5k0m 2x19');
});
