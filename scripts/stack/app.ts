import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { defer } from '../lib/lifecycle';
import { answers, bin, startService } from '../lib/processes';
import { LOOPBACK } from './ports';
import type { Profile } from './profile';

// Expo's own address would send people to the page before the server behind it is up.
const METRO_CHATTER =
  /^\s*$|^(Waiting on|Logs for your|Starting |Networking has|Skipping dep)|[▓░]|Missing config for/;

export function startMetro({ env, host, address, ports }: Profile) {
  return startService({
    name: 'Metro',
    command: [
      process.execPath,
      '--dns-result-order=ipv4first',
      bin('expo'),
      'start',
      host === LOOPBACK ? '--localhost' : '--lan',
      `--port=${ports.app}`,
      '--max-workers=2',
    ],
    env: {
      AKOMA_SETTINGS: env.AKOMA_SETTINGS,
      REACT_NATIVE_PACKAGER_HOSTNAME: address,
      // With CI set, Metro would not watch for changes.
      CI: undefined,
      // Keeps Expo from announcing itself on the network and downloading its debugger.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    isReady: () => answers(`http://${LOOPBACK}:${ports.app}/status`),
    print: (line) => {
      if (!METRO_CHATTER.test(line)) console.log(line);
    },
  });
}

/** Has Metro build the page's scripts, and tells whether they compiled. */
export async function compilePage({ ports }: Profile) {
  const origin = `http://${LOOPBACK}:${ports.app}`;
  const page = await fetch(origin, { headers: { Accept: 'text/html' } });
  const script = /<script src="([^"]+\.bundle[^"]*)"/.exec(await page.text())?.[1];
  if (!script) return false;
  const entry = new URL(script, origin);
  const screens = `${origin}/screens/index.bundle${entry.search}&modulesOnly=true&runModule=false`;
  return (await answers(entry.href)) && answers(screens);
}

/** Serves an exported web build, as a static host would. */
export async function serveExport(folder: string, port: number) {
  const server = createServer(sirv(folder, { single: true, etag: true })).listen(port, LOOPBACK);
  await once(server, 'listening');
  return defer(() => server.close().closeAllConnections());
}
