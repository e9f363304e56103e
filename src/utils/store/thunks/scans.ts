import { hasAccess } from '../../../../core/entitlement';
import { FailureError, failureOf, opensPrompt, type Failure } from '../../api/failure';
import { newId } from '../../api/newId';
import { photos } from '../../device/photos';
import type { PhotoSource } from '../../device/types';
import { meetsDailyLimit } from '../scanFailure';
import { selectHasAccess, selectRecentScans, selectScan } from '../selectors';
import { historyApplied, prompted } from '../slices/app';
import { leftHistory, pageFailed, pageReceived, scanChanged } from '../slices/scans';
import { createTask, type Thunk } from '../thunk';
import { addScan } from './addScan';
import { refreshEntitlement } from './billing';
import { runScan, startWaitingScans, stopRun, stopRuns } from './runScan';
import { makeEdit } from './sendEdits';

/** Why a scan cannot start now, if there is a reason. Opens the paywall or the consent dialog where one would help. */
export const findObstacle = (): Thunk<Promise<Failure | null>> => async (dispatch, getState) => {
  const { app, account } = getState();
  if (!app.online) return failureOf('offline');
  // A period that has ended by the clock has most often been renewed since it was read.
  if (!selectHasAccess(getState()) && hasAccess(account.entitlement?.status ?? 'none')) {
    await dispatch(refreshEntitlement());
  }
  if (!selectHasAccess(getState())) {
    dispatch(prompted('paywall'));
    return failureOf('subscription_required');
  }
  if (!account.profile?.consent) {
    dispatch(prompted('consent'));
    return failureOf('consent_required');
  }
  const resetAt = selectRecentScans(getState()).find(
    (scan) => !scan.sent && meetsDailyLimit(scan, Date.now()),
  )?.resetAt;
  return resetAt ? { ...failureOf('daily_limit'), resetAt } : null;
};

const requireNoObstacle = (): Thunk<Promise<void>> => async (dispatch) => {
  const obstacle = await dispatch(findObstacle());
  if (obstacle) throw new FailureError(obstacle);
};

export const checkCanScan = createTask('scans/check', (_, { dispatch }) => dispatch(requireNoObstacle()));

export type PhotoOutcome =
  { outcome: 'started'; scanId: string } | { outcome: 'cancelled' } | { outcome: 'denied' };

/** Answers as soon as the scan has started. */
export const scanPhoto = createTask(
  'scans/scanPhoto',
  async (source: PhotoSource, { dispatch, extra }): Promise<PhotoOutcome> => {
    const { session } = extra;
    await dispatch(requireNoObstacle());
    const picked = await photos.pick(source);
    if (typeof picked === 'string') return { outcome: picked };
    if (extra.session !== session) throw new FailureError('unauthorized');
    const scanId = newId();
    await dispatch(
      addScan(scanId, { sourceType: source === 'camera' ? 'camera' : 'upload', uri: picked.uri }),
    );
    void dispatch(runScan(scanId));
    return { outcome: 'started', scanId };
  },
);

export const retryScan = createTask('scans/retry', async (id: string, { dispatch, getState }) => {
  const obstacle = await dispatch(findObstacle());
  const status = selectScan(getState(), id)?.status;
  if (status !== 'failed' && status !== 'pending') return;
  if (!obstacle) return void dispatch(runScan(id, { retry: true }));
  // With this as its reason, the scan starts by itself once the shopper has subscribed or consented.
  if (opensPrompt(obstacle.code)) dispatch(scanChanged({ id, errorCode: obstacle.code }));
  throw new FailureError(obstacle);
});

export const cancelScan = createTask('scans/cancel', async (id: string, { dispatch, getState }) => {
  const status = selectScan(getState(), id)?.status;
  if (status === 'pending') dispatch(leftHistory([id]));
  if (status !== 'analysing') return;
  dispatch(stopRun(id));
  dispatch(scanChanged({ id, status: 'cancelled' }));
  dispatch(makeEdit({ type: 'cancelScan', scanId: id }));
});

let lastHistoryVersion = 0;

/** For when the server has cleared the history. No list that was asked for until now can bring it back. */
export const emptyHistory = (): Thunk => (dispatch, getState) => {
  dispatch(historyApplied(++lastHistoryVersion));
  dispatch(stopRuns());
  dispatch(leftHistory(Object.keys(getState().scans.byId)));
  dispatch(pageReceived({ items: [], nextCursor: null }));
};

export const refreshScans = createTask('scans/refresh', async (_, { dispatch, getState, extra }) => {
  const { session } = extra;
  const version = ++lastHistoryVersion;
  const isOutdated = (): boolean => extra.session !== session || version < getState().app.historyVersion;
  const knownToServer = selectRecentScans(getState()).filter(({ sent }) => sent);
  const page = await extra.api.scans().catch((error: unknown) => {
    if (!isOutdated()) dispatch(pageFailed());
    throw error;
  });
  if (isOutdated()) return;
  dispatch(historyApplied(version));
  // What the page spans and does not list was cleared on another phone.
  const listed = new Set(page.items.map(({ id }) => id));
  const oldest = page.nextCursor ? Date.parse(page.items.at(-1)?.createdAt ?? '') : -Infinity;
  const cleared = knownToServer.filter(
    ({ id, createdAt }) => !listed.has(id) && Date.parse(createdAt) > oldest,
  );
  dispatch(leftHistory(cleared.map(({ id }) => id)));
  dispatch(pageReceived(page));
  dispatch(startWaitingScans());
});

export const loadMoreScans = createTask('scans/loadMore', async (_, { dispatch, getState, extra }) => {
  const cursor = getState().scans.nextCursor;
  if (!cursor) return;
  const page = await extra.api.scans(cursor);
  if (getState().scans.nextCursor === cursor) dispatch(pageReceived(page));
});
