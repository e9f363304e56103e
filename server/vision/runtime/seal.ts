// A prepared graph ends with the checksum of all that comes before, written as ONNX's own `doc_string` field. So the
// file stays a valid model, and cannot part from its checksum.
import { closeSync, fstatSync, openSync, readSync } from 'node:fs';
import { crc32 } from 'node:zlib';

const DOC_STRING_TAG = 0x32;
const CHUNK_BYTES = 1 << 19;

function sealOf(checksum: number): Buffer {
  const text = `crc32 ${checksum.toString(16).padStart(8, '0')}`;
  return Buffer.concat([Buffer.of(DOC_STRING_TAG, text.length), Buffer.from(text)]);
}

export const sealed = (model: Uint8Array): Uint8Array[] => [model, sealOf(crc32(model))];

/** Runs at each start. Reading through one small buffer is several times as fast as a stream. */
export function isSealed(path: string): boolean {
  const file = openSync(path, 'r');
  try {
    const [chunk, seal] = [Buffer.allocUnsafe(CHUNK_BYTES), sealOf(0)];
    const end = fstatSync(file).size - seal.length;
    if (end < 0) return false;
    let checksum = 0;
    for (let at = 0; at < end; at += CHUNK_BYTES) {
      const length = readSync(file, chunk, 0, Math.min(CHUNK_BYTES, end - at), at);
      checksum = crc32(chunk.subarray(0, length), checksum);
    }
    readSync(file, seal, 0, seal.length, end);
    return seal.equals(sealOf(checksum));
  } finally {
    closeSync(file);
  }
}
