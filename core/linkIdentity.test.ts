import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkIdentity, withoutTracking } from './linkIdentity.ts';

test('two shares of one post or page have one identity', () => {
  for (const [first, second] of [
    ['https://www.instagram.com/p/Abc/?igsh=1', 'https://instagram.com/reel/Abc?igsh=2&utm_source=qr'],
    ['https://youtu.be/abcdefghijk?si=1', 'https://m.youtube.com/watch?v=abcdefghijk'],
    ['https://vm.tiktok.com/ZMabc/?_t=1', 'https://vm.tiktok.com/ZMabc?_t=2'],
    ['https://pin.example/a1?utm_source=a', 'https://PIN.example/a1/?fbclid=b#top'],
    ['https://www.shop.example/p?size=M&variant=1', 'http://shop.example/p?variant=1&gclid=x&size=M'],
  ]) {
    assert.equal(linkIdentity(first), linkIdentity(second));
  }
});

test('another post, page or variant has another', () => {
  const links = [
    'https://instagram.com/p/Abc',
    'https://instagram.com/p/abc',
    'https://pin.it/Abc',
    'https://pin.it/abc',
    'https://shop.example/p',
    'https://shop.example/p?variant=1',
    'https://shop.example/p?variant=2',
  ];
  assert.equal(new Set(links.map(linkIdentity)).size, links.length);
});

test('what is not tracking stays as it was written', () => {
  assert.equal(
    withoutTracking('https://a.example/x?sig=a%2Fb+c&utm_id=1#y'),
    'https://a.example/x?sig=a%2Fb+c',
  );
});
