import { createReadStream } from 'node:fs';
import { loopbackServer, type LoopbackServer } from '../../server/testing/loopbackServer.ts';
import { dataPath } from '../../server/testing/sharedData.ts';

const POSTS: Record<string, string> = {
  '/p/beach': '<title>Beach day</title><meta property="og:image" content="/media/beach.jpg">',
  '/p/lighthouse': '<title>By the sea</title><meta property="og:image" content="/media/lighthouse.jpg">',
};

const productPage = (name: string): string =>
  `<title>${name} | Maison Lune</title><script type="application/ld+json">${JSON.stringify({
    '@type': 'Product',
    name,
    brand: { name: 'Maison Lune' },
    image: '/media/beach.jpg',
    offers: { price: '890.00', priceCurrency: 'USD' },
  })}</script>`;

/** Both show the beach photo. One sells its top, and the other does not say which piece. */
const PRODUCTS: Record<string, string> = {
  '/shop/sweater': productPage('Ribbed Knit Sweater'),
  '/shop/edit': productPage('The Amalfi'),
};

/** A site on loopback: `/p/…` are public posts, `/shop/…` are products, and any other page has no picture. */
export const startPostSite = (): Promise<LoopbackServer> =>
  loopbackServer(({ url = '' }, response) => {
    const [, photo] = /^\/media\/(beach|lighthouse)\.jpg$/.exec(url) ?? [];
    if (photo) {
      createReadStream(dataPath(`looks/${photo}.jpg`)).pipe(response.setHeader('content-type', 'image/jpeg'));
    } else {
      const page = PRODUCTS[url] ?? POSTS[url.split('?')[0]!] ?? '<title>Private</title>';
      response.setHeader('content-type', 'text/html').end(page);
    }
  });
