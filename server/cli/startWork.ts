import { workAccountJobs } from '../accounts/workAccountJobs.ts';
import { createRevenueCat } from '../billing/createRevenueCat.ts';
import { workCatalogue } from '../catalogue/workCatalogue.ts';
import { reembedProducts, type Reembedding } from '../reembed/reembedProducts.ts';
import { upkeepVectors } from '../reembed/upkeepVectors.ts';
import { workScans } from '../scans/worker/workScans.ts';
import type { Services } from '../services.ts';
import type { OutsideSettings } from '../settings.ts';
import type { Vision } from '../vision/types.ts';

/**
 * Takes jobs of every kind until the services close, and returns once that includes scans. After a change of recipe
 * that is when the whole catalogue has its new vectors. `signal` interrupts whatever runs for long.
 */
export async function startWork(
  services: Services,
  vision: Vision,
  outside: OutsideSettings,
  { signal, onProgress }: Pick<Reembedding, 'signal' | 'onProgress'>,
): Promise<void> {
  await workCatalogue(services, vision, signal);
  await workAccountJobs(services, outside, createRevenueCat(outside));
  const reembedding = { services, vision, signal, onProgress };
  await reembedProducts(reembedding);
  await workScans(services, vision);
  upkeepVectors(reembedding);
}
