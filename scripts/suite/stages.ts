import path from 'node:path';
import { buildRelease } from '../bundle/release';
import { scratchFolder } from '../lib/files';
import { Problem } from '../lib/lifecycle';
import { bin, type Env } from '../lib/processes';
import { EXAMPLE_SETTINGS } from '../lib/settings';
import { findRunning } from '../stack/running';
import { withTemporaryStack } from '../stack/temporary';
import { provideChromium } from './chromium';
import { check, jest, playwright, type Run, sum, type Tally, vitest } from './runners';

export interface StageRun extends Run {
  /** Uses this clone's running `npm start`, in place of a stack of the stage's own. */
  attach: boolean;
}

async function onStack(
  { attach, print, app }: StageRun & { app?: boolean },
  work: (env: Env) => Promise<Tally>,
) {
  if (!attach) return withTemporaryStack({ app, print }, ({ env }) => work(env));
  const running = await findRunning();
  if (!running) throw new Problem('--attach needs “npm start” to be running in this folder.');
  return work({ ...running.env, AKOMA_ATTACHED: '1' });
}

/**
 * Tests tagged `@load` run alone, because they saturate the emulators. They run first, because the
 * Firestore emulator keeps the listeners of closed pages, and each one slows every later commit.
 */
async function runBrowserTests(run: Run): Promise<Tally> {
  if (run.args.length > 0) return playwright(run);
  return sum([
    await playwright({ ...run, args: ['--grep=@load', '--output=test-results/load'] }),
    await playwright({ ...run, args: ['--grep-invert=@load', '--output=test-results/default'] }),
  ]);
}

export const STAGES = {
  lint: async ({ print }) =>
    sum([
      await check('the lint rules hold', [bin('eslint'), '--max-warnings=0', '.'], print),
      await check(
        'every file is formatted',
        [bin('prettier'), '--check', '--log-level=warn', '.'],
        print,
      ),
    ]),

  types: ({ print }) => check('the types agree', [bin('tsc'), '--noEmit'], print),

  domain: (run) => vitest('domain', run),

  server: (run) => onStack(run, (env) => vitest('server', { ...run, env })),

  screens: jest,

  bundles: async (run) => {
    const dist = path.join(scratchFolder('bundles'), 'dist');
    await buildRelease(EXAMPLE_SETTINGS, dist, run.print);
    return vitest('release', { ...run, env: { AKOMA_DIST: dist } });
  },

  browser: async (run) => {
    const AKOMA_CHROMIUM = await provideChromium(run.print);
    return onStack({ ...run, app: true }, (env) =>
      runBrowserTests({ ...run, env: { ...env, AKOMA_CHROMIUM } }),
    );
  },
} satisfies Record<string, (run: StageRun) => Promise<Tally>>;

export type StageName = keyof typeof STAGES;

export const isStage = (name: string): name is StageName => Object.hasOwn(STAGES, name);
