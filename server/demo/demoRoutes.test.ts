import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ENTITLEMENT_STATUSES } from '../../core/entitlement.ts';
import { caller, startServer } from '../app/testing/openTestApp.ts';
import { openTestServices } from '../testing/openTestServices.ts';
import { demoRoutes } from './demoRoutes.ts';
import { startStandIns } from './startStandIns.ts';

const services = await openTestServices();
after(() => services.close());

async function startDemo(t) {
  const standIns = await startStandIns({ home: services.settings.OUTFIT_HOME, now: services.now });
  const { app, url } = await startServer(services, standIns, (app) => demoRoutes(app, services, standIns));
  t.after(() => app.close().then(standIns.close));
  const call = caller(url);

  async function signIn(account) {
    const { body: credential } = await call('POST', '/demo/apple/authorize', { account, nonce: 'raw' });
    const { body } = await call('POST', '/auth/apple', { ...credential, nonce: 'raw' });
    return { store: `/demo/store/customers/${body.userId}`, call: caller(url, body.sessionToken) };
  }
  return { url, call, signIn };
}

test('a demo session is ready to scan, in any status, and a trial by default', async (t) => {
  const { url, call } = await startDemo(t);
  for (const status of [undefined, ...ENTITLEMENT_STATUSES]) {
    const user = caller(url, (await call('POST', '/demo/session', status && { status })).body.sessionToken);
    assert.equal((await user('GET', '/entitlement')).body.status, status ?? 'trial');
    assert.partialDeepStrictEqual((await user('GET', '/profile')).body, {
      onboarded: true,
      consent: true,
      budgetMax: 1000,
    });
  }
});

test("the store's webhook reaches the server, and the trial is offered once", async (t) => {
  const { call, signIn } = await startDemo(t);
  const user = await signIn('first');
  const status = async () => (await user.call('GET', '/entitlement')).body.status;
  assert.partialDeepStrictEqual((await call('GET', user.store)).body, {
    status: 'none',
    trialEligible: true,
  });
  await call('POST', `${user.store}/purchase`, { plan: 'yearly' });
  assert.equal(await status(), 'trial');
  const { body } = await call('POST', `${user.store}/status`, { status: 'expired' });
  assert.deepEqual([body.trialEligible, body.plan, await status()], [false, 'yearly', 'expired']);
  await call('POST', `${user.store}/purchase`, { plan: 'weekly' });
  assert.equal(await status(), 'active');
});

test('Apple IDs and purchases are the same after a restart', async (t) => {
  let store;
  await t.test('before', async (t) => {
    const { call, signIn } = await startDemo(t);
    ({ store } = await signIn('second'));
    await call('POST', `${store}/purchase`, { plan: 'weekly' });
  });
  const user = await (await startDemo(t)).signIn('second');
  assert.equal(user.store, store);
  assert.equal((await user.call('POST', '/entitlement/sync')).body.status, 'trial');
});
