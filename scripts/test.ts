import { isStopping, Problem, report } from './lib/lifecycle';
import { requireJava } from './stack/emulators';
import { sum, type Tally } from './suite/runners';
import { isStage, type StageName, type StageRun, STAGES } from './suite/stages';

interface Outcome extends Tally {
  name: StageName;
  seconds: number;
}

async function runStage(name: StageName, run: StageRun): Promise<Outcome> {
  const began = Date.now();
  const tally = await STAGES[name](run).catch((error: unknown) => {
    if (isStopping()) throw error;
    report(error);
    return { passed: 0, failed: 1 };
  });
  return { name, seconds: Math.round((Date.now() - began) / 1000), ...tally };
}

async function inTurn(...names: StageName[]) {
  const outcomes: Outcome[] = [];
  for (const name of names) {
    const print = (line: string) => console.log(`${name.padEnd(7)} │ ${line}`);
    outcomes.push(await runStage(name, { args: [], attach: false, print }));
  }
  return outcomes;
}

/** Two lanes for two cores. The browser tests then have the machine to themselves. */
async function runEverything() {
  requireJava();
  const lanes = await Promise.all([
    inTurn('lint', 'types', 'domain', 'server'),
    inTurn('bundles', 'screens'),
  ]);
  return [...lanes.flat(), ...(await inTurn('browser'))];
}

async function runOnly(name: string, rest: string[]) {
  if (!isStage(name)) {
    throw new Problem(`“${name}” is not a stage: choose from ${Object.keys(STAGES).join(', ')}.`);
  }
  const args = rest.filter((arg) => arg !== '--attach');
  return [await runStage(name, { args, attach: rest.includes('--attach'), print: console.log })];
}

export async function main([stage, ...rest]: string[]) {
  const outcomes = await (stage ? runOnly(stage, rest) : runEverything());
  console.log();
  for (const { name, seconds, passed, failed } of outcomes) {
    const mark = failed > 0 ? '✘' : '✓';
    const duration = `${seconds} s`.padStart(6);
    console.log(`${mark} ${name.padEnd(7)} ${duration}  ${passed} of ${passed + failed}`);
  }
  const total = sum(outcomes);
  console.log(`\n${total.passed} passed, ${total.failed} failed`);
  return total.failed > 0 ? 1 : 0;
}
