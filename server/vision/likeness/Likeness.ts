import { readFileSync } from 'node:fs';
import type { Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';
import { fittedPath } from '../fittedPath.ts';
import { SIGLIP_WIDTH } from '../graphs/siglip.ts';
import { Weights } from '../graphs/Weights.ts';
import { memoised } from '../memoised.ts';
import type { ProductFacts, Sighting } from '../types.ts';
import { COLOUR_DIMENSIONS, colourHistogram } from './colourHistogram.ts';
import { Colouring } from './Colouring.ts';
import { KIND_DIMENSIONS, KindChances } from './KindChances.ts';
import type { Lab } from './lab.ts';
import { coloursIn } from './shades.ts';
import { dot, joined, minus, scaled, unit } from './vectors.ts';

/** A shop's picture is framed on its garment. A garment in an outfit is cropped out of its photo. */
export type Framing = 'whole' | 'crop';

/** What the models and the pixels say of one garment, before anything fitted is applied. */
export interface Traits {
  /** SigLIP's, with its attention drawn to the garment, at unit length. */
  embedding: Float32Array;
  framing: Framing;
  /** Of its pixels, against the photo's white. */
  colours: Lab[];
}

/** What an item is called, and by whom. */
export type Naming = ProductFacts & Partial<Pick<Sighting, 'colour' | 'statedBy'>>;

export const DIMENSIONS = SIGLIP_WIDTH + COLOUR_DIMENSIONS + KIND_DIMENSIONS;

/** The detector knows a hat from a belt by where it is worn, which a crop does not show. */
export const NAMED_BY_PLACE: Category[] = ['accessory', 'jewellery'];

/** What each part's cosine weighs in an inner product, where the look's weighs 1. */
const COLOUR_WEIGHT = 0.6;
/** One shop's blouse is another's T-shirt, but nobody's skirt is a pair of trousers. */
const KIND_WEIGHTS: Record<Category, number> = {
  top: 0.2,
  bottom: 0.5,
  dress: 0.2,
  outerwear: 0.35,
  shoes: 0.5,
  bag: 0.3,
  accessory: 0.6,
  jewellery: 0.6,
};
/** How many times as much a part weighs once a shopper has corrected it. */
const INSISTENCE = { colour: 2, kind: 4 };
/** How far the look is moved towards a colour that a shopper asks for, in steps between the colours' prompts. */
const DYE_STRENGTH = 1.5;
/** The share of the probability that goes to a stated kind's family. */
const TRUST = { feed: 0.9, claude: 0.5, shopper: 1, place: 0.98 };

interface Parts {
  category: Category;
  look: Float32Array;
  colours: Lab[];
  kinds: KindChances;
}

function vectorOf({ category, look, colours, kinds }: Parts, statedBy?: Naming['statedBy']): Float32Array {
  const stress = (part: 'colour' | 'kind'): number => (statedBy?.[part] === 'shopper' ? INSISTENCE[part] : 1);
  return unit(
    joined([
      look,
      scaled(colourHistogram(colours), Math.sqrt(COLOUR_WEIGHT * stress('colour'))),
      scaled(kinds.toVector(), Math.sqrt(KIND_WEIGHTS[category] * stress('kind'))),
    ]),
  );
}

/** Turns traits into vectors whose inner product says how alike two garments are. */
export class Likeness {
  /** What training/fitLikeness.ts writes. */
  readonly #weights = new Weights(readFileSync(fittedPath('likeness.safetensors')));
  readonly #fitted = memoised((key: string): Float32Array => this.#weights.get(key).data);

  kindChances(category: Category, embedding: Float32Array): KindChances {
    const correction = (family: Kind): number => {
      const data = this.#fitted(`correction.${family}`);
      return dot(embedding, data) + data.at(-1)!;
    };
    return KindChances.read(category, embedding, correction);
  }

  productVector(traits: Traits, { category, kind }: ProductFacts): Float32Array {
    return vectorOf({
      category,
      look: this.#look(traits, category),
      colours: new Colouring(traits, category).asSeen(),
      kinds: this.kindChances(category, traits.embedding).given(kind, TRUST.feed),
    });
  }

  itemVector(traits: Traits, { category, kind, colour = '', statedBy }: Naming): Float32Array {
    // Our own name for a piece adds nothing to what was seen, so the doubts about its kind are kept.
    const source = NAMED_BY_PLACE.includes(category) ? 'place' : statedBy?.kind;
    const seen = this.kindChances(category, traits.embedding);
    const kinds = source ? seen.given(kind, TRUST[source]) : seen;

    const look = this.#look(traits, category);
    const stated = statedBy?.colour ? coloursIn(colour) : [];
    const wanted = statedBy?.colour === 'shopper' ? stated[0] : undefined;
    const colouring = new Colouring(traits, category, wanted ? [] : stated);
    if (!wanted) return vectorOf({ category, look, colours: colouring.asSeen(), kinds }, statedBy);
    const dyed = unit(minus(look, scaled(colouring.stepTo(wanted), -DYE_STRENGTH)));
    return vectorOf({ category, look: dyed, colours: colouring.dyed(wanted), kinds }, statedBy);
  }

  /** Without its mean, the look says mostly "a street photo of a top", and the same products come back for all. */
  #look({ embedding, framing }: Traits, category: Category): Float32Array {
    return unit(minus(embedding, this.#fitted(`mean.${framing}.${category}`)));
  }
}
