import { createReadStream } from 'node:fs';
import { loopbackServer, type LoopbackServer } from '../../server/testing/loopbackServer.ts';
import { dataPath } from '../../server/testing/sharedData.ts';

const POST = '<title>Beach day</title><meta property="og:image" content="/media/beach.jpg">';

const PRODUCT = `<title>Ribbed Knit Sweater | Maison Lune</title><script type="application/ld+json">${JSON.stringify(
  {
    '@type': 'Product',
    name: 'Ribbed Knit Sweater',
    brand: { name: 'Maison Lune' },
    image: '/media/beach.jpg',
    offers: { price: '890.00', priceCurrency: 'USD' },
  },
)}</script>`;

/** A site on loopback: `/p/beach` is a public post, `/shop/sweater` sells its top, and any other page has no picture. */
export const startPostSite = (): Promise<LoopbackServer> =>
  loopbackServer(({ url = '' }, response) => {
    if (url === '/media/beach.jpg') {
      createReadStream(dataPath('looks/beach.jpg')).pipe(response.setHeader('content-type', 'image/jpeg'));
    } else {
      const page =
        url === '/shop/sweater' ? PRODUCT : url.startsWith('/p/beach') ? POST : '<title>Private</title>';
      response.setHeader('content-type', 'text/html').end(page);
    }
  });
