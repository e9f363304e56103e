// What one account leaves on a phone, and what the next one finds.
import { FakeAccount } from '../testing/FakeAccount';
import { launchApp, settle, storeSession } from '../testing/launchApp';
import { phone } from '../testing/phone';
import { scan } from '../testing/scanning';
import { selectNextShare, selectNotice, selectProfile, selectRecentScans, selectStage } from './selectors';
import { deleteAccount, signIn, signOut } from './thunks/account';
import { toggleFavourite } from './thunks/products';
import { refreshScans, retryScan } from './thunks/scans';
import { analyseShare } from './thunks/shares';

const POST = { text: 'https://pin.example/a1' };
const PHOTO = { imageUri: 'file:///inbox/picture.jpg' };

let store, server;
async function launch(user?) {
  ({ store, server } = await launchApp(user));
}
async function run(task) {
  const outcome = await store.dispatch(task);
  await settle();
  return outcome;
}
async function signInAs(account: FakeAccount) {
  server.account = account;
  await run(signIn());
}
const nextShare = () => selectNextShare(store.getState());
const notice = () => selectNotice(store.getState())?.message;
const leftOnPhone = () => [phone.keychain, phone.storage.size, phone.files.size, phone.inbox.length];

afterEach(() => jest.useRealTimers());

describe.each([
  ['post', POST],
  ['photo', PHOTO],
])('a %s shared on the paywall', (_, content) => {
  test('is not shown to the next account, and waits for its own', async () => {
    await launch({ status: 'none' });
    const owner = server.account;
    const { id } = phone.share(content);
    await run(signOut());
    await signInAs(new FakeAccount('trial'));
    expect(nextShare()).toBeNull();
    expect(await run(analyseShare(id))).toHaveProperty('error');
    await launch();
    expect(nextShare()).toBeNull();

    await run(signOut());
    owner.setStatus('trial');
    await signInAs(owner);
    await run(analyseShare(id));
    expect([owner.scans.length, phone.inbox]).toEqual([1, []]);
  });

  test('is wiped with the account', async () => {
    await launch({ status: 'none' });
    phone.share(content);
    await run(deleteAccount());
    expect(leftOnPhone()).toEqual([null, 0, 0, 0]);
  });

  test("outlives another account's deletion", async () => {
    await launch({ status: 'none' });
    phone.share(content);
    await run(signOut());
    await signInAs(new FakeAccount('trial'));
    await run(deleteAccount());
    expect(phone.inbox).toHaveLength(1);
  });

  test('is removed at sign-out if a full phone cannot record its owner', async () => {
    await launch({ status: 'none' });
    phone.storageLimits.total = 0;
    phone.share(content);
    await run(signOut());
    expect(phone.inbox).toEqual([]);
  });
});

test('a share that came while the app was closed belongs to the session that turns out to have ended', async () => {
  storeSession({ status: 'trial' }).endSessions();
  phone.share(PHOTO);
  await launch();
  await signInAs(new FakeAccount('trial'));
  expect([selectStage(store.getState()), nextShare()]).toEqual(['main', null]);
});

test('an account deleted on another phone is wiped from this one, with its unsent work', async () => {
  await launch({ status: 'trial' });
  await scan(store);
  phone.setOnline(false);
  store.dispatch(toggleFavourite(server.outfit[0].products[0]));
  phone.share(PHOTO);
  await settle();
  server.account.deleted = true;
  phone.online = true;
  await launch();
  expect(leftOnPhone()).toEqual([null, 0, 0, 0]);
  expect(notice()).toBe('Your account has been deleted');
});

test('a deletion whose reply is lost wipes the phone at once', async () => {
  await launch({ status: 'trial' });
  await scan(store);
  server.fail('DELETE /account', 'reply lost');
  await run(deleteAccount());
  expect([leftOnPhone(), notice()]).toEqual([[null, 0, 0, 0], 'Your account has been deleted']);
});

test.each(['request lost', 'sign-in page'])('a deletion is not taken as done after a %s', async (fault) => {
  await launch({ status: 'trial' });
  server.fail('DELETE /account', fault);
  expect((await run(deleteAccount())).error.message).toMatch(/Couldn't confirm/);
  expect(selectStage(store.getState())).toBe('main');
});

test('a deletion with an ended session says that nothing was deleted, and keeps the unsent work', async () => {
  await launch({ status: 'trial' });
  const mend = server.fail('POST /favourites', 'unavailable');
  store.dispatch(toggleFavourite(server.outfit[0].products[0]));
  await settle();
  server.endSessions();
  await run(deleteAccount());
  expect(notice()).toMatch(/was not deleted/);
  mend();
  await run(signIn());
  expect(server.account.favourites).toHaveLength(1);
});

test('an ended session drops all that the server can send again', async () => {
  await launch({ status: 'trial' });
  await scan(store);
  server.endSessions();
  await run(refreshScans());
  expect([[...phone.storage.keys()].filter((key) => !key.includes('/unsynced#')), phone.files.size]).toEqual([
    [],
    0,
  ]);
});

test.each(['request lost', 'subscription_required'])(
  'a scan whose upload met "%s" keeps its only photo through signing out and in',
  async (fault) => {
    await launch({ status: 'trial' });
    const mend = server.fail('POST /scans', fault);
    const scanId = await scan(store);
    await run(signOut());
    mend();
    await run(signIn());
    await run(retryScan(scanId));
    expect(selectRecentScans(store.getState())).toMatchObject([{ id: scanId, status: 'done' }]);
  },
);

describe("a signed-out account's unsent photos", () => {
  const photosLeft = () => phone.pictures('scan').length + phone.inbox.length;
  async function launchAfter(days: number) {
    jest.setSystemTime(Date.now() + days * 24 * 3600_000);
    await launch();
  }
  beforeEach(async () => {
    jest.useFakeTimers();
    await launch({ status: 'trial' });
    server.fail('POST /scans', 'request lost');
    server.fail('POST /favourites', 'request lost');
    await scan(store);
    phone.share(PHOTO);
    store.dispatch(toggleFavourite(server.outfit[0].products[0]));
    await run(signOut());
  });

  test.each(['nobody', 'someone else'])('go after 30 days, with %s signed in', async (who) => {
    if (who !== 'nobody') await signInAs(new FakeAccount('trial'));
    await launchAfter(29);
    expect(photosLeft()).toBe(2);
    await launchAfter(1);
    expect(photosLeft()).toBe(0);
  });

  test('go in an app that is never closed, and leave the unsent edits', async () => {
    jest.setSystemTime(Date.now() + 30 * 24 * 3600_000);
    phone.foreground();
    await settle();
    await run(signIn());
    expect(photosLeft()).toBe(0);
    expect(store.getState().saved.outbox).toContainEqual(expect.objectContaining({ type: 'addFavourite' }));
  });

  test('have their days counted from the last sign-out', async () => {
    await launchAfter(20);
    await run(signIn());
    await launchAfter(40);
    await run(signOut());
    await launchAfter(29);
    expect(photosLeft()).toBe(2);
  });
});

test('with a slow server, a second Sign out does not end the next session', async () => {
  jest.useFakeTimers();
  await launch({ status: 'trial' });
  server.hold('POST /favourites');
  store.dispatch(toggleFavourite(server.outfit[0].products[0]));
  void store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(2000);
  void store.dispatch(signOut());
  await jest.advanceTimersByTimeAsync(1100);
  await signInAs(new FakeAccount('trial'));
  await jest.advanceTimersByTimeAsync(5000);
  expect(selectProfile(store.getState())?.id).toBe(server.account.profile.id);
});
