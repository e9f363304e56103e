import { idParamsSchema, idSchema, pagedListOf, pageQuerySchema } from '../../core/api/common.ts';
import {
  collectionChangeSchema,
  collectionSchema,
  entrySchema,
  newCollectionSchema,
  newEntrySchema,
} from '../../core/api/saved.ts';
import { NO_CONTENT, type App } from '../http/App.ts';
import type { Services } from '../services.ts';
import {
  changeCollection,
  createCollection,
  deleteCollection,
  listCollections,
  readCollection,
} from './collections.ts';
import { addEntry, listEntries, removeEntry } from './entries.ts';
import { prepareSnapshot } from './snapshots.ts';

export function collectionRoutes(app: App, services: Services): void {
  const [params, querystring] = [idParamsSchema, pageQuerySchema];

  app.get(
    '/collections',
    {
      schema: { summary: 'List collections', querystring, response: { 200: pagedListOf(collectionSchema) } },
    },
    ({ userId, query }) => listCollections(services, userId, query),
  );

  app.post(
    '/collections',
    {
      schema: {
        summary: 'Create a collection',
        body: newCollectionSchema,
        response: { 201: collectionSchema },
      },
    },
    async ({ userId, body }, reply) => reply.code(201).send(await createCollection(services, userId, body)),
  );

  app.get(
    '/collections/:id',
    { schema: { summary: 'Read a collection', params, response: { 200: collectionSchema } } },
    ({ userId, params }) => readCollection(services, userId, params.id),
  );

  app.patch(
    '/collections/:id',
    {
      schema: {
        summary: 'Rename or describe a collection',
        params,
        body: collectionChangeSchema,
        response: { 200: collectionSchema },
      },
    },
    ({ userId, params, body }) => changeCollection(services, userId, params.id, body),
  );

  app.delete(
    '/collections/:id',
    { schema: { summary: 'Delete a collection and its entries', params, response: NO_CONTENT } },
    async ({ userId, params }, reply) => {
      await deleteCollection(services, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/collections/:id/entries',
    {
      schema: {
        summary: "List a collection's entries",
        params,
        querystring,
        response: { 200: pagedListOf(entrySchema) },
      },
    },
    ({ userId, params, query }) => listEntries(services, { userId, collectionId: params.id }, query),
  );

  app.post(
    '/collections/:id/entries',
    {
      schema: {
        summary: 'Add a product or a scan',
        params,
        body: newEntrySchema,
        response: { 201: entrySchema },
      },
      preHandler: ({ userId, body }) => prepareSnapshot(services, userId, body.refId),
    },
    async ({ userId, params, body }, reply) =>
      reply.code(201).send(await addEntry(services, { userId, collectionId: params.id }, body)),
  );

  app.delete(
    '/collections/:id/entries/:entryId',
    {
      schema: {
        summary: 'Remove an entry, by its id or its refId',
        params: params.extend({ entryId: idSchema }),
        response: NO_CONTENT,
      },
    },
    async ({ userId, params }, reply) => {
      await removeEntry(services, { userId, collectionId: params.id }, params.entryId);
      return reply.code(204).send();
    },
  );
}
