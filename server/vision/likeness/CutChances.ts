import { readFileSync } from 'node:fs';
import { ASPECTS, aspectsOf, CUTS, type Aspect, type Cut } from '../../../core/cut.ts';
import type { Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';
import { fittedPath } from '../fittedPath.ts';
import { Weights } from '../graphs/Weights.ts';
import { memoised } from '../memoised.ts';
import { cutPromptNames } from './cutPrompts.ts';
import { labDistance, medianLab } from './lab.ts';
import type { Traits } from './Traits.ts';
import { dot, joined, meanOf, minus, scaled, softmax } from './vectors.ts';

export const CUT_VALUES = Object.values(CUTS).flat().length;

type Value = NonNullable<Cut[Aspect]>;

const valuesOf = (aspect: Aspect): readonly Value[] => CUTS[aspect];

const prompts = new Weights(readFileSync(fittedPath('cuts.safetensors')));
const promptsOf = memoised((category: Category, aspect: Aspect, value: Value): Float32Array[] =>
  cutPromptNames(category, aspect, value).map((name) => prompts.get(name).data),
);

/** What a value's log-odds gain for each unit of its prompt's cosine. */
const SHARPNESS = { length: 170, sleeves: 170, pattern: 130 };
/** What they gain for each unit of the hem's height and of the spread's logarithm, and lose for a graphic off a top. */
const LOG_ODDS = { graphic: 2, hem: 60, spread: 3 };
/** The hem's heights at the knee and above the ankle, where a mini becomes a midi and a midi a maxi. */
const [KNEE, ANKLE] = [0.7, 0.87];
/** In Lab. Folds and shade spread a plain cloth's pixels less than this, and most patterns spread them more. */
const SPREAD = { usual: 16, least: 2 };
/** From this chance on, a value is stated. */
const SURE = 0.9;
/** A midi for a maxi, or checks for stripes, is less of a miss than a mini for either, or plain cloth. */
const NEAR_MISS = 0.4;

/** SigLIP gives a plain top some of the pattern of the skirt below it, and the garment's own pixels do not. */
function spreadOdds({ colours }: Traits): number {
  const median = medianLab(colours);
  const distances = Float32Array.from(colours, (colour) => labDistance(colour, median)).sort();
  const spread = distances[Math.floor(0.6 * distances.length)]!;
  return LOG_ODDS.spread * Math.log((spread + SPREAD.least) / (SPREAD.usual + SPREAD.least));
}

/** What the pixels and the garment's place on the body add to the prompts' log-odds. */
function measuredOdds(aspect: Aspect, category: Category, traits: Traits): Partial<Record<Value, number>> {
  const hem = traits.inView?.hem;
  if (aspect === 'pattern')
    return { plain: -spreadOdds(traits), graphic: category === 'top' ? 0 : -LOG_ODDS.graphic };
  if (aspect === 'sleeves' || hem === undefined) return {};
  return { mini: LOG_ODDS.hem * (KNEE - hem), maxi: LOG_ODDS.hem * (hem - ANKLE) };
}

function missOf(aspect: Aspect, wanted: number, got: number): number {
  if (wanted === got) return 0;
  // Mini and plain come first among their aspects' values.
  return aspect !== 'sleeves' && wanted > 0 && got > 0 ? NEAR_MISS : 1;
}

const evenChances = (aspect: Aspect): Float32Array =>
  new Float32Array(CUTS[aspect].length).fill(1 / CUTS[aspect].length);

/** The probability of each length, sleeve and pattern of one garment. */
export class CutChances {
  readonly #category: Category;
  readonly #aspects: readonly Aspect[];
  /** An aspect that is hidden, or that the garment has not, is left out. */
  readonly #chances: Partial<Record<Aspect, Float32Array>>;

  constructor(
    category: Category,
    aspects: readonly Aspect[],
    chances: Partial<Record<Aspect, Float32Array>>,
  ) {
    this.#category = category;
    this.#aspects = aspects;
    this.#chances = chances;
  }

  static read(garment: { category: Category; kind: Kind | null }, traits: Traits): CutChances {
    const aspects = aspectsOf(garment);
    const seen = aspects.filter((aspect) => !traits.inView?.hidden.includes(aspect));
    const chances = seen.map((aspect) => {
      const measured = measuredOdds(aspect, garment.category, traits);
      const logits = Float32Array.from(valuesOf(aspect), (value) => {
        const cosines = promptsOf(garment.category, aspect, value).map((one) => dot(traits.embedding, one));
        return SHARPNESS[aspect] * Math.max(...cosines) + (measured[value] ?? 0);
      });
      return [aspect, softmax(logits)];
    });
    return new CutChances(garment.category, aspects, Object.fromEntries(chances));
  }

  /** Moves the share `trust` of an aspect's probability to a stated value. With no value, the aspect is unknown. */
  given(aspect: Aspect, stated: Value | undefined, trust: number): CutChances {
    if (!this.#aspects.includes(aspect)) return this;
    const seen = this.#chances[aspect];
    const told = Float32Array.from(valuesOf(aspect), (value) => Number(value === stated));
    const mixed = seen?.map((chance, index) => trust * told[index]! + (1 - trust) * chance) ?? told;
    return new CutChances(this.#category, this.#aspects, { ...this.#chances, [aspect]: stated && mixed });
  }

  sure(): Cut {
    return Object.fromEntries(
      this.#aspects.flatMap((aspect) =>
        valuesOf(aspect)
          .filter((_, index) => (this.#chances[aspect]?.[index] ?? 0) >= SURE)
          .map((value) => [aspect, value]),
      ),
    );
  }

  /** For a product: the chance of every value. */
  toVector(): Float32Array {
    return joined(ASPECTS.map((aspect) => this.#chances[aspect] ?? evenChances(aspect)));
  }

  /**
   * For an item: how much of a miss a product of each value would be, beyond the best that one could do. Where the
   * item's aspect is unknown, nothing is a miss.
   */
  misses(aspect: Aspect): Float32Array {
    const chances = this.#chances[aspect];
    if (!chances) return new Float32Array(CUTS[aspect].length);
    const misses = chances.map((_, got) =>
      chances.reduce((sum, chance, wanted) => sum + chance * missOf(aspect, wanted, got), 0),
    );
    return misses.map((miss) => miss - Math.min(...misses));
  }

  /** The way from this cut to another value among SigLIP's embeddings. */
  stepTo(aspect: Aspect, wanted: Value): Float32Array {
    const promptOf = (value: Value): Float32Array => meanOf(promptsOf(this.#category, aspect, value));
    const chances = this.#chances[aspect] ?? evenChances(aspect);
    return valuesOf(aspect).reduce(
      (rest, value, index) => minus(rest, scaled(promptOf(value), chances[index]!)),
      promptOf(wanted),
    );
  }
}
