import { randomUUID } from 'node:crypto';

import { localServer } from '@/dev/hub/server';
import { isRefusal, refuse } from '@/domain/errors';
import type { SwipeAction } from '@/domain/pair/pair';
import type { Verdict } from '@/domain/review/application';
import { applications } from '@/functions/application/collections';
import { readQuery } from '@/functions/core/firestore';
import type { Server } from '@/functions/core/server';
import type { InputOf, OperationName } from '@/functions/features';
import { users } from '@/functions/members/collections';
import { dispatch } from '@/functions/router';

import { phoneOf, type Name } from './cast';

/** The server with its clock set back. */
export const serverAt = (ago: number): Server => ({ ...localServer, now: () => Date.now() - ago });

export async function findUser(name: Name) {
  const holders = await readQuery(users(localServer).where('phone', '==', phoneOf(name)));
  return holders.find(({ deletedAt }) => deletedAt === null);
}

export const idOf = async (name: Name) => (await findUser(name))?.id ?? refuse('memberUnavailable');

/** Calls an operation as one of the cast, `ago` milliseconds in the past. It retries as the app does. */
export async function act<Operation extends OperationName>(
  name: Name,
  operation: Operation,
  input: InputOf<Operation>,
  ago = 0,
) {
  for (;;) {
    try {
      return await dispatch(serverAt(ago), await idOf(name), operation, input);
    } catch (error) {
      if (!isRefusal(error, 'busy')) throw error;
    }
  }
}

export function swipe(from: Name, action: SwipeAction, toId: string, ago = 0) {
  return act(from, 'discover.swipe', { id: randomUUID(), toId, action }, ago);
}

export async function decide(
  reviewer: Name,
  userId: string,
  verdict: { decision: Verdict; note?: string },
  ago = 0,
) {
  const [pending] = await readQuery(
    applications(localServer).where('userId', '==', userId).where('decision', '==', 'pending'),
  );
  const { id, version } = pending ?? refuse('applicationGone');
  await act(reviewer, 'review.decide', { applicationId: id, version, ...verdict }, ago);
}
