import { messageOf } from '../../errors.ts';
import { FeedError } from '../feed/FeedError.ts';
import { tidySearch } from '../search/tidySearch.ts';
import { findShop, removeSampleShops, removeShop, ShopRemoved, type Shop } from '../shops.ts';
import { applyFeed, type ImportRun, type Tally } from './applyFeed.ts';
import { describeSkips } from './describeReport.ts';
import { matchStored } from './matchStored.ts';
import type { SkipCount, Spool } from './Spool.ts';
import { spoolFeed } from './spoolFeed.ts';
import { BUSY, tryShopLock, withShopLock } from './withShopLock.ts';

export interface ImportReport extends Tally {
  rows: number;
  skipped: SkipCount[];
}

const readFeed = ({ services, signal, onProgress }: ImportRun, shop: Shop): Promise<Spool> =>
  spoolFeed(shop, { fetch: services.fetch, signal, shopId: shop.id, now: services.now(), onProgress });

const nothingUsable = (spool: Spool): FeedError =>
  new FeedError(
    ['The feed has no product that can be shown.', ...describeSkips(spool.skipCounts())].join('\n'),
  );

/** The caller holds the shop's lock. Nothing is written before the feed has passed every check. */
async function importSpool(run: ImportRun, shop: Shop, spool: Spool, force: boolean): Promise<ImportReport> {
  const { db, now } = run.services;
  const { live, dropped } = await matchStored(db, shop.id, spool);
  if (dropped > live / 2 && !force) {
    const refusal = `This feed would drop ${dropped} of the ${live} products of ${shop.name}, so nothing was changed. If that is right, use --force.`;
    throw new FeedError([refusal, ...describeSkips(spool.skipCounts())].join('\n'));
  }

  const wasInterrupted = (await findShop(db, shop.id))?.importing;
  const { id, name, source, sample, currency = null, tier = null, site = null } = shop;
  const begun = {
    name,
    source,
    sample,
    currency,
    tier,
    site,
    importing: true,
    error: null,
    attemptedAt: now(),
  };
  await db
    .insertInto('shop')
    .values({ id, ...begun })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(begun))
    .execute();
  const tally = await applyFeed(run, shop, spool);
  // An interrupted import may have written everything and not got this far.
  if (wasInterrupted || tally.added + tally.changed + tally.gone > 0) await tidySearch(db);
  await db
    .updateTable('shop')
    .set({ importing: false, refreshedAt: now(), error: null, picturesToRetry: tally.picturesToRetry })
    .where('id', '=', id)
    .execute();
  return { ...tally, rows: spool.rows, skipped: spool.skipCounts() };
}

/** Imports a new shop, or gives one of that name a new feed and settings. */
export async function addShop(run: ImportRun, shop: Shop, force = false): Promise<ImportReport> {
  const { db, now } = run.services;
  using spool = await readFeed(run, shop);
  if (spool.isEmpty) throw nothingUsable(spool);
  // A sample of this name may be loading. Removing it ends that import and frees the lock.
  if (!shop.sample) await removeSampleShops(db, now(), (id) => id === shop.id);

  return await withShopLock(run.services, shop.id, run, async () => {
    const before = await findShop(db, shop.id);
    if (shop.sample && before && !before.sample) throw new ShopRemoved();
    const report = await importSpool(run, shop, spool, force);
    if (before || report.added > 0) return report;
    await removeShop(db, shop.id, now());
    throw nothingUsable(spool);
  });
}

async function refreshLocked(run: ImportRun, shopId: string, force: boolean): Promise<ImportReport> {
  const { db, now } = run.services;
  // Read under the lock, since the import before may have changed its settings.
  const shop = await findShop(db, shopId);
  if (!shop) throw new ShopRemoved();
  try {
    using spool = await readFeed(run, shop);
    // A removal does not wait for the lock, and must not be undone by an import that was still reading.
    if (!(await findShop(db, shopId))) throw new ShopRemoved();
    return await importSpool(run, shop, spool, force);
  } catch (error) {
    if (run.signal.aborted) throw error;
    await db
      .updateTable('shop')
      .set({ error: messageOf(error), attemptedAt: now() })
      .where('id', '=', shopId)
      .execute();
    throw error;
  }
}

export const refreshShop = (run: ImportRun, shopId: string, force = false): Promise<ImportReport> =>
  withShopLock(run.services, shopId, run, () => refreshLocked(run, shopId, force));

/** Null if the shop is being imported already. */
export async function refreshShopIfIdle(run: ImportRun, shopId: string): Promise<ImportReport | null> {
  const report = await tryShopLock(run.services, shopId, () => refreshLocked(run, shopId, false));
  return report === BUSY ? null : report;
}
