// A prepared graph ends with the checksum of all that comes before, written as ONNX's own `doc_string` field. So the
// file stays a valid model, and cannot part from its checksum.
import { createReadStream } from 'node:fs';
import { open, stat } from 'node:fs/promises';
import { text } from 'node:stream/consumers';
import { crc32 } from 'node:zlib';

/** The field's tag and length, and the start of its text. */
const OPENING = '\x32\x0ecrc32 ';
const sealOf = (checksum: number): string => OPENING + checksum.toString(16).padStart(8, '0');
const SEAL_BYTES = sealOf(0).length;

export const sealed = (model: Uint8Array): Uint8Array[] => [model, Buffer.from(sealOf(crc32(model)))];

async function ending(path: string): Promise<{ start: number; seal: string }> {
  const start = Math.max(0, (await stat(path)).size - SEAL_BYTES);
  return { start, seal: await text(createReadStream(path, { start })) };
}

/** Reads only the end, so it finds a file that is cut short, but not a damaged block. */
export const hasSeal = async (path: string): Promise<boolean> =>
  (await ending(path)).seal.startsWith(OPENING);

export async function isIntact(path: string): Promise<boolean> {
  const { start, seal } = await ending(path);
  if (start === 0) return false;
  let checksum = 0;
  // One buffer for all of it, since a stream's fresh ones take longer to come by than to read into.
  const chunk = Buffer.allocUnsafe(1 << 20);
  await using file = await open(path);
  for (let at = 0; at < start; at += chunk.length) {
    const { bytesRead } = await file.read(chunk, 0, Math.min(chunk.length, start - at), at);
    checksum = crc32(chunk.subarray(0, bytesRead), checksum);
  }
  return seal === sealOf(checksum);
}
