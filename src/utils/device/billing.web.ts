/// <reference lib="dom" />
import { demoCustomerSchema, type DemoCustomer } from '../../../core/api/demo';
import { hasAccess, TRIAL_DAYS } from '../../../core/entitlement';
import { demoRequest } from './demoRequest.web';
import type { Billing, Subscription } from './types';

const customerOf = (userId: string): Promise<DemoCustomer> =>
  demoRequest('GET', `/demo/store/customers/${userId}`, { reply: demoCustomerSchema });

const change = (userId: string, action: 'purchase' | 'status', body: object): Promise<DemoCustomer> =>
  demoRequest('POST', `/demo/store/customers/${userId}/${action}`, { body, reply: demoCustomerSchema });

const subscriptionOf = ({ status, plan, expiresAt }: DemoCustomer): Subscription => ({
  status,
  plan,
  expiresAt,
});
const subscription = async (userId: string): Promise<Subscription> =>
  subscriptionOf(await customerOf(userId));

export const billing: Billing = {
  subscription,
  restore: subscription,

  async plans(userId) {
    const { offers, trialEligible } = await customerOf(userId);
    return offers.map(({ plan, price, currency }) => ({
      plan,
      price: price.toLocaleString(undefined, { style: 'currency', currency }),
      trial: trialEligible ? { count: TRIAL_DAYS, unit: 'day' } : null,
    }));
  },

  purchase: async (userId, plan) => subscriptionOf(await change(userId, 'purchase', { plan })),

  async manage(userId) {
    if (!hasAccess((await customerOf(userId)).status))
      return alert('Demo store: there is no subscription to manage.');
    if (confirm('Demo store: end this subscription now?'))
      await change(userId, 'status', { status: 'expired' });
  },

  // The demo store keeps no log-in, and changes only when the app asks it to.
  logOut: async () => undefined,
  onChange: () => () => undefined,
};
