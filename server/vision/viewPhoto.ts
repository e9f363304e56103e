import type { Box } from '../../core/api/scans.ts';
import { findItems, nameItem, type FoundItem, type Judge } from './detection/findItems.ts';
import { garmentMask, locateGarment } from './detection/garmentMask.ts';
import { segmentOutfit } from './detection/segment.ts';
import { Examiner } from './Examiner.ts';
import { colourName } from './likeness/colourName.ts';
import { garmentColours } from './likeness/garmentColours.ts';
import { kindCosines } from './likeness/kindCosines.ts';
import type { Models } from './models.ts';
import { Picture } from './Picture.ts';
import type { RunPass } from './runtime/passes.ts';
import type { Photo, PhotoView, Sighting } from './types.ts';

/** Starts segmenting a shopper's photo. `run` must honour `signal`. */
export function viewPhoto(photo: Photo, signal: AbortSignal, models: Models, run: RunPass): PhotoView {
  const opening = Picture.decode(photo).then(async (picture) => {
    const examiner = new Examiner(picture, models, run);
    return { examiner, segmentation: await segmentOutfit(examiner.segment, picture) };
  });
  // When a remote detector fails or finds nothing, no call below awaits it.
  opening.catch(() => {});

  const judge: Judge = async (box: Box) => kindCosines(await (await opening).examiner.embed(box));

  async function describe({ category, kind, box }: FoundItem): Promise<Sighting> {
    const { examiner, segmentation } = await opening;
    const colour = colourName(garmentColours(examiner.picture, garmentMask(segmentation, category, box)));
    return {
      category,
      kind,
      box,
      colour,
      description: `${colour[0]!.toUpperCase()}${colour.slice(1)} ${kind}`,
    };
  }

  return {
    photo,
    signal,
    async detect() {
      const items = await findItems((await opening).segmentation, judge);
      return Promise.all(items.map(describe));
    },
    async detectAs(category) {
      const box = locateGarment((await opening).segmentation, category);
      return describe({ category, box, kind: nameItem(category, await judge(box)) });
    },
    async probes({ category, box }) {
      const { examiner, segmentation } = await opening;
      const traits = await examiner.traits(box, garmentMask(segmentation, category, box));
      return [{ category, vector: traits.focused }];
    },
  };
}
