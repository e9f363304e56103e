import type { Db } from '../../db/tables.ts';
import { messageOf } from '../../errors.ts';
import { FeedError } from '../feed/FeedError.ts';
import { tidySearch } from '../search/tidySearch.ts';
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
import { matchStored, type Losses } from './matchStored.ts';
import type { Spool } from './Spool.ts';
import { spoolFeed } from './spoolFeed.ts';
import { BUSY, tryShopLock, withShopLock } from './withShopLock.ts';

/** A daily refresh comes a little early, and a second try by hand confirms nothing. */
const NEXT_DAY_MS = 20 * 3_600_000;
/** As a share of the shop's products. */
const AGREEMENT = 0.05;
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

/** The feed would drop over half of its shop's products. */
class FeedShrank extends FeedError {
  readonly shrinkage: Pick<StoredShop, 'shrunkAt' | 'shrunkBy'>;

  constructor(message: string, shrinkage: FeedShrank['shrinkage']) {
    super(message);
    this.shrinkage = shrinkage;
  }
}

/** A file that is cut off is seldom cut at the same place on the next day, so a loss that repeats is believed. */
function refuseShrinking(shop: StoredShop, { live, dropped }: Losses, spool: Spool, now: Date): void {
  if (dropped <= live / 2) return;
  const agrees = shop.shrunkBy !== null && Math.abs(dropped - shop.shrunkBy) <= live * AGREEMENT;
  const shrunkAt = agrees ? shop.shrunkAt! : now;
  if (now.getTime() - shrunkAt.getTime() >= NEXT_DAY_MS) return;
  const refusal = `This feed would drop ${dropped} of the ${live} products of ${shop.name}, so nothing was changed. If that is right, use --force.`;
  throw new FeedShrank([refusal, ...describeSkips(spool.skipCounts())].join('\n'), {
    shrunkAt,
    shrunkBy: dropped,
  });
}

/** The caller holds the shop's lock. Nothing is written before the feed has passed every check. */
async function importSpool(run: ImportRun, shop: Shop, spool: Spool, force: boolean): Promise<ImportReport> {
  const { db, now } = run.services;
  const before = await findShop(db, shop.id);
  const losses = await matchStored(db, shop.id, spool);
  if (before && !force) refuseShrinking(before, losses, spool, now());

  const { id, name, source, sample, currency = null, tier = null, site = null } = shop;
  const { shipsTo = null, headers = null, columns = null } = shop;
  const begun = {
    ...{ name, source, sample, currency, tier, site, shipsTo, headers, columns },
    ...NOT_SHRUNK,
    error: null,
    failingSince: null,
    importing: true,
    attemptedAt: now(),
  };
  await db
    .insertInto('shop')
    .values({ id, ...begun })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(begun))
    .execute();
  const tally = await applyFeed(run, shop, spool);
  // An interrupted import may have written everything and not got this far.
  if (before?.importing || tally.added + tally.changed + tally.gone > 0) await tidySearch(db);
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
