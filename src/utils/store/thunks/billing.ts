import isEqual from 'lodash/isEqual';
import type { Plan } from '../../../../core/entitlement';
import { FailureError } from '../../api/failure';
import { billing } from '../../device/billing';
import type { Subscription } from '../../device/types';
import type { RootState } from '../reducer';
import { grantsAccess, selectHasAccess } from '../selectors';
import { accountChanged } from '../slices/account';
import { createTask, type Thunk } from '../thunk';
import { startWaitingScans } from './runScan';

function userOf({ app }: RootState): string {
  if (!app.userId) throw new FailureError('unauthorized');
  return app.userId;
}

/** Takes the store's word at once, and has the server read it too, since its webhook can be a minute behind. */
export const subscriptionReported =
  (userId: string, subscription: Subscription): Thunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const { app, account } = getState();
    if (app.userId !== userId) return;
    if (!isEqual(account.subscription, subscription)) dispatch(accountChanged({ subscription }));
    const { entitlement } = account;
    if (
      entitlement?.status === subscription.status &&
      grantsAccess(entitlement) === grantsAccess(subscription)
    )
      return;
    try {
      dispatch(accountChanged({ entitlement: await api.syncEntitlement() }));
      dispatch(startWaitingScans());
    } catch {
      // The server reads the store again before it refuses a scan.
    }
  };

/** Asks both the server and the store. If either cannot be reached, its last answer stands and the task fails. */
export const refreshEntitlement = createTask('billing/refresh', async (_, { dispatch, getState, extra }) => {
  const userId = userOf(getState());
  // What a purchase has changed while a request was out is newer than its reply.
  const before = getState().account;
  const [server, store] = await Promise.allSettled([
    extra.api.entitlement().then((entitlement) => {
      if (getState().account.entitlement === before.entitlement) dispatch(accountChanged({ entitlement }));
    }),
    billing.subscription(userId),
  ]);
  if (store.status === 'rejected') throw store.reason;
  if (getState().account.subscription === before.subscription)
    await dispatch(subscriptionReported(userId, store.value));
  if (server.status === 'rejected') throw server.reason;
});

export const loadPlans = createTask('billing/loadPlans', async (_, { getState }) =>
  billing.plans(userOf(getState())),
);

export const purchase = createTask('billing/purchase', async (plan: Plan, { dispatch, getState }) => {
  const userId = userOf(getState());
  const outcome = await billing.purchase(userId, plan);
  if (typeof outcome === 'string') return outcome;
  await dispatch(subscriptionReported(userId, outcome));
  return 'purchased' as const;
});

/** Answers with whether the shopper now has access. */
export const restorePurchases = createTask('billing/restore', async (_, { dispatch, getState }) => {
  const userId = userOf(getState());
  await dispatch(subscriptionReported(userId, await billing.restore(userId)));
  return selectHasAccess(getState());
});

export const manageSubscription = createTask('billing/manage', async (_, { dispatch, getState }) => {
  await billing.manage(userOf(getState()));
  await dispatch(refreshEntitlement());
});
