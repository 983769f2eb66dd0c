import { Problem } from '../lib/lifecycle';
import { bin, type Print, run } from '../lib/processes';

export const PLATFORMS = ['web', 'ios', 'android'] as const;

// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

interface Options {
  platform: (typeof PLATFORMS)[number];
  settingsFile: string;
  folder: string;
  sourceMaps?: boolean;
  print?: Print;
}

export async function exportApp({
  platform,
  settingsFile,
  folder,
  sourceMaps,
  print = console.log,
}: Options) {
  print(`Bundling for ${platform}…`);
  const output: string[] = [];
  const exported = await run(
    [
      bin('expo'),
      'export',
      `--platform=${platform}`,
      `--output-dir=${folder}`,
      '--max-workers=2',
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
      ...(sourceMaps ? ['--source-maps'] : []),
    ],
    { env: { AKOMA_SETTINGS: settingsFile }, print: (line) => output.push(line) },
  );
  if (!exported) throw new Problem(`${output.join('\n')}\nThe ${platform} bundle did not build.`);
}
