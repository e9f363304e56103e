// Every page here is written for the test and served on loopback. A picture is told from the others by its width.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, describe, test } from 'node:test';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { drawnOutfit } from '../scans/testing/scanning.ts';
import { dataPath, needsData } from '../testing/sharedData.ts';
import { readLink } from './readLink.ts';
import { fakeWeb, file, jsonLd, ogImage, page } from './testing/fakeWeb.ts';

const web = await fakeWeb();
after(() => web.close());

const LINK = 'https://shop.example/p/slip';
const WIDTHS = { dress: 480, brand: 640, small: 210, thumb: 103 };
const pictures = Object.fromEntries(
  await Promise.all(
    Object.entries(WIDTHS).map(async ([name, width]) => [
      `https://shop.example/${name}.jpg`,
      file(
        await sharp(await drawnOutfit(480))
          .resize(width)
          .toBuffer(),
      ),
    ]),
  ),
);

async function read(answer, link = LINK) {
  web.serve({ ...pictures, [link]: answer });
  return readLink(web.fetch, link, new AbortController().signal);
}

const TITLE = '<title>Silk Slip Dress | Maison</title>';
const HEAD = TITLE + ogImage('/dress.jpg');
const meta = (property, content) => `<meta property="${property}" content="${content}">`;
const tagged = (amount) => meta('product:price:amount', amount) + meta('product:price:currency', 'USD');
const offer = (price, more) => ({ '@type': 'Offer', price, priceCurrency: 'USD', ...more });
const product = (offers, more) => ({ '@type': 'Product', name: 'Silk Slip Dress', offers, ...more });
const related = product(offer(45), { name: 'Silk Dress', image: '/brand.jpg' });
const item = (name, inner) =>
  `<div itemscope itemtype="https://schema.org/Product"><b itemprop="name">${name}</b>${inner}</div>`;
const itemOffer = (inner) =>
  `<p itemprop="offers" itemscope itemtype="https://schema.org/Offer"><meta itemprop="priceCurrency" content="USD">${inner}</p>`;
const priced = (amount) => itemOffer(`<span itemprop="price">$${amount}</span>`);

for (const [where, head, body] of [
  ['only in JSON-LD', jsonLd(product(null, { image: ['/dress.jpg'] }))],
  [
    'in JSON-LD, with a logo as og:image',
    ogImage('/brand.jpg'),
    jsonLd({ '@graph': [product(null, { image: { url: '/dress.jpg' } })] }),
  ],
  [
    'in microdata, with a logo as og:image',
    ogImage('/brand.jpg'),
    item('Silk Slip Dress', '<img itemprop="image" src="data:," data-src="/dress.jpg">'),
  ],
  ['larger than og:image', ogImage('/thumb.jpg') + jsonLd(product(null, { image: '/dress.jpg' }))],
  ["larger than its markup's", ogImage('/dress.jpg') + jsonLd(product(null, { image: '/small.jpg' }))],
  [
    'named only by its alt text',
    TITLE + ogImage('/thumb.jpg'),
    '<img alt="Maison" src="/brand.jpg"><img alt="Silk slip dress" srcset="/small.jpg 210w, /dress.jpg 480w">',
  ],
]) {
  test(`the product's picture is found ${where}`, async () => {
    assert.equal((await read(page(head, body))).photo.width, WIDTHS.dress);
  });
}

const specified = (price, more) => ({
  '@type': 'UnitPriceSpecification',
  price,
  priceCurrency: 'USD',
  ...more,
});

for (const [what, expected, body, link] of [
  ['after a related product', 89000, jsonLd(related) + jsonLd(product(offer('890.00')))],
  ['with related products inside it', 89000, jsonLd(product(offer(890), { isRelatedTo: related }))],
  [
    'in microdata around related products',
    89000,
    item('Silk Slip Dress', item('Scarf', priced(45)) + priced(890)),
  ],
  [
    'in Open Graph, beside one related product',
    89000,
    meta('product:price:amount', '890') + meta('product:price:currency', 'USD') + item('Scarf', priced(45)),
  ],
  [
    'beside a crossed-out price',
    8400,
    item('Silk Slip Dress', itemOffer('<del itemprop="price">$220</del> <b itemprop="price">$84</b>')),
  ],
  [
    'beside a former price',
    8400,
    jsonLd(
      product({
        priceSpecification: [
          specified(120, { priceType: 'https://schema.org/StrikethroughPrice' }),
          specified(84),
          specified(60, { validForMemberTier: {} }),
        ],
      }),
    ),
  ],
  [
    "on Open Graph's sale",
    8400,
    jsonLd(product(offer(120))) +
      meta('product:sale_price:amount', '84') +
      meta('product:price:currency', 'USD'),
  ],
  [
    'that another product has crossed out',
    8400,
    `${jsonLd(product(offer(84)))}<h1>Silk Slip Dress</h1><h2>More</h2><del>$84</del>`,
  ],
  [
    'of the cheapest size in stock',
    9000,
    jsonLd(product([offer(80, { availability: 'OutOfStock' }), offer(95), offer(90)])),
  ],
  [
    'of the size that the link names',
    9500,
    jsonLd({
      ...product(null),
      '@type': 'ProductGroup',
      hasVariant: [90, 95].map((price) => product(offer(price, { url: `?variant=${price}` }))),
    }),
    `${LINK}?variant=95`,
  ],
  [
    'in JSON-LD with a line break and a comment',
    8400,
    `<script type="application/ld+json">//<![CDATA[\n${JSON.stringify(product(offer(84))).replace('Slip ', 'Slip\n')}\n//]]></script>`,
  ],
  ['under a former one in Open Graph', 8400, jsonLd(product(offer(84))) + tagged(120)],
  [
    'above a sold-out size in Open Graph',
    9000,
    jsonLd(product([offer(80, { availability: 'OutOfStock' }), offer(90)])) + tagged(80),
  ],
  [
    'that Open Graph gives as a deep sale',
    3000,
    jsonLd(product(offer(30))) + tagged(120) + meta('product:sale_price:amount', '30'),
  ],
  ['that Open Graph puts lower', null, jsonLd(product(offer(120))) + tagged(84)],
  ['that Open Graph puts far higher', null, jsonLd(product(offer(90))) + tagged(400)],
  [
    'among others outside any item',
    null,
    `${meta('og:type', 'product')}<meta itemprop="priceCurrency" content="USD"><b itemprop="price">84</b><b itemprop="price">60</b>`,
  ],
  ['that is itself crossed out', null, `${jsonLd(product(offer(120)))}<s>$120</s> $84`],
  [
    'of a wide range',
    null,
    jsonLd(product({ '@type': 'AggregateOffer', lowPrice: 45, highPrice: 890, priceCurrency: 'USD' })),
  ],
  [
    'that is crossed out, and repeated for screen readers',
    null,
    `${jsonLd(product(offer(120)))}<span class="sr-only">$120</span><s>$120</s><b>$84</b>`,
  ],
  [
    'that is crossed out, and named as the former one',
    null,
    `${jsonLd(product(offer(120)))}<s>$120</s><b>$84</b><p>Was $120</p><button>120</button>`,
  ],
  [
    "with a theme's spare crossed-out copy",
    8400,
    `${jsonLd(product(offer(84)))}<h1>Silk Slip Dress</h1><p>$<!-- -->84.00&nbsp;USD</p><s>$84.00 USD</s>`,
  ],
  [
    'with a hidden crossed-out copy',
    8400,
    `${jsonLd(product(offer(84)))}<p class="is-hidden"><s>$84</s></p>`,
  ],
  [
    'that is crossed out in a part that a script will show',
    null,
    `${jsonLd(product(offer(120)))}<div hidden><s>$120</s><b>$84</b></div>`,
  ],
  ['of most sizes, with one far dearer', 9500, jsonLd(product([offer(95), offer(310), offer(95)]))],
  ['of two far apart', null, jsonLd(product([offer(95), offer(310)]))],
  ['of two far apart, which Open Graph settles', 9500, jsonLd(product([offer(95), offer(310)])) + tagged(95)],
  [
    "in the page's own currency",
    8400,
    jsonLd(product([offer(70, { priceCurrency: 'GBP' }), offer(84)])) + tagged(84),
  ],
  ['after a trailing comma', 8400, jsonLd(product([offer(84)])).replace('}]', '},\n]')],
  ['with no currency', null, jsonLd(product({ price: '$890' }))],
  ['that reads two ways', null, jsonLd(product(offer('1.290')))],
  ['of zero', null, jsonLd(product(offer(0)))],
]) {
  test(`a price ${what} is ${expected ?? 'left out'}`, async () => {
    const { product } = await read(page(HEAD, body), link);
    assert.deepEqual(product.price, expected && { minor: expected, currency: 'USD' });
  });
}

const script = (text) => `<script>${text}</script>`;
const flight = (text) => script(`self.__next_f.push([1,${JSON.stringify(text)}])`);
const SCRIPTED = JSON.stringify(product(offer(84), { description: 'A 40" hem, {lined \\' }));

for (const [where, body] of [
  ['as an object', script(`window.state = {"seo":${SCRIPTED}};`)],
  ['in a string', flight(`7:T4a2,${SCRIPTED}`)],
  ['in a string in a string', flight(`7:${JSON.stringify(['$', 'script', { __html: SCRIPTED }])}`)],
  ['with line breaks', flight(JSON.stringify(JSON.parse(SCRIPTED), null, 2))],
  ['cut in two', flight(SCRIPTED.slice(0, 30)) + flight(SCRIPTED.slice(30))],
  ['after a related one', flight(JSON.stringify(related)) + flight(SCRIPTED)],
  ['while the markup has only its reviews', jsonLd(product(null)) + flight(SCRIPTED)],
]) {
  test(`a product that a script holds ${where} is read`, async () => {
    const { title, price } = (await read(page(HEAD, body))).product;
    assert.deepEqual([title, price.minor], ['Silk Slip Dress', 8400]);
  });
}

const colours = (red, white) => ({
  ...product(null, { image: '/brand.jpg' }),
  '@type': 'ProductGroup',
  hasVariant: [
    product(offer(60, white.offer), { image: '/brand.jpg', ...white.variant }),
    product(offer(70, red.offer), { image: '/dress.jpg', ...red.variant }),
  ],
});

for (const [how, query, red, white] of [
  [
    'one parameter of several',
    '?country=US&v=2',
    { offer: { url: '?v=2&c=USD' } },
    { offer: { url: '?v=1&c=USD' } },
  ],
  [
    'its id',
    '?v=2',
    { variant: { '@id': '/p/slip?v=2#variant' } },
    { variant: { '@id': '/p/slip?v=1#variant' } },
  ],
  ['its stock number', '?pid=R2', { variant: { sku: 'R2' } }, { variant: { sku: 'W1' } }],
  ['a page of its own', '', { offer: { url: LINK } }, { offer: { url: `${LINK}-white` } }],
]) {
  test(`the colour that a link names by ${how} gives the picture and the price`, async () => {
    const { photo, product } = await read(page(TITLE, jsonLd(colours(red, white))), LINK + query);
    assert.deepEqual([photo.width, product.price.minor], [WIDTHS.dress, 7000]);
  });
}

test("the page's breadcrumbs file a product that has no category", async () => {
  const itemListElement = ['Home', 'Women', 'Dresses', 'Silk Slip Dress'].map((name) => ({ item: { name } }));
  const body = jsonLd([{ '@type': 'BreadcrumbList', itemListElement }, product(null)]);
  assert.equal((await read(page(HEAD, body))).product.filing, 'Women > Dresses');
});

test("a marketplace's emblem is passed over for the picture that has the page's name", async () => {
  const head = `${meta('og:title', 'Brand')}${ogImage('/brand.jpg')}`;
  const body = `<title>Silk Slip Dress, Red at Brand Clothing store</title><h1>Keyboard help</h1><h1>Silk Slip Dress</h1>`;
  const { photo, product } = await read(page(head, `${body}<img alt="Silk Slip Dress" src="/dress.jpg">`));
  assert.deepEqual([photo.width, product.title, product.price], [WIDTHS.dress, 'Silk Slip Dress', null]);
  await assert.rejects(read(page(head, body)), { code: 'unreadable_url' });
});

describe("small forms of real shops' pages", { skip: needsData }, () => {
  const files = ['skirt', 'tee', 'bomber', 'polo', 'shirt-red'].map((name) => `pictures/${name}.jpg`);
  const others = [
    'pictures/skirt-small.jpg',
    'pictures/shirt-white.jpg',
    'images/share-icons/preview/bigshop.png',
  ];
  const served = (paths, name) =>
    paths.map((path) => [`https://shop.example/${path}`, pictures[`https://shop.example/${name}.jpg`]]);
  async function readCase(name, query = '', edit = (html) => html) {
    const html = edit(await readFile(dataPath('cases', `page-${name}.html`), 'utf8'));
    const answers = [
      ...served(files, 'dress'),
      ...served(others, 'brand'),
      [LINK + query, file(html, 'text/html')],
    ];
    web.serve(Object.fromEntries(answers));
    return readLink(web.fetch, LINK + query, new AbortController().signal);
  }

  for (const [name, query, title, minor, currency] of [
    ['emblem-as-preview', '', 'Example Goods Pleated Midi Skirt'],
    ['product-in-script', '', 'Waffle Polo', 4800, 'USD'],
    ['hidden-crossed-out', '', 'Jersey Tee', 1799, 'EUR'],
    ['variant-colour', '?variant=12', 'Linen Shirt', 7000, 'USD'],
    ['variant-colour', '?variant=12&country=US', 'Linen Shirt', 7000, 'USD'],
    ['one-dear-size', '', 'Satin Bomber Jacket', 9500, 'USD'],
  ]) {
    test(name + query, async () => {
      const { photo, product } = await readCase(name, query);
      assert.deepEqual(
        [photo.width, product.title, product.price],
        [WIDTHS.dress, title, minor ? { minor, currency } : null],
      );
    });
  }

  test('an emblem alone is unreadable', () =>
    assert.rejects(
      readCase('emblem-as-preview', '', (html) => html.replace(/<img[^>]*>/, '')),
      { code: 'unreadable_url' },
    ));
});

test('a list of products and an article are not the page of one', async () => {
  const head = `<title>New in</title>${ogImage('/dress.jpg')}`;
  for (const body of [
    item('Scarf', priced(45)) + item('Coat', priced(90)),
    jsonLd({ '@type': 'ItemList', itemListElement: [related] }),
    meta('og:type', 'article') + jsonLd(related),
    flight(JSON.stringify(related)),
  ]) {
    assert.equal((await read(page(head, body))).product, undefined);
  }
});

test("the name and brand are plain text, in the page's own encoding", async () => {
  const markup = jsonLd(product(null, { name: 'Robe <b>été</b> &amp; soie', brand: { name: 'Chloé' } }));
  const html = Buffer.from(`<meta charset="windows-1252">${HEAD}${markup}`, 'latin1');
  assert.deepEqual((await read(file(html, 'text/html'))).product, {
    title: 'Robe été & soie',
    brand: 'Chloé',
    filing: '',
    price: null,
  });
});

test('markup of any shape leaves the picture readable', async () => {
  const key = fc.constantFrom(
    'name',
    'offers',
    'price',
    'priceCurrency',
    'url',
    'image',
    'hasVariant',
    'brand',
    '@graph',
  );
  const { value } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 4 },
      fc.jsonValue({ maxDepth: 0 }),
      fc.array(tie('value'), { maxLength: 3 }),
      fc.dictionary(key, tie('value')),
    ),
  }));
  const odd = '<i itemscope itemprop="__proto__ constructor @type"><i itemprop="@type toString">x</i></i>';
  await fc.assert(
    fc.asyncProperty(fc.dictionary(key, value), async (thing) => {
      const { photo } = await read(page(HEAD, jsonLd({ ...thing, '@type': 'Product' }) + odd));
      assert.equal(photo.width, WIDTHS.dress);
    }),
    { seed: 18, numRuns: 40 },
  );
});
