import { MAX_WAIT_SECONDS, type ScanQuery } from '../../../core/api/scans.ts';
import type { Db } from '../../db/tables.ts';
import type { Announcements } from '../Announcements.ts';
import { isScan, UNFINISHED, type ScanKey } from '../scanState.ts';

async function isUnchanged(db: Db, key: ScanKey, after: number): Promise<boolean> {
  const unfinished = await db
    .selectFrom('scan')
    .select('revision')
    .where(isScan(key))
    .where(UNFINISHED)
    .executeTakeFirst();
  return unfinished !== undefined && unfinished.revision <= after;
}

/**
 * Resolves once the scan has ended, gone or passed the revision `after`, when `wait` is over, or on `release`.
 * It holds no database connection meanwhile.
 */
export async function waitForChange(
  { db, changes }: { db: Db; changes: Announcements },
  key: ScanKey,
  { after = Infinity, wait = after === Infinity ? 0 : MAX_WAIT_SECONDS }: Pick<ScanQuery, 'after' | 'wait'>,
  release: AbortSignal,
): Promise<void> {
  if (wait === 0 || release.aborted) return;
  const { promise, resolve, reject } = Promise.withResolvers<void>();
  const end = (): void => resolve();
  const check = (): void => void isUnchanged(db, key, after).then((unchanged) => unchanged || end(), reject);

  // Watching starts before the first look, so that no change falls between the two.
  const unwatch = changes.watch(key.id, check, check);
  const timer = setTimeout(end, wait * 1000);
  release.addEventListener('abort', end);
  check();
  await promise.finally(() => {
    unwatch();
    clearTimeout(timer);
    release.removeEventListener('abort', end);
  });
}
