import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { dismissAllNotificationsAsync } from 'expo-notifications';
import { onAuthStateChanged } from 'firebase/auth';
import { AppState, Text } from 'react-native';
import { HOUR, SECOND } from '@/domain/time';
import { useNow } from '@/hooks/session/useNow';
import { useAppleSignIn } from '@/hooks/signIn/useAppleSignIn';
import { call } from '@/services/api';
import { serverNow } from '@/services/clock';
import { watchDevice } from '@/services/device';
import { auth } from '@/services/firebase';
import { handPushTokenTo } from '@/services/notifications/token';
import { queryClient } from '@/services/queryClient';
import { startSession } from '@/services/session';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { restartNetwork } from './support/firestore';
import { NOW } from './support/now';

// This file runs the real services and mocks the libraries that they call.
jest.unmock('@/services/api');
jest.unmock('@/services/session');

const mockCallable = jest.fn();
const mockRegisterPush = jest.fn();
const mockDeleteDirectory = jest.fn();
jest.mock('firebase/functions', () => ({
  getFunctions: () => null,
  httpsCallableFromURL: () => (request) => mockCallable(request),
}));
jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }));
jest.mock('@/services/firebase', () => ({ auth: { authStateReady: async () => {} } }));
jest.mock('@/services/crashReports', () => ({ reportError: () => {} }));
jest.mock('@provider/push/app', () => ({ provider: { register: () => mockRegisterPush() } }));
jest.mock('expo-apple-authentication', () => ({
  isAvailableAsync: () => new Promise((resolve) => setTimeout(resolve, 100, true)),
}));
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({ dismissAllNotificationsAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'documents', cache: 'cache' },
  Directory: function Directory(...segments) {
    return { exists: true, delete: () => mockDeleteDirectory(segments.join('/')) };
  },
}));

const WIFI = { type: 'wifi', isConnected: true };
const CELLULAR = { type: 'cellular', isConnected: true };
const NO_NETWORK = { type: 'none', isConnected: false };

watchDevice();
startSession();
const [emitNetworkState] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
const [, emitAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;
const [, emitAuthState] = jest.mocked(onAuthStateChanged).mock.lastCall;

const advanceTimers = (durationMs = 0) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const resolveAfter = (delayMs, value?) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));
const createResponse = (body: object = { reply: null }) => ({ data: { now: Date.now(), ...body } });
const getCalledOperations = () => mockCallable.mock.calls.map(([{ name }]) => name);

async function setNetwork(state) {
  emitNetworkState(state);
  await advanceTimers();
}

/** Advances the system time but not the timers, as on a sleeping Android device. */
async function suspendApp(durationMs, state = 'background') {
  act(() => emitAppState(state));
  jest.setSystemTime(Date.now() + durationMs);
  act(() => emitAppState('active'));
  await advanceTimers();
}

async function setCurrentUser(uid) {
  Object.assign(auth, { currentUser: uid && { uid, getIdToken: async () => uid } });
  emitAuthState(auth.currentUser);
  await advanceTimers();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  mockCallable.mockImplementation(async () => createResponse());
  mockRegisterPush.mockResolvedValue('token');
  await setCurrentUser(null);
  await setNetwork(WIFI);
  await suspendApp(0);
  jest.clearAllMocks();
});

describe('the Firestore connection', () => {
  test('restarts when the network type changes', async () => {
    await setNetwork(CELLULAR);
    expect(restartNetwork).toHaveBeenCalledTimes(1);
  });

  test('restarts once after a period offline', async () => {
    await setNetwork(NO_NETWORK);
    await setNetwork(WIFI);
    expect(restartNetwork).toHaveBeenCalledTimes(1);
  });

  test('restarts when the app returns from the background', async () => {
    await suspendApp(HOUR);
    expect(restartNetwork).toHaveBeenCalledTimes(1);
  });

  test('does not restart on a repeated network state', async () => {
    await setNetwork(WIFI);
    expect(restartNetwork).not.toHaveBeenCalled();
  });

  test('does not restart after the inactive state', async () => {
    await suspendApp(SECOND, 'inactive');
    expect(restartNetwork).not.toHaveBeenCalled();
  });
});

describe('returning to the foreground', () => {
  test('refreshes the network state', async () => {
    await setNetwork(NO_NETWORK);
    jest.mocked(NetInfo.refresh).mockImplementationOnce(async () => emitNetworkState(WIFI));
    await suspendApp(HOUR);
    expect(useConnection.getState().online).toBe(true);
  });

  test('resets `reachable` after a failed call', async () => {
    mockCallable.mockRejectedValueOnce(new Error('Connection reset'));
    await expect(call('members.ping', {})).rejects.toMatchObject({ code: 'unreachable' });
    await suspendApp(HOUR);
    expect(useConnection.getState().reachable).toBe(true);
  });

  test('updates `useNow`', async () => {
    const { result } = renderHook(() => useNow());
    await suspendApp(8 * HOUR);
    expect(result.current).toBe(NOW + 8 * HOUR);
  });

  test('ignores the timestamp of a response sent before the suspension', async () => {
    mockCallable.mockImplementationOnce(() => resolveAfter(SECOND, createResponse()));
    void call('members.ping', {});
    await advanceTimers();
    await suspendApp(8 * HOUR);
    await advanceTimers(SECOND);
    expect(serverNow()).toBe(NOW + 8 * HOUR + SECOND);
  });

  test('retries a push registration that lacked permission', async () => {
    await setCurrentUser('imani');
    mockRegisterPush.mockRejectedValueOnce(new Error('Permission denied'));
    handPushTokenTo('imani');
    await advanceTimers();
    await suspendApp(SECOND, 'inactive');
    expect(getCalledOperations()).toEqual(['notifications.register']);
  });
});

describe('signing out', () => {
  beforeEach(() => setCurrentUser('imani'));

  test('deletes the outbox, export and encoded photo directories', async () => {
    await setCurrentUser(null);
    expect(mockDeleteDirectory.mock.calls.flat()).toEqual([
      'documents/account',
      'cache/account',
      'cache/ImageManipulator',
    ]);
  });

  test('dismisses delivered notifications', async () => {
    await setCurrentUser(null);
    expect(dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });

  test('unregisters the push token when a registration never settles', async () => {
    await AsyncStorage.setItem('pushToken', 'token');
    mockRegisterPush.mockReturnValueOnce(new Promise(() => {}));
    handPushTokenTo('imani');
    handPushTokenTo(null);
    await advanceTimers(15 * SECOND);
    expect(getCalledOperations()).toEqual(['notifications.unregister']);
  });

  test('keeps Apple sign-in available when the query cache is cleared late', async () => {
    const Welcome = () => <Text>{useAppleSignIn().available ? 'Apple' : 'Phone only'}</Text>;
    const App = () => (useSession(({ userId }) => userId) ? null : <Welcome />);
    render(
      <QueryClientProvider client={queryClient}>
        <App />
      </QueryClientProvider>,
    );
    jest.mocked(dismissAllNotificationsAsync).mockImplementationOnce(() => resolveAfter(50));
    await setCurrentUser(null);
    await advanceTimers(SECOND);
    expect(screen.getByText('Apple')).toBeOnTheScreen();
  });
});

describe('a call that is pending during an account switch', () => {
  /** Resolves to the call's reply, or to its error code. */
  async function callAcrossSwitch(responseBody) {
    await setCurrentUser('imani');
    mockCallable.mockImplementationOnce(() => resolveAfter(SECOND, createResponse(responseBody)));
    const result = call('members.ping', {}).catch(({ code }) => code);
    await advanceTimers();
    await setCurrentUser('julian');
    await advanceTimers(SECOND);
    return result;
  }

  test('rejects with `signedOut`', async () => {
    expect(await callAcrossSwitch({ reply: null })).toBe('signedOut');
  });

  test('is not retried as the new account', async () => {
    await callAcrossSwitch({ refusal: { code: 'busy' } });
    expect(mockCallable).toHaveBeenCalledTimes(1);
  });
});

test('sign-in completes when the device’s storage is full', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('No space left on device'));
  await setCurrentUser('imani');
  expect(useSession.getState().userId).toBe('imani');
});
