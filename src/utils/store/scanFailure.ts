import { failureOf, type Failure } from '../api/failure';
import type { ScanRecord } from './types';

/** Why a scan failed, or why a pending share waits. */
export function scanFailure({ status, errorCode, resetAt }: ScanRecord): Failure | null {
  if (status !== 'failed' && status !== 'pending') return null;
  return { ...failureOf(errorCode ?? 'analysis_failed'), resetAt };
}

/** False where the photo or link itself is the problem. */
export function canRetry(scan: ScanRecord): boolean {
  const code = scanFailure(scan)?.code;
  return (
    code !== undefined && !code.startsWith('photo_') && code !== 'unreadable_url' && code !== 'not_found'
  );
}

/** The server has refused this scan until a time that is still to come, and would refuse any other. */
export const meetsDailyLimit = ({ resetAt }: ScanRecord, now: number): boolean =>
  resetAt !== undefined && Date.parse(resetAt) > now;
