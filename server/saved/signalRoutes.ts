import { idParamsSchema } from '../../core/api/common.ts';
import { dismissalsSchema, newSignalSchema } from '../../core/api/products.ts';
import { NO_CONTENT, type App } from '../http/App.ts';
import type { Services } from '../services.ts';
import { listDismissals, logSignal, removeDismissals, removeSignal } from './signals.ts';

export function signalRoutes(app: App, services: Pick<Services, 'db' | 'now'>): void {
  const { db } = services;

  app.post(
    '/signals',
    {
      schema: {
        summary: 'Log a click, a save or a dismissal',
        body: newSignalSchema,
        response: { 201: idParamsSchema },
      },
    },
    async ({ userId, body }, reply) => reply.code(201).send(await logSignal(services, userId, body)),
  );

  app.delete(
    '/signals/:id',
    { schema: { summary: 'Take a signal back', params: idParamsSchema, response: NO_CONTENT } },
    async ({ userId, params }, reply) => {
      await removeSignal(db, userId, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/dismissals',
    { schema: { summary: 'List the hidden products', response: { 200: dismissalsSchema } } },
    ({ userId }) => listDismissals(db, userId),
  );

  app.delete(
    '/dismissals',
    { schema: { summary: 'Bring every hidden product back', response: NO_CONTENT } },
    async ({ userId }, reply) => {
      await removeDismissals(db, userId);
      return reply.code(204).send();
    },
  );
}
