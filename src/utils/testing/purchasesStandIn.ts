// RevenueCat's SDK as its types describe it, with its own enums. It reads and changes the fake server's account.
import { INTRO_ELIGIBILITY_STATUS, PURCHASES_ERROR_CODE } from '@revenuecat/purchases-typescript-internal';
import { Platform } from 'react-native';
import type { PurchasesEntitlementInfo } from 'react-native-purchases';
import { ENTITLEMENT_ID, hasAccess, type Plan } from '../../../core/entitlement';
import { listen, phone } from './phone';

export function customerInfo() {
  const { status, plan, expiresAt } = phone.server.account.entitlement;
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

const trialUsed = () => phone.server.account.entitlement.trialUsed;

const packageOf = (plan: Plan, priceString: string) => ({
  identifier: plan,
  product:
    Platform.OS === 'ios'
      ? { identifier: `pro_${plan}`, priceString, introPrice: { price: 0 }, defaultOption: null }
      : {
          identifier: `pro:${plan}`,
          priceString,
          introPrice: null,
          defaultOption: { freePhase: trialUsed() ? null : {} },
        },
});

function rejectWith(code: string | null) {
  if (code) throw Object.assign(new Error('RevenueCat failed'), { code });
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
  logIn: storeCall(() => ({ customerInfo: customerInfo(), created: false })),
  logOut: storeCall(customerInfo),
  getCustomerInfo: storeCall(customerInfo),
  restorePurchases: storeCall(customerInfo),
  getOfferings: storeCall(() => ({
    current: { weekly: packageOf('weekly', '$4.99'), annual: packageOf('yearly', '$39.99') },
  })),
  checkTrialOrIntroductoryPriceEligibility: storeCall((ids: string[]) => {
    const [unknown, ineligible, eligible] = [0, 1, 2];
    const status = Platform.OS === 'android' ? unknown : trialUsed() ? ineligible : eligible;
    return Object.fromEntries(ids.map((id) => [id, { status }]));
  }),
  purchasePackage: storeCall(({ identifier }: { identifier: Plan }) => {
    rejectWith(phone.purchaseError);
    phone.server.account.setStatus(trialUsed() ? 'active' : 'trial', identifier);
    return { customerInfo: customerInfo() };
  }),
  addCustomerInfoUpdateListener: (listener) => void listen('customer', listener),
  removeCustomerInfoUpdateListener: (listener) => phone.listeners.customer.delete(listener),
};
