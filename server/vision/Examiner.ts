import type { Box } from '../../core/api/scans.ts';
import { PATCH } from './detection/headGraph.ts';
import type { Mask } from './detection/Mask.ts';
import type { SegmentPass } from './detection/segment.ts';
import { SIGLIP_PATCH, SIGLIP_SIDE, SIGLIP_WIDTH } from './graphs/siglip.ts';
import { garmentColours } from './likeness/garmentColours.ts';
import type { Lab } from './likeness/lab.ts';
import { patchCover } from './likeness/patchCover.ts';
import { unit } from './likeness/vectors.ts';
import type { Models } from './models.ts';
import type { Picture } from './Picture.ts';
import type { RunPass, Tensor } from './runtime/passes.ts';

/** What the models and the pixels say of one garment, before anything fitted to a category is applied. */
export interface Traits {
  /** SigLIP's embedding of the crop, at unit length. */
  whole: Float32Array;
  /** The same with its attention held on the garment. */
  focused: Float32Array;
  colours: Lab[];
}

const GRID = SIGLIP_SIDE / SIGLIP_PATCH;
const EVERYWHERE = new Float32Array(GRID * GRID).fill(1);
const OFF_GARMENT_FOCUS = 0.02;

/** Makes the model passes over one picture. SigLIP's tower reads each box once. */
export class Examiner {
  readonly picture: Picture;
  readonly #models: Models;
  readonly #run: RunPass;
  readonly #tokens = new Map<string, Promise<Tensor>>();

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
  async embed(box: Box): Promise<Float32Array> {
    const [whole] = await this.#pool(box, [EVERYWHERE]);
    return whole!;
  }

  async traits(box: Box, mask: Mask): Promise<Traits> {
    const focus = patchCover(mask, box, GRID).map((cover) => Math.max(cover, OFF_GARMENT_FOCUS));
    const [whole, focused] = await this.#pool(box, [EVERYWHERE, focus]);
    return { whole: whole!, focused: focused!, colours: garmentColours(this.picture, mask) };
  }

  tokens(box: Box): Promise<Tensor> {
    const key = [box.x, box.y, box.w, box.h].join();
    const tokens = this.#tokens.get(key) ?? this.#readTokens(box);
    this.#tokens.set(key, tokens);
    return tokens;
  }

  async #readTokens(box: Box): Promise<Tensor> {
    const pixels = await this.picture.crop(box, SIGLIP_SIDE, SIGLIP_SIDE);
    return (await this.#run(this.#models.tower, { pixels })).tokens!;
  }

  async #pool(box: Box, views: Float32Array[]): Promise<Float32Array[]> {
    const { vectors } = await this.#run(this.#models.pooling, {
      tokens: await this.tokens(box),
      focus: {
        data: Float32Array.from(views.flatMap((view) => [...view])),
        dims: [views.length, 1, GRID * GRID],
      },
    });
    return views.map((_, view) =>
      unit(vectors!.data.subarray(view * SIGLIP_WIDTH, (view + 1) * SIGLIP_WIDTH)),
    );
  }
}
