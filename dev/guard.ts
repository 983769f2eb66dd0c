import { env as variables } from 'node:process';

// Every server half imports this, so a deploy that names a local provider fails as it loads.
const { GCLOUD_PROJECT, FUNCTIONS_EMULATOR, FIRESTORE_EMULATOR_HOST } = variables;

if (!GCLOUD_PROJECT?.startsWith('demo-') || !(FUNCTIONS_EMULATOR || FIRESTORE_EMULATOR_HOST)) {
  throw new Error('The local providers run only against the Firebase emulators.');
}

/** Call it late: the emulator first loads the functions without the variables of `npm start`. */
export function env(name: string): string {
  const value = variables[name];
  if (!value) throw new Error(`${name} is not set. Run this through npm start or npm test.`);
  return value;
}
