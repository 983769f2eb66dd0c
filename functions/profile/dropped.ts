import { heldPhotoKeys } from '@/domain/profile/changes';
import type { Profile } from '@/domain/profile/profile';
import type { Writer } from '../core/firestore';
import type { Server } from '../core/server';
import { discardPhotos } from '../media/photos';

/** Erases the photos that a profile has stopped holding. */
export function discardDropped(server: Server, writer: Writer, before: Profile, after: Profile) {
  const held = heldPhotoKeys(after);
  const keys = heldPhotoKeys(before).filter((key) => !held.includes(key));
  if (keys.length > 0) discardPhotos.enqueue(server, writer, { keys });
}
