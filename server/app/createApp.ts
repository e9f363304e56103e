import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import ipaddr from 'ipaddr.js';
import { accountRoutes } from '../accounts/accountRoutes.ts';
import { createApple } from '../accounts/createApple.ts';
import { userOfSession } from '../accounts/sessions.ts';
import { billingRoutes } from '../billing/billingRoutes.ts';
import { createBilling } from '../billing/createBilling.ts';
import { catalogueRoutes } from '../catalogue/catalogueRoutes.ts';
import { linkRoutes } from '../links/linkRoutes.ts';
import { keepErasing } from '../outside/lifetime.ts';
import { savedRoutes } from '../saved/savedRoutes.ts';
import { scanRoutes } from '../scans/scanRoutes.ts';
import type { Services } from '../services.ts';
import type { VendorSettings } from '../settings.ts';
import type { App } from '../http/App.ts';
import { closePromptly } from '../http/closePromptly.ts';
import { limitRates } from '../http/limitRates.ts';
import { pageRoutes } from './pages/pageRoutes.ts';
import { publishOpenApi } from '../http/publishOpenApi.ts';
import { MAX_BODY_BYTES, readJsonBodies } from '../http/readJsonBodies.ts';
import { sendClientError, sendError } from '../http/sendError.ts';
import { shopLinkRoute } from './shopLinkRoute.ts';
import { statusRoutes } from './statusRoutes.ts';

export interface AppOptions {
  vendors: VendorSettings;
  /** Whether scans can run, for GET /health. */
  isReady: () => boolean | Promise<boolean>;
}

const RECEIVE_TIMEOUT_MS = 60_000;
const PRIVATE_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal', 'carrierGradeNat'];

const isPrivate = (address: string): boolean =>
  ipaddr.isValid(address) && PRIVATE_RANGES.includes(ipaddr.process(address).range());

/**
 * Whether an address on a request's way here is a proxy of ours, whose X-Forwarded-For is believed. A private one is.
 * A count of `hops` can add public ones in front, such as a CDN, but a public peer is always a client.
 */
const isOurProxy =
  (hops: number | undefined) =>
  (address: string, hop: number): boolean =>
    hops === undefined ? isPrivate(address) : hop < hops && (hop > 0 || isPrivate(address));

function createServer({ log, settings, now }: Pick<Services, 'log' | 'settings' | 'now'>): App {
  const app = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    trustProxy: isOurProxy(settings.OUTFIT_PROXY_HOPS),
    // A request that arrives on an open connection during shutdown is answered like any other.
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => void sendError(reply, error, now()),
    clientErrorHandler: sendClientError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler((error, _request, reply) => sendError(reply, error, now()));
  app.setNotFoundHandler((_request, reply) => sendError(reply, { statusCode: 404 }, now()));
  // The route's pattern and not its address, so that the log holds nothing that a user sent.
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    if (routeOptions.url === '/health') return;
    log.info({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
  });
  readJsonBodies(app);
  closePromptly(app);
  return app;
}

/** Every server erases outside products in time, so that none is shown past its lifetime while no worker runs. */
function eraseWhileOpen(app: App, services: Services): void {
  const closing = new AbortController();
  let finished: (() => Promise<void>) | undefined;
  app.addHook('onReady', async () => void (finished = await keepErasing(services, closing.signal)));
  app.addHook('preClose', async () => {
    closing.abort();
    await finished?.();
  });
}

/** The whole API, not yet listening. A route needs a session unless its config says `public`. */
export async function createApp(services: Services, { vendors, isReady }: AppOptions): Promise<App> {
  const app = createServer(services);
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request, reply) => {
    reply.header('x-content-type-options', 'nosniff');
    if (request.is404 || request.routeOptions.config.public) return;
    reply.header('cache-control', 'no-store');
    request.userId = await userOfSession(services, request.headers.authorization);
  });
  await limitRates(app, services);
  await publishOpenApi(app);

  const billing = createBilling(services, vendors);
  statusRoutes(app, services, isReady);
  pageRoutes(app);
  accountRoutes(app, services, createApple(vendors, services.now));
  billingRoutes(app, billing, vendors.REVENUECAT_WEBHOOK_AUTHORIZATION);
  await savedRoutes(app, services);
  await scanRoutes(app, services, billing);
  linkRoutes(app, services);
  await catalogueRoutes(app, services);
  shopLinkRoute(app, services);
  eraseWhileOpen(app, services);
  return app;
}
