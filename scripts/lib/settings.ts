import { readFileSync } from 'node:fs';
import { PROVIDER_NAMES, type Settings } from '../../domain/settings';
import { fromRoot } from './paths';

export const EXAMPLE_SETTINGS = fromRoot('settings.example.json');

export const chosenSettingsFile = () => fromRoot(process.env.AKOMA_SETTINGS ?? 'settings.json');

export const readSettings = (file: string): Settings => JSON.parse(readFileSync(file, 'utf8'));

/** Where each module of types/providers.d.ts leads. Bundlers add the platform's extension. */
export function moduleAliases(settingsFile: string) {
  const { providers } = readSettings(settingsFile);
  const aliases: Record<string, string> = { '@settings': settingsFile };
  for (const name of PROVIDER_NAMES) {
    const folder = providers[name];
    for (const half of ['app', 'server']) {
      aliases[`@provider/${name}/${half}`] = folder
        ? fromRoot(folder, half)
        : fromRoot('scripts/lib/unsetProvider');
    }
  }
  return aliases;
}
