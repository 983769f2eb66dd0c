import cors from 'cors';
import express, { json } from 'express';
import { once } from 'node:events';

import { env } from '@/dev/guard';

import { answerErrors } from './http';
import { PROVIDER_ROUTES } from './routes';

/** The app's page, by the address it was started on and by either name for this machine. */
function appOrigins() {
  const { origin, port } = new URL(env('AKOMA_APP_URL'));
  return [origin, `http://localhost:${port}`, `http://127.0.0.1:${port}`];
}

async function main() {
  const hub = express();
  hub.use(cors({ origin: appOrigins(), maxAge: 600 }), json(), PROVIDER_ROUTES);
  const listener = hub.listen(Number(env('AKOMA_HUB_PORT')), env('AKOMA_HUB_HOST'));
  // Clients close idle connections; if the hub did, it could cut off a request just being sent.
  listener.keepAliveTimeout = 0;
  await once(listener, 'listening');

  hub.get('/health', (_request, response) => response.json({ ready: true }));
  hub.use(answerErrors);
}

main().catch((error) => {
  console.error(error);
  process.exit(1);
});
