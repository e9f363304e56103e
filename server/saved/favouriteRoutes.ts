import { idParamsSchema, pagedListOf, pageQuerySchema } from '../../core/api/common.ts';
import { favouriteSchema, newFavouriteSchema } from '../../core/api/saved.ts';
import { NO_CONTENT, type App } from '../http/App.ts';
import type { Services } from '../services.ts';
import { addFavourite, listFavourites, removeFavourite } from './favourites.ts';
import { prepareSnapshot } from './snapshots.ts';

export function favouriteRoutes(app: App, services: Services): void {
  app.get(
    '/favourites',
    {
      schema: {
        summary: 'List favourites',
        querystring: pageQuerySchema,
        response: { 200: pagedListOf(favouriteSchema) },
      },
    },
    ({ userId, query }) => listFavourites(services, userId, query),
  );

  app.post(
    '/favourites',
    {
      schema: { summary: 'Save a product', body: newFavouriteSchema, response: { 201: favouriteSchema } },
      preHandler: ({ userId, body }) => prepareSnapshot(services, userId, body.productMatchId),
    },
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
}
