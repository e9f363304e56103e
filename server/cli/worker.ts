import { openServices } from '../app/openServices.ts';
import { RATES_QUEUE } from '../catalogue/queues.ts';
import type { Environment } from '../settings.ts';
import { serviceLog } from './logs.ts';
import { openVision } from './openVision.ts';
import { productionSettings } from './productionSettings.ts';
import { startWork } from './startWork.ts';
import { untilAborted } from './stopSignal.ts';

export async function worker(environment: Environment, stop: AbortSignal): Promise<void> {
  const settings = productionSettings(environment);
  const log = serviceLog(settings, 'worker');
  // Closed in reverse, so the models outlive the jobs that use them.
  await using opened = new AsyncDisposableStack();
  const vision = opened.adopt(await openVision(settings, (message) => log.info(message), stop), (it) =>
    it.close(),
  );
  const services = opened.adopt(await openServices(settings, log), (it) => it.close());
  const finished = await startWork(services, vision, settings, {
    signal: stop,
    onProgress: (message) => log.info(message),
  });
  // A new installation's rates are as old as the release, and the daily fetch may be a day away.
  await services.boss.send(RATES_QUEUE);
  log.info('Ready');
  await untilAborted(stop);
  log.info('Finishing the jobs in hand');
  await finished();
}
