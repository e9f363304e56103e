import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { loopbackServer } from '../testing/loopbackServer.ts';
import { createGuardedFetch } from './guardedFetch.ts';
import { isPublicAddress } from './publicAgent.ts';

const other = await loopbackServer((_, response) => response.end('private'));
const site = await loopbackServer((request, response) => {
  const { pathname, searchParams } = new URL(request.url, 'http://site');
  if (pathname === '/go') response.writeHead(302, { location: searchParams.get('to') }).end();
  else if (pathname === '/loop') response.writeHead(301, { location: '/loop' }).end();
  else if (pathname === '/big') response.end('x'.repeat(5000));
  else if (pathname === '/packed')
    response.setHeader('content-encoding', 'gzip').end(gzipSync('x'.repeat(5000)));
  else if (pathname === '/drip') response.write('x');
  else if (pathname === '/cut')
    response.setHeader('content-length', 100).write('x', () => response.destroy());
  else if (pathname !== '/hang') response.end('hello');
});
after(() => Promise.all([site.close(), other.close()]));

const toLoopback = async () => [{ address: '127.0.0.1', family: 4 }];
const fetch = createGuardedFetch([site.host, `shop.example:${site.port}`], toLoopback);
const limits = { maxBytes: 1000, timeoutMs: 10_000 };
const read = async (url, more) => text((await fetch(url, { ...limits, ...more })).body);

test('reads an allowed address, by number and by name, through redirects', async () => {
  assert.equal(await read(`${site.url}/`), 'hello');
  const reply = await fetch(`${site.url}/go?to=http://shop.example:${site.port}/end`, limits);
  assert.equal(reply.url.href, `http://shop.example:${site.port}/end`);
  assert.equal(await text(reply.body), 'hello');
});

test('a loopback port that is not allowed sees no request, however it is reached', async () => {
  for (const url of [
    other.url,
    `http://shop.example:${other.port}/`,
    `http://[::ffff:127.0.0.1]:${other.port}/`,
    `http://2130706433:${other.port}/`,
    `${site.url}/go?to=${other.url}`,
  ]) {
    await assert.rejects(read(url), { fault: 'not_public' }, url);
  }
  await assert.rejects(createGuardedFetch([], toLoopback)(other.url, limits), { fault: 'not_public' });
  assert.deepEqual(other.requests, []);
});

test('only globally routed addresses count as public', () => {
  for (const address of ['10.1.2.3', '172.16.0.1', '192.168.1.1', '169.254.1.1', '100.64.0.1', '0.0.0.0']) {
    assert.equal(isPublicAddress(address), false, address);
  }
  for (const address of [
    '::1',
    '::',
    'fe80::1',
    'fd00::1',
    '::ffff:10.0.0.1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
  ]) {
    assert.equal(isPublicAddress(address), false, address);
  }
  assert.ok(['93.184.215.14', '2606:2800:21f::1'].every(isPublicAddress));
});

test('refuses other schemes and addresses with a user name, also after a redirect', async () => {
  for (const url of [
    'not a link',
    `ftp://${site.host}/`,
    `http://a:b@${site.host}/`,
    `${site.url}/go?to=data:,hi`,
  ]) {
    await assert.rejects(read(url), { fault: 'bad_address' }, url);
  }
});

test('caps hops, bytes and time', async () => {
  await assert.rejects(read(`${site.url}/loop`), { fault: 'too_many_hops' });
  await assert.rejects(read(`${site.url}/big`), { fault: 'too_large' });
  await assert.rejects(read(`${site.url}/packed`), { fault: 'too_large' });
  await assert.rejects(read(`${site.url}/hang`, { timeoutMs: 100 }), { fault: 'timeout' });
  await assert.rejects(read(`${site.url}/drip`, { timeoutMs: 300 }), { fault: 'timeout' });
});

test('a body that is cut off is a failure that does not repeat the path', async () => {
  await assert.rejects(
    read(`${site.url}/cut?key=secret`),
    (error) => error.fault === 'network' && !/secret/.test(error.message),
  );
});

test('the caller can stop before a redirect, or abort', async () => {
  const reply = await fetch(`${site.url}/go?to=/never`, { ...limits, follow: () => false });
  reply.body.destroy();
  assert.deepEqual([reply.status, reply.url.pathname], [302, '/never']);
  assert.ok(!site.requests.includes('/never'));
  await assert.rejects(
    read(`${site.url}/hang`, { signal: AbortSignal.abort(new Error('enough')) }),
    /enough/,
  );
});
