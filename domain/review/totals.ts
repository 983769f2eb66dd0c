import type { Verdict } from './application';

/** `reviewTotals/{UTC date}`. `waited` adds up how long that day's decided applications had waited. */
export type Totals = Record<'submitted' | Verdict | 'waited', number>;
export type DayTotals = Totals & { date: string };

export const OVERVIEW_SPANS = [7, 30, 90] as const;

export function sumOf(days: Partial<Totals>[]): Totals {
  const sum = (name: keyof Totals) => days.reduce((total, day) => total + (day[name] ?? 0), 0);
  return {
    submitted: sum('submitted'),
    accepted: sum('accepted'),
    rejected: sum('rejected'),
    changes_requested: sum('changes_requested'),
    waited: sum('waited'),
  };
}

const ratio = (part: number, whole: number) => (whole === 0 ? null : part / whole);

export const averageWait = ({ waited, accepted, rejected, changes_requested }: Totals) =>
  ratio(waited, accepted + rejected + changes_requested);

/** A request for changes is not an answer yet, so it counts neither way. */
export const acceptanceRate = ({ accepted, rejected }: Totals) =>
  ratio(accepted, accepted + rejected);
