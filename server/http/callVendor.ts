import { messageOf } from '../errors.ts';
import { unavailable } from './asRefusal.ts';

const TIMEOUT_MS = 8000;

/**
 * One call to Apple or RevenueCat. Whatever goes wrong, in `read` too, becomes our 503: their 401 or 429
 * must never reach the app as ours.
 */
export async function callVendor<T>(
  service: string,
  url: string,
  request: RequestInit,
  read: (status: number, body: string) => T,
): Promise<T> {
  try {
    const response = await fetch(url, { ...request, signal: AbortSignal.timeout(TIMEOUT_MS) });
    return read(response.status, await response.text());
  } catch (error) {
    // A parser's message quotes the reply, which can hold a token.
    const reason = error instanceof SyntaxError ? 'the reply is not JSON' : messageOf(error);
    throw unavailable(new Error(`The call to ${service} failed: ${reason}`));
  }
}
