import type { Tier } from '../billing/entitlement';
import type { CommitteeNotice } from '../moderation/notice';
import type { SelfieCheck } from '../selfie/check';

export const STATUSES = [
  'draft',
  'waitlisted',
  'changes_requested',
  'accepted',
  'rejected',
  'removed',
] as const;
export type Status = (typeof STATUSES)[number];

export const ROLES = ['moderator', 'reviewer'] as const;
export type Role = (typeof ROLES)[number];

/** `users/{uid}`. Its owner reads it, so it holds nothing that is kept from them. */
export interface User {
  id: string;
  authUid: string;
  phone: string | null;
  /** A keyed hash of the phone number or Apple id. */
  identityKey: string;
  status: Status;
  /** The tier as last saved. Decisions use `tierAt`, which also sees a lapse. */
  tier: Tier;
  incognito: boolean;
  /** When the end of VIP turned incognito off, and whether the member has seen that it did. */
  incognitoLapse: { at: number; seen: boolean } | null;
  /** The badge. `saveMember` works it out from `checkedPhotoKeys`. */
  verified: boolean;
  /** The photos that a reviewer matched with a selfie. */
  checkedPhotoKeys: string[];
  selfie: SelfieCheck | null;
  /** The selfie's place in the committee's queue, or null when none waits. */
  selfieSentAt: number | null;
  /** Whether a member's invitation is on the application. */
  vouched: boolean;
  pausedBy: 'choice' | 'lapse' | null;
  /** Whether to pause if the end of VIP turns incognito off. */
  pauseOnLapse: boolean;
  /** The keyed hashes of the phone numbers whose owners may not see this person. */
  hiddenNumbers: string[];
  role: Role | null;
  /** How other staff see this person in the console. */
  staffName: string | null;
  timeZone: string;
  applicationId: string | null;
  submittedAt: number | null;
  decidedAt: number | null;
  /** The committee's words to this person. */
  note: string | null;
  /** Warnings and the like that are still to be read. */
  notices: CommitteeNotice[];
  /** How staff find this person by name. */
  searchKeys: string[];
  termsAcceptedAt: number | null;
  /** The one-time moments that have been shown. */
  seenIntros: Intro[];
  /** When a rejected or removed profile is due to be erased. */
  purgeAt: number | null;
  /** For each of the member's roster keys, the shard that holds it. */
  rosterIds: Record<string, string>;
  createdAt: number;
  deletedAt: number | null;
}

export const INTROS = ['welcome', 'tour'] as const;
export type Intro = (typeof INTROS)[number];

export function newUser(account: Pick<User, 'id' | 'phone' | 'identityKey'>, now: number): User {
  return {
    ...account,
    authUid: account.id,
    status: 'draft',
    tier: 'free',
    incognito: false,
    incognitoLapse: null,
    verified: false,
    checkedPhotoKeys: [],
    selfie: null,
    selfieSentAt: null,
    vouched: false,
    pausedBy: null,
    pauseOnLapse: false,
    hiddenNumbers: [],
    role: null,
    staffName: null,
    timeZone: 'UTC',
    applicationId: null,
    submittedAt: null,
    decidedAt: null,
    note: null,
    notices: [],
    searchKeys: [],
    termsAcceptedAt: null,
    seenIntros: [],
    purgeAt: null,
    rosterIds: {},
    createdAt: now,
    deletedAt: null,
  };
}
