import { idParamsSchema, pageOf, pageQuerySchema } from '../../core/api/common.ts';
import { similarQuerySchema, similarSchema } from '../../core/api/products.ts';
import { favouriteSchema, newFavouriteSchema } from '../../core/api/saved.ts';
import { loadShopper } from '../accounts/loadShopper.ts';
import { currentRates } from '../catalogue/rates/currentRates.ts';
import { findSimilar } from '../catalogue/search/findSimilar.ts';
import { Refusal } from '../errors.ts';
import { NO_CONTENT, type App } from '../http/App.ts';
import type { Services } from '../services.ts';
import { addFavourite, listFavourites, removeFavourite } from './favourites.ts';

export function favouriteRoutes(app: App, services: Pick<Services, 'db' | 'publicUrl' | 'now'>): void {
  app.get(
    '/favourites',
    {
      schema: {
        summary: 'List favourites',
        querystring: pageQuerySchema,
        response: { 200: pageOf(favouriteSchema) },
      },
    },
    ({ userId, query }) => listFavourites(services, userId, query),
  );

  app.post(
    '/favourites',
    { schema: { summary: 'Save a product', body: newFavouriteSchema, response: { 201: favouriteSchema } } },
    async ({ userId, body }, reply) => reply.code(201).send(await addFavourite(services, userId, body)),
  );

  app.delete(
    '/favourites/:id',
    {
      schema: {
        summary: "Unsave, by the favourite's id or the product's",
        params: idParamsSchema,
        response: NO_CONTENT,
      },
    },
    async ({ userId, params }, reply) => {
      await removeFavourite(services.db, userId, params.id);
      return reply.code(204).send();
    },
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
