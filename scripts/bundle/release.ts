import { copyFileSync, mkdirSync, readdirSync, renameSync } from 'node:fs';
import path from 'node:path';
import { remove, scratchFolder } from '../lib/files';
import type { Print } from '../lib/processes';
import { exportApp, PLATFORMS } from './app';
import { bundleFunctions } from './functions';

/** The maps are for Sentry, so they leave the folder that is published. */
function moveSourceMaps(from: string, to: string) {
  mkdirSync(to, { recursive: true });
  for (const file of readdirSync(from, { recursive: true, encoding: 'utf8' })) {
    if (file.endsWith('.map'))
      renameSync(path.join(from, file), path.join(to, path.basename(file)));
  }
}

export async function buildRelease(chosenSettings: string, dist: string, print: Print) {
  // Metro reads nothing from outside the project.
  const settingsFile = path.join(scratchFolder('release'), 'settings.json');
  copyFileSync(chosenSettings, settingsFile);

  remove(dist);
  await bundleFunctions({ settingsFile, folder: path.join(dist, 'functions') });
  for (const platform of PLATFORMS) {
    const folder = path.join(dist, platform);
    await exportApp({ platform, settingsFile, folder, sourceMaps: true, print });
    moveSourceMaps(folder, path.join(dist, 'source-maps', platform));
  }
}
