import type { Transaction } from 'firebase-admin/firestore';
import { flip, pairId, type Pair } from '@/domain/pair/pair';
import { directMessageOf } from '@/domain/pair/records';
import {
  EVIDENCE_MESSAGES,
  photoKeysIn,
  type Evidence,
  type KeptMessage,
} from '@/domain/safety/report';
import { messages } from '../chat/matches';
import { readEach, readQuery } from '../core/firestore';
import type { Server } from '../core/server';
import { photos } from '../media/photos';

/** The end of the pair's chat or, if they never matched, the direct message between them. */
export async function readExchange(server: Server, pair: Pair): Promise<KeptMessage[]> {
  const chat = messages(server, pairId(pair.mine.userId, pair.theirs.userId));
  const latest = await readQuery(chat.orderBy('seq', 'desc').limit(EVIDENCE_MESSAGES));
  const requests = [pair, flip(pair)]
    .flatMap((side) => directMessageOf(side) ?? [])
    .map((request) => ({ ...request, photoKey: null }));
  return (latest.length > 0 ? latest.reverse() : requests).map(
    ({ id, fromId, text, photoKey, sentAt }) => ({ id, fromId, text, photoKey, sentAt }),
  );
}

/** Keeps the evidence's photos from being erased. It reads, so it comes before the other writes. */
export async function holdPhotos(server: Server, transaction: Transaction, evidence: Evidence) {
  for (const photo of await readEach(photos(server), photoKeysIn(evidence), transaction)) {
    if (photo) transaction.update(photos(server).doc(photo.key), { evidence: true });
  }
}
