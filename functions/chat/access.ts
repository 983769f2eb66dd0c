import type { Transaction } from 'firebase-admin/firestore';
import { partnerNamedBy } from '@/domain/chat/match';
import { refuse } from '@/domain/errors';
import { readAll } from '../core/firestore';
import type { Server } from '../core/server';
import { requireVisible } from '../members/encounters';
import { matches } from './matches';

export const requirePartner = (matchId: string, myId: string) =>
  partnerNamedBy(matchId, myId) ?? refuse('memberUnavailable');

/** A chat that has ended, never was or is other people's gets one and the same refusal. */
export async function requireChat(
  server: Server,
  transaction: Transaction,
  matchId: string,
  myId: string,
) {
  const [meeting, [match]] = await Promise.all([
    requireVisible(server, myId, requirePartner(matchId, myId), 'chat', transaction),
    readAll(transaction, [matches(server).doc(matchId)]),
  ]);
  return { ...meeting, match: match ?? refuse('memberUnavailable') };
}
