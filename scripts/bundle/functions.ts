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
