/** Like `Promise.all`, but a failure waits for the rest, since a function is frozen once it ends. */
export async function finishAll(tasks: unknown[]): Promise<void> {
  for (const result of await Promise.allSettled(tasks)) {
    if (result.status === 'rejected') throw result.reason;
  }
}

/** A vendor's error may quote the number or the words that it was given, so the log gets only its kind. */
export function deliveryFault(provider: 'sms' | 'push', error: unknown): Error {
  const { name, status, code } = Object(error);
  return new Error(
    `The ${provider} provider failed: ${[name, status, code].filter(Boolean).join(' ')}`,
  );
}
