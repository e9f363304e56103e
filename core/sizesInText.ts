import {
  isSizeChoice,
  isSized,
  keysOfSizes,
  LETTERS,
  ONE_SIZE_KEY,
  SIZE_CHOICES,
  SIZED_CATEGORIES,
  sizeLabel,
  type Size,
  type SizedCategory,
  type SizeSystem,
} from './sizes.ts';
import type { Category, Department } from './taxonomy.ts';

export interface SizeContext {
  category: Category;
  department?: Department;
  /** The feed's `size_system`. */
  system?: string;
}

export interface ShopSize {
  /** As the shop writes it. Empty if it states none. */
  label: string;
  keys: string[];
}

const MAX_LENGTH = 40;
const ONE_SIZE =
  /^(ONE[ -]?SIZE.*|O\/?S|OSF[AM]|U|UNI|UNIQUE|UNICA|TU|FREE ?SIZE|(TAILLE|TALLA|TAGLIA) UNI\w+|EINHEITSGROSSE|EEN MAAT)$/;
const AGE =
  /\b\d+ ?(Y|YRS?|YEARS?|ANS?|ANOS?|ANNI|J|JAHRE?|JAAR|MO|MTHS?|MONTHS?|MOIS|MESES|MESI|MONATE?)\b|\b\d+ ?- ?\d+ ?M\b|\b(KIDS?|CHILD|YOUTH|TODDLER|INFANT|BABY|NEWBORN|AGE|Y(XS|S|M|L|XL))\b/;
/** On shoes and trousers the same letters are widths and lengths. */
const SHORT_AGE = /^([2-5]T|(3|6|9|12|18|24|36) ?M|([2-9]|1[0-6]) ?A)$/;
/** The comma of "36,5" is a decimal one, and that of "4,5,6" is not. */
const SEPARATOR = /[;|]|,(?!5(?!\d|,\d))/;
const SMALLEST_ADULT_EU_SHOE = 33;

const LETTER = String.raw`(?:X{0,5}[SL]|[2-5]X[SL]|M)`;
const LETTER_RUN = new RegExp(String.raw`(?:^|[ (/])(${LETTER}(?:(?: ?[-/] ?| )${LETTER})*)(?![\w'])`);
const NUMBERS = String.raw`\d+(?:\.\d+)?(?: ?[-/] ?\d+(?:\.\d+)?(?![\d.]))?`;
const SYSTEM = 'USA?|UK|EUR?|DE|FR|IT|AU|BR|CN|JP|MEX';
const SYSTEM_FIRST = new RegExp(String.raw`\b(${SYSTEM})[ :.-]*(${NUMBERS})`, 'g');
const SYSTEM_LAST = new RegExp(String.raw`(${NUMBERS}) ?\(?(${SYSTEM})\b`, 'g');
const BARE = new RegExp(
  String.raw`^(${NUMBERS}) ?(?:[A-EMNPRSTLW]|[2-4]E|STANDARD|REGULAR|TALL|PETITE|SHORT|LONG|WIDE|NARROW)?$`,
);
const WAIST = /^(?:W|WAIST) ?(\d\d)(?!\d)|^(\d\d) ?(?:W[ /X]*\d\d ?L|X ?\d\d|"|IN\b|WAIST)/;

function normalised(text: string): string {
  return text
    .slice(0, MAX_LENGTH)
    .replace(/ ?(½| 1\/2\b)/g, '.5')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase()
    .replace(/[–—]/g, '-')
    .replace(/×/g, 'X')
    .replace(/(\d),(\d)\b/g, '$1.$2')
    .replace(/(\d)\.0\b/g, '$1')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(SIZE|TALLA|TAILLE|TAGLIA|GROSSE|GR\.|MAAT):? /, '');
}

/** "S-L" takes in M, and "S/M" is both. */
function lettersIn(text: string): Size[] {
  const short = text
    .replace(/\bEXTRA[ -]?/g, 'X')
    .replace(/(X?)[ -]?(SMALL|LARGE)\b/g, (all, x: string, word: string) =>
      x ? `X${word[0]}` : all.replace(word, word[0]!),
    )
    .replace(/\bMED(IUM)?\b/g, 'M');
  const run = LETTER_RUN.exec(short);
  // In "32 L" the letter is a length.
  if (!run || /\d $/.test(short.slice(0, run.index + 1))) return [];
  const places = run[1]!
    .split(/[-/ ]+/)
    .map((letter) => letter.replace('2X', 'XX').replace(/^X{3,}/, (xs) => `${xs.length}X`))
    .map((letter) => LETTERS.indexOf(letter));
  if (places.includes(-1)) return [];
  return LETTERS.slice(Math.min(...places), Math.max(...places) + 1).map((value) => ({
    system: 'letters',
    value,
  }));
}

/** German sizes are the EU ones. France and Italy share that scale for shoes, but not for clothes. */
function systemNamed(name: string, category: Category): SizeSystem | undefined {
  if (/^(EUR?|DE)$/.test(name) || (category === 'shoes' && /^(FR|IT)$/.test(name))) return 'EU';
  if (name === 'UK' || name === 'GB') return 'UK';
  return /^USA?$/.test(name) ? 'US' : undefined;
}

function numbered(numbers: string, name: string, { category, department }: SizeContext): Size[] {
  const system = systemNamed(name, category);
  if (!system || !isSized(category)) return [];
  const ends = numbers.split(/ ?[-/] ?/);
  const [first, last] = [Number(ends[0]), Number(ends[ends.length - 1])];
  if (category === 'bottom' && system !== 'EU' && first >= 23) {
    // Men's trousers go by the waist in both countries. A woman's even 26 may be a waist or a dress size.
    const isWaist = department !== 'women' || first % 2 === 1;
    const waists = numbers.includes('-') ? ends : ends.slice(0, 1);
    return isWaist ? waists.map((value) => ({ system: 'waist', value })) : [];
  }
  const between = SIZE_CHOICES[category][system]!.filter((value) => +value > first && +value < last);
  return [...ends, ...(numbers.includes('-') ? between : [])].map((value) => ({ system, value }));
}

function sizesIn(text: string, context: SizeContext): Size[] {
  const { category, system = '' } = context;
  const waist = category === 'bottom' && WAIST.exec(text);
  if (waist) return [{ system: 'waist', value: waist[1] ?? waist[2]! }];

  const bare = BARE.exec(text)?.[1];
  if (bare) {
    // No other scale that shops use for shoes has these numbers. A garment's could be in any.
    const isEuShoe =
      category === 'shoes' && parseFloat(bare) >= SMALLEST_ADULT_EU_SHOE && parseFloat(bare) <= 52;
    const stated = system.trim().toUpperCase();
    return numbered(bare, isEuShoe && /^(US|UK|)$/.test(stated) ? 'EU' : stated, context);
  }
  const named = new RegExp(String.raw`^${NUMBERS} ?\(?(${SYSTEM})\b(?![ :.-]*\d+(\.\d)?\)?$)`).test(text)
    ? [...text.matchAll(SYSTEM_LAST)].flatMap(([, numbers, name]) => numbered(numbers!, name!, context))
    : [...text.matchAll(SYSTEM_FIRST)].flatMap(([, name, numbers]) => numbered(numbers!, name!, context));
  return category === 'shoes' ? named : [...lettersIn(text), ...named];
}

/** Null if it is a child's. */
function adultSizesIn(written: string, context: SizeContext): Size[] | null {
  const { category } = context;
  const text = normalised(written);
  const sizes = isSized(category) ? sizesIn(text, context) : [];
  const isChilds =
    category === 'shoes'
      ? sizes.some(({ system, value }) => system === 'EU' && +value < SMALLEST_ADULT_EU_SHOE)
      : category !== 'bottom' && isSized(category) && SHORT_AGE.test(text);
  // "7-8 M" is a shoe of medium width.
  return isChilds || (AGE.test(text) && !(category === 'shoes' && /\d ?M$/.test(text))) ? null : sizes;
}

/** Reads a size as shops write it, or the list of them that some give in one row. Null if it is a child's. */
export function readShopSize(label: string, context: SizeContext): ShopSize | null {
  if (ONE_SIZE.test(normalised(label))) return { label, keys: [ONE_SIZE_KEY] };
  const listed = label.split(SEPARATOR).filter((written, index) => index === 0 || written.trim());
  const adult = listed.map((written) => adultSizesIn(written, context)).filter((sizes) => sizes !== null);
  return adult.length > 0 ? { label, keys: keysOfSizes(adult.flat()) } : null;
}

/** Reads `top=M`, `shoes=EU39` or `bottom=W30`. Otherwise it returns what to tell the user. */
export function parseSizeOption(option: string): { category: SizedCategory; size: Size } | string {
  const [name = '', text = '', ...extra] = option.split('=');
  const wanted = name.trim().toLowerCase();
  const category = SIZED_CATEGORIES.find((sized) => [sized, `${sized}s`, `${sized}es`].includes(wanted));
  if (!category || extra.length > 0) {
    return `Use CATEGORY=SIZE, such as top=M or shoes=EU39. The categories are ${SIZED_CATEGORIES.join(', ')}.`;
  }

  const written = normalised(text);
  const [, system, value = ''] = /^(US|UK|EU) ?(.+)$/.exec(written) ?? [];
  const asWritten = { system: system as SizeSystem, value };
  const read = BARE.test(written) ? [] : sizesIn(written, { category });
  const size = [asWritten, ...(read.length === 1 ? read : [])].find((one) => isSizeChoice(category, one));
  if (size) return { category, size };
  const ranges = (Object.entries(SIZE_CHOICES[category]) as [SizeSystem, string[]][]).map(
    ([system, values]) =>
      [values[0]!, values[values.length - 1]!]
        .map((value) => sizeLabel({ system, value }).replace(' ', ''))
        .join(' to '),
  );
  return `Give one size for ${category}, with its system: ${ranges.join(', ')}.`;
}
