import * as z from 'zod';
import { ENTITLEMENT_ID, planOf } from '../../core/entitlement.ts';
import type { EntitlementTable } from '../accounts/tables.ts';

const date = z.iso.datetime({ offset: true }).nullish();
/** Google Play's base plan, where RevenueCat gives it apart from the product's id. */
const basePlan = z.string().nullish();

/** The parts that we read of RevenueCat's `GET /v1/subscribers/:id`. */
export const subscriberReplySchema = z.object({
  request_date_ms: z.number(),
  subscriber: z.object({
    entitlements: z.record(
      z.string(),
      z.object({
        product_identifier: z.string(),
        product_plan_identifier: basePlan,
        expires_date: date,
        grace_period_expires_date: date,
      }),
    ),
    subscriptions: z.record(
      z.string(),
      z.object({
        period_type: z.string().nullish(),
        store: z.string().nullish(),
        product_plan_identifier: basePlan,
      }),
    ),
  }),
});
export type SubscriberReply = z.infer<typeof subscriberReplySchema>;

export type Standing = Omit<EntitlementTable, 'userId'>;

/** RevenueCat lists expired entitlements too and has no active flag, so the dates decide. */
export function standingOf({ subscriber, request_date_ms }: SubscriberReply): Standing {
  const readAt = new Date(request_date_ms);
  // Both plans begin with the trial for whoever may have it, so any store purchase has used it.
  const trialUsed = Object.values(subscriber.subscriptions).some(({ store }) => store !== 'promotional');
  const entitlement = subscriber.entitlements[ENTITLEMENT_ID];
  if (!entitlement) return { status: 'none', plan: null, expiresAt: null, trialUsed, readAt };

  const product = entitlement.product_identifier;
  const subscription = subscriber.subscriptions[product];
  const plan =
    planOf(entitlement.product_plan_identifier ?? subscription?.product_plan_identifier ?? '') ??
    planOf(product);
  const paidUntil = entitlement.expires_date ? new Date(entitlement.expires_date) : null;
  const graceUntil = entitlement.grace_period_expires_date
    ? new Date(entitlement.grace_period_expires_date)
    : null;
  // A renewal that reaches past the grace date has settled the billing problem.
  const inGrace = paidUntil !== null && graceUntil !== null && graceUntil >= paidUntil;
  const expiresAt = inGrace ? graceUntil : paidUntil;

  const known = { plan, expiresAt, trialUsed, readAt };
  if (expiresAt && expiresAt <= readAt) return { ...known, status: 'expired' };
  if (inGrace) return { ...known, status: 'grace' };
  return { ...known, status: subscription?.period_type === 'trial' ? 'trial' : 'active' };
}
