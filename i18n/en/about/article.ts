import type { Settings } from '@/domain/settings';

export interface Section {
  title: string;
  paragraphs?: string[];
  /** Each with its lead, which is set in bold. */
  points?: [lead: string, rest: string][];
}

export type Article = (operator: Settings['operator']) => {
  summary: string;
  updated?: string;
  sections: Section[];
};
