export const ENTITLEMENT_STATUSES = ['none', 'trial', 'active', 'grace', 'expired'] as const;
export type EntitlementStatus = (typeof ENTITLEMENT_STATUSES)[number];

export const PLANS = ['weekly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

/** The entitlement's identifier in the RevenueCat project. */
export const ENTITLEMENT_ID = 'pro';
export const TRIAL_DAYS = 7;

export const hasAccess = (status: EntitlementStatus): boolean =>
  status === 'trial' || status === 'active' || status === 'grace';

/** A status that was read earlier lapses when the clock passes its end. */
export function statusAt(
  { status, expiresAt }: { status: EntitlementStatus; expiresAt: string | null },
  now: Date,
): EntitlementStatus {
  return hasAccess(status) && expiresAt !== null && new Date(expiresAt) <= now ? 'expired' : status;
}

/** Store product ids name their plan: `pro_weekly` on the App Store, `pro:weekly` on Google Play. */
export const planOf = (productId: string): Plan | null =>
  PLANS.find((plan) => productId.toLowerCase().includes(plan)) ?? null;
