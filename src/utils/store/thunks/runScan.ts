import { MAX_WAIT_SECONDS, scanSummarySchema, type Scan } from '../../../../core/api/scans';
import { SCAN_DEADLINE_MS } from '../../../../core/limits';
import type { Api } from '../../api/createApi';
import { FailureError, failureOf, mayPass, opensPrompt, toFailure, type Failure } from '../../api/failure';
import { files } from '../../device/files';
import { pictureName } from '../cache/pictureName';
import type { RootState } from '../reducer';
import { meetsDailyLimit } from '../scanFailure';
import { grantsAccess, selectRecentScans, selectScan } from '../selectors';
import { scanChanged } from '../slices/scans';
import type { Thunk } from '../thunk';
import type { ScanRecord } from '../types';
import { keepCardPictures, keepScanPhoto } from './pictures';
import { receiveResult } from './results';

const POLL_AGAIN_MS = 1000;

/** The phone chose the id, so sending a scan that did arrive last time makes no second one. */
async function send(
  api: Api,
  scan: ScanRecord,
  { app, pictures }: RootState,
  signal: AbortSignal,
): Promise<unknown> {
  if (scan.sourceUrl) return api.scanLink(scan.id, scan.sourceUrl, signal);
  const uri = app.userId && pictures[pictureName(app.userId, 'scan', scan.id)];
  if (!uri) throw new FailureError('photo_missing');
  return api.scanPhoto(scan.id, scan.sourceType, await files.formPart(uri), signal);
}

/** The scan's next state. A dropped connection is tried again until `signal` ends the run. */
async function poll(api: Api, id: string, after: number | undefined, signal: AbortSignal): Promise<Scan> {
  for (;;) {
    try {
      return await api.scan(id, after === undefined ? {} : { after, wait: MAX_WAIT_SECONDS }, signal);
    } catch (error) {
      if (signal.aborted || !mayPass(toFailure(error))) throw error;
      await new Promise<void>((resolve) => setTimeout(resolve, POLL_AGAIN_MS));
    }
  }
}

const follow =
  (id: string, signal: AbortSignal): Thunk<Promise<void>> =>
  async (dispatch, _, { api }) => {
    let after: number | undefined;
    for (;;) {
      const scan = await poll(api, id, after, signal);
      const status = scan.status === 'pending' ? 'analysing' : scan.status;
      dispatch(receiveResult(scan));
      dispatch(scanChanged({ ...scanSummarySchema.parse(scan), status }));
      if (status !== 'analysing') return;
      after = scan.revision;
    }
  };

/**
 * An unsent scan waits for a subscription, consent or the daily limit.
 * A share may be hard to find again, so it also waits out an outage.
 */
function statusAfter(failure: Failure, { sent, sourceType }: ScanRecord): 'pending' | 'failed' {
  const isShare = sourceType === 'share_image' || sourceType === 'share_url';
  const waits =
    opensPrompt(failure.code) ||
    failure.code === 'daily_limit' ||
    (isShare && mayPass(failure) && failure.code !== 'timeout');
  return waits && !sent ? 'pending' : 'failed';
}

/** Sends a scan if need be and follows it to its end, all within 30 seconds. The outcome is left in its record. */
export const runScan =
  (id: string, { retry = false } = {}): Thunk<Promise<void>> =>
  async (dispatch, getState, { api, runs }) => {
    const scan = selectScan(getState(), id);
    if (!scan || runs.has(id)) return;
    const run = new AbortController();
    runs.set(id, run);
    const deadline = setTimeout(() => run.abort(), SCAN_DEADLINE_MS);
    dispatch(scanChanged({ id, status: 'analysing', errorCode: null, resetAt: undefined }));
    try {
      if (!scan.sent) {
        await send(api, scan, getState(), run.signal);
        dispatch(scanChanged({ id, sent: true }));
      }
      // An upload that seemed lost may have arrived and failed. The server leaves a fresh or finished scan as it is.
      if (retry) await api.retryScan(id, run.signal);
      void dispatch(keepScanPhoto(id));
      await dispatch(follow(id, run.signal));
      void dispatch(keepCardPictures(id));
    } catch (error) {
      const latest = selectScan(getState(), id);
      // Whoever stopped the run has also said what becomes of the scan.
      if (runs.get(id) !== run || !latest) return;
      const failure = run.signal.aborted ? failureOf('timeout') : toFailure(error);
      const { code: errorCode, resetAt } = failure;
      dispatch(scanChanged({ id, status: statusAfter(failure, latest), errorCode, resetAt }));
    } finally {
      clearTimeout(deadline);
      if (runs.get(id) === run) runs.delete(id);
    }
  };

export const stopRun =
  (id: string): Thunk =>
  (_dispatch, _getState, { runs }) => {
    runs.get(id)?.abort();
    runs.delete(id);
  };

export const stopRuns =
  (): Thunk =>
  (dispatch, _, { runs }) => {
    for (const id of [...runs.keys()]) dispatch(stopRun(id));
  };

/** Goes by the server's entitlement alone, so that a share in the background does not meet 402 again and again. */
function reasonToWait({ app, account }: RootState, scan: ScanRecord): string | null {
  if (!app.online) return 'offline';
  if (!grantsAccess(account.entitlement)) return 'subscription_required';
  if (!account.profile?.consent) return 'consent_required';
  return meetsDailyLimit(scan, Date.now()) ? 'daily_limit' : null;
}

/** Takes up the scans that a restart interrupted, and those that have nothing left to wait for. */
export const startWaitingScans = (): Thunk => (dispatch, getState) => {
  for (const scan of [...selectRecentScans(getState())].reverse()) {
    if (scan.status === 'failed' && opensPrompt(scan.errorCode) && !reasonToWait(getState(), scan))
      void dispatch(runScan(scan.id, { retry: true }));
    if (scan.status !== 'analysing' && scan.status !== 'pending') continue;
    const errorCode = scan.status === 'pending' ? reasonToWait(getState(), scan) : null;
    if (!errorCode) void dispatch(runScan(scan.id));
    else if (errorCode !== scan.errorCode) dispatch(scanChanged({ id: scan.id, errorCode }));
  }
};
