// Pointing over HTTP, with a real worker and the real models.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, before, describe, test } from 'node:test';
import { centreOf, holds, overlapOf } from '../../../core/boxes.ts';
import { ITEMS_PER_SCAN } from '../../../core/limits.ts';
import { openTestApp } from '../../app/testing/openTestApp.ts';
import { twoFriends } from '../../testing/joinedPhoto.ts';
import { openTestVision } from '../../testing/openTestVision.ts';
import { dataPath, needsData } from '../../testing/sharedData.ts';
import { unpackQueryVector } from '../storedQueryVectors.ts';
import { countedScans, endedScan, startScan } from '../testing/scanning.ts';
import { stockLookalikes } from '../testing/stockLookalikes.ts';
import { workScans } from '../worker/workScans.ts';

describe('pointing at a finished scan', { skip: needsData }, () => {
  let api, vision, db, original;
  const row = (id) => db.selectFrom('scan').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  const store = (id, change) => db.updateTable('scan').set(change).where('id', '=', id).execute();

  before(async () => {
    [api, vision] = await Promise.all([openTestApp({ OUTFIT_DETECTOR: 'local' }), openTestVision()]);
    db = api.services.db;
    await workScans(api.services, vision);
    const user = await api.signUp();
    const { id } = await endedScan(user, await startScan(user, await readFile(dataPath('looks/beach.jpg'))));
    original = await row(id);
    for (const [index, [queryVector]] of original.probes.entries()) {
      await stockLookalikes(db, vision.recipe, unpackQueryVector(queryVector), [
        { sku: `like-${index}`, price: 2000 },
      ]);
    }
  });
  after(async () => {
    await api.close();
    await vision.close();
  });

  /** A new shopper with a copy of the scan. */
  async function shopper(status) {
    const user = await api.signUp(status);
    const id = randomUUID();
    const json = Object.fromEntries(
      ['items', 'probes', 'people', 'choiceTimes'].map((key) => [key, JSON.stringify(original[key])]),
    );
    await db
      .insertInto('scan')
      .values({ ...original, ...json, id, userId: user.userId })
      .execute();
    const index = original.items.findIndex(({ category }) => category === 'bottom');
    const call = (method, path, body) => user.call(method, `/scans/${id}${path}`, body);
    return {
      user,
      id,
      call,
      index,
      trousers: original.items[index],
      read: async () => (await call('GET', '')).body,
    };
  }
  const refusal = ({ status, body }) => [status, body.code];

  test('a tap on a listed piece gives its item, and on a removed one makes it again, at no cost', async () => {
    const { user, call, read, trousers, index } = await shopper();
    const listed = await call('POST', '/items', { point: trousers.anchor });
    assert.deepEqual([listed.status, listed.body.id], [200, trousers.id]);

    assert.equal((await call('DELETE', `/items/${trousers.id}`)).status, 204);
    assert.equal((await call('DELETE', `/items/${trousers.id}`)).status, 204);
    const without = await read();
    assert.deepEqual(
      without.items.map(({ id }) => id),
      original.items.filter((item) => item !== trousers).map(({ id }) => id),
    );
    assert.ok(without.revision > original.revision);

    const taps = await Promise.all([1, 2].map(() => call('POST', '/items', { point: trousers.anchor })));
    assert.equal(taps[0].body.id, taps[1].body.id);
    assert.equal(taps[0].body.matches[0].sku, `like-${index}`);
    assert.ok(overlapOf(taps[0].body.box, trousers.box) > 0.8);
    assert.equal((await read()).itemCount, original.items.length);
    assert.equal(await countedScans(api.services, user.userId), 0);
  });

  test('a dragged box makes an item, and a new box keeps what the shopper said', async () => {
    const { call, trousers } = await shopper();
    await call('DELETE', `/items/${trousers.id}`);
    const { body: made } = await call('POST', '/items', { box: trousers.box });
    assert.equal(made.category, 'bottom');

    const { body: green } = await call('PATCH', `/items/${made.id}`, { colour: 'green', kind: 'skirt' });
    assert.deepEqual([green.id, green.colour, green.kind, green.box], [made.id, 'green', 'skirt', made.box]);
    const box = { ...made.box, h: made.box.h / 2 };
    const { body: boxed } = await call('PATCH', `/items/${made.id}`, { box });
    assert.deepEqual([boxed.id, boxed.colour, boxed.kind, boxed.box], [made.id, 'green', 'skirt', box]);
    assert.ok(holds(box, boxed.anchor));
  });

  test("a correction's reply is all that the phone needs, and Undo brings the item back", async () => {
    const { call, read, trousers, index } = await shopper();
    const before = await read();
    const { scan, ...red } = (await call('PATCH', `/items/${trousers.id}`, { colour: 'red' })).body;
    const { items, look, ...head } = await read();
    assert.deepEqual([red, scan], [items[index], { ...head, itemIds: items.map(({ id }) => id) }]);
    assert.equal((await call('POST', `/items/${trousers.id}/undo`)).status, 200);
    assert.deepEqual((await read()).items, before.items);
  });

  test('during an upgrade, a change leaves the other items their matches', async () => {
    const { id, call, read, trousers, index } = await shopper();
    const older = { ...vision.recipe, version: 'before the upgrade' };
    const other = original.probes.toSpliced(index, 1)[0][0];
    await stockLookalikes(db, older, unpackQueryVector(other), [{ sku: 'not moved yet', price: 2000 }]);
    await store(id, { recipeVersion: older.version });
    const { body: red } = await call('PATCH', `/items/${trousers.id}`, { colour: 'red' });
    assert.equal(red.id, trousers.id);
    assert.equal((await read()).items.toSpliced(index, 1)[0].matches[0].sku, 'not moved yet');
    assert.equal((await call('POST', `/items/${trousers.id}/undo`)).body.matches[0].sku, `like-${index}`);
  });

  test("a shopper's many taps do not hold up another's", async (t) => {
    const [eager, other] = [await shopper(), await shopper()];
    const tap = async ({ call }, point) => (await call('POST', '/items', { point })).status;
    // The eager shopper's taps get no answer from the models until the other has had one.
    const { anchor } = eager.trousers;
    const slowPoint = { ...anchor, y: anchor.y + 0.001 };
    const [reached, released] = [Promise.withResolvers(), Promise.withResolvers()];
    const { open } = vision;
    t.mock.method(vision, 'open', (...args) => {
      const view = open(...args);
      async function detectAt(target) {
        if (target.point.y === slowPoint.y) await (reached.resolve(), released.promise);
        return view.detectAt(target);
      }
      return { ...view, detectAt };
    });
    const many = Array.from({ length: 6 }, () => tap(eager, slowPoint));
    await reached.promise;
    assert.equal(await tap(other, anchor).finally(released.resolve), 200);
    assert.deepEqual(await Promise.all(many), Array(6).fill(200));
  });

  test("a change to a scan whose recipe is gone moves all of its items to today's", async () => {
    const { id, call, read, trousers, index } = await shopper();
    const stale = original.probes.map((own) =>
      own.map((queryVector) => ({ ...queryVector, vector: 'AAAAAA==' })),
    );
    await store(id, { recipeVersion: 'older', probes: JSON.stringify(stale) });
    assert.equal((await call('PATCH', `/items/${trousers.id}`, { colour: 'red' })).status, 200);
    const { recipeVersion, probes } = await row(id);
    assert.equal(recipeVersion, vision.recipe.version);
    assert.notEqual(probes[index][0].vector, original.probes[index][0].vector);
    for (const item of (await read()).items.toSpliced(index, 1)) {
      assert.equal(item.matches[0].sku, `like-${item.index}`);
    }
  });

  test('what cannot be done is refused by name, and changes nothing', async () => {
    const { id, call, trousers } = await shopper();
    const before = await row(id);
    for (const [body, cause] of [
      [{ point: { x: 1.2, y: 0.5 } }, /point\.x: Must lie inside the photo/],
      [{ box: { x: 0.5, y: 0.5, w: 0, h: 0.2 } }, /box\.w: The box is empty/],
      [{ box: { x: 0.9, y: 0.5, w: 0.3, h: 0.2 } }, /box: Must lie inside the photo/],
      [{}, /either point or box/],
      [{ point: trousers.anchor, box: trousers.box }, /either point or box/],
    ]) {
      const reply = await call('POST', '/items', body);
      assert.equal(reply.status, 400);
      assert.match(reply.body.message, cause);
    }
    assert.deepEqual(refusal(await call('POST', '/items', { point: { x: 0.02, y: 0.02 } })), [
      422,
      'nothing_there',
    ]);
    assert.deepEqual(refusal(await call('PATCH', `/items/${id}`, { colour: 'red' })), [404, 'not_found']);
    assert.deepEqual(refusal(await call('POST', '/people', { index: 7 })), [404, 'not_found']);
    assert.deepEqual(await row(id), before);

    const speck = (index) => ({
      ...trousers,
      id: randomUUID(),
      box: { x: index / 50, y: 0, w: 0.01, h: 0.01 },
    });
    const items = Array.from({ length: ITEMS_PER_SCAN }, (_, index) => speck(index));
    await store(id, {
      items: JSON.stringify(items),
      probes: JSON.stringify(items.map(() => original.probes[0])),
    });
    assert.deepEqual(refusal(await call('POST', '/items', { point: trousers.anchor })), [
      409,
      'too_many_items',
    ]);
    await store(id, { status: 'failed' });
    assert.deepEqual(refusal(await call('DELETE', `/items/${items[0].id}`)), [409, 'conflict']);
  });

  test('it needs a subscription, and has a rate limit', async () => {
    const { call, trousers } = await shopper('expired');
    const statuses = [];
    for (let tap = 0; tap < 31; tap++)
      statuses.push((await call('POST', '/items', { point: trousers.anchor })).status);
    assert.deepEqual(statuses, [...Array(30).fill(402), 429]);
  });

  test("the others in a photo are offered, and reading one lists that person's outfit alone", async () => {
    const user = await api.signUp();
    const first = await endedScan(user, await startScan(user, await twoFriends()));
    assert.deepEqual(
      first.people.map(({ read }) => read),
      [true, false],
    );

    const readOther = async () => (await user.call('POST', `/scans/${first.id}/people`, { index: 1 })).body;
    const both = await readOther();
    const added = both.items;
    assert.deepEqual(
      both.people.map(({ read }) => read),
      [true, true],
    );
    assert.ok(added.length > 0 && added.every(({ box }) => holds(first.people[1].box, centreOf(box))));
    assert.deepEqual((await readOther()).items, both.items);
    const back = await user.call('POST', `/scans/${first.id}/people`, { index: 0 });
    assert.deepEqual(back.body.items, first.items);
  });
});
