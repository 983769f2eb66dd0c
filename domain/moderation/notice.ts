/** Words from the committee, which the app shows until the member says they have read them. */
export interface CommitteeNotice {
  id: string;
  kind: 'warn' | 'takeDownPhoto' | 'takeDownPost' | 'reportHandled';
  note: string | null;
}
