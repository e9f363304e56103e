// RevenueCat's SDK as its types describe it, with its own enums. It reads and changes the fake server's accounts.
// A trial and a receipt belong to the phone's store account; an entitlement belongs to whoever is logged in.
import { INTRO_ELIGIBILITY_STATUS, PURCHASES_ERROR_CODE } from '@revenuecat/purchases-typescript-internal';
import { Platform } from 'react-native';
import type { PurchasesEntitlementInfo } from 'react-native-purchases';
import { ENTITLEMENT_ID, hasAccess, type Plan } from '../../../core/entitlement';
import { listen, phone } from './phone';

let appUserId = '';
const customer = () => phone.server.accountOf(appUserId) ?? phone.server.account;

export function customerInfo() {
  const { status, plan, expiresAt } = customer().entitlement;
  const entitlement: Partial<PurchasesEntitlementInfo> = {
    isActive: hasAccess(status),
    periodType: status === 'trial' ? 'TRIAL' : 'NORMAL',
    expirationDate: expiresAt,
    billingIssueDetectedAt: status === 'grace' ? new Date().toISOString() : null,
    productIdentifier: Platform.OS === 'ios' ? `pro_${plan}` : 'pro',
    productPlanIdentifier: Platform.OS === 'ios' ? null : plan,
  };
  const all = status === 'none' ? {} : { [ENTITLEMENT_ID]: entitlement };
  return { entitlements: { all }, subscriptionsByProductIdentifier: {}, managementURL: null };
}

const trialUsed = () => phone.receiptHolder !== null || customer().entitlement.trialUsed;

const packageOf = (plan: Plan, priceString: string) => ({
  identifier: plan,
  product:
    Platform.OS === 'ios'
      ? {
          identifier: `pro_${plan}`,
          priceString,
          introPrice: {
            price: 0,
            cycles: 1,
            periodUnit: phone.freePeriod.unit,
            periodNumberOfUnits: phone.freePeriod.value,
          },
          defaultOption: null,
        }
      : {
          identifier: `pro:${plan}`,
          priceString,
          introPrice: null,
          defaultOption: {
            freePhase: trialUsed() ? null : { billingPeriod: phone.freePeriod, billingCycleCount: 1 },
          },
        },
});

function rejectWith(code: string | null) {
  if (code) throw Object.assign(new Error('RevenueCat failed'), { code });
}

function takeReceipt() {
  const holder = phone.receiptHolder;
  if (!holder || holder === customer()) return;
  if (phone.restoreBehaviour === 'keep') rejectWith(PURCHASES_ERROR_CODE.RECEIPT_ALREADY_IN_USE_ERROR);
  customer().entitlement = { ...holder.entitlement, userId: customer().profile.id };
  holder.setStatus('none');
  phone.receiptHolder = customer();
}

function buy(plan: Plan) {
  const status = trialUsed() ? 'active' : 'trial';
  takeReceipt();
  customer().setStatus(status, plan);
  phone.receiptHolder = customer();
}

const storeCall = <Args extends unknown[], Result>(answer: (...args: Args) => Result) =>
  jest.fn(async (...args: Args) => {
    rejectWith(phone.storeError ?? (phone.online ? null : PURCHASES_ERROR_CODE.OFFLINE_CONNECTION_ERROR));
    return answer(...args);
  });

export const purchases = {
  PURCHASES_ERROR_CODE,
  INTRO_ELIGIBILITY_STATUS,
  configure: jest.fn(),
  logIn: storeCall((userId: string) => {
    appUserId = userId;
    return { customerInfo: customerInfo(), created: false };
  }),
  logOut: storeCall(customerInfo),
  getCustomerInfo: storeCall(customerInfo),
  restorePurchases: storeCall(() => {
    takeReceipt();
    return customerInfo();
  }),
  getOfferings: storeCall(() => ({
    current: { weekly: packageOf('weekly', '$4.99'), annual: packageOf('yearly', '$39.99') },
  })),
  checkTrialOrIntroductoryPriceEligibility: storeCall((ids: string[]) => {
    const [unknown, ineligible, eligible] = [0, 1, 2];
    const status = Platform.OS === 'android' ? unknown : trialUsed() ? ineligible : eligible;
    return Object.fromEntries(ids.map((id) => [id, { status }]));
  }),
  purchasePackage: storeCall(({ identifier }: { identifier: Plan }) => {
    phone.approvePurchase = () => {
      buy(identifier);
      phone.listeners.customer.forEach((listener) => listener(customerInfo()));
    };
    rejectWith(phone.purchaseError);
    if (hasAccess(phone.receiptHolder?.entitlement.status ?? 'none'))
      rejectWith(PURCHASES_ERROR_CODE.PRODUCT_ALREADY_PURCHASED_ERROR);
    buy(identifier);
    return { customerInfo: customerInfo() };
  }),
  addCustomerInfoUpdateListener: (listener) => void listen('customer', listener),
  removeCustomerInfoUpdateListener: (listener) => phone.listeners.customer.delete(listener),
};
