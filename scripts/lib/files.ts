import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { defer } from './lifecycle';
import { fromRoot } from './paths';

export const remove = (target: string) => rmSync(target, { recursive: true, force: true });

export function writeJson(file: string, value: unknown) {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, `${JSON.stringify(value, null, 2)}\n`);
  return file;
}

/** A folder that goes when the script ends. By default it is where Metro can see it. */
export function scratchFolder(name: string, parent = fromRoot('.akoma')) {
  mkdirSync(parent, { recursive: true });
  const folder = mkdtempSync(path.join(parent, `${name}-`));
  defer(() => remove(folder));
  return folder;
}
