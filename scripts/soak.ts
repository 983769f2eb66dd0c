import { parseArgs } from 'node:util';
import { wholeNumber } from './lib/options';
import { withTemporaryStack } from './stack/temporary';
import { vitest } from './suite/runners';

export async function main(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      seed: { type: 'string', default: '1' },
      members: { type: 'string', default: '200' },
      steps: { type: 'string', default: '40' },
    },
  });
  const AKOMA_SOAK = JSON.stringify({
    seed: wholeNumber('seed', values.seed, 0, 2 ** 31 - 1),
    members: wholeNumber('members', values.members, 16, 1000),
    steps: wholeNumber('steps', values.steps, 24, 1000),
  });
  const { failed } = await withTemporaryStack({}, ({ env }) =>
    vitest('server', { args: ['test/soak'], env: { ...env, AKOMA_SOAK }, print: console.log }),
  );
  return failed > 0 ? 1 : 0;
}
