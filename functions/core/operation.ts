import type * as z from 'zod';
import type { Entitlement, Tier } from '@/domain/billing/entitlement';
import { refuse } from '@/domain/errors';
import { denialOf, type Access } from '@/domain/member/access';
import type { User } from '@/domain/member/user';
import { check } from '@/domain/schemas';
import type { Server } from './server';

/** The signed-in person, as Firestore has them now. Token claims would lag by up to an hour. */
export interface Caller {
  id: string;
  user: User;
  entitlement: Entitlement | null;
  tier: Tier;
}

type Audience = Access | 'anyone';

export interface Operation<
  Schema extends z.ZodType = z.ZodType,
  Reply = unknown,
  Who extends Audience = Audience,
> {
  access: Who;
  input: Schema;
  /** How many calls by one person may succeed in an hour. */
  hourlyLimit?: number;
  /** Names the document that calls would contend for, so that they take turns. */
  turn?(input: z.output<Schema>, caller: Caller): string;
  run(
    server: Server,
    input: z.output<Schema>,
    caller: Who extends 'anyone' ? null : Caller,
  ): Promise<Reply>;
}

export function operation<Schema extends z.ZodType, Reply, Who extends Audience>(
  definition: Operation<Schema, Reply, Who>,
) {
  return definition;
}

export function requireAccess(caller: Caller, access: Access): void {
  const denial = denialOf(caller, access);
  if (denial) refuse(denial);
}

export function requireValid<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const checked = check(schema, input);
  return checked.ok
    ? checked.value
    : refuse('invalidInput', { field: checked.field, reason: checked.reason });
}
