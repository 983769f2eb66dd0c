import * as z from 'zod';
import { feature } from '../core/feature';
import { operation } from '../core/operation';
import { changeMember } from '../members/save';
import { history } from './history';
import { syncApplicationHistory } from './identityHistory';
import { remove } from './remove';
import { search } from './search';

const readNotice = operation({
  access: 'member',
  input: z.object({ id: z.string().max(100) }),
  async run(server, { id }, caller) {
    await changeMember(server, caller.id, ({ user }) => ({
      user: { ...user, notices: user.notices.filter((notice) => notice.id !== id) },
    }));
  },
});

export const moderation = feature({
  operations: {
    'moderation.search': search,
    'moderation.history': history,
    'moderation.remove': remove,
    'moderation.readNotice': readNotice,
  },
  jobs: [syncApplicationHistory],
});
