import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { pino } from 'pino';
import { freePort } from '../cli/freePort.ts';
import { FolderInUse, lockFolder } from '../db/lockFolder.ts';
import { loadSampleShops } from '../demo/sampleShops.ts';
import { openServices } from '../app/openServices.ts';
import { readSettings, settingsSchema, type Environment } from '../settings.ts';
import { RECIPE } from '../vision/recipe.ts';
import { openTestVision } from './openTestVision.ts';
import { outfitProcess, untilHealthy, type Ended } from './outfitProcess.ts';
import { writeSmallShops } from './smallShops.ts';

const CACHE = resolve(import.meta.dirname, '../../node_modules/.cache/outfit');
const MIGRATIONS = resolve(import.meta.dirname, '../db/migrations');

async function whenUnlocked(folder: string): Promise<() => void> {
  for (; ; await sleep(500)) {
    try {
      return lockFolder(folder);
    } catch (error) {
      if (!(error instanceof FolderInUse)) throw error;
    }
  }
}

async function importSamples(environment: Environment): Promise<void> {
  const settings = readSettings(settingsSchema, environment);
  await writeSmallShops(settings.OUTFIT_SAMPLES);
  await using opened = new AsyncDisposableStack();
  const vision = opened.adopt(await openTestVision(settings.OUTFIT_THREADS), (it) => it.close());
  const services = opened.adopt(await openServices(settings, pino({ level: 'silent' })), (it) => it.close());
  await loadSampleShops(services, vision, { signal: new AbortController().signal, onProgress: () => {} });
}

/** A new home that holds the small shops. The import takes a minute, so it is kept per recipe and schema. */
export async function stockedHome(): Promise<{ OUTFIT_HOME: string; OUTFIT_SAMPLES: string }> {
  const hash = createHash('sha256').update(JSON.stringify(RECIPE));
  for (const name of await readdir(MIGRATIONS)) hash.update(await readFile(join(MIGRATIONS, name)));
  const folder = join(CACHE, hash.digest('hex').slice(0, 16));
  const cached = { OUTFIT_HOME: join(folder, 'home'), OUTFIT_SAMPLES: join(folder, 'shops') };

  const unlock = await whenUnlocked(folder);
  try {
    if (!existsSync(join(folder, 'complete'))) {
      await importSamples(cached);
      await writeFile(join(folder, 'complete'), '');
    }
  } finally {
    unlock();
  }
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
  const environment = { ...stocked, PORT, OUTFIT_RATES_URL: `${url}/no-rates`, ...overrides };
  const demo = outfitProcess(['demo'], environment);
  await untilHealthy(url, demo);
  return {
    url,
    environment,
    stop: () => demo.stop().finally(() => rm(stocked.OUTFIT_HOME, { recursive: true, force: true })),
  };
}
