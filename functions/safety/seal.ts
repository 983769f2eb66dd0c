import type { Transaction } from 'firebase-admin/firestore';
import type { Member } from '@/domain/member/listing';
import { isListed, pairId, type Pair } from '@/domain/pair/pair';
import { SEALED_FOR, type Party } from '@/domain/safety/sealedChat';
import { matches } from '../chat/matches';
import { readAll } from '../core/firestore';
import type { Server } from '../core/server';
import { readMember } from '../members/save';
import { sealedChats, sealedRequestRef } from './collections';

export function partyOf(member: Member | null): Party | undefined {
  if (!member?.profile) return undefined;
  const { id, identityKey } = member.user;
  return { id, identityKey, firstName: member.profile.firstName };
}

/** Keeps an ending chat within reach of a report. It reads, so it comes before the transaction's writes. */
export async function sealChat(server: Server, transaction: Transaction, { mine, theirs }: Pair) {
  const userIds: [string, string] = [mine.userId, theirs.userId];
  const id = pairId(...userIds);
  const [[match], members] = await Promise.all([
    readAll(transaction, [matches(server).doc(id)]),
    Promise.all(userIds.map((userId) => readMember(server, userId, transaction))),
  ]);
  transaction.set(sealedChats(server).doc(id), {
    id,
    userIds,
    parties: members.flatMap((member) => partyOf(member) ?? []),
    matchedAt: match?.createdAt ?? server.now(),
    expiresAt: server.now() + SEALED_FOR,
  });
}

/** The same for a request that leaves its recipient's list. One that comes back loses its seal. */
export async function sealRequest(
  server: Server,
  transaction: Transaction,
  before: Pair,
  after: Pair,
) {
  // Two requests that cross make a match, so at most one of them is waiting.
  const side = before.mine.request ? 'mine' : 'theirs';
  const { userId: fromId, request } = after[side];
  if (!request || isListed(request) === isListed(before[side].request)) return;

  const toId = after[side === 'mine' ? 'theirs' : 'mine'].userId;
  const ref = sealedRequestRef(server, fromId, toId);
  const sender = !isListed(request) && partyOf(await readMember(server, fromId, transaction));
  if (!sender) return void transaction.delete(ref);
  const message = {
    id: request.id,
    fromId,
    text: request.text,
    photoKey: null,
    sentAt: request.at,
  };
  transaction.set(ref, { id: ref.id, toId, sender, message, expiresAt: server.now() + SEALED_FOR });
}
