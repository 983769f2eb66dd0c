import { Problem } from '../lib/lifecycle';
import { answers, type Print, startService } from '../lib/processes';
import { type FunctionsMode, startEmulators } from './emulators';
import { LOOPBACK } from './ports';
import type { Profile } from './profile';

export interface BackendOptions {
  functions: FunctionsMode;
  /** Loads the demo community if the database is empty. */
  community?: boolean;
  print?: Print;
}

/** Starts a worker, so that the first real call does not wait for one. */
async function wakeApi({ settings }: Profile) {
  const response = await fetch(settings.apiUrl, { method: 'OPTIONS' });
  if (!response.ok) throw new Problem('The Cloud Functions did not load: see the error above.');
}

/** Starts the emulators and then the hub of dev/. Gives the way to stop them. */
export async function startBackend(
  profile: Profile,
  { functions, community, print = console.log }: BackendOptions,
) {
  const stopEmulators = await startEmulators(profile, functions, print);
  const [stopHub] = await Promise.all([
    startService({
      name: 'The dev hub',
      command: [
        process.execPath,
        '--import=tsx',
        'dev/hub/main.ts',
        ...(community ? ['--community'] : []),
      ],
      // Otherwise glibc keeps the 200 MB that converting the demo's portraits takes.
      env: { ...profile.env, MALLOC_MMAP_THRESHOLD_: '131072' },
      isReady: () => answers(`http://${LOOPBACK}:${profile.ports.hub}/health`),
      print,
    }),
    functions !== 'none' && wakeApi(profile),
  ]);
  return async () => {
    await stopHub();
    await stopEmulators();
  };
}
