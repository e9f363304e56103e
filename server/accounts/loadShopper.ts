import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { SIGNAL_WINDOW } from '../../core/ranking.ts';
import type { Shopper } from '../catalogue/search/types.ts';
import { accountDeleted } from '../http/asRefusal.ts';
import type { Services } from '../services.ts';
import { budgetOf } from './profile.ts';

/** One round trip, because every reading of a scan needs it. */
export async function loadShopper({ db }: Pick<Services, 'db'>, userId: string): Promise<Shopper> {
  const own = db.selectFrom('signal').where('userId', '=', userId);
  const recent = own
    .select(['event', 'tier', 'category'])
    .where('at', 'is not', null)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(SIGNAL_WINDOW);
  const hidden = own.select('productId').distinct().where('event', '=', sql.lit('dismiss'));
  const { budgetMin, budgetMax, currency, ...shopper } = await db
    .selectFrom('account')
    .select([
      'style',
      'department',
      'budgetMin',
      'budgetMax',
      'currency',
      'sizes',
      'knownSizeOnly',
      'country',
      'newOnly',
    ])
    .select([jsonArrayFrom(recent).as('signals'), sql<string[]>`to_json(array${hidden})`.as('dismissed')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(accountDeleted);
  return { ...shopper, budget: budgetOf({ budgetMin, budgetMax, currency }) };
}
