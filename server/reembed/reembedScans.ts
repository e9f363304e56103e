import { sql } from 'kysely';
import type { Embedding } from '../catalogue/embedding/embedDue.ts';
import { Halfvec, readHalfvec } from '../catalogue/search/Halfvec.ts';
import type { Db } from '../db/tables.ts';
import { packQueryVector, unpackQueryVector } from '../scans/storedQueryVectors.ts';
import type { StoredItem } from '../scans/tables.ts';
import type { PhotoView, QueryVector, Recipe } from '../vision/types.ts';

interface Move {
  from: string;
  to: Recipe;
}

const BATCH = 200;

/**
 * Carries a query vector over with no photo: its closest product stands in for it, shortened to the likeness that the two
 * had, so that the scan still finds that product and its like, and claims no closer match than before.
 */
async function carriedOver(
  db: Db,
  { category, vector }: QueryVector,
  { from, to }: Move,
): Promise<QueryVector> {
  const { rows } = await sql<{ bytes: Uint8Array; likeness: number }>`
    select halfvec_send(newer.embedding) as bytes, inner_product(older.embedding, ${new Halfvec(vector)}::halfvec) as likeness
    from product_vector older
    join product_vector newer on newer.product_id = older.product_id and newer.version = ${to.version}
    join product on product.id = older.product_id
    where older.version = ${from} and product.category = ${category}
    order by likeness desc limit 1
  `.execute(db);
  const [closest] = rows;
  if (!closest) return { category, vector: new Float32Array(to.dimensions) };
  return { category, vector: readHalfvec(closest.bytes).map((value) => value * closest.likeness) };
}

/** The items keep their boxes and names, so no detector is called. They gain what they lack of their cut. */
const readAgain = (
  view: PhotoView,
  items: StoredItem[],
): Promise<{ item: StoredItem; queryVectors: QueryVector[] }[]> =>
  Promise.all(
    items.map(async (item) => {
      const [cut, queryVectors] = await Promise.all([view.cutOf(item), view.queryVectors(item)]);
      return { item: { ...item, cut: { ...cut, ...item.cut } }, queryVectors };
    }),
  );

/** Returns false if the scan stays behind. */
async function reembed(
  { services, vision, signal }: Embedding,
  id: string,
  move: Move,
  keepsLost: boolean,
): Promise<boolean> {
  const { db, blobs } = services;
  const scan = await db
    .selectFrom('scan')
    .select(['items', 'probes', 'revision', 'photoKey', 'photoWidth as width', 'photoHeight as height'])
    .where('id', '=', id)
    .where('recipeVersion', '=', move.from)
    .executeTakeFirst();
  if (!scan) return true;
  const { items, revision, width, height } = scan;
  const jpeg = await blobs.get(scan.photoKey);
  const read =
    jpeg &&
    (await readAgain(vision.open({ jpeg, width, height }, signal), items).catch((error) => {
      // A photo that no longer decodes is as good as lost.
      if (signal.aborted) throw error;
      return null;
    }));
  if (!read && keepsLost) return false;
  const queryVectors =
    read?.map((one) => one.queryVectors) ??
    (await Promise.all(
      scan.probes!.map((ofItem) =>
        Promise.all(
          ofItem.map(async (stored) => {
            // An item that was changed during the upgrade has its new query vectors already.
            const { version: from = move.from } = stored;
            const queryVector = unpackQueryVector(stored);
            return from === move.to.version
              ? queryVector
              : carriedOver(db, queryVector, { from, to: move.to });
          }),
        ),
      ),
    ));
  // One that was edited meanwhile comes up again in a later batch.
  await db
    .updateTable('scan')
    .set({
      recipeVersion: move.to.version,
      items: JSON.stringify(read?.map(({ item }) => item) ?? items),
      probes: JSON.stringify(queryVectors.map((ofItem) => ofItem.map(packQueryVector))),
    })
    .where('id', '=', id)
    .where('revision', '=', revision)
    .execute();
  return true;
}

/**
 * Moves the scans of the version `from` to this release's, one at a time, so that new scans keep most of the cores.
 * With `keepsLost`, those whose photos are lost stay behind, in case the photos come back.
 */
export async function reembedScans(
  run: Embedding,
  from: string,
  { keepsLost }: { keepsLost: boolean },
): Promise<void> {
  const move = { from, to: run.vision.recipe };
  const lost: string[] = [];
  for (;;) {
    // At random, so that several workers share them.
    const batch = await run.services.db
      .selectFrom('scan')
      .select('id')
      .where('recipeVersion', '=', from)
      .where('status', '=', 'done')
      .where(sql<boolean>`id <> all(${lost}::uuid[])`)
      .orderBy(sql`random()`)
      .limit(BATCH)
      .execute();
    if (batch.length === 0) return;
    for (const { id } of batch) {
      run.signal.throwIfAborted();
      if (!(await reembed(run, id, move, keepsLost))) lost.push(id);
    }
  }
}
