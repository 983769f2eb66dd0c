import * as z from 'zod';
import { feature } from '../core/feature';
import { operation } from '../core/operation';
import { keyedHash, requireProvider, type Server } from '../core/server';
import { devices, sendPush } from './notify';
import { personalData } from './personalData';

const tokenInput = z.object({ token: z.string().regex(/^[ -~]{1,4096}$/) });

const deviceRef = (server: Server, token: string) =>
  devices(server).doc(keyedHash(server, 'device', token));

const register = operation({
  access: 'signedIn',
  input: tokenInput,
  hourlyLimit: 300,
  async run(server, { token }, caller) {
    requireProvider(server, 'push');
    await deviceRef(server, token).set({ userId: caller.id, token, registeredAt: server.now() });
  },
});

/** Holding the token is proof enough, so a phone that signed out while offline can finish later. */
const unregister = operation({
  access: 'anyone',
  input: tokenInput,
  async run(server, { token }) {
    await deviceRef(server, token).delete();
  },
});

export const notifications = feature({
  operations: { 'notifications.register': register, 'notifications.unregister': unregister },
  jobs: [sendPush],
  personalData,
});
