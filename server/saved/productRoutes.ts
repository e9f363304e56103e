import { idParamsSchema } from '../../core/api/common.ts';
import { similarQuerySchema, similarSchema } from '../../core/api/products.ts';
import { productTodaySchema } from '../../core/api/saved.ts';
import { loadShopper } from '../accounts/loadShopper.ts';
import { currentRates } from '../catalogue/rates/currentRates.ts';
import { findSimilar } from '../catalogue/search/findSimilar.ts';
import { Refusal } from '../errors.ts';
import type { App } from '../http/App.ts';
import { FRESH_MS, requireProduct, requireVector } from '../outside/readAgain.ts';
import type { Services } from '../services.ts';
import { productsToday } from './snapshots.ts';

export function productRoutes(app: App, services: Services): void {
  app.get(
    '/products/:id',
    {
      schema: {
        summary: 'Whether a product is still on offer, and at what price',
        params: idParamsSchema,
        response: { 200: productTodaySchema },
      },
      preHandler: ({ params }) => requireProduct(services, params.id, FRESH_MS),
    },
    async ({ userId, params: { id } }) => (await productsToday(services, userId, [id]))(id),
  );

  app.get(
    '/products/:id/similar',
    {
      schema: {
        summary: 'Products like a saved one, which may be gone from its shop',
        params: idParamsSchema,
        querystring: similarQuerySchema,
        response: { 200: similarSchema },
      },
      preHandler: ({ params }) => requireVector(services, params.id),
    },
    async ({ userId, params, query }) => {
      const [shopper, rates] = await Promise.all([loadShopper(services, userId), currentRates(services.db)]);
      const budget = { ...shopper.budget, ...query };
      if (budget.min > budget.max) throw new Refusal('bad_request', 'max: Must not be below min');
      const found = await findSimilar(services, params.id, { ...shopper, budget }, rates);
      if (!found) throw new Refusal('not_found', 'There is no picture of this product to search with.');
      return found;
    },
  );
}
