import cors from 'cors';
import express, { json } from 'express';
import { once } from 'node:events';
import { setTimeout as wait } from 'node:timers/promises';

import { loadCommunity } from '@/dev/community/load';
import { welcomeNewcomers } from '@/dev/community/newcomers';
import { routes as communityRoutes } from '@/dev/community/routes';
import { env } from '@/dev/guard';
import { SECOND } from '@/domain/time';
import { sweep } from '@/functions/jobs/runner';

import { answerErrors } from './http';
import { PROVIDER_ROUTES } from './routes';
import { localServer } from './server';

const SWEEP_EVERY = 30 * SECOND;

/** The app's page, by the address it was started on and by either name for this machine. */
function appOrigins() {
  const { origin, port } = new URL(env('AKOMA_APP_URL'));
  return [origin, `http://localhost:${port}`, `http://127.0.0.1:${port}`];
}

/** The emulator loads scheduled functions but never runs them. */
async function keepSweeping() {
  for (;;) {
    await wait(SWEEP_EVERY);
    await sweep(localServer).catch(console.error);
  }
}

async function main() {
  const hub = express();
  hub.use(cors({ origin: appOrigins(), maxAge: 600 }), json(), PROVIDER_ROUTES);
  const listener = hub.listen(Number(env('AKOMA_HUB_PORT')), env('AKOMA_HUB_HOST'));
  // Clients close idle connections; if the hub did, it could cut off a request just being sent.
  listener.keepAliveTimeout = 0;
  await once(listener, 'listening');

  if (process.argv.includes('--community')) {
    await loadCommunity();
    welcomeNewcomers();
    hub.use(communityRoutes);
  }
  hub.get('/health', (_request, response) => response.json({ ready: true }));
  hub.use(answerErrors);
  await keepSweeping();
}

main().catch((error) => {
  console.error(error);
  process.exit(1);
});
