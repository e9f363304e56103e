import type * as z from 'zod';
import { errorSchema } from '../../../core/api/errors';
import { SCAN_DEADLINE_MS } from '../../../core/limits';
import { config } from './config';
import { FailureError, failureOf, type Failure } from './failure';

export interface Connection {
  token(): string | null;
  isOnline(): boolean;
  /** Hears every refusal, so that 401, 402 and 403 are acted on whichever call met them. */
  onRefusal(failure: Failure): void;
}

export interface RequestOptions<T> {
  /** Left out where the server answers 201 or 204, and the body is of no use. */
  reply?: z.ZodType<T>;
  query?: Record<string, string | number | undefined>;
  body?: object;
  signal?: AbortSignal;
  /** Words for refusals, by code, that mean more here than they do elsewhere. */
  wording?: Record<string, string>;
}

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
export type Request = <T = void>(method: Method, path: string, options?: RequestOptions<T>) => Promise<T>;

function urlOf(path: string, query: RequestOptions<unknown>['query'] = {}): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return config.serverUrl + path + (pairs.length > 0 ? `?${pairs.join('&')}` : '');
}

function encode(body: object | undefined, token: string | null): RequestInit {
  const headers: Record<string, string> = token ? { Authorization: `Bearer ${token}` } : {};
  if (body === undefined || body instanceof FormData) return { headers, body };
  return { headers: { ...headers, 'Content-Type': 'application/json' }, body: JSON.stringify(body) };
}

/** Null for a body that is not ours, such as a proxy's error page or a hotel's sign-in page. */
function decode<T>(text: string, schema: z.ZodType<T>): T | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function refusalOf(status: number, text: string): Failure {
  const body = decode(text, errorSchema);
  if (body) return { ...failureOf(body.code, body.message), resetAt: body.resetAt };
  return failureOf(status === 401 ? 'unauthorized' : 'unavailable');
}

async function exchange(url: string, init: RequestInit, signal?: AbortSignal): Promise<[Response, string]> {
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  const timer = setTimeout(abort, SCAN_DEADLINE_MS);
  signal?.addEventListener('abort', abort);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    return [response, await response.text()];
  } catch (cause) {
    if (signal?.aborted) throw new FailureError('cancelled');
    throw new FailureError(controller.signal.aborted ? 'timeout' : 'unreachable', { cause });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
  }
}

/** The one way to the server. Whatever goes wrong is thrown as a FailureError. */
export const createRequest =
  (connection: Connection): Request =>
  async <T>(method: Method, path: string, options: RequestOptions<T> = {}) => {
    const { reply, query, body, signal, wording } = options;
    if (signal?.aborted) throw new FailureError('cancelled');
    if (!connection.isOnline()) throw new FailureError('offline');
    const token = connection.token();
    const [response, text] = await exchange(urlOf(path, query), { method, ...encode(body, token) }, signal);
    // A reply to someone who has since signed out must not reach the next user's screens.
    if (signal?.aborted || connection.token() !== token) throw new FailureError('cancelled');
    if (!response.ok) {
      const refusal = refusalOf(response.status, text);
      const failure = { ...refusal, message: wording?.[refusal.code] ?? refusal.message };
      connection.onRefusal(failure);
      throw new FailureError(failure);
    }
    // A Wi-Fi sign-in page answers everything with 200, so that status alone proves nothing.
    if (!reply && response.status !== 200) return undefined as T;
    const value = reply ? decode(text, reply) : null;
    if (value === null) throw new FailureError('unreachable');
    return value;
  };
