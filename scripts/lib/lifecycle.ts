import { constants } from 'node:os';

/** Something that the person at the terminal can mend. It is printed without a stack trace. */
export class Problem extends Error {}

type Cleanup = () => unknown;

const cleanups: Cleanup[] = [];
let stopping = false;

export const isStopping = () => stopping;

/** Undoes something when the script ends, newest first. Call the result to undo it sooner. */
export function defer(cleanup: Cleanup) {
  let done: Promise<unknown> | undefined;
  const once = () => (done ??= Promise.resolve().then(cleanup));
  cleanups.push(once);
  return once;
}

export function report(error: unknown) {
  const isBadArgument =
    error instanceof TypeError && 'code' in error && `${error.code}`.startsWith('ERR_PARSE_ARGS');
  console.error(error instanceof Problem || isBadArgument ? error.message : error);
}

async function exit(code: number) {
  if (stopping) return;
  stopping = true;
  while (cleanups.length > 0) await Promise.resolve(cleanups.pop()?.()).catch(report);
  process.exit(code);
}

export function fail(error: unknown) {
  if (!stopping) report(error);
  return exit(1);
}

export async function runScript(main: () => Promise<number | void>) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    process.on(signal, () => {
      if (!stopping) console.log('\nStopping…');
      exit(128 + constants.signals[signal]);
    });
  }
  // A closed terminal or pipe must not cut the cleanup short.
  process.on('uncaughtException', fail);
  try {
    await exit((await main()) ?? 0);
  } catch (error) {
    await fail(error);
  }
}
