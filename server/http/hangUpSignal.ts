import type { FastifyReply } from 'fastify';
import { Refusal } from '../errors.ts';

/** Aborts when the client goes away before its reply. The reason is a refusal, so it is not logged as a fault. */
export function hangUpSignal({ raw }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  const abort = (): void => {
    if (!raw.writableEnded) controller.abort(new Refusal('bad_request', 'The client hung up.'));
  };
  if (raw.closed) abort();
  else raw.once('close', abort);
  return controller.signal;
}
