import { Router } from 'express';
import * as z from 'zod';

import { HttpError } from '@/dev/hub/http';

import { addresses } from './server';

const keptPhoto = z.object({ address: z.url(), bytes: z.int().positive() });

export const routes = Router().put(addresses.route, async ({ params, query, body }, response) => {
  const { maxBytes } = addresses.verify('PUT', params.key, query.pass);
  const { address, bytes } = keptPhoto.parse(body);
  if (bytes > maxBytes) throw new HttpError(413, 'This photo is too large.');
  await addresses.writeOnce(params.key, address);
  response.json({});
});
