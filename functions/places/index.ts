import * as z from 'zod';
import { pointSchema } from '@/domain/profile/schema';
import { lineSchema } from '@/domain/schemas';
import { feature } from '../core/feature';
import { operation } from '../core/operation';
import { placeAt } from './cities';
import { searchCities } from './search';

const search = operation({
  access: 'signedIn',
  input: z.object({ query: lineSchema({ min: 0, max: 80 }) }),
  run: (_server, { query }) => searchCities(query),
});

const locate = operation({
  access: 'signedIn',
  input: pointSchema,
  run: (_server, point) => placeAt(point),
});

export const places = feature({ operations: { 'places.search': search, 'places.locate': locate } });
