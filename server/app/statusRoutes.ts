import { sql } from 'kysely';
import * as z from 'zod';
import { ratesSchema } from '../../core/api/account.ts';
import { currentRates } from '../catalogue/rates/currentRates.ts';
import type { Db } from '../db/tables.ts';
import { Refusal } from '../errors.ts';
import type { App } from '../http/App.ts';

export function statusRoutes(app: App, db: Db, isReady: () => boolean | Promise<boolean>): void {
  app.get(
    '/health',
    {
      config: { public: true },
      schema: { summary: 'Whether scans can run', response: { 200: z.object({ status: z.literal('ok') }) } },
    },
    async () => {
      await sql`select 1`.execute(db);
      if (!(await isReady())) throw new Refusal('unavailable', 'Scans cannot run yet. Try again shortly.');
      return { status: 'ok' as const };
    },
  );

  app.get('/rates', { schema: { summary: 'Exchange rates', response: { 200: ratesSchema } } }, () =>
    currentRates(db),
  );
}
