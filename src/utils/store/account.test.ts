import { FakeAccount } from '../testing/FakeAccount';
import { launchApp, settle, storeSession } from '../testing/launchApp';
import { phone } from '../testing/phone';
import { scan } from '../testing/scanning';
import { selectFavourites } from './savedSelectors';
import { selectNotice, selectProfile, selectRecentScans, selectStage } from './selectors';
import { clearHistory, deleteAccount, signIn, signOut, updateProfile } from './thunks/account';
import { purchase } from './thunks/billing';
import { addToCollection, saveCollection } from './thunks/collections';
import { dismissProduct, toggleFavourite } from './thunks/products';
import { refreshScans } from './thunks/scans';
import { refreshSaved } from './thunks/sync';

const shirt = () => phone.server.outfit[0].products[0];
const stored = () => [...phone.storage.values()].join();

test('a new user goes from Welcome through onboarding and the paywall to Home, and stays there', async () => {
  const { store } = await launchApp();
  expect(selectStage(store.getState())).toBe('signedOut');
  await store.dispatch(signIn()).unwrap();
  expect(selectStage(store.getState())).toBe('onboarding');
  await store.dispatch(updateProfile({ onboarded: true, consent: true })).unwrap();
  expect(selectStage(store.getState())).toBe('paywall');
  await store.dispatch(purchase('yearly')).unwrap();
  await settle();

  phone.setOnline(false);
  expect(selectStage((await launchApp()).store.getState())).toBe('main');
});

test("closing Apple's sheet is no error, and a token that the server rejects is one", async () => {
  const { store, server } = await launchApp();
  phone.appleSheet = 'cancel';
  await store.dispatch(signIn()).unwrap();
  expect(server.requests).toEqual([]);

  phone.appleSheet = 'accept';
  server.fail('POST /auth/apple', 'unauthorized');
  await expect(store.dispatch(signIn()).unwrap()).rejects.toMatchObject({ code: 'sign_in_failed' });
  expect(selectStage(store.getState())).toBe('signedOut');
});

test('the token is kept in the keychain and nowhere else', async () => {
  const { store } = await launchApp({ status: 'trial' });
  await scan(store);
  expect(stored() + JSON.stringify(store.getState())).not.toContain(phone.keychain.password);
});

test('a session with neither cache nor server leads to Welcome, not to an endless wait', async () => {
  storeSession({ status: 'trial' });
  phone.setOnline(false);
  expect(selectStage((await launchApp()).store.getState())).toBe('signedOut');
});

test('a 401 signs the user out and says why', async () => {
  const { store, server } = await launchApp({ status: 'trial' });
  server.endSessions();
  await store.dispatch(refreshScans());
  await settle();
  expect(selectStage(store.getState())).toBe('signedOut');
  expect(selectNotice(store.getState()).message).toMatch(/sign in again/);
  expect(phone.keychain).toBeNull();
});

test("the next user sees and sends nothing of the last one's, even from a reply that comes late", async () => {
  const { store, server } = await launchApp({ status: 'trial' });
  const first = server.account;
  await scan(store);
  store.dispatch(toggleFavourite(shirt()));
  await settle();
  server.fail('POST /signals', 'unavailable');
  store.dispatch(dismissProduct(shirt()));
  const release = server.hold('GET /favourites');
  void store.dispatch(refreshSaved());
  await settle();
  server.endSessions();
  await store.dispatch(refreshScans());

  server.account = new FakeAccount('trial');
  await store.dispatch(signIn()).unwrap();
  const signalsSent = server.count('POST /signals');
  release();
  await settle();

  expect(selectProfile(store.getState()).id).toBe(server.account.profile.id);
  expect([selectFavourites(store.getState()), selectRecentScans(store.getState())]).toEqual([[], []]);
  expect(server.count('POST /signals')).toBe(signalsSent);
  const keysOfFirst = [...phone.storage.keys()].filter((key) => key.includes(first.profile.id));
  expect([keysOfFirst.filter((key) => !key.includes('/unsynced#')), phone.files.size]).toEqual([[], 0]);
});

test('signing out offline removes the cache, and keeps the waiting edits for the next sign-in', async () => {
  const { store, server } = await launchApp({ status: 'trial' });
  const scanId = await scan(store);
  phone.setOnline(false);
  store.dispatch(toggleFavourite(shirt()));
  await store.dispatch(signOut()).unwrap();
  expect([phone.keychain, phone.files.size]).toEqual([null, 0]);
  expect(stored()).not.toContain(scanId);

  phone.setOnline(true);
  await store.dispatch(signIn()).unwrap();
  await settle();
  expect(server.account.favourites).toHaveLength(1);
});

test('signing out ends the session on the server', async () => {
  const { store, server } = await launchApp({ status: 'trial' });
  await store.dispatch(signOut()).unwrap();
  expect(server.count('POST /auth/sign-out')).toBe(1);
});

test('deleting the account wipes the phone, but only once the server has done so', async () => {
  const { store, server } = await launchApp({ status: 'trial' });
  await scan(store);
  const mend = server.fail('DELETE /account', 'unavailable');
  await expect(store.dispatch(deleteAccount()).unwrap()).rejects.toMatchObject({ code: 'unavailable' });
  expect(selectRecentScans(store.getState())).toHaveLength(1);

  mend();
  await store.dispatch(deleteAccount()).unwrap();
  await settle();
  expect([phone.keychain, phone.storage.size, phone.files.size]).toEqual([null, 0, 0]);
});

test('Clear history removes scans and their photos, except those in a collection', async () => {
  const { store } = await launchApp({ status: 'trial' });
  const [kept, cleared] = [await scan(store), await scan(store)];
  const collectionId = await store.dispatch(saveCollection({ name: 'Summer' })).unwrap();
  store.dispatch(addToCollection(collectionId, { scanId: kept }));
  await store.dispatch(clearHistory()).unwrap();

  expect(selectRecentScans(store.getState())).toEqual([]);
  const onPhone = [...phone.storage.keys(), ...phone.files.keys()];
  expect(onPhone.filter((name) => name.includes(kept))).toHaveLength(2);
  expect(onPhone.join() + stored()).not.toContain(cleared);
});

test('a profile change made during a refresh is not undone by it', async () => {
  const { store, server } = await launchApp({ status: 'trial' });
  const release = server.hold('GET /profile');
  phone.foreground();
  await settle();
  await store.dispatch(updateProfile({ budgetMax: 40 })).unwrap();
  release();
  await settle();
  expect(selectProfile(store.getState()).budgetMax).toBe(40);
});
