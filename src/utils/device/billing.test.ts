import { Linking, Platform } from 'react-native';
import Purchases from 'react-native-purchases';
import { config } from '../api/config';
import { phone } from '../testing/phone';
import { customerInfo } from '../testing/purchasesStandIn';
import { billing } from './billing';
import { subscriptionOf } from './subscriptionOf';

afterEach(() => billing.logOut());

test("the SDK is configured once, with this platform's key, and follows the signed-in user", async () => {
  await billing.subscription('ann');
  await billing.plans('ann');
  await billing.subscription('bob');
  expect(jest.mocked(Purchases.configure).mock.calls).toEqual([
    [{ apiKey: config.revenueCatKeys[Platform.OS], appUserID: 'ann' }],
  ]);
  expect(jest.mocked(Purchases.logIn).mock.calls).toEqual([['ann'], ['bob']]);
});

test('nothing is bought while the SDK may still be logged in as someone else', async () => {
  await billing.subscription('ann');
  jest.mocked(Purchases.logIn).mockRejectedValueOnce({ code: '10' });
  await expect(billing.purchase('bob', 'weekly')).rejects.toMatchObject({
    failure: { code: 'store_unreachable' },
  });
  expect(Purchases.purchasePackage).not.toHaveBeenCalled();
});

test('both plans offer the trial until it has been used', async () => {
  expect(await billing.plans('ann')).toEqual([
    { plan: 'weekly', price: '$4.99', trial: { count: 7, unit: 'day' } },
    { plan: 'yearly', price: '$39.99', trial: { count: 7, unit: 'day' } },
  ]);
  phone.server.account.setStatus('expired');
  expect(await billing.plans('ann')).toMatchObject([{ trial: null }, { trial: null }]);
});

test('a project without a current offering is a failure, not an empty paywall', async () => {
  jest.mocked(Purchases.getOfferings).mockResolvedValueOnce({ all: {}, current: null });
  await expect(billing.plans('ann')).rejects.toMatchObject({ failure: { code: 'store_unreachable' } });
});

test.each([
  ['3', 'purchase_not_allowed'],
  ['6', 'already_subscribed'],
  ['2', 'store_unreachable'],
])('store code %s fails a purchase with %s', async (storeCode, code) => {
  phone.purchaseError = storeCode;
  await expect(billing.purchase('ann', 'yearly')).rejects.toMatchObject({ failure: { code } });
});

test("without a subscription, Manage opens this platform's store", async () => {
  await billing.manage('ann');
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringContaining(Platform.select({ ios: 'apple.com', android: 'google.com' })),
  );
});

test.each(['none', 'trial', 'active', 'grace', 'expired'])(
  'receipts give the status %s, with its plan and end',
  (status) => {
    phone.server.account.setStatus(status, 'yearly');
    const { plan, expiresAt } = phone.server.account.entitlement;
    expect(subscriptionOf(customerInfo())).toEqual({ status, plan, expiresAt });
  },
);

test("grace lasts until the store's date, and a billing issue without access is no grace", () => {
  phone.server.account.setStatus('grace');
  const customer = customerInfo();
  const gracePeriodExpiresDate = '2099-01-01T00:00:00Z';
  customer.subscriptionsByProductIdentifier[Platform.select({ ios: 'pro_weekly', android: 'pro:weekly' })] = {
    gracePeriodExpiresDate,
  };
  expect(subscriptionOf(customer).expiresAt).toBe(gracePeriodExpiresDate);
  customer.entitlements.all.pro.isActive = false;
  expect(subscriptionOf(customer).status).toBe('expired');
});
