import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { context } from 'esbuild';
import project from '@/package.json';
import { writeJson } from '../lib/files';
import { Problem } from '../lib/lifecycle';
import { ROOT } from '../lib/paths';
import { moduleAliases } from '../lib/settings';
import { packCities } from './cities';

// Firebase's runtime loads its own two packages.
const INSTALLED = ['firebase-admin', 'firebase-functions'] as const;

// V8 lets garbage pile up in proportion to these limits, which otherwise follow the host's memory.
const HEAP_LIMITS = '--max-old-space-size=256 --max-semi-space-size=8';

interface Options {
  settingsFile: string;
  folder: string;
  watch?: boolean;
}

/** Writes the package that the emulator runs and that `firebase deploy` uploads. */
export async function bundleFunctions({ settingsFile, folder, watch }: Options) {
  writeJson(path.join(folder, 'package.json'), {
    name: 'akoma-functions',
    version: project.version,
    private: true,
    main: 'index.js',
    engines: project.engines,
    dependencies: Object.fromEntries(INSTALLED.map((name) => [name, project.dependencies[name]])),
  });
  writeFileSync(path.join(folder, '.env'), `NODE_OPTIONS="${HEAP_LIMITS}"\n`);
  const bundler = await context({
    absWorkingDir: ROOT,
    entryPoints: ['functions/index.ts'],
    outfile: path.join(folder, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    alias: moduleAliases(settingsFile),
    external: [...INSTALLED],
    plugins: [await packCities(folder)],
    logLevel: 'warning',
  });
  await bundler.rebuild().catch(() => {
    throw new Problem('The Cloud Functions do not compile: mend the error above.');
  });
  await (watch ? bundler.watch() : bundler.dispose());
}
