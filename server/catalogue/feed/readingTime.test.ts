// Seeded fuzzing for time. It counts this thread's processor time, which other work on the machine does not add to.
// FUZZ_RUNS=5000 makes a long run of it.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readShopSize } from '../../../core/sizesInText.ts';
import { CATEGORIES } from '../../../core/taxonomy.ts';
import { readOffer } from '../offers/readOffer.ts';
import { readPrice } from '../offers/readPrice.ts';
import { jsonLines, read, row, rss, table } from '../testing/feeds.ts';
import { FeedError } from './FeedError.ts';
import { columnsWith, toFields } from './FeedRow.ts';
import { FIELD_MAX_CHARACTERS } from './limits.ts';

const numRuns = Number(process.env.FUZZ_RUNS ?? 150);
const SHOP = { site: 'https://shop.example', currency: 'USD' };

async function assertQuick(mostMs, work) {
  const before = process.threadCpuUsage();
  const result = await work();
  const { user, system } = process.threadCpuUsage(before);
  assert.ok((user + system) / 1000 < mostMs, `took ${(user + system) / 1000} ms`);
  return result;
}

const piece = fc.constantFrom(
  ...'019 .,-/:;|()<>&#?="\'\\\t\néXSLMW$€½\u0301\ud800',
  ...[
    'US',
    'EUR',
    'size ',
    '&amp;',
    '<b',
    'mini ',
    'kleid',
    'dress ',
    'kids',
    ' - ',
    'http://',
    '../',
    '%2',
    '\x1b[',
  ],
);
const pieces = (minLength) => fc.array(piece, { minLength, maxLength: 4 }).map((some) => some.join(''));
/** A few characters repeated between two others, which is what makes a pattern backtrack. */
const pumped = (...lengths) =>
  fc
    .record({ start: pieces(0), unit: pieces(1), end: pieces(0), length: fc.constantFrom(...lengths) })
    .map((parts) => ({ ...parts, text: () => parts.start.padEnd(parts.length, parts.unit) + parts.end }));

test('no price or size is slow to read', () =>
  fc.assert(
    fc.asyncProperty(pumped(34, 290, 200_000), fc.constantFrom(...CATEGORIES), ({ text }, category) =>
      assertQuick(500, () => {
        readPrice(text(), 'USD');
        readPrice('12.00', 'USD', text());
        readShopSize(text().slice(0, FIELD_MAX_CHARACTERS), { category, system: 'US' });
      }),
    ),
    { seed: 23, numRuns, endOnFailure: true },
  ));

test('no field makes its row slow to read', () => {
  const columns = columnsWith();
  const feed = { base: new URL('https://shop.example/feed'), currency: 'USD' };
  const good = { ...row('a'), title: 'Midi Dress', imagelink: 'a.jpg', saleprice: '20.00' };
  return fc.assert(
    fc.asyncProperty(pumped(290, 200_000), ({ text }) =>
      assertQuick(2000, () => {
        const value = text();
        for (const [field, [name]] of columns) {
          const fields = toFields(columns, (column) => (column === name ? value : good[column]));
          assert.ok((fields[field]?.length ?? 0) <= FIELD_MAX_CHARACTERS);
          readOffer(fields, feed);
        }
      }),
    ),
    { seed: 23, numRuns, endOnFailure: true },
  );
});

test('no text at any place makes a file slow to read or to refuse', () => {
  const rows = [row('a', { size: 'M' }), row('b')];
  const files = [table(rows, ','), rss(rows), jsonLines(rows), JSON.stringify(rows)];
  return fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), fc.nat(), pumped(50_000), async (file, place, { text }) => {
      const at = place % file.length;
      await assertQuick(4000, () =>
        read(file.slice(0, at) + text() + file.slice(at)).catch((error) =>
          assert.ok(error instanceof FeedError, error),
        ),
      );
    }),
    { seed: 23, numRuns: Math.ceil(numRuns / 5), endOnFailure: true },
  );
});

const many = (make) => Array.from({ length: 2000 }, (_, index) => make(index));
const LONG = 'x'.repeat(400_000);
for (const [what, content] of Object.entries({
  "A Shopify product's texts": jsonLines([
    {
      ...{ id: LONG, title: 'Dress', handle: 'dress', options: [LONG, LONG], images: [{ src: 'a.jpg' }] },
      variants: many((id) => ({ id, price: '30.00' })),
    },
  ]),
  "A Shopify export's first row and header": [
    `Handle,Title,Option1 Name,Option1 Value,Variant Price,Image Src${',x'.repeat(200_000)}\n`,
    `dress,Dress,${LONG},S,30.00,a.jpg\n`,
    ...many((index) => `dress,,,${index},30.00\n`),
  ].join(''),
  "The name of a Rakuten product's element": `<merchandiser><product product_id="a" name="Dress">
    <${LONG}>${many(() => '<b/>').join('')}</${LONG}><price currency="USD"><retail>30.00</retail></price>
    <URL><product>https://shop.example/a</product><productImage>a.jpg</productImage></URL></product></merchandiser>`,
})) {
  test(`${what} cannot be read again for each of its parts`, async () => {
    const { offers } = await assertQuick(4000, () => read(content, SHOP));
    assert.deepEqual(
      offers.map(({ title }) => title),
      ['Dress'],
    );
  });
}
