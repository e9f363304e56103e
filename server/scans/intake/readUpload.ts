import type {} from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { PHOTO_LONG_EDGE, PHOTO_MAX_BYTES } from '../../../core/limits.ts';
import { messageOf, Refusal } from '../../errors.ts';

const LIMITS = { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 8, fieldSize: 1024, parts: 9 };

const photoTooLarge = (): Refusal =>
  new Refusal(
    'photo_too_large',
    `This photo is over ${PHOTO_MAX_BYTES / 2 ** 20} MB. Save it as a JPEG of at most ${PHOTO_LONG_EDGE} pixels a side.`,
  );

/** The parts of a multipart body by name, in any order, with the file as a Buffer. */
export async function readUpload(request: FastifyRequest): Promise<Record<string, unknown>> {
  const parts = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits: LIMITS })) {
      parts.set(part.fieldname, part.type === 'file' ? await readFile(part.file) : part.value);
    }
  } catch (error) {
    // The rest is read and dropped, since many clients look for a reply only once they have sent it all.
    request.raw.unpipe().resume();
    if (error instanceof Refusal) throw error;
    throw new Refusal(
      'bad_request',
      `body: Send one photo as the multipart field image (${messageOf(error)})`,
    );
  }
  return Object.fromEntries(parts);
}

/** The plugin's `toBuffer` can return an oversize file cut to the limit. */
async function readFile(file: AsyncIterable<Buffer> & { truncated: boolean }): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of file) {
    if (file.truncated) break;
    chunks.push(chunk);
  }
  if (file.truncated) throw photoTooLarge();
  return Buffer.concat(chunks);
}
