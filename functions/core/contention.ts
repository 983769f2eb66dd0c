import { GrpcStatus } from 'firebase-admin/firestore';

const CONTENTION_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.RESOURCE_EXHAUSTED,
];

// A read that the SDK retries after a lock timeout fails with INVALID_ARGUMENT and this message.
const CLOSED_TRANSACTION_MESSAGE = /transaction (has expired|is invalid or closed)/i;

/** Whether `error` is a Firestore failure under load, which a retry of the call can resolve. */
export function isContentionError(error: unknown): boolean {
  if (!(error instanceof Error) || !('code' in error)) return false;
  if (error.code === GrpcStatus.INVALID_ARGUMENT) {
    return CLOSED_TRANSACTION_MESSAGE.test(error.message);
  }
  return CONTENTION_CODES.includes(error.code);
}
