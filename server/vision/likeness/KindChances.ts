import { KINDS, type Kind } from '../../../core/kinds.ts';
import type { Category } from '../../../core/taxonomy.ts';
import { familiesIn, familyOf, relativesOf } from './families.ts';
import { kindCosines } from './kindCosines.ts';
import { joined, scaled } from './vectors.ts';

export const KIND_DIMENSIONS = 18;
const PROMPT_SHARPNESS = 80;
/** Of the kind part, what tells jeans from leggings. The rest tells both from skirts. */
const FINE_SHARE = 0.3;
/** Feeds call jeans trousers and coats jackets, so within the stated family the picture mostly decides. */
const STATED_KIND_SHARE = 0.25;

/** The probability of each kind of one category. */
export class KindChances {
  readonly #category: Category;
  readonly #chances: Map<Kind, number>;

  constructor(category: Category, odds: (kind: Kind) => number) {
    const total = KINDS[category].reduce((sum, kind) => sum + odds(kind), 0);
    this.#category = category;
    this.#chances = new Map(KINDS[category].map((kind) => [kind, odds(kind) / total]));
  }

  /** From the prompts, with a fitted correction to each family's logit. */
  static read(
    category: Category,
    embedding: Float32Array,
    correction: (family: Kind) => number,
  ): KindChances {
    const cosines = kindCosines(embedding);
    return new KindChances(category, (kind) =>
      Math.exp(PROMPT_SHARPNESS * cosines[kind] + correction(familyOf(kind))),
    );
  }

  of(kind: Kind): number {
    return this.#chances.get(kind) ?? 0;
  }

  ofFamily(kind: Kind): number {
    return relativesOf(kind).reduce((sum, relative) => sum + this.of(relative), 0);
  }

  /** The likeliest kind of the likeliest family. */
  likeliest(): Kind {
    const [kind] = KINDS[this.#category].toSorted(
      (a, b) => this.ofFamily(b) - this.ofFamily(a) || this.of(b) - this.of(a),
    );
    return kind!;
  }

  /** Moves the share `trust` of the probability to the family that a feed or a detector states. */
  given(stated: Kind | null, trust: number): KindChances {
    if (!stated || !this.#chances.has(stated)) return this;
    return new KindChances(this.#category, (kind) => {
      const seen = familyOf(kind) === familyOf(stated) ? this.of(kind) / this.ofFamily(stated) : 0;
      const told = STATED_KIND_SHARE * Number(kind === stated) + (1 - STATED_KIND_SHARE) * seen;
      return trust * told + (1 - trust) * this.of(kind);
    });
  }

  /** A unit vector of square roots. Categories share its places, since a search stays within one. */
  toVector(): Float32Array {
    const families = Float32Array.from(familiesIn(this.#category), (family) =>
      Math.sqrt(this.ofFamily(family)),
    );
    const kinds = Float32Array.from(this.#chances.values(), Math.sqrt);
    const vector = new Float32Array(KIND_DIMENSIONS);
    vector.set(joined([scaled(families, Math.sqrt(1 - FINE_SHARE)), scaled(kinds, Math.sqrt(FINE_SHARE))]));
    return vector;
  }
}
