import { tierAt } from '@/domain/billing/entitlement';
import { refuse } from '@/domain/errors';
import { isContentionError } from './core/contention';
import { readAll } from './core/firestore';
import { requireAccess, requireValid, type Caller, type Operation } from './core/operation';
import { callsThisHour, countCall, rates } from './core/rates';
import type { Server } from './core/server';
import { inTurn } from './core/turns';
import { operations, type InputOf, type OperationName, type ReplyOf } from './features';
import { entitlements, users } from './members/collections';

const table = new Map<unknown, Operation>(Object.entries(operations));

// Far above any real input, so that a huge one is turned away before it is examined.
const MOST_INPUT_CHARACTERS = 64_000;

function readInput({ input }: Operation, raw: unknown): unknown {
  if (JSON.stringify(raw ?? null).length > MOST_INPUT_CHARACTERS) refuse('inputTooLarge');
  return requireValid(input, raw);
}

async function readCaller(server: Server, id: string): Promise<Caller> {
  const [user, entitlement = null] = await readAll(server.db, [
    users(server).doc(id),
    entitlements(server).doc(id),
  ]);
  // A deleted account's token stays valid until it expires.
  if (!user || user.deletedAt !== null) refuse('signedOut');
  return { id, user, entitlement, tier: tierAt(entitlement, server.now()) };
}

async function run(
  server: Server,
  userId: string | null,
  name: string,
  rawInput: unknown,
): Promise<unknown> {
  const operation = table.get(name) ?? refuse('unknownOperation');
  const { access, hourlyLimit } = operation;
  if (access === 'anyone') return operation.run(server, readInput(operation, rawInput), null);
  if (!userId) refuse('signedOut');

  const [caller, [usage]] = await Promise.all([
    readCaller(server, userId),
    readAll(server.db, hourlyLimit ? [rates(server).doc(userId)] : []),
  ]);
  requireAccess(caller, access);
  const input = readInput(operation, rawInput);
  if (hourlyLimit && callsThisHour(server, usage, name) >= hourlyLimit) {
    refuse('tooFast', { limit: hourlyLimit });
  }

  const work = () => operation.run(server, input, caller);
  const turn = operation.turn?.(input, caller);
  const reply = await (turn ? inTurn(server, turn, work) : work());
  if (hourlyLimit) await countCall(server, userId, usage, { name, hourlyLimit });
  return reply;
}

/** Checks access, input and rate, then runs the operation. The one way into the server. */
export async function route(
  server: Server,
  userId: string | null,
  name: string,
  input: unknown,
): Promise<unknown> {
  try {
    return await run(server, userId, name, input);
  } catch (error) {
    if (isContentionError(error)) refuse('busy');
    throw error;
  }
}

/** `route`, typed, for callers in the same process. */
export const dispatch = route as <Name extends OperationName>(
  server: Server,
  userId: string | null,
  name: Name,
  input: InputOf<Name>,
) => Promise<ReplyOf<Name>>;
