import type { Services } from '../services.ts';
import type { AppleEvent } from './createApple.ts';
import { deleteAccount } from './deleteAccount.ts';

/** Apple has sent both spellings. */
const DELETIONS = ['account-deleted', 'account-delete'];

/** Events about email are of no interest, since no address is stored. Hearing one twice changes nothing more. */
export async function followAppleEvent(
  services: Pick<Services, 'db' | 'boss' | 'blobs' | 'log' | 'now'>,
  { type, subject, at }: AppleEvent,
): Promise<void> {
  const { db } = services;
  const account = await db
    .selectFrom('account')
    .select('id')
    .where('appleSubject', '=', subject)
    .executeTakeFirst();
  if (!account) return;
  if (DELETIONS.includes(type)) return deleteAccount(services, account.id);
  if (type !== 'consent-revoked') return;
  // A notification can be late, and the user may have signed in again since.
  await db.deleteFrom('session').where('userId', '=', account.id).where('startedAt', '<=', at).execute();
}
