import * as z from 'zod';
import { unique } from '@/domain/lists';
import { CARDS_PER_CALL } from '@/domain/member/card';
import { isTimeZone } from '@/domain/member/spending';
import { INTROS } from '@/domain/member/user';
import { canSee } from '@/domain/member/visibility';
import { idSchema } from '@/domain/schemas';
import { feature } from '../core/feature';
import { operation } from '../core/operation';
import { partWays } from '../pairs/partWays';
import { readVisible, signedCard } from './encounters';
import { personalData } from './personalData';
import { changeMember } from './save';

/** Leaves out, without a word, whoever the caller may not see. */
const cards = operation({
  access: 'member',
  input: z.object({ ids: z.array(idSchema).max(CARDS_PER_CALL) }),
  async run(server, { ids }, caller) {
    const meetings = await readVisible(server, caller.id, unique(ids), 'profile');
    return Promise.all(
      meetings.map(async (meeting) => ({
        ...(await signedCard(server, meeting)),
        matched: meeting.relation.match === 'active',
        /** Whether the two could meet in Discover, so that a like or a direct message is on offer. */
        approachable: canSee(meeting, 'deck', server.now()),
      })),
    );
  },
});

const setTimeZone = operation({
  access: 'signedIn',
  input: z.object({ timeZone: z.string().refine(isTimeZone) }),
  hourlyLimit: 60,
  async run(server, { timeZone }, caller) {
    await changeMember(server, caller.id, ({ user }) => ({ user: { ...user, timeZone } }));
  },
});

const finishIntro = operation({
  access: 'member',
  input: z.object({ intro: z.enum(INTROS) }),
  async run(server, { intro }, caller) {
    await changeMember(server, caller.id, ({ user }) => ({
      user: { ...user, seenIntros: unique([...user.seenIntros, intro]) },
    }));
  },
});

/** The answer alone is the point: it shows that the server is there, and carries its time. */
const ping = operation({ access: 'anyone', input: z.object({}), run: async () => null });

export const members = feature({
  operations: {
    'members.cards': cards,
    'members.ping': ping,
    'members.setTimeZone': setTimeZone,
    'members.finishIntro': finishIntro,
  },
  jobs: [partWays],
  personalData,
});
