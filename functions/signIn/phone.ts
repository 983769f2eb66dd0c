import { randomInt } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as z from 'zod';
import { Refusal, refuse } from '@/domain/errors';
import { utcDate } from '@/domain/profile/age';
import { CODE_RULES as RULES } from '@/domain/signIn/code';
import { codeSchema, phoneSchema } from '@/domain/signIn/schema';
import { MINUTE, SECOND } from '@/domain/time';
import { t } from '@/i18n';
import { deliveryFault } from '../core/faults';
import { collection, readAll } from '../core/firestore';
import { operation } from '../core/operation';
import { keyedHash, requireProvider, type Server } from '../core/server';
import { accountFor, phoneKey } from './accounts';

/** `signInAttempts/{keyed hash of the number}` */
interface Attempt {
  codeHash: string;
  sentAt: number;
  sends: number;
  wrongTries: number;
  /** An hour after the last send, when the counts are forgotten. */
  expiresAt: number;
}

export const signInAttempts = collection<Attempt>('signInAttempts');
const smsBudgets = collection<{ sent: number }>('smsBudgets');

const hashCode = (server: Server, phone: string, code: string) =>
  keyedHash(server, 'code', `${phone}:${code}`);

function waitOut(
  code: 'tooManyTries' | 'tooManyCodes',
  limit: number,
  attempt: Attempt,
  now: number,
): Refusal {
  return new Refusal(code, { limit, minutes: Math.ceil((attempt.expiresAt - now) / MINUTE) });
}

function requireMaySend(attempt: Attempt, now: number): void {
  if (attempt.wrongTries >= RULES.wrongTries)
    throw waitOut('tooManyTries', RULES.wrongTries, attempt, now);
  if (attempt.sends >= RULES.sends) throw waitOut('tooManyCodes', RULES.sends, attempt, now);
  const wait = attempt.sentAt + RULES.resendAfter - now;
  if (wait > 0) refuse('resendTooSoon', { seconds: Math.ceil(wait / SECOND) });
}

/** Never looks at accounts, so its reply cannot tell whether the number has one. */
export const sendCode = operation({
  access: 'anyone',
  input: z.object({ phone: phoneSchema }),
  async run(server, { phone }) {
    const sms = requireProvider(server, 'sms');
    const now = server.now();
    const budgetRef = smsBudgets(server).doc(utcDate(now));
    const [budget] = await readAll(server.db, [budgetRef]);
    if (budget && budget.sent >= RULES.dailyBudget) refuse('signInPaused');

    const code = String(randomInt(10 ** RULES.digits)).padStart(RULES.digits, '0');
    const ref = signInAttempts(server).doc(phoneKey(server, phone));
    await server.db.runTransaction(async (transaction) => {
      const [stored] = await readAll(transaction, [ref]);
      const earlier = stored && now < stored.expiresAt ? stored : undefined;
      if (earlier) requireMaySend(earlier, now);
      transaction.set(ref, {
        codeHash: hashCode(server, phone, code),
        sentAt: now,
        sends: (earlier?.sends ?? 0) + 1,
        wrongTries: earlier?.wrongTries ?? 0,
        expiresAt: now + RULES.window,
      });
    });
    await budgetRef.set({ sent: FieldValue.increment(1) }, { merge: true });
    await sms.send(phone, t('signIn.sms', { code })).catch(async (error: unknown) => {
      logger.error(deliveryFault('sms', error));
      // Or the next try would be told that a code is on its way.
      await ref.update({ sentAt: 0 });
      refuse('codeNotSent');
    });
    return { phone };
  },
});

export const verifyCode = operation({
  access: 'anyone',
  input: z.object({ phone: phoneSchema, code: codeSchema }),
  async run(server, { phone, code }) {
    const now = server.now();
    const ref = signInAttempts(server).doc(phoneKey(server, phone));
    // A wrong try is returned, not thrown, so that the transaction still counts it.
    const failed = await server.db.runTransaction(async (transaction) => {
      const [attempt] = await readAll(transaction, [ref]);
      if (!attempt || now >= attempt.sentAt + RULES.lifetime) refuse('codeExpired');
      if (attempt.wrongTries >= RULES.wrongTries) return attempt;
      if (attempt.codeHash === hashCode(server, phone, code)) {
        transaction.delete(ref);
        return null;
      }
      const counted = { ...attempt, wrongTries: attempt.wrongTries + 1 };
      transaction.set(ref, counted);
      return counted;
    });
    if (failed) {
      const count = RULES.wrongTries - failed.wrongTries;
      throw count > 0
        ? new Refusal('codeWrong', { count })
        : waitOut('tooManyTries', RULES.wrongTries, failed, now);
    }
    return { token: await server.auth.createCustomToken(await accountFor(server, { phone })) };
  },
});
