import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { after, beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { scanSchema } from '../../../core/api/scans.ts';
import { PHOTO_MAX_BYTES } from '../../../core/limits.ts';
import {
  addShop,
  inSizes,
  productWith,
  stockProducts,
} from '../../catalogue/search/testing/stockProducts.ts';
import { startClaudeStandIn } from '../../demo/claudeStandIn.ts';
import { jsonLd, page } from '../../links/testing/fakeWeb.ts';
import { drawnOutfit, eventually } from '../../scans/testing/scanning.ts';
import { stockLookalikes } from '../../scans/testing/stockLookalikes.ts';
import { loopbackServer } from '../../testing/loopbackServer.ts';
import { openTestServices } from '../../testing/openTestServices.ts';
import { openTestVision } from '../../testing/openTestVision.ts';
import { dataPath, needsData } from '../../testing/sharedData.ts';
import { normalisePhoto } from '../../vision/normalisePhoto.ts';
import { runCommand } from '../runCommand.ts';
import { MAX_FILE_BYTES } from './scanInput.ts';

const outfit = await drawnOutfit();
const jeansPage = page(
  jsonLd({
    '@type': 'Product',
    name: 'Wide Jeans',
    image: '/look',
    offers: { price: 890, priceCurrency: 'USD' },
  }),
);
const site = await loopbackServer(({ url }, response) =>
  url === '/jeans' ? jeansPage(response) : response.writeHead(url === '/look' ? 200 : 404).end(outfit),
);
const claude = await startClaudeStandIn();
const [services, vision] = await Promise.all([
  openTestServices({ ...claude.environment, OUTFIT_FETCH_ALLOW: site.host }),
  openTestVision(),
]);
after(() => Promise.all([site, claude, services, vision].map((opened) => opened.close())));
const { reply } = claude;
beforeEach(() => Object.assign(claude, { reply, requests: [], fault: null }));

const cwd = services.settings.OUTFIT_HOME;
const files = {
  'a.jpg': outfit,
  'wide.jpg': await drawnOutfit(500),
  'empty.jpg': '',
  'big.jpg': outfit,
};
for (const [name, bytes] of Object.entries(files)) await writeFile(join(cwd, name), bytes);
await truncate(join(cwd, 'big.jpg'), MAX_FILE_BYTES + 1);

async function scan(args, { signal = new AbortController().signal, ...overrides } = {}) {
  const [out, notes] = [[], []];
  const settings = { ...services.settings, ...overrides };
  const code = await runCommand(['scan', ...args], {
    cwd,
    settings,
    fetch: services.fetch,
    signal,
    print: (line) => out.push(line),
    note: (line) => notes.push(line),
    services: async () => ({ ...services, settings }),
    vision: async () => vision,
  });
  const scans = args.includes('--json') ? out.map((line) => scanSchema.parse(JSON.parse(line))) : [];
  return { code, scans, out: out.join('\n'), notes: notes.join('\n') };
}

test('an empty catalogue gets a hint on stderr', async () => {
  claude.reply = () => [];
  const { code, out, notes } = await scan(['a.jpg']);
  assert.deepEqual([code, out], [0, 'a.jpg\n  No outfit found']);
  assert.match(notes, /catalogue is empty.*outfit shops add/);
});

test('inputs overlap, each gets its line in order, and one that cannot be read makes the exit code 1', async () => {
  // The first input is answered only after the last has been asked about.
  claude.reply = async ({ width }) => {
    if (width === 500) await eventually(() => claude.requests.length === 2).then(() => sleep(50));
    return [];
  };
  const inputs = [
    'wide.jpg',
    'gone.jpg',
    '.',
    'empty.jpg',
    'big.jpg',
    `${site.url}/gone`,
    `See ${site.url}/look!`,
  ];
  const { code, scans, notes } = await scan([...inputs, '--json']);
  assert.deepEqual(
    scans.map(({ status, errorCode }) => errorCode ?? status),
    ['done', 'not_found', 'photo_not_an_image', 'photo_empty', 'photo_too_large', 'unreadable_url', 'done'],
  );
  assert.deepEqual([code, scans[0].photo.width, scans[6].sourceUrl], [1, 500, `${site.url}/look`]);
  assert.match(notes, /big\.jpg: This file is over 100 MB/);
});

test("a camera's JPEG is scanned, although it is larger than an upload may be", async () => {
  claude.reply = () => [];
  const grain = { width: 4000, height: 3000, channels: 3 };
  const { size } = await sharp(randomBytes(4000 * 3000 * 3), { raw: grain })
    .jpeg({ quality: 75 })
    .toFile(join(cwd, 'camera.jpg'));
  assert.ok(size > PHOTO_MAX_BYTES);
  const { scans } = await scan(['camera.jpg', '--json']);
  assert.partialDeepStrictEqual(scans, [{ status: 'done', photo: { width: 1600, height: 1200 } }]);
});

test("a detector's failure is a failed line, with its cause on stderr", async () => {
  claude.fault = { status: 401 };
  const { code, scans, notes } = await scan(['a.jpg', '--json']);
  assert.partialDeepStrictEqual([code, scans], [1, [{ status: 'failed', errorCode: 'analysis_failed' }]]);
  assert.match(notes, /authentication_error/);
});

test('a wrong option is named before anything is scanned', async () => {
  const cases = [
    [['--max', '29,99'], /--max/],
    [['--min', '9', '--max', '8'], /--max must not be below --min/],
    [['--currency', 'dollars'], /ISO 4217/],
    [['--currency', 'XXX'], /no exchange rate for XXX/],
    [['--as', 'hat'], /top, bottom/],
    [['--at', '1.5,0.2'], /--at.*Give fractions/],
    [['--at', '0.5,0.2', '--as', 'top'], /cannot be used with/],
    [['--total', 'lots'], /--total.*Give an amount/],
    [['--size', 'shoes=39'], /with its system/],
    [['--size', 'top=M', '--size', 'top=L'], /one size for top/],
    [['--country', 'UK'], /US or GB/],
  ];
  for (const [options, message] of cases) {
    const { code, out, notes } = await scan(['a.jpg', ...options]);
    assert.deepEqual([code, out], [1, '']);
    assert.match(notes, message);
  }
  assert.deepEqual(claude.requests, []);
});

test('Ctrl-C ends the command without a line for what was cut off', async () => {
  claude.fault = 'hang';
  const interrupt = new AbortController();
  const running = scan([...Array(40).fill('a.jpg'), '--json'], {
    signal: interrupt.signal,
    OUTFIT_THREADS: 1,
  });
  await eventually(() => claude.requests.length === 4);
  interrupt.abort(new Error('Stopped.'));
  assert.partialDeepStrictEqual(await running, { code: 1, out: '' });
});

test("--as needs no Claude, there is no maximum unless given, and a feed's text cannot drive the terminal", async () => {
  const view = vision.open(await normalisePhoto(outfit), new AbortController().signal);
  const [queryVector] = await view.queryVectors(await view.detectAs('top'));
  await stockLookalikes(services.db, vision.recipe, queryVector, [
    { sku: 'plain', price: 2400, title: 'Red\u001b[2J\u202e top' },
    { sku: 'couture', price: 90_000_000, tier: 'designer' },
  ]);

  const { scans } = await scan([
    'a.jpg',
    '--as',
    'top',
    '--style',
    'designer',
    '--currency',
    'eur',
    '--json',
  ]);
  const matches = scans[0].items.flatMap((item) => item.matches);
  assert.deepEqual(
    matches.map(({ sku, displayPrice }) => [sku, displayPrice.currency]),
    [
      ['couture', 'EUR'],
      ['plain', 'EUR'],
    ],
  );

  const { out, notes } = await scan(['a.jpg', '--as', 'top', '--max', '30']);
  assert.match(
    out,
    /^a\.jpg\n {2}1\. .* \(top\)\n +24\.00 USD {2}Red \[2J {2}top \(Test shop, score .*\n +https:\/\/shop\.example\/plain$/,
  );
  assert.deepEqual([notes, claude.requests.length], ['', 0]);
});

test('--at gives the piece at that point alone, with no Claude', { skip: needsData }, async () => {
  const at = async (point) => (await scan([dataPath('looks/beach.jpg'), '--at', point, '--json'])).scans[0];
  const { items, people } = await at('0.58,0.65');
  assert.deepEqual([items.map(({ category }) => category), people.length], [['bottom'], 1]);
  assert.deepEqual((await at('0.05,0.05')).items, []);
  assert.deepEqual(claude.requests, []);
});

test('--total prints a shopping list that obeys the total, the size, the country and --new-only', async () => {
  const view = vision.open(await normalisePhoto(outfit), new AbortController().signal);
  const [{ vector }] = await view.queryVectors(await view.detectAs('shoes'));
  const shoes = (prices, facts = {}) =>
    productWith(vector, { category: 'shoes', ...inSizes('shoes', prices), ...facts });
  await stockProducts(services.db, vision.recipe, [
    shoes({ 'EU 38': 1000, 'EU 39': 4500 }),
    shoes({ 'EU 40': 500 }),
    shoes({ 'EU 39': 3000 }, { secondHand: true }),
    shoes({ 'EU 39': 2000 }, { shopId: await addShop(services.db, ['DE']) }),
  ]);
  const list = async (...options) => (await scan(['a.jpg', '--as', 'shoes', ...options])).out;
  const mine = ['--size', 'top=M', '--size', 'shoes=EU39', '--country', 'us', '--new-only'];

  assert.match(
    await list('--total', '150', ...mine),
    /\(shoes\)\n +45\.00 USD {2}A shoes \(Test shop, Size EU 39, score .*\n +\S+EU%2039\n {2}The look: 45\.00 USD of 150\.00 USD$/,
  );
  assert.match(
    await list('--total', '0', ...mine),
    /It fits a total of 45\.00 USD\.\n {2}Nothing fits a total of 0\.00 USD\.$/,
  );
  assert.match(
    await list('--size', 'shoes=EU45'),
    /There is a match, but it is not in stock in your size\.$/,
  );
  const { look } = JSON.parse(await list('--total', '150', '--json'));
  assert.deepEqual([look.total, look.picks.length], [5, 1]);
});

test('while a shop is being read, it says so and never "Nothing close yet"', async (t) => {
  const id = await addShop(services.db, null);
  await services.db.updateTable('shop').set({ importing: true }).where('id', '=', id).execute();
  t.after(() => services.db.deleteFrom('shop').where('id', '=', id).execute());
  const { out } = await scan(['a.jpg', '--as', 'bag']);
  assert.match(out, /Nothing found so far\n {2}The shops are still being read/);
});

test(
  'the local detector finds the clothes in a real photo, and none in a flower',
  { skip: needsData },
  async () => {
    const photos = [dataPath('looks/beach.jpg'), dataPath('formats/IMG_5195.HEIC')];
    const { scans } = await scan([...photos, '--json'], { OUTFIT_DETECTOR: 'local' });
    assert.ok(scans[0].items.some(({ category }) => category === 'bottom'));
    assert.deepEqual([scans[1].status, scans[1].items, claude.requests], ['done', [], []]);
  },
);

test("a product's page is headed by the original, and opens on that piece with what its lookalikes save", async () => {
  const view = vision.open(await normalisePhoto(outfit), new AbortController().signal);
  const [queryVector] = await view.queryVectors(await view.detectAs('bottom'));
  await services.db.deleteFrom('product').execute();
  await stockLookalikes(services.db, vision.recipe, queryVector, [
    { sku: 'dupe', price: 4000 },
    { sku: 'dearer', price: 95000 },
  ]);
  const { out } = await scan([`${site.url}/jeans`]);
  assert.match(
    out,
    /\n {2}The original: Wide Jeans, 890\.00 USD\n.*\/jeans\n.*\(bottom\)\n.*dupe.*save 850\.00 USD.*\n.*\n {2}Also in this photo\n/,
  );

  const [pointed] = (await scan([`${site.url}/jeans`, '--at', '0.01,0.01', '--json'])).scans;
  assert.deepEqual([pointed.items, pointed.original.itemId], [[], null]);
});
