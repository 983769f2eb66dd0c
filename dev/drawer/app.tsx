import AsyncStorage from '@react-native-async-storage/async-storage';
import { lazy, Suspense, useEffect, useState } from 'react';

import { useSession } from '@/store/session';

import { CodeToasts } from './CodeToasts';
import { Handle } from './Handle';
import { DRAWER_HIDDEN_KEY } from './hidden';
import { useProviderSheet } from './sheets';
import { useMissedCreations } from './useMissedCreations';

const Drawer = lazy(async () => ({ default: (await import('./Drawer')).Drawer }));

function DevTools() {
  const [open, setOpen] = useState(false);
  const signedOut = useSession(({ userId }) => userId === null);
  return (
    <>
      <Handle onPress={() => setOpen(true)} />
      {signedOut && !open && <CodeToasts />}
      <Suspense>{open && <Drawer close={() => setOpen(false)} />}</Suspense>
    </>
  );
}

function DevOverlay() {
  const [shown, setShown] = useState(false);
  const sheet = useProviderSheet((state) => state.sheet);
  useMissedCreations();
  useEffect(() => {
    void AsyncStorage.getItem(DRAWER_HIDDEN_KEY).then((hidden) => setShown(!hidden));
  }, []);
  return (
    <>
      {shown && <DevTools />}
      {sheet}
    </>
  );
}

export const provider = DevOverlay;
