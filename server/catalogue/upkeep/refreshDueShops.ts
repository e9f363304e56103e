import { HOUR_MS } from '../../../core/limits.ts';
import { messageOf } from '../../errors.ts';
import type { Services } from '../../services.ts';
import type { Vision } from '../../vision/types.ts';
import { refreshShopIfIdle } from '../importing/importShop.ts';
import { findShop, suspendFailingShops, type StoredShop } from '../shops.ts';

/** Checked hourly, so a little under a day keeps each shop to the same hour. */
const REFRESH_AFTER_MS = 23.5 * HOUR_MS;

async function refreshShops(
  services: Services,
  vision: Vision,
  signal: AbortSignal,
  isDue: (shop: StoredShop) => boolean,
): Promise<void> {
  const { db, log } = services;
  const run = {
    services,
    vision: async () => vision,
    signal,
    onProgress: (message: string) => log.debug(message),
    // Or one shop's new pictures would hold up the next shop's prices.
    leavesVectors: true,
  };
  const shops = await db
    .selectFrom('shop')
    .selectAll()
    .where('sample', '=', false)
    .orderBy('attemptedAt')
    .execute();
  for (const { id } of shops.filter(isDue)) {
    // Looked up at its turn, because another worker may have refreshed it meanwhile.
    const shop = await findShop(db, id);
    if (!shop || !isDue(shop)) continue;
    try {
      const report = await refreshShopIfIdle(run, id);
      if (report) log.info({ shop: shop.name, report }, `Refreshed ${shop.name}`);
    } catch (error) {
      if (signal.aborted) return;
      log.warn({ shop: shop.name }, `${shop.name} was not refreshed: ${messageOf(error)}`);
    }
  }
}

/** Refreshes the shops that were last tried a day ago. */
export async function refreshDueShops(
  services: Services,
  vision: Vision,
  signal: AbortSignal,
): Promise<void> {
  const { db, now } = services;
  await suspendFailingShops(db, now());
  const isStale = ({ attemptedAt }: StoredShop): boolean =>
    now().getTime() - (attemptedAt?.getTime() ?? 0) > REFRESH_AFTER_MS;
  await refreshShops(services, vision, signal, isStale);
}

/** Takes up the imports whose process has ended. One that is still running holds its shop's lock, and is left alone. */
export const resumeImports = (services: Services, vision: Vision, signal: AbortSignal): Promise<void> =>
  refreshShops(services, vision, signal, ({ importing, error }) => importing && error === null);
