import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { SHARED_TEXT_LENGTH } from './limits.ts';
import { findLink } from './sharedText.ts';
import { postOf } from './socialPost.ts';

const SEEDED = { seed: 5, numRuns: 500 };

test('the link is cut out of the words around it', () => {
  const cases = [
    ['Love this!\nhttps://pin.example/a1).', 'https://pin.example/a1'],
    ['(see https://a.example/Dress_(red)), lovely', 'https://a.example/Dress_(red)'],
    ['[https://a.example/x](https://a.example/x)', 'https://a.example/x'],
    ['“https://a.example/x?y=1&z=2”…', 'https://a.example/x?y=1&z=2'],
    ['<a href="https://a.example/x">', 'https://a.example/x'],
    ['看看https://a.example/x，很好', 'https://a.example/x'],
    ['https://a.example/x😍😍', 'https://a.example/x'],
    ['\u200ehttps://a.example/été\u00a0wow', 'https://a.example/été'],
    ['Look:HTTPS://A.example/x!', 'HTTPS://A.example/x'],
    ['https://youtu.be/abcdefghi-_', 'https://youtu.be/abcdefghi-_'],
    ['http://[::1]:8080/a', 'http://[::1]:8080/a'],
    ['instagram.com/p/Abc_1/', 'https://instagram.com/p/Abc_1/'],
    ['(www.shop.example/dress)', 'https://www.shop.example/dress'],
    ['Details at liketk.it/0aaaa #ootd', 'https://liketk.it/0aaaa'],
    ['m.shein.com/Example-Top-p-1.html', 'https://m.shein.com/Example-Top-p-1.html'],
    ['Link:shop.example/a', 'https://shop.example/a'],
    ['Love.it/hate it? https://shop.example/a', 'https://shop.example/a'],
    ['見てhttps://pin.example/a1これ可愛い', 'https://pin.example/a1'],
    ['https://pin.example/a1에서', 'https://pin.example/a1'],
    ['https://pin.example/a1!見てhttps://ads.example/', 'https://pin.example/a1'],
    ['https://a.example/商品/tシャツ', 'https://a.example/商品/tシャツ'],
    ['https://a.example/tシャツ/12', 'https://a.example/tシャツ/12'],
    ['https://a.example/search?q=원피스', 'https://a.example/search?q=원피스'],
  ];
  for (const [text, link] of cases) assert.equal(findLink(text), link);
});

test('text without a web link gives null', () => {
  for (const text of [
    '',
    'this.or/that',
    '19.99/each',
    'ftp://shop.example/a',
    'https://',
    'https://...',
    'javascript:alert(1)',
    'file:///a.jpg',
    'me@a.example',
  ]) {
    assert.equal(findLink(text), null, text);
  }
});

test("the post wins over an advert's link, on either side of it", () => {
  const [post, advert] = ['https://vm.tiktok.com/ZMabc123/', 'https://www.tiktok.com/tiktoklite'];
  assert.equal(findLink(`${post} Shared with TikTok Lite. Get it: ${advert}`), post);
  assert.equal(findLink(`Get the app ${advert} and see ${post}`), post);
  assert.equal(
    findLink('https://pin.example/a1 Get the app: https://ads.example/app'),
    'https://pin.example/a1',
  );
});

test("a post is known by its site's own domain only", () => {
  assert.deepEqual(postOf('https://WWW.Pinterest.co.uk/pin/red-dress--123/'), {
    site: 'pinterest',
    id: '123',
  });
  for (const link of [
    'https://notinstagram.com/p/Abc/',
    'https://instagram.com.shop.example/p/Abc/',
    'https://instagram.com@shop.example/p/Abc/',
    'https://shop.example/instagram.com/p/Abc/',
    'https://www.instagram.com/share/p/Abc/',
    'https://www.instagram.com/reels/audio/123/',
  ]) {
    assert.equal(postOf(link), null, link);
  }
});

test('any link comes out whole from any prose, brackets and closing marks', () => {
  const link = fc.stringMatching(
    /^https?:\/\/[a-z]{1,9}\.example\/[\w%~+@,.'/-]{0,20}[\w/](\?\w{1,5}=[\w-]{1,9})?$/,
  );
  const prose = fc.string({ unit: 'grapheme' }).filter((text) => !text.includes('/'));
  const wrap = fc.constantFrom(
    ['', ''],
    ['(', ')'],
    ['[', ']'],
    ['<', '>'],
    ['"', '"'],
    ['«', '»'],
    ['*', '*'],
  );
  const marks = fc.stringMatching(/^[.,!?…。]{0,3}$/);
  fc.assert(
    fc.property(prose, wrap, link, marks, prose, (before, [open, close], url, end, rest) => {
      assert.equal(findLink(`${before}${open}${url}${close}${end}\n${rest}`), url);
    }),
    SEEDED,
  );
});

test('whatever is found is a web address with no space, and is found again in itself', () => {
  const piece = fc.oneof(
    fc.constantFrom('https://', 'www.', 'pin.it/', 'a.b/', '(', ')', '.', ' '),
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.string({ maxLength: 4 }),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const link = findLink(pieces.join(''));
      if (link === null) return;
      assert.match(link, /^https?:\/\/\S+$/i);
      assert.equal(findLink(link), link);
    }),
    SEEDED,
  );
});

test('text past the limit is not searched', () => {
  assert.equal(findLink(`${'a.'.repeat(SHARED_TEXT_LENGTH)} https://a.example/x`), null);
});
