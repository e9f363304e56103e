// Each fixture is a phone as a released version left it, offline with edits waiting, and the server's records at
// that moment. Never edit one: a change of a stored shape must open it as it is.
import { launchApp, storeSession } from '../../testing/launchApp';
import { phone } from '../../testing/phone';
import { openResult, wait } from '../../testing/scanning';
import { selectCollectionContents, selectCollections, selectFavourites } from '../savedSelectors';
import { selectNotice, selectRecentScans, selectStage } from '../selectors';
import { addToCollection } from '../thunks/collections';
import released from './released.json';
import withLook from './releasedWithLook.json';

function restore(fixture) {
  jest.useFakeTimers({ now: new Date(fixture.at) });
  const { profile, scans, ...saved } = JSON.parse(JSON.stringify(fixture.server));
  const { account } = storeSession({ status: 'active', ...profile });
  Object.assign(account, saved);
  for (const scan of scans.reverse()) account.addScan(scan, []);
  phone.storage = new Map(Object.entries(fixture.storage));
  phone.files = new Map(Object.entries(fixture.files));
}
beforeEach(() => restore(released));
afterEach(() => jest.useRealTimers());

const titles = (products) => products.map(({ title }) => title);

test('a cache of version 1 opens whole without a network, and again after this version has rewritten it', async () => {
  phone.online = false;
  for (let launch = 1; launch <= 2; launch++) {
    const { store } = await launchApp();
    const state = store.getState();
    const [trip, autumn] = selectCollections(state);
    const scans = selectRecentScans(state);
    expect(selectStage(state)).toBe('main');
    expect(titles(selectFavourites(state))).toEqual(['shirt at 24']);
    expect(selectCollections(state)).toMatchObject([
      { name: 'Trip 🌴', description: 'By the sea', entryCount: 2 },
      { name: 'Autumn', entryCount: 1 },
    ]);
    expect(titles(selectCollectionContents(state, autumn.id).products)).toEqual(['shirt at 19']);
    expect(scans.map(({ status }) => status).sort()).toEqual([
      'cancelled',
      'done',
      'failed',
      'pending',
      'pending',
    ]);
    expect([...phone.files.keys()]).toEqual(Object.keys(released.files));

    const [look] = selectCollectionContents(state, trip.id).scans;
    const { prices, close } = await openResult(store, look.id);
    expect([prices(0), prices(1)]).toEqual([[48, 24, 19], [60]]);
    await close();
  }
});

test('a scan that version 1 cached can be put in a collection', async () => {
  phone.online = false;
  const { store } = await launchApp();
  const [, autumn] = selectCollections(store.getState());
  const { id } = selectRecentScans(store.getState()).find(({ status }) => status === 'done');
  store.dispatch(addToCollection(autumn.id, { scanId: id }));
  expect(selectCollectionContents(store.getState(), autumn.id).scans).toMatchObject([{ id }]);
});

test('all of its outbox and both of its pending shares reach the server', async () => {
  const { store, server } = await launchApp();
  await wait(1000);
  const { favourites, collections, entries, signals, scans } = server.account;
  expect(titles(favourites.map(({ snapshot }) => snapshot))).toEqual(['shirt at 24']);
  expect(collections.map(({ name }) => name)).toEqual(['Trip 🌴', 'Autumn']);
  expect(entries.map(({ kind }) => kind)).toEqual(['scan', 'product', 'product']);
  expect(signals.map(({ event }) => event)).toEqual(['save', 'click', 'dismiss']);
  expect(scans.map(({ sourceType, status }) => `${sourceType} ${status}`).sort()).toEqual([
    'share_image done',
    'share_url done',
    'upload cancelled',
    'upload done',
  ]);
  expect([store.getState().saved.outbox, selectNotice(store.getState())]).toEqual([[], null]);
});

test('a cached look opens offline with its total, pick and hidden product, and its edits reach the server', async () => {
  restore(withLook);
  const [{ id }] = withLook.server.scans;
  for (const online of [false, false, true]) {
    phone.online = online;
    const { result, prices, close } = await openResult((await launchApp()).store, id);
    await wait(1000);
    expect(prices()).toEqual([48, 95, 19, 150]);
    expect(result.current).toMatchObject({ preview: !online, look: { limit: 100, total: 19 + 80 } });
    await close();
  }
  const { scans, signals, favourites } = phone.server.account;
  expect(scans[0].choices).toMatchObject({ total: { amount: 100 }, picks: [{ title: 'jeans at 80' }] });
  expect([signals[0].event, favourites.length]).toEqual(['dismiss', 1]);
});
