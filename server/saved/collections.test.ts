import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { openTestApp } from '../app/testing/openTestApp.ts';
import { postPhoto } from '../scans/testing/scanning.ts';
import { addProduct } from './testing/addProduct.ts';

const api = await openTestApp();
const { db, blobs } = api.services;
after(() => api.close());

async function newCollection(user, name = 'Summer') {
  const path = `/collections/${(await user.call('POST', '/collections', { name })).body.id}`;
  return {
    path,
    read: async () => (await user.call('GET', path)).body,
    entries: async () => (await user.call('GET', `${path}/entries`)).body.items,
    add: (kind, refId, id) => user.call('POST', `${path}/entries`, { kind, refId, id }),
    remove: (id) => user.call('DELETE', `${path}/entries/${id}`),
  };
}

test('a name is unique for its user, whatever its case, spaces or Unicode form', async () => {
  const user = await api.signUp();
  const racing = await Promise.all([1, 2, 3].map(() => user.call('POST', '/collections', { name: ' Été ' })));
  assert.deepEqual(racing.map(({ status }) => status).sort(), [201, 409, 409]);
  const winter = await newCollection(user, 'Winter');
  for (const name of ['Été', 'ÉTÉ  ', 'e\u0301te\u0301', '\u200BÉt\u00ADé']) {
    for (const [method, path] of [
      ['POST', '/collections'],
      ['PATCH', winter.path],
    ]) {
      const { status, body } = await user.call(method, path, { name });
      assert.deepEqual([status, body.code], [409, 'duplicate_name'], `${method} ${name}`);
    }
  }
  assert.equal((await user.call('PATCH', winter.path, { name: 'WINTER' })).body.name, 'WINTER');
  assert.deepEqual(
    (await user.call('GET', '/collections')).body.items.map(({ name }) => name),
    ['WINTER', 'Été'],
  );
  assert.equal((await (await api.signUp()).call('POST', '/collections', { name: 'Été' })).status, 201);
});

test('a name has 1 to 40 visible characters', async () => {
  const user = await api.signUp();
  for (const name of [
    'a',
    'b'.repeat(40),
    '👨‍👩‍👧‍👦'.repeat(40),
    'קיץ',
    'لباس\u200Cها',
    '❤️',
    "'); drop table collection; --",
  ]) {
    assert.equal((await user.call('POST', '/collections', { name })).body.name, name);
  }
  const invisible = ['\u200B', '\u3164', '\u2800 \u200D', '\uFE0F', '\u{E0020}'];
  const controlled = ['a\nb', 'a\x1b[2J', 'a\x9b', 'a\u202Eb', 'a\u2067b'];
  for (const name of ['', '   ', 'b'.repeat(41), '👗'.repeat(41), ...invisible, ...controlled]) {
    const { status, body } = await user.call('POST', '/collections', { name });
    assert.equal(status, 400);
    assert.match(body.message, /^name: /);
  }
});

test('a stored name that would now be refused still opens, and can be changed', async () => {
  const user = await api.signUp();
  const old = await newCollection(user);
  await db.updateTable('collection').set({ name: '\u202E' }).where('userId', '=', user.userId).execute();
  assert.equal((await user.call('PATCH', old.path, { description: 'Two\nlines' })).body.name, '\u202E');
  assert.equal((await user.call('PATCH', old.path, { name: 'Plain' })).body.name, 'Plain');
});

test('repeating a creation makes one collection, and does not undo a rename', async () => {
  const user = await api.signUp();
  const wish = { id: randomUUID(), name: 'Summer', description: 'Linen' };
  const path = `/collections/${wish.id}`;
  const [first, second] = await Promise.all([1, 2].map(() => user.call('POST', '/collections', wish)));
  assert.deepEqual(second.body, first.body);
  await user.call('PATCH', path, { name: 'Beach' });
  assert.partialDeepStrictEqual((await user.call('POST', '/collections', wish)).body, {
    ...wish,
    name: 'Beach',
  });
  assert.partialDeepStrictEqual((await user.call('PATCH', path, { description: ' ' })).body, {
    name: 'Beach',
    description: null,
  });
  assert.equal((await user.call('GET', '/collections')).body.items.length, 1);
});

test('a collection holds products and scans once each, and its cover is the product added last', async () => {
  const user = await api.signUp();
  const summer = await newCollection(user);
  const [shirt, skirt] = [await addProduct(db), await addProduct(db)];
  const { scanId } = (await postPhoto(user)).body;
  const first = (await summer.add('product', shirt)).body;
  const second = (await summer.add('product', skirt)).body;
  const scan = (await summer.add('scan', scanId)).body;
  assert.deepEqual([first.snapshot.price, scan.scan.id], [24.5, scanId]);
  assert.deepEqual((await summer.add('product', shirt, randomUUID())).body, first);
  assert.deepEqual(await summer.entries(), [scan, second, first]);
  assert.partialDeepStrictEqual(await summer.read(), {
    entryCount: 3,
    coverImageUrl: second.snapshot.imageUrl,
  });

  assert.equal((await summer.add('product', await addProduct(db), first.id)).body.code, 'conflict');
  assert.equal((await summer.add('scan', shirt)).status, 404);
  assert.equal((await summer.add('product', scanId)).status, 404);

  for (const id of [skirt, skirt, scan.id]) assert.equal((await summer.remove(id)).status, 204);
  assert.partialDeepStrictEqual(await summer.read(), {
    entryCount: 1,
    coverImageUrl: first.snapshot.imageUrl,
  });
});

test('a collection of scans has the photo of the one added last as its cover', async () => {
  const user = await api.signUp();
  const summer = await newCollection(user);
  assert.equal((await summer.read()).coverImageUrl, null);
  const scans = [(await postPhoto(user)).body.scanId, (await postPhoto(user)).body.scanId];
  for (const scanId of scans) await summer.add('scan', scanId);
  const { pathname, search } = new URL((await summer.read()).coverImageUrl);
  assert.equal(pathname + search, `/scans/${scans[1]}/photo?size=thumb`);
});

test('the count is right after adds and removals that race', async () => {
  const user = await api.signUp();
  const summer = await newCollection(user);
  const products = await Promise.all(Array.from({ length: 8 }, () => addProduct(db)));
  const replies = await Promise.all(
    products.flatMap((id) => [summer.add('product', id), summer.remove(id), summer.add('product', id)]),
  );
  assert.deepEqual(new Set(replies.map(({ status }) => status)), new Set([201, 204]));
  assert.equal((await summer.read()).entryCount, (await summer.entries()).length);
});

test('deleting a collection removes its entries, and leaves favourites and scans', async () => {
  const user = await api.signUp();
  const summer = await newCollection(user);
  const shirt = await addProduct(db);
  await user.call('POST', '/favourites', { productMatchId: shirt });
  await summer.add('product', shirt);
  await summer.add('scan', (await postPhoto(user)).body.scanId);

  for (let n = 0; n < 2; n++) assert.equal((await user.call('DELETE', summer.path)).status, 204);
  assert.deepEqual(
    await db.selectFrom('collectionEntry').selectAll().where('userId', '=', user.userId).execute(),
    [],
  );
  assert.equal((await user.call('GET', `${summer.path}/entries`)).status, 404);
  assert.equal((await summer.add('product', shirt)).status, 404);
  assert.equal((await summer.remove(shirt)).status, 204);
  for (const list of ['/favourites', '/scans'])
    assert.equal((await user.call('GET', list)).body.items.length, 1);
});

test('a cleared scan stays while any collection holds it, then goes with its photo', async () => {
  const user = await api.signUp();
  const [summer, winter] = [await newCollection(user), await newCollection(user, 'Winter')];
  const { scanId } = (await postPhoto(user)).body;
  const { photoKey } = await db
    .selectFrom('scan')
    .select('photoKey')
    .where('id', '=', scanId)
    .executeTakeFirst();
  await summer.add('scan', scanId);
  await winter.add('scan', scanId);
  await user.call('DELETE', '/scans');
  await summer.remove(scanId);
  assert.equal((await winter.entries())[0].scan.id, scanId);
  assert.equal((await user.call('GET', `/scans/${scanId}/photo`)).status, 200);

  api.services.advanceClock(25 * 3_600_000);
  await user.call('DELETE', winter.path);
  assert.equal((await user.call('GET', `/scans/${scanId}`)).status, 404);
  assert.equal(await blobs.get(photoKey), null);
});
