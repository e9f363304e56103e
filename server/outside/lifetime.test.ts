// What is left after six hours, and how what was saved, picked or hearted comes back.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startServer } from '../app/testing/openTestApp.ts';
import { rowsHolding } from '../app/testing/rowsHolding.ts';
import { queueCatalogue } from '../catalogue/embedding/vectorsDue.ts';
import { eventually } from '../scans/testing/scanning.ts';
import { eraseExpired, LIFETIME_MS } from './lifetime.ts';
import { FRESH_MS } from './readAgain.ts';
import { openTestOutside } from './testing/openTestOutside.ts';
import { workWhile } from './workOutside.ts';

const { api, service, vision, work, scanned, product } = await openTestOutside();
const { db, settings, advanceClock } = api.services;

async function after(ms) {
  advanceClock(ms);
  await eraseExpired(api.services);
  service.requests.length = 0;
}

async function found() {
  service.extras.push(
    product('a', 0.9, { title: 'Zinnia Dress' }),
    product('b', 0.8, { title: 'Yarrow Dress' }),
  );
  const scan = await scanned();
  const [a, b] = (await scan.lookUp()).matches;
  const heart = ({ id }) => scan.user.call('POST', '/favourites', { productMatchId: id });
  const favourites = async () => (await scan.user.call('GET', '/favourites')).body.items;
  return { ...scan, a, b, heart, favourites };
}

const onServer = (address) => api.url + address.slice(api.services.publicUrl.length);
const pictureStatus = async ({ imageUrl }) => (await fetch(onServer(imageUrl))).status;
async function open({ productUrl }) {
  const { status, headers } = await fetch(onServer(productUrl), { redirect: 'manual' });
  return headers.get('location') ?? status;
}
const reprice = (price, url) =>
  Object.assign(service.extras[0].offers[0], { url, price: { price, currency: 'USD' } });

test('after six hours nothing is left but ids and saved snapshots, and the question can be asked again', async () => {
  const { a, b, heart, read, lookUp } = await found();
  await heart(a);
  await after(LIFETIME_MS - 60_000);
  assert.equal((await read()).items[0].matches.length, 2);
  await after(60_000);

  const left = await rowsHolding(db, [
    'Zinnia',
    'Yarrow',
    'boutique',
    'buy\\.example',
    ',4000,',
    'red dress',
  ]);
  assert.deepEqual(
    left.map((row) => row.split(':')[0]),
    ['public.favourite'],
  );
  assert.deepEqual([await pictureStatus(a), await pictureStatus(b)], [200, 404]);
  await queueCatalogue(db, vision.recipe.version);
  for (const table of ['productVector', 'vectorDue', 'outsideRequest'])
    assert.deepEqual(await db.selectFrom(table).selectAll().execute(), [], table);
  const [item] = (await read()).items;
  assert.deepEqual([item.matches, item.moreShops], [[], 'unasked']);
  assert.deepEqual(
    (await lookUp()).matches.map(({ id }) => id),
    [a.id, b.id],
  );
});

test('a link is read afresh when it is opened, but not for each of many taps', async () => {
  const { a, user } = await found();
  reprice(35, 'https://buy.example/fresh');
  await after(FRESH_MS + 1);
  const [first, second, today] = await Promise.all([open(a), open(a), user.call('GET', `/products/${a.id}`)]);
  assert.deepEqual([first, second, await open(a)], Array(3).fill('https://buy.example/fresh'));
  assert.deepEqual([today.body.today.price, service.requests.length], [35, 1]);

  service.setFault({ status: 500 });
  await after(FRESH_MS + 1);
  assert.equal(await open(a), 'https://buy.example/fresh');
  assert.equal(await open({ productUrl: a.productUrl.replace(a.id, randomUUID()) }), 404);
});

test('a saved product is not called gone after six hours, and comes back when it is on screen', async () => {
  const { a, user, heart, favourites } = await found();
  await heart(a);
  const { id } = (await user.call('POST', '/collections', { name: 'Summer' })).body;
  await user.call('POST', `/collections/${id}/entries`, { kind: 'product', refId: a.id });
  reprice(30, 'https://buy.example/fresh');
  await after(LIFETIME_MS);

  for (const [saved] of [
    await favourites(),
    (await user.call('GET', `/collections/${id}/entries`)).body.items,
  ])
    assert.deepEqual(
      [saved.snapshot.price, saved.available, saved.unchecked, saved.today],
      [40, true, true, undefined],
    );
  assert.deepEqual(service.requests, []);

  assert.equal((await user.call('GET', `/products/${a.id}`)).body.today.price, 30);
  const [back] = await favourites();
  assert.deepEqual([back.snapshot.price, back.today.price, back.unchecked], [40, 30, undefined]);
  assert.equal(await open(back.snapshot), 'https://buy.example/fresh');
  assert.deepEqual(service.requests, ['GET /v1/products/a?country=US&currency=USD']);
});

test('a saved product is gone only when the service says that its retailer no longer has it', async () => {
  const { a, user, heart, favourites } = await found();
  await heart(a);
  await after(LIFETIME_MS);
  service.setFault({ status: 500, times: 2 });
  assert.deepEqual([await open(a), (await user.call('GET', `/products/${a.id}`)).status], [503, 503]);
  assert.equal((await favourites())[0].available, true);

  service.extras[0].offers[0].domain = 'another.example';
  assert.equal(await open(a), 404);
  const [gone] = await favourites();
  assert.deepEqual(
    [gone.available, gone.unchecked, await pictureStatus(gone.snapshot)],
    [false, undefined, 200],
  );
});

test('a heart and a dismissal from a phone that was offline for six hours are kept', async () => {
  const { a, b, user, heart, lookUp } = await found();
  await after(LIFETIME_MS);
  assert.equal((await user.call('POST', '/signals', { productMatchId: b.id, event: 'dismiss' })).status, 201);
  service.setFault({ status: 500, times: 1 });
  assert.equal((await heart(a)).status, 503);
  const { snapshot } = (await heart(a)).body;
  assert.deepEqual(
    [snapshot.title, snapshot.price, await pictureStatus(snapshot)],
    ['Zinnia Dress', 40, 200],
  );
  assert.deepEqual(
    (await lookUp()).matches.map(({ id }) => id),
    [a.id],
  );

  service.extras.pop();
  await after(LIFETIME_MS);
  assert.equal((await heart(b)).status, 404);
});

test('Find similar brings its product back', async (t) => {
  const { a, b, user } = await found();
  await after(LIFETIME_MS);
  const stop = new AbortController();
  const working = workWhile({ services: api.services, vision, signal: stop.signal }, async () => true);
  t.after(() => (stop.abort(), working.catch(() => {})));
  await user.call('GET', `/products/${b.id}`);
  await eventually(
    async () => (await db.selectFrom('productVector').select('productId').execute()).length > 0,
  );
  const { body } = await user.call('GET', `/products/${a.id}/similar`);
  assert.deepEqual(
    body.matches.map(({ id }) => id),
    [b.id],
  );
});

test('a fixed pick is never called lost for its age, and is read again when its scan is opened', async () => {
  const { b, id, user, items, read, ask } = await found();
  await user.call('PUT', `/scans/${id}/choices`, {
    picks: [{ itemId: items[0].id, productId: b.id, title: b.title }],
  });
  // No search is made for them, so only its id can bring it back.
  await user.call('PATCH', '/profile', { consent: false });
  const standing = ({ look, items: [item] }) => [
    look.picks[0]?.match.id,
    look.lost.length,
    item.lost?.productId,
    item.moreShops,
  ];
  await after(LIFETIME_MS);
  assert.deepEqual(standing(await read()), [undefined, 0, undefined, 'unasked']);

  service.setFault({ status: 500, times: 1 });
  assert.deepEqual(standing(await ask()), [undefined, 0, undefined, 'searching']);
  await work();
  assert.deepEqual(standing(await read()), [undefined, 0, undefined, 'unreachable']);
  await ask().then(work);
  assert.deepEqual(standing(await read()), [b.id, 0, undefined, undefined]);

  service.extras.pop();
  await after(LIFETIME_MS);
  await ask().then(work);
  assert.deepEqual(standing(await read()), [undefined, 1, b.id, undefined]);
  assert.equal(service.searches.length, 1);
});

test('a server that starts without the key erases its products, keeps what was saved, and calls nobody', async () => {
  const { a, b, heart, favourites, ask } = await found();
  await heart(a);
  service.requests.length = 0;
  settings.CHANNEL3_API_KEY = undefined;
  await (await startServer(api.services, api.standIns)).app.close();

  const [item] = (await ask()).items;
  assert.deepEqual([item.matches, item.moreShops, await pictureStatus(b)], [[], undefined, 404]);
  const [saved] = await favourites();
  assert.deepEqual(
    [saved.snapshot.title, saved.available, await pictureStatus(a)],
    ['Zinnia Dress', false, 200],
  );
  assert.deepEqual([await open(a), (await heart(b)).status, service.requests], [404, 404, []]);
});
