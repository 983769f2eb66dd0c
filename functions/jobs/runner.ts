import * as logger from 'firebase-functions/logger';
import { MINUTE, SECOND } from '@/domain/time';
import { finishAll } from '../core/faults';
import { forEachIn, readAll } from '../core/firestore';
import type { Server } from '../core/server';
import { features } from '../features';
import { jobs, type Job } from './queue';

export const JOB_TIME_LIMIT_SECONDS = 540;
const LEASE = JOB_TIME_LIMIT_SECONDS * SECOND + MINUTE;

const kinds = new Map(
  features.flatMap((feature) => feature.jobs ?? []).map((job) => [job.kind, job]),
);

/** Takes a due job by putting it off until its runner must be dead, so a crash needs no clean-up. */
function lease(server: Server, id: string): Promise<Job | null> {
  const ref = jobs(server).doc(id);
  return server.db.runTransaction(async (transaction) => {
    const [job] = await readAll(transaction, [ref]);
    if (!job || job.dueAt > server.now()) return null;
    const leased = { ...job, dueAt: server.now() + LEASE, attempts: job.attempts + 1 };
    transaction.set(ref, leased);
    return leased;
  });
}

export async function runJob(server: Server, id: string): Promise<void> {
  const job = await lease(server, id);
  if (!job) return;
  const kind = kinds.get(job.kind);
  try {
    if (!kind) throw new Error('No feature defines this kind of job');
    await kind.run(server, job.payload);
  } catch (error) {
    logger.error(`Job ${job.kind} failed on attempt ${job.attempts}`, error);
    if (job.attempts < (kind?.maxAttempts ?? Infinity)) return;
  }
  await jobs(server).doc(id).delete();
}

export async function runDueJobs(server: Server): Promise<void> {
  const due = jobs(server).where('dueAt', '<=', server.now()).orderBy('dueAt');
  await forEachIn(due, (_, { id }) => runJob(server, id));
}

/** Tidies what has expired, and finishes the jobs that died or were set for later. */
export async function sweep(server: Server): Promise<void> {
  const steps = features.flatMap((feature) => feature.tidy ?? []);
  await finishAll(steps.map((tidy) => tidy(server))).finally(() => runDueJobs(server));
}
