// Tests show the models the same few photos hundreds of times. Loaded through NODE_OPTIONS, this lets the real model
// make each distinct pass once, and gives that output to every lane that asks for it again.
import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { InferenceSession } from 'onnxruntime-node';
import { ensureFile } from '../vision/runtime/ensureFile.ts';
import { hasSeal } from '../vision/runtime/seal.ts';

async function rememberPasses(): Promise<void> {
  const { InferenceSession: runtime, env } = await import('onnxruntime-node');
  const folder = resolve(import.meta.dirname, `../../node_modules/.cache/passes-${env.versions.common}`);
  const load = runtime.create.bind(runtime);

  async function create(path: string, options: InferenceSession.SessionOptions): Promise<unknown> {
    // Only a prepared model's name stands for its graph.
    if (!(await hasSeal(path))) return load(path, options);
    let session: InferenceSession | undefined;
    return {
      async run(feeds: InferenceSession.OnnxValueMapType): Promise<unknown> {
        const key = createHash('sha1');
        for (const [name, { dims, data }] of Object.entries(feeds))
          key.update(`${name} ${dims}`).update(data as Uint8Array);
        const kept = await ensureFile(join(folder, basename(path), key.digest('hex')), async (draft) => {
          session ??= await load(path, options);
          const outputs = Object.entries(await session.run(feeds));
          await writeFile(draft, serialize(outputs.map(([name, { data, dims }]) => [name, { data, dims }])));
        });
        return Object.fromEntries(deserialize(await readFile(kept)));
      },
    };
  }
  Object.assign(runtime, { create });
}

if (basename(process.argv[1] ?? '') === 'laneProcess.ts') await rememberPasses();
