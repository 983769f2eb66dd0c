import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import appConfig from '@/app.json';
import { DEV_PROVIDERS } from '@/dev/providers';
import type { Settings } from '@/domain/settings';
import { writeJson } from '../lib/files';
import { fromRoot } from '../lib/paths';
import { moduleAliases } from '../lib/settings';
import { LOOPBACK, networkAddress, type Ports } from './ports';

/** Firebase never contacts a real service for a project whose id starts with "demo-". */
export const PROJECT_ID = 'demo-akoma';

export const listeningHost = (phone: boolean) => (phone ? '0.0.0.0' : LOOPBACK);

function keptSecret(file: string) {
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(file, 'utf8');
}

/** Lets code that tsx runs import `@settings` and the providers, as a bundle does. */
function tsconfigFor(settingsFile: string) {
  const aliases = Object.entries({ ...moduleAliases(settingsFile), '@/*': fromRoot('*') });
  const paths = Object.fromEntries(aliases.map(([name, target]) => [name, [target]]));
  return { extends: fromRoot('tsconfig.json'), compilerOptions: { paths } };
}

/** Writes into `folder` all that one local copy of Akoma needs to know about itself. */
export function createProfile(folder: string, ports: Ports, phone = false) {
  const file = (name: string) => path.join(folder, name);
  const host = listeningHost(phone);
  const address = phone ? networkAddress() : LOOPBACK;
  const hubUrl = `http://${address}:${ports.hub}`;
  const settings: Settings = {
    firebase: { apiKey: 'local', projectId: PROJECT_ID },
    apiUrl: `http://${address}:${ports.functions}/${PROJECT_ID}/us-central1/api`,
    emulators: { auth: `${address}:${ports.auth}`, firestore: `${address}:${ports.firestore}` },
    bundleId: appConfig.expo.ios.bundleIdentifier,
    appleWeb: { servicesId: 'app.akoma.web', returnUrl: `http://localhost:${ports.app}` },
    operator: { name: 'Akoma', email: 'members@akoma.example' },
    providers: DEV_PROVIDERS,
    providerOptions: { hubUrl },
  };
  const settingsFile = writeJson(file('settings.json'), settings);
  mkdirSync(file('data'), { recursive: true });

  const env = {
    AKOMA_SETTINGS: settingsFile,
    AKOMA_SECRET: keptSecret(file('secret')),
    AKOMA_DATA_DIR: file('data'),
    AKOMA_APP_URL: `http://${phone ? address : 'localhost'}:${ports.app}`,
    AKOMA_HUB_URL: hubUrl,
    AKOMA_HUB_HOST: host,
    AKOMA_HUB_PORT: String(ports.hub),
    APPLE_SIGN_IN: '{}',
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    FIREBASE_EMULATOR_HUB: `${LOOPBACK}:${ports.emulatorHub}`,
    TSX_TSCONFIG_PATH: writeJson(file('tsconfig.json'), tsconfigFor(settingsFile)),
  };
  return { folder, file, host, address, ports, settings, env };
}

export type Profile = ReturnType<typeof createProfile>;
