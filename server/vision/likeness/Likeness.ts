import { readFileSync } from 'node:fs';
import { SWATCHES, type Colour } from '../../../core/colours.ts';
import type { Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';
import { fittedPath } from '../fittedPath.ts';
import { Weights } from '../graphs/Weights.ts';
import type { ProductFacts, Sighting } from '../types.ts';
import { COLOUR_DIMENSIONS, colourHistogram } from './colourHistogram.ts';
import { colourName } from './colourName.ts';
import { KIND_DIMENSIONS, KindChances } from './KindChances.ts';
import { labOf, type Lab } from './lab.ts';
import { dot, joined, minus, scaled, unit } from './vectors.ts';

/** A shop's picture is framed on its garment. A garment in an outfit is cropped out of its photo. */
export type Framing = 'whole' | 'crop';

/** What the models and the pixels say of one garment, before anything fitted is applied. */
export interface Traits {
  /** SigLIP's, with its attention drawn to the garment, at unit length. */
  embedding: Float32Array;
  framing: Framing;
  colours: Lab[];
}

/** What an item is called, and by whom. */
export type Naming = ProductFacts & Partial<Pick<Sighting, 'colour' | 'statedBy'>>;

export const DIMENSIONS = 512;
export const LOOK_DIMENSIONS = DIMENSIONS - COLOUR_DIMENSIONS - KIND_DIMENSIONS;

/** What each part's cosine weighs in an inner product. */
const WEIGHTS = { look: 1, colour: 0.55, kind: 0.6 };
const TRUST_IN_FEED = 0.9;
const TRUST_IN_NAME = 0.98;

/** Turns traits into vectors whose inner product says how alike two garments are. */
export class Likeness {
  readonly #fitted: Weights;
  readonly #axes: Float32Array[];

  /** It reads what training/fitLikeness.ts writes. */
  constructor() {
    this.#fitted = new Weights(readFileSync(fittedPath('likeness.safetensors')));
    this.#axes = Array.from({ length: LOOK_DIMENSIONS }, (_, axis) => this.#fitted.get(`axis.${axis}`).data);
  }

  kindChances(category: Category, embedding: Float32Array): KindChances {
    const correction = (family: Kind): number => {
      const { data } = this.#fitted.get(`correction.${family}`);
      return dot(embedding, data) + data.at(-1)!;
    };
    return KindChances.read(category, embedding, correction);
  }

  colourName({ colours }: Traits): string {
    return colourName(colours);
  }

  productVector(traits: Traits, { category, kind }: ProductFacts): Float32Array {
    return this.#vector(
      traits,
      category,
      this.kindChances(category, traits.embedding).given(kind, TRUST_IN_FEED),
    );
  }

  itemVector(pictured: Traits, { category, kind, colour, statedBy }: Naming): Float32Array {
    const swatch = statedBy?.colour === 'shopper' && SWATCHES[colour as Colour];
    const traits = swatch ? { ...pictured, colours: [labOf(Buffer.from(swatch.slice(1), 'hex'))] } : pictured;
    const seen = this.kindChances(category, traits.embedding);
    // An item in an outfit keeps to the family that it is named by, which lets the floor be low and still keep
    // other families out. A photo like a shop's keeps its doubts, since its product may be filed otherwise.
    const keepsDoubts =
      traits.framing === 'whole' && statedBy?.kind !== 'shopper' && kind === seen.likeliest();
    return this.#vector(
      traits,
      category,
      keepsDoubts ? seen.softened() : seen.given(kind ?? seen.likeliest(), TRUST_IN_NAME),
    );
  }

  #vector({ embedding, framing, colours }: Traits, category: Category, kinds: KindChances): Float32Array {
    // Without its mean, the look says mostly "a street photo of a top", and the same products come back for all.
    const centred = minus(embedding, this.#fitted.get(`mean.${framing}.${category}`).data);
    const look = unit(Float32Array.from(this.#axes, (axis) => dot(centred, axis)));
    const parts = [
      scaled(look, Math.sqrt(WEIGHTS.look)),
      scaled(colourHistogram(colours), Math.sqrt(WEIGHTS.colour)),
      scaled(kinds.toVector(), Math.sqrt(WEIGHTS.kind)),
    ];
    return unit(joined(parts));
  }
}
