import AsyncStorage from '@react-native-async-storage/async-storage';
import { CATEGORIES } from '../../../../core/taxonomy';
import { newId } from '../../api/newId';
import { launchApp, settle, storeSession } from '../../testing/launchApp';
import { phone } from '../../testing/phone';
import { garmentOf, productOf } from '../../testing/samples';
import { openResult, scan } from '../../testing/scanning';
import { selectFavourites } from '../savedSelectors';
import { selectNotice, selectRecentScans, selectStage } from '../selectors';
import { signIn } from '../thunks/account';
import { toggleFavourite } from '../thunks/products';
import { refreshEverything } from '../thunks/sync';
import { readOnlyCopy, readValue, writeOnlyCopy, writeValue } from './storage';

const bytesStored = () => Buffer.byteLength([...phone.storage.values()].join(''));

function addFavourites(count: number) {
  phone.server.account.favourites = Array.from({ length: count }, () => {
    const snapshot = productOf({ title: 'リネンのシャツ 👗'.repeat(10) });
    return {
      id: newId(),
      productMatchId: snapshot.id,
      snapshot,
      available: true,
      savedAt: new Date().toISOString(),
    };
  });
}

test('60 scans of 6 items and 20 matches all open offline after a restart, within the caps of Android', async () => {
  const prices = Array.from({ length: 20 }, (_, index) => 10 + index);
  phone.server.outfit = CATEGORIES.slice(0, 6).map((category) =>
    garmentOf(category, 'a long title '.repeat(8), prices),
  );
  let { store } = await launchApp({ status: 'trial' });
  for (let count = 0; count < 60; count++) await scan(store);
  expect(bytesStored()).toBeGreaterThan(2 * phone.storageLimits.value);

  phone.setOnline(false);
  ({ store } = await launchApp());
  const scans = selectRecentScans(store.getState());
  expect([scans.length, phone.pictures('scan').length]).toEqual([60, 60]);
  for (const { id } of scans) {
    const { result, close } = await openResult(store, id);
    expect(result.current.items.map(({ matches }) => matches.length)).toEqual(Array(6).fill(20));
    await close();
  }
});

test('5,000 favourites open offline, though they are too large for one value, with the newest 1,000 pictures', async () => {
  await launchApp({ status: 'trial' });
  addFavourites(5000);
  await launchApp();
  expect(bytesStored()).toBeGreaterThan(phone.storageLimits.value);

  phone.setOnline(false);
  const { store } = await launchApp();
  expect([selectFavourites(store.getState()).length, phone.files.size]).toEqual([5000, 1000]);
});

test('only the newest 100 scans are kept', async () => {
  const { store } = await launchApp({ status: 'trial' });
  for (let count = 0; count < 105; count++) await scan(store);
  await store.dispatch(refreshEverything());
  const results = [...phone.storage.keys()].filter((key) => key.includes('result/'));
  expect([results.length, phone.pictures('scan').length]).toEqual([100, 100]);
});

test('a full store gives up what the server has, and keeps the unsynced edit', async () => {
  const { store, server } = await launchApp({ status: 'trial' });
  addFavourites(20);
  await store.dispatch(refreshEverything());
  phone.setOnline(false);
  phone.storageLimits.total = bytesStored();
  store.dispatch(toggleFavourite(server.outfit[0].products[0]));
  await settle();

  phone.online = true;
  await launchApp();
  expect(server.account.favourites).toHaveLength(21);
});

test('an edit that cannot be stored at all is reported, and is still sent', async () => {
  const { store, server } = await launchApp({ status: 'trial' });
  phone.setOnline(false);
  phone.storageLimits.total = 0;
  store.dispatch(toggleFavourite(server.outfit[0].products[0]));
  await settle();
  expect(selectNotice(store.getState()).message).toMatch(/Free up some space/);
  phone.setOnline(true);
  await settle();
  expect(server.account.favourites).toHaveLength(1);
});

test.each([
  ['cut short', (value: string) => value.slice(0, -5)],
  ['of another version', (value: string) => value.replace(/^1,1,.*/, '2,1,{"shape":"unknown"}')],
])('a cache that is %s is read again from the server', async (_, damage) => {
  await scan((await launchApp({ status: 'trial' })).store);
  phone.storage.forEach((value, key) => phone.storage.set(key, damage(value)));
  const { store } = await launchApp();
  expect([selectStage(store.getState()), selectRecentScans(store.getState()).length]).toEqual(['main', 1]);
});

test.each(['', 'x'])(
  'a long value comes back whole wherever its emoji fall (offset "%s"), and can shrink',
  async (offset) => {
    const long = offset + '👗'.repeat(700_000);
    await writeValue('user', 'name', long);
    expect((await readValue('user', 'name')) === long).toBe(true);
    await writeValue('user', 'name', 'short');
    expect(await readValue('user', 'name')).toBe('short');
  },
);

test('wherever two writes in a row are interrupted, a whole copy of what only the phone has is left', async () => {
  const [first, second, third] = ['a', 'b', 'c'].map((letter) => letter.repeat(700_000));
  const { multiSet } = AsyncStorage;
  /** As on iOS, where each key is a file of its own. */
  async function writeKilled(value: string, keysLeft: number) {
    AsyncStorage.multiSet = async (pairs) => {
      for (const pair of pairs)
        await (keysLeft-- > 0 ? multiSet([pair]) : Promise.reject(new Error('Killed')));
    };
    await Promise.allSettled([writeOnlyCopy('user', 'name', value)]);
    AsyncStorage.multiSet = multiSet;
    return readOnlyCopy('user', 'name');
  }
  for (let stops = 0; stops < 25; stops++) {
    await writeOnlyCopy('user', 'name', first);
    const left = await writeKilled(second, stops % 5);
    const leftAgain = await writeKilled(third, Math.floor(stops / 5));
    expect([[first, second].includes(left), [left, third].includes(leftAgain)]).toEqual([true, true]);
  }
});

describe('unsent work that cannot be read at launch', () => {
  async function heartOffline() {
    const { store, server } = await launchApp({ status: 'trial' });
    phone.setOnline(false);
    store.dispatch(toggleFavourite(server.outfit[0].products[0]));
    await settle();
    phone.online = true;
  }

  test('is read again', async () => {
    await heartOffline();
    let reads = 0;
    phone.refusesRead = (key) => key.includes('unsynced') && reads++ === 0;
    expect((await launchApp()).server.account.favourites).toHaveLength(1);
  });

  function cutShort(part: string) {
    for (const [key, value] of phone.storage)
      if (key.includes(part)) phone.storage.set(key, value.slice(0, -5));
  }

  test('is taken from the spare copy if it is cut short', async () => {
    await heartOffline();
    cutShort('/unsynced#0');
    const { store, server } = await launchApp();
    expect([server.account.favourites.length, selectNotice(store.getState())]).toEqual([1, null]);
  });

  test('is reported once if no copy is whole', async () => {
    await heartOffline();
    cutShort('/unsynced#');
    expect(selectNotice((await launchApp()).store.getState()).message).toMatch(/had not sent are lost/);
    expect(selectNotice((await launchApp()).store.getState())).toBeNull();
  });

  test('is never overwritten, however long that lasts', async () => {
    await heartOffline();
    phone.refusesRead = (key) => key.includes('unsynced');
    const { store, server } = await launchApp();
    expect(selectNotice(store.getState()).message).toMatch(/Couldn't read the unsent work/);
    phone.refusesRead = () => false;
    await store.dispatch(signIn()).unwrap();
    await settle();
    expect(server.account.favourites).toHaveLength(1);
  });
});

describe('on a phone that is new to the account', () => {
  const prices = Array.from({ length: 8 }, (_, index) => 10 + index);
  const outfit = (items: number) =>
    CATEGORIES.slice(0, items).map((category) => garmentOf(category, 'piece', prices));

  test("recent and collected scans open offline, with the pictures of each item's first six cards", async () => {
    const { account } = storeSession({ status: 'trial' });
    const scans = [account.addScan({}, outfit(2)), account.addScan({ cleared: true }, outfit(2))];
    const at = new Date().toISOString();
    const summer = { id: newId(), name: 'Summer', description: null, coverImageUrl: null, entryCount: 1 };
    account.collections = [{ ...summer, createdAt: at, updatedAt: at }];
    account.entries = [
      { id: newId(), collectionId: summer.id, kind: 'scan', refId: scans[1].id, scan: scans[1], addedAt: at },
    ];
    await launchApp();

    phone.setOnline(false);
    const { store } = await launchApp();
    const firstCards = [];
    for (const { id } of scans) {
      const { result, close } = await openResult(store, id);
      firstCards.push(...result.current.items.flatMap(({ matches }) => matches.slice(0, 6)));
      await close();
    }
    expect(firstCards).toHaveLength(24);
    expect(phone.pictures('product').sort()).toEqual(firstCards.map(({ imageUrl }) => imageUrl).sort());
  });

  test("the cards' pictures stop at 1,200, and the newest scans have theirs", async () => {
    const { account } = storeSession({ status: 'trial' });
    for (let count = 0; count < 30; count++)
      account.addScan({ createdAt: new Date(count * 1000).toISOString() }, outfit(8));
    await launchApp();
    expect(phone.pictures('product')).toHaveLength(1200);
    expect(phone.pictures('product')).toContain(account.scans[0].garments[7].products[0].imageUrl);
  });
});
