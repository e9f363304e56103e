import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { messageOf } from '../../errors.ts';
import type { VisionOptions } from '../types.ts';
import { ensureFile } from './ensureFile.ts';
import type { ModelFile } from './modelFiles.ts';

export type ModelStore = Pick<VisionOptions, 'modelsDir' | 'hubUrl' | 'onProgress'>;

async function* fetchSpan(url: string, [start, end]: [number, number]): AsyncGenerator<Uint8Array> {
  const response = await fetch(url, { headers: { range: `bytes=${start}-${end - 1}` } });
  if (!response.ok || !response.body) throw new Error(`the hub answered ${response.status}`);
  // A mirror may ignore the range and send the whole file.
  let position = response.status === 206 ? start : 0;
  for await (const chunk of response.body) {
    yield chunk.subarray(Math.max(0, start - position), end - position);
    position += chunk.length;
    if (position >= end) return;
  }
}

async function* checkedBytes(
  url: string,
  file: ModelFile,
  onProgress: ModelStore['onProgress'],
): AsyncGenerator<Uint8Array> {
  const total = file.spans.reduce((sum, [start, end]) => sum + end - start, 0);
  const hash = createHash('sha256');
  let received = 0;
  let reported = -1;
  for (const span of file.spans) {
    for await (const chunk of fetchSpan(url, span)) {
      hash.update(chunk);
      received += chunk.length;
      const percent = Math.floor((received / total) * 10) * 10;
      if (percent > reported)
        onProgress(`Downloading ${file.name} (${Math.ceil(total / 1e6)} MB): ${percent}%`);
      reported = percent;
      yield chunk;
    }
  }
  if (hash.digest('hex') !== file.sha256) throw new Error('its SHA-256 is not the expected one');
}

async function sha256Of(path: string): Promise<string> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path, { highWaterMark: 1 << 20 })) hash.update(chunk);
  return hash.digest('hex');
}

/** Returns the file's path in the models folder, downloading it first if it is not there or is damaged. */
export function downloadModelFile(file: ModelFile, store: ModelStore): Promise<string> {
  const url = `${store.hubUrl.replace(/\/$/, '')}/${file.path}`;
  async function download(draft: string): Promise<void> {
    try {
      await writeFile(draft, checkedBytes(url, file, store.onProgress), { flush: true });
    } catch (cause) {
      throw new Error(
        `Could not download ${url}: ${messageOf(cause)}. Try again, or set HF_ENDPOINT to a mirror of the hub.`,
        { cause },
      );
    }
  }
  return ensureFile(
    join(store.modelsDir, file.name),
    download,
    async (path) => (await sha256Of(path)) === file.sha256,
  );
}
