import type { Transaction } from 'firebase-admin/firestore';
import { refuse } from '@/domain/errors';
import { pairId, type Pair } from '@/domain/pair/pair';
import { readAll } from '../core/firestore';
import type { Server } from '../core/server';
import { readVisible } from '../members/encounters';
import { readMember } from '../members/save';
import { readPair } from '../pairs/collections';
import { sealedChats, sealedRequestRef } from './collections';
import { partyOf } from './seal';

const haveMet = ({ mine, theirs, match }: Pair) =>
  match !== 'none' || theirs.request?.withheld === false || mine.blockedAt !== null;

/**
 * Someone whom a member may block or report: they can see them now, or have had to do with them.
 * Anyone else is refused like an id that nobody has, so trying an id finds no hidden member.
 */
export async function requireAcquaintance(
  server: Server,
  transaction: Transaction,
  myId: string,
  id: string,
) {
  if (id === myId) refuse('memberUnavailable');
  const [[visible], pair, member, [chat, request]] = await Promise.all([
    readVisible(server, myId, [id], 'profile', transaction),
    readPair(server, myId, id, transaction),
    readMember(server, id, transaction),
    readAll(transaction, [
      sealedChats(server).doc(pairId(myId, id)),
      sealedRequestRef(server, id, myId),
    ]),
  ]);
  const remembered = chat && server.now() < chat.expiresAt ? chat.parties : [];
  const sealedRequest = request && server.now() < request.expiresAt ? request : undefined;
  const party =
    remembered.find((other) => other.id === id) ??
    sealedRequest?.sender ??
    (visible || haveMet(pair) ? partyOf(member) : undefined);
  return { party: party ?? refuse('memberUnavailable'), pair, member, sealedRequest };
}
