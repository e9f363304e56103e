import { launchImageLibrary } from 'react-native-image-picker';
import { launchApp, settle } from '../testing/launchApp';
import { phone } from '../testing/phone';
import { openResult, scan, wait } from '../testing/scanning';
import { canRetry, scanFailure } from './scanFailure';
import { selectHasMoreScans, selectProfile, selectPrompt, selectRecentScans, selectScan } from './selectors';
import { clearHistory, updateProfile } from './thunks/account';
import { purchase } from './thunks/billing';
import { cancelScan, loadMoreScans, refreshScans, retryScan, scanPhoto } from './thunks/scans';
import { refreshAccountAndScans } from './thunks/sync';

const ANALYSING = { status: 'analysing', errorCode: null } as const;
const DONE = { status: 'done', errorCode: null } as const;

let store, server;
const recordOf = (id: string) => selectScan(store.getState(), id);

async function retry(id: string) {
  await store.dispatch(retryScan(id)).unwrap();
  await settle();
}

beforeEach(async () => {
  jest.useFakeTimers();
  ({ store, server } = await launchApp({ status: 'trial' }));
});
afterEach(() => jest.useRealTimers());

test('a scan uploads the durable, downscaled copy under the id that the phone chose', async () => {
  const id = await scan(store);
  const [[name, source]] = [...phone.files];
  expect(source).toBe('file:///tmp/picked.heic.resized.jpg');
  expect(server.account.scans).toMatchObject([
    { id, sourceType: 'upload', upload: `file:///app/files/${name}` },
  ]);
  expect(recordOf(id)).toMatchObject({ status: 'done', itemCount: 2 });
});

test('boxes arrive before matches, by one held request for each change', async () => {
  server.analysis = ANALYSING;
  const id = await scan(store);
  const { result, prices } = await openResult(store, id);
  await wait(10_000);
  expect(result.current.items.map(({ empty }) => empty)).toEqual(['searching', 'searching']);

  server.changeScan(server.account.scans[0], DONE);
  await wait(500);
  expect(prices()).toHaveLength(5);
  expect(server.count('GET /scans/:id')).toBe(3);
});

test('offline, a scan is blocked before the picker opens', async () => {
  phone.setOnline(false);
  await expect(store.dispatch(scanPhoto('upload')).unwrap()).rejects.toMatchObject({
    message: "You're offline",
  });
  expect(launchImageLibrary).not.toHaveBeenCalled();
});

test('a scan fails after 30 s, and Retry runs the same scan again without a second upload', async () => {
  server.analysis = ANALYSING;
  const id = await scan(store);
  await wait(29_900);
  expect(recordOf(id).status).toBe('analysing');
  await wait(100);
  expect(recordOf(id)).toMatchObject({ status: 'failed', errorCode: 'timeout' });

  server.analysis = DONE;
  await retry(id);
  expect(recordOf(id).status).toBe('done');
  expect(server.count('POST /scans')).toBe(1);
});

test('the 30 s include the upload', async () => {
  server.analysis = ANALYSING;
  const release = server.hold('POST /scans');
  const id = await scan(store);
  await wait(20_000);
  release();
  await wait(10_000);
  expect(recordOf(id).errorCode).toBe('timeout');
});

test.each(['request lost', 'reply lost'])(
  'after an upload with its %s, Retry makes exactly one scan, even after a restart',
  async (fault) => {
    server.analysis = { status: 'failed', errorCode: 'analysis_failed' };
    const mend = server.fail('POST /scans', fault);
    const id = await scan(store);
    expect(recordOf(id)).toMatchObject({ status: 'failed', errorCode: 'unreachable' });

    mend();
    server.analysis = DONE;
    ({ store } = await launchApp());
    await retry(id);
    expect(server.account.scans).toMatchObject([{ id, status: 'done' }]);
    expect(selectRecentScans(store.getState())).toMatchObject([{ id, status: 'done' }]);
  },
);

test('a dropped connection while waiting does not fail the scan', async () => {
  const mend = server.fail('GET /scans/:id', 'request lost');
  const id = await scan(store);
  await wait(5000);
  mend();
  await wait(1000);
  expect(recordOf(id).status).toBe('done');
});

test('a scan that the phone gave up on shows as done once the server says so', async () => {
  server.analysis = ANALYSING;
  const id = await scan(store);
  await wait(30_000);
  await store.dispatch(refreshScans());
  expect(recordOf(id).status).toBe('failed');

  server.changeScan(server.account.scans[0], DONE);
  phone.foreground();
  await settle();
  expect(recordOf(id).status).toBe('done');
});

test.each(['POST /scans', 'GET /scans/:id'])(
  'a scan killed during %s is taken up at the next launch',
  async (route) => {
    const release = server.hold(route);
    const id = await scan(store);
    ({ store } = await launchApp());
    release();
    await settle();
    expect(recordOf(id).status).toBe('done');
    expect(server.account.scans).toHaveLength(1);
  },
);

test('a cancelled scan stays cancelled, and the server hears of it once it can', async () => {
  server.analysis = ANALYSING;
  const id = await scan(store);
  phone.setOnline(false);
  await store.dispatch(cancelScan(id));
  phone.setOnline(true);
  await wait(31_000);
  expect([recordOf(id).status, server.account.scans[0].status]).toEqual(['cancelled', 'cancelled']);
  expect(server.count('POST /scans/:id/cancel')).toBe(1);
});

test.each([
  ['subscription_required', 'A subscription is needed to scan', 'pending', 'paywall', true],
  ['consent_required', 'Allow photo analysis to scan', 'pending', 'consent', true],
  ['overloaded', "We're busy right now. Try again in a moment.", 'failed', null, true],
  ['photo_damaged', 'This photo is damaged. Try another one.', 'failed', null, false],
])('a scan refused with %s says "%s"', async (code, message, status, prompt, retryable) => {
  server.fail('POST /scans', code);
  const record = recordOf(await scan(store));
  expect([record.status, scanFailure(record).message, canRetry(record)]).toEqual([
    status,
    message,
    retryable,
  ]);
  expect(selectPrompt(store.getState())).toBe(prompt);
});

describe.each([
  ['subscribed', () => server.account.setStatus('expired'), () => purchase('weekly')],
  ['consented', () => (server.account.profile.consent = false), () => updateProfile({ consent: true })],
])('once the shopper has %s', (_, withdraw, grant) => {
  async function statusAfterGrant(id: string) {
    await wait(0);
    expect(recordOf(id).status).not.toBe('done');
    await store.dispatch(grant());
    await wait(0);
    return recordOf(id).status;
  }

  test('a photo that was refused starts', async () => {
    withdraw();
    expect(await statusAfterGrant(await scan(store))).toBe('done');
  });

  test.each(['the server', 'the phone'])('a Retry that %s refused goes on', async (refuser) => {
    server.analysis = { status: 'failed', errorCode: 'analysis_failed' };
    const id = await scan(store);
    server.analysis = { status: 'done', errorCode: null };
    withdraw();
    if (refuser === 'the phone') await store.dispatch(refreshAccountAndScans());
    await store.dispatch(retryScan(id));
    expect(await statusAfterGrant(id)).toBe('done');
  });
});

test('a slow list of scans does not undo Clear history', async () => {
  await scan(store);
  const release = server.hold('GET /scans');
  const refresh = store.dispatch(refreshScans());
  await wait(0);
  await store.dispatch(clearHistory()).unwrap();
  release();
  await refresh;
  expect(selectRecentScans(store.getState())).toEqual([]);
});

test('a slow list of scans does not undo a newer list', async () => {
  await scan(store);
  const release = server.hold('GET /scans');
  const slow = store.dispatch(refreshScans());
  await wait(0);
  server.hold('GET /scans')();
  server.account.scans = [];
  await store.dispatch(refreshScans());
  release();
  await slow;
  expect(selectRecentScans(store.getState())).toEqual([]);
});

test('once the server says that consent is gone, no further photo is picked or sent', async () => {
  server.account.profile.consent = false;
  await scan(store);
  expect(selectProfile(store.getState()).consent).toBe(false);
  await expect(store.dispatch(scanPhoto('upload')).unwrap()).rejects.toMatchObject({
    code: 'consent_required',
  });
  expect(server.count('POST /scans')).toBe(1);
});

test('history comes a page at a time, and follows a Clear history on another phone', async () => {
  for (let count = 0; count < 70; count++) server.account.addScan({}, []);
  await store.dispatch(refreshScans());
  expect(selectHasMoreScans(store.getState())).toBe(true);
  await store.dispatch(loadMoreScans());
  expect(selectRecentScans(store.getState())).toHaveLength(70);

  server.account.scans = [];
  await store.dispatch(refreshScans());
  expect(selectRecentScans(store.getState())).toEqual([]);
});

test('a scan made while the history was being read is not taken for cleared', async () => {
  const release = server.hold('GET /scans');
  const refresh = store.dispatch(refreshScans());
  const id = await scan(store);
  release();
  await refresh;
  expect(selectRecentScans(store.getState())).toMatchObject([{ id }]);
});
