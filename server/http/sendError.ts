import type { Socket } from 'node:net';
import type { FastifyReply } from 'fastify';
import { ERROR_STATUS, type ErrorBody } from '../../core/api/errors.ts';
import { messageOf } from '../errors.ts';
import { asRefusal } from './asRefusal.ts';

const OUTAGE_RETRY_SECONDS = 5;

export function sendError(reply: FastifyReply, thrown: unknown, now: Date): FastifyReply {
  const { code, message, retryAt, cause } = asRefusal(thrown);
  const status = ERROR_STATUS[code];

  // Never the error itself: a database error carries its query's values, which can be tokens.
  if (status === 500) reply.log.error({ stack: (cause as Error | undefined)?.stack }, messageOf(cause));
  else if (status === 503 && cause) reply.log.warn(messageOf(cause));

  if (retryAt) reply.header('retry-after', Math.max(1, Math.ceil((+retryAt - +now) / 1000)));
  else if (status === 503) reply.header('retry-after', OUTAGE_RETRY_SECONDS);
  if (status === 401) reply.header('www-authenticate', 'Bearer');

  const body: ErrorBody = { code, message, resetAt: retryAt?.toISOString() };
  return reply.code(status).type('application/json').header('cache-control', 'no-store').send(body);
}

/** For bytes that never became a request: broken HTTP, oversized headers or an upload that stalled. */
export function sendClientError(error: NodeJS.ErrnoException, socket: Socket): void {
  if (socket.writable) {
    const body: ErrorBody = {
      code: 'bad_request',
      message: `The request could not be read (${error.code}).`,
    };
    socket.write(
      `HTTP/1.1 400 Bad Request\r\nContent-Type: application/json\r\nConnection: close\r\n\r\n${JSON.stringify(body)}`,
    );
  }
  socket.destroy();
}
