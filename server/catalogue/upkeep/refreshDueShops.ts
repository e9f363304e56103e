import { messageOf } from '../../errors.ts';
import type { Services } from '../../services.ts';
import type { Vision } from '../../vision/types.ts';
import { refreshShopIfIdle } from '../importing/importShop.ts';
import { findShop, suspendFailingShops } from '../shops.ts';

/** Checked hourly, so a little under a day keeps each shop to the same hour. */
const REFRESH_AFTER_MS = 23.5 * 3_600_000;

/** Refreshes the shops that were last tried a day ago, and resumes imports that were interrupted. */
export async function refreshDueShops(
  services: Services,
  vision: Vision,
  signal: AbortSignal,
): Promise<void> {
  const { db, log, now } = services;
  const run = {
    services,
    vision: async () => vision,
    signal,
    onProgress: (message: string) => log.debug(message),
    // Or one shop's new pictures would hold up the next shop's prices.
    leavesVectors: true,
  };
  await suspendFailingShops(db, now());
  const shops = await db
    .selectFrom('shop')
    .select('id')
    .where('sample', '=', false)
    .orderBy('attemptedAt')
    .execute();
  for (const { id } of shops) {
    // Looked up at its turn, because another worker may have refreshed it meanwhile.
    const shop = await findShop(db, id);
    if (!shop) continue;
    const isStale = now().getTime() - (shop.attemptedAt?.getTime() ?? 0) > REFRESH_AFTER_MS;
    const wasInterrupted = shop.importing && shop.error === null;
    if (!isStale && !wasInterrupted) continue;
    try {
      const report = await refreshShopIfIdle(run, id);
      if (report) log.info({ shop: shop.name, report }, `Refreshed ${shop.name}`);
    } catch (error) {
      if (signal.aborted) return;
      log.warn({ shop: shop.name }, `${shop.name} was not refreshed: ${messageOf(error)}`);
    }
  }
}
