import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { serialize } from 'node:v8';
import type { Plugin } from 'esbuild';
import { readCityTable } from '@/functions/places/cityTable';

const FILE = 'cities.bin';

/** Writes the table of cities beside the bundle, and has the bundle read it from there. */
export async function packCities(folder: string): Promise<Plugin> {
  writeFileSync(path.join(folder, FILE), serialize(await readCityTable()));
  const contents = `
    import { readFileSync } from 'node:fs';
    import { deserialize } from 'node:v8';
    export const readCityTable = async () => deserialize(readFileSync(__dirname + '/${FILE}'));`;
  return {
    name: 'cities',
    setup: (build) => build.onLoad({ filter: /places.cityTable\.ts$/ }, () => ({ contents })),
  };
}
