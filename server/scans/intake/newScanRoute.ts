import multipart from '@fastify/multipart';
import type { SwaggerTransform } from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { errorSchema } from '../../../core/api/errors.ts';
import { linkScanSchema, photoScanFieldsSchema, scanCreatedSchema } from '../../../core/api/scans.ts';
import { Refusal } from '../../errors.ts';
import type { App } from '../../http/App.ts';
import type { ScanIntake, ScanRequest } from './createScanIntake.ts';
import { hangUpSignal } from '../../http/hangUpSignal.ts';
import { readUpload } from './readUpload.ts';

/** Bad photos and unreadable links cost no scan, so only this bounds the work that they cause. */
const NEW_SCAN_RATE = { max: 120, timeWindow: '1 minute' };

const photoScanSchema = photoScanFieldsSchema.extend({
  image: z
    .instanceof(Buffer, { error: 'Send the photo as a file in this field' })
    .meta({ type: 'string', format: 'binary' }),
});

const eitherBody = (express: (schema: z.ZodType) => unknown): object => ({
  content: {
    'multipart/form-data': { schema: express(photoScanSchema) },
    'application/json': { schema: express(linkScanSchema) },
  },
});

/** Fastify validates a body by its media type, but the zod provider cannot describe such a body. */
const swaggerTransform: SwaggerTransform = ({ schema: { summary }, ...route }) => {
  const response = { 200: scanCreatedSchema, default: errorSchema };
  const { schema, url } = jsonSchemaTransform({ ...route, schema: { summary, response } });
  const body = eitherBody((given) => z.toJSONSchema(given, { io: 'input', unrepresentable: 'any' }));
  return { url, schema: { ...schema, body } };
};

export async function newScanRoute(app: App, takeScan: ScanIntake): Promise<void> {
  await app.register(multipart);
  app.post(
    '/scans',
    {
      config: { rateLimit: NEW_SCAN_RATE, swaggerTransform },
      schema: {
        summary: 'Scan a photo, or the picture behind a link',
        body: eitherBody((schema) => schema),
        response: { 200: scanCreatedSchema },
      },
      async preValidation(request) {
        if (request.isMultipart()) request.body = await readUpload(request);
        else if (!request.body) {
          throw new Refusal(
            'bad_request',
            'body: Send a photo as the multipart field image, or JSON with a url',
          );
        }
      },
    },
    async ({ userId, body }, reply) => ({
      scanId: await takeScan(userId, body as ScanRequest, hangUpSignal(reply)),
    }),
  );
}
