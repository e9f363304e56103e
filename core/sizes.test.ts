import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { fitOf, SIZE_CHOICES, SIZED_CATEGORIES, sizeLabel, sizesSchema } from './sizes.ts';
import { parseSizeOption, readShopSize, runsByWaist } from './sizesInText.ts';
import { CATEGORIES } from './taxonomy.ts';

const SEEDED = { seed: 17, numRuns: 500 };
const CHOICES = SIZED_CATEGORIES.flatMap((category) =>
  Object.entries(SIZE_CHOICES[category]).flatMap(([system, values]) =>
    values.map((value) => ({ category, size: { system, value } })),
  ),
);

const known = (text, category, system, department) =>
  readShopSize(text, { category, system, department })
    ?.keys.filter((key) => !key.endsWith('?'))
    .join(' ') ?? 'child';

const READINGS = [
  ['top', ['M', 'm', 'Medium', ' Size M', 'M Tall', 'Petite M', 'M (8-10)'], 'letters:M'],
  ['top', ['S-M', 'S/M', 'Small / Medium'], 'letters:S letters:M'],
  ['top', ['M/L'], 'letters:M letters:L'],
  ['top', ['S–L', 'S,M,L', 'S; M; L;', 'S M L'], 'letters:S letters:M letters:L'],
  ['top', ['XXL', '2XL', 'XX-Large', '2X Large', 'Extra Extra Large'], 'letters:XXL'],
  ['top', ['XXXL', '3xl'], 'letters:3XL'],
  ['top', ["Men's L"], 'letters:L'],
  ['dress', ['One Size', 'UNI', 'OS', 'U', 'Taille unique', 'Einheitsgröße', 'Talla única'], 'any'],
  ['dress', ['UK 10 / EU 38', '10 UK / 38 EU', 'UK10 (EUR 38)'], 'UK:10 EU:38'],
  ['dress', ['M / UK 12'], 'letters:M UK:12'],
  ['dress', ['', '40', 'IT 40', 'FR 38', '2X', 'Custom', 'W30'], ''],
  ['bottom', ['W30', 'W30 L32', 'w30/l32', '30W 32L', '30x32', '30"'], 'waist:30'],
  ['bottom', ['30', '36/38', '38 L', '12M', '4T'], ''],
  ['bottom', ['32/L', '32 L', '32R', '32 / Short', '32/32', '32/L34', 'L34 W32', '32W x 34L'], 'waist:32'],
  ['bottom', ['XL / S', 'XL/L', 'XL/R', 'XL / 32', 'XLT', 'X-Large Short'], 'letters:XL'],
  ['bottom', ['UK 12/S', 'UK 12 L', 'UK 12/32', 'UK12R'], 'UK:12'],
  ['bottom', ['XS/S'], 'letters:XS letters:S'],
  ['dress', ['8-10 M', 'MD', 'PM'], 'letters:M'],
  ['top', ['LXL', 'LG/XLG'], 'letters:L letters:XL'],
  ['shoes', ['US 8', '8 B(M) US', "US Women's 8", 'US W8', '8 US Wide', 'US 8 (Wide)'], 'US:8'],
  ['shoes', ['42 2/3', '42⅔'], 'EU:42.5'],
  ['shoes', ['36,5', '36.5', '36½', 'EU 36,5', '36.5 EU', 'IT 36 1/2'], 'EU:36.5'],
  ['shoes', ['36,37', '36, 37', '30,36,37'], 'EU:36 EU:37'],
  ['shoes', ['43-44'], 'EU:43 EU:44 EU:43.5'],
  ['shoes', ['8', '8 M', '7-8 M', 'M 8 / W 9.5', '26.5'], ''],
  ['top', ['12Y', '3-6M', '18M', '2T', '10 ans', '8 Jahre', '12A', '7-8 years', 'Youth L'], 'child'],
  ['shoes', ['5Y', 'EU 28'], 'child'],
];
for (const [category, texts, expected] of READINGS) {
  test(`${category} ${texts.join(' | ')} reads as "${expected}"`, () => {
    for (const text of texts) assert.equal(known(text, category), expected, text);
  });
}

test("a bare number takes the feed's system, where that can be compared", () => {
  assert.equal(known('40', 'dress', 'DE'), 'EU:40');
  assert.equal(known('40', 'dress', 'IT'), '');
  assert.equal(known('38', 'shoes', 'BR'), '');
  assert.equal(known('8 Tall', 'bottom', 'us', 'women'), 'US:8');
  assert.equal(known('8.0', 'shoes', 'US'), 'US:8');
  assert.equal(known('32/34', 'bottom', 'US', 'men'), 'waist:32');
  assert.equal(known('27', 'bottom', 'US', 'women'), 'waist:27');
  assert.equal(known('26', 'bottom', 'US', 'women'), '');
});

for (const [system, category, department, texts, expected] of [
  [
    'US',
    'shoes',
    'women',
    ['8', '08', '8M', '8 2E', '8 - Wide', 'W8', 'M 6.5 / W 8', '6.5M/8W', '8 (39)'],
    'US:8',
  ],
  ['US', 'shoes', 'men', ["Men's 8 / Women's 9.5", '8 D(M)', '8/41'], 'US:8'],
  ['US', 'shoes', 'women', ['39'], 'EU:39'],
  ['US', 'dress', 'women', ['14', '14W', '14 Petite'], 'US:14'],
  ['UK', 'dress', 'women', ['8-10 M', 'M (8-10)'], 'letters:M UK:8 UK:10'],
  ['US', 'outerwear', 'men', ['40', '40R', '40 L'], 'US:40'],
  ['EU', 'bottom', 'men', ['32', '32/34', '32-30'], 'waist:32'],
  ['EU', 'bottom', 'men', ['50'], 'EU:50'],
  ['EU', 'bottom', 'women', ['38', '38/32', '38 L', 'T38'], 'EU:38'],
  [undefined, 'bottom', 'men', ['32/34'], 'waist:32'],
  // Off the shop's scale: an Italian size, a brand's own, a collar, and a US shoe that is no child's.
  ['US', 'dress', 'women', ['40', '1', '3'], ''],
  ['US', 'outerwear', 'women', ['40'], ''],
  ['US', 'top', 'men', ['16', '15.5'], ''],
  ['US', 'bottom', 'men', ['50'], ''],
  ['EU', 'shoes', 'all', ['8'], ''],
]) {
  test(`in a shop of system ${system}, ${department}'s ${category} ${texts.join(' | ')} reads as "${expected}"`, () => {
    for (const text of texts) assert.equal(known(text, category, system, department), expected, text);
  });
}

test("a woman's 26 is a waist or a dress size as the sizes beside it show", () => {
  const context = { category: 'bottom', department: 'women', system: 'US' };
  const beside = (...labels) =>
    readShopSize('26', { ...context, byWaist: runsByWaist(labels, context) }).keys[0];
  assert.deepEqual(
    [beside('25', '26'), beside('26', '30'), beside('22', '26', '30')],
    ['waist:26', 'waist:26', 'US:26'],
  );
  assert.match(beside('26', '28'), /\?/);
});

test('a size rules a product out only within its own system', () => {
  const fit = (text) =>
    fitOf(readShopSize(text, { category: 'top' }).keys, { system: 'letters', value: 'M' });
  assert.deepEqual(['M', 'L', 'OS', 'EU 38', ''].map(fit), ['exact', null, 'one_size', 'unknown', 'unknown']);
});

test('every choice is read back from the command line, and passes the schema', () => {
  for (const { category, size } of CHOICES) {
    assert.deepEqual(parseSizeOption(`${category}=${sizeLabel(size).replace(' ', '')}`), { category, size });
    assert.ok(sizesSchema.safeParse({ [category]: size }).success);
  }
  assert.deepEqual(parseSizeOption('bottoms=US32').size, { system: 'waist', value: '32' });
  assert.equal(sizesSchema.safeParse({ shoes: { system: 'letters', value: 'M' } }).success, false);
});

test('an option with no system, two sizes or no such category is explained', () => {
  for (const option of ['shoes=39', 'top=S/M', 'top=', 'top', 'shoes=M', 'top=W30']) {
    assert.match(parseSizeOption(option), /with its system/, option);
  }
  assert.match(parseSizeOption('hat=M'), /top, bottom, dress, outerwear, shoes/);
});

test("a shop's size never shuts out the shopper who wears it, nor fits another of that system", () => {
  const choice = fc.constantFrom(...CHOICES);
  fc.assert(
    fc.property(choice, fc.nat(), fc.boolean(), ({ category, size }, pick, lower) => {
      const label = lower ? sizeLabel(size).toLowerCase() : sizeLabel(size);
      const { keys } = readShopSize(label, { category });
      const values = SIZE_CHOICES[category][size.system];
      const other = { ...size, value: values[pick % values.length] };
      assert.notEqual(fitOf(keys, size), null);
      if (other.value !== size.value) assert.notEqual(fitOf(keys, other), 'exact');
    }),
    SEEDED,
  );
});

test('any text is read, and a bare number on a garment is never given a system', () => {
  const text = fc.string({ unit: fc.constantFrom(...'SMLXWUKE 0123468-/.,(½'), maxLength: 60 });
  fc.assert(
    fc.property(text, fc.constantFrom(...CATEGORIES), fc.nat(120), (label, category, number) => {
      assert.notEqual(readShopSize(label, { category })?.keys.length, 0);
      if (category !== 'shoes') assert.equal(known(String(number), category), '');
    }),
    SEEDED,
  );
});
