// When the outside search is asked, what it is told, and what becomes of its answer.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at } from '../catalogue/search/testing/searchTerms.ts';
import { addShop, productWith, stockProducts } from '../catalogue/search/testing/stockProducts.ts';
import { eventually } from '../scans/testing/scanning.ts';
import { DEADLINE_MS } from './requests.ts';
import { openTestOutside } from './testing/openTestOutside.ts';

const { api, service, vision, pictureRequests, work, scanned, product } = await openTestOutside();
const { db, settings } = api.services;

const skus = ({ matches }) => matches.map(({ sku }) => sku);
const states = ({ items }) => items.map(({ moreShops }) => moreShops);
const stockDresses = (likenesses, facts = {}) =>
  stockProducts(
    db,
    vision.recipe,
    likenesses.map((likeness) => productWith(at(likeness, 2), { category: 'dress', ...facts })),
  );
const coloured = (...colours) => colours.map((colour) => ({ colour, description: `${colour} dress` }));

test('the reply does not wait, only words and terms are sent, and our own model ranks what comes back', async () => {
  const onSale = { price: { price: 30, compare_at_price: 45, currency: 'USD' } };
  service.extras.push(product('fair', 0.6), product('unlike', 0.1), product('close', 0.9, {}, onSale));
  const { user, read, ask } = await scanned([{ cut: { length: 'maxi' } }]);
  await user.call('PATCH', '/profile', {
    country: 'US',
    department: 'women',
    newOnly: true,
    budgetMax: 80,
    sizes: { dress: { system: 'letters', value: 'M' } },
  });

  assert.deepEqual(states(await ask()), ['searching']);
  assert.deepEqual(states(await read()), ['searching']);
  await work();
  const { items, look } = await read();
  assert.deepEqual(service.searches, [
    {
      query: 'maxi red dress',
      limit: 20,
      filters: {
        gender: 'female',
        age: ['adult'],
        conditions: ['new'],
        availability: ['InStock'],
        price: { min_price: 0, max_price: 80 },
      },
      config: { country: 'US', currency: 'USD' },
    },
  ]);
  assert.deepEqual([skus(items[0]), items[0].moreShops], [['close', 'fair'], undefined]);
  const { retailer, price, regularPrice, size, imageUrl } = look.picks[0].match;
  assert.deepEqual([retailer, price, regularPrice, size.fit], ['boutique.example', 30, 45, 'unknown']);
  assert.equal((await api.call('GET', new URL(imageUrl).pathname)).status, 200);
  assert.ok(
    pictureRequests.length > 0 && !JSON.stringify(pictureRequests).includes(settings.CHANNEL3_API_KEY),
  );
});

test('nothing is asked by a plain read, a moved slider, or a question that anyone has asked', async () => {
  service.extras.push(product('fair', 0.5));
  const first = await scanned();
  assert.deepEqual(states(await first.read()), ['unasked']);
  await work();
  assert.equal(service.requests.length, 0);

  await Promise.all([first.ask(), first.ask(), first.lookUp()]);
  for (const max of [90, 80, 70]) assert.deepEqual(states(await first.read(`max=${max}`)), ['unasked']);
  assert.deepEqual(skus(await (await scanned()).lookUp()), ['fair']);
  assert.equal(service.requests.length, 1);
});

test('an item with three close matches is not looked up, but one with two is', async () => {
  await stockDresses([0.9, 0.7, 0.6]);
  const { read, ask } = await scanned();
  assert.deepEqual(states(await read()), ['unasked']);
  await stockDresses([0.66]);
  assert.deepEqual(states(await ask()), [undefined]);
  await work();
  assert.equal(service.requests.length, 0);
});

test('nothing is sent without the key, consent or a subscription, or where nothing found could be shown', async () => {
  const changes = [
    ({ call }) => call('PATCH', '/profile', { consent: false }),
    ({ userId }) =>
      db
        .updateTable('entitlement')
        .set({ expiresAt: new Date(0) })
        .where('userId', '=', userId)
        .execute(),
    ({ call }) => call('PATCH', '/profile', { country: 'JP' }),
    ({ call }) =>
      call('PATCH', '/profile', { knownSizeOnly: true, sizes: { dress: { system: 'letters', value: 'M' } } }),
    async ({ call }) => {
      assert.equal((await call('GET', '/profile')).body.moreShops, true);
      settings.CHANNEL3_API_KEY = undefined;
    },
  ];
  for (const change of changes) {
    const { user, ask } = await scanned();
    await change(user);
    assert.deepEqual(states(await ask()), [undefined], String(change));
  }
  await work();
  assert.deepEqual(service.requests, []);
});

test("the item that is open comes first, with its best products first, and an import's come last", async (t) => {
  const imported = productWith(at(0.3), { category: 'bag' });
  await stockProducts(db, vision.recipe, [imported]);
  await db
    .insertInto('vectorDue')
    .values({ productId: imported.id, version: vision.recipe.version, awaited: true })
    .execute();
  // The models stay busy with the first two pictures, so the rest of the queue can be looked at.
  const { embedProduct } = vision;
  const busy = Promise.withResolvers();
  t.mock.method(vision, 'embedProduct', (...picture) => busy.promise.then(() => embedProduct(...picture)));
  const waiting = db.selectFrom('outsideRequest').select('key').where('state', '=', 'waiting');
  const queue = db
    .selectFrom('vectorDue')
    .innerJoin('product', 'id', 'productId')
    .select('sku')
    .orderBy('turn');
  const unclaimed = async () =>
    (await queue.where('claimedUntil', 'is', null).execute()).map(({ sku }) => sku);
  let working;
  async function propose(colours, ...ids) {
    service.extras.splice(0, Infinity, ...ids.map((id) => product(id, 0.5)));
    const scan = await scanned(coloured(...colours));
    await scan.ask(1);
    working ??= work().catch(() => {});
    await eventually(async () => (await waiting.execute()).length === 0);
    return scan;
  }

  try {
    await propose(['red', 'blue'], 'first', 'second');
    assert.deepEqual(
      service.searches.map(({ query }) => query),
      ['blue dress', 'red dress'],
    );
    await eventually(async () => (await unclaimed()).length === 1);
    await propose(['green', 'blue'], 'a');
    const last = await propose(['teal', 'blue'], 'b', 'c');
    assert.deepEqual(await unclaimed(), ['a', 'b', 'c', imported.id]);
    await last.ask(0);
    assert.deepEqual(await unclaimed(), ['b', 'c', 'a', imported.id]);
  } finally {
    busy.resolve();
  }
});

test('a product that cannot be bought or shown is left out, and spoils none of the others', async () => {
  const priced = (price, currency) => ({ price: { price, currency } });
  service.extras.push(
    product('no-offer', 0.9, { offers: null }),
    product('sold-out', 0.9, {}, { availability: 'OutOfStock' }),
    product('no-picture', 0.9, { images: null }),
    product('nameless', 0.9, { title: 'Aurora', category: null }),
    product('sofa', 0.9, {
      title: 'Red Sofa',
      category: { slug: 'sofas', title: 'Sofas', has_children: false },
    }),
    product('boots', 0.9, {
      title: 'Red Boots',
      category: { slug: 'shoes', title: 'Shoes', has_children: true },
    }),
    product('child', 0.9, { age: 'kids' }),
    product('girls', 0.9, { title: "Girls' Party Dress", age: 'adult' }),
    product('dear', 0.9, {}, priced(1000.01, 'USD')),
    product('free', 0.9, {}, priced(0, 'USD')),
    product('no-currency', 0.9, {}, priced(40, 'ZZZ')),
    product('script', 0.9, {}, { url: 'javascript:alert(1)' }),
    product('file', 0.9, { images: [{ url: 'file:///dress.jpg' }] }),
    product('no-category', 0.8, { title: '<b>Red</b>\0 Wrap Dress', category: null }),
    product('euros', 0.7, {}, priced(40, 'EUR')),
  );
  const item = await (await scanned()).lookUp();
  assert.deepEqual([skus(item), item.moreShops], [['no-category', 'euros'], undefined]);
  assert.equal(item.matches[0].title, 'Red Wrap Dress');
  const { currency, displayPrice } = item.matches[1];
  assert.deepEqual([currency, displayPrice.currency, displayPrice.approximate], ['EUR', 'USD', true]);
});

test('of several offers the cheapest that suits is taken, and the product shows once to everyone', async () => {
  const [offer] = product('a', 0.9).offers;
  const offers = [
    { ...offer, domain: 'dear.example', price: { price: 70, currency: 'USD' } },
    { ...offer, domain: 'used.example', price: { price: 20, currency: 'USD' }, condition: 'used' },
    offer,
  ];
  service.extras.push(product('a', 0.9, { offers }));
  const [thrifty, fussy] = [await scanned(), await scanned()];
  await fussy.user.call('PATCH', '/profile', { newOnly: true });
  assert.deepEqual(
    (await thrifty.lookUp()).matches.map(({ retailer, secondHand }) => [retailer, secondHand]),
    [['used.example', true]],
  );
  assert.deepEqual(
    (await fussy.lookUp()).matches.map(({ retailer }) => retailer),
    ['boutique.example'],
  );
  assert.deepEqual(skus((await thrifty.read()).items[0]), ['a']);
});

test('of the colours of one product only the closest shows', async () => {
  const values = ['pink', 'red'].map((id) => ({ label: id, exists: true, product_id: id }));
  const variants = { options: [{ name: 'Color', values }], selected: [] };
  service.extras.push(
    product('pink', 0.7, { variants }),
    product('red', 0.9, { variants }),
    product('other', 0.5),
  );
  assert.deepEqual(skus(await (await scanned()).lookUp()), ['red', 'other']);
});

test('a product ships only to the country for which it was found, and “Not for me” hides it', async () => {
  service.extras.push(product('a', 0.9));
  const [american, german] = [await scanned(), await scanned()];
  await american.user.call('PATCH', '/profile', { country: 'US' });
  await german.user.call('PATCH', '/profile', { country: 'DE' });
  const [match] = (await american.lookUp()).matches;
  const [abroad] = (await german.read()).items;
  assert.deepEqual([skus(abroad), abroad.moreShops], [[], 'unasked']);
  await american.user.call('POST', '/signals', { productMatchId: match.id, event: 'dismiss' });
  assert.deepEqual(skus((await american.read()).items[0]), []);
});

test("a product that one of the owner's shops also sells shows once, as that shop's wherever it ships", async () => {
  const own = productWith(at(0.9), { category: 'dress', shopId: await addShop(db, ['US']) });
  await stockProducts(db, vision.recipe, [own]);
  service.extras.push(
    product('same', 0.91),
    product('reshot', 0.6, { title: 'Acme a dress' }),
    product('other', 0.62),
  );
  const { user, lookUp } = await scanned();
  assert.deepEqual(skus(await lookUp()), [own.id, 'other']);
  await user.call('PATCH', '/profile', { country: 'CA' });
  assert.match(skus(await lookUp()).join(), /^(same|reshot),other$/);
});

test('one shopper cannot use all of the daily cap, and at the cap an item says so until the next day', async () => {
  settings.OUTFIT_OUTSIDE_DAILY_SEARCHES = 3;
  const greedy = await scanned(coloured('red', 'blue', 'green', 'pink'));
  assert.deepEqual(states(await greedy.ask(3)), ['searching', 'capped', 'capped', 'searching']);
  const other = await scanned(coloured('teal', 'navy', 'red'));
  await Promise.all([greedy.ask(), other.ask(), other.ask()]);
  await work();
  assert.deepEqual(states(await other.read()), [undefined, 'capped', undefined]);
  assert.equal(service.searches.length, 3);

  api.services.advanceClock(86_400_000);
  assert.equal(states(await other.ask())[1], 'searching');
});

test('with no worker an item does not search for ever, and can be asked for again', async () => {
  const { read, ask } = await scanned();
  await ask();
  api.services.advanceClock(DEADLINE_MS);
  assert.deepEqual(states(await read()), ['unreachable']);
  assert.deepEqual(states(await ask()), ['searching']);
});
