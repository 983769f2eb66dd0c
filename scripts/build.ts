import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { checkSettings, warningsAbout } from './bundle/checkSettings';
import { buildRelease } from './bundle/release';
import { fromRoot } from './lib/paths';
import { chosenSettingsFile, EXAMPLE_SETTINGS } from './lib/settings';

export async function main(args: string[]) {
  parseArgs({ args });
  const hasSettings = process.env.AKOMA_SETTINGS || existsSync(chosenSettingsFile());
  const settingsFile = hasSettings ? chosenSettingsFile() : EXAMPLE_SETTINGS;
  const settings = checkSettings(settingsFile);

  await buildRelease(settingsFile, fromRoot('dist'), console.log);

  console.log('\nBuilt dist/web, dist/ios, dist/android and dist/functions.');
  if (!hasSettings) {
    console.log('There is no settings.json, so this build uses the example and reaches no server.');
  }
  for (const warning of warningsAbout(settings)) console.log(warning);
}
