import type { ErrorCode } from '../core/api/errors.ts';

/** A refusal whose message is written for the shopper or the operator. Any other error is a bug or an outage. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  /** When trying again can succeed. */
  readonly retryAt: Date | undefined;

  constructor(code: ErrorCode, message: string, options: ErrorOptions & { retryAt?: Date } = {}) {
    super(message, options);
    this.code = code;
    this.retryAt = options.retryAt;
  }
}

export function messageOf(error: unknown): string {
  // Node reports a host with several addresses that all fail as one error with no message of its own.
  if (error instanceof AggregateError && !error.message) return error.errors.map(messageOf).join('; ');
  return error instanceof Error ? error.message : String(error);
}
