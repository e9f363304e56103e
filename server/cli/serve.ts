import { createApp } from '../app/createApp.ts';
import { countScanWorkers } from '../scans/queues.ts';
import { openServices } from '../app/openServices.ts';
import type { Environment } from '../settings.ts';
import { serviceLog } from './logs.ts';
import { productionSettings } from './productionSettings.ts';
import { untilAborted } from './stopSignal.ts';

export async function serve(environment: Environment, stop: AbortSignal): Promise<void> {
  const settings = productionSettings(environment);
  const log = serviceLog(settings, 'serve');
  await using opened = new AsyncDisposableStack();
  const services = opened.adopt(await openServices(settings, log), (it) => it.close());
  // Stays true: a server whose workers restart must keep serving saved things.
  let workerSeen = false;
  const isReady = async (): Promise<boolean> => (workerSeen ||= (await countScanWorkers(services.boss)) > 0);
  const app = opened.adopt(await createApp(services, { vendors: settings, isReady }), (it) => it.close());
  await app.listen({ host: settings.HOST, port: settings.PORT });
  await untilAborted(stop);
  log.info('Finishing the requests in hand');
}
