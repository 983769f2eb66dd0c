import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { scratchFolder } from '../lib/files';
import { bin, type Command, type Env, type Print, run } from '../lib/processes';

export interface Tally {
  passed: number;
  failed: number;
}

export interface Run {
  /** Passed on to the runner: file names, a filter by title. */
  args: string[];
  env?: Env;
  print: Print;
}

export const sum = (tallies: Tally[]): Tally => ({
  passed: tallies.reduce((total, { passed }) => total + passed, 0),
  failed: tallies.reduce((total, { failed }) => total + failed, 0),
});

/** A command that counts as one test. */
export async function check(title: string, command: Command, print: Print): Promise<Tally> {
  const ok = await run(command, { print });
  print(`${ok ? '✓' : '✘'} ${title}`);
  return { passed: Number(ok), failed: Number(!ok) };
}

const newReportFile = () => path.join(scratchFolder('report'), 'report.json');

/** A runner that fails outside any test, as on a file that does not load, counts as a failure. */
function tally<Report>(ok: boolean, file: string, read: (report: Report) => Tally): Tally {
  const { passed, failed } = existsSync(file)
    ? read(JSON.parse(readFileSync(file, 'utf8')))
    : sum([]);
  return { passed, failed: ok ? failed : Math.max(failed, 1) };
}

const readJestReport = (report: { numPassedTests: number; numFailedTests: number }) => ({
  passed: report.numPassedTests,
  failed: report.numFailedTests,
});

const readPlaywrightReport = ({ stats }: { stats: { expected: number; unexpected: number } }) => ({
  passed: stats.expected,
  failed: stats.unexpected,
});

/** An empty stage passes, but a filter that matches nothing is a mistake. */
const orEverything = (args: string[], allowEmpty: string) =>
  args.length > 0 ? args : [allowEmpty];

export async function vitest(project: string, { args, env, print }: Run) {
  const report = newReportFile();
  const ok = await run(
    [
      bin('vitest'),
      'run',
      `--project=${project}`,
      '--reporter=verbose',
      '--reporter=json',
      `--outputFile.json=${report}`,
      ...orEverything(args, '--passWithNoTests'),
    ],
    { env, print },
  );
  return tally(ok, report, readJestReport);
}

export async function jest({ args, print }: Run) {
  const report = newReportFile();
  const ok = await run(
    [
      bin('jest'),
      '--verbose',
      '--json',
      `--outputFile=${report}`,
      ...orEverything(args, '--passWithNoTests'),
    ],
    { print },
  );
  return tally(ok, report, readJestReport);
}

export async function playwright({ args, env, print }: Run) {
  const report = newReportFile();
  const ok = await run(
    [
      bin('playwright'),
      'test',
      '--reporter=list,json',
      ...orEverything(args, '--pass-with-no-tests'),
    ],
    { env: { ...env, PLAYWRIGHT_JSON_OUTPUT_FILE: report }, print },
  );
  return tally(ok, report, readPlaywrightReport);
}
