import { createSelector } from '@reduxjs/toolkit';
import orderBy from 'lodash/orderBy';
import type { Profile } from '../../../core/api/account';
import { hasAccess, statusAt, type EntitlementStatus } from '../../../core/entitlement';
import type { Rates } from '../../../core/money';
import { scanNames } from '../../../core/names';
import type { Subscription } from '../device/types';
import type { RootState } from './reducer';
import type { Prompt } from './slices/app';
import type { LoadStatus, ScanRecord, Share } from './types';

export const selectOnline = (state: RootState): boolean => state.app.online;
export const selectPrompt = (state: RootState): Prompt | null => state.app.prompt;
export const selectNotice = (state: RootState): { message: string } | null => state.app.notices[0] ?? null;
export const selectProfile = (state: RootState): Profile | null => state.account.profile;
export const selectRates = (state: RootState): Rates | null => state.account.rates;

export const selectCurrencies = createSelector([selectRates, selectProfile], (rates, profile): string[] =>
  [...new Set([...Object.keys(rates?.perEuro ?? {}), ...(profile ? [profile.currency] : [])])].sort(),
);

const NEVER_SUBSCRIBED: Subscription = { status: 'none', plan: null, expiresAt: null };

export const grantsAccess = (subscription: Subscription | null): boolean =>
  subscription !== null && hasAccess(statusAt(subscription, new Date()));

/** The store and the server each hear of a change at their own time, so either one's "yes" counts. */
function selectSubscription({ account: { subscription, entitlement } }: RootState): Subscription {
  const reports = [subscription, entitlement];
  return (
    reports.find(grantsAccess) ??
    reports.find((report) => report && report.status !== 'none') ??
    NEVER_SUBSCRIBED
  );
}

const selectStatus = (state: RootState): EntitlementStatus => statusAt(selectSubscription(state), new Date());
export const selectHasAccess = (state: RootState): boolean => hasAccess(selectStatus(state));

export const selectEntitlement = createSelector(
  [selectSubscription, selectStatus],
  ({ plan, expiresAt }, status): Subscription => ({ status, plan, expiresAt }),
  // The status depends on the clock, so the same state can give another answer.
  { argsMemoize: (selector) => selector },
);

export type Stage = 'loading' | 'signedOut' | 'onboarding' | 'paywall' | 'main';

export function selectStage(state: RootState): Stage {
  if (!state.app.started) return 'loading';
  if (!state.account.profile) return 'signedOut';
  if (!state.account.profile.onboarded) return 'onboarding';
  return selectStatus(state) === 'none' ? 'paywall' : 'main';
}

/** The newest. */
export const selectNextShare = (state: RootState): Share | null =>
  selectStage(state) === 'main' ? (state.app.shares.at(-1) ?? null) : null;

export const selectScan = (state: RootState, id: string): ScanRecord | undefined => state.scans.byId[id];
export const selectScansStatus = (state: RootState): LoadStatus => state.scans.status;
export const selectHasMoreScans = (state: RootState): boolean => state.scans.nextCursor !== null;

/** By id, for the finished scans that have items. No two are the same. */
export const selectScanNames = createSelector([(state: RootState) => state.scans.byId], (byId) =>
  scanNames(Object.values(byId).filter(({ status, itemCount }) => status === 'done' && itemCount > 0)),
);

export const selectRecentScans = createSelector(
  [(state: RootState) => state.scans.byId],
  (byId): ScanRecord[] =>
    orderBy(
      Object.values(byId).filter((scan) => scan.inHistory),
      ({ createdAt }) => Date.parse(createdAt),
      'desc',
    ),
);
