import { readFileSync } from 'node:fs';
import { ASPECTS, aspectsOf, CUTS, type Cut } from '../../../core/cut.ts';
import type { Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';
import { fittedPath } from '../fittedPath.ts';
import { SIGLIP_WIDTH } from '../graphs/siglip.ts';
import { Weights } from '../graphs/Weights.ts';
import { memoised } from '../memoised.ts';
import type { EmbeddedProduct, ProductFacts, Detection } from '../types.ts';
import { COLOUR_DIMENSIONS, colourHistogram } from './colourHistogram.ts';
import { Colouring } from './Colouring.ts';
import { CUT_VALUES, CutChances } from './CutChances.ts';
import { departmentIn } from './departmentIn.ts';
import { KIND_DIMENSIONS, KindChances } from './KindChances.ts';
import type { Lab } from './lab.ts';
import { coloursIn } from './shades.ts';
import type { Traits } from './Traits.ts';
import { dot, joined, minus, scaled, unit } from './vectors.ts';

/** What an item is called, and by whom. */
type Naming = Pick<Detection, 'category' | 'kind' | 'cut' | 'statedBy'> & { colour?: string };

export const DIMENSIONS = SIGLIP_WIDTH + COLOUR_DIMENSIONS + KIND_DIMENSIONS + CUT_VALUES + 1;

/** The detector knows a hat from a belt by where it is worn, which a crop does not show. */
export const NAMED_BY_PLACE: Category[] = ['accessory', 'jewellery'];

/** What each part's cosine weighs in an inner product, where the appearance's weighs 1. */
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
/** What a sure miss takes off an inner product. A faint print is plain from another angle, so it costs less. */
const CUT_PENALTY = { length: 0.18, sleeves: 0.14, pattern: 0.09 };
/** Of a garment's squared length. It decides only how much the cut counts between two products. */
const CUT_SHARE = 0.1;
/** Once a shopper has asked for a cut, this share of the likeness is having it, and any other value is a sure miss. */
const ASKED_CUT = { share: 0.25, penalty: 0.3 };
/** How many times as much a part weighs once a shopper has corrected it. Who asks for another cut still wants the same cloth. */
const INSISTENCE = { colour: 2, kind: 4, pattern: 2 };
/** How far the appearance is moved towards a colour or cut that a shopper asks for, in steps between their prompts. */
const STEPS = 1.5;
/** The share of the probability that goes to a stated kind's family. */
const TRUST = { feed: 0.9, claude: 0.5, shopper: 1, place: 0.98 };
/** The share that goes to a stated cut. Claude's word is sure unless the picture speaks against it. */
const CUT_TRUST = { feed: 0.95, claude: 0.87, shopper: 1 };

interface Parts {
  category: Category;
  appearance: Float32Array;
  colours: Lab[];
  kinds: KindChances;
}

function vectorOf(
  { category, appearance, colours, kinds }: Parts,
  stress = { colour: 1, kind: 1 },
): Float32Array {
  return unit(
    joined([
      appearance,
      scaled(colourHistogram(colours), Math.sqrt(COLOUR_WEIGHT * stress.colour)),
      scaled(kinds.toVector(), Math.sqrt(KIND_WEIGHTS[category] * stress.kind)),
    ]),
  );
}

/** How a vector's length is divided between what `vectorOf` gives and each aspect of the cut. */
function scalesIn(category: Category): { rest: number; aspect: number } {
  const share = aspectsOf({ category }).length > 0 ? CUT_SHARE : 0;
  return { rest: Math.sqrt(1 - share), aspect: Math.sqrt(share / ASPECTS.length) };
}

/** Our own reading of the cut is made afresh, so only what Claude or the shopper said of it is taken from the item. */
function itemCut(traits: Traits, item: Naming): CutChances {
  return ASPECTS.reduce(
    (chances, aspect) => {
      const speaker = item.statedBy?.[aspect];
      if (speaker) return chances.given(aspect, item.cut?.[aspect], CUT_TRUST[speaker]);
      return chances.mayMislead(aspect) ? chances.given(aspect, undefined, 1) : chances;
    },
    CutChances.read(item, traits),
  );
}

export function sureCut(traits: Traits, item: Naming): Cut {
  const chances = itemCut(traits, item);
  const cut = chances.sure();
  if (!item.statedBy?.length && chances.endsAtKnee()) delete cut.length;
  return cut;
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

  /** Its vector has unit length: the last number makes up what a doubtful cut lacks. */
  product(
    traits: Traits,
    { category, kind, statedCut: stated = {}, isDrawing }: ProductFacts,
  ): EmbeddedProduct {
    const kinds = this.kindChances(category, traits.embedding).given(kind, TRUST.feed);
    const cut = ASPECTS.reduce(
      (chances, aspect) => (stated[aspect] ? chances.given(aspect, stated[aspect], CUT_TRUST.feed) : chances),
      CutChances.read({ category, kind: kinds.likeliest() }, traits),
    );
    const rest = vectorOf({
      category,
      // To SigLIP a drawing looks like no photo, whatever it shows, so it goes by its colour, kind and cut alone.
      appearance: scaled(this.#appearance(traits, category), isDrawing ? 0 : 1),
      colours: new Colouring(traits, category).asSeen(),
      kinds,
    });
    const scales = scalesIn(category);
    const chances = cut.toVector();
    const lacking = Float32Array.of(Math.sqrt(Math.max(0, ASPECTS.length - dot(chances, chances))));
    return {
      vector: joined([scaled(rest, scales.rest), scaled(joined([chances, lacking]), scales.aspect)]),
      cut: cut.sure(),
      department: isDrawing ? 'all' : departmentIn(traits.embedding, category),
    };
  }

  /** Its inner product with a product's vector is their likeness in all else, less a penalty for each miss in cut. */
  itemVector(traits: Traits, item: Naming): Float32Array {
    const { category, kind, colour = '', statedBy } = item;
    // Our own name for a piece adds nothing to what was seen, so the doubts about its kind are kept.
    const source = NAMED_BY_PLACE.includes(category) ? 'place' : statedBy?.kind;
    const seen = this.kindChances(category, traits.embedding);
    const kinds = source ? seen.given(kind, TRUST[source]) : seen;

    const stated = statedBy?.colour ? coloursIn(colour) : [];
    const wanted = statedBy?.colour === 'shopper' ? stated[0] : undefined;
    const colouring = new Colouring(traits, category, wanted ? [] : stated);
    const colours = wanted ? colouring.dyed(wanted) : colouring.asSeen();

    const asked = aspectsOf(item).filter((aspect) => statedBy?.[aspect] === 'shopper' && item.cut?.[aspect]);
    const steps = asked.map((aspect) => CutChances.read(item, traits).stepTo(aspect, item.cut![aspect]!));
    if (wanted) steps.push(colouring.stepTo(wanted));
    const appearance = unit(
      steps.reduce((sum, step) => minus(sum, scaled(step, -STEPS)), this.#appearance(traits, category)),
    );

    const scales = scalesIn(category);
    const askedShare = asked.length > 0 ? ASKED_CUT.share : 0;
    const penalties = { ...CUT_PENALTY };
    if (asked.length > 0) penalties.pattern *= INSISTENCE.pattern;
    const cut = itemCut(traits, item);
    const stress = {
      colour: statedBy?.colour === 'shopper' || asked.length > 0 ? INSISTENCE.colour : 1,
      kind: statedBy?.kind === 'shopper' ? INSISTENCE.kind : 1,
    };
    const gains = ASPECTS.map((aspect) =>
      asked.includes(aspect)
        ? Float32Array.from(CUTS[aspect], (value) =>
            value === item.cut![aspect] ? askedShare / asked.length : -ASKED_CUT.penalty,
          )
        : scaled(cut.misses(aspect), -penalties[aspect]),
    );
    return joined([
      scaled(vectorOf({ category, appearance, colours, kinds }, stress), (1 - askedShare) / scales.rest),
      scaled(joined(gains), scales.aspect && 1 / scales.aspect),
      Float32Array.of(0),
    ]);
  }

  /** Without its mean, an embedding says mostly "a street photo of a top", and the same products come back for all. */
  #appearance({ embedding, framing }: Traits, category: Category): Float32Array {
    return unit(minus(embedding, this.#fitted(`mean.${framing}.${category}`)));
  }
}
