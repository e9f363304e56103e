import assert from 'node:assert/strict';
import { roundBudgetIn } from '../../budget.ts';
import { entitlementSchema, profileSchema, ratesSchema, sessionSchema } from '../account.ts';
import { Client, has, type Cases } from './contract.ts';

export const accountCases: Cases = {
  async 'signing in twice gives one account, and signing out ends only that session'(api, backend) {
    const signIn = async () => api.ok(sessionSchema, 'POST /auth/apple', await backend.credential());
    const [first, second] = [await signIn(), await signIn()];
    const [phone, tablet] = [
      new Client(backend, first.sessionToken),
      new Client(backend, second.sessionToken),
    ];
    await phone.noContent('POST /auth/sign-out');
    await phone.refused('unauthorized', 'GET /profile');
    has(await tablet.ok(profileSchema, 'GET /profile'), { id: first.userId });
    await api.refused('bad_request', 'POST /auth/apple', {});
  },

  async "a deleted account's session says so"(api) {
    await api.noContent('DELETE /account');
    await api.refused('account_deleted', 'GET /profile');
    await api.refused('account_deleted', 'DELETE /account');
  },

  async 'a new currency converts each end of the budget that is not sent with it'(api) {
    const rates = await api.ok(ratesSchema, 'GET /rates');
    const { max } = roundBudgetIn({ min: 0, max: 1000, currency: 'USD' }, 'JPY', rates)!;
    const changed = await api.ok(profileSchema, 'PATCH /profile', { currency: 'JPY', budgetMin: 500 });
    has(changed, { currency: 'JPY', budgetMin: 500, budgetMax: max, consent: true });
    assert.deepEqual(await api.ok(profileSchema, 'GET /profile'), changed);
  },

  async 'a profile takes no unknown field, and no minimum above its maximum'(api) {
    await api.refused('bad_request', 'PATCH /profile', { budget: 5 });
    await api.refused('bad_request', 'PATCH /profile', { budgetMin: 2000 });
    has(await api.ok(profileSchema, 'GET /profile'), { budgetMin: 0, budgetMax: 1000 });
  },

  async "a sync reads the store's status"(api, backend) {
    has(await api.ok(entitlementSchema, 'GET /entitlement'), { status: 'trial', trialUsed: true });
    backend.setStatus('expired');
    const synced = await api.ok(entitlementSchema, 'POST /entitlement/sync');
    has(synced, { status: 'expired', trialUsed: true });
    assert.deepEqual(await api.ok(entitlementSchema, 'GET /entitlement'), synced);
  },
};
