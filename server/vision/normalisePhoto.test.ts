import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { monitorEventLoopDelay } from 'node:perf_hooks';
import { test } from 'node:test';
import { crc32 } from 'node:zlib';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { Refusal } from '../errors.ts';
import { dataPath, needsData } from '../testing/sharedData.ts';
import { normalisePhoto } from './normalisePhoto.ts';

const plain = (width, height, background = 'red') =>
  sharp({ create: { width, height, channels: 4, background } });
const noisy = () =>
  sharp({
    create: { width: 200, height: 200, channels: 3, noise: { type: 'gaussian', mean: 128, sigma: 30 } },
  });
const sample = (name) => readFileSync(dataPath('formats', name));

async function meanDifference(a, b) {
  const [p, q] = await Promise.all(
    [a, b].map(({ jpeg }) => sharp(jpeg).resize(24, 32, { fit: 'fill' }).greyscale().raw().toBuffer()),
  );
  return p.reduce((sum, value, i) => sum + Math.abs(value - q[i]), 0) / p.length;
}

test('a large photo is scaled down to the long edge, and a small one is left as it is', async () => {
  const sizeOf = async (image, options) => {
    const { width, height } = await normalisePhoto(await image.png().toBuffer(), options);
    return [width, height];
  };
  assert.deepEqual(await sizeOf(plain(2000, 1000)), [1600, 800]);
  assert.deepEqual(await sizeOf(plain(500, 1000), { longEdge: 400 }), [200, 400]);
  assert.deepEqual(await sizeOf(plain(1, 1)), [1, 1]);
  assert.deepEqual(await sizeOf(plain(9000, 1)), [1600, 1]);
});

test('transparency becomes white', async () => {
  const { jpeg } = await normalisePhoto(await plain(8, 8, '#00000000').png().toBuffer());
  assert.deepEqual(new Set(await sharp(jpeg).raw().toBuffer()), new Set([255]));
});

test('no metadata is kept', async () => {
  const tagged = plain(8, 8)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withIccProfile('p3');
  const { exif, icc } = await sharp((await normalisePhoto(await tagged.jpeg().toBuffer())).jpeg).metadata();
  assert.deepEqual([exif, icc], [undefined, undefined]);
});

test('an empty file is refused as empty', async () => {
  await assert.rejects(normalisePhoto(Buffer.alloc(0)), { code: 'photo_empty' });
});

test('text, SVG and PDF are refused as not photos', async () => {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><rect width="9" height="9"/></svg>';
  for (const text of ['<html>Not found</html>', svg, '%PDF-1.4\n1 0 obj\n<<>>\nendobj\n%%EOF']) {
    await assert.rejects(normalisePhoto(Buffer.from(text)), { code: 'photo_not_an_image' });
  }
});

for (const format of ['jpeg', 'png', 'webp', 'avif']) {
  test(`a ${format} file that is cut short is refused as damaged`, async () => {
    const whole = await noisy().toFormat(format).toBuffer();
    for (const length of [60, whole.length >> 1]) {
      await assert.rejects(normalisePhoto(whole.subarray(0, length)), { code: 'photo_damaged' });
    }
  });
}

test('a JPEG with stray bytes between its segments is read', async () => {
  const jpeg = await noisy().jpeg().toBuffer();
  const scan = jpeg.indexOf(Buffer.from([0xff, 0xda]));
  const photo = await normalisePhoto(
    Buffer.concat([jpeg.subarray(0, scan), Buffer.alloc(3), jpeg.subarray(scan)]),
  );
  assert.equal(photo.width, 200);
});

test('a picture whose decoding would take gigabytes is refused from its header', async () => {
  for (const [width, height] of [
    [30_000, 30_000],
    [1_000_000, 64],
  ]) {
    const png = await plain(8, 8).png().toBuffer();
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    await assert.rejects(normalisePhoto(png), {
      code: 'photo_too_many_pixels',
      message: RegExp(`${width} × ${height}`),
    });
  }
  const avif = await noisy().avif().toBuffer();
  for (const offset of [8, 12]) avif.writeUInt32BE(8000, avif.indexOf('ispe') + offset);
  await assert.rejects(normalisePhoto(avif), { code: 'photo_too_many_pixels', message: /24 megapixels/ });
});

test('a corrupted file gives a photo or a refusal, never another error', async () => {
  const files = await Promise.all(
    ['jpeg', 'png', 'webp'].map((format) => noisy().toFormat(format).toBuffer()),
  );
  const corruption = fc.asyncProperty(
    fc.constantFrom(...files),
    fc.nat(400),
    fc.nat(255),
    async (file, at, byte) => {
      const outcome = await normalisePhoto(Buffer.from(file).fill(byte, at, at + 2)).catch((error) => error);
      return outcome instanceof Refusal || outcome.width > 0;
    },
  );
  await fc.assert(corruption, { seed: 7, numRuns: 60 });
});

test('every format and orientation gives the same upright sRGB picture', { skip: needsData }, async () => {
  const upright = await normalisePhoto(sample('orientation-1.jpg'));
  for (const name of readdirSync(dataPath('formats')).filter((file) => !file.startsWith('IMG_'))) {
    const photo = await normalisePhoto(sample(name));
    const { channels, space } = await sharp(photo.jpeg).metadata();
    assert.deepEqual([channels, space], [3, 'srgb'], name);
    assert.ok(Math.abs(photo.width / photo.height - upright.width / upright.height) < 0.01, name);
    assert.ok((await meanDifference(photo, upright)) < 8, name);
  }
});

test("a phone's HEIC is decoded off the main thread and loses its GPS tag", { skip: needsData }, async () => {
  const delay = monitorEventLoopDelay();
  const started = performance.now();
  delay.enable();
  const photo = await normalisePhoto(sample('IMG_5195.HEIC'));
  delay.disable();
  assert.ok(delay.max / 1e6 < (performance.now() - started) / 2);
  assert.equal(Math.max(photo.width, photo.height), 1600);
  assert.equal((await sharp(photo.jpeg).metadata()).exif, undefined);
});

test('a HEIC that is cut short is refused as damaged', { skip: needsData }, async () => {
  await assert.rejects(normalisePhoto(sample('outfit.heic').subarray(0, 9000)), { code: 'photo_damaged' });
});

test('Display P3 gives the same red from a HEIC as from a JPEG', { skip: needsData }, async () => {
  for (const name of ['p3-red.heic', 'p3-red.jpg']) {
    const { jpeg } = await normalisePhoto(readFileSync(dataPath('cases', name)));
    const colour = [...(await sharp(jpeg).resize(1, 1).raw().toBuffer())];
    assert.ok(
      [200, 30, 43].every((level, channel) => Math.abs(colour[channel] - level) <= 4),
      `${name}: ${colour}`,
    );
  }
});

test("one user's large pictures go one at a time, behind everyone else's, and the excess is refused", async () => {
  const [big, small] = await Promise.all([
    plain(2600, 2600).png({ progressive: true }).toBuffer(),
    noisy().jpeg().toBuffer(),
  ]);
  const ended = [];
  const decode = (bytes, userId, name) =>
    normalisePhoto(bytes, { userId, longEdge: 100 }).then(
      () => ended.push(name),
      ({ code }) => code,
    );
  const flood = Array.from({ length: 12 }, () => decode(big, 'flooder', 'flood'));
  await Promise.race(flood);
  await Promise.all([decode(big, 'other', 'large'), decode(small, 'other', 'ordinary')]);
  assert.ok((await Promise.all(flood)).includes('rate_limited'));
  assert.ok(ended.indexOf('ordinary') <= 2 && ended.indexOf('large') <= 4, String(ended));
});
