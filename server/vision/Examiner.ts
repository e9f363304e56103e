import type { Box } from '../../core/api/scans.ts';
import { PATCH } from './detection/headGraph.ts';
import type { Mask } from './detection/Mask.ts';
import type { SegmentPass } from './detection/segment.ts';
import { SIGLIP_PATCH, SIGLIP_SIDE } from './graphs/siglip.ts';
import { garmentColours } from './likeness/garmentColours.ts';
import type { Framing, Traits } from './likeness/Likeness.ts';
import { patchCover } from './likeness/patchCover.ts';
import { unit } from './likeness/vectors.ts';
import { memoised } from './memoised.ts';
import type { Models } from './models.ts';
import { WHOLE_PICTURE, type Picture } from './Picture.ts';
import type { RunPass, Tensor } from './runtime/passes.ts';

const GRID = SIGLIP_SIDE / SIGLIP_PATCH;
const EVERYWHERE = new Float32Array(GRID * GRID).fill(1);
/** Some attention stays off the garment, since masks are rough and the body shows how long a hem or a sleeve is. */
const OFF_GARMENT_FOCUS: Record<Framing, number> = { whole: 0.4, crop: 0.1 };

/** Makes the model passes over one picture. SigLIP's tower reads each box once. */
export class Examiner {
  readonly picture: Picture;
  readonly #models: Models;
  readonly #run: RunPass;

  constructor(picture: Picture, models: Models, run: RunPass) {
    this.picture = picture;
    this.#models = models;
    this.#run = run;
  }

  readonly segment: SegmentPass = async (region, { rows, cols }) => {
    const pixels = await this.picture.crop(region, cols * PATCH, rows * PATCH);
    const blocks = await this.#run(this.#models.backbone, { pixels });
    const { cells, scene } = await this.#run(this.#models.head, { ...blocks, pixels });
    return { cells: cells!.data, scene: scene!.data };
  };

  /** SigLIP's embedding of a box, at unit length. */
  embed(box: Box): Promise<Float32Array> {
    return this.#pool(box, EVERYWHERE);
  }

  /** Of the garment under `mask`, as seen in `box`. */
  async traits(box: Box, mask: Mask): Promise<Traits> {
    const framing = box === WHOLE_PICTURE ? 'whole' : 'crop';
    const focus = patchCover(mask, box, GRID).map((cover) => Math.max(cover, OFF_GARMENT_FOCUS[framing]));
    return {
      embedding: await this.#pool(box, focus),
      framing,
      colours: garmentColours(this.picture, mask),
    };
  }

  readonly tokens = memoised(async (box: Box): Promise<Tensor> => {
    const pixels = await this.picture.crop(box, SIGLIP_SIDE, SIGLIP_SIDE);
    return (await this.#run(this.#models.tower, { pixels })).tokens!;
  });

  async #pool(box: Box, focus: Float32Array): Promise<Float32Array> {
    const inputs = { tokens: await this.tokens(box), focus: { data: focus, dims: [1, 1, focus.length] } };
    return unit((await this.#run(this.#models.pooling, inputs)).vectors!.data);
  }
}
