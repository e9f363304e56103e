import { randomInt, randomUUID } from 'node:crypto';
import type { PagedList } from '../../core/api/common.ts';
import type { Scan } from '../../core/api/scans.ts';

const REPLY_WAIT_MS = 30_000;

/** One shopper's phone. Each request goes to any of the servers, as behind a load balancer. */
export class ApiClient {
  readonly #urls: readonly string[];
  readonly #token: string;

  constructor(urls: readonly string[], sessionToken: string) {
    this.#urls = urls;
    this.#token = sessionToken;
  }

  send(method: string, path: string, body?: FormData | object): Promise<Response> {
    const isJson = body !== undefined && !(body instanceof FormData);
    return fetch(this.#urls[randomInt(this.#urls.length)] + path, {
      method,
      headers: {
        authorization: `Bearer ${this.#token}`,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
      signal: AbortSignal.timeout(REPLY_WAIT_MS),
    });
  }

  /** Throws unless the reply is a success. */
  async json<T>(method: string, path: string, body?: object): Promise<T> {
    const reply = await this.send(method, path, body);
    if (!reply.ok) throw new Error(`${method} ${path}: ${reply.status} ${await reply.text()}`);
    return (await reply.json()) as T;
  }

  async all<T>(path: string): Promise<T[]> {
    const items: T[] = [];
    for (let query = ''; ;) {
      const page = await this.json<PagedList<T>>('GET', path + query);
      items.push(...page.items);
      if (page.nextCursor === null) return items;
      query = `?cursor=${page.nextCursor}`;
    }
  }

  /** `id` is the scan's, if the reply is a success. */
  async upload(jpeg: Buffer): Promise<{ id: string; reply: Response }> {
    const [id, form] = [randomUUID(), new FormData()];
    form.set('id', id);
    form.set('image', new Blob([new Uint8Array(jpeg)], { type: 'image/jpeg' }), 'photo.jpg');
    const reply = await this.send('POST', '/scans', form);
    await reply.arrayBuffer();
    return { id, reply };
  }

  async untilEnded(id: string): Promise<Scan> {
    for (let query = ''; ;) {
      const scan = await this.json<Scan>('GET', `/scans/${id}${query}`);
      if (scan.status !== 'pending' && scan.status !== 'analysing') return scan;
      query = `?after=${scan.revision}&wait=20`;
    }
  }
}
