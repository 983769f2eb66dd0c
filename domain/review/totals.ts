import type { Verdict } from './application';

/** `reviewTotals/{UTC date}`. `waited` adds up how long that day's decided applications had waited. */
export type Totals = Record<'submitted' | Verdict | 'waited', number>;
