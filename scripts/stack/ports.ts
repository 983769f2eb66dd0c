import { randomInt } from 'node:crypto';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { Problem } from '../lib/lifecycle';

export const LOOPBACK = '127.0.0.1';

export const portsFrom = (app: number) => ({
  app,
  hub: app + 1,
  auth: app + 2,
  firestore: app + 3,
  functions: app + 4,
  emulatorHub: app + 5,
  logging: app + 6,
  websocket: app + 7,
  eventarc: app + 8,
  tasks: app + 9,
});

export type Ports = ReturnType<typeof portsFrom>;

const isTakenOn = (host: string, port: number) =>
  new Promise<boolean>((resolve) => {
    const probe = createServer()
      .on('error', ({ code }: NodeJS.ErrnoException) => resolve(code === 'EADDRINUSE'))
      .listen(port, host, () => probe.close(() => resolve(false)));
  });

export async function firstTaken(ports: Ports, host = LOOPBACK) {
  for (const port of Object.values(ports)) {
    // A browser may take "localhost" to mean ::1, and show whatever is listening there.
    if ((await isTakenOn(host, port)) || (await isTakenOn('::1', port))) return port;
  }
  return undefined;
}

/** Stays below the range that the system hands out, where a port could go before it is used. */
export async function freePorts(): Promise<Ports> {
  const ports = portsFrom(randomInt(2400, 3200) * 10);
  return (await firstTaken(ports)) ? freePorts() : ports;
}

export function networkAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((each) => each?.family === 'IPv4' && !each.internal);
  if (!found) throw new Problem('This computer is on no network, so a phone cannot reach it.');
  return found.address;
}
