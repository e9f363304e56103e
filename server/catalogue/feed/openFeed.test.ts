import assert from 'node:assert/strict';
import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import * as fc from 'fast-check';
import { dataPath, needsData } from '../../testing/sharedData.ts';
import { jsonLines, read, readSource, row, rss, scratchFolder, table } from '../testing/feeds.ts';
import { FeedError } from './FeedError.ts';
import { FEED_MAX_BYTES, ROW_MAX_CHARACTERS } from './limits.ts';

const ROWS = [row('a', { title: 'Café Shirt', price: '1299.50 EUR' }), row('b', { title: 'Leggings 25"' })];
const EXPECTED = [
  ['a', 'Café Shirt', 129950, 'https://shop.example/a'],
  ['b', 'Leggings 25"', 3000, 'https://shop.example/b'],
];
const TSV = table(ROWS);
const facts = ({ offers }) =>
  offers.map(({ sku, title, regularPrice, link }) => [sku, title, regularPrice, link]);

const atomEntry = ({ id, title, link, image_link, price }) =>
  `<entry><id>urn:${id}</id><m:id>${id}</m:id><title>${title}</title><link rel="self" href="https://x.example"/>
   <link href="${link}"/><m:image_link>${image_link}</m:image_link>
   <m:shipping><m:price>4.00 USD</m:price></m:shipping><m:price>${price}</m:price></entry>`;

for (const [form, content] of Object.entries({
  TSV,
  CSV: table(ROWS, ','),
  RSS: rss(ROWS),
  'Atom, with another prefix': `<feed xmlns:m="http://base.google.com/ns/1.0">${ROWS.map(atomEntry).join('')}</feed>`,
  'JSON Lines': jsonLines(ROWS),
  'JSON Lines in sections': jsonLines(
    ROWS.map(({ price, ...product_basic }) => ({
      product_basic,
      price_and_availability: { price },
      shipping: { price: '4.00 USD' },
    })),
  ),
  'a JSON array': JSON.stringify(ROWS, null, 2),
  gzip: gzipSync(rss(ROWS)),
  'semicolons and decimal commas': table(ROWS, ';').replace(/(\d)\.(\d)/g, '$1,$2'),
  'a BOM and CRLF': `\uFEFF${TSV.replaceAll('\n', '\r\n')}`,
  'UTF-16': Buffer.from(`\uFEFF${TSV}`, 'utf16le'),
  'XML that declares Latin-1': Buffer.from(rss(ROWS).replace('?>', ' encoding="ISO-8859-1"?>'), 'latin1'),
  'other header case': TSV.replace(/.*/, 'ID\tTitle\tg:link\tImage Link\tPRICE'),
  'a title row and empty rows': `"Spring" feed, exported today\n\n${TSV.replaceAll('\n', '\n\t\t\t\t\n\n')}`,
  'no closing line break': TSV.trimEnd(),
})) {
  test(`reads ${form}`, async () => {
    const result = await read(content);
    assert.deepEqual([facts(result), result.skipped], [EXPECTED, []]);
  });
}

for (const [form, content, message] of [
  ['an empty file', '', /empty/],
  ['a header alone', TSV.split('\n')[0], /empty/],
  ['an error page', '<!DOCTYPE html><html><body><h1>502</h1></body></html>', /web page/],
  ['prose', 'Access denied', /not a product feed/],
  ['a workbook', Buffer.from('PK\x03\x04'), /ZIP/],
  ['a missing column', TSV.replace('price', 'cost'), /no column for price/],
  ['a column named twice', TSV.replace('price', 'price\tPrice'), /"price" twice/],
  ['a cut row', TSV.slice(0, -25), /cut off.*row 3/],
  ['a quotation left open', TSV.replace('Café', '"Café'), /Row 2 opens a quotation/],
  ["Awin's mark of an incomplete file", jsonLines([...ROWS, { error: 'timeout' }]), /incomplete/],
  ['deep nesting', '<a>'.repeat(500), /nested/],
  ['an endless XML value', `<rss><item><![CDATA[${'x'.repeat(ROW_MAX_CHARACTERS)}`, /longer than the limit/],
  ['an endless JSON line', `{"id": "${'x'.repeat(ROW_MAX_CHARACTERS)}`, /longer than the limit/],
  ['an endless row', `${TSV}${'\t'.repeat(2 * ROW_MAX_CHARACTERS)}`, /Row 4 is longer than the limit/],
]) {
  test(`refuses ${form}`, () => assert.rejects(read(content), message));
}

test('refuses a file over the limit without reading it', async () => {
  const source = join(await scratchFolder(), 'feed');
  await writeFile(source, TSV);
  await truncate(source, FEED_MAX_BYTES + 1);
  await assert.rejects(readSource({ source }), /limit of 4 GB/);
});

test('XML, JSON and gzip that are cut anywhere are refused', async () => {
  const wholes = [rss(ROWS).trimEnd(), JSON.stringify(ROWS), gzipSync(TSV)].map((whole) =>
    Buffer.from(whole),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...wholes), fc.nat(), (whole, length) =>
      assert.rejects(read(whole.subarray(0, length % (whole.length - 1))), FeedError),
    ),
    { seed: 6, numRuns: 150 },
  );
});

test('a bad row is skipped under the number that a spreadsheet shows, and the rest are read', async () => {
  const rows = [
    row('a', { price: '0.00 USD' }),
    row('b'),
    row('c', { price: '12,50 USD' }),
    row('b', { title: 'Other Coat', size: 'M' }),
  ];
  const { offers, skipped } = await read(
    `Title\n\n${table(
      rows.map((cells) => ({ size: '', ...cells })),
      ',',
    )}`,
  );
  assert.deepEqual(
    offers.map(({ sku }) => sku),
    ['b'],
  );
  assert.deepEqual(
    skipped.map(({ row }) => row),
    [4, 6, 7],
  );
  [/zero/, /more cells/, /earlier row/].forEach((reason, index) =>
    assert.match(skipped[index].reason, reason),
  );
});

test('a bad line of JSON or a stray ampersand in XML costs no other row', async () => {
  const lines = await read(`${jsonLines(ROWS.slice(0, 1))}{oops\n${jsonLines(ROWS.slice(1))}`);
  assert.deepEqual([facts(lines), lines.skipped.map(({ row }) => row)], [EXPECTED, [2]]);
  const { offers } = await read(rss(ROWS).replace('<![CDATA[Café Shirt]]>', 'M&S HeatTech&trade; Shirt'));
  assert.deepEqual(
    offers.map(({ title }) => title),
    ['M&S HeatTech™ Shirt', 'Leggings 25"'],
  );
});

test('text that is not UTF-8 is named as such, not misread', async () => {
  const { offers, skipped } = await read(Buffer.from(TSV, 'latin1'));
  assert.deepEqual(
    offers.map(({ sku }) => sku),
    ['b'],
  );
  assert.match(skipped[0].reason, /not UTF-8/);
});

test('sizes merge wherever they lie, as the cheapest in stock, and colourways share their group', async () => {
  const variant = (color, size, price, availability = 'in_stock') =>
    row(`${color}-${size}`, {
      item_group_id: 'g',
      title: `Wrap Dress - Size ${size}`,
      color,
      size,
      price,
      availability,
    });
  const { offers, skipped } = await read(
    table([
      variant('Red', 'S', '10.00 USD', 'out of stock'),
      variant('Blue', 'S', '50.00 USD'),
      variant('Red', 'M', '45.00 USD'),
      variant('Green', 'S', '50.00 USD', 'out_of_stock'),
      variant('RED', 'L', '40.00 USD'),
    ]),
  );
  assert.deepEqual(
    facts({ offers }).map((fact) => fact.slice(0, 3)),
    [
      ['RED-L', 'Wrap Dress', 4000],
      ['Blue-S', 'Wrap Dress', 5000],
    ],
  );
  assert.equal(offers[0].group, offers[1].group);
  assert.deepEqual(skipped, [{ row: 5, reason: 'sold out', value: 'Wrap Dress' }]);
});

test('second-hand pieces with one title stay apart', async () => {
  const { offers } = await read(
    table(['a', 'b'].map((id) => row(id, { title: 'Shirt', color: 'Blue', size: 'M' }))),
  );
  assert.equal(new Set(offers.map(({ group }) => group)).size, 2);
});

test("reads Awin's real file", { skip: needsData }, async () => {
  const { offers, skipped } = await readSource({ source: dataPath('feeds/awin.csv') });
  assert.deepEqual(
    offers.map(({ kind, department, regularPrice }) => [kind, department, regularPrice]),
    [
      ['leggings', 'women', 9800],
      ['trousers', 'men', 11800],
      ['shorts', 'women', 6800],
      ['shorts', 'women', 6800],
    ],
  );
  assert.ok(offers.every(({ link }) => link.includes('/pclick.php?')));
  assert.equal(skipped.length, 2);
});

test("reads Google's real sample", { skip: needsData }, async () => {
  const { offers } = await readSource({ source: dataPath('feeds/google-sample.xml') });
  assert.deepEqual(
    offers.map(({ sku, category }) => [sku, category]),
    [
      ['CLO-29473856-2', 'bottom'],
      ['CLO-1029384', 'top'],
    ],
  );
});

test("reads a saved Shopify file, given its shop's address", { skip: needsData }, async () => {
  const source = dataPath('feeds/shopify-products-array.json');
  await assert.rejects(readSource({ source, currency: 'USD' }), /--site/);
  const { offers } = await readSource({ source, currency: 'USD', site: 'https://shop.example' });
  const count = (title) => offers.filter((offer) => offer.title === title).length;
  const titles = ['5 Panel Camp Cap', 'Cydney Plaid', 'Harriet Chambray', 'Double Wall Mug'];
  assert.deepEqual(titles.map(count), [4, 1, 0, 0]);
});
