import { DAY_MS } from '../../../core/limits.ts';
import type { Db } from '../../db/tables.ts';
import { messageOf } from '../../errors.ts';
import { FeedError } from '../feed/FeedError.ts';
import { tidySearch } from '../search/tidySearch.ts';
import { optionsOf, withEarlierOptions } from '../shopOptions.ts';
import {
  findShop,
  removeSampleShops,
  removeShop,
  ShopRemoved,
  suspendFailingShops,
  type Shop,
  type StoredShop,
} from '../shops.ts';
import { applyFeed, type ImportRun } from './applyFeed.ts';
import { describeSkips, type ImportReport } from './describeReport.ts';
import { matchStored } from './matchStored.ts';
import {
  countsLossesFrom,
  FeedShrank,
  isShrinking,
  refuseCutTable,
  refuseShrinking,
} from './refuseCutFeed.ts';
import type { Spool } from './Spool.ts';
import { spoolFeed } from './spoolFeed.ts';
import { BUSY, tryShopLock, withShopLock } from './withShopLock.ts';

/** Refreshes are daily, so a picture that is replaced at its address is noticed within a week. */
const PICTURE_CHECK_MS = 6 * DAY_MS;
const NOT_SHRUNK = { shrunkAt: null, shrunkBy: null };

const readFeed = ({ services, signal, onProgress }: ImportRun, shop: Shop): Promise<Spool> =>
  spoolFeed(shop, {
    fetch: services.fetch,
    signal,
    shopId: shop.id,
    now: services.now(),
    seesPictures: true,
    onProgress,
  });

const nothingUsable = (spool: Spool): FeedError =>
  new FeedError(
    ['The feed has no product that can be shown.', ...describeSkips(spool.skipCounts())].join('\n'),
  );

/** The caller holds the shop's lock. Nothing is written before the feed has passed every check. */
async function importSpool(run: ImportRun, shop: Shop, spool: Spool, force: boolean): Promise<ImportReport> {
  const { db, now } = run.services;
  const before = await findShop(db, shop.id);
  const startedAt = now();
  const losses = await matchStored(db, shop.id, spool, countsLossesFrom(before, startedAt));
  if (before && !force) {
    if (before.source === shop.source) refuseCutTable(before, spool);
    refuseShrinking(before, losses, spool, startedAt);
  }
  const checkedAt = before?.picturesCheckedAt;
  // The samples are forced at every start of the demo.
  const checksPictures =
    !shop.sample && (force || (!!checkedAt && startedAt.getTime() - checkedAt.getTime() >= PICTURE_CHECK_MS));

  const { id, name, source, sample } = shop;
  const begun = {
    ...{ name, source, sample, ...optionsOf(shop) },
    tableEnd: spool.tableEnd ?? null,
    ...NOT_SHRUNK,
    error: null,
    failingSince: null,
    importing: true,
    attemptedAt: startedAt,
  };
  await db
    .insertInto('shop')
    .values({ id, ...begun })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(begun))
    .execute();
  const tally = await applyFeed(run, shop, spool, checksPictures);
  // An interrupted import may have written everything and not got this far.
  if (before?.importing || tally.added + tally.changed + tally.gone > 0) await tidySearch(db);
  await db
    .updateTable('shop')
    .set({
      importing: false,
      refreshedAt: now(),
      error: null,
      picturesToRetry: tally.picturesToRetry,
      ...((force || isShrinking(losses)) && { lossAcceptedAt: now() }),
      ...((checksPictures || !checkedAt) && { picturesCheckedAt: startedAt }),
    })
    .where('id', '=', id)
    .execute();
  return { ...tally, rows: spool.rows, skipped: spool.skipCounts() };
}

/** Imports a new shop, or gives one of that name a new feed and the options that are given. */
export async function addShop(run: ImportRun, given: Shop, force = false): Promise<ImportReport> {
  const { db, now } = run.services;
  const shop = withEarlierOptions(given, await findShop(db, given.id), run.onProgress);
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

/** `shop` is as it was before this refresh, which may have cleared `failingSince` and then failed to write. */
async function noteFailure(db: Db, shop: StoredShop, error: unknown, now: Date): Promise<void> {
  await db
    .updateTable('shop')
    .set({
      error: messageOf(error),
      attemptedAt: now,
      failingSince: shop.failingSince ?? now,
      ...(error instanceof FeedShrank ? error.shrinkage : NOT_SHRUNK),
    })
    .where('id', '=', shop.id)
    .execute();
  await suspendFailingShops(db, now);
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
    if (spool.isEmpty && !force) throw nothingUsable(spool);
    return await importSpool(run, shop, spool, force);
  } catch (error) {
    if (run.signal.aborted) throw error;
    await noteFailure(db, shop, error, now());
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
