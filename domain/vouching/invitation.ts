export const INVITATIONS_A_MONTH = 3;
export const INVITATION_DAYS = 14;
/** Long past its expiry, so that a late try is told that it expired and not that it was mistyped. */
export const INVITATION_KEPT_DAYS = 90;
export const WRONG_CODES_AN_HOUR = 5;
export const WORDS_LIMITS = { min: 20, max: 300 } as const;

/** `invitations/{code}`. It never says who used it. */
export interface Invitation {
  code: string;
  memberId: string;
  forName: string;
  words: string;
  /** `YYYY-MM` where the member lives: the month whose three it counts toward. */
  month: string;
  createdAt: number;
  expiresAt: number;
  used: boolean;
}

/** `vouches/{applicantId}`: a used invitation, as the committee reads it. */
export interface Vouch extends Pick<Invitation, 'memberId' | 'forName' | 'words'> {
  applicantId: string;
}

/** What its maker sees. Even that it was used would tell them of a rejection, in time. */
export function ownView({ code, forName, words, createdAt, expiresAt }: Invitation) {
  return { code, forName, words, createdAt, expiresAt };
}

export type OwnInvitation = ReturnType<typeof ownView>;
