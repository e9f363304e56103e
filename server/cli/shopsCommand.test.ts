import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { fitOf } from '../../core/sizes.ts';
import { findShop, shopIdOf } from '../catalogue/shops.ts';
import { row, scratchFolder, table } from '../catalogue/testing/feeds.ts';
import { openTestCatalogue } from '../catalogue/testing/openTestCatalogue.ts';
import { runCommand } from './runCommand.ts';

const { services, server, run, publish, searchable } = await openTestCatalogue();
const cwd = await scratchFolder();

async function shops(args, overrides = {}) {
  const [out, notes] = [[], []];
  const code = await runCommand(['shops', ...args], {
    cwd,
    settings: services.settings,
    fetch: services.fetch,
    signal: run.signal,
    print: (line) => out.push(line),
    note: (line) => notes.push(line),
    services: async () => services,
    vision: run.vision,
    ...overrides,
  });
  return { code, out: out.join('\n'), notes: notes.join('\n') };
}

test('check prints one JSON object, and touches neither the database nor a picture', async () => {
  const { source } = publish([row('a', { price: '89,99' }), row('b', { price: '0.00' })]);
  const { code, out } = await shops(['check', source, '--currency', 'eur', '--json'], {
    services: () => assert.fail('opened'),
  });
  assert.deepEqual([code, server.takePictureRequests()], [0, []]);
  assert.deepEqual(JSON.parse(out), {
    products: [{ sku: 'a', title: 'Linen Shirt a', category: 'top', price: 89.99, currency: 'EUR' }],
    skipped: [{ row: 3, reason: 'the price is zero (0.00)' }],
  });
});

test('a format with no place for a currency can be checked without one, but not added', async () => {
  const files = {
    'impact.csv': `Unique Merchant SKU,Product Name,Product URL,Image URL,Current Price\na,Skirt,${server.url}/a,${server.url}/a.jpg,32.50`,
    'export.csv': `Handle,Title,Variant Price,Image Src\na,Skirt,32.50,${server.url}/a.jpg`,
  };
  for (const [name, content] of Object.entries(files)) {
    await writeFile(join(cwd, name), content);
    const checked = await shops(['check', name, '--json']);
    assert.partialDeepStrictEqual(JSON.parse(checked.out).products, [{ category: 'bottom', price: 32.5 }]);
    assert.match(checked.notes, /--currency\. This check takes them as USD/);
    const added = await shops(['add', name, '--name', 'Acme', '--site', server.url]);
    assert.deepEqual([added.code, await searchable()], [1, []]);
    assert.match(added.notes, /give that with --currency/);
  }
});

test('check of a long feed is still one JSON object, or a short summary', async () => {
  await writeFile(join(cwd, 'long.tsv'), table(Array.from({ length: 4000 }, (_, index) => row(`n${index}`))));
  assert.equal(JSON.parse((await shops(['check', 'long.tsv', '--json'])).out).products.length, 4000);
  assert.match(
    (await shops(['check', 'long.tsv'])).out,
    /^4000 products in 4000 rows: 4000 top\n(.*\n){10}.*3990 more/,
  );
});

test('add, list, refresh and remove, with no word of the key in the address', async () => {
  const { source } = publish([row('a', { price: '30' }), row('x', { price: '' })]);
  const added = await shops(['add', source, '--name', 'Acme', '--currency', 'GBP', '--tier', 'designer']);
  assert.match(
    added.out,
    /^Acme: 1 added, 0 changed, 0 gone, 0 unchanged, 1 skipped.*\n.*no price\n +row 3$/,
  );
  const listed = await shops(['list']);
  assert.match(listed.out, /^Acme: 1 product\n/);

  publish([row('a', { price: '20' })]);
  assert.match((await shops(['refresh', 'acme'])).out, /1 changed/);
  assert.deepEqual(
    (await searchable()).map(({ price, currency, tier }) => [price, currency, tier]),
    [[2000, 'GBP', 'designer']],
  );

  server.replies.set('/Acme/feed', 403);
  const failed = await shops(['refresh']);
  assert.deepEqual([failed.code, failed.out], [1, '']);
  assert.match(failed.notes, /keeps its products.*answered 403/);
  assert.doesNotMatch(JSON.stringify([added, listed, failed]), /s3cret/);

  assert.equal((await shops(['remove', 'ACME'])).code, 0);
  assert.deepEqual(await searchable(), []);
});

test('adding a shop again keeps the options that are not given, and its header only at the same origin', async () => {
  const { source } = publish([row('a', { price: '30' })]);
  const add = (feed, ...options) => shops(['add', feed, '--name', 'Acme', ...options]);
  const stored = () => findShop(services.db, shopIdOf('Acme'));
  await add(source, '--currency', 'GBP', '--tier', 'mid', '--ships-to', 'GB', '--header', 'Key: s3cret');

  const again = await add(source, '--tier', 'budget');
  assert.match(again.notes, /Keeping --currency GBP --header key --ships-to GB\./);
  assert.partialDeepStrictEqual(await stored(), {
    tier: 'budget',
    shipsTo: ['GB'],
    headers: { key: 's3cret' },
  });

  await writeFile(
    join(cwd, 'moved.tsv'),
    table([row('a', { price: '30', image_link: `${server.url}/a.jpg` })]),
  );
  const moved = await add('moved.tsv', '--clear', 'ships-to');
  assert.match(moved.notes, /--header is not kept/);
  assert.partialDeepStrictEqual(await stored(), { tier: 'budget', shipsTo: null, headers: null });
  assert.match((await shops(['list'])).out, /Options: --currency GBP --tier budget\n/);
});

test("--size-system reads a shop's bare sizes, also at its refreshes, and check says when it is needed", async () => {
  const variants = (title, gender, sizes, soldOut) =>
    sizes.map((size) =>
      row(`${title} ${size}`, {
        ...{ title, gender, size, item_group_id: title, image_link: 'images/a.jpg' },
        availability: size === soldOut ? 'out_of_stock' : 'in_stock',
      }),
    );
  const { source } = publish([
    ...variants('Dress', 'female', ['6']),
    ...variants('Jeans', 'male', ['30', '31', '33'], '30'),
    ...variants('Skinny Jeans', 'female', ['25', '26'], '25'),
    ...variants('Sneaker', 'female', ['8', '11'], '8'),
  ]);
  assert.match((await shops(['check', source])).out, /4 products with sizes that cannot.*--size-system/);
  assert.doesNotMatch((await shops(['check', source, '--size-system', 'US'])).out, /cannot/);

  await shops(['add', source, '--name', 'Acme', '--size-system', 'us']);
  await shops(['refresh']);
  const products = await searchable();
  const fit = (name, system, value) =>
    products
      .find(({ title }) => title === name)
      .sizes.map(({ keys }) => fitOf(keys, { system, value }))
      .find(Boolean);
  assert.deepEqual(
    [
      fit('Sneaker', 'US', '11'),
      fit('Dress', 'US', '6'),
      fit('Jeans', 'waist', '31'),
      fit('Skinny Jeans', 'waist', '26'),
    ],
    Array(4).fill('exact'),
  );
  assert.deepEqual([fit('Sneaker', 'US', '8'), fit('Jeans', 'waist', '30')], [undefined, undefined]);
});

for (const [args, message] of [
  [['add', 'x.csv', '--name', 'A', '--size-system', 'IT'], /US, UK or EU/],
  [['add', 'x.csv', '--name', 'A', '--clear', 'name'], /any of currency/],
  [['add', 'x.csv', '--name', 'A', '--clear', 'tier', '--tier', 'mid'], /not both/],
  [['add', 'absent.csv', '--name', 'A'], /no file/],
  [['add', '.', '--name', 'A'], /is a folder/],
  [['add', 'x.csv', '--name', ' '], /1 to 60/],
  [['check', 'x.csv', '--currency', 'dollars'], /ISO 4217/],
  [['check', 'ftp://shop.example/feed'], /http\(s\)/],
  [['check', 'x.csv', '--column', 'name=Titel'], /one of id, title/],
  [['check', 'x.csv', '--header', 'Bearer s3cret'], /^(?!.*s3cret).*on one line/s],
  [['add', 'x.csv', '--name', 'A', '--ships-to', 'US,Canada'], /two-letter/],
  [['refresh', 'Nobody'], /no shop called/],
  [['remove', 'Nobody'], /no shop called/],
]) {
  test(`shops ${args.join(' ')} says what is wrong`, async () => {
    const { code, out, notes } = await shops(args);
    assert.deepEqual([code, out], [1, '']);
    assert.match(notes, message);
  });
}
