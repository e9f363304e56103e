import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { ALL_KINDS } from '../../../core/kinds.ts';
import { readPhoto } from '../../../training/Workbench.ts';
import { dataPath, needsData } from '../../testing/sharedData.ts';
import { createVision } from '../createVision.ts';
import { normalisePhoto } from '../normalisePhoto.ts';
import { findItems } from './findItems.ts';
import { sketch } from './testing/sketch.ts';
import { wornItems } from './wornItems.ts';
import { testModelStore } from '../testing/testModelStore.ts';

const vision = await createVision({ ...testModelStore, threads: 1 });
after(() => vision.close());

async function garmentsIn(photo) {
  const detections = await vision.open(photo, new AbortController().signal).detect();
  return detections.filter(({ category }) => ['outerwear', 'top', 'dress', 'bottom'].includes(category));
}

/** Studio photos stood on a wide white stage, each as [name, left, height]. */
async function stage(...people) {
  const cutouts = people.map(async ([name, left, height]) => ({
    input: await sharp(dataPath('looks', name)).trim({ threshold: 30 }).resize({ height }).toBuffer(),
    left,
    top: 880 - height,
  }));
  const white = sharp({ create: { width: 1600, height: 900, channels: 3, background: 'white' } });
  return normalisePhoto(
    await white
      .composite(await Promise.all(cutouts))
      .jpeg()
      .toBuffer(),
  );
}

const categories = (garments) => garments.map(({ category }) => category);

test('a photo cut off at the thigh gives each layer its own box', { skip: needsData }, async () => {
  const garments = await garmentsIn(await readPhoto(dataPath('looks', 'vsw09_look.jpg')));
  assert.deepEqual(categories(garments), ['outerwear', 'top', 'bottom']);
  const [cardigan, top, skirt] = garments.map(({ box }) => box);
  assert.ok(top.w < cardigan.w / 2 && top.y < skirt.y && cardigan.w < 0.7);
});

test('a person who is small in the frame is found', { skip: needsData }, async () => {
  const garments = await garmentsIn(await stage(['mp06_outfit.jpg', 1200, 330]));
  assert.deepEqual(categories(garments), ['top', 'bottom']);
  assert.ok(garments.every(({ box }) => box.x > 0.73 && box.w < 0.1 && box.y > 0.6));
});

test('of two people, only the more prominent one is described', { skip: needsData }, async () => {
  const garments = await garmentsIn(await stage(['mp06_outfit.jpg', 450, 600], ['vd04_look.jpg', 800, 850]));
  assert.deepEqual(categories(garments), ['dress']);
  assert.ok(garments[0].box.x > 0.48);
});

test('one piece that looks like clothing vouches for the garments, but not for the small items', async () => {
  const person = sketch(['hh', 'tt', 'll'], { h: { hat: 1 }, t: { top: 1 }, l: { trousers: 1 } });
  const cosines = (jeans) => ({ ...Object.fromEntries(ALL_KINDS.map((kind) => [kind, 0.01])), jeans });
  const found = (jeans) =>
    findItems(person, wornItems(person), {
      item: async (category) => cosines(category === 'bottom' ? jeans : 0),
      wholePicture: async () => cosines(0),
    });
  assert.deepEqual(categories(await found(0.08)), ['top', 'bottom']);
  assert.deepEqual(await found(0.01), []);
});
