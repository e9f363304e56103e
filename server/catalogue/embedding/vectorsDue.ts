// The queue of vectors to make, which imports and new recipes fill and every worker shares. It is a table and not
// pg-boss's, because a search asks what is in it, and a product that changes again must keep one place in it.
import { sql, type Generated, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../../db/tables.ts';
import type { ProductFacts, Recipe } from '../../vision/types.ts';
import { DRAWINGS } from '../shops.ts';

declare module '../../db/tables.ts' {
  interface Tables {
    vectorDue: {
      productId: string;
      version: string;
      shopId: string | null;
      /** Changes when the product does, which voids the work in hand. The outside search's are negative, to come first. */
      turn: Generated<number>;
      /** Part of a first import or a new recipe, so results are incomplete without it. A day's few changes are not. */
      awaited: boolean;
      /** Its picture was not in the store. */
      lost: Generated<boolean>;
      claimedUntil: Date | null;
    };
  }
}

export interface Claim extends ProductFacts {
  productId: string;
  turn: number;
  imageKey: string;
  isOutside: boolean;
}

type DueRows = SelectQueryBuilder<Tables, 'vectorDue', object>;

/** What a killed process had in hand is taken again after this. */
const CLAIM = sql`interval '30 seconds'`;
const LACKS_VECTOR = sql`not exists (
  select from product_vector where product_id = product.id and version = recipe.version
)`;

/**
 * Queues, for every recipe, the `changed` products and any of the others that has no vector. One that was queued
 * while its shop was removed becomes that shop's again.
 */
export async function queueProducts(
  db: Db,
  { ids, changed, awaited }: { ids: string[]; changed: string[]; awaited: boolean },
): Promise<void> {
  await sql`
    insert into vector_due (product_id, version, shop_id, awaited)
    select id, version, shop_id, ${awaited} from product, recipe
    where id = any(${ids}::uuid[]) and (id = any(${changed}::uuid[]) or ${LACKS_VECTOR})
    on conflict (product_id, version) do update
      set turn = default, lost = false, claimed_until = null, shop_id = excluded.shop_id, awaited = vector_due.awaited or excluded.awaited
      where excluded.product_id = any(${changed}::uuid[]) or (vector_due.shop_id is null and excluded.shop_id is not null)
  `.execute(db);
}

/** Queues whatever has no vector by this recipe: first what is on offer, mixed so that every category soon has some. */
export async function queueCatalogue(db: Db, version: string): Promise<void> {
  await sql`
    insert into vector_due (product_id, version, shop_id, awaited)
    select id, version, shop_id, available from product, recipe
    where version = ${version} and ${LACKS_VECTOR} and (found_for is null or available)
    order by available desc, id
    on conflict do nothing
  `.execute(db);
}

/** Call it before making vectors or query vectors. A recipe that is new to the database gets the whole catalogue to do. */
export async function adoptRecipe(db: Db, recipe: Recipe, now: Date): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    const { numInsertedOrUpdatedRows } = await transaction
      .insertInto('recipe')
      .values({ version: recipe.version, definition: recipe, usedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirstOrThrow();
    if (numInsertedOrUpdatedRows) await queueCatalogue(transaction, recipe.version);
  });
}

/** For when lost pictures may be back. */
export async function retryLost(db: Db, shopId?: string): Promise<void> {
  await db
    .updateTable('vectorDue')
    .set({ lost: false, claimedUntil: null })
    .where('lost', '=', true)
    .$if(shopId !== undefined, (rows) => rows.where('shopId', '=', shopId!))
    .execute();
}

/** What can be worked on. Its conditions are written out as in the partial indexes. */
export const dueRows = (db: Db, version: string, shopId?: string): DueRows =>
  db
    .selectFrom('vectorDue')
    .where('version', '=', version)
    .where(sql<boolean>`not lost`)
    .$if(shopId !== undefined, (rows) => rows.where('shopId', '=', shopId!));

export const hasAny = async (rows: DueRows): Promise<boolean> =>
  (await rows.select('turn').limit(1).execute()).length > 0;

export const countOf = async (rows: DueRows): Promise<number> =>
  (await rows.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow()).count;

export const IS_OUTSIDE = sql<boolean>`turn < 0`;
export const IS_CLAIMED = sql<boolean>`coalesce(claimed_until > now(), false)`;

/** Takes the first of `rows` that no process has in hand. */
export const claim = (db: Db, rows: DueRows, count: number): Promise<Claim[]> =>
  db
    .with(
      (common) => common('free').materialized(),
      () =>
        rows
          .select(['productId', 'version'])
          .where(({ not }) => not(IS_CLAIMED))
          .orderBy('turn')
          .limit(count)
          .forUpdate()
          .skipLocked(),
    )
    .updateTable('vectorDue')
    .from(['free', 'product'])
    .set({ claimedUntil: sql`now() + ${CLAIM}` })
    .whereRef('vectorDue.productId', '=', 'free.productId')
    .whereRef('vectorDue.version', '=', 'free.version')
    .whereRef('product.id', '=', 'free.productId')
    .returning([
      'vectorDue.productId',
      'turn',
      'imageKey',
      'category',
      'kind',
      'statedCut',
      sql<boolean>`product.shop_id is not distinct from ${DRAWINGS.id}`.as('isDrawing'),
      sql<boolean>`found_for is not null`.as('isOutside'),
    ])
    .execute();

/** Whether a search by this recipe sees only a part of the shops, as during a first import or after an upgrade. */
export async function isStillReading(db: Db, version: string | null): Promise<boolean> {
  const { rows } = await sql<{ reading: boolean }>`
    select exists (select from shop where importing and refreshed_at is null and error is null)
      or exists (select from vector_due where version = ${version} and awaited and not lost) as reading
  `.execute(db);
  return rows[0]!.reading;
}
