import { createAccountStore } from './accountStore';

export const PLAN_FIELDS = ['where', 'when'] as const;
export type DatePlan = Record<(typeof PLAN_FIELDS)[number], string>;

/** By member. A plan outlives its sheet, but is never stored or sent to the server. */
export const useDatePlans = createAccountStore<Partial<Record<string, DatePlan>>>({});
