import type { App } from '../http/App.ts';
import { inTurn } from '../http/inTurn.ts';
import type { Services } from '../services.ts';
import { collectionRoutes } from './collectionRoutes.ts';
import { favouriteRoutes } from './favouriteRoutes.ts';
import { productRoutes } from './productRoutes.ts';
import { signalRoutes } from './signalRoutes.ts';

/** A phone that comes back online sends its whole queue, so this is far above what fingers can do. */
export const EDITS_PER_MINUTE = 600;

/** Everything that a user keeps, under one rate for all edits. */
export async function savedRoutes(app: App, services: Services): Promise<void> {
  await app.register(async (scope: App) => {
    scope.addHook(
      'onRequest',
      scope.rateLimit({
        max: EDITS_PER_MINUTE,
        timeWindow: '1 minute',
        allowList: ({ method }) => method === 'GET',
      }),
    );
    // A wait for the outside search belongs in a route's preHandler, where it holds up none of the user's other requests.
    scope.addHook('onRoute', (route) => {
      const { handler } = route;
      route.handler = (request, reply) => inTurn(reply, async () => handler.call(scope, request, reply));
    });
    favouriteRoutes(scope, services);
    collectionRoutes(scope, services);
    productRoutes(scope, services);
    signalRoutes(scope, services);
  });
}
