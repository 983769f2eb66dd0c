import type { Transaction } from 'firebase-admin/firestore';
import type { Member } from '@/domain/member/listing';
import { pairId, type Pair } from '@/domain/pair/pair';
import { SEALED_FOR, type Party } from '@/domain/safety/sealedChat';
import { matches } from '../chat/matches';
import { readAll } from '../core/firestore';
import type { Server } from '../core/server';
import { readMember } from '../members/save';
import { sealedChats } from './collections';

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
