import { PHOTO_URL_LIFETIME } from '@/domain/photos';
import { forEachIn } from '../core/firestore';
import type { PersonalData } from '../core/personalData';
import { requireProvider, type Server } from '../core/server';
import { discardPhotos, photos, type Photo } from './photos';

const THE_HOUSE = 'house';

/** Without its record, a file that arrived after the purge could never be found. */
async function mayStillArrive(server: Server, { key, createdAt }: Photo): Promise<boolean> {
  const isFresh = server.now() < createdAt + PHOTO_URL_LIFETIME;
  return isFresh && !(await requireProvider(server, 'media').exists(key));
}

async function letGo(server: Server, photo: Photo): Promise<void> {
  // A sponsor card outlives whoever entered it, and a sent photo goes with its sealed chat.
  if (photo.purpose === 'ad') await photos(server).doc(photo.key).update({ ownerId: THE_HOUSE });
  else if (photo.recipientId === null && !(await mayStillArrive(server, photo))) {
    await discardPhotos.run(server, { keys: [photo.key] });
  }
}

/** Photos are exported by what uses them: one that only a report holds would tell of the report. */
export const personalData: PersonalData = {
  async erase(server, userId) {
    const own = photos(server).where('ownerId', '==', userId);
    await forEachIn(own, (photo) => letGo(server, photo));
  },
};
