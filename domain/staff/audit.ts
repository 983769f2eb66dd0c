import type { Verdict } from '../review/application';

export type AuditAction =
  | `application_${Verdict}`
  | `role_${'granted' | 'revoked'}`
  | `change_${'approved' | 'refused'}`
  | `selfie_${'verified' | 'refused'}`
  | `member_${'warned' | 'removed'}`
  | `report_${'dismissed' | 'upheld'}`
  | 'photo_taken_down'
  | `ad_${'saved' | 'deleted'}`
  | `post_${'pinned' | 'unpinned' | 'locked' | 'unlocked' | 'taken_down'}`;

/** `auditLog/{id}` */
export interface AuditEntry {
  id: string;
  at: number;
  actorId: string | null;
  actorName: string | null;
  action: AuditAction;
  /** The member it concerned. */
  targetId: string | null;
  /** The staff's own words. The log outlives accounts, so it holds none of a member's. */
  note: string | null;
}
