import type { Transaction } from 'firebase-admin/firestore';
import { tierAt } from '@/domain/billing/entitlement';
import { endLapsedVisit } from '@/domain/discover/visit';
import { refuse } from '@/domain/errors';
import { listingOf, type Member } from '@/domain/member/listing';
import { searchKeysOf } from '@/domain/moderation/search';
import { readAll, writeChange } from '../core/firestore';
import { bumpRevision } from '../core/revisions';
import type { Server } from '../core/server';
import { placeInRosters } from '../discover/rosters';
import { indexHiders } from '../hiding/hiders';
import { followPlan } from '../incognito/lapse';
import { enqueueSwipeRestore } from '../likes/exclusion';
import { enqueueRequestReview } from '../requests/withhold';
import { followSelfie } from '../selfie/follow';
import { entitlements, listings, profiles, users } from './collections';

export async function readMember(
  server: Server,
  id: string,
  transaction?: Transaction,
): Promise<Member | null> {
  const [user, profile = null, entitlement = null] = await readAll(transaction ?? server.db, [
    users(server).doc(id),
    profiles(server).doc(id),
    entitlements(server).doc(id),
  ]);
  return user ? { user, profile, entitlement } : null;
}

/**
 * The only writer of users, profiles and entitlements, so that the listing and the rosters never
 * disagree with them. It reads nothing through the transaction, so it may follow other writes.
 */
export async function saveMember(
  server: Server,
  transaction: Transaction,
  before: Member,
  changed: Member,
): Promise<Member> {
  const checked = followSelfie(server, transaction, before, changed);
  const settled = followPlan(server, transaction, before, checked);
  const after = endLapsedVisit(before, settled, server.now());
  const { id } = after.user;
  const [listedBefore, listed] = [listingOf(before), listingOf(after)];
  const rosterIds = await placeInRosters(
    server,
    transaction,
    before.user.rosterIds,
    listedBefore,
    listed,
  );
  const user = {
    ...after.user,
    rosterIds,
    tier: tierAt(after.entitlement, server.now()),
    searchKeys: searchKeysOf(after.profile?.firstName ?? ''),
  };
  // A profile's changes wait for the committee only while its owner is a member.
  const profile =
    !listed && after.profile?.pendingSince
      ? { ...after.profile, pendingSince: null }
      : after.profile;
  if (profile !== after.profile) bumpRevision(server, transaction, 'profileChanges');

  writeChange(transaction, users(server).doc(id), before.user, user);
  writeChange(transaction, profiles(server).doc(id), before.profile, profile);
  writeChange(transaction, entitlements(server).doc(id), before.entitlement, after.entitlement);
  writeChange(transaction, listings(server).doc(id), listedBefore, listed);
  indexHiders(server, transaction, listedBefore, listed);
  enqueueRequestReview(server, transaction, listedBefore, listed);
  enqueueSwipeRestore(server, transaction, listedBefore, listed);
  return { ...after, user, profile };
}

/** Changes one member in a transaction. `change` returns the parts to replace, and may be run again. */
export function changeMember(
  server: Server,
  id: string,
  change: (member: Member, transaction: Transaction) => Partial<Member> | Promise<Partial<Member>>,
): Promise<Member> {
  return server.db.runTransaction(async (transaction) => {
    const before = await readMember(server, id, transaction);
    if (!before || before.user.deletedAt !== null) refuse('memberUnavailable');
    return saveMember(server, transaction, before, {
      ...before,
      ...(await change(before, transaction)),
    });
  });
}
