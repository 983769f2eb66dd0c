import { unique } from '@/domain/lists';
import { hasAccess } from '@/domain/member/access';
import { canSee } from '@/domain/member/visibility';
import { readEach } from '../core/firestore';
import type { Caller } from '../core/operation';
import type { Server } from '../core/server';
import { readVisible, type Meeting } from '../members/encounters';
import { photos, type Photo } from './photos';

/** Staff get no more by key than members do: the console's replies bring their own URLs. */
function mayView(caller: Caller, photo: Photo, other: Meeting | undefined, now: number): boolean {
  if (photo.accessRevoked) return false;
  const isOwn = photo.ownerId === caller.id;
  switch (photo.purpose) {
    case 'profile':
      return isOwn || Boolean(other?.target.photoKeys.includes(photo.key));
    case 'chat':
      if (photo.recipientId === null) return isOwn;
      return (
        (isOwn || photo.recipientId === caller.id) &&
        other !== undefined &&
        canSee(other, 'chat', now)
      );
    case 'selfie':
      return isOwn;
    case 'ad':
      return hasAccess(caller, 'member') || hasAccess(caller, 'reviewer');
  }
}

/** Those of the keys that the caller may see. */
export async function viewableKeys(
  server: Server,
  caller: Caller,
  keys: string[],
): Promise<string[]> {
  const found = (await readEach(photos(server), unique(keys))).filter(
    (photo) => photo !== undefined,
  );
  const otherParty = ({ ownerId, recipientId }: Photo) =>
    ownerId === caller.id ? recipientId : ownerId;
  const otherIds = unique(found.flatMap((photo) => otherParty(photo) ?? []));
  const meetings = await readVisible(server, caller.id, otherIds, 'profile');
  return found
    .filter((photo) =>
      mayView(
        caller,
        photo,
        meetings.find(({ target }) => target.id === otherParty(photo)),
        server.now(),
      ),
    )
    .map(({ key }) => key);
}
