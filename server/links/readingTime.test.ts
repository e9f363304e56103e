// No page or shared text within the limits may hold the server up. Time is this thread's own, so that a busy
// machine does not count. FUZZ_RUNS=2000 makes a long search, from a new seed.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { SHARED_TEXT_LENGTH } from '../../core/limits.ts';
import { linkIdentity } from '../../core/linkIdentity.ts';
import { findLink } from '../../core/sharedText.ts';
import { readDocument } from './readDocument.ts';
import { jsonLd } from './testing/fakeWeb.ts';

const { FUZZ_RUNS } = process.env;
const runs = (usual) => (FUZZ_RUNS ? { numRuns: Number(FUZZ_RUNS) } : { numRuns: usual, seed: 23 });
const PAGE_LENGTH = 2_900_000;
const CHUNK = 65_536;
const LONGEST_WAIT_MS = 1000;

function cpuMs() {
  const { user, system } = process.threadCpuUsage();
  return (user + system) / 1000;
}

/** Others are served between a page's chunks, so they wait for the longest stretch between two. */
async function readPromptly(html) {
  const times = [];
  async function* chunks(bytes) {
    for (let at = 0; at < bytes.length; at += CHUNK) {
      times.push(cpuMs());
      yield bytes.subarray(at, at + CHUNK);
    }
  }
  const url = new URL('https://shop.example/p?variant=1');
  const page = await readDocument({ url, headers: new Headers(), body: chunks(Buffer.from(html)) });
  times.push(cpuMs());
  const longest = Math.max(...times.slice(1).map((time, before) => time - times[before]));
  assert.ok(longest < LONGEST_WAIT_MS, `Others waited ${Math.round(longest)} ms`);
  return page;
}

const filled = (unit, length = PAGE_LENGTH) => unit.repeat(length / unit.length);
const many = (count, value) => Array(count).fill(value);
const dress = (more) => `<title>Dress</title>${jsonLd({ '@type': 'Product', name: 'Dress', ...more })}`;

test('a currency of 2.9 million letters gives no price, at once', async () => {
  const { product } = await readPromptly(
    dress({ offers: { price: many(490, '10'), priceCurrency: filled('A') } }),
  );
  assert.deepEqual([product.title, product.price], ['Dress', null]);
});

const offer = { price: many(20, 10), priceCurrency: 'USD', url: '?variant=1' };
const SHARED =
  '<i itemscope itemtype="Product" itemprop="offers hasVariant priceSpecification mainEntity image">';
for (const [what, html] of [
  [
    'a long list as its currency',
    dress({ offers: { price: many(490, 1), priceCurrency: many(1_400_000, 1) } }),
  ],
  [
    'offers in offers in variants',
    dress({ hasVariant: many(40, { offers: many(25, { offers: many(25, offer) }) }) }),
  ],
  ['long addresses', dress({ offers: many(360, { ...offer, url: `?${filled('a=1&', 7900)}` }) })],
  [
    'items that are several properties at once',
    `<p itemscope itemtype="Product">${filled(`${SHARED.repeat(6)}${'</i>'.repeat(5)}`)}`,
  ],
  ['closing tags that close nothing', '<b>'.repeat(500) + filled('</i>')],
  ['scripted items that never end', `<script>${filled('{\\"@type\\":')}</script>`],
  ['backslashes', `<script>{"@type":${filled('\\')}</script>`],
]) {
  test(`a page of ${what} holds nobody up`, () => readPromptly(html));
}

/** Slow inputs are nearly always one short run, repeated, between a start and an end that fails to match. */
const pumped = (pieces) => {
  const run = (minLength) =>
    fc.array(fc.constantFrom(...pieces), { minLength, maxLength: 3 }).map((some) => some.join(''));
  return fc.tuple(run(0), run(1), run(0));
};

test('a long run of anything, anywhere in a page, holds nobody up', async () => {
  const places = {
    body: (text) => text,
    ...Object.fromEntries(
      ['title', 'h1', 's', 'script'].map((name) => [name, (text) => `<${name}>${text}</${name}>`]),
    ),
    ...Object.fromEntries(
      ['alt', 'srcset', 'data-zoom', 'class', 'itemprop', 'itemtype'].map((name) => [
        name,
        (text) => `<img ${name}='${text}' alt=a src=a>`,
      ]),
    ),
    jsonLd: (text) => `<script type="application/ld+json">${text}</script>`,
    ...Object.fromEntries(
      ['name', 'image', 'category', 'url', 'price', 'priceCurrency', 'availability', '@type'].map((name) => [
        name,
        (text) => dress({ offers: { ...offer, price: many(490, 10), [name]: text }, [name]: text }),
      ]),
    ),
  };
  const pieces = [
    ...'aA1 ,.$"\\{}[]<>/&;:-?=é',
    '<b>',
    '</b>',
    '<a b',
    '&amp;',
    '<!--',
    '{"@type":',
    '<s>1',
    '<i itemprop=price>',
  ];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(places)),
      pumped(pieces),
      // Just inside the bound on one value, or far past it.
      fc.constantFrom(7900, PAGE_LENGTH / 4),
      async (place, [start, unit, end], length) => {
        await readPromptly(dress({}) + places[place](start + filled(unit, length) + end));
      },
    ),
    { ...runs(40), endOnFailure: true },
  );
});

test('no shared text holds anybody up', () => {
  const pieces = [
    ...'a1.-/?&=(:@服',
    'https://',
    'www.',
    '--',
    'pinterest.com/pin/',
    'youtube.com/watch?',
    'instagram.com/',
    'tiktok.',
  ];
  fc.assert(
    fc.property(fc.constantFrom('', 'https://'), pumped(pieces), (scheme, [start, unit, end]) => {
      const before = cpuMs();
      linkIdentity(findLink(scheme + start + filled(unit, SHARED_TEXT_LENGTH - 150) + end) ?? '');
      assert.ok(cpuMs() - before < LONGEST_WAIT_MS / 10);
    }),
    runs(500),
  );
});
