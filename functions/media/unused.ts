import { heldPhotoKeys } from '@/domain/profile/changes';
import { waitingSelfie } from '@/domain/selfie/check';
import { DAY } from '@/domain/time';
import { sponsorCards } from '../ads';
import { applications, drafts } from '../application/collections';
import { forEachIn, readAll } from '../core/firestore';
import type { Server } from '../core/server';
import { readMember } from '../members/save';
import { discardPhotos, photos, type Photo } from './photos';

export const USE_CHECKED_AFTER = 7 * DAY;

async function holderOf(server: Server, { key, ownerId, purpose, recipientId }: Photo) {
  if (purpose === 'chat') return recipientId ? 'chat' : null;
  if (purpose === 'ad') {
    const cards = await sponsorCards(server).where('photoKey', '==', key).limit(1).get();
    return cards.empty ? null : 'ad';
  }
  const { user, profile } = (await readMember(server, ownerId)) ?? {};
  if (purpose === 'selfie') return user && waitingSelfie(user) === key ? 'committee' : null;
  const inProfile = profile && heldPhotoKeys(profile).includes(key);
  if (user?.status === 'accepted') return inProfile ? 'member' : null;
  const [draft, application] = await readAll(server.db, [
    drafts(server).doc(ownerId),
    applications(server).doc(user?.applicationId ?? ownerId),
  ]);
  const elsewhere = [draft, application?.previous?.content];
  return inProfile || elsewhere.some((held) => held?.photoKeys?.includes(key)) ? 'applicant' : null;
}

/** Erases photos that were uploaded and then left out, or never sent. */
export async function discardUnused(server: Server): Promise<void> {
  const now = server.now();
  const due = photos(server).where('checkAt', '<=', now).orderBy('checkAt');
  await forEachIn(due, async (photo, ref) => {
    const holder = await holderOf(server, photo);
    await server.db.runTransaction(async (transaction) => {
      // The same sweep may have just erased it with its chat.
      if (!(await transaction.get(ref)).exists) return;
      // A member's own edit erases what it drops, so only an applicant's photo needs another look.
      transaction.update(ref, { checkAt: holder === 'applicant' ? now + USE_CHECKED_AFTER : null });
      if (!holder) discardPhotos.enqueue(server, transaction, { keys: [photo.key] });
    });
  });
}
