// What a scan remembers across phones: its choices, its chosen person and its removed items. No worker runs.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { openTestApp } from '../app/testing/openTestApp.ts';
import { at, recipeWithFloor } from '../catalogue/search/testing/searchTerms.ts';
import { productWith, stockProducts } from '../catalogue/search/testing/stockProducts.ts';
import { finishedScan, itemWith } from './testing/finishedScan.ts';

const api = await openTestApp();
const { db, now } = api.services;
after(() => api.close());

const recipe = recipeWithFloor(0.2);
const [shirt, frock] = ['top', 'dress'].map((category) => productWith(at(0.9), { category }));
await stockProducts(db, recipe, [shirt, frock]);

/** Two people who were both read, stored as the release before did: no item names its wearer. */
async function scanned() {
  const user = await api.signUp();
  const [top, bottom, dress] = [
    itemWith({ category: 'top', box: { x: 0.1, y: 0.2, w: 0.3, h: 0.3 } }),
    itemWith({ category: 'bottom', box: { x: 0.1, y: 0.5, w: 0.3, h: 0.3 } }),
    itemWith({ category: 'dress', box: { x: 0.5, y: 0.2, w: 0.35, h: 0.6 } }),
  ];
  const people = [0, 0.4].map((x) => ({ box: { x, y: 0, w: 0.6, h: 1 }, read: true }));
  const id = await finishedScan(db, user, { version: recipe.version, items: [top, bottom, dress], people });
  const call = async (method, path, body) => (await user.call(method, `/scans/${id}${path}`, body)).body;
  return { user, id, call, top, bottom, dress, change: (change) => call('PATCH', '/choices', change) };
}

const minutesAgo = (minutes) => new Date(+now() - minutes * 60_000).toISOString();
const upTo = (max) => ({ min: 0, max, currency: 'USD' });
const pick = ({ id }) => ({ productId: id, title: 'The one' });
const categories = ({ items }) => items.map(({ category }) => category);

test("one phone's pick outlives another's later slider, and only a later choice of the same thing replaces one", async () => {
  const { top, bottom, change } = await scanned();
  await change({ items: { [top.id]: pick(shirt) }, changedAt: minutesAgo(10) });
  await change({ budget: upTo(40), changedAt: minutesAgo(5) });
  const late = await change({
    budget: upTo(99),
    style: 'designer',
    items: { [top.id]: 'skip', [bottom.id]: 'skip' },
    changedAt: minutesAgo(20),
  });
  assert.partialDeepStrictEqual(late, { budget: upTo(40), style: 'designer', revision: 3 });
  assert.deepEqual([late.picks, late.skips], [[{ itemId: top.id, ...pick(shirt) }], [bottom.id]]);

  await change({ items: { [top.id]: 'best' }, changedAt: minutesAgo(2) });
  assert.deepEqual((await change({ items: { [top.id]: pick(shirt) }, changedAt: minutesAgo(3) })).picks, []);
});

test('a clock that is a year ahead beats no later choice, whether it was sent or is stored already', async () => {
  const { id, call, change } = await scanned();
  const ahead = minutesAgo(-365 * 24 * 60);
  for (const method of ['PATCH', 'PUT']) {
    const first = await call(method, '/choices', { budget: upTo(1), changedAt: ahead });
    assert.ok(Date.parse(first.changedAt) <= +now());
    const second = await call(method, '/choices', { budget: upTo(2), changedAt: minutesAgo(0) });
    assert.deepEqual(second.budget, upTo(2));
  }
  const choices = JSON.stringify({ ...(await change({})), changedAt: ahead });
  await db.updateTable('scan').set({ choices }).where('id', '=', id).execute();
  assert.deepEqual(
    (await call('PUT', '/choices', { budget: upTo(3), changedAt: minutesAgo(0) })).budget,
    upTo(3),
  );
});

test("an older phone's whole choices date only what they change, and can be sent back as they came", async () => {
  const { top, call, change } = await scanned();
  const whole = await call('PUT', '/choices', { budget: upTo(40), changedAt: minutesAgo(5) });
  assert.deepEqual((await call('PUT', '/choices', whole)).budget, upTo(40));
  const merged = await change({ budget: upTo(9), items: { [top.id]: 'skip' }, changedAt: minutesAgo(9) });
  assert.deepEqual([merged.budget, merged.skips], [upTo(40), [top.id]]);
});

test("the list, the look and the name are the chosen person's, and a switch back loses nothing", async () => {
  const { user, top, call, change } = await scanned();
  await change({ items: { [top.id]: pick(shirt) } });
  const first = await call('GET', '');
  assert.deepEqual([categories(first), first.name], [['top', 'bottom'], 'Red top and red bottom']);

  const second = await call('POST', '/people', { index: 1 });
  assert.deepEqual(
    [categories(second), second.people.map(({ chosen }) => chosen)],
    [['dress'], [false, true]],
  );
  assert.deepEqual([second.look.picks.map(({ match }) => match.id), second.items[0].index], [[frock.id], 0]);
  assert.partialDeepStrictEqual((await user.call('GET', '/scans')).body.items, [
    { name: 'Red dress', itemCount: 1 },
  ]);

  const back = await call('POST', '/people', { index: 0 });
  assert.deepEqual([back.items, back.look, back.look.picks[0].fixed], [first.items, first.look, true]);
});

test('a removed item stays out until it is put back, in its place and with its pick', async () => {
  const { top, bottom, call, change } = await scanned();
  await change({ items: { [top.id]: pick(shirt) } });
  const { revision } = await call('GET', '');
  await Promise.all([1, 2].map(() => call('DELETE', `/items/${top.id}`)));
  const without = await call('POST', '/people', { index: 0 });
  assert.deepEqual([categories(without), without.revision], [['bottom'], revision + 1]);

  await call('POST', `/items/${top.id}/restore`);
  const back = await call('POST', `/items/${top.id}/restore?max=10`);
  assert.partialDeepStrictEqual(back, { id: top.id, pick: { id: shirt.id }, nearestPrice: { amount: 20 } });
  assert.partialDeepStrictEqual(back.scan, {
    revision: revision + 2,
    itemIds: [top.id, bottom.id],
    budget: upTo(10),
  });
  assert.equal((await call('POST', `/items/${randomUUID()}/restore`)).code, 'not_found');
});

test("a phone can ask which of its kept scans changed, and learns nothing of another user's", async () => {
  const [mine, theirs] = [await scanned(), await scanned()];
  await mine.change({ style: 'designer' });
  const list = async (...ids) => (await mine.user.call('GET', `/scans?ids=${ids}`)).body;
  const { items } = await list(mine.id, theirs.id, randomUUID());
  assert.deepEqual(
    items.map(({ id, choices }) => [id, choices.revision]),
    [[mine.id, 1]],
  );
  assert.equal((await list('one')).code, 'bad_request');
  assert.equal((await mine.user.call('PATCH', `/scans/${theirs.id}/choices`, {})).status, 404);
  assert.equal((await mine.change({ items: { top: 'skip' } })).code, 'bad_request');
});
