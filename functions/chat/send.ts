import type { Transaction } from 'firebase-admin/firestore';
import { withMessage } from '@/domain/chat/match';
import type { Message } from '@/domain/chat/records';
import { sendSchema } from '@/domain/chat/schema';
import { refuse } from '@/domain/errors';
import { t } from '@/i18n';
import { readAll } from '../core/firestore';
import { operation } from '../core/operation';
import type { Server } from '../core/server';
import { photos, requireUploaded } from '../media/photos';
import { notify } from '../notifications/notify';
import { requireChat, requirePartner } from './access';
import { matches, messages } from './matches';

/** A photo has one recipient, and with that one chat whose end hides it. */
async function addressPhoto(server: Server, transaction: Transaction, key: string, toId: string) {
  const ref = photos(server).doc(key);
  const [photo] = await readAll(transaction, [ref]);
  if (photo?.recipientId !== null) refuse('photoAlreadySent');
  transaction.update(ref, { recipientId: toId });
}

export const send = operation({
  access: 'member',
  input: sendSchema,
  hourlyLimit: 5000,
  turn: ({ matchId }) => matchId,
  async run(server, { id, matchId, text, photo, prompt }, caller) {
    if (photo) await requireUploaded(server, caller.id, [photo.key], 'chat');
    requirePartner(matchId, caller.id);
    const ref = messages(server, matchId).doc(id);

    return server.db.runTransaction(async (transaction) => {
      const [{ match, viewer, target }, [repeated]] = await Promise.all([
        requireChat(server, transaction, matchId, caller.id),
        readAll(transaction, [ref]),
      ]);
      if (repeated)
        return repeated.fromId === caller.id ? { seq: repeated.seq } : refuse('malformed');
      if (photo) await addressPhoto(server, transaction, photo.key, target.id);

      const { seq = 0, sentAt = 0 } = match.lastMessage ?? {};
      const message: Message = {
        id,
        seq: seq + 1,
        fromId: caller.id,
        text,
        photoKey: photo?.key ?? null,
        ...(photo && { photoAspect: photo.aspect, covered: !match.writerIds.includes(target.id) }),
        quote: target.prompts.find(({ q }) => q === prompt) ?? null,
        // Two instances' clocks may differ a little, and a chat's times never run backward.
        sentAt: Math.max(server.now(), sentAt),
        readAt: null,
      };
      transaction.set(ref, message);
      transaction.set(matches(server).doc(matchId), withMessage(match, message));
      notify(server, transaction, {
        toId: target.id,
        about: { id: caller.id, setting: 'chat' },
        kind: 'message',
        title: viewer.firstName,
        body: t(photo ? 'chat.push.photo' : 'chat.push.message'),
        preview: text,
        path: `/chat/${matchId}`,
      });
      return { seq: message.seq };
    });
  },
});
