import { FieldValue } from 'firebase-admin/firestore';
import type { Feed, Revision } from '@/domain/feeds';
import { collection, type Writer } from './firestore';
import type { Server } from './server';

const revisions = collection<Revision>('revisions');

/** Tells every app that shows this feed to ask for it again. */
export function bumpRevision(server: Server, writer: Writer, feed: Feed): void {
  const moved = { count: FieldValue.increment(1), movedAt: server.now() };
  writer.set(revisions(server).doc(feed), moved, { merge: true });
}
