import { refuse } from '@/domain/errors';
import { PHOTO_URL_LIFETIME, type PhotoPurpose, type SignedPhoto } from '@/domain/photos';
import { collection, readEach } from '../core/firestore';
import { requireProvider, type Server } from '../core/server';
import { defineJob } from '../jobs/queue';

/** `photos/{key}`: whose a stored photo is, and what it is for. */
export interface Photo {
  key: string;
  ownerId: string;
  purpose: PhotoPurpose;
  createdAt: number;
  /** For a chat photo that has been sent, who received it. */
  recipientId: string | null;
  /** A report holds it, so it outlives its owner's wish to delete it. */
  evidence: boolean;
  /** When the sweep next asks whether anything uses it. */
  checkAt?: number | null;
  /** Set when the photo is taken down or retained only as evidence. No member may read or reuse it. */
  accessRevoked?: true;
}

export const photos = collection<Photo>('photos');

/** Signs without asking who may see them: the caller has settled that. */
export function signPhotos(server: Server, keys: string[]): Promise<SignedPhoto[]> {
  const expiresAt = server.now() + PHOTO_URL_LIFETIME;
  return Promise.all(
    keys.map(async (key) => ({
      key,
      url: await requireProvider(server, 'media').signView(key, expiresAt),
    })),
  );
}

export async function signPhoto(server: Server, key: string | null | undefined) {
  const [photo = null] = await signPhotos(server, key ? [key] : []);
  return photo;
}

/** Refuses unless each key is this person's own finished upload, made for this purpose. */
export async function requireUploaded(
  server: Server,
  ownerId: string,
  keys: string[],
  purpose: PhotoPurpose,
): Promise<Photo[]> {
  const found = await readEach(photos(server), keys);
  return Promise.all(
    found.map(async (photo) => {
      const isTheirs =
        photo?.ownerId === ownerId && photo.purpose === purpose && !photo.accessRevoked;
      return isTheirs && (await requireProvider(server, 'media').exists(photo.key))
        ? photo
        : refuse('photoMissing');
    }),
  );
}

/** Erases photos from the store, except those that a report holds. */
export const discardPhotos = defineJob<{ keys: string[] }>({
  kind: 'discardPhotos',
  async run(server, { keys }) {
    const found = await readEach(photos(server), keys);
    await Promise.all(
      found.map(async (photo) => {
        if (!photo) return;
        const ref = photos(server).doc(photo.key);
        // A retained photo that its owner could still read would reveal the report and its chat.
        if (photo.evidence) return ref.update({ accessRevoked: true });
        // The record goes last, so that a run that is cut off still finds the file.
        await requireProvider(server, 'media').remove(photo.key);
        return ref.delete();
      }),
    );
  },
});
