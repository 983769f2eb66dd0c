import * as z from 'zod';
import { feature } from '../core/feature';
import { operation } from '../core/operation';
import { changeMember } from '../members/save';

const set = operation({
  access: 'vip',
  input: z.object({ on: z.boolean() }),
  hourlyLimit: 120,
  async run(server, { on }, caller) {
    await changeMember(server, caller.id, ({ user }) => ({ user: { ...user, incognito: on } }));
  },
});

export const incognito = feature({ operations: { 'incognito.set': set } });
