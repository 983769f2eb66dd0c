import type { Member } from '../member/listing';

/** The badge vouches for the photos that a reviewer saw, so it goes with the last of them. */
export function withBadge(member: Member): Member {
  const { user, profile } = member;
  const verified = user.checkedPhotoKeys.some((key) => profile?.photoKeys.includes(key));
  return { ...member, user: { ...user, verified } };
}
