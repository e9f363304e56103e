import { isDeepStrictEqual } from 'node:util';
import { sql, type SelectQueryBuilder } from 'kysely';
import pLimit from 'p-limit';
import { readProductPicture } from '../catalogue/readProductPicture.ts';
import { storeVectors } from '../catalogue/search/storeVectors.ts';
import { tidySearch } from '../catalogue/search/tidySearch.ts';
import type { Db, Tables } from '../db/tables.ts';
import type { Services } from '../services.ts';
import type { Vision } from '../vision/types.ts';
import { markInUse, otherRecipes } from './recipes.ts';

export interface Reembedding {
  services: Pick<Services, 'db' | 'blobs' | 'log' | 'now'>;
  vision: Vision;
  signal: AbortSignal;
  onProgress: (message: string) => void;
}

const BATCH = 200;
/** More lost pictures than this means the wrong store, and going on would leave most searches empty. */
const MOST_LOST = 0.1;

const lacking = (db: Db, version: string): SelectQueryBuilder<Tables, 'product', object> =>
  db
    .selectFrom('product')
    .where(
      sql<boolean>`not exists (select from product_vector where product_id = product.id and version = ${version})`,
    );

const countOf = async (products: SelectQueryBuilder<Tables, 'product', object>): Promise<number> =>
  (await products.select(sql<number>`count(*)`.as('count')).executeTakeFirstOrThrow()).count;

/** Returns false if the product's picture is lost. */
async function reembed({ services: { db, blobs }, vision }: Reembedding, id: string): Promise<boolean> {
  const subject = (reader: Db) =>
    lacking(reader, vision.recipe.version).select(['imageKey', 'category', 'kind']).where('id', '=', id);
  const product = await subject(db).executeTakeFirst();
  if (!product) return true;
  const picture = await readProductPicture(blobs, product.imageKey);
  if (!picture) {
    // Its shop's next refresh then fetches the picture again.
    await db.updateTable('product').set({ imageVersion: '' }).where('id', '=', id).execute();
    return false;
  }
  const vector = await vision.embedProduct(picture, product);
  await db.transaction().execute(async (transaction) => {
    // An import may have changed it meanwhile. A later batch then takes it again.
    if (isDeepStrictEqual(product, await subject(transaction).forShare().executeTakeFirst())) {
      await storeVectors(transaction, vision.recipe, [{ productId: id, vector }]);
    }
  });
  return true;
}

/**
 * Returns once every product that another release stored has a vector by this one's recipe too. Call it before
 * making probes. Batches are drawn at random, so that several processes share the work.
 */
export async function reembedProducts(run: Reembedding): Promise<void> {
  const { services, vision, signal, onProgress } = run;
  const { db, log, now } = services;
  if ((await otherRecipes(db, vision.recipe)).length === 0) return;
  const total = await countOf(db.selectFrom('product'));
  const turn = pLimit(2 * vision.lanes);
  const lost: string[] = [];
  let lostOnSale = 0;

  for (let batches = 0; ; batches++) {
    await markInUse(db, vision.recipe, now());
    const due = lacking(db, vision.recipe.version).where(sql<boolean>`id <> all(${lost}::uuid[])`);
    const batch = await due
      .select(['id', 'available'])
      .orderBy(sql`random()`)
      .limit(BATCH)
      .execute();
    if (batch.length === 0) {
      if (batches > 0) await tidySearch(db);
      break;
    }
    onProgress(
      `Updating the catalogue for this release's models: ${await countOf(due)} of ${total} products to go`,
    );
    await turn.map(batch, async ({ id, available }) => {
      signal.throwIfAborted();
      if (await reembed(run, id)) return;
      lost.push(id);
      if (available) lostOnSale++;
    });
    if (lostOnSale > MOST_LOST * total) {
      throw new Error(
        `The pictures of ${lost.length} of ${total} products are not in the store, so the catalogue cannot be updated. Check OUTFIT_HOME and S3_BUCKET, or fetch them again with: outfit shops refresh`,
      );
    }
  }
  if (lost.length > 0)
    log.warn(`${lost.length} products have lost their pictures, and wait for their shop's refresh.`);
}
