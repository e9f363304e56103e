// How a photo becomes items, and an item a vector. Each step uses only those above it:
//
//   FeatureExtractor   runs the models (graphs/, runtime/) on a picture
//   Subjects           finds the photo's people and pieces, and segments each into a Subject (detection/)
//   Subject            gives the traits of a box: its embedding, its colours and what shows of its cut
//   LocalDetector      boxes and names a subject's items. With a key, claude/ does that instead
//   embedItem          turns an item's traits into vectors (likeness/), as `productTraits` and `Likeness` do a product's
import { aspectsOf } from '../../core/cut.ts';
import { PATCH } from './detection/headGraph.ts';
import { glanceAt, type SegmentPass } from './detection/segment.ts';
import { embedItem } from './embedItem.ts';
import { FeatureExtractor } from './FeatureExtractor.ts';
import { Likeness, sureCut } from './likeness/Likeness.ts';
import { LocalDetector } from './LocalDetector.ts';
import { prepareModels, type Models } from './models.ts';
import { Picture, shrunk } from './Picture.ts';
import { productTraits } from './productTraits.ts';
import { RECIPE } from './recipe.ts';
import { laneForEachModel, LanePool } from './runtime/LanePool.ts';
import type { Runner, RunPass } from './runtime/passes.ts';
import type { Subject } from './Subject.ts';
import { Subjects } from './Subjects.ts';
import type { Detection, Vision, VisionOptions } from './types.ts';

/** Benchmarks call it with a runner that keeps or times the passes. */
export function visionOn(runner: Runner, models: Models): Vision {
  const likeness = new Likeness();
  const inBackground: RunPass = (model, inputs) => runner.run(model, inputs, { urgent: false });
  return {
    recipe: RECIPE,
    lanes: runner.lanes,
    open(photo, signal) {
      const urgently: RunPass = (model, inputs) => runner.run(model, inputs, { urgent: true, signal });
      // The first glance does not wait for the whole photo to be decoded.
      const onWhole: SegmentPass = async (_, { rows, cols }) =>
        urgently(models.detector, { pixels: await shrunk(photo, cols * PATCH, rows * PATCH) });
      const subjects = Promise.all([glanceAt(onWhole, photo), Picture.decode(photo)]).then(
        ([glance, picture]) => Subjects.find(new FeatureExtractor(picture, models, urgently), glance),
      );
      // When a remote detector fails or finds nothing, no call below awaits it.
      subjects.catch(() => {});
      const detector = async (): Promise<LocalDetector> => new LocalDetector(await subjects, likeness);
      const subjectOf = async (item: Detection): Promise<Subject> => (await subjects).of(item);
      return {
        photo,
        signal,
        async untilSpare() {
          await subjects;
          await runner.untilSpare?.(signal);
        },
        people: async () => (await subjects).people(),
        detect: async () => (await detector()).detect(),
        detectAs: async (category) => (await detector()).detectAs(category),
        detectPerson: async (box) => (await detector()).detectPerson(box),
        detectAt: async (target) => (await detector()).detectAt(target),
        anchorOf: async (item) => (await subjectOf(item)).anchorOf(item),
        cutOf: async (item) =>
          aspectsOf(item).length > 0 ? sureCut(await (await subjectOf(item)).traitsOf(item), item) : {},
        queryVectors: async (item) => embedItem(await subjectOf(item), item, likeness),
      };
    },
    async embedProduct(photo, facts) {
      const extractor = new FeatureExtractor(await Picture.decode(photo), models, inBackground);
      return likeness.product(await productTraits(extractor, facts.category), facts);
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
