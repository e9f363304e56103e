import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { dataPath, needsData } from '../../testing/sharedData.ts';
import { readSource } from '../testing/feeds.ts';
import { readOffer } from './readOffer.ts';

const GOOD = { id: '1', title: 'Shirt', price: '30.00 USD', link: 'https://shop.example/1', image: 'a.jpg' };
const offer = (fields, base = 'file:///shops/acme/feed.csv') =>
  readOffer({ ...GOOD, ...fields }, { base: new URL(base) });

for (const [title, productType, category, kind, more] of [
  ['Helena Cardigan', 'Tops > Sweaters', 'outerwear', 'cardigan'],
  ['Bella Tank', 'Women > Tops > Bras & Tanks', 'top', 'tank top'],
  ['Yoga Top', 'Bras & Tanks', 'top', 'tank top'],
  ['Zip Hoodie', 'Coats & Jackets', 'top', 'hoodie', { taxonomy: '5598' }],
  ['Storm Pullover', 'Men > Tops > Jackets', 'outerwear', 'jacket'],
  ['Merino Pullover', '', 'top', 'sweater'],
  ['All-Weather Trainer', 'Jackets', 'outerwear', 'jacket'],
  ['Suede Trainer', '', 'shoes', 'sneakers'],
  ['Shirt Dress with Belt', '', 'dress', 'dress'],
  ['Dress Shirt, Short Sleeve', '', 'top', 'shirt'],
  ['Boot Cut Jeans', '', 'bottom', 'jeans'],
  ['Pepe Jeans - Logo T-Shirt', '', 'top', 't-shirt', { brand: 'Pepe Jeans' }],
  ['Long-Sleeve Tee', 'Tees', 'top', 'long-sleeve top'],
  ['Jogger Pants', '', 'bottom', 'joggers'],
  ['Align Pant', 'Pants > Leggings', 'bottom', 'leggings'],
  ['Run Tights', 'Bottoms > Pants', 'bottom', 'leggings'],
  ['Run Tights', 'Leggings > Tights', 'bottom', 'leggings'],
  ['Ribbed Vest', 'Tops', 'top', 'tank top'],
  ['Quilted Vest', 'Jackets', 'outerwear', 'vest'],
  ['Ribbed vest in navy', 'T-Shirts & Vests', 'top', 'tank top'],
  ['Slim fit gym vest in grey', '', 'top', 'tank top'],
  ['Logo vest', 'Vests', 'top', 'tank top', { price: '£9.00' }],
  ['Logo vest', 'Vests', 'outerwear', 'vest'],
  ['Quilted puffer vest in green', '', 'outerwear', 'vest', { price: '45.00 GBP' }],
  ['Nina Top', '', 'top', null],
  ['Canvas High Tops', '', 'shoes', 'sneakers'],
  ['Sock Boots', '', 'shoes', 'boots'],
  ['Leather Tote Bag', '', 'bag', 'tote bag'],
  ['Baby Blue Blouse', '', 'top', 'blouse'],
  ['Rib Baby Tee', 'Women > Baby Tees', 'top', 't-shirt'],
  ['Field Watch', 'Jewelry', 'accessory', 'watch'],
  ['Gold Hoops', '', 'jewellery', 'earrings'],
  ['Jillian', 'Tops > Blouses & Shirts', 'top', null],
  ['Robe longue', '', 'dress', 'dress', { taxonomy: '2271' }],
  [
    'Aviator',
    '',
    'accessory',
    'sunglasses',
    { taxonomy: 'Apparel & Accessories > Clothing Accessories > Sunglasses' },
  ],
  ['Dog Print Tee', 'Home > Women > Tops', 'top', 't-shirt'],
  ['Garden Party Dress', 'Collections > Garden Party', 'dress', 'dress'],
  ['Wool Coat', 'Dresses', 'outerwear', 'coat', { tags: 'gift card, swim' }],
  ['Linen Dress', '', 'dress', 'dress', { tags: 'beach, swim, summer' }],
  ['Floral Playsuit', 'Swimwear & Beachwear, Playsuits', 'dress', 'jumpsuit'],
  // The filing stands where the title also names it, and across shoes, bags and garments.
  ['Coat Wool Belt', 'Coats', 'outerwear', 'coat'],
  ['Jacket Jeans', 'Jackets', 'outerwear', 'jacket'],
  ['Dress Print Bandana', 'Dresses', 'dress', 'dress'],
  ['Skirt Silk Lingerie', 'Skirts', 'bottom', 'skirt'],
  ['Coat Blanket', 'Coats', 'outerwear', 'coat'],
  ['Silk Pyjama Shirt', 'Shirts', 'top', 'shirt'],
  ['Glove Heel', 'Shoes', 'shoes', 'heels'],
  ['Speed Sock', 'Sneakers', 'shoes', 'sneakers'],
  ['Pillow Tabby', 'Bags', 'bag', null],
  ['Silk Scarf Print', 'Tops', 'top', null],
  ["Blazer Mid Trainer '77", '', 'shoes', 'sneakers', { taxonomy: '187' }],
  ['Blazer Low', 'Shoes', 'shoes', null, { taxonomy: '187' }],
  ['Top-Sider Original', '', 'shoes', null, { taxonomy: '187' }],
  ['Leather Belt', 'Bags & Accessories', 'accessory', 'belt'],
  ['Cable Sweater Dress', 'Sweaters', 'dress', 'dress'],
  ['Suit Wool Trousers', 'Suits', 'bottom', 'trousers'],
  ['Ribbed Baby Tee', 'Tops > Baby Tees', 'top', 't-shirt', { gender: 'female' }],
  ['Canvas Slip-ons', '', 'shoes', null],
  ['Leather Derbies', '', 'shoes', null],
  ['Oxford Button-Down', '', 'top', 'shirt'],
  ['Linen Bermuda', '', 'bottom', 'shorts'],
  ['Leather Pouch', '', 'bag', 'clutch'],
  ['Wool Suit', '', 'outerwear', 'blazer'],
  ['Linen Co-ord Set', '', 'dress', 'dress'],
  ['Velour Tracksuit', '', 'outerwear', null],
  ['Basket Bag', '', 'bag', null],
  ['Pull-On Jeans', '', 'bottom', 'jeans'],
  ['Bijou Dress', '', 'dress', 'dress'],
  ['Fitness Jackshirt', 'Jackets', 'outerwear', 'jacket'],
  ['Tank with Belt', '', 'top', 'tank top'],
  ['Mono Logo Tee', '', 'top', 't-shirt'],
  ['Silk Saree with Blouse Piece', '', 'dress', 'sari'],
  ['Banarasi Sari', '', 'dress', 'sari'],
  ['Sari Silk Scarf', '', 'accessory', 'scarf'],
  ['Saree Blouse', '', 'top', 'blouse'],
  ['Open Abaya', 'Dresses', 'dress', 'abaya'],
  ['Printed Caftan Maxi Dress', '', 'dress', 'kaftan'],
  ['Cotton Kurti', '', 'top', 'kurta'],
  ['Kurta with Palazzo Pants', '', 'top', 'kurta'],
  ['Jersey Hijab', 'Scarves', 'accessory', 'hijab'],
  // Other languages.
  ['Veste en jeans', '', 'outerwear', 'jacket', { taxonomy: '5598' }],
  ['Veste en jean', 'Vestes en jean', 'outerwear', 'jacket'],
  ['Robe longue', '', 'dress', 'dress', { taxonomy: 'Vêtements et accessoires > Vêtements > Robes' }],
  ['Camille', '', 'dress', 'dress', { taxonomy: 'Vêtements et accessoires > Vêtements > Robes' }],
  ['Robe T-shirt', '', 'dress', 'dress'],
  ['Robe fleurie', 'Robes', 'dress', 'dress'],
  ['Pull col roulé', '', 'top', 'sweater'],
  ['Costume en laine', 'Homme > Costumes', 'outerwear', 'blazer'],
  ['Sac à dos en toile', '', 'bag', 'backpack'],
  ["Boucles d'oreilles dorées", '', 'jewellery', 'earrings'],
  ['Sommerkleid', '', 'dress', 'dress', { taxonomy: 'Bekleidung & Accessoires > Bekleidung > Kleider' }],
  ['Jeansjacke mit Gürtel', '', 'outerwear', 'jacket'],
  ['Lederhandschuhe', '', 'accessory', 'gloves'],
  ['Strickpullover', '', 'top', 'sweater'],
  [
    'Lotte',
    '',
    'outerwear',
    null,
    { taxonomy: 'Bekleidung & Accessoires > Bekleidung > Überbekleidung > Mäntel & Jacken' },
  ],
  ['Chaqueta vaquera con cinturón', '', 'outerwear', 'jacket'],
  ['Faro', '', 'top', 'shirt', { taxonomy: 'Ropa y accesorios > Prendas de vestir > Camisas' }],
  ['Collar de perlas', '', 'jewellery', 'necklace'],
  ['Gonna di jeans', '', 'bottom', 'skirt'],
  ['Lucia', '', 'dress', 'dress', { taxonomy: 'Abbigliamento e accessori > Abbigliamento > Abiti' }],
  ['Zomerjurk met riem', '', 'dress', 'dress'],
  ['Sanne', '', 'bottom', 'trousers', { taxonomy: 'Kleding en accessoires > Kleding > Lange broeken' }],
]) {
  test(`"${title}" under "${productType}" is ${category}, ${kind}`, () => {
    const read = offer({ title, productType, ...more });
    assert.deepEqual([read.category ?? read.reason, read.kind], [category, kind]);
  });
}

for (const [fields, reason] of [
  [{ title: 'Sports Bra', productType: 'Bras & Tanks' }, /underwear/],
  [{ title: 'Bikini Top' }, /underwear/],
  [{ title: 'Halter Top', productType: 'Swimwear > Tops' }, /underwear/],
  [{ title: 'Satin Shorts', productType: 'Shorts', taxonomy: '2580' }, /underwear/],
  [{ title: 'Sheer Tights' }, /underwear/],
  [{ title: 'Boxer Shorts' }, /underwear/],
  [{ title: 'Waffle Robe', productType: 'Robes' }, /underwear/],
  [{ title: 'Robe de chambre', productType: 'Femme' }, /underwear/],
  [{ title: 'Herrenbadehose' }, /underwear/],
  [{ title: 'Pyjama Shorts' }, /underwear/],
  [{ title: 'Boot Socks', productType: 'Boots' }, /underwear/],
  [{ title: 'Sneaker Cleaner', productType: 'Shoes' }, /not clothing/],
  [{ title: 'Wool Blanket' }, /not clothing/],
  [{ title: 'Mantel Clock', taxonomy: 'Heim & Garten > Dekoration' }, /not clothing/],
  [{ title: 'Peter Pan Collar' }, /names a garment/],
  [{ tags: 'summer, children sizes 110-140' }, /children/],
  [{ title: 'Camiseta niña' }, /children/],
  [{ title: 'Kinderjacke' }, /children/],
  [{ taxonomy: 'Abbigliamento e accessori > Abbigliamento > Abbigliamento per bambini' }, /children/],
  [{ size: '12Y' }, /children/],
  [{ ageGroup: 'kids' }, /children/],
  [{ title: "Girls' Party Dress" }, /children/],
  [{ productType: 'Boys > Shirts' }, /children/],
  [{ tags: 'New, Kids, Sale' }, /children/],
  [{ taxonomy: '5410' }, /children/],
  [{ title: 'Gel Top Coat', taxonomy: 'Health & Beauty > Nail Care' }, /not clothing/],
  [{ title: 'Gel Top Coat', taxonomy: '2683' }, /not clothing/],
  [{ title: 'Quilted Coat', productType: 'Pets > Coats' }, /not clothing/],
  [{ title: 'Leather Watch Strap', productType: 'Watches' }, /not clothing/],
  [{ title: 'Camp Stool', productType: 'Accessories' }, /names a garment/],
  [{ price: undefined }, /no price/],
  [{ id: '8.71235E+12' }, /spreadsheet/],
  [{ stock: 'ask us' }, /availability/],
  [{ link: 'javascript:alert(1)' }, /link is not/],
  [{ image: '../other/a.jpg' }, /leaves the feed's folder/],
  [{ image: '..\\other\\a.jpg' }, /leaves the feed's folder/],
  [{ image: '%2e%2e/acme2/a.jpg' }, /leaves the feed's folder/],
  [{ image: '/shops/a.jpg' }, /leaves the feed's folder/],
  [{ image: 'file:///shops/acme/a.jpg' }, /not an http/],
]) {
  test(`${JSON.stringify(fields)} is skipped`, () => assert.match(offer(fields).reason ?? 'kept', reason));
}

test('where the filing has overruled the title, the picture may still have its say', () => {
  const doubt = (title, productType) => offer({ title, productType }).doubt?.kind;
  assert.deepEqual(
    [doubt('Dress Jacket', 'Dresses'), doubt('Blazer Low', 'Shoes'), doubt('Wool Coat', 'Coats')],
    ['jacket', 'blazer', undefined],
  );
});

test('a sale may leave out either of its dates', () => {
  const sale = (saleDates) => {
    const { salePrice, currency, saleStartsAt, saleEndsAt } = offer({
      price: '49.9EUR',
      salePrice: '39.9EUR',
      saleDates,
    });
    return [salePrice, currency, saleStartsAt, saleEndsAt];
  };
  assert.deepEqual(sale('/'), [3990, 'EUR', null, null]);
  assert.deepEqual(sale('/2020-01-01T00:00Z'), [3990, 'EUR', null, Date.UTC(2020, 0, 1)]);
  assert.deepEqual(sale('2020-01-01/'), [3990, 'EUR', Date.UTC(2020, 0, 1), null]);
});

test('a size in the title is taken out of it, and kept as the size', () => {
  for (const [title, bare, size] of [
    ['Camiseta Faro - Talla S', 'Camiseta Faro', 'S'],
    ['Sommerkleid (Größe 38)', 'Sommerkleid', '38'],
    ['Jeans - Size W30 - Blue', 'Jeans - Blue', 'W30'],
    ['Dress Plus Size 18', 'Dress Plus Size 18', ''],
    ['Jean taille haute', 'Jean taille haute', ''],
  ]) {
    const read = offer({ title });
    assert.deepEqual([read.title, read.size.label], [bare, size]);
  }
});

test("a row's size and condition are carried", () => {
  const { size, secondHand } = offer({ size: '38', sizeSystem: 'EU', condition: 'used_like_new' });
  assert.deepEqual([size.label, size.keys[0], secondHand], ['38', 'EU:38', true]);
  for (const condition of ['new', 'Unused', 'New, never used', 'ungebraucht', 'mai usato', undefined])
    assert.equal(offer({ condition }).secondHand, false, condition);
  for (const condition of [
    'gebraucht',
    'https://schema.org/UsedCondition',
    'Like new',
    'Pre-owned, never used',
  ])
    assert.equal(offer({ condition }).secondHand, true, condition);
});

test('a count of stock is sold out from zero down', () => {
  const inStock = ['-3', '0', '0.0', '1', '4.00'].map((stock) => offer({ stock }).inStock);
  assert.deepEqual(inStock, [false, false, false, true, true]);
});

test('rows of one title are one card only if they lead to one page', () => {
  const cards = (...pages) => new Set(pages.map((page) => offer({ page, colour: 'Red' }).group)).size;
  const tracked = (offerId, page) =>
    `https://click.example/link?id=me&offerid=${offerId}&murl=${encodeURIComponent(`https://shop.example/${page}`)}`;
  assert.equal(cards(tracked(1, 'ava'), tracked(2, 'mia')), 2);
  assert.equal(cards(tracked(1, 'ava?color=red'), tracked(2, 'ava?color=blue&utm_content=2')), 1);
  assert.equal(cards('https://shop.example/item.php?id=1', 'https://shop.example/item.php?id=2'), 2);
});

test('a title becomes one line of plain text', () => {
  assert.equal(
    offer({ title: 'HeatTech&trade;  <b>Tee</b>\n\0\u202eQ&amp;amp;A' }).title,
    'HeatTech™ Tee Q&A',
  );
});

test("an affiliate's link is kept to the letter", () => {
  const link = 'https://Track.example/c?u=https%3A%2F%2Fshop.example%2Fa&copy=1&ref={a|b}';
  assert.equal(offer({ link }).link, link);
});

test('a relative picture lies beside its feed, on disk or on the web', () => {
  assert.equal(offer({ image: 'images/a b.jpg' }).image, 'file:///shops/acme/images/a%20b.jpg');
  assert.equal(offer({}, 'https://shop.example/feeds/x?key=1').image, 'https://shop.example/feeds/a.jpg');
});

test("the stated gender beats the filing, and a network's category counts for nothing", () => {
  const department = (fields) => offer(fields).department;
  assert.equal(department({ gender: 'Female', productType: 'Men > Shirts' }), 'women');
  assert.equal(department({ gender: 'unisex', productType: 'Men > Shirts' }), 'all');
  assert.equal(department({ productType: "Women's Clothing" }), 'women');
  assert.equal(department({ title: "Men's Shirt" }), 'men');
  assert.equal(department({ gender: 'ｍａｌｅ' }), 'men');
  assert.equal(department({ networkCategory: "Men's Clothing" }), 'all');
});

test('with no department stated, only sure words give one', () => {
  for (const [fields, department] of [
    [{ title: 'Pleated Skirt' }, 'women'],
    [{ title: 'Maternity Jeans' }, 'women'],
    [{ page: 'https://shop.example/en/men/shirts/1' }, 'men'],
    [{ page: 'https://shop.example/m/mad-men' }, 'all'],
    [{ title: 'X-Men Tee' }, 'all'],
    [{ title: 'Linen Co-ord Set' }, 'all'],
    [{ title: 'Abito in lana' }, 'all'],
  ]) {
    assert.partialDeepStrictEqual(offer(fields), { department, unisex: false }, JSON.stringify(fields));
  }
  assert.partialDeepStrictEqual(offer({ title: 'Unisex Skirt' }), { department: 'all', unisex: true });
});

test('categories agree with the labels of the sample shops', { skip: needsData }, async () => {
  const labels = parse(readFileSync(dataPath('shops/labels.csv')), { columns: true });
  const feeds = ['venia/feed.xml', 'luma/feed.tsv', 'thrift/feed.csv'];
  const shops = await Promise.all(feeds.map((feed) => readSource({ source: dataPath('shops', feed) })));
  const categories = new Map(
    shops.flatMap(({ offers }) => offers.map(({ sku, category }) => [sku, category])),
  );
  const wrong = labels.filter(({ id, category }) => categories.get(id) !== category);
  assert.ok(
    labels.length > 0 && wrong.length <= 0.02 * labels.length,
    `${wrong.length} of ${labels.length} differ`,
  );
});
