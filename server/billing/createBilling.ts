import type { Entitlement } from '../../core/api/account.ts';
import { hasAccess, statusAt } from '../../core/entitlement.ts';
import { ERASURE_QUEUE, type Erasure } from '../accounts/queues.ts';
import { messageOf, Refusal } from '../errors.ts';
import { isAccountGone, unavailable } from '../http/asRefusal.ts';
import { countAttempt } from '../http/countAttempt.ts';
import type { Services } from '../services.ts';
import type { VendorSettings } from '../settings.ts';
import { createRevenueCat } from './createRevenueCat.ts';
import { standingOf, type Standing } from './subscriber.ts';

export interface Billing {
  /** Throws the 402, or a 503 when RevenueCat cannot say whether one is due. */
  requireAccess(userId: string): Promise<void>;
  entitlement(userId: string): Promise<Entitlement>;
  /** Re-reads those of the users who still have an account. */
  sync(userIds: readonly string[]): Promise<void>;
}

const MINUTE_MS = 60_000;
// A count and not a pause between reads, so that a purchase made just after a 402 is seen at once.
export const REREADS_PER_MINUTE = 10;
// In case the webhook about a refund never arrived.
const TRUSTED_MS = 24 * 60 * MINUTE_MS;

const NEVER_READ: Standing = {
  status: 'none',
  plan: null,
  expiresAt: null,
  trialUsed: false,
  readAt: new Date(0),
};

export function createBilling(
  services: Pick<Services, 'db' | 'boss' | 'log' | 'now'>,
  vendors: VendorSettings,
): Billing {
  const { db, boss, log, now } = services;
  const revenueCat = createRevenueCat(vendors);

  async function stored(userId: string): Promise<Standing> {
    const row = await db
      .selectFrom('entitlement')
      .selectAll()
      .where('userId', '=', userId)
      .executeTakeFirst();
    return row ?? NEVER_READ;
  }

  function current(userId: string, { status, plan, expiresAt, trialUsed }: Standing): Entitlement {
    const read = { status, expiresAt: expiresAt?.toISOString() ?? null };
    return { userId, plan, trialUsed, ...read, status: statusAt(read, now()) };
  }

  async function reread(userId: string): Promise<void> {
    const standing = standingOf(await revenueCat.readCustomer(userId));
    await db
      .insertInto('entitlement')
      .values({ userId, ...standing })
      .onConflict((conflict) =>
        // Of two reads that overlap, the later one wins, whichever is answered first.
        conflict.column('userId').doUpdateSet(standing).where('entitlement.readAt', '<=', standing.readAt),
      )
      .execute()
      .catch(async (error) => {
        // The account was deleted during the read, which may have made its customer anew.
        if (isAccountGone(error))
          await boss.send(ERASURE_QUEUE, { kind: 'customer', userId } satisfies Erasure);
        throw error;
      });
  }

  async function refreshed(userId: string): Promise<Entitlement> {
    const { attempts } = await countAttempt(services, `reread ${userId}`, MINUTE_MS);
    const throttled = attempts > REREADS_PER_MINUTE;
    if (!throttled) await reread(userId);
    const standing = await stored(userId);
    // None of this minute's reads has been answered, so what is stored says nothing about now.
    if (throttled && +now() - +standing.readAt > 2 * MINUTE_MS) throw unavailable();
    return current(userId, standing);
  }

  /** Re-reads a subscription that has run out or was last read long ago, and falls back on what is stored. */
  async function checked(userId: string, standing: Standing): Promise<Entitlement> {
    const known = current(userId, standing);
    const doubtful = known.status === 'expired' || +now() - +standing.readAt > TRUSTED_MS;
    if (!hasAccess(standing.status) || !doubtful) return known;
    return refreshed(userId).catch((error: Error) => {
      log.warn(messageOf(error.cause ?? error));
      return known;
    });
  }

  return {
    entitlement: async (userId) => checked(userId, await stored(userId)),

    async requireAccess(userId) {
      const standing = await stored(userId);
      const allowed = hasAccess(current(userId, standing).status);
      const { status } = await (allowed ? checked(userId, standing) : refreshed(userId));
      if (!hasAccess(status)) throw new Refusal('subscription_required', 'Subscribe to start a new scan.');
    },

    async sync(userIds) {
      if (userIds.length === 0) return;
      const accounts = await db.selectFrom('account').select('id').where('id', 'in', userIds).execute();
      await Promise.all(accounts.map(({ id }) => reread(id)));
    },
  };
}
