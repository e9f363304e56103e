import { messageOf } from '../errors.ts';
import type { Services } from '../services.ts';
import type { Vision } from '../vision/types.ts';
import { PRUNE_QUEUE, RATES_QUEUE, RESUME_QUEUE, SALES_QUEUE, SHOPS_QUEUE } from './queues.ts';
import { refreshRates } from './rates/refreshRates.ts';
import { applySales } from './upkeep/applySales.ts';
import { pruneCatalogue } from './upkeep/pruneCatalogue.ts';
import { refreshDueShops, resumeImports } from './upkeep/refreshDueShops.ts';

/** Keeps the catalogue fresh. Abort `stop` before closing the services: an import then ends, to resume later. */
export async function workCatalogue(services: Services, vision: Vision, stop: AbortSignal): Promise<void> {
  const { boss, db, log, now } = services;

  async function every(cron: string, queue: string, job: () => Promise<unknown>): Promise<void> {
    await boss.schedule(queue, cron);
    await boss.work(queue, { pollingIntervalSeconds: 30 }, async () => {
      try {
        await job();
      } catch (error) {
        if (!stop.aborted) log.warn(`The job ${queue} failed: ${messageOf(error)}`);
        throw error;
      }
    });
  }

  // A sale may have ended while nothing was running.
  await applySales(db, now());
  await boss.send(SHOPS_QUEUE);
  await boss.send(RESUME_QUEUE);
  // In a queue of its own, since the day's refreshes may take hours.
  await every('* * * * *', RESUME_QUEUE, () => resumeImports(services, vision, stop));
  await every('* * * * *', SALES_QUEUE, () => applySales(db, now()));
  await every('7 * * * *', SHOPS_QUEUE, () => refreshDueShops(services, vision, stop));
  await every('20 16 * * *', RATES_QUEUE, () => refreshRates(services));
  await every('40 2 * * *', PRUNE_QUEUE, () => pruneCatalogue(services, stop));
}
