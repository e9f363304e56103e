import { callVendor } from '../http/callVendor.ts';
import type { VendorSettings } from '../settings.ts';
import { subscriberReplySchema, type SubscriberReply } from './subscriber.ts';

export interface RevenueCat {
  /** This creates a customer that RevenueCat does not know, so never call it for a deleted user. */
  readCustomer(userId: string): Promise<SubscriberReply>;
  deleteCustomer(userId: string): Promise<void>;
}

export function createRevenueCat({
  REVENUECAT_URL,
  REVENUECAT_SECRET_KEY,
}: Pick<VendorSettings, 'REVENUECAT_URL' | 'REVENUECAT_SECRET_KEY'>): RevenueCat {
  const headers = { authorization: `Bearer ${REVENUECAT_SECRET_KEY}` };
  const urlOf = (userId: string): string => `${REVENUECAT_URL}/v1/subscribers/${userId}`;

  return {
    readCustomer: (userId) =>
      callVendor('RevenueCat', urlOf(userId), { headers }, (status, body) => {
        if (status !== 200 && status !== 201) throw new Error(`status ${status}`);
        return subscriberReplySchema.parse(JSON.parse(body));
      }),
    deleteCustomer: (userId) =>
      callVendor('RevenueCat', urlOf(userId), { method: 'DELETE', headers }, (status) => {
        if (status !== 200 && status !== 404) throw new Error(`status ${status}`);
      }),
  };
}
