import type { Member } from '@/domain/member/listing';
import { isClosed } from '@/domain/member/status';
import { withBadge } from '@/domain/selfie/badge';
import { waitingSelfie } from '@/domain/selfie/check';
import type { Writer } from '../core/firestore';
import { bumpRevision } from '../core/revisions';
import type { Server } from '../core/server';
import { discardPhotos } from '../media/photos';

/** Keeps the badge true, and erases a selfie that leaves the queue, whatever takes it out. */
export function followSelfie(
  server: Server,
  writer: Writer,
  before: Member,
  changed: Member,
): Member {
  const { user } = changed;
  const hasLeft = isClosed(user.status) || user.deletedAt !== null;
  const after = withBadge(
    hasLeft ? { ...changed, user: { ...user, selfie: null, selfieSentAt: null } } : changed,
  );
  const [waited, waits] = [waitingSelfie(before.user), waitingSelfie(after.user)];
  if (waited && !waits) discardPhotos.enqueue(server, writer, { keys: [waited] });
  if (waited !== waits || (waits && before.profile !== after.profile)) {
    bumpRevision(server, writer, 'selfies');
  }
  return after;
}
