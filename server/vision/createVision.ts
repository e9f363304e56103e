import { Examiner } from './Examiner.ts';
import { prepareModels, type Models } from './models.ts';
import { Picture } from './Picture.ts';
import { productTraits } from './productTraits.ts';
import { RECIPE } from './recipe.ts';
import { LanePool } from './runtime/LanePool.ts';
import type { Runner, RunPass } from './runtime/passes.ts';
import type { Vision, VisionOptions } from './types.ts';
import { viewPhoto } from './viewPhoto.ts';

/** Benchmarks call it with a runner that keeps or times the passes. */
export function visionOn(runner: Runner, models: Models): Vision {
  const inBackground: RunPass = (model, inputs) => runner.run(model, inputs, { urgent: false });
  // Products come many at a time, so each keeps to its own lane's cores.
  const productModels = { ...models, backbone: { ...models.backbone, usesAllCores: false } };
  return {
    recipe: RECIPE,
    lanes: runner.lanes,
    open: (photo, signal) =>
      viewPhoto(photo, signal, models, (model, inputs) =>
        runner.run(model, inputs, { urgent: true, signal }),
      ),
    async embedProduct(photo, facts) {
      const examiner = new Examiner(await Picture.decode(photo), productModels, inBackground);
      return (await productTraits(examiner, facts.category)).focused;
    },
    close: () => runner.close(),
  };
}

export async function createVision({ threads, ...store }: VisionOptions): Promise<Vision> {
  const models = await prepareModels(store);
  const pool = new LanePool(threads);
  try {
    await pool.load(Object.values(models));
  } catch (error) {
    await pool.close();
    throw error;
  }
  return visionOn(pool, models);
}
