import * as z from 'zod';
import { Refusal } from '../errors.ts';
import type { App } from '../http/App.ts';
import type { Services } from '../services.ts';
import { productPictureBlob } from './productPicture.ts';

export function catalogueRoutes(app: App, { blobs }: Pick<Services, 'blobs'>): void {
  app.get(
    '/images/:key.jpg',
    {
      // One result shows over a hundred pictures, so they are not counted against a caller's rate.
      config: { public: true, rateLimit: false },
      schema: { summary: "A product's picture", params: z.object({ key: z.string() }) },
    },
    async ({ params: { key } }, reply) => {
      const jpeg = /^[\w-]+$/.test(key) ? await blobs.get(productPictureBlob(key)) : null;
      if (!jpeg) throw new Refusal('not_found', 'There is no such picture.');
      // The key is a hash of the bytes.
      return reply
        .type('image/jpeg')
        .header('cache-control', 'public, max-age=31536000, immutable')
        .send(jpeg);
    },
  );
}
