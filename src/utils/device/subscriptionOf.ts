import type { CustomerInfo } from 'react-native-purchases';
import { ENTITLEMENT_ID, planOf } from '../../../core/entitlement';
import type { Subscription } from './types';

export function subscriptionOf(customer: CustomerInfo): Subscription {
  const entitlement = customer.entitlements.all[ENTITLEMENT_ID];
  if (!entitlement) return { status: 'none', plan: null, expiresAt: null };
  const { productIdentifier, productPlanIdentifier, expirationDate } = entitlement;
  // Google Play names the subscription and its base plan separately.
  const productId = productPlanIdentifier
    ? `${productIdentifier}:${productPlanIdentifier}`
    : productIdentifier;
  const plan = planOf(productId);
  if (!entitlement.isActive) return { status: 'expired', plan, expiresAt: expirationDate };
  if (entitlement.billingIssueDetectedAt) {
    const subscriptions = customer.subscriptionsByProductIdentifier;
    const graceEnd = (subscriptions[productId] ?? subscriptions[productIdentifier])?.gracePeriodExpiresDate;
    return { status: 'grace', plan, expiresAt: graceEnd ?? expirationDate };
  }
  return { status: entitlement.periodType === 'TRIAL' ? 'trial' : 'active', plan, expiresAt: expirationDate };
}
