import { randomUUID } from 'node:crypto';
import type { InputOf } from '@/functions/features';
import type { Person } from './people';

type Someone = { id: string };

export const writeTo = (from: Person, to: Someone, more: Partial<InputOf<'requests.send'>> = {}) =>
  from.call('requests.send', { id: randomUUID(), toId: to.id, text: 'Good evening', ...more });

/** Resolves to the report's id. */
export async function report(
  from: Person,
  target: Someone,
  more: Partial<InputOf<'safety.report'>> = {},
) {
  const input = { id: randomUUID(), targetId: target.id, reason: 'harassment' as const, ...more };
  await from.call('safety.report', input);
  return input.id;
}

export const block = (from: Person, { id }: Someone) => from.call('safety.block', { memberId: id });
