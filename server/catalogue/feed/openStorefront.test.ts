import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loopbackServer } from '../../testing/loopbackServer.ts';
import { readSource } from '../testing/feeds.ts';

const product = (id) => ({
  id,
  title: `Wrap Dress ${id}`,
  handle: `wrap-${id}`,
  tags: ['Women', 'New'],
  options: [{ name: 'Size' }, { name: 'Colour' }],
  images: [
    { src: 'https://cdn.example/red.jpg' },
    { src: '//cdn.example/blue.jpg', variant_ids: [id * 10 + 2] },
  ],
  variants: [
    { id: id * 10, option1: 'S', option2: 'Red', price: '40.00', available: false },
    {
      id: id * 10 + 1,
      option1: 'M',
      option2: 'Red',
      price: '40.00',
      compare_at_price: '90.00',
      available: true,
    },
    {
      id: id * 10 + 2,
      option1: 'M',
      option2: 'Blue',
      price: '45.00',
      compare_at_price: null,
      available: true,
    },
  ],
});

/** A shop of `count` products. `intercept` may answer a request first, with a status, a body and headers. */
async function storefront(t, count, intercept = () => null) {
  const server = await loopbackServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, 'http://shop');
    const [limit, page] = ['limit', 'page'].map((name) => Number(searchParams.get(name)));
    const products = Array.from({ length: count }, (_, index) => product(index + 1)).slice(
      (page - 1) * limit,
      page * limit,
    );
    // As a shop with several markets does for a caller from Japan.
    if (!['GBP', 'CAD'].includes(searchParams.get('currency'))) {
      for (const variant of products.flatMap(({ variants }) => variants)) variant.price *= 190;
    }
    const usual = {
      '/meta.json': [200, '{"currency":"GBP"}'],
      '/products.json': [200, JSON.stringify({ products })],
    };
    const [status, body, headers] = intercept(pathname, page) ?? usual[pathname] ?? [404];
    response.writeHead(status, headers).end(body);
  });
  t.after(() => server.close());
  return {
    server,
    read: (currency) => readSource({ source: `${server.url}/products.json`, currency }, [server.host]),
  };
}

test("reads every page, in the shop's currency, with a link and a picture for each colour", async (t) => {
  const { server, read } = await storefront(t, 260);
  const { offers } = await read('USD');
  assert.equal(offers.length, 520);
  assert.ok(offers.every(({ regularPrice }) => regularPrice <= 9000));
  assert.deepEqual(
    offers.slice(0, 2).map((o) => [o.link, o.image, o.currency, o.regularPrice, o.salePrice, o.department]),
    [
      [`${server.url}/products/wrap-1?variant=11`, 'https://cdn.example/red.jpg', 'GBP', 9000, 4000, 'women'],
      [
        `${server.url}/products/wrap-1?variant=12`,
        'https://cdn.example/blue.jpg',
        'GBP',
        4500,
        null,
        'women',
      ],
    ],
  );
});

test('asks for --currency where the shop does not state one', async (t) => {
  const { read } = await storefront(t, 1, (path) => (path === '/meta.json' ? [404] : null));
  assert.match((await read()).skipped[0].reason, /--currency/);
  assert.equal((await read('CAD')).offers[0].currency, 'CAD');
});

test('obeys robots.txt', async (t) => {
  const { server, read } = await storefront(t, 1, (path) =>
    path === '/robots.txt' ? [200, 'User-agent: *\nDisallow: /products.json'] : null,
  );
  await assert.rejects(read(), /robots\.txt/);
  assert.ok(!server.requests.some((path) => path.startsWith('/products')));
});

test('waits as long as a 429 asks, and carries on', async (t) => {
  const times = [];
  const { read } = await storefront(t, 1, (_, page) =>
    page === 1 && times.push(Date.now()) === 1 ? [429, '', { 'retry-after': '1' }] : null,
  );
  assert.equal((await read()).offers.length, 2);
  assert.ok(times[1] - times[0] >= 990);
});

for (const [what, reply, message] of [
  ['stays busy', [429, '', { 'retry-after': '0' }], /answered 429/],
  ['asks for an hour', [430, '', { 'retry-after': '3600' }], /answered 430/],
  ['is a password page', [200, '<html>Opening soon</html>'], /password/],
]) {
  test(`a later page that ${what} fails the whole read`, async (t) => {
    const { read } = await storefront(t, 260, (_, page) => (page === 2 ? reply : null));
    await assert.rejects(read(), message);
  });
}

test('a server that ignores the page number is read once', async (t) => {
  const { read } = await storefront(t, 0, (_, page) =>
    page ? [200, JSON.stringify({ products: [product(1)] })] : null,
  );
  assert.equal((await read()).offers.length, 2);
});
