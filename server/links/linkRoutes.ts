import { linkPreviewSchema, linkSchema } from '../../core/api/scans.ts';
import type { App } from '../http/App.ts';
import { hangUpSignal } from '../http/hangUpSignal.ts';
import type { Services } from '../services.ts';
import { normalisePhoto } from '../vision/normalisePhoto.ts';
import { readLink } from './readLink.ts';

const PREVIEW_EDGE = 800;
const PREVIEW_RATE = { max: 20, timeWindow: '1 minute' };

export function linkRoutes(app: App, services: Pick<Services, 'fetch'>): void {
  app.post(
    '/links/preview',
    {
      config: { rateLimit: PREVIEW_RATE },
      schema: {
        summary: 'The picture that a scan of this link would use',
        body: linkSchema,
        response: { 200: linkPreviewSchema },
      },
    },
    async ({ userId, body }, reply) => {
      const { url, photo } = await readLink(services.fetch, body.url, hangUpSignal(reply), userId);
      const { jpeg, width, height } = await normalisePhoto(photo.jpeg, { longEdge: PREVIEW_EDGE, userId });
      return { url, image: `data:image/jpeg;base64,${jpeg.toString('base64')}`, width, height };
    },
  );
}
