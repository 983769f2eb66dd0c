import { parseArgs } from 'node:util';
import { rebuild } from '@/functions/discover/rebuild';
import { connect } from './lib/adminServer';

export async function main(args: string[]) {
  const { values } = parseArgs({ args, options: { project: { type: 'string' } } });
  const { listings, rosters } = await rebuild(await connect(values.project));
  console.log(`Rebuilt ${listings} listings, ${rosters} rosters and the seen documents.`);
}
