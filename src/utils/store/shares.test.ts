import { launchApp, settle, storeSession } from '../testing/launchApp';
import { phone } from '../testing/phone';
import { wait } from '../testing/scanning';
import { canRetry, scanFailure } from './scanFailure';
import { selectNextShare, selectPrompt, selectRecentScans } from './selectors';
import { signIn, updateProfile } from './thunks/account';
import { purchase } from './thunks/billing';
import { cancelScan, retryScan } from './thunks/scans';
import { analyseLink, analyseShare, removeShare, previewLink } from './thunks/shares';

const LINK = 'https://pin.example/a1';
const PICTURE = 'file:///inbox/picture.jpg';

let store, server;
const nextShare = () => selectNextShare(store.getState());
const scans = () => selectRecentScans(store.getState());

async function launch(user?) {
  ({ store, server } = await launchApp(user));
}
async function share(content = { text: LINK }) {
  const shared = phone.share(content);
  await settle();
  return shared;
}
async function analyse() {
  const outcome = await store.dispatch(analyseShare(nextShare().id)).unwrap();
  await settle();
  return outcome;
}

afterEach(() => jest.useRealTimers());

test('a link is found among the words, analysed once, and not shown again', async () => {
  await launch({ status: 'trial' });
  await share({ text: `Love this!\n${LINK}).` });
  expect(nextShare().link).toBe(LINK);
  expect(await analyse()).toMatchObject({ queued: false });
  expect(server.account.scans).toMatchObject([{ sourceUrl: LINK, status: 'done' }]);
  expect(phone.pictures('scan')).toHaveLength(1);

  await launch();
  expect([nextShare(), phone.inbox]).toEqual([null, []]);
});

test('with both a picture and a link, a downscaled copy of the picture is scanned', async () => {
  await launch({ status: 'trial' });
  await share({ text: LINK, imageUri: PICTURE });
  await analyse();
  expect(server.account.scans).toMatchObject([{ sourceType: 'share_image' }]);
  expect(phone.pictures('scan')).toEqual([`${PICTURE}.resized.jpg`]);
});

test('one that arrives before the store has loaded is shown once it has', async () => {
  storeSession({ status: 'trial' });
  const { id } = phone.share({ text: LINK });
  await launch();
  expect(nextShare().id).toBe(id);
});

test('one that arrives with no event or deep link is found in the foreground', async () => {
  await launch({ status: 'trial' });
  phone.listeners.share.clear();
  await share();
  phone.foreground();
  await settle();
  expect(nextShare().link).toBe(LINK);
});

test('one that arrives while signed out waits through sign-in, onboarding, a restart and the paywall', async () => {
  await launch();
  await share();
  await store.dispatch(signIn());
  await store.dispatch(updateProfile({ onboarded: true, consent: true }));
  await settle();
  await launch();
  expect(nextShare()).toBeNull();
  await store.dispatch(purchase('weekly'));
  expect(nextShare().link).toBe(LINK);
});

test('one that arrives twice is shown once', async () => {
  await launch({ status: 'trial' });
  const { id } = await share();
  await share({ text: `Look: ${LINK}` });
  phone.foreground();
  await store.dispatch(removeShare(id));
  await settle();
  expect([nextShare(), phone.inbox]).toEqual([null, []]);
});

test('one that was taken just before the app was killed is not shown again', async () => {
  await launch({ status: 'trial' });
  const shared = await share();
  await analyse();
  phone.inbox.push(shared);
  await launch();
  expect([nextShare(), phone.inbox, scans().length]).toEqual([null, [], 1]);
});

test('one that cannot be stored stays in the inbox', async () => {
  await launch({ status: 'trial' });
  phone.setOnline(false);
  phone.storageLimits.total = 0;
  await share();
  expect(phone.inbox).toHaveLength(1);
});

test('shares received offline are pending, survive a restart, and start with the connection', async () => {
  await launch({ status: 'trial' });
  phone.setOnline(false);
  await share();
  await share();
  await share({ imageUri: PICTURE });
  await launch();
  expect([nextShare(), phone.inbox]).toEqual([null, []]);
  expect(scans()).toMatchObject(Array(2).fill({ status: 'pending', errorCode: 'offline' }));

  phone.setOnline(true);
  await settle();
  expect(scans()).toMatchObject(Array(2).fill({ status: 'done' }));
  expect(server.account.scans).toHaveLength(2);
});

test.each([
  [`${LINK}?utm_source=ios`, `Look! ${LINK}?utm_source=copy&fbclid=1`],
  ['https://www.instagram.com/p/Abc123/?igsh=one', 'https://instagram.com/reel/Abc123?igsh=two'],
])('one post shared twice offline, as %s and as %s, is one scan', async (first, second) => {
  await launch({ status: 'trial' });
  phone.setOnline(false);
  await share({ text: first });
  await share({ text: second });
  phone.setOnline(true);
  await settle();
  expect([server.account.scans.length, phone.inbox]).toEqual([1, []]);
});

test('a pending share that meets a 401 starts after the next sign-in', async () => {
  await launch({ status: 'trial' });
  phone.setOnline(false);
  await share({ imageUri: PICTURE });
  server.endSessions();
  phone.setOnline(true);
  await settle();
  await store.dispatch(signIn());
  await settle();
  expect(scans()).toMatchObject([{ status: 'done' }]);
});

test('a share without a subscription opens the paywall, waits, and starts on purchase', async () => {
  await launch({ status: 'expired' });
  await share();
  expect(await analyse()).toMatchObject({ queued: true });
  expect([selectPrompt(store.getState()), scans()[0].errorCode]).toEqual([
    'paywall',
    'subscription_required',
  ]);
  await store.dispatch(purchase('weekly'));
  await settle();
  expect(scans()).toMatchObject([{ status: 'done' }]);
});

test('a pending share that meets a 402 stays pending and does not keep asking', async () => {
  jest.useFakeTimers();
  await launch({ status: 'trial' });
  phone.setOnline(false);
  await share();
  server.account.setStatus('expired');
  phone.setOnline(true);
  await wait(120_000);
  expect(scans()).toMatchObject([{ status: 'pending', errorCode: 'subscription_required' }]);
  expect(server.count('POST /scans')).toBe(1);
});

test('a share without consent sends nothing until it is given', async () => {
  await launch({ status: 'trial', consent: false });
  await share({ imageUri: PICTURE });
  await analyse();
  expect([selectPrompt(store.getState()), server.count('POST /scans')]).toEqual(['consent', 0]);
  await store.dispatch(updateProfile({ consent: true }));
  await settle();
  expect(scans()).toMatchObject([{ status: 'done' }]);
});

test('a share that meets the daily limit waits until the limit resets', async () => {
  jest.useFakeTimers();
  await launch({ status: 'trial' });
  const mend = server.fail('POST /scans', 'daily_limit');
  await share();
  await analyse();
  mend();
  await wait(59 * 60_000);
  expect([scans()[0].status, scanFailure(scans()[0]).message]).toEqual(['pending', 'Daily limit reached']);
  await wait(2 * 60_000);
  expect(scans()).toMatchObject([{ status: 'done' }]);
});

test('a pending share can be dropped', async () => {
  await launch({ status: 'trial' });
  phone.setOnline(false);
  const { scanId } = await store.dispatch(analyseLink(LINK)).unwrap();
  await store.dispatch(cancelScan(scanId));
  phone.setOnline(true);
  await settle();
  expect([scans(), server.account.scans]).toEqual([[], []]);
});

test("an unreadable link fails in the specification's words, and text without one never leaves the phone", async () => {
  await launch({ status: 'trial' });
  server.fail('POST /scans', 'unreadable_url');
  await store.dispatch(analyseLink(LINK));
  await settle();
  expect(scanFailure(scans()[0]).message).toBe("Couldn't read this post, try a photo instead.");

  await expect(store.dispatch(previewLink('my bank password')).unwrap()).rejects.toMatchObject({
    code: 'no_link',
  });
  expect(server.count('POST /links/preview')).toBe(0);
});

test('a pending share whose site is down keeps its link, and Retry scans it', async () => {
  await launch({ status: 'trial' });
  phone.setOnline(false);
  await share();
  const mend = server.fail('POST /scans', 'link_unavailable');
  phone.setOnline(true);
  await settle();
  expect([scanFailure(scans()[0]).message, canRetry(scans()[0])]).toEqual([
    expect.stringMatching(/site isn't answering/),
    true,
  ]);
  mend();
  await store.dispatch(retryScan(scans()[0].id));
  await settle();
  expect(scans()).toMatchObject([{ status: 'done', sourceUrl: LINK }]);
});
