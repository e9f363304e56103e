import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { readSettings, settingsSchema } from '../server/settings.ts';
import { FeatureExtractor } from '../server/vision/FeatureExtractor.ts';
import { prepareModels, type Models } from '../server/vision/models.ts';
import { normalisePhoto } from '../server/vision/normalisePhoto.ts';
import { Picture } from '../server/vision/Picture.ts';
import { LanePool } from '../server/vision/runtime/LanePool.ts';
import type { Runner, RunPass } from '../server/vision/runtime/passes.ts';
import { testModelStore } from '../server/vision/testing/testModelStore.ts';
import type { Photo } from '../server/vision/types.ts';
import { CachedRunner } from './CachedRunner.ts';

const NOTE_EVERY_MS = 20_000;

export const readPhoto = async (path: string): Promise<Photo> => normalisePhoto(await readFile(path));

/** The real models with their slow passes kept on disk, for fitting and benchmarks. */
export class Workbench {
  readonly models: Models;
  readonly runner: Runner;

  constructor(models: Models, runner: Runner) {
    this.models = models;
    this.runner = runner;
  }

  static async open(): Promise<Workbench> {
    const pool = new LanePool(readSettings(settingsSchema, process.env).OUTFIT_THREADS);
    const models = await prepareModels(testModelStore);
    return new Workbench(models, new CachedRunner(pool, join(testModelStore.modelsDir, '..', 'passes')));
  }

  readonly run: RunPass = (model, inputs) => this.runner.run(model, inputs, { urgent: false });

  async extractorFor(path: string): Promise<FeatureExtractor> {
    return new FeatureExtractor(await Picture.decode(await readPhoto(path)), this.models, this.run);
  }

  /** Works through a list, enough at a time to fill the lanes, and says how far it is. */
  async map<In, Out>(
    label: string,
    inputs: readonly In[],
    work: (input: In) => Promise<Out>,
  ): Promise<Out[]> {
    const limit = pLimit(2 * this.runner.lanes);
    const done = (): number => inputs.length - limit.activeCount - limit.pendingCount;
    const notes = setInterval(() => console.error(`${label}: ${done()} of ${inputs.length}`), NOTE_EVERY_MS);
    try {
      return await limit.map(inputs, (input) => work(input));
    } finally {
      clearInterval(notes);
    }
  }

  [Symbol.asyncDispose](): Promise<void> {
    return this.runner.close();
  }
}
