import { createReadStream } from 'node:fs';
import { loopbackServer, type LoopbackServer } from '../../server/testing/loopbackServer.ts';
import { dataPath } from '../../server/testing/sharedData.ts';

const POST = '<title>Beach day</title><meta property="og:image" content="/media/beach.jpg">';

/** A social site on loopback: `/p/beach` is a public post, and any other page has no picture. */
export const startPostSite = (): Promise<LoopbackServer> =>
  loopbackServer(({ url = '' }, response) => {
    if (url === '/media/beach.jpg') {
      createReadStream(dataPath('looks/beach.jpg')).pipe(response.setHeader('content-type', 'image/jpeg'));
    } else {
      response
        .setHeader('content-type', 'text/html')
        .end(url.startsWith('/p/beach') ? POST : '<title>Private</title>');
    }
  });
