import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import { freePort } from '../cli/freePort.ts';
import { loadSampleShops } from '../demo/sampleShops.ts';
import { openServices } from '../app/openServices.ts';
import { readSettings, settingsSchema, type Environment } from '../settings.ts';
import { RECIPE } from '../vision/recipe.ts';
import { cachedHome } from './cachedHome.ts';
import { openTestVision } from './openTestVision.ts';
import { outfitProcess, untilHealthy, type Ended } from './outfitProcess.ts';
import { writeSmallShops } from './smallShops.ts';

async function importSamples(environment: Environment): Promise<void> {
  const settings = readSettings(settingsSchema, environment);
  await writeSmallShops(settings.OUTFIT_SAMPLES);
  await using opened = new AsyncDisposableStack();
  const vision = opened.adopt(await openTestVision(settings.OUTFIT_THREADS), (it) => it.close());
  const services = opened.adopt(await openServices(settings, pino({ level: 'silent' })), (it) => it.close());
  await loadSampleShops(services, vision, { signal: new AbortController().signal, onProgress: () => {} });
}

/** A new home that holds the small shops. */
async function stockedHome(): Promise<{ OUTFIT_HOME: string; OUTFIT_SAMPLES: string }> {
  const within = (folder: string) => ({
    OUTFIT_HOME: join(folder, 'home'),
    OUTFIT_SAMPLES: join(folder, 'shops'),
  });
  const cached = within(await cachedHome(RECIPE, (folder) => importSamples(within(folder))));
  const home = await mkdtemp(join(tmpdir(), 'outfit-'));
  await cp(cached.OUTFIT_HOME, home, { recursive: true });
  return { ...cached, OUTFIT_HOME: home };
}

export interface Demo {
  url: string;
  /** Give this to another `outfit` command to reach the same installation. */
  environment: Environment;
  stop(): Promise<Ended>;
}

/** `outfit demo` on a free port, ready to scan, with the small shops imported. */
export async function startDemo(overrides: Environment = {}): Promise<Demo> {
  const stocked = await stockedHome();
  const PORT = String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  // Other tests run beside it, and a pass on all the cores would spin while it waits for theirs.
  const environment = {
    ...stocked,
    PORT,
    OUTFIT_THREADS: '2',
    OUTFIT_RATES_URL: `${url}/no-rates`,
    ...overrides,
  };
  const demo = outfitProcess(['demo'], environment);
  await untilHealthy(url, demo);
  return {
    url,
    environment,
    stop: () => demo.stop().finally(() => rm(stocked.OUTFIT_HOME, { recursive: true, force: true })),
  };
}
