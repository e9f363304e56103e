import { sql } from 'kysely';
import * as z from 'zod';
import { ratesSchema } from '../../core/api/account.ts';
import { currentRates } from '../catalogue/rates/currentRates.ts';
import { Refusal } from '../errors.ts';
import type { App } from '../http/App.ts';
import type { Services } from '../services.ts';

export function statusRoutes(
  app: App,
  { db, blobs }: Pick<Services, 'db' | 'blobs'>,
  isReady: () => boolean | Promise<boolean>,
): void {
  app.get(
    '/health',
    {
      config: { public: true },
      schema: { summary: 'Whether scans can run', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await Promise.all([sql`select 1`.execute(db), blobs.check()]);
      if (!(await isReady())) throw new Refusal('unavailable', 'Scans cannot run yet. Try again shortly.');
      return { status: 'ok' as const };
    },
  );

  app.get('/rates', { schema: { summary: 'Exchange rates', response: { 200: ratesSchema } } }, () =>
    currentRates(db),
  );
}
