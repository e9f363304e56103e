// The phrases that SigLIP compares a garment with to read its cut. training/fitPrompts.ts stores their vectors.
import type { Aspect, Cut } from '../../../core/cut.ts';
import type { Category } from '../../../core/taxonomy.ts';

/** A garment has the value of its nearest phrase. `#` stands for the garment. */
const PHRASES: { [Name in Aspect]: Record<NonNullable<Cut[Name]>, string[]> } = {
  length: {
    mini: ['mini #', 'short #'],
    midi: ['midi #', 'calf-length #'],
    maxi: ['maxi #', 'floor-length #'],
  },
  sleeves: {
    none: ['sleeveless #', '# with thin shoulder straps'],
    short: ['short-sleeved #', '# with short sleeves'],
    long: ['long-sleeved #', '# with long sleeves'],
  },
  pattern: {
    plain: ['plain #', 'solid colour #'],
    striped: ['striped #'],
    checked: ['checked #', 'plaid #'],
    print: [
      'patterned #',
      'floral print #',
      'leopard print #',
      'polka dot #',
      'abstract print #',
      'geometric print #',
    ],
    graphic: ['# with a picture on the front', '# with a slogan', '# with a big logo'],
  },
};

const NOUNS: Record<Aspect, Partial<Record<Category, string[]>>> = {
  length: { dress: ['dress'], bottom: ['skirt'] },
  sleeves: { top: ['top', 'shirt', 'blouse'], dress: ['dress'] },
  pattern: {
    top: ['top', 'shirt', 'blouse'],
    dress: ['dress'],
    bottom: ['trousers', 'skirt', 'shorts'],
    outerwear: ['jacket', 'coat'],
  },
};

const nameOf = (category: string, phrase: string): string => `${category}: ${phrase}`;

export const cutPromptNames = (category: Category, aspect: Aspect, value: string): string[] =>
  (PHRASES[aspect] as Record<string, string[]>)[value]!.map((phrase) => nameOf(category, phrase));

/** Each stored vector's name, and the prompts that it is the mean of. */
export const CUT_PROMPTS: [name: string, prompts: string[]][] = Object.entries(PHRASES).flatMap(
  ([aspect, phrases]) =>
    Object.entries(NOUNS[aspect as Aspect]).flatMap(([category, nouns]) =>
      Object.values<string[]>(phrases)
        .flat()
        .map((phrase): [string, string[]] => [
          nameOf(category, phrase),
          nouns.map((noun) => `a photo of a ${phrase.replace('#', noun)}`),
        ]),
    ),
);
