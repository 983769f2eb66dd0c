import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { useConnection } from '@/store/connection';
import { useSession } from '@/store/session';
import { reportError } from './crashReports';
import { loadFirestore } from './documents';
import { handPushTokenTo } from './notifications/token';
import { reconnect } from './reconnect';

/** A phone drops the app's connections when its network changes, and when it suspends the app. */
function restartConnections(): void {
  // The Firestore SDK detects both events only in a browser. On a phone it waits for its backoff.
  if (Platform.OS === 'web' || !useConnection.getState().online) return;
  loadFirestore()
    .then(({ restartNetwork }) => restartNetwork())
    .catch(reportError);
  // An interrupted call sets `reachable` to false, and only a response resets it.
  reconnect();
}

function watchNetwork(): void {
  let previousType: string | undefined;
  // NetInfo's reachability probe requests a third-party host. `call` tracks reachability instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected, type }) => {
    const online = isConnected !== false;
    const currentType = online ? type : 'none';
    useConnection.setState({ online });
    // Must precede `setOnline`, which resumes paused reads that a later restart would fail.
    if (previousType && currentType !== previousType) restartConnections();
    previousType = currentType;
    onlineManager.setOnline(online);
  });
}

function watchAppState(): void {
  let wasInBackground = false;
  AppState.addEventListener('change', (state) => {
    if (state === 'background') wasInBackground = true;
    if (state === 'active') {
      // iOS sends no network events to an app in the background.
      void NetInfo.refresh();
      if (wasInBackground) restartConnections();
      wasInBackground = false;
      // The notification permission may have been granted in the system prompt or in Settings.
      const { userId } = useSession.getState();
      if (userId !== undefined) handPushTokenTo(userId);
    }
    focusManager.setFocused(state === 'active');
  });
}

/** Subscribes to network and app state changes. Call it once at startup. */
export function watchDevice(): void {
  watchNetwork();
  watchAppState();
}
