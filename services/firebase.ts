import settings from '@settings';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { persistence } from './authPersistence';

export const firebaseApp = initializeApp(settings.firebase);
export const auth = initializeAuth(firebaseApp, { persistence });

if (settings.emulators)
  connectAuthEmulator(auth, `http://${settings.emulators.auth}`, { disableWarnings: true });
