import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { startChannel3StandIn, type Channel3StandIn } from '../../demo/channel3StandIn.ts';
import { embeddedEngine, openDatabase } from '../../db/engines.ts';
import type { Environment } from '../../settings.ts';
import { dataPath } from '../../testing/sharedData.ts';
import { LIFETIME_MS } from '../lifetime.ts';

export interface FirstDay extends AsyncDisposable {
  service: Channel3StandIn;
  /** For `outfit`. */
  environment: Environment;
  /** Call it while no command is running. */
  passSixHours(): Promise<void>;
}

/** An installation with no shop at all, whose key is the stand-in's. The stand-in sells all the sample products. */
export async function openFirstDay(): Promise<FirstDay> {
  let passedMs = 0;
  const service = await startChannel3StandIn(dataPath('shops'), () => new Date(Date.now() + passedMs));
  const folder = await mkdtemp(join(tmpdir(), 'outfit-'));
  const [OUTFIT_HOME, OUTFIT_SAMPLES] = [join(folder, 'home'), join(folder, 'no-shops')];
  await mkdir(OUTFIT_SAMPLES);
  return {
    service,
    environment: {
      ...service.settings,
      OUTFIT_HOME,
      OUTFIT_SAMPLES,
      OUTFIT_RATES_URL: `${service.url}/no-rates`,
    },
    async passSixHours() {
      passedMs += LIFETIME_MS;
      const { db, close } = await openDatabase(await embeddedEngine(OUTFIT_HOME));
      const times = { product: 'found_at', picture: 'stored_at', outside_request: 'asked_at' };
      for (const [table, column] of Object.entries(times)) {
        const earlier = sql`${sql.ref(column)} - ${LIFETIME_MS} * interval '1 millisecond'`;
        await sql`update ${sql.table(table)} set ${sql.ref(column)} = ${earlier}`.execute(db);
      }
      await close();
    },
    async [Symbol.asyncDispose]() {
      await service.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
