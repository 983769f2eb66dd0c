import type { ReportForm } from '@/domain/safety/schema';
import { createAccountStore } from './accountStore';

/** By member or post. A chat that ends mid-report takes its sheet away, and must not take the words. */
export const useReportDrafts = createAccountStore<Partial<Record<string, Partial<ReportForm>>>>({});
