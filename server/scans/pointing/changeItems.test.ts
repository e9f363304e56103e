// What a change does to a scan's items, with eyes that see what the test says.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listedItems } from '../outfits.ts';
import { itemWith } from '../testing/finishedScan.ts';
import { changeItems } from './changeItems.ts';

const detection = (category, kind, box, facts = {}) => {
  const { id, ...seen } = itemWith({ category, kind, box, ...facts });
  return seen;
};
const jacket = detection('outerwear', 'jacket', { x: 0.1, y: 0.2, w: 0.3, h: 0.3 });
const skirt = detection(
  'bottom',
  'skirt',
  { x: 0.15, y: 0.5, w: 0.2, h: 0.3 },
  { description: 'A-line skirt' },
);
const dress = detection('dress', 'dress', { x: 0.6, y: 0.2, w: 0.3, h: 0.5 });
const boots = detection('shoes', 'boots', { x: 0.65, y: 0.8, w: 0.2, h: 0.1 });

const outfits = {
  items: [jacket, skirt].map((seen) => ({ ...seen, id: seen.kind, person: 0 })),
  people: [0, 0.5].map((x) => ({ box: { x, y: 0, w: 0.5, h: 1 }, read: x === 0 })),
  person: 0,
};
const seeing = (seen) => ({
  detectAt: async () => seen,
  detectPerson: async () => [dress, boots],
  anchorOf: async ({ box }) => ({ x: box.x, y: box.y }),
});
const kinds = (changed) => listedItems(changed).map(({ kind }) => kind);
const draw = (seen, before = outfits) =>
  changeItems(seeing(seen), before, { type: 'point', target: { box: seen.box } });
const correct = (before, correction, seen = null) =>
  changeItems(seeing(seen), before, { type: 'correct', itemId: 'skirt', correction });
const undo = (before) => changeItems(seeing(null), before, { type: 'undo', itemId: 'skirt' });

test('a loose box round a listed piece opens it, and a box on the top under a jacket gives the top', async () => {
  const loose = await draw({ ...skirt, box: { x: 0.1, y: 0.45, w: 0.3, h: 0.42 } });
  assert.deepEqual([loose.itemId, loose.items], ['skirt', outfits.items]);
  const under = await draw(detection('top', 'blouse', { x: 0.17, y: 0.22, w: 0.16, h: 0.27 }));
  assert.deepEqual(kinds(under), ['jacket', 'skirt', 'blouse']);
});

test("a tap on someone else's piece lists that person's outfit, and a tap on the first one's goes back", async () => {
  const other = await draw(boots);
  assert.deepEqual([kinds(other), other.itemId], [['dress', 'boots'], other.items[3].id]);
  assert.deepEqual(kinds(await draw(skirt, other)), ['jacket', 'skirt']);
});

test('reading a person brings no removed piece back, and pointing at it does', async () => {
  const before = {
    ...outfits,
    items: [...outfits.items, { ...boots, id: 'boots', person: 1, removed: true }],
  };
  const read = await changeItems(seeing(null), before, { type: 'person', index: 1 });
  assert.deepEqual(kinds(read), ['dress']);
  const asked = await draw(boots, read);
  assert.deepEqual([kinds(asked), asked.itemId], [['boots', 'dress'], 'boots']);
});

test("the shopper's cut outlives a new box, and an aspect that the kind lacks is refused by name", async () => {
  const long = await correct(outfits, { length: 'maxi' });
  const box = { ...skirt.box, h: 0.2 };
  const boxed = await correct(long, { box }, { ...skirt, box, cut: { length: 'mini', pattern: 'plain' } });
  assert.deepEqual(boxed.items[1].cut, { length: 'maxi', pattern: 'plain' });
  await assert.rejects(correct(outfits, { sleeves: 'long' }), {
    code: 'bad_request',
    message: /^sleeves: .*skirt/,
  });
  await assert.rejects(correct(outfits, { kind: 'jeans', length: 'mini' }), { message: /^length: .*jeans/ });
});

test('Undo gives the item as it was, also when the correction or the Undo is sent twice', async () => {
  const stored = (changed) => JSON.parse(JSON.stringify(changed));
  const twice = await correct(stored(await correct(outfits, { colour: 'green' })), { colour: 'green' });
  assert.equal(twice.items[1].colour, 'green');
  assert.deepEqual((await undo(await undo(twice))).items, outfits.items);
});
