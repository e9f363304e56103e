import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { hasAccess } from '../../core/entitlement.ts';
import { standingOf, subscriberReplySchema } from './subscriber.ts';

const NOW = Date.parse('2027-01-05T12:00:00Z');

function standing(entitlement, subscription = {}) {
  const pro = { product_identifier: 'pro_weekly', purchase_date: '2027-01-01T00:00:00Z', ...entitlement };
  const subscriptions = {
    [pro.product_identifier]: { period_type: 'normal', store: 'app_store', ...subscription },
  };
  const subscriber = { entitlements: { pro }, subscriptions, a_new_field: 1 };
  return standingOf(subscriberReplySchema.parse({ request_date_ms: NOW, subscriber }));
}

test('access lasts exactly until the later of the paid and the grace date', () => {
  const time = fc.integer({ min: -3, max: 3 }).map((hours) => NOW + hours * 3_600_000);
  const iso = (ms) => ms && new Date(ms).toISOString();
  fc.assert(
    fc.property(
      time,
      fc.option(time),
      fc.constantFrom('trial', 'normal', 'intro', 'new'),
      (paid, grace, period_type) => {
        const { status, expiresAt } = standing(
          { expires_date: iso(paid), grace_period_expires_date: iso(grace) },
          { period_type },
        );
        assert.equal(+expiresAt, Math.max(paid, grace ?? 0));
        assert.equal(hasAccess(status), +expiresAt > NOW);
        if (status === 'grace') assert.equal(+expiresAt, grace);
        if (status === 'trial') assert.equal(period_type, 'trial');
      },
    ),
    { seed: 3 },
  );
});

test('a billing issue without a grace period is no grace', () => {
  const { status } = standing(
    { expires_date: '2027-01-05T11:00:00Z' },
    { billing_issues_detected_at: '2027-01-05T11:00:00Z' },
  );
  assert.equal(status, 'expired');
});

test('a granted entitlement without an end is active, and leaves the trial unused', () => {
  const granted = standing(
    { product_identifier: 'rc_promo_pro_lifetime', expires_date: null },
    { store: 'promotional' },
  );
  assert.partialDeepStrictEqual(granted, { status: 'active', plan: null, expiresAt: null, trialUsed: false });
});

test("Google Play's base plan names the plan, inside the product's id or beside it", () => {
  const expires_date = '2028-01-01T00:00:00Z';
  assert.equal(standing({ product_identifier: 'pro:yearly', expires_date }).plan, 'yearly');
  assert.equal(
    standing({ product_identifier: 'pro', expires_date }, { product_plan_identifier: 'yearly' }).plan,
    'yearly',
  );
});
