import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { pino } from 'pino';
import { FolderInUse } from '../db/lockFolder.ts';
import { openServices } from './openServices.ts';
import { readSettings, settingsSchema } from '../settings.ts';
import { testEnvironment } from '../testing/testEnvironment.ts';

const { environment, remove } = await testEnvironment();
after(remove);
const open = () => openServices(readSettings(settingsSchema, environment), pino({ level: 'silent' }));

test('processes that start together all get a migrated PostgreSQL; only one gets PGlite', async () => {
  const starts = await Promise.allSettled([open(), open(), open(), open()]);
  const opened = starts.filter(({ value }) => value).map(({ value }) => value);
  try {
    assert.equal(opened.length, environment.DATABASE_URL ? 4 : 1, starts.map(({ reason }) => reason).join());
    assert.ok(starts.every(({ value, reason }) => value || reason instanceof FolderInUse));
    for (const { db } of opened) assert.deepEqual(await db.selectFrom('account').select('id').execute(), []);
  } finally {
    await Promise.all(opened.map((services) => services.close()));
  }
});

test('rows and photos are there after a restart, and a folder is removed without its neighbours', async (t) => {
  const id = randomUUID();
  const first = await open();
  await first.db.insertInto('account').values({ id }).execute();
  for (const key of ['users/a/1.jpg', 'users/a/2.jpg', 'users/ab/1.jpg'])
    await first.blobs.put(key, Buffer.from(key));
  await first.close();

  const { db, blobs, close } = await open();
  t.after(close);
  assert.deepEqual(await db.selectFrom('account').select('id').execute(), [{ id }]);
  assert.equal(String(await blobs.get('users/a/2.jpg')), 'users/a/2.jpg');
  await blobs.removeFolder('users/a');
  await blobs.remove('users/a/1.jpg');
  assert.deepEqual([await blobs.get('users/a/1.jpg'), await blobs.get('users/a/2.jpg')], [null, null]);
  assert.equal(String(await blobs.get('users/ab/1.jpg')), 'users/ab/1.jpg');
});

test('a notification reaches its listener', async (t) => {
  const { db, listen, close } = await open();
  t.after(close);
  const heard = Promise.withResolvers();
  await listen('news', heard.resolve, () => {});
  await sql`select pg_notify('news', 'hello')`.execute(db);
  assert.equal(await heard.promise, 'hello');
});
