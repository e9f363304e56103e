import * as z from 'zod';
import { idSchema } from '../../core/api/common.ts';
import { SHOP_PATH } from '../../core/api/outside.ts';
import type { App } from '../http/App.ts';
import { OutsideFailure } from '../outside/channel3.ts';
import { FRESH_MS, readAgain, type Rereading } from '../outside/readAgain.ts';
import { layOut } from './pages/layOut.ts';

const OPENINGS_PER_MINUTE = 120;
const HTML = 'text/html; charset=utf-8';
const GONE = layOut(
  'This product is no longer available',
  '<p>If you saved it, “Find similar” in the app looks for others like it.</p>',
);
const UNREACHABLE = layOut(
  'The shop could not be reached',
  '<p>The product may well still be for sale. <a href="">Try again</a> in a moment.</p>',
);

/** An outside product's lasting address. It needs no session, since a browser opens it, also from a shared list. */
export function shopLinkRoute(app: App, services: Rereading): void {
  app.get(
    SHOP_PATH,
    {
      config: { public: true, rateLimit: { max: OPENINGS_PER_MINUTE, timeWindow: '1 minute' } },
      schema: {
        summary: "Redirect to an outside product's page, by a link that is read afresh",
        querystring: z.object({ product: idSchema }),
      },
    },
    async ({ query }, reply) => {
      reply.header('cache-control', 'no-store');
      try {
        const link = await readAgain(services, query.product, FRESH_MS);
        return link ? reply.redirect(link) : reply.code(404).type(HTML).send(GONE);
      } catch (error) {
        if (!(error instanceof OutsideFailure)) throw error;
        return reply.code(503).type(HTML).send(UNREACHABLE);
      }
    },
  );
}
