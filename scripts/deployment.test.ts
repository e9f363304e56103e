import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { ApiClient } from '../server/testing/ApiClient.ts';
import { Cluster } from '../server/testing/Cluster.ts';
import { localPostgres } from '../server/testing/localServers.ts';
import { dataPath, needsData } from '../server/testing/sharedData.ts';

describe('two servers and a worker on PostgreSQL', { skip: needsData }, () => {
  const opened = new AsyncDisposableStack();
  let postgres, cluster, session, scan, collection;
  const phone = () => new ApiClient(cluster.urls, session.sessionToken);
  const bytes = async (path) => {
    const reply = await phone().send('GET', path);
    assert.equal(reply.status, 200, path);
    return Buffer.from(await reply.arrayBuffer());
  };

  before(async () => {
    postgres = opened.use(await localPostgres());
    cluster = opened.use(await Cluster.create({ DATABASE_URL: postgres.url }));
    await cluster.start('serve', 'serve', 'worker');
    await cluster.addShop();
    [session] = await cluster.signUp(1);
  });
  after(() => opened.disposeAsync());

  test('they start together on an empty database, and a scan sent to either comes back with matches', async () => {
    const { id } = await phone().upload(await readFile(dataPath('looks/beach.jpg')));
    scan = await phone().untilEnded(id);
    assert.equal(scan.status, 'done');
    assert.equal(cluster.claude.requests.length, 1);
    assert.ok(scan.items.some(({ matches }) => matches.length > 0));
  });

  test('nothing of the demo is served', async () => {
    for (const [method, path] of [
      ['POST', '/demo/session'],
      ['POST', '/demo/apple/authorize'],
      ['GET', '/'],
    ]) {
      assert.equal((await phone().send(method, path)).status, 404, path);
    }
  });

  test('a scan in hand is finished before a clean stop', async () => {
    cluster.claude.delayMs = 2000;
    const { id } = await phone().upload(await readFile(dataPath('looks/beach.jpg')));
    await phone().json('GET', `/scans/${id}?after=0&wait=20`);
    assert.deepEqual(await cluster.stop(), [0, 0, 0]);
    await cluster.start('serve', 'worker');
    assert.equal((await phone().json('GET', `/scans/${id}`)).status, 'done');
  });

  test('a restored backup opens with every favourite, collection and photo', async () => {
    collection = await phone().json('POST', '/collections', { name: 'Summer' });
    const entries = `/collections/${collection.id}/entries`;
    await phone().json('POST', entries, { kind: 'scan', refId: scan.id });
    for (const { id } of scan.items.flatMap(({ matches }) => matches)) {
      await phone().json('POST', '/favourites', { productMatchId: id });
      await phone().json('POST', entries, { kind: 'product', refId: id });
    }
    async function everything() {
      const lists = await Promise.all(
        ['/favourites', '/collections', entries, '/scans'].map((path) => phone().all(path)),
      );
      const pictures = lists[0].map(({ snapshot }) => new URL(snapshot.imageUrl).pathname);
      const photos = await Promise.all([...pictures, `/scans/${scan.id}/photo`].map(bytes));
      return { lists, photos, scan: await phone().json('GET', `/scans/${scan.id}`) };
    }
    const original = await everything();

    // The steps of docs/deployment.md, with the backup taken while the service runs.
    const backup = opened.adopt(await mkdtemp(join(tmpdir(), 'outfit-')), (path) =>
      rm(path, { recursive: true }),
    );
    const [dump, restoredUrl] = [join(backup, 'outfit.dump'), new URL('/restored', postgres.url).href];
    const run = (name, ...args) => execFileSync(join(postgres.bin, name), args);
    run('pg_dump', '--format=custom', `--file=${dump}`, postgres.url);
    await cp(join(cluster.environment.OUTFIT_HOME, 'photos'), join(backup, 'photos'), { recursive: true });
    await cluster.stop();
    run('createdb', `--maintenance-db=${postgres.url}`, 'restored');
    run('pg_restore', '--no-owner', '--exit-on-error', `--dbname=${restoredUrl}`, dump);

    Object.assign(cluster.environment, { DATABASE_URL: restoredUrl, OUTFIT_HOME: backup });
    await cluster.start('serve', 'worker');
    assert.deepEqual(await everything(), original);
  });

  test('a restored scan whose photo was deleted between the two steps opens, with its matches', async () => {
    const photos = join(cluster.environment.OUTFIT_HOME, 'photos');
    const photo = await bytes(`/scans/${scan.id}/photo`);
    for (const entry of await readdir(photos, { recursive: true, withFileTypes: true })) {
      const path = join(entry.parentPath, entry.name);
      if (entry.isFile() && photo.equals(await readFile(path))) await rm(path);
    }

    const { items } = await phone().json('GET', `/scans/${scan.id}`);
    assert.ok(items.some(({ matches }) => matches.length > 0));
    for (const reply of [
      await phone().send('GET', `/scans/${scan.id}/photo`),
      await phone().send('POST', `/scans/${scan.id}/items`, { point: { x: 0.5, y: 0.5 } }),
    ]) {
      assert.equal(reply.status, 404);
      assert.match(await reply.text(), /photo is no longer stored/);
    }
  });
});
