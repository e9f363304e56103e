import { PATCH } from './detection/headGraph.ts';
import { glanceAt, type SegmentPass } from './detection/segment.ts';
import { Examiner } from './Examiner.ts';
import { Likeness } from './likeness/Likeness.ts';
import { prepareModels, type Models } from './models.ts';
import { PhotoReading } from './PhotoReading.ts';
import { Picture, shrunk } from './Picture.ts';
import { productTraits } from './productTraits.ts';
import { RECIPE } from './recipe.ts';
import { laneForEachModel, LanePool } from './runtime/LanePool.ts';
import type { Runner, RunPass } from './runtime/passes.ts';
import type { Vision, VisionOptions } from './types.ts';

/** Benchmarks call it with a runner that keeps or times the passes. */
export function visionOn(runner: Runner, models: Models): Vision {
  const likeness = new Likeness();
  const inBackground: RunPass = (model, inputs) => runner.run(model, inputs, { urgent: false });
  return {
    recipe: RECIPE,
    lanes: runner.lanes,
    open(photo, signal) {
      const urgently: RunPass = (model, inputs) => runner.run(model, inputs, { urgent: true, signal });
      const examine = (picture: Picture): Examiner => new Examiner(picture, models, urgently);
      // The first glance does not wait for the whole photo to be decoded.
      const onWhole: SegmentPass = async (_, { rows, cols }) =>
        urgently(models.detector, { pixels: await shrunk(photo, cols * PATCH, rows * PATCH) });
      const reading = Promise.all([glanceAt(onWhole, photo), Picture.decode(photo)]).then(
        ([glance, picture]) => PhotoReading.open(picture, glance, examine, likeness),
      );
      // When a remote detector fails or finds nothing, no call below awaits it.
      reading.catch(() => {});
      return {
        photo,
        signal,
        async untilSpare() {
          await reading;
          await runner.untilSpare?.(signal);
        },
        detect: async () => (await reading).detect(),
        detectAs: async (category) => (await reading).detectAs(category),
        people: async () => (await reading).people(),
        detectPerson: async (box) => (await reading).detectPerson(box),
        detectAt: async (target) => (await reading).detectAt(target),
        anchorOf: async (sighting) => (await reading).anchorOf(sighting),
        cutOf: async (sighting) => (await reading).cutOf(sighting),
        probes: async (sighting) => (await reading).probes(sighting),
      };
    },
    async embedProduct(photo, facts) {
      const examiner = new Examiner(await Picture.decode(photo), models, inBackground);
      return likeness.product(await productTraits(examiner, facts.category), facts);
    },
    close: () => runner.close(),
  };
}

export async function createVision({ threads, fewPhotos, ...store }: VisionOptions): Promise<Vision> {
  const models = await prepareModels(store);
  const pool = fewPhotos ? laneForEachModel(threads) : new LanePool(threads);
  try {
    await pool.load(Object.values(models));
  } catch (error) {
    await pool.close();
    throw error;
  }
  return visionOn(pool, models);
}
