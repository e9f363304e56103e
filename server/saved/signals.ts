import { randomUUID } from 'node:crypto';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Dismissals, NewSignal } from '../../core/api/products.ts';
import { MAX_DISMISSALS } from '../../core/limits.ts';
import { SIGNAL_WINDOW } from '../../core/ranking.ts';
import { withAccountLocked } from '../accounts/withAccountLocked.ts';
import type { Db, Tables } from '../db/tables.ts';
import type { Services } from '../services.ts';
import { limitReached } from './limits.ts';
import { takeSnapshot } from './snapshots.ts';

/** More than count at any one time, since taking one back lets an older one count again. */
export const SIGNALS_KEPT = SIGNAL_WINDOW + 100;

/** Written out as in the partial index, which the planner cannot match to a parameter. */
const DISMISS = sql.lit('dismiss' as const);

const dismissals = (db: Db, userId: string): SelectQueryBuilder<Tables, 'signal', object> =>
  db.selectFrom('signal').where('userId', '=', userId).where('event', '=', DISMISS);

const countDismissals = (db: Db, userId: string): Promise<{ count: number }> =>
  dismissals(db, userId)
    .select(({ fn }) => fn.count<number>('productId').distinct().as('count'))
    .executeTakeFirstOrThrow();

/** A product that has left the catalogue is still counted, but has no group to hide. */
export async function listDismissals(db: Db, userId: string): Promise<Dismissals> {
  const rows = await dismissals(db, userId)
    .leftJoin('product', 'product.id', 'signal.productId')
    .select(['signal.productId as id', 'product.groupId as styleId'])
    .distinct()
    .orderBy('signal.productId')
    .execute();
  return {
    count: rows.length,
    products: rows.flatMap(({ id, styleId }) => (styleId ? { id, styleId } : [])),
  };
}

export async function removeDismissals(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('signal').where('userId', '=', userId).where('event', '=', DISMISS).execute();
}

/** Of the old signals only the last dismissal of each product still does anything. */
async function dropSpentSignals(transaction: Db, userId: string): Promise<void> {
  await sql`
    delete from signal where user_id = ${userId} and id in (
      select id from (
        select id, event,
          row_number() over (order by at desc nulls last, id desc) as place,
          row_number() over (partition by event, product_id order by at desc nulls last, id desc) as repeat
        from signal where user_id = ${userId}
      ) ranked
      where place > ${SIGNALS_KEPT} and (event <> 'dismiss' or repeat > 1)
    )
  `.execute(transaction);
}

export async function logSignal(
  { db, now }: Pick<Services, 'db' | 'now'>,
  userId: string,
  { id = randomUUID(), productMatchId: productId, event, at }: NewSignal,
): Promise<{ id: string }> {
  const product = await db
    .selectFrom('product')
    .select(['tier', 'category'])
    .where('id', '=', productId)
    .executeTakeFirst();
  if (!product) {
    // A tap on a saved product that has left the catalogue teaches nothing, but it is no error.
    await takeSnapshot(db, userId, productId);
    return { id };
  }
  // A phone whose clock runs ahead must not hold a place among the newest signals for good.
  const time = at ? Math.max(0, Math.min(Date.parse(at), +now())) : now();
  await withAccountLocked(db, userId, async (transaction) => {
    const added = await transaction
      .insertInto('signal')
      .values({ userId, id, productId, ...product, event, at: new Date(time) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!added) return;
    if (event === 'dismiss' && (await countDismissals(transaction, userId)).count > MAX_DISMISSALS) {
      throw limitReached(MAX_DISMISSALS, 'hidden products', 'Bring them back in Profile first');
    }
    await dropSpentSignals(transaction, userId);
  });
  return { id };
}

export async function removeSignal(db: Db, userId: string, id: string): Promise<void> {
  await db
    .deleteFrom('signal')
    .where((eb) => eb.and({ userId, id }))
    .execute();
}
