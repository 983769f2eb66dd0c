import { t, type ErrorCode, type TextValues } from '@/i18n';

/** A typed "no" whose message is fit to show. Anything else that is thrown is a fault. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly code: ErrorCode,
    readonly details: TextValues = {},
  ) {
    super(t(`errors.${code}`, details));
  }
}

export function refuse(code: ErrorCode, details?: TextValues): never {
  throw new Refusal(code, details);
}

export function isRefusal<Code extends ErrorCode>(
  error: unknown,
  ...codes: Code[]
): error is Refusal & { code: Code } {
  return error instanceof Refusal && codes.some((code) => code === error.code);
}

/** Whether sending the same request again may succeed. */
export function isTransient(error: unknown): boolean {
  return isRefusal(error, 'busy', 'offline', 'unreachable', 'internal');
}

export function messageOf(error: unknown): string {
  return error instanceof Refusal ? error.message : t('errors.internal');
}
