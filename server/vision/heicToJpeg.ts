import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import sharp, { type Sharp } from 'sharp';
import { siblingModule } from './siblingModule.ts';

/** The start of a JPEG's APP2 segment that holds a whole colour profile: part 1 of 1. */
const PROFILE_TAG = Buffer.from('ICC_PROFILE\0\x01\x01');
const MAX_SEGMENT_BYTES = 0xffff;

/** Prebuilt sharp has no HEVC. The WebAssembly decoder blocks for seconds, so it gets a thread of its own. */
async function decode(bytes: Buffer): Promise<Sharp> {
  // The decoder prints its complaints, which must not reach a command's output.
  const worker = new Worker(siblingModule(import.meta.url, 'heicWorker'), {
    workerData: bytes,
    execArgv: [],
    stdout: true,
    stderr: true,
  });
  try {
    const [{ width, height, data }] = await once(worker, 'message');
    return sharp(data, { raw: { width, height, channels: 4 } });
  } finally {
    await worker.terminate();
  }
}

/** sharp converts from a profile that a file holds, but cannot be told the profile of raw pixels. */
function withProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const length = 2 + PROFILE_TAG.length + profile.length;
  if (length > MAX_SEGMENT_BYTES) return jpeg;
  const marker = Buffer.of(0xff, 0xe2, length >> 8, length & 0xff);
  return Buffer.concat([jpeg.subarray(0, 2), marker, PROFILE_TAG, profile, jpeg.subarray(2)]);
}

/** A JPEG of full quality that keeps the picture's colour profile, which on an iPhone is Display P3. */
export async function heicToJpeg(
  bytes: Buffer,
  profile: Buffer | undefined,
  longEdge: number,
): Promise<Buffer> {
  const jpeg = await (
    await decode(bytes)
  )
    .flatten({ background: 'white' })
    .resize(longEdge, longEdge, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return profile ? withProfile(jpeg, profile) : jpeg;
}
