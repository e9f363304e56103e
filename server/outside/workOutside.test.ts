// Bad days. The scan always stands, and the item says what is true.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { at } from '../catalogue/search/testing/searchTerms.ts';
import { productWith, stockProducts } from '../catalogue/search/testing/stockProducts.ts';
import { eventually } from '../scans/testing/scanning.ts';
import { loopbackServer } from '../testing/loopbackServer.ts';
import { CLAIM_MS, claimRequest, HEAD_START_MS, makeRequests } from './requests.ts';
import { openTestOutside } from './testing/openTestOutside.ts';
import { workOutside } from './workOutside.ts';

const {
  api,
  service,
  vision,
  embedded,
  pictureReplies,
  pictureRequests,
  work,
  stopWorkers,
  scanned,
  product,
} = await openTestOutside();
const { db, advanceClock } = api.services;

const outcome = ({ matches, moreShops }) => [matches.map(({ sku }) => sku), moreShops];

/** Returns the function that makes every time limit so far run out. */
function takeOverTimeouts(t) {
  const limits = [];
  t.mock.method(AbortSignal, 'timeout', () => limits[limits.push(new AbortController()) - 1].signal);
  return () => limits.forEach((limit) => limit.abort(new DOMException('Timed out', 'TimeoutError')));
}

const FAULTS = {
  401: { status: 401 },
  402: { status: 402 },
  422: { status: 422, body: '{"detail":[{"loc":["body"],"msg":"Wrong","type":"value_error"}]}' },
  500: { status: 500 },
  'a reply that is not JSON': { status: 200, body: '<html>Welcome</html>' },
  'a reply of another shape': { status: 200, body: '{"products":null}' },
  'a reply of 50 MB': { status: 200, body: `{"products":[],"more":"${'a'.repeat(50e6)}"}` },
};
for (const [name, fault] of Object.entries(FAULTS)) {
  test(`after ${name} the shops' matches stand, the item says so, and asking again mends it`, async () => {
    const own = productWith(at(0.5, 2), { category: 'dress' });
    await stockProducts(db, vision.recipe, [own]);
    service.extras.push(product('a', 0.9));
    service.setFault({ ...fault, times: 1 });
    const { lookUp } = await scanned();
    assert.deepEqual(outcome(await lookUp()), [[own.id], 'unreachable']);
    assert.equal(service.requests.length, 1);
    assert.deepEqual(outcome(await lookUp()), [['a', own.id], undefined]);
  });
}

test('a service that hangs holds up no read, and is given up on', async (t) => {
  const runOut = takeOverTimeouts(t);
  service.setFault({ delayMs: 3_600_000 });
  const { read, lookUp } = await scanned();
  const looking = lookUp();
  await eventually(() => service.requests.length > 0);
  assert.equal((await read()).items[0].moreShops, 'searching');
  runOut();
  assert.deepEqual(outcome(await looking), [[], 'unreachable']);
});

test('a short Retry-After is waited out', async () => {
  service.extras.push(product('a', 0.9));
  service.setFault({ status: 429, headers: { 'retry-after': '1' }, times: 1 });
  const { lookUp } = await scanned();
  const start = performance.now();
  assert.deepEqual(outcome(await lookUp()), [['a'], undefined]);
  assert.ok(performance.now() - start >= 1000);
});

test('during a long Retry-After nobody calls', async () => {
  service.extras.push(product('a', 0.9));
  service.setFault({ status: 429, headers: { 'retry-after': '120' }, times: 1 });
  const [first, second] = [await scanned(), await scanned([{ description: 'Red gown' }])];
  for (const { lookUp } of [first, second]) assert.deepEqual(outcome(await lookUp()), [[], 'unreachable']);
  assert.equal(service.requests.length, 1);
  advanceClock(120_000);
  assert.deepEqual(outcome(await second.lookUp()), [['a'], undefined]);
});

test('a picture that is slow, huge, damaged or at a forbidden address holds back no other', async (t) => {
  const runOut = takeOverTimeouts(t);
  const forbidden = await loopbackServer((_, response) => response.end());
  t.after(() => forbidden.close());
  pictureReplies.set('/0.9/slow', () => {});
  pictureReplies.set('/0.9/huge', (response) => response.end(Buffer.alloc(21e6)));
  pictureReplies.set('/0.9/damaged', (response) => response.end('Not a picture'));
  pictureReplies.set('/0.9/moved', (response) => response.writeHead(302, { location: forbidden.url }).end());
  service.extras.push(
    ...['slow', 'huge', 'damaged', 'moved'].map((id) => product(id, 0.9)),
    product('forbidden', 0.9, { images: [{ url: forbidden.url }] }),
    product('good', 0.8),
  );
  const { read, lookUp } = await scanned();
  const looking = lookUp();
  await eventually(async () => (await read()).items[0].matches.length > 0);
  assert.deepEqual(outcome((await read()).items[0]), [['good'], 'searching']);
  runOut();
  assert.deepEqual(outcome(await looking), [['good'], undefined]);
  assert.deepEqual(forbidden.requests, []);
});

test('when no picture can be had, the item does not say that nothing is close', async () => {
  pictureReplies.set('/0.9/a', (response) => response.writeHead(500).end());
  service.extras.push(product('a', 0.9));
  assert.deepEqual(outcome(await (await scanned()).lookUp()), [[], 'unreachable']);
});

test('the work of a worker that was killed halfway is finished by another, with no second search', async () => {
  pictureReplies.set('/0.8/b', () => {});
  service.extras.push(product('a', 0.9), product('b', 0.8));
  const { read, ask } = await scanned();
  await ask();
  work().catch(() => {});
  await eventually(async () => (await read()).items[0].matches.length > 0);
  await stopWorkers();
  // One that is killed does not get to give up its claim.
  const claimedUntil = new Date(+api.services.now() + CLAIM_MS);
  await db.updateTable('outsideRequest').set({ claimedUntil }).execute();
  pictureReplies.clear();

  const working = work();
  assert.deepEqual(outcome((await read()).items[0]), [['a'], 'searching']);
  advanceClock(CLAIM_MS);
  await working;
  assert.deepEqual(outcome((await read()).items[0]), [['a', 'b'], undefined]);
  assert.deepEqual([service.searches.length, embedded], [1, [0.9, 0.8]]);
});

test('two workers that are woken by the same question search once, and fetch and embed each picture once', async () => {
  service.extras.push(product('a', 0.9), product('b', 0.8));
  const stop = new AbortController();
  const workers = await Promise.all([0, 1].map(() => workOutside(api.services, vision, stop.signal)));
  const scans = [await scanned(), await scanned()];
  await Promise.all(scans.map(({ ask }) => ask()));
  await eventually(async () => !(await scans[0].read()).items[0].moreShops);
  stop.abort();
  await Promise.all(workers.map((finished) => finished()));
  assert.deepEqual(outcome((await scans[1].read()).items[0]), [['a', 'b'], undefined]);
  assert.deepEqual([service.searches.length, pictureRequests.length, embedded.length], [1, 2, 2]);
});

test('an item that nobody has open waits out a head start, unless it is opened meanwhile', async () => {
  await stopWorkers();
  let time = +api.services.now();
  const services = { ...api.services, now: () => new Date(time) };
  const [open, other, openedLater] = [1, 2, 3].map(() => ({ productId: crypto.randomUUID() }));
  const asked = [open, other, openedLater].map((request) => ({ request, isOpen: request === open }));
  const next = async () => (await claimRequest(services))?.request;
  await makeRequests(services, null, asked);
  assert.deepEqual([await next(), await next()], [open, undefined]);

  await makeRequests(services, null, [{ request: openedLater, isOpen: true }]);
  assert.deepEqual([await next(), await next()], [openedLater, undefined]);
  time += HEAD_START_MS;
  assert.deepEqual(await next(), other);
});
