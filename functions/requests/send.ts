import { isIncognito } from '@/domain/member/listing';
import { hidesFrom } from '@/domain/member/visibility';
import { pairId } from '@/domain/pair/pair';
import { holdsHiddenWord } from '@/domain/requests/hiddenWords';
import { requestSchema } from '@/domain/requests/schema';
import { t } from '@/i18n';
import { readAll } from '../core/firestore';
import { operation } from '../core/operation';
import { requireVisible } from '../members/encounters';
import { notify, preferences } from '../notifications/notify';
import { approach } from '../pairs/approach';

export const send = operation({
  access: 'member',
  input: requestSchema,
  hourlyLimit: 600,
  turn: (_input, caller) => caller.id,
  async run(server, { id, toId, text, prompt }, caller) {
    const { match } = await server.db.runTransaction(async (transaction) => {
      const [meeting, [chosen]] = await Promise.all([
        requireVisible(server, caller.id, toId, 'approach', transaction),
        readAll(transaction, [preferences(server).doc(toId)]),
      ]);
      const { viewer, target, pair: before } = meeting;
      const after = await approach(server, transaction, caller, meeting, {
        type: 'request',
        id,
        text,
        quote: target.prompts.find(({ q }) => q === prompt) ?? null,
        withheld: hidesFrom(viewer, target),
        withLike: isIncognito(viewer, server.now()),
      });

      const isNewRequest = !before.mine.request && after.match === 'none';
      if (isNewRequest && !holdsHiddenWord(text, chosen?.hiddenWords ?? [])) {
        notify(server, transaction, {
          toId,
          about: { id: caller.id, setting: 'profile' },
          kind: 'request',
          title: viewer.firstName,
          body: t('requests.push'),
          preview: text,
          path: '/matches?tab=requests',
        });
      }
      return after;
    });
    return { matchId: match === 'active' ? pairId(caller.id, toId) : null };
  },
});
