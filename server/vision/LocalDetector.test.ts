import assert from 'node:assert/strict';
import { join } from 'node:path';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { centreOf, holds } from '../../core/boxes.ts';
import { readPhoto } from '../../training/Workbench.ts';
import { dataPath, needsData } from '../testing/sharedData.ts';
import { createVision } from './createVision.ts';
import { widened } from './detection/segment.ts';
import { dot, unit } from './likeness/vectors.ts';
import { normalisePhoto } from './normalisePhoto.ts';
import { testModelStore } from './testing/testModelStore.ts';

const vision = await createVision({ ...testModelStore, threads: 2 });
after(() => vision.close());

const open = (photo) => vision.open(photo, new AbortController().signal);
const categories = (detections) => detections.map(({ category }) => category);
const flatLay = await readPhoto(join(import.meta.dirname, '../../src/pages/Welcome/sampleLook.png'));

/** A man and a taller woman, shoulder to shoulder. */
async function couple() {
  const cutOut = async (name, left, height) => ({
    input: await sharp(dataPath('looks', name)).trim({ threshold: 30 }).resize({ height }).toBuffer(),
    blend: 'darken',
    left,
    top: 880 - height,
  });
  const people = [await cutOut('mp06_outfit.jpg', 130, 740), await cutOut('vd04_look.jpg', 310, 850)];
  const white = sharp({ create: { width: 800, height: 900, channels: 3, background: 'white' } });
  return normalisePhoto(await white.composite(people).jpeg().toBuffer());
}

/** As when a stored scan is embedded again. */
async function assertSameAfresh(view, detection) {
  const [[now], [afresh]] = [
    await view.queryVectors(detection),
    await open(view.photo).queryVectors(detection),
  ];
  assert.ok(dot(unit(now.vector), unit(afresh.vector)) > 0.999);
}

test('a flat lay gives each piece, from the top down', async () => {
  const view = open(flatLay);
  const pieces = await view.detect();
  assert.deepEqual(categories(pieces).toSorted(), ['accessory', 'bag', 'bottom', 'outerwear', 'shoes']);
  assert.equal(pieces[0].kind, 'sunglasses');
  assert.ok(pieces.every(({ box, anchor }) => holds(box, anchor) && box.w < 0.5));
  assert.deepEqual(await view.people(), []);
  await assertSameAfresh(view, pieces.at(-1));
});

test('in a flat lay a tap or a rough box gives its piece, and bare ground nothing', async () => {
  const view = open(flatLay);
  const bag = await view.detectAt({ point: { x: 0.17, y: 0.86 } });
  assert.equal(bag.category, 'bag');
  assert.deepEqual(await view.detectAt({ box: { x: 0.06, y: 0.7, w: 0.24, h: 0.25 } }), bag);
  assert.equal(await view.detectAt({ point: { x: 0.58, y: 0.4 } }), null);
  assert.equal(await view.detectAt({ box: { x: 0.54, y: 0.3, w: 0.08, h: 0.3 } }), null);
});

test('two people who touch are both offered, each with their own outfit', { skip: needsData }, async () => {
  const view = open(await couple());
  const people = await view.people();
  assert.equal(people.length, 2);
  const [man, woman] = people.toSorted((a, b) => a.x - b.x);
  const [his, hers] = [await view.detectPerson(man), await view.detectPerson(woman)];
  assert.deepEqual(categories(his).slice(0, 2), ['top', 'bottom']);
  assert.equal(hers[0].category, 'dress');
  assert.deepEqual(await view.detect(), people[0] === man ? his : hers);

  const tapped = await open(view.photo).detectAt({ point: centreOf(his[0].box) });
  assert.deepEqual([tapped.category, tapped.box], ['top', his[0].box]);
  await assertSameAfresh(view, his[0]);
  await assertSameAfresh(view, hers[0]);
});

test('sandals in a hand are not a bag, and the sky is nothing', { skip: needsData }, async () => {
  const view = open(await readPhoto(dataPath('looks', 'beach.jpg')));
  const items = await view.detect();
  assert.ok(!categories(items).includes('bag'));
  assert.ok(items.some(({ kind, box }) => kind === 'sandals' && box.y < 0.7));
  assert.equal(await view.detectAt({ point: { x: 0.2, y: 0.1 } }), null);
  assert.equal(await view.detectAt({ box: { x: 0.1, y: 0.02, w: 0.2, h: 0.15 } }), null);
});

test('a box on the ground makes no item, and a loose one gives its piece', { skip: needsData }, async () => {
  const view = open(await readPhoto(dataPath('street', 'photos', '0016.jpg')));
  assert.equal(await view.detectAt({ box: { x: 0.02, y: 0.8, w: 0.2, h: 0.16 } }), null);
  const coat = (await view.detect()).find(({ category }) => category === 'outerwear');
  assert.deepEqual(await view.detectAt({ box: widened(coat.box, 0.15, 0.15, view.photo) }), coat);
});

test('a pair of earrings is one item, not a collage', { skip: needsData }, async () => {
  const items = await open(await readPhoto(dataPath('unworn', 'earrings.jpg'))).detect();
  assert.deepEqual(categories(items), ['jewellery']);
});

test(
  'a box gives a missed necklace in its own colour, and on cloth the whole garment',
  { skip: needsData },
  async () => {
    const view = open(await readPhoto(dataPath('looks', 'vd04_look.jpg')));
    const necklace = await view.detectAt({ box: { x: 0.53, y: 0.19, w: 0.1, h: 0.12 } });
    assert.equal(necklace.kind, 'necklace');
    assert.match(necklace.colour, /red|coral|brown|orange|burgundy|tan/);
    const cloth = await view.detectAt({ box: { x: 0.42, y: 0.55, w: 0.12, h: 0.12 } });
    assert.ok(cloth.category === 'dress' && cloth.box.h > 0.6);
  },
);

test('Claude’s box on a piece of a flat lay reads that piece alone', async () => {
  const view = open(flatLay);
  const bag = await view.detectAt({ point: { x: 0.17, y: 0.86 } });
  const theirs = { ...bag, box: { x: 0.075, y: 0.72, w: 0.21, h: 0.22 }, statedBy: { box: 'claude' } };
  const [[ours], [fromClaude]] = [await view.queryVectors(bag), await view.queryVectors(theirs)];
  assert.ok(dot(ours.vector, fromClaude.vector) > 0.97);
  assert.ok(holds(bag.box, await view.anchorOf(theirs)));
});
