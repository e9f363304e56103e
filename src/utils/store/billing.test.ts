import { launchApp, settle } from '../testing/launchApp';
import { phone } from '../testing/phone';
import { customerInfo } from '../testing/purchasesStandIn';
import { scan } from '../testing/scanning';
import { selectEntitlement, selectPrompt, selectStage } from './selectors';
import { loadPlans, purchase, refreshEntitlement, restorePurchases } from './thunks/billing';
import { checkCanScan } from './thunks/scans';

const DAY_MS = 24 * 3600_000;

afterEach(() => jest.useRealTimers());

test('a purchase gives access at once, even if the server cannot be told', async () => {
  const { store, server } = await launchApp({ status: 'none' });
  server.fail('POST /entitlement/sync', 'request lost');
  expect(await store.dispatch(purchase('weekly')).unwrap()).toBe('purchased');
  expect(selectEntitlement(store.getState())).toMatchObject({ status: 'trial', plan: 'weekly' });
});

test('a purchase has the server read the store', async () => {
  const { store, server } = await launchApp({ status: 'none' });
  await store.dispatch(purchase('yearly')).unwrap();
  expect(server.count('POST /entitlement/sync')).toBe(1);
  expect(selectEntitlement(store.getState())).toMatchObject({ status: 'trial', plan: 'yearly' });
});

test.each([
  ['1', 'cancelled'],
  ['20', 'pending'],
])('store code %s is a %s purchase, which keeps the status', async (code, outcome) => {
  const { store } = await launchApp({ status: 'none' });
  phone.purchaseError = code;
  expect(await store.dispatch(purchase('weekly')).unwrap()).toBe(outcome);
  expect(selectStage(store.getState())).toBe('paywall');
});

test('an unreachable store leaves the last status and can be tried again', async () => {
  const { store } = await launchApp({ status: 'active' });
  phone.storeError = '10';
  await expect(store.dispatch(refreshEntitlement()).unwrap()).rejects.toMatchObject({
    code: 'store_unreachable',
  });
  await expect(store.dispatch(loadPlans()).unwrap()).rejects.toMatchObject({ code: 'store_unreachable' });
  expect(selectEntitlement(store.getState()).status).toBe('active');
  phone.storeError = null;
  expect(await store.dispatch(loadPlans()).unwrap()).toHaveLength(2);
});

test('Restore says whether it found a subscription', async () => {
  const { store, server } = await launchApp({ status: 'none' });
  expect(await store.dispatch(restorePurchases()).unwrap()).toBe(false);
  server.account.setStatus('active');
  expect(await store.dispatch(restorePurchases()).unwrap()).toBe(true);
});

test("the store's own updates reach the app", async () => {
  const { store, server } = await launchApp({ status: 'active' });
  server.account.setStatus('grace');
  phone.listeners.customer.forEach((listener) => listener(customerInfo()));
  await settle();
  expect(selectEntitlement(store.getState()).status).toBe('grace');
});

test('a period lapses by the clock, and is read again before a scan is refused', async () => {
  jest.useFakeTimers();
  const { store, server } = await launchApp({ status: 'trial' });
  expect(selectEntitlement(store.getState()).status).toBe('trial');
  jest.setSystemTime(Date.now() + 8 * DAY_MS);
  expect(selectEntitlement(store.getState()).status).toBe('expired');

  server.account.setStatus('active');
  await store.dispatch(checkCanScan()).unwrap();
  expect(selectPrompt(store.getState())).toBeNull();
});

test('a 402 ends access at once, before anything is read again', async () => {
  const { store, server } = await launchApp({ status: 'trial' });
  server.account.setStatus('expired');
  server.hold('GET /entitlement');
  await scan(store);
  expect([selectPrompt(store.getState()), selectEntitlement(store.getState()).status]).toEqual([
    'paywall',
    'expired',
  ]);
});

test('an expired user keeps the app, and meets the paywall on scanning', async () => {
  const { store } = await launchApp({ status: 'expired' });
  expect(selectStage(store.getState())).toBe('main');
  await expect(store.dispatch(checkCanScan()).unwrap()).rejects.toMatchObject({
    code: 'subscription_required',
  });
  expect(selectPrompt(store.getState())).toBe('paywall');
});

test('a slow read of the entitlement does not undo a purchase', async () => {
  const { store, server } = await launchApp({ status: 'expired' });
  const release = server.hold('GET /entitlement');
  const refresh = store.dispatch(refreshEntitlement());
  await settle();
  await store.dispatch(purchase('weekly'));
  release();
  await refresh;
  expect(selectEntitlement(store.getState()).status).toBe('active');
});
