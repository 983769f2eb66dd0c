import type { Transaction } from 'firebase-admin/firestore';
import { pairId } from '@/domain/pair/pair';
import type { Report } from '@/domain/safety/report';
import { t } from '@/i18n';
import { messages } from '../chat/matches';
import { readAll, readEach } from '../core/firestore';
import type { Server } from '../core/server';
import { photos } from '../media/photos';

/**
 * Withdraws photos from every member, and from the chats in these reports. The files stay, as
 * evidence. It reads, so it comes before the transaction's other writes.
 */
export async function takeDownPhotos(
  server: Server,
  transaction: Transaction,
  reports: Report[],
  keys: string[],
): Promise<void> {
  const carriers = reports.flatMap(({ reporterId, targetId, evidence }) =>
    evidence.messages
      .filter(({ photoKey }) => photoKey && keys.includes(photoKey))
      .map(({ id }) => messages(server, pairId(reporterId, targetId)).doc(id)),
  );
  const [stored, sent] = await Promise.all([
    readEach(photos(server), keys, transaction),
    readAll(transaction, carriers),
  ]);
  for (const photo of stored) {
    if (photo) transaction.update(photos(server).doc(photo.key), { accessRevoked: true });
  }
  for (const ref of carriers.filter((_, index) => sent[index])) {
    transaction.update(ref, { photoKey: null, covered: false, text: t('reports.takeDown.inChat') });
  }
}
