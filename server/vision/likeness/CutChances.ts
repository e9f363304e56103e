import { readFileSync } from 'node:fs';
import { ASPECTS, aspectsOf, CUTS, type Aspect, type Cut } from '../../../core/cut.ts';
import type { Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';
import { fittedPath } from '../fittedPath.ts';
import { Weights } from '../graphs/Weights.ts';
import { memoised } from '../memoised.ts';
import { cutPromptNames } from './cutPrompts.ts';
import { labDistance, medianLab, type Lab } from './lab.ts';
import type { Traits } from './Traits.ts';
import { dot, meanOf, minus, scaled, softmax } from './vectors.ts';

export const CUT_VALUES = Object.values(CUTS).flat().length;

type Value = NonNullable<Cut[Aspect]>;

interface Garment {
  category: Category;
  kind: Kind | null;
  spread: number;
  hem: number | undefined;
}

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
/** The hem's heights between which shops sell a garment as either mini or midi, and from which even its length is `doubtful`. */
const NEAR_KNEE = { from: 0.64, doubtful: 0.68, to: 0.76 };
/** In Lab. Folds and shade spread a plain cloth's pixels less than `usual`. A `bold` pattern shows from afar, and a `faint` one hardly. */
const SPREAD = { usual: 16, least: 2, bold: 20, faint: 12 };
/** From this chance on, a value is stated. Pleats and folds pass for a pattern, so the picture alone must be surer of one. */
const SURE = { usual: 0.9, seenPattern: 0.95 };
/** Up to this chance, a value is not held against a product. */
const UNLIKELY = 1 / 3;
/** A midi for a maxi, or checks for stripes, is less of a miss than a mini for either, or plain cloth. */
const NEAR_MISS = 0.4;
/**
 * Stripes are like stripes, but prints differ so much that another one is worth less than the right colour. Coats and
 * trousers are bought for their shape, and so few are printed that the nearest print is seldom alike.
 */
const ANY_PRINT = { usual: 0.5, tailored: 0.15 };
const ALL_OVER: Value[] = ['striped', 'checked', 'print'];

/** How far a garment's pixels lie from their median. SigLIP gives a plain top some of the pattern of the skirt below it, and these do not. */
function spreadOf(colours: Lab[]): number {
  const median = medianLab(colours);
  const distances = Float32Array.from(colours, (colour) => labDistance(colour, median)).sort();
  return distances[Math.floor(0.6 * distances.length)]!;
}

/** What the pixels and the garment's place on the body add to the prompts' log-odds. */
function measuredOdds(aspect: Aspect, { category, spread, hem }: Garment): Partial<Record<Value, number>> {
  if (aspect === 'pattern') {
    const plain = LOG_ODDS.spread * Math.log((SPREAD.usual + SPREAD.least) / (spread + SPREAD.least));
    return { plain, graphic: category === 'top' ? 0 : -LOG_ODDS.graphic };
  }
  if (aspect === 'sleeves' || hem === undefined) return {};
  return { mini: LOG_ODDS.hem * (KNEE - hem), maxi: LOG_ODDS.hem * (hem - ANKLE) };
}

const endsNearKnee = ({ hem }: Garment, from: number): boolean =>
  hem !== undefined && hem > from && hem < NEAR_KNEE.to;

function isNearMiss(aspect: Aspect, wanted: Value, got: Value, garment: Garment): boolean {
  // A shirt that shows the arms often has long sleeves, rolled up.
  if (aspect === 'sleeves') return garment.kind === 'shirt' && got === 'long';
  const neitherIs = (value: Value): boolean => wanted !== value && got !== value;
  if (aspect === 'pattern') return neitherIs('plain');
  return neitherIs('mini') || (neitherIs('maxi') && endsNearKnee(garment, NEAR_KNEE.from));
}

function missOf(aspect: Aspect, wanted: Value, got: Value, garment: Garment): number {
  if (wanted === got) return 0;
  const { category, kind, spread } = garment;
  const isTailored = category === 'outerwear' || (category === 'bottom' && kind !== 'skirt');
  const worth = wanted === 'print' ? ANY_PRINT[isTailored ? 'tailored' : 'usual'] : 1;
  // Lace or a tone-on-tone check is better matched by plain cloth than by a loud print.
  const boldness = ALL_OVER.includes(wanted) ? Math.min(1, spread / SPREAD.bold) ** 2 : 1;
  return boldness * worth * (isNearMiss(aspect, wanted, got, garment) ? NEAR_MISS : 1);
}

const evenChances = (aspect: Aspect): Float32Array =>
  new Float32Array(CUTS[aspect].length).fill(1 / CUTS[aspect].length);

/** The probability of each length, sleeve and pattern of one garment. */
export class CutChances {
  readonly #garment: Garment;
  /** An aspect that is hidden, or that the garment has not, is left out. */
  readonly #chances: Partial<Record<Aspect, Float32Array>>;
  /** The aspects that someone has spoken of. */
  readonly #told: Aspect[];

  constructor(garment: Garment, chances: Partial<Record<Aspect, Float32Array>>, told: Aspect[] = []) {
    this.#garment = garment;
    this.#chances = chances;
    this.#told = told;
  }

  static read(
    { category, kind }: Pick<Garment, 'category' | 'kind'>,
    { embedding, colours, inView }: Traits,
  ): CutChances {
    const garment = { category, kind, spread: spreadOf(colours), hem: inView?.hem };
    const seen = aspectsOf(garment).filter((aspect) => !inView?.hidden.includes(aspect));
    const chances = seen.map((aspect) => {
      const measured = measuredOdds(aspect, garment);
      const logits = Float32Array.from(valuesOf(aspect), (value) => {
        const cosines = promptsOf(category, aspect, value).map((prompt) => dot(embedding, prompt));
        return SHARPNESS[aspect] * Math.max(...cosines) + (measured[value] ?? 0);
      });
      return [aspect, softmax(logits)];
    });
    return new CutChances(garment, Object.fromEntries(chances));
  }

  /** Moves the share `trust` of an aspect's probability to a stated value. With no value, the aspect is unknown. */
  given(aspect: Aspect, stated: Value | undefined, trust: number): CutChances {
    if (!aspectsOf(this.#garment).includes(aspect)) return this;
    const seen = this.#chances[aspect];
    const told = Float32Array.from(valuesOf(aspect), (value) => Number(value === stated));
    const mixed = seen?.map((chance, index) => trust * told[index]! + (1 - trust) * chance) ?? told;
    return new CutChances(this.#garment, { ...this.#chances, [aspect]: stated && mixed }, [
      ...this.#told,
      aspect,
    ]);
  }

  sure(): Cut {
    const least = (aspect: Aspect): number =>
      aspect === 'pattern' && !this.#told.includes(aspect) ? SURE.seenPattern : SURE.usual;
    return Object.fromEntries(
      aspectsOf(this.#garment).flatMap((aspect) =>
        valuesOf(aspect)
          .filter((_, index) => (this.#chances[aspect]?.[index] ?? 0) >= least(aspect))
          .map((value) => [aspect, value]),
      ),
    );
  }

  /** On a worn piece a faint pattern may be only the cloth's texture, and a shirt's missing sleeves may be rolled up. */
  mayMislead(aspect: Aspect): boolean {
    const chanceOf = (values: Value[]): number =>
      valuesOf(aspect).reduce(
        (sum, value, index) => sum + (values.includes(value) ? (this.#chances[aspect]?.[index] ?? 0) : 0),
        0,
      );
    if (aspect === 'sleeves') return this.#garment.kind === 'shirt' && chanceOf(['none']) > UNLIKELY;
    return this.#garment.spread < SPREAD.faint && chanceOf(ALL_OVER) > 1 / 2;
  }

  /** Such a hem rules out a maxi, but is too doubtful to be called mini or midi. */
  endsAtKnee(): boolean {
    return endsNearKnee(this.#garment, NEAR_KNEE.doubtful);
  }

  /** For a product: how surely it has each value. What is unknown, unlikely or faint is 0, and so no miss. */
  toVector(): Float32Array {
    const sureness = ASPECTS.flatMap((aspect) =>
      valuesOf(aspect).map((value, index) => {
        const chance = this.#chances[aspect]?.[index] ?? 0;
        const shows = ALL_OVER.includes(value) ? Math.min(1, this.#garment.spread / SPREAD.faint) : 1;
        return (shows * Math.max(0, chance - UNLIKELY)) / (1 - UNLIKELY);
      }),
    );
    return Float32Array.from(sureness);
  }

  /**
   * For an item: how much of a miss a product of each value would be, beyond the best that one could do. Where the
   * item's aspect is unknown, nothing is a miss.
   */
  misses(aspect: Aspect): Float32Array {
    const chances = this.#chances[aspect];
    if (!chances) return new Float32Array(CUTS[aspect].length);
    const values = valuesOf(aspect);
    const misses = Float32Array.from(values, (got) =>
      dot(
        chances,
        Float32Array.from(values, (wanted) => missOf(aspect, wanted, got, this.#garment)),
      ),
    );
    return misses.map((miss) => miss - Math.min(...misses));
  }

  /** The way from this cut to another value among SigLIP's embeddings. */
  stepTo(aspect: Aspect, wanted: Value): Float32Array {
    const promptOf = (value: Value): Float32Array => meanOf(promptsOf(this.#garment.category, aspect, value));
    const chances = this.#chances[aspect] ?? evenChances(aspect);
    return valuesOf(aspect).reduce(
      (rest, value, index) => minus(rest, scaled(promptOf(value), chances[index]!)),
      promptOf(wanted),
    );
  }
}
