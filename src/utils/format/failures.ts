import { opensPrompt, type Failure } from '../api/failure';
import { formatMoment } from './dates';

/** Null for the failures that open the paywall or the consent dialog, which speak for themselves. */
export const visibleFailure = (failure: Failure | null): Failure | null =>
  failure && opensPrompt(failure.code) ? null : failure;

/** What the shopper can do about a scan that did not start or finish. */
export function adviceFor({ code, resetAt }: Failure, now: number): string | undefined {
  if (resetAt) return `Your next scan: ${formatMoment(resetAt, now)}.`;
  if (code === 'offline') return 'A new scan needs a connection. Your past scans and saved finds still open.';
  return undefined;
}
