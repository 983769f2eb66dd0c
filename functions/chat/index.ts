import * as z from 'zod';
import { matchIdSchema } from '@/domain/chat/schema';
import { feature } from '../core/feature';
import { operation } from '../core/operation';
import { changePair } from '../pairs/change';
import { requirePartner } from './access';
import { personalData } from './personalData';
import { read } from './read';
import { send } from './send';

const unmatch = operation({
  access: 'member',
  input: z.object({ matchId: matchIdSchema }),
  turn: ({ matchId }) => matchId,
  async run(server, { matchId }, caller) {
    await changePair(server, caller.id, requirePartner(matchId, caller.id), { type: 'unmatch' });
  },
});

export const chat = feature({
  operations: { 'chat.send': send, 'chat.read': read, 'chat.unmatch': unmatch },
  personalData,
});
