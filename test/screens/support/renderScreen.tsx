import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { act, renderRouter } from 'expo-router/testing-library';
import { isValidElement, type ComponentType, type ReactElement } from 'react';
import { useConfirmation } from '@/components/ui/confirm';
import { useToast } from '@/components/ui/toast';
import { UiProvider } from '@/components/ui/UiProvider';
import type { Tier } from '@/domain/billing/entitlement';
import type { User } from '@/domain/member/user';
import { MeContext, useAccount } from '@/hooks/session/useMe';
import { queryClient } from '@/services/queryClient';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { resetApi, setReplies, type Replies } from './api';
import { resetFirestore, write, type Documents } from './firestore';
import { MY_ID, sampleEntitlement, sampleProfile, sampleUser } from './samples';

interface Scene {
  replies?: Replies;
  documents?: Documents;
  /** Changes to the signed-in member, or null for nobody. */
  user?: Partial<User> | null;
  tier?: Tier;
  /** The screen's route and the address to open, such as `chat/[id]` and `/chat/7`. */
  route?: string;
  url?: string;
}

beforeEach(async () => {
  jest.clearAllMocks();
  resetApi();
  resetFirestore();
  queryClient.clear();
  useSession.setState({ userId: null });
  useToast.setState({}, true);
  useConfirmation.setState({}, true);
  connect(true);
  await AsyncStorage.clear();
});

function connect(online: boolean) {
  useConnection.setState({ online });
  onlineManager.setOnline(online);
}

function Routes() {
  const { me } = useAccount();
  const signedIn = useSession(({ userId }) => Boolean(userId));
  return (
    <MeContext value={me}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => (signedIn && !me ? <></> : children)}
      />
    </MeContext>
  );
}

function Layout() {
  return (
    <QueryClientProvider client={queryClient}>
      <UiProvider>
        <Routes />
      </UiProvider>
    </QueryClientProvider>
  );
}

/** Moves the fake clock on, and lets whatever is due finish. */
export const advance = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Changes documents as the server would, so that their listeners hear of it. */
export async function setDocuments(changes: Documents) {
  act(() => write(changes));
  await advance();
}

export async function setOnline(online: boolean) {
  act(() => connect(online));
  await advance();
}

/** Renders in the app's providers, on a fake clock. Every other route is an empty screen. */
export async function renderScreen(subject: ComponentType | ReactElement, scene: Scene = {}) {
  const { replies = {}, documents = {}, user, tier = 'free', route = 'index' } = scene;
  jest.useFakeTimers();
  setReplies(replies);
  if (user !== null) {
    write({
      [`users/${MY_ID}`]: sampleUser({ tier, ...user }),
      [`profiles/${MY_ID}`]: sampleProfile(),
      [`entitlements/${MY_ID}`]: tier === 'free' ? null : sampleEntitlement(tier),
    });
    useSession.setState({ userId: MY_ID });
  }
  write(documents);

  const Subject = isValidElement(subject) ? () => subject : subject;
  const view = renderRouter(
    { _layout: Layout, '[...elsewhere]': () => null, [route]: () => <Subject /> },
    { initialUrl: scene.url ?? (route === 'index' ? '/' : `/${route}`) },
  );
  // First the account arrives, then what the screen asks for.
  await advance();
  await advance();
  return view;
}
