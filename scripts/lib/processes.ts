import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { defer, fail, isStopping, Problem } from './lifecycle';
import { fromRoot, ROOT } from './paths';

export type Command = [program: string, ...args: string[]];
export type Env = Record<string, string | undefined>;
export type Print = (line: string) => void;

interface Options {
  env?: Env;
  cwd?: string;
  print?: Print;
}

const GRACE_MS = 20_000;
const START_LIMIT_MS = 600_000;

const OFFLINE = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', METADATA_SERVER_DETECTION: 'none' };

export const bin = (name: string) => fromRoot('node_modules/.bin', name);

export const findOnPath = (name: string) =>
  process.env.PATH?.split(path.delimiter)
    .map((folder) => path.join(folder, name))
    .find(existsSync);

/** Signals a process group once its pipe closes, which also happens if this script is killed. */
const tripwire = (signal: 'TERM' | 'KILL', group: number) =>
  spawn('/bin/sh', ['-c', `read _; kill -s ${signal} -- -${group}`], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  }).stdin;

/** Each child leads a group of its own, so Ctrl-C reaches only this script, which stops them in order. */
function launch([program, ...args]: Command, { env, cwd = ROOT, print = console.log }: Options) {
  if (isStopping()) throw new Problem('Stopped.');
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...OFFLINE, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const { pid } = child;
  if (!pid) throw new Problem(`${program} could not be started.`);
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) =>
      print(process.stdout.isTTY ? line : stripVTControlCharacters(line)),
    );
  }

  const terminate = tripwire('TERM', pid);
  child.on('exit', () => terminate.end());
  const closed = new Promise<boolean>((resolve) =>
    child.on('close', (code) => resolve(code === 0)),
  );
  const stop = defer(async () => {
    terminate.end();
    const lastResort = setTimeout(() => tripwire('KILL', pid).end(), GRACE_MS);
    await closed;
    clearTimeout(lastResort);
  });
  return { closed, stop };
}

/** Runs a command to its end, and tells whether it succeeded. */
export const run = (command: Command, options: Options = {}) => launch(command, options).closed;

interface Service extends Options {
  name: string;
  command: Command;
  isReady: () => boolean | Promise<boolean>;
}

/** Starts a server and waits for it. If it dies, the script ends. Gives the way to stop it. */
export async function startService({ name, command, isReady, ...options }: Service) {
  const { closed, stop } = launch(command, options);
  let wanted = true;
  let alive = true;
  const died = new Problem(`${name} stopped unexpectedly: see the output above.`);
  closed.then(() => {
    alive = false;
  });

  const deadline = Date.now() + START_LIMIT_MS;
  while (!(await isReady())) {
    if (!alive) throw died;
    if (Date.now() > deadline)
      throw new Problem(`${name} did not start in time: see the output above.`);
    await sleep(200);
  }
  closed.then(() => {
    if (wanted) fail(died);
  });
  return () => {
    wanted = false;
    return stop();
  };
}

export async function answers(url: string) {
  try {
    const response = await fetch(url);
    await response.arrayBuffer();
    return response.ok;
  } catch {
    return false;
  }
}
