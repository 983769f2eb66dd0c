import { collection, type Writer } from '../core/firestore';
import type { Server } from '../core/server';

/** `jobs/{id}`: work that outlives the request that asked for it. */
export interface Job {
  kind: string;
  payload: object;
  dueAt: number;
  attempts: number;
}

export const jobs = collection<Job>('jobs');

export interface JobKind<Payload extends object = object> {
  kind: string;
  /** Without it, the job is tried until it succeeds. */
  maxAttempts?: number;
  /** May be cut off at any point and run again, so it must be safe to repeat. */
  run(server: Server, payload: Payload): Promise<void>;
}

export function defineJob<Payload extends object>(definition: JobKind<Payload>) {
  return {
    ...definition,
    /** Queues the job with the writer's other changes, so that neither happens without the other. */
    enqueue(server: Server, writer: Writer, payload: Payload, dueAt = server.now()): void {
      const job: Job = { kind: definition.kind, payload, dueAt, attempts: 0 };
      writer.set(jobs(server).doc(), job);
    },
  };
}
