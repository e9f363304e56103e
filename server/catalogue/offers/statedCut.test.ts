import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readOffer } from './readOffer.ts';

const GOOD = { id: '1', price: '30.00 USD', link: 'https://shop.example/1', image: 'a.jpg' };
const cutOf = (fields) =>
  Object.values(readOffer({ ...GOOD, ...fields }, { base: new URL('file:///shop/feed.csv') }).statedCut).join(
    ' ',
  );

for (const [title, expected, more] of [
  ['Long-Sleeve Floral Maxi Dress', 'maxi long print'],
  ['Short Sleeve Dress', 'short'],
  ['Short Dress', 'mini'],
  ['Gingham Miniskirt', 'mini checked'],
  ['Stripe Print Shirt', 'striped'],
  ['Printed Blouse', 'print'],
  ['Slogan Tee', 'graphic'],
  ['Ribbed Cami', 'none'],
  ['Robe mi-longue à manches longues', 'midi long'],
  ['Robe longue rayée sans manches', 'maxi none striped'],
  ['Geblümtes Maxikleid mit kurzen Ärmeln', 'maxi short print'],
  ['Vestido corto de manga larga liso', 'mini long plain'],
  ['Gonna lunga a quadri', 'maxi checked'],
  ['Mouwloze midi-jurk met stippen', 'midi none print'],
  ['Ava', 'maxi', { productType: 'Women > Dresses > Maxi Dresses' }],
  ['Ava Dress', 'mini long plain', { length: 'Short', sleeves: 'Long', pattern: 'Solid' }],
  ['Paisley Dress', 'striped', { pattern: 'Stripes' }],
  // Only the aspects that the garment has.
  ['Mini Check Bag', ''],
  ['Long Sleeve Maxi Coat', ''],
  ['Full Length Striped Trousers', 'striped'],
  // A doubt.
  ['Ava', '', { productType: 'Dresses > Midi & Occasion Dresses' }],
  ['Mini Rodini Dress', '', { brand: 'Mini Rodini' }],
  ['Mini Pleat Skirt', ''],
  ['Knee-Length Dress', '', { productType: 'Midi Dresses' }],
  ['Printed T-Shirt', '', { productType: 'Plain Tees' }],
  ['Graphic Print Dress', ''],
  ['Side Stripe Joggers', ''],
  ['Floral Lace Top', ''],
  ['Dress with Striped Belt', ''],
  ['Stripe and Floral Shirt', ''],
  ['Ava Dress', '', { sleeves: 'constructor' }],
]) {
  test(`"${title}" ${JSON.stringify(more ?? {})} states "${expected}"`, () =>
    assert.equal(cutOf({ title, ...more }), expected));
}
