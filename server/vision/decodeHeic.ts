import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { siblingModule } from './siblingModule.ts';

// A decode holds the whole picture in memory several times over.
const limit = pLimit(2);

/** Prebuilt sharp has no HEVC. The WebAssembly decoder blocks for seconds, so it gets a thread of its own. */
export const decodeHeic = (bytes: Buffer): Promise<Sharp> =>
  limit(async () => {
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
  });
