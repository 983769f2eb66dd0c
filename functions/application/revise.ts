import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import { contentOf, type Profile } from '@/domain/profile/profile';
import type { Application } from '@/domain/review/application';
import { bumpRevision } from '../core/revisions';
import type { Server } from '../core/server';
import { applications } from './collections';

/** Brings a waiting application up to date with the profile. It keeps its place in the queue. */
export function reviseApplication(
  server: Server,
  transaction: Transaction,
  { id, version, content: before }: Application,
  profile: Profile,
): void {
  const content = contentOf(profile);
  if (isDeepStrictEqual(before, content)) return;
  transaction.update(applications(server).doc(id), { content, version: version + 1 });
  bumpRevision(server, transaction, 'applications');
}
