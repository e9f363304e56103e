import rateLimit, { normalizeIP, type FastifyRateLimitStore } from '@fastify/rate-limit';
import { Refusal } from '../errors.ts';
import type { Services } from '../services.ts';
import type { App } from './App.ts';
import { countAttempt } from './countAttempt.ts';

/** Lets a route set `config.rateLimit`. It counts by user, or by address on a public route. */
export async function limitRates(app: App, services: Pick<Services, 'db' | 'now'>): Promise<void> {
  class DatabaseStore implements FastifyRateLimitStore {
    route = '';

    incr: FastifyRateLimitStore['incr'] = (key, done, windowMs) => {
      countAttempt(services, `${this.route} ${key}`, windowMs).then(
        ({ attempts, endsAt }) => done(null, { current: attempts, ttl: +endsAt - +services.now() }),
        done,
      );
    };

    child(options: object): DatabaseStore {
      const { routeInfo } = options as { routeInfo: { method?: string; url?: string } };
      return Object.assign(new DatabaseStore(), { route: `${routeInfo.method} ${routeInfo.url}` });
    }
  }

  await app.register(rateLimit, {
    global: false,
    store: DatabaseStore,
    keyGenerator: (request) => request.userId || normalizeIP(request.ip),
    errorResponseBuilder: (_request, { after, ttl }) =>
      new Refusal('rate_limited', `Too many tries. Try again in ${after}.`, {
        retryAt: new Date(services.now().getTime() + ttl),
      }),
  });
}
