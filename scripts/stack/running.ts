import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { remove, writeJson } from '../lib/files';
import { defer } from '../lib/lifecycle';
import { fromRoot } from '../lib/paths';
import { firstTaken } from './ports';
import type { Profile } from './profile';

export const DEV_FOLDER = fromRoot('.akoma/dev');
const NOTE = path.join(DEV_FOLDER, 'running.json');

type Running = Pick<Profile, 'env' | 'ports'>;

export function noteRunning({ env, ports }: Running) {
  writeJson(NOTE, { env, ports });
  defer(() => remove(NOTE));
}

/** This clone's `npm start`, if it is up. A note whose ports are free was left by a crash. */
export async function findRunning() {
  if (!existsSync(NOTE)) return undefined;
  const running: Running = JSON.parse(readFileSync(NOTE, 'utf8'));
  return (await firstTaken(running.ports)) ? running : undefined;
}
