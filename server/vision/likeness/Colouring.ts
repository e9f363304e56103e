import { readFileSync } from 'node:fs';
import { COLOURS, SWATCHES, type Colour } from '../../../core/colours.ts';
import { SMALL_CATEGORIES, type Category } from '../../../core/taxonomy.ts';
import { fittedPath } from '../fittedPath.ts';
import { Weights } from '../graphs/Weights.ts';
import { clothDistance, labOfHex, medianLab, type Lab } from './lab.ts';
import { shadesOf } from './shades.ts';
import { dot, softmax } from './vectors.ts';

const prompts = new Weights(readFileSync(fittedPath('colours.safetensors')));
const NAMES = COLOURS.map((name) => ({ name, shades: shadesOf(name), prompt: prompts.get(name).data }));

/** Light and shade keep one cloth's pixels about this near each other. */
const SAME_CLOTH = 22;
/** With less of the garment in its commonest colour, no one colour describes it. */
const LEAST_SHARE = 0.3;
const TRY_EVERY = 30;

/** What a name's log-odds gain for each unit of its prompt's cosine, of its distance in Lab, and from Claude. */
const LOG_ODDS = { prompt: 240, distance: -0.5, stated: 6 };

/** In log-odds. People say black, grey and yellow far more often, most of all of cloth, which the prompts do not know. */
function rarity(name: Colour, category: Category): number {
  if (name !== 'silver' && name !== 'gold') return name === 'charcoal' ? 2 : 0;
  return SMALL_CATEGORIES.includes(category) ? 2 : 5;
}

/** Pixels this near a shade of their name stay as they are, which tells one product's navy from another's. */
const NEAR_ENOUGH = 10;

/** The eye tells navy from black by a tint that it would not notice between two whites. */
function deepened([l, a, b]: Lab): Lab {
  const gain = Math.sqrt(66 / (l + 16));
  return [l, gain * a, gain * b];
}

/** The largest group of pixels that could be one cloth. */
function commonestOf(pixels: Lab[]): Lab[] {
  let [centre, most] = [pixels[0]!, 0];
  for (let tried = 0; tried < pixels.length; tried += TRY_EVERY) {
    let count = 0;
    for (const pixel of pixels) count += Number(clothDistance(pixel, pixels[tried]!) < SAME_CLOTH);
    if (count > most) [centre, most] = [pixels[tried]!, count];
  }
  return pixels.filter((pixel) => clothDistance(pixel, centre) < SAME_CLOTH);
}

/** A garment's colour as a person sees it. Pixels alone take a white shirt in shade for grey, and SigLIP does not. */
export class Colouring {
  readonly #pixels: Lab[];
  /** The commonest colour. The median of a whole print would be a grey that is not in it. */
  readonly #main: Lab;
  readonly #mainShare: number;
  /** For each name, its shade that is nearest to the main colour, and its chance. */
  readonly #shades: Lab[];
  readonly #chances: Float32Array;

  constructor(
    { colours: pixels, embedding }: { colours: Lab[]; embedding: Float32Array },
    category: Category,
    stated: readonly Colour[] = [],
  ) {
    const commonest = commonestOf(pixels);
    this.#pixels = pixels;
    this.#main = medianLab(commonest);
    this.#mainShare = commonest.length / pixels.length;
    const gap = (shade: Lab): number => clothDistance(deepened(shade), deepened(this.#main));
    this.#shades = NAMES.map(({ shades }) => shades.reduce((a, b) => (gap(b) < gap(a) ? b : a)));
    this.#chances = softmax(
      Float32Array.from(
        NAMES,
        ({ name, prompt }, index) =>
          LOG_ODDS.prompt * dot(embedding, prompt) +
          LOG_ODDS.distance * gap(this.#shades[index]!) +
          LOG_ODDS.stated * Number(stated.includes(name)) -
          rarity(name, category),
      ),
    );
  }

  get name(): Colour | 'multicoloured' {
    if (this.#mainShare < LEAST_SHARE) return 'multicoloured';
    return COLOURS[this.#chances.indexOf(Math.max(...this.#chances))]!;
  }

  /** The pixels, with the main colour moved to where its name would be. */
  asSeen(): Lab[] {
    const pulls = this.#shades.map(
      (shade, index) =>
        this.#chances[index]! * Math.max(0, 1 - NEAR_ENOUGH / clothDistance(shade, this.#main)),
    );
    return this.#moved((axis) =>
      this.#shades.reduce((sum, shade, index) => sum + pulls[index]! * (shade[axis] - this.#main[axis]), 0),
    );
  }

  /** The pixels, with the main colour changed and a print's other colours kept. */
  dyed(colour: Colour): Lab[] {
    const swatch = labOfHex(SWATCHES[colour].slice(1));
    return this.#moved((axis) => swatch[axis] - this.#main[axis]);
  }

  /** The way from this colour to another among SigLIP's embeddings. */
  stepTo(colour: Colour): Float32Array {
    return prompts
      .get(colour)
      .data.map((value, i) =>
        NAMES.reduce((rest, { prompt }, index) => rest - this.#chances[index]! * prompt[i]!, value),
      );
  }

  #moved(along: (axis: 0 | 1 | 2) => number): Lab[] {
    const [l, a, b] = [along(0), along(1), along(2)];
    return this.#pixels.map((pixel) => {
      const share = Math.min(1, Math.max(0, 2 - clothDistance(pixel, this.#main) / SAME_CLOTH));
      return [pixel[0] + share * l, pixel[1] + share * a, pixel[2] + share * b];
    });
  }
}
