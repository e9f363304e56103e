import { hash, timingSafeEqual } from 'node:crypto';
import * as z from 'zod';
import { entitlementSchema } from '../../core/api/account.ts';
import { idSchema } from '../../core/api/common.ts';
import { Refusal } from '../errors.ts';
import type { App } from '../http/App.ts';
import type { Billing } from './createBilling.ts';

export const WEBHOOK_PATH = '/webhooks/revenuecat';
const SYNCS_PER_MINUTE = 30;

const ids = z.array(z.string()).nullish();
// Events repeat and come out of order, so only whom they name is read, never what they say.
const webhookSchema = z.object({
  event: z.object({
    app_user_id: z.string().nullish(),
    original_app_user_id: z.string().nullish(),
    aliases: ids,
    transferred_from: ids,
    transferred_to: ids,
  }),
});

const digest = (text: string): Buffer => hash('sha256', text, 'buffer');

export function billingRoutes(app: App, billing: Billing, webhookAuthorization: string): void {
  const response = { 200: entitlementSchema };

  app.get('/entitlement', { schema: { summary: 'Read the subscription', response } }, ({ userId }) =>
    billing.entitlement(userId),
  );

  app.post(
    '/entitlement/sync',
    {
      config: { rateLimit: { max: SYNCS_PER_MINUTE, timeWindow: '1 minute' } },
      schema: { summary: 'Re-read the subscription after a purchase or a restore', response },
    },
    async ({ userId }) => {
      await billing.sync([userId]);
      return billing.entitlement(userId);
    },
  );

  app.post(
    WEBHOOK_PATH,
    {
      config: { public: true },
      schema: { summary: "RevenueCat's webhook", body: webhookSchema, response: { 200: z.object({}) } },
      async onRequest({ headers }) {
        if (!timingSafeEqual(digest(headers.authorization ?? ''), digest(webhookAuthorization))) {
          throw new Refusal('unauthorized', "The Authorization header is not the webhook's.");
        }
      },
    },
    // If the re-read fails so does the reply, and RevenueCat sends the event again.
    async ({ body }) => {
      const named = Object.values(body.event).flat();
      await billing.sync(named.flatMap((id) => idSchema.safeParse(id).data ?? []));
      return {};
    },
  );
}
