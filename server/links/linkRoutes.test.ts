import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { openTestApp } from '../app/testing/openTestApp.ts';
import { countedScans, drawnOutfit, eventually, storedPhotos } from '../scans/testing/scanning.ts';
import { loopbackServer } from '../testing/loopbackServer.ts';
import { LINK_TURNS } from './readLink.ts';
import { file, ogImage, page } from './testing/fakeWeb.ts';

const picture = file(await drawnOutfit(1200, 1600));
const notAllowed = await loopbackServer((_, response) => picture(response));
const redirect = (location) => (response) => response.writeHead(302, { location }).end();
let hanging;
const answers = {
  '/look': page(ogImage('/look.jpg')),
  '/look.jpg': picture,
  '/walled': redirect('/accounts/login/'),
  '/accounts/login/': page(ogImage('/look.jpg')),
  '/redirects-inward': redirect(notAllowed.url),
  '/shows-inward': page(ogImage(`${notAllowed.url}/a.jpg`)),
  '/down': file('Later', 'text/html', 503),
  '/hangs': (response) => (hanging = response),
};
const site = await loopbackServer(({ url }, response) => answers[url](response));
const api = await openTestApp({ OUTFIT_FETCH_ALLOW: site.host });
after(() => Promise.all([api.close(), site.close(), notAllowed.close()]));

const shared = `Love this!\n${site.url}/look?utm_source=app).`;

test('a preview needs no subscription, and holds the picture itself', async () => {
  const user = await api.signUp('none');
  const { image, ...rest } = (await user.call('POST', '/links/preview', { url: shared })).body;
  assert.deepEqual(rest, { url: `${site.url}/look`, width: 600, height: 800 });
  const { format, width } = await sharp(
    Buffer.from(image.replace('data:image/jpeg;base64,', ''), 'base64'),
  ).metadata();
  assert.deepEqual([format, width], ['jpeg', 600]);
});

test('previews are limited for each user', async () => {
  const [user, other] = await Promise.all([api.signUp(), api.signUp()]);
  const preview = ({ call }) => call('POST', '/links/preview', { url: 'no link' });
  for (let count = 0; count < 20; count++) assert.equal((await preview(user)).status, 422);
  assert.equal((await preview(user)).body.code, 'rate_limited');
  assert.equal((await preview(other)).status, 422);
});

test('shared text becomes a scan of its picture, and sending it again fetches nothing', async () => {
  const user = await api.signUp();
  const id = randomUUID();
  await user.call('POST', '/scans', { id, url: shared });
  assert.partialDeepStrictEqual((await user.call('GET', `/scans/${id}`)).body, {
    sourceType: 'share_url',
    sourceUrl: `${site.url}/look`,
    photo: { width: 1200, height: 1600 },
  });
  const fetched = site.requests.length;
  assert.deepEqual((await user.call('POST', '/scans', { id, url: shared })).body, { scanId: id });
  assert.equal(site.requests.length, fetched);
});

test('a wall, or a port that is not allowed, is unreadable_url and costs no scan', async () => {
  const user = await api.signUp();
  const links = [
    ...['/walled', '/redirects-inward', '/shows-inward'].map((path) => site.url + path),
    notAllowed.url,
  ];
  for (const url of links) {
    for (const route of ['/scans', '/links/preview']) {
      const { status, body } = await user.call('POST', route, { url });
      assert.deepEqual(
        [status, body],
        [422, { code: 'unreadable_url', message: "Couldn't read this post, try a photo instead." }],
      );
    }
  }
  assert.deepEqual(notAllowed.requests, []);
  assert.equal(await countedScans(api.services, user.userId), 0);
});

test('a site that is down is a 503 that costs no scan, and the same request works once it is back', async () => {
  const user = await api.signUp();
  const request = { id: randomUUID(), url: `${site.url}/down` };
  for (const route of ['/scans', '/links/preview']) {
    const { status, body, headers } = await user.call('POST', route, request);
    assert.deepEqual([status, body.code, headers.has('retry-after')], [503, 'link_unavailable', true]);
  }
  assert.equal(await countedScans(api.services, user.userId), 0);
  answers['/down'] = picture;
  assert.deepEqual((await user.call('POST', '/scans', request)).body, { scanId: request.id });
});

test("one user's links are downloaded a few at a time, and hold up nobody else's", async () => {
  const [user, other] = await Promise.all([api.signUp(), api.signUp()]);
  const preview = ({ call }, path) => call('POST', '/links/preview', { url: site.url + path });
  const held = [];
  answers['/slow'] = (response) => held.push(response);
  const flood = Array.from({ length: 8 }, () => preview(user, '/slow'));
  await eventually(() => held.length >= LINK_TURNS.eachUser);
  assert.equal((await preview(other, '/look')).status, 200);
  assert.equal(held.length, LINK_TURNS.eachUser);

  answers['/slow'] = picture;
  held.forEach(picture);
  assert.ok((await Promise.all(flood)).every(({ status }) => status === 200));
});

test('a shopper who leaves while the link is read stops the reading and gets no scan', async () => {
  const user = await api.signUp();
  const phone = new AbortController();
  const sent = fetch(`${api.url}/scans`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.sessionToken}`, 'content-type': 'application/json' },
    body: JSON.stringify({ url: `${site.url}/hangs` }),
    signal: phone.signal,
  });
  await eventually(() => hanging);
  phone.abort();
  await assert.rejects(sent);
  await eventually(() => hanging.closed);
  assert.deepEqual((await user.call('GET', '/scans')).body.items, []);
  assert.equal(await storedPhotos(api.services, user.userId), 0);
});
