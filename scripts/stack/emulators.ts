import { spawnSync } from 'node:child_process';
import { appendFileSync, existsSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import deployed from '@/firebase.json';
import { bundleFunctions } from '../bundle/functions';
import { scratchFolder, writeJson } from '../lib/files';
import { defer, Problem } from '../lib/lifecycle';
import { fromRoot } from '../lib/paths';
import { type Command, findOnPath, type Print, startService } from '../lib/processes';
import { LOOPBACK } from './ports';
import { type Profile, PROJECT_ID } from './profile';

const SAVED = 'emulators';

export function requireJava() {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Problem(
      'The Firestore emulator needs Java: install version 17 or later and try again.',
    );
  }
}

function firebaseCli(): Command {
  const installed = findOnPath('firebase');
  return installed ? [installed] : ['npx', '--yes', 'firebase-tools@14.27.0'];
}

function writeConfig({ folder, file, host, ports }: Profile, functionsFolder: string) {
  return writeJson(file('firebase.json'), {
    firestore: { rules: fromRoot(deployed.firestore.rules) },
    functions: { ...deployed.functions, source: path.relative(folder, functionsFolder) },
    emulators: {
      ...deployed.emulators,
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK, port: ports.emulatorHub },
      logging: { host: LOOPBACK, port: ports.logging },
      eventarc: { host: LOOPBACK, port: ports.eventarc },
      tasks: { host: LOOPBACK, port: ports.tasks },
    },
  });
}

async function prepareFunctions({ env }: Profile, folder: string, watch: boolean) {
  await bundleFunctions({ settingsFile: env.AKOMA_SETTINGS, folder, watch });
  symlinkSync(fromRoot('node_modules'), path.join(folder, 'node_modules'));
  writeFileSync(
    path.join(folder, '.secret.local'),
    `AKOMA_SECRET=${env.AKOMA_SECRET}\nAPPLE_SIGN_IN=${env.APPLE_SIGN_IN}\n`,
  );
}

const ROUTINE = [
  '"severity":"DEBUG"',
  '"node" version',
  'CLI MOTD',
  'Emulator UI',
  'Env variable override',
  'not currently authenticated',
  'will drop support for Java',
];

/** What the functions log, and the emulators' own errors. The rest is only in the log file. */
const isWorthShowing = (line: string) =>
  /^(>|⚠|⬢|Error)/.test(line) && !ROUTINE.some((notice) => line.includes(notice));

export type FunctionsMode = 'watched' | 'built' | 'none';

export async function startEmulators(profile: Profile, functions: FunctionsMode, print: Print) {
  // Not under .akoma/, because the emulator does not watch a path with a dot-folder in it.
  const temp = scratchFolder('akoma', tmpdir());
  const functionsFolder = path.join(temp, 'functions');
  if (functions !== 'none')
    await prepareFunctions(profile, functionsFolder, functions === 'watched');

  const logFile = profile.file('emulators.log');
  writeFileSync(logFile, '');
  let ready = false;
  const starting = startService({
    name: 'The Firebase emulators',
    command: [
      ...firebaseCli(),
      'emulators:start',
      `--project=${PROJECT_ID}`,
      `--config=${writeConfig(profile, functionsFolder)}`,
      `--only=auth,firestore${functions === 'none' ? '' : ',functions'}`,
      ...(existsSync(profile.file(SAVED)) ? [`--import=${profile.file(SAVED)}`] : []),
    ],
    cwd: profile.folder,
    env: {
      ...profile.env,
      // The emulators find each other by a file here, named after the project alone.
      TMPDIR: temp,
      JAVA_TOOL_OPTIONS: `-Xms64m -Xmx1g -XX:+UseSerialGC ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
      // Otherwise the functions are listed through a random port, open on every interface.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Each concurrent request starts a process. The default limit of 50 can stall two cores.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
      NO_UPDATE_NOTIFIER: '1',
    },
    isReady: () => ready,
    print: (styled) => {
      const line = stripVTControlCharacters(styled);
      appendFileSync(logFile, `${line}\n`);
      ready ||= line.includes('All emulators ready');
      if (isWorthShowing(line)) print(line);
    },
  });
  // Stopped while it is starting, the Firebase CLI leaves Java running.
  defer(() => Promise.allSettled([starting]));
  return starting;
}

export async function saveEmulatorData({ env, file }: Profile) {
  const response = await fetch(`http://${env.FIREBASE_EMULATOR_HUB}/_admin/export`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ path: file(SAVED), initiatedBy: 'akoma' }),
  }).catch(() => undefined);
  if (!response?.ok) throw new Problem('The latest changes to the local data could not be saved.');
}
