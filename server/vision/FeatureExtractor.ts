import type { Box } from '../../core/api/scans.ts';
import { PATCH } from './detection/headGraph.ts';
import type { Mask } from './detection/Mask.ts';
import type { SegmentPass } from './detection/segment.ts';
import { SIGLIP_PATCH, SIGLIP_SIDE } from './graphs/siglip.ts';
import { garmentColours, pixelsUnder } from './likeness/garmentColours.ts';
import type { Light } from './likeness/lab.ts';
import { paintOver, withoutBehind, type Neighbours } from './likeness/neighbours.ts';
import { patchCover } from './likeness/patchCover.ts';
import type { Framing, Traits } from './likeness/Traits.ts';
import { unit } from './likeness/vectors.ts';
import { whiteFor, whiteOf } from './likeness/whiteOf.ts';
import { memoised } from './memoised.ts';
import type { Models } from './models.ts';
import { WHOLE_PICTURE, type Picture } from './Picture.ts';
import type { RunPass, Tensor } from './runtime/passes.ts';

const EVERYWHERE = new Float32Array((SIGLIP_SIDE / SIGLIP_PATCH) ** 2).fill(1);
/** A worn accessory or jewel has few pixels. At this size an accessory finds its product as often, in half the time. */
const SMALL_SIDE = 160;
/** A shop's picture is about its product already, and masks are rough. A crop holds the rest of an outfit. */
const OFF_GARMENT_FOCUS: Record<Framing, number> = { whole: 0.7, crop: 0.003 };

/** Makes the model passes over one picture. SigLIP's tower reads each box once. */
export class FeatureExtractor {
  readonly picture: Picture;
  readonly #models: Models;
  readonly #run: RunPass;
  readonly #crops: Promise<unknown>[] = [];

  constructor(picture: Picture, models: Models, run: RunPass) {
    this.picture = picture;
    this.#models = models;
    this.#run = run;
  }

  /** The same models, on another picture. */
  on(picture: Picture): FeatureExtractor {
    return new FeatureExtractor(picture, this.#models, this.#run);
  }

  readonly segment: SegmentPass = async (region, { rows, cols }) => {
    const pixels = await this.picture.crop(region, cols * PATCH, rows * PATCH);
    return this.#run(this.#models.detector, { pixels });
  };

  /** SigLIP's embedding of a box, at unit length. */
  embed(box: Box): Promise<Float32Array> {
    return this.#pool(this.#tokens(box, SIGLIP_SIDE), EVERYWHERE);
  }

  /** Of the garment under `mask`, as seen in `box`. */
  async traits(
    box: Box,
    mask: Mask,
    { inFront, behind, isSmall }: Neighbours & { isSmall?: boolean } = {},
  ): Promise<Traits> {
    const { picture } = this;
    const framing = box === WHOLE_PICTURE ? 'whole' : 'crop';
    const side = framing === 'crop' && isSmall ? SMALL_SIDE : SIGLIP_SIDE;
    const tokens = inFront
      ? this.#read(box, side, (crop) => paintOver(crop, box, inFront, pixelsUnder(picture, mask)))
      : this.#tokens(box, side);
    const focus = patchCover(mask, box, side / SIGLIP_PATCH).map((cover) =>
      Math.max(cover, OFF_GARMENT_FOCUS[framing]),
    );
    const pooling = this.#pool(tokens, focus);
    const white = whiteFor(mask, this.#white());
    const colours = withoutBehind(
      garmentColours(picture, mask, white),
      behind ? garmentColours(picture, behind, white) : [],
    );
    return { embedding: await pooling, framing, colours };
  }

  readonly #white = memoised((): Light => whiteOf(this.picture));

  readonly #tokens = memoised((box: Box, side: number): Promise<Tensor> => this.#read(box, side));

  async #read(box: Box, side: number, retouch?: (crop: Tensor<Uint8Array>) => void): Promise<Tensor> {
    const crop = this.picture.crop(box, side, side);
    this.#crops.push(crop);
    const pixels = await crop;
    retouch?.(pixels);
    // Boxes that are asked for together reach the lanes together, so that the cores can be shared out among them.
    await Promise.all(this.#crops);
    return (await this.#run(this.#models.tower, { pixels })).tokens!;
  }

  async #pool(tokens: Promise<Tensor>, focus: Float32Array): Promise<Float32Array> {
    const inputs = { tokens: await tokens, focus: { data: focus, dims: [1, 1, focus.length] } };
    return unit((await this.#run(this.#models.pooling, inputs)).vectors!.data);
  }
}
