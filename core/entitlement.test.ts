import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ENTITLEMENT_STATUSES, hasAccess, planOf, statusAt } from './entitlement.ts';

test('trial, active and grace may scan', () => {
  assert.deepEqual(ENTITLEMENT_STATUSES.filter(hasAccess), ['trial', 'active', 'grace']);
});

test('access lapses at its end, unless it has none', () => {
  const expiresAt = '2027-01-12T00:00:00.000Z';
  assert.equal(statusAt({ status: 'grace', expiresAt }, new Date('2027-01-11T23:59:59Z')), 'grace');
  assert.equal(statusAt({ status: 'grace', expiresAt }, new Date(expiresAt)), 'expired');
  assert.equal(statusAt({ status: 'active', expiresAt: null }, new Date(expiresAt)), 'active');
});

test('the plan is read from either store’s product id', () => {
  assert.deepEqual(['pro_weekly', 'pro:yearly', 'rc_promo'].map(planOf), ['weekly', 'yearly', null]);
});
