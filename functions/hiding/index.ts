import * as z from 'zod';
import { refuse } from '@/domain/errors';
import { MOST_HIDDEN_NUMBERS as limit, NUMBER_KEY_LENGTH, numberKeyOf } from '@/domain/hiding/keys';
import { unique } from '@/domain/lists';
import { phoneSchema } from '@/domain/signIn/schema';
import { feature } from '../core/feature';
import { operation } from '../core/operation';
import { changeMember } from '../members/save';
import { phoneKey } from '../signIn/accounts';

/** Open to applicants, so that they are hidden from the moment they are accepted. */
const add = operation({
  access: 'signedIn',
  input: z.object({ phones: z.array(phoneSchema).min(1).max(limit) }),
  hourlyLimit: 200,
  turn: (_input, caller) => caller.id,
  async run(server, { phones }, caller) {
    const keys = phones.map((phone) => numberKeyOf(phoneKey(server, phone)));
    await changeMember(server, caller.id, ({ user }) => {
      const hiddenNumbers = unique([...keys, ...user.hiddenNumbers]);
      if (hiddenNumbers.length > limit) refuse('tooManyNumbers', { limit });
      return { user: { ...user, hiddenNumbers } };
    });
    return { keys };
  },
});

const remove = operation({
  access: 'signedIn',
  input: z.object({ keys: z.array(z.hex().length(NUMBER_KEY_LENGTH)).max(limit) }),
  hourlyLimit: 200,
  turn: (_input, caller) => caller.id,
  async run(server, { keys }, caller) {
    await changeMember(server, caller.id, ({ user }) => ({
      user: { ...user, hiddenNumbers: user.hiddenNumbers.filter((key) => !keys.includes(key)) },
    }));
  },
});

/** Its data is part of the user, and is exported and erased with that. */
export const hiding = feature({
  operations: { 'hiding.add': add, 'hiding.remove': remove },
});
