import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorSchema } from '../../core/api/errors.ts';
import type { App } from './App.ts';

/** Describes every route that is added after this call. */
export async function publishOpenApi(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Outfit Shopping Finder', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: ({ schema = {}, ...rest }) =>
      jsonSchemaTransform({
        ...rest,
        schema: {
          ...schema,
          ...(rest.route.config?.public && { security: [] }),
          response: { ...(schema.response as object), default: errorSchema },
        },
      }),
  });
  app.get('/openapi.json', { config: { public: true }, schema: { summary: 'This document' } }, async () =>
    app.swagger(),
  );
}
