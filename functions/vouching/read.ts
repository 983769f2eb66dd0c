import { readAll } from '../core/firestore';
import type { Server } from '../core/server';
import { signPhoto } from '../media/photos';
import { profiles, users } from '../members/collections';
import { vouches } from './collections';

/** Who vouched for an applicant and what they wrote, for a reviewer. */
export async function readVouch(server: Server, applicantId: string) {
  const [vouch] = await readAll(server.db, [vouches(server).doc(applicantId)]);
  if (!vouch) return null;
  const { memberId, forName, words } = vouch;
  const [member, profile] = await readAll(server.db, [
    users(server).doc(memberId),
    profiles(server).doc(memberId),
  ]);
  if (member?.deletedAt !== null || !profile) return null;
  const photo = await signPhoto(server, profile.photoKeys[0]);
  const { firstName, job, city } = profile;
  return { forName, words, firstName, job, city, photo, removed: member.status === 'removed' };
}
