import { exportApp } from '../bundle/app';
import { scratchFolder } from '../lib/files';
import type { Print } from '../lib/processes';
import { serveExport } from './app';
import { type BackendOptions, startBackend } from './backend';
import { requireJava } from './emulators';
import { freePorts } from './ports';
import { createProfile, type Profile } from './profile';

interface Options extends Omit<BackendOptions, 'functions'> {
  /** Also serves a production web build, and the Functions emulator that it calls. */
  app?: boolean;
}

async function exportAndServe({ env, file, ports }: Profile, print?: Print) {
  const folder = file('web');
  await exportApp({ platform: 'web', settingsFile: env.AKOMA_SETTINGS, folder, print });
  return serveExport(folder, ports.app);
}

/** Runs `work` against a copy of Akoma with ports and data of its own. */
export async function withTemporaryStack<Result>(
  { app, ...backend }: Options,
  work: (profile: Profile) => Promise<Result>,
) {
  requireJava();
  const profile = createProfile(scratchFolder('stack'), await freePorts());
  const [stopBackend, stopApp] = await Promise.all([
    startBackend(profile, { ...backend, functions: app ? 'built' : 'none' }),
    app ? exportAndServe(profile, backend.print) : undefined,
  ]);
  try {
    return await work(profile);
  } finally {
    await stopApp?.();
    await stopBackend();
  }
}
