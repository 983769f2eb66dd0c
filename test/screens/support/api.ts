import type { InputOf, OperationName, ReplyOf } from '@/functions/features';

/** For each operation, its reply, or a function that gives one or calls `refuse`. */
export type Replies = {
  [Name in OperationName]?:
    ReplyOf<Name> | ((input: InputOf<Name>) => ReplyOf<Name> | Promise<ReplyOf<Name>>);
};

let replies: Record<string, unknown> = {};
let calls: { name: string; input: unknown }[] = [];

export function resetApi() {
  replies = {};
  calls = [];
}

export function setReplies(more: Replies) {
  Object.assign(replies, more);
}

/** The inputs that an operation has been called with, oldest first. */
export const callsTo = (name: OperationName) =>
  calls.filter((made) => made.name === name).map(({ input }) => input);

export async function call(name: OperationName, input: unknown) {
  calls.push({ name, input });
  if (!(name in replies)) throw new Error(`The test gives no reply to ${name}`);
  const reply = replies[name];
  return typeof reply === 'function' ? reply(input) : reply;
}
