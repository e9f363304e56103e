import * as fc from 'fast-check';
import OutfitFiles from '../device/NativeOutfitFiles';
import { launchApp, settle } from '../testing/launchApp';
import { phone } from '../testing/phone';
import { productOf } from '../testing/samples';
import {
  selectCollectionContents,
  selectCollections,
  selectFavourites,
  selectIsFavourite,
} from './savedSelectors';
import { selectNotice, selectStage } from './selectors';
import { signIn } from './thunks/account';
import {
  addToCollection,
  deleteCollection,
  removeFromCollection,
  saveCollection,
} from './thunks/collections';
import { logClick, toggleFavourite } from './thunks/products';
import { refreshSaved } from './thunks/sync';

let store, server, shirts;
const heart = (product = shirts[0]) => store.dispatch(toggleFavourite(product));
const onPhone = () => selectFavourites(store.getState()).map(({ id }) => id);
const onServer = () => server.account.favourites.map(({ productMatchId }) => productMatchId);
const save = (form) => store.dispatch(saveCollection(form)).unwrap();
const names = () => selectCollections(store.getState()).map(({ name }) => name);

async function launch() {
  ({ store, server } = await launchApp({ status: 'trial' }));
  shirts = server.outfit[0].products;
}
beforeEach(launch);
afterEach(() => jest.useRealTimers());

describe('hearts', () => {
  test('five fast taps on a slow network save once, and phone and server agree', async () => {
    const release = server.hold('POST /favourites');
    for (let tap = 1; tap <= 5; tap++) {
      heart();
      expect(selectIsFavourite(store.getState(), shirts[0].id)).toBe(tap % 2 === 1);
      await settle();
    }
    release();
    await settle();
    expect([server.count('POST /favourites'), server.count('DELETE /favourites/:id')]).toEqual([1, 0]);
    expect([onPhone(), onServer()]).toEqual([[shirts[0].id], [shirts[0].id]]);
  });

  test('a heart tapped offline reaches the server after a 401 and a new sign-in', async () => {
    phone.setOnline(false);
    heart();
    server.endSessions();
    phone.setOnline(true);
    await settle();
    expect(selectStage(store.getState())).toBe('signedOut');

    ({ store } = await launchApp());
    await store.dispatch(signIn()).unwrap();
    await settle();
    expect(onServer()).toEqual([shirts[0].id]);
  });

  test('a lost reply is sent again by itself, and saves and teaches once', async () => {
    jest.useFakeTimers();
    await launch();
    const mend = server.fail('POST /signals', 'reply lost');
    heart();
    store.dispatch(logClick(shirts[1].id));
    await settle();
    mend();
    await jest.advanceTimersByTimeAsync(20_000);
    expect(onServer()).toEqual([shirts[0].id]);
    expect(server.account.signals.map(({ event }) => event)).toEqual(['save', 'click']);
  });

  test('a heart tapped during a slow refresh is not undone by it', async () => {
    const release = server.hold('GET /favourites');
    const refresh = store.dispatch(refreshSaved());
    await settle();
    heart();
    await settle();
    release();
    await refresh;
    expect(onPhone()).toEqual([shirts[0].id]);
  });

  test('a 409 for a product saved on another phone leaves it saved, without a word', async () => {
    server.fail('POST /favourites', 'duplicate_favourite');
    heart();
    await settle();
    expect([onPhone(), selectNotice(store.getState())]).toEqual([[shirts[0].id], null]);
  });

  test('a heart that the server refuses is taken back with a notice, and holds up no other', async () => {
    heart(productOf({ title: 'Gone for good' }));
    heart();
    await settle();
    expect(onPhone()).toEqual([shirts[0].id]);
    expect(selectNotice(store.getState()).message).toContain('Gone for good');
  });

  test("an unheart that a Wi-Fi's sign-in page answers stays queued", async () => {
    heart();
    await settle();
    const mend = server.fail('DELETE /favourites/:id', 'sign-in page');
    heart();
    await settle();
    mend();
    await store.dispatch(refreshSaved());
    expect([onPhone(), onServer()]).toEqual([[], []]);
  });

  test('an edit that always meets a 500 is set aside with a notice, with those that depend on it; the rest go', async () => {
    jest.useFakeTimers();
    await launch();
    const mend = server.fail('POST /collections', 'internal');
    store.dispatch(addToCollection(await save({ name: 'Summer' }), { product: shirts[1] }));
    heart();
    await jest.advanceTimersByTimeAsync(600_000);
    expect([onServer(), names()]).toEqual([[shirts[0].id], ['Summer']]);
    expect(store.getState().app.notices).toEqual([
      { message: expect.stringContaining('kept on this phone') },
    ]);
    expect(server.count('POST /collections')).toBeLessThan(10);

    mend();
    await launchApp();
    expect([server.account.collections.length, server.account.entries.length]).toEqual([1, 1]);
  });

  test("a saved product's picture is kept, and its shop never gets the token", async () => {
    heart();
    await settle();
    expect(jest.mocked(OutfitFiles.downloadFile).mock.calls).toEqual([
      [shirts[0].imageUrl, '', expect.any(String)],
    ]);
  });

  test('whatever the taps, faults and restarts, the server ends with what the shopper wished', async () => {
    const step = fc.oneof(
      fc.nat(2),
      fc.nat(2),
      fc.constantFrom('offline', 'online', 'reply lost', 'mend', 'restart', 'wait'),
    );
    const property = fc.asyncProperty(fc.array(step, { maxLength: 25, size: 'max' }), async (steps) => {
      phone.reset();
      await launch();
      const wished = new Set<string>();
      const mend = () =>
        ['POST /favourites', 'DELETE /favourites/:id'].forEach((route) => server.fail(route, 'reply lost')());
      for (const next of steps) {
        if (typeof next === 'number') {
          heart(shirts[next]);
          if (!wished.delete(shirts[next].id)) wished.add(shirts[next].id);
        } else if (next === 'reply lost') {
          server.fail('POST /favourites', next);
          server.fail('DELETE /favourites/:id', next);
        } else if (next === 'mend') mend();
        else if (next === 'offline' || next === 'online') phone.setOnline(next === 'online');
        else await settle();
        if (next === 'restart') ({ store } = await launchApp());
        expect(new Set(onPhone())).toEqual(wished);
      }
      mend();
      phone.setOnline(true);
      await store.dispatch(refreshSaved());
      await settle();
      expect([new Set(onPhone()), new Set(onServer())]).toEqual([wished, wished]);
    });
    await fc.assert(property, { seed: 4, numRuns: 60 });
  });
});

describe('collections', () => {
  test('one made and filled offline survives a restart and syncs in order', async () => {
    phone.setOnline(false);
    const id = await save({ name: ' Summer ', description: '' });
    for (const product of shirts.slice(0, 3)) store.dispatch(addToCollection(id, { product }));
    store.dispatch(removeFromCollection(id, shirts[2].id));
    await save({ id, name: 'High summer' });
    await settle();

    ({ store } = await launchApp());
    expect(selectCollections(store.getState())).toMatchObject([
      { name: 'High summer', description: null, entryCount: 2, cover: { refId: shirts[1].id } },
    ]);
    phone.setOnline(true);
    await settle();
    expect(server.account.collections).toMatchObject([{ id, name: 'High summer' }]);
    expect(selectCollectionContents(store.getState(), id).products).toMatchObject([
      { id: shirts[1].id },
      { id: shirts[0].id },
    ]);
    expect(server.account.entries).toHaveLength(2);
  });

  test.each([
    [{ name: ' SUMMER ' }, 'duplicate_name'],
    [{ name: '   ' }, 'invalid_name'],
    [{ name: 'x'.repeat(41) }, 'invalid_name'],
    [{ name: 'Winter', description: 'x'.repeat(301) }, 'invalid_description'],
  ])('faulty form %# is refused, offline too', async (form, code) => {
    await save({ name: 'Summer' });
    phone.setOnline(false);
    await expect(save(form)).rejects.toMatchObject({ code });
    expect(names()).toEqual(['Summer']);
  });

  test('a name taken on another phone is refused in the form while online', async () => {
    server.fail('POST /collections', 'duplicate_name');
    await expect(save({ name: 'Summer' })).rejects.toMatchObject({ code: 'duplicate_name' });
    expect(names()).toEqual([]);
  });

  test('a name taken on another phone while offline gets a number, and keeps its entries', async () => {
    await save({ name: 'Summer' });
    const [theirs] = server.account.collections.splice(0);
    await store.dispatch(refreshSaved());
    phone.setOnline(false);
    store.dispatch(addToCollection(await save({ name: 'summer' }), { product: shirts[0] }));
    server.account.collections.push(theirs);
    phone.setOnline(true);
    await settle();
    expect(selectCollections(store.getState())).toMatchObject([
      { name: 'summer (2)', entryCount: 1 },
      { name: 'Summer' },
    ]);
  });

  test('deleting one removes its entries but not the favourites', async () => {
    const id = await save({ name: 'Summer' });
    heart();
    store.dispatch(addToCollection(id, { product: shirts[0] }));
    store.dispatch(deleteCollection(id));
    await settle();
    expect([names(), server.account.entries, onPhone()]).toEqual([[], [], [shirts[0].id]]);
  });
});
