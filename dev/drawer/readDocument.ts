import settings from '@settings';
import { connectFirestoreEmulator, doc, getDoc, getFirestore } from 'firebase/firestore/lite';

import { firebaseApp } from '@/services/firebase';

// The Lite SDK obeys the same rules as the app's listeners, and shares none of their cache.
const db = getFirestore(firebaseApp);
const { hostname, port } = new URL(`http://${settings.emulators?.firestore}`);
connectFirestoreEmulator(db, hostname, Number(port));

export const readDocument = async (path: string) => (await getDoc(doc(db, path))).data();
