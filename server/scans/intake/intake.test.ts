// POST /scans and the limits on it. No worker runs, so an accepted scan stays pending.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { after, afterEach, test } from 'node:test';
import { crc32 } from 'node:zlib';
import sharp from 'sharp';
import { PHOTO_MAX_BYTES, SCAN_DEADLINE_MS } from '../../../core/limits.ts';
import { openTestApp } from '../../app/testing/openTestApp.ts';
import { dataPath, needsData } from '../../testing/sharedData.ts';
import { FREE_ATTEMPTS_PER_DAY, pruneLedger } from './allowance.ts';
import { claimScan, failOverdueScans } from '../scanState.ts';
import { newPhotoKey, removeDuePhotos, storeStrayPhoto } from '../strayPhotos.ts';
import {
  countedScans,
  drawnOutfit,
  photoForm,
  postPhoto,
  startScan,
  storedPhotos,
} from '../testing/scanning.ts';

const HOUR_MS = 3_600_000;
const api = await openTestApp();
const { services } = api;
const outfit = await drawnOutfit();
after(() => api.close());

async function timeOutAll() {
  services.advanceClock(SCAN_DEADLINE_MS);
  await failOverdueScans(services.db, services.now());
}
afterEach(timeOutAll);

const times = (count, make) => Promise.all(Array.from({ length: count }, make));
const refusal = ({ status, body }) => `${status} ${body.code}`;
const addToLedger = ({ userId }, count, counted) =>
  services.db
    .insertInto('scanAttempt')
    .values(Array.from({ length: count }, () => ({ id: randomUUID(), userId, at: services.now(), counted })))
    .execute();

test('a photo becomes a pending scan, with its fields read after the file', async () => {
  const user = await api.signUp();
  const id = randomUUID();
  const fields = { id: id.toUpperCase(), sourceType: 'camera' };
  assert.deepEqual((await postPhoto(user, await drawnOutfit(2400, 3200), fields)).body, { scanId: id });
  const { body } = await user.call('GET', `/scans/${id}`);
  assert.partialDeepStrictEqual(body, {
    status: 'pending',
    sourceType: 'camera',
    photo: { width: 1200, height: 1600 },
    itemCount: 0,
  });
});

test('one id sent five times at once makes one scan, one photo and one use of the allowance', async () => {
  const user = await api.signUp();
  const id = randomUUID();
  for (const { body } of await times(5, () => postPhoto(user, outfit, { id }))) assert.equal(body.scanId, id);
  assert.equal((await user.call('GET', '/scans')).body.items.length, 1);
  assert.equal(await countedScans(services, user.userId), 1);
  assert.equal(await storedPhotos(services, user.userId), 1);
  assert.equal((await user.call('GET', `/scans/${id}/photo`)).status, 200);
});

test("another user's id shows nothing and changes nothing", async () => {
  const [owner, other] = await times(2, () => api.signUp());
  const id = await startScan(owner);
  const before = (await owner.call('GET', `/scans/${id}`)).body;

  assert.equal(refusal(await postPhoto(other, outfit, { id })), '409 conflict');
  for (const [method, tail] of [
    ['GET', ''],
    ['GET', '?wait=25'],
    ['GET', '/photo'],
    ['POST', '/cancel'],
    ['POST', '/retry'],
  ]) {
    const [taken, unknown] = await Promise.all(
      [id, randomUUID()].map((it) => other.call(method, `/scans/${it}${tail}`)),
    );
    assert.deepEqual([taken.status, taken.body], [404, unknown.body]);
  }
  await other.call('DELETE', '/scans');
  assert.deepEqual((await owner.call('GET', `/scans/${id}`)).body, before);
  assert.equal(await storedPhotos(services, other.userId), 0);
});

test('only trial, active and grace may start a scan', async () => {
  for (const status of ['trial', 'active', 'grace']) await startScan(await api.signUp(status));
  for (const status of ['none', 'expired']) {
    assert.equal(refusal(await postPhoto(await api.signUp(status))), '402 subscription_required');
  }
});

async function pngThatClaims(edge) {
  const png = await sharp(outfit).png().toBuffer();
  png.writeUInt32BE(edge, 16);
  png.writeUInt32BE(edge, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

const padded = (bytes) => Buffer.concat([outfit], bytes);

test('a bad photo is refused with its cause and uses no scan', async () => {
  const user = await api.signUp();
  const cases = [
    [Buffer.alloc(0), '422 photo_empty'],
    [Buffer.from('<html>Not found</html>'), '422 photo_not_an_image'],
    [outfit.subarray(0, outfit.length / 2), '422 photo_damaged'],
    [padded(PHOTO_MAX_BYTES + 1), '413 photo_too_large'],
    [padded(5 * PHOTO_MAX_BYTES), '413 photo_too_large'],
    [await pngThatClaims(30_000), '422 photo_too_many_pixels'],
  ];
  for (const [image, expected] of cases) assert.equal(refusal(await postPhoto(user, image)), expected);
  assert.equal(await countedScans(services, user.userId), 0);
  assert.equal(await storedPhotos(services, user.userId), 0);
  await startScan(user, padded(PHOTO_MAX_BYTES));
});

test('a malformed body gets a 400 that names the field', async () => {
  const user = await api.signUp();
  const form = (change) => {
    const body = photoForm(outfit);
    change(body);
    return body;
  };
  const multipart = { 'content-type': 'multipart/form-data; boundary=cut' };
  const cutShort = '--cut\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\nabc';
  const cases = [
    [undefined, /^body:/],
    [{}, /^url:/],
    [{ url: 'https://shop.example/a', id: '7' }, /^id:/],
    [photoForm(outfit, { id: 'seven' }), /^id:/],
    [photoForm(outfit, { sourceType: 'share_url' }), /^sourceType:/],
    [form((body) => body.set('image', 'text')), /^image:/],
    [form((body) => (body.set('photo', body.get('image')), body.delete('image'))), /^image:/],
    [form((body) => body.append('image', body.get('image'))), /one photo/],
    [cutShort, /^body:/, multipart],
    [cutShort, /^body:/, { 'content-type': 'multipart/form-data' }],
  ];
  for (const [body, message, headers] of cases) {
    const reply = await user.call('POST', '/scans', body, headers);
    assert.equal(refusal(reply), '400 bad_request');
    assert.match(reply.body.message, message);
  }
  assert.deepEqual((await user.call('GET', '/scans')).body.items, []);
});

test('a HEIC named a.jpg is stored as a JPEG with no GPS tag', { skip: needsData }, async () => {
  const user = await api.signUp();
  const id = await startScan(user, await readFile(dataPath('formats/IMG_5195.HEIC')));
  const { photoKey } = await services.db
    .selectFrom('scan')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  const { format, exif, xmp } = await sharp(await services.blobs.get(photoKey)).metadata();
  assert.deepEqual([format, exif, xmp], ['jpeg', undefined, undefined]);
});

test('the photo comes back upright, without metadata, in full and small, and is never cached', async () => {
  const user = await api.signUp();
  const tagged = sharp(await drawnOutfit(800, 600))
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } });
  const id = await startScan(user, await tagged.toBuffer());
  for (const [size, expected] of [
    ['full', [600, 800]],
    ['thumb', [300, 400]],
  ]) {
    const { body, headers } = await user.call('GET', `/scans/${id}/photo?size=${size}`);
    const { width, height, exif } = await sharp(body).metadata();
    assert.deepEqual([width, height, exif], [...expected, undefined]);
    assert.deepEqual([headers.get('content-type'), headers.get('cache-control')], ['image/jpeg', 'no-store']);
  }
});

test('of 80 scans at once exactly 60 are accepted, and clearing history gives none back', async () => {
  const user = await api.signUp();
  const replies = await times(80, () => postPhoto(user));
  const refused = replies.filter(({ status }) => status !== 200);
  assert.deepEqual(refused.map(refusal), Array(20).fill('429 daily_limit'));
  assert.equal(await storedPhotos(services, user.userId), 60);

  const id = replies.find(({ status }) => status === 200).body.scanId;
  assert.equal((await postPhoto(user, outfit, { id })).status, 200, 'a repeat is no new scan');
  assert.equal((await user.call('DELETE', '/scans')).status, 204);
  assert.equal(refusal(await postPhoto(user)), '429 daily_limit');
});

test('the day rolls: each scan comes back 24 hours after it was used', async () => {
  const user = await api.signUp('active');
  const first = services.now().getTime();
  await addToLedger(user, 1, true);
  services.advanceClock(10 * HOUR_MS);
  await addToLedger(user, 59, true);

  const { body, headers } = await postPhoto(user);
  assert.equal(body.message, 'Daily limit reached');
  assert.ok(Math.abs(Date.parse(body.resetAt) - first - 24 * HOUR_MS) < 1000);
  assert.ok(Math.abs(headers.get('retry-after') - 14 * 3600) < 60);

  services.advanceClock(14 * HOUR_MS + 1000);
  await pruneLedger(services.db, services.now());
  await startScan(user);
  assert.equal(refusal(await postPhoto(user)), '429 daily_limit');
});

test('a failure and its retry use no scan, up to a cap of their own', async () => {
  const user = await api.signUp();
  await addToLedger(user, 59, true);
  const failed = await startScan(user);
  await timeOutAll();
  await user.call('POST', `/scans/${await startScan(user)}/cancel`);
  assert.equal(refusal(await postPhoto(user)), '429 daily_limit', 'a cancelled scan counts');

  assert.equal((await user.call('POST', `/scans/${failed}/retry`)).body.status, 'pending');
  await timeOutAll();
  await addToLedger(user, FREE_ATTEMPTS_PER_DAY - 2, false);
  assert.equal(refusal(await user.call('POST', `/scans/${failed}/retry`)), '429 daily_limit');
  assert.equal((await user.call('GET', `/scans/${failed}`)).body.status, 'failed');
});

test('a full queue answers 503 before it looks at the photo, and only to the excess', async (t) => {
  t.mock.property(services.settings, 'OUTFIT_QUEUE_LIMIT', 3);
  const user = await api.signUp();
  for (let accepted = 0; accepted < 3; accepted++) await startScan(user);
  const reply = await postPhoto(user, Buffer.from('not even a photo'));
  assert.equal(refusal(reply), '503 overloaded');
  assert.ok(reply.headers.get('retry-after') > 0);
  assert.equal(await countedScans(services, user.userId), 3);

  await timeOutAll();
  const accepted = (await times(30, () => postPhoto(user))).filter(({ status }) => status === 200);
  assert.ok(accepted.length >= 3 && accepted.length <= 9, `${accepted.length} were accepted`);
});

test('of a crowd that arrives at once, only those whom a small worker could serve in time are accepted', async () => {
  const users = await times(30, () => api.signUp());
  const statuses = (await Promise.all(users.map((user) => postPhoto(user)))).map(({ status }) => status);
  assert.deepEqual(new Set(statuses), new Set([200, 503]));
  // A scan that commits while another is being checked may be missed or counted twice.
  assert.ok(Math.abs(statuses.filter((status) => status === 200).length - 16) <= 8);
});

test('once scans wait long for a worker, only as many shoppers may wait as the workers have kept up with', async () => {
  const users = await times(12, () => api.signUp());
  const ids = await Promise.all(users.slice(0, 5).map((user) => startScan(user)));
  services.advanceClock(9000);
  const attempts = await services.db
    .selectFrom('scan')
    .select(['id as scanId', 'attemptId'])
    .where('id', 'in', ids)
    .execute();
  for (const attempt of attempts) await claimScan(services.db, attempt, services.now());

  const statuses = [];
  for (const user of users.slice(5)) statuses.push((await postPhoto(user)).status);
  assert.deepEqual(statuses, [200, 200, 200, 200, 200, 503, 503]);
});

test('an upload that outlives its account leaves no photo and no row', async (t) => {
  const user = await api.signUp();
  const { put } = services.blobs;
  t.mock.method(services.blobs, 'put', async (...args) => {
    assert.equal((await user.call('DELETE', '/account')).status, 204);
    await put(...args);
  });
  assert.equal((await postPhoto(user)).status, 401);
  assert.equal(await storedPhotos(services, user.userId), 0);
  assert.deepEqual(await services.db.selectFrom('strayPhoto').selectAll().execute(), []);
});

test('a photo whose server died before it made the scan is removed later, and no other', async () => {
  const user = await api.signUp();
  const id = await startScan(user);
  await storeStrayPhoto(services, newPhotoKey(user.userId), outfit);
  await removeDuePhotos(services);
  assert.equal(await storedPhotos(services, user.userId), 2, 'its request may still be running');
  services.advanceClock(HOUR_MS);
  await removeDuePhotos(services);
  assert.equal(await storedPhotos(services, user.userId), 1);
  assert.equal((await user.call('GET', `/scans/${id}/photo`)).status, 200);
});

test('OpenAPI describes both kinds of body', async () => {
  const { content } = (await api.call('GET', '/openapi.json')).body.paths['/scans'].post.requestBody;
  assert.deepEqual(content['multipart/form-data'].schema.required, ['image']);
  assert.deepEqual(content['application/json'].schema.required, ['url']);
});
