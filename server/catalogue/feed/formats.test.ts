import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loopbackServer } from '../../testing/loopbackServer.ts';
import { dataPath, needsData } from '../../testing/sharedData.ts';
import { read, readSource, row, table } from '../testing/feeds.ts';

const SHOP = { site: 'https://shop.example', currency: 'USD' };
const [LINK, IMAGE] = ['https://shop.example/products/wrap', 'https://shop.example/wrap.jpg'];

const rakutenLine = Object.assign(Array(38).fill(''), {
  0: 'w1',
  1: 'Wrap',
  3: 'Apparel & Accessories',
  4: 'Clothing~~Dresses',
  5: LINK,
  6: IMAGE,
  12: '32.00',
  13: '40.00',
  22: 'in-stock',
  24: '60',
  25: 'USD',
  30: 'M',
  32: 'Red',
  33: 'Female',
  35: 'Adult',
}).join('|');
const RAKUTEN = `HDR|1237|Shop|09/03/2026 00:02:32\n${rakutenLine}\nTRL|1\n`;

// Each is one dress for women in size M, reduced from $40 to $32.
for (const [form, content] of Object.entries({
  Impact: table([
    {
      'Unique Merchant SKU': 'w1',
      'Product Name': 'Wrap',
      'Product URL': LINK,
      'Image URL': IMAGE,
      'Current Price': '32.00',
      'Original Price': '40.00',
      'Stock Availability': 'InStock',
      Category: 'Dresses',
      'Parent SKU': 'w',
      Gender: 'Female',
      Size: 'M',
    },
  ]),
  "Rakuten's text": RAKUTEN,
  "Rakuten's XML": `<merchandiser><header><merchantId>1237</merchantId></header>
    <product product_id="w1" name="Wrap" sku_number="9"><category><primary>Women</primary><secondary>Clothing~~Dresses</secondary></category>
    <URL><product>${LINK}</product><productImage>${IMAGE}</productImage></URL><price currency="USD"><sale>32.00</sale><retail>40.00</retail></price>
    <shipping><cost currency="EUR"><amount>4.00</amount></cost><availability>in-stock</availability></shipping>
    <attributeClass class_id="60"><Size>M</Size></attributeClass></product><trailer><numberOfProducts>1</numberOfProducts></trailer></merchandiser>`,
  "Tradedoubler's table": table(
    [
      {
        name: 'Wrap',
        productUrl: LINK,
        imageUrl: IMAGE,
        price: '32.00',
        previousPrice: '40.00',
        TDProductId: 'w1',
        inStock: '14',
        MerchantCategoryName: 'Dresses',
        fields: 'gender:female;size:M',
      },
    ],
    '|',
  ),
  "Tradedoubler's XML": `<products><product><TDProductId>w1</TDProductId><name>Wrap Dress for Women</name><productUrl>${LINK}</productUrl>
    <imageUrl>${IMAGE}</imageUrl><price>32.00</price><previousPrice>40.00</previousPrice><size>M</size></product></products>`,
  "Tradedoubler's JSON": JSON.stringify({
    productHeader: { totalHits: 1 },
    products: [
      {
        name: 'Wrap',
        productImage: { url: IMAGE },
        categories: [{ name: 'Women > Dresses' }],
        fields: [
          { name: 'size', value: 'M' },
          { name: 'previousPrice', value: '40.00' },
        ],
        offers: [
          {
            sourceProductId: 'w1',
            productUrl: LINK,
            priceHistory: [
              { date: 1, price: { value: '45.00', currency: 'USD' } },
              { date: 2, price: { value: '32.00', currency: 'USD' } },
            ],
          },
        ],
      },
    ],
  }),
  "Meta's template": `# Required | A unique ID,# Required | A title,# Required,# Required,# Required\n${table(
    [
      row('w1', {
        title: 'Wrap',
        link: LINK,
        image_link: IMAGE,
        price: '40.00 USD',
        sale_price: '32.00 USD',
        availability: 'available for order',
        fb_product_category: 'clothing > dresses',
        gender: 'female',
        size: 'M',
        status: 'active',
      }),
      row('w2', { status: 'archived' }),
    ],
    ',',
  )}`,
  "Shopify's export": `Handle,Title,Type,Tags,Option1 Name,Option1 Value,Variant SKU,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,Variant Compare At Price,Image Src,Status
wrap,Wrap,Dresses,women,Size,S,w0,shopify,0,20.00,,${IMAGE},active
wrap,,,,,M,w1,shopify,3,32.00,40.00,https://shop.example/back.jpg,
wrap,,,,,,,,,,,https://shop.example/side.jpg,
next,Next Dress,,,Size,S,,,,20.00,,${IMAGE},draft\n`,
  "Shopify's newer template": `Title,URL handle,Product category,Google Shopping / Gender,SKU,Option1 name,Option1 value,Price,Compare-at price,Product image URL
Wrap,wrap,Apparel & Accessories > Clothing > Dresses,female,w1,Taille,M,32.00,40.00,${IMAGE}\n`,
  "Shopify's JSON with a count as text": JSON.stringify([
    {
      id: 1,
      title: 'Wrap Dress',
      handle: 'wrap',
      tags: 'women',
      options: [{ name: 'Size' }],
      images: [{ src: IMAGE }],
      variants: [
        {
          id: 'w1',
          option1: 'M',
          price: '32.00',
          compare_at_price: '40.00',
          inventory_management: 'shopify',
          inventory_quantity: '4',
        },
      ],
    },
  ]),
})) {
  test(`reads ${form}`, async () => {
    const { offers, skipped } = await read(content, SHOP);
    assert.deepEqual(
      offers.map((o) => [
        o.sku,
        o.category,
        o.department,
        o.size.label,
        o.regularPrice,
        o.salePrice,
        o.currency,
        o.link.split('?')[0],
        o.image,
      ]),
      [['w1', 'dress', 'women', 'M', 4000, 3200, 'USD', LINK, IMAGE]],
    );
    assert.deepEqual(
      skipped.filter(({ reason }) => reason !== 'sold out'),
      [],
    );
  });
}

test("Rakuten's text is refused without its closing line", () =>
  assert.rejects(read(RAKUTEN.replace('TRL|1\n', '')), /cut off.*TRL/));

test("the networks' sample files", { skip: needsData }, async () => {
  const files = ['impact.csv', 'tradedoubler.csv', 'shopify-admin-export.csv'];
  const feeds = await Promise.all(
    files.map((file) => readSource({ ...SHOP, source: dataPath('cases', file) })),
  );
  assert.deepEqual(
    feeds.flatMap(({ offers }) => offers.map(({ category, regularPrice }) => [category, regularPrice])),
    [
      ['bottom', 3200],
      ['bottom', 3200],
      ['top', 4800],
    ],
  );
});

test('sizes that only the titles tell apart are one product', async () => {
  const sized = (size) => row(size, { title: `Camiseta Faro - Talla ${size}`, image_link: IMAGE });
  const { offers } = await read(table([sized('S'), sized('M')]));
  assert.deepEqual(
    offers.map(({ title }) => title),
    ['Camiseta Faro'],
  );
});

test('any other table is read through its mapped columns, and a refusal lists them', async () => {
  const content = `Frühjahr 2027\nNr;Produktname;Adresse;Bild;Preis (€);Größe\n7;Sommerkleid;${LINK};${IMAGE};39,90;M\n`;
  const columns = {
    id: 'Nr',
    title: 'Produktname',
    link: 'Adresse',
    image_link: 'Bild',
    price: 'Preis (€)',
    size: 'größe',
  };
  const { offers } = await read(content, { columns, currency: 'EUR' });
  assert.deepEqual(
    offers.map(({ sku, title, regularPrice, size }) => [sku, title, regularPrice, size.label]),
    [['7', 'Sommerkleid', 3990, 'M']],
  );

  const found = 'Its columns are: Nr, Produktname, Adresse, Bild, Preis \\(€\\), Größe';
  await assert.rejects(read(content), new RegExp(`for id, title, link, image_link, price\\. ${found}`));
  await assert.rejects(
    read(content, { columns: { ...columns, title: 'Titel' } }),
    new RegExp(`for "Titel"\\. ${found}`),
  );
});

test("a token goes to the feed's host, also on a redirect within it, and to no other", async (t) => {
  const seen = [];
  const store = await loopbackServer((request, response) => {
    seen.push(request.headers['x-token']);
    response.end(table([row('a')]));
  });
  const network = await loopbackServer(({ url, headers }, response) => {
    if (headers['x-token'] !== 's3cret') response.writeHead(401).end();
    else response.writeHead(302, { location: url === '/feed' ? '/latest' : `${store.url}/file` }).end();
  });
  t.after(() => Promise.all([store.close(), network.close()]));
  const readWith = (headers) =>
    readSource({ source: `${network.url}/feed`, headers }, [network.host, store.host]);

  assert.equal((await readWith({ 'x-token': 's3cret' })).offers.length, 1);
  assert.deepEqual(seen, [undefined]);
  await assert.rejects(readWith(), /answered 401.*--header/);
});

test("Tradedoubler's nested XML is refused with the advice to ask for JSON", async () => {
  const offers =
    '<offers><offer id="1"><priceHistory><ns2:price currency="EUR">32.00</ns2:price></priceHistory></offer></offers>';
  for (const tag of ['product', 'ns3:product']) {
    const xml = `<result><products><${tag}><ns2:name>Wrap Dress</ns2:name>${offers}</${tag}></products></result>`;
    await assert.rejects(read(xml), /Tradedoubler.*Ask for JSON/);
  }
});

test('an address that answers 202 is asked again, but not for ever', async (t) => {
  const server = await loopbackServer((request, response) => {
    if (request.url === '/never') response.writeHead(202, { 'retry-after': '3600' }).end();
    else if (server.requests.length === 1) response.writeHead(202).end('Building');
    else response.end(table([row('a')]));
  });
  t.after(server.close);
  const readAt = (path) => readSource({ source: server.url + path }, [server.host]);
  assert.equal((await readAt('/feed')).offers.length, 1);
  await assert.rejects(readAt('/never'), /still building/);
});

test('a reply that is shorter than its stated length is refused', async (t) => {
  const whole = table([row('a', { price: '129.00' })]);
  const server = await loopbackServer(({ socket }) =>
    socket.end(
      `HTTP/1.1 200 OK\r\nconnection: close\r\ncontent-length: ${whole.length}\r\n\r\n${whole.slice(0, -5)}`,
    ),
  );
  t.after(server.close);
  await assert.rejects(readSource({ ...SHOP, source: server.url }, [server.host]), /connection/);
});
