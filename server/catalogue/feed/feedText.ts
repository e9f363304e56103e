import { pipeline, type Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { DecodeStream } from 'encoding-sniffer';
import { cutOff, FeedError, feedTooLarge } from './FeedError.ts';
import { FEED_MAX_BYTES } from './limits.ts';

const GZIP = '1f8b';
const ZIP = '504b0304';

/** A pipeline's errors reach whoever reads its last stream. */
const leaveToReader = (): void => {};

/** Reads until `length` is reached, and returns those chunks with a stream that still starts at the beginning. */
export async function peek<Chunk extends { length: number }>(
  stream: AsyncIterable<Chunk>,
  length: number,
): Promise<{ head: Chunk[]; whole: AsyncIterable<Chunk> }> {
  const iterator = stream[Symbol.asyncIterator]();
  const head: Chunk[] = [];
  for (let seen = 0; seen < length;) {
    const next = await iterator.next();
    if (next.done) break;
    head.push(next.value);
    seen += next.value.length;
  }
  async function* whole(): AsyncGenerator<Chunk> {
    yield* head;
    yield* { [Symbol.asyncIterator]: () => iterator };
  }
  return { head, whole: whole() };
}

async function* capped(chunks: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let bytes = 0;
  for await (const chunk of chunks) {
    bytes += chunk.length;
    if (bytes > FEED_MAX_BYTES) throw feedTooLarge();
    yield chunk;
  }
}

export async function* feedText(bytes: Readable): AsyncGenerator<string> {
  const { head, whole } = await peek<Buffer>(bytes, ZIP.length / 2);
  const signature = Buffer.concat(head).toString('hex', 0, ZIP.length / 2);
  if (signature === ZIP) {
    throw new FeedError('This is a ZIP archive or a workbook. Unzip it, or save the sheet as CSV.');
  }
  const plain = signature.startsWith(GZIP) ? pipeline(whole, createGunzip(), leaveToReader) : whole;
  try {
    yield* pipeline(capped(plain), new DecodeStream({ defaultEncoding: 'utf-8' }), leaveToReader);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'Z_BUF_ERROR') throw cutOff('inside its gzip data');
    throw code === 'Z_DATA_ERROR' ? new FeedError("The feed's gzip data is damaged.") : error;
  }
}
