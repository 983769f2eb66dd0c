import { STATUSES, type Status, type User } from '@/domain/member/user';

const APPLIED_STATUSES = STATUSES.filter((status) => status !== 'draft');
const JOINED_STATUSES: Status[] = ['accepted', 'removed'];

/** The statuses of the users that `staff` may look up. Only a reviewer has access to applicants. */
export const getAccessibleStatuses = (staff: User): Status[] =>
  staff.role === 'reviewer' ? APPLIED_STATUSES : JOINED_STATUSES;
