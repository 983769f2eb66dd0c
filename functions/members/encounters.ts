import type { Transaction } from 'firebase-admin/firestore';
import { refuse } from '@/domain/errors';
import { cardFor, type Card } from '@/domain/member/card';
import type { Listing } from '@/domain/member/listing';
import { canSee, type Encounter, type Setting } from '@/domain/member/visibility';
import type { Pair } from '@/domain/pair/pair';
import { relationOf } from '@/domain/pair/relation';
import { readEach } from '../core/firestore';
import type { Server } from '../core/server';
import { signPhotos } from '../media/photos';
import { readPairs } from '../pairs/collections';
import { listings } from './collections';

/** One member as another may meet them. */
export interface Meeting extends Encounter {
  viewer: Listing;
  target: Listing;
  pair: Pair;
}

/** Those of `ids` whom the viewer may see in this setting, in the same order. */
export async function readVisible(
  server: Server,
  viewerId: string,
  ids: string[],
  setting: Setting,
  transaction?: Transaction,
): Promise<Meeting[]> {
  if (ids.length === 0) return [];
  const [[viewer, ...targets], pairs] = await Promise.all([
    readEach(listings(server), [viewerId, ...ids], transaction),
    readPairs(server, viewerId, ids, transaction),
  ]);
  return pairs.flatMap((pair, index) => {
    const target = targets[index];
    const meeting = viewer && target && { viewer, target, pair, relation: relationOf(pair) };
    return meeting && canSee(meeting, setting, server.now()) ? [meeting] : [];
  });
}

/** A blocked, hidden, removed and unknown member all get the same refusal. */
export async function requireVisible(
  server: Server,
  viewerId: string,
  id: string,
  setting: Setting,
  transaction?: Transaction,
): Promise<Meeting> {
  const [meeting] = await readVisible(server, viewerId, [id], setting, transaction);
  return meeting ?? refuse('memberUnavailable');
}

export async function signedCard(
  server: Server,
  { viewer, target }: Pick<Meeting, 'viewer' | 'target'>,
  options?: { inDiscover: boolean },
): Promise<Card> {
  return {
    ...cardFor(viewer, target, server.now(), options),
    photos: await signPhotos(server, target.photoKeys),
  };
}
