import { Linking, Platform } from 'react-native';
import Purchases, {
  type CustomerInfo,
  type PurchasesError,
  type PurchasesPackage,
  type PurchasesStoreProduct,
} from 'react-native-purchases';
import { PLANS, type Plan } from '../../../core/entitlement';
import { config } from '../api/config';
import { FailureError, type FailureCode } from '../api/failure';
import { subscriptionOf } from './subscriptionOf';
import type { Billing, Period } from './types';

const { PURCHASES_ERROR_CODE: CODE, INTRO_ELIGIBILITY_STATUS: ELIGIBILITY } = Purchases;

const FAILURES: Partial<Record<string, FailureCode>> = {
  [CODE.PURCHASE_NOT_ALLOWED_ERROR]: 'purchase_not_allowed',
  [CODE.PRODUCT_ALREADY_PURCHASED_ERROR]: 'already_subscribed',
  [CODE.RECEIPT_ALREADY_IN_USE_ERROR]: 'receipt_in_use',
};

const SUBSCRIPTIONS_PAGE =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

let configured = false;
let loggedInAs: string | null = null;

/** Every call logs in first, so that a log-in that failed offline can never leave a purchase on another account. */
async function asUser<T>(userId: string, call: () => Promise<T>): Promise<T> {
  try {
    if (!configured) {
      const apiKey = Platform.OS === 'ios' ? config.revenueCatKeys.ios : config.revenueCatKeys.android;
      Purchases.configure({ apiKey, appUserID: userId });
      configured = true;
    }
    if (loggedInAs !== userId) {
      loggedInAs = null;
      await Purchases.logIn(userId);
      loggedInAs = userId;
    }
    return await call();
  } catch (cause) {
    throw new FailureError(FAILURES[(cause as PurchasesError).code] ?? 'store_unreachable', { cause });
  }
}

async function packagesOnSale(): Promise<{ plan: Plan; item: PurchasesPackage }[]> {
  const { current } = await Purchases.getOfferings();
  const onSale = PLANS.flatMap((plan) => {
    const item = plan === 'weekly' ? current?.weekly : current?.annual;
    return item ? [{ plan, item }] : [];
  });
  if (onSale.length === 0) throw new Error('The current offering has no weekly or annual package');
  return onSale;
}

function periodOf(unit: string, count: number): Period | null {
  if (unit === 'DAY' || unit === 'WEEK') return { count: unit === 'WEEK' ? 7 * count : count, unit: 'day' };
  if (unit === 'MONTH') return { count, unit: 'month' };
  return unit === 'YEAR' ? { count, unit: 'year' } : null;
}

async function freeTrialOf({
  identifier,
  introPrice,
  defaultOption,
}: PurchasesStoreProduct): Promise<Period | null> {
  // Android always answers "unknown", but Google Play lists only the offers that this account may take.
  if (Platform.OS === 'android') {
    if (!defaultOption?.freePhase) return null;
    const { billingPeriod, billingCycleCount } = defaultOption.freePhase;
    return periodOf(billingPeriod.unit, billingPeriod.value * (billingCycleCount || 1));
  }
  if (introPrice?.price !== 0) return null;
  const eligibility = await Purchases.checkTrialOrIntroductoryPriceEligibility([identifier]);
  if (eligibility[identifier]?.status !== ELIGIBILITY.INTRO_ELIGIBILITY_STATUS_ELIGIBLE) return null;
  return periodOf(introPrice.periodUnit, introPrice.periodNumberOfUnits * introPrice.cycles);
}

export const billing: Billing = {
  subscription: (userId) => asUser(userId, async () => subscriptionOf(await Purchases.getCustomerInfo())),

  plans: (userId) =>
    asUser(userId, async () =>
      Promise.all(
        (await packagesOnSale()).map(async ({ plan, item: { product } }) => ({
          plan,
          price: product.priceString,
          trial: await freeTrialOf(product),
        })),
      ),
    ),

  purchase: (userId, plan) =>
    asUser(userId, async () => {
      const chosen = (await packagesOnSale()).find((offer) => offer.plan === plan);
      if (!chosen) throw new Error(`The current offering has no ${plan} package`);
      try {
        return subscriptionOf((await Purchases.purchasePackage(chosen.item)).customerInfo);
      } catch (error) {
        const { code } = error as PurchasesError;
        if (code === CODE.PURCHASE_CANCELLED_ERROR) return 'cancelled';
        if (code === CODE.PAYMENT_PENDING_ERROR) return 'pending';
        throw error;
      }
    }),

  restore: (userId) => asUser(userId, async () => subscriptionOf(await Purchases.restorePurchases())),

  manage: (userId) =>
    asUser(userId, async () => {
      const { managementURL } = await Purchases.getCustomerInfo();
      await Linking.openURL(managementURL ?? SUBSCRIPTIONS_PAGE);
    }),

  async logOut() {
    if (loggedInAs === null) return;
    loggedInAs = null;
    await Purchases.logOut();
  },

  onChange(listener) {
    const onUpdate = (customer: CustomerInfo): void => {
      if (loggedInAs) listener(loggedInAs, subscriptionOf(customer));
    };
    Purchases.addCustomerInfoUpdateListener(onUpdate);
    return () => Purchases.removeCustomerInfoUpdateListener(onUpdate);
  },
};
