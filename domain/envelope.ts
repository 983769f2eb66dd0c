import type { ErrorCode, TextValues } from '@/i18n';

/** What the `api` function takes. */
export interface Call {
  name: string;
  input: unknown;
}

/** What it answers. A refusal is an answer like any other; `now` sets the app's clock. */
export type Answer<Reply = unknown> = { now: number } & (
  { reply: Reply } | { refusal: { code: ErrorCode; details: TextValues } }
);
