import { workAccountJobs } from '../accounts/workAccountJobs.ts';
import { workCatalogue } from '../catalogue/workCatalogue.ts';
import { workScans } from '../scans/workScans.ts';
import type { Services } from '../services.ts';
import type { OutsideSettings } from '../settings.ts';
import type { Vision } from '../vision/types.ts';

/** Takes jobs of every kind until the services close. `stop` interrupts those that run for long. */
export async function startWork(
  services: Services,
  vision: Vision,
  outside: OutsideSettings,
  stop: AbortSignal,
): Promise<void> {
  await workScans(services, vision);
  await workCatalogue(services, vision, stop);
  await workAccountJobs(services, outside);
}
