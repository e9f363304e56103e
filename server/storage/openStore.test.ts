import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { openTestApp } from '../app/testing/openTestApp.ts';
import { countedScans, postPhoto, startScan } from '../scans/testing/scanning.ts';
import { loopbackServer } from '../testing/loopbackServer.ts';
import { openStore } from './openStore.ts';
import { StoreFailure } from './types.ts';

const api = await openTestApp({ S3_BUCKET: '' });
after(() => api.close());
const folder = join(api.services.settings.OUTFIT_HOME, 'photos');
const statusOf = async (reply) => (await reply).status;

test('while the photo folder is gone, uploads, photos and /health are a 503, and nothing is lost', async () => {
  const user = await api.signUp();
  const photo = `/scans/${await startScan(user)}/photo`;
  const statuses = () =>
    Promise.all([postPhoto(user), user.call('GET', photo), api.call('GET', '/health')].map(statusOf));
  await fs.rename(folder, `${folder}.away`);
  assert.deepEqual(await statuses(), [503, 503, 503]);
  await assert.rejects(fs.access(folder));
  await fs.rename(`${folder}.away`, folder);
  assert.deepEqual(await statuses(), [200, 200, 200]);
  assert.equal(await countedScans(api.services, user.userId), 2);
});

test('on a full disk an upload and /health are a 503, and no half-written photo stays', async (t) => {
  const user = await api.signUp();
  const { writeFile } = fs;
  t.mock.method(fs, 'statfs', async () => ({ bavail: 0, bsize: 4096 }));
  t.mock.method(fs, 'writeFile', async (path) => {
    await writeFile(path, 'half');
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  syncBuiltinESMExports();
  t.after(() => (t.mock.restoreAll(), syncBuiltinESMExports()));
  assert.deepEqual([await statusOf(postPhoto(user)), await statusOf(api.call('GET', '/health'))], [503, 503]);
  assert.deepEqual(await fs.readdir(join(folder, 'drafts')), []);
});

test('a store that refuses checksum headers takes a photo, and a bucket that is denied fails its check', async (t) => {
  const bucket = await loopbackServer(({ url, headers }, response) => {
    const hasChecksum = Object.keys(headers).some((name) =>
      /^x-amz-(sdk-)?checksum|^x-amz-trailer/.test(name),
    );
    response.writeHead(url.startsWith('/denied') ? 403 : hasChecksum ? 501 : 200).end('jpeg');
  });
  t.after(bucket.close);
  Object.assign(process.env, {
    AWS_ACCESS_KEY_ID: 'id',
    AWS_SECRET_ACCESS_KEY: 'secret',
    AWS_REGION: 'auto',
  });
  const open = (S3_BUCKET) => openStore({ ...api.services.settings, S3_BUCKET, S3_ENDPOINT: bucket.url });

  const store = await open('photos');
  await store.check();
  await store.put('a.jpg', Buffer.from('jpeg'));
  assert.equal(String(await store.get('a.jpg')), 'jpeg');
  await assert.rejects(
    (await open('denied')).check(),
    (error) => error instanceof StoreFailure && /403/.test(error.message),
  );
});
