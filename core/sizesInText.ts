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
import { isWaist, LEG, sizesByNumber, SMALLEST_ADULT_EU_SHOE, type SizeContext } from './sizesByNumber.ts';

export interface ShopSize {
  /** As the shop writes it. Empty if it states none. */
  label: string;
  keys: string[];
}

const MAX_LENGTH = 40;
const ONE_SIZE =
  /^(ONE[ -]?SIZE.*|O\/?S|OSF[AM]|OSZ|1 ?S(IZE|Z)|U|UNI|UNIQUE|UNICA|TU|FREE ?SIZE|(TAILLE|TALLA|TAGLIA) UNI\w+|EINHEITSGROSSE|EEN MAAT)$/;
const AGE =
  /\b\d+ ?(Y|YRS?|YEARS?|ANS?|ANOS?|ANNI|J|JAHRE?|JAAR|MO|MTHS?|MONTHS?|MOIS|MESES|MESI|MONATE?)\b|\b(KIDS?|CHILD|YOUTH|TODDLER|INFANT|BABY|NEWBORN|AGE|Y(XS|S|M|L|XL))\b/;
/** On shoes and trousers the same letters are widths and lengths. */
const SHORT_AGE = /^([2-5]T|(3|6|9|12|18|24|36) ?M|([2-9]|1[0-6]) ?A)$/;
const MONTHS = /\b(\d+) ?- ?(\d+) ?M\b/;
/** The comma of "36,5" is a decimal one, and that of "4,5,6" is not. */
const SEPARATOR = /[;|]|,(?!5(?!\d|,\d))/;

const LETTER = String.raw`(?:X{0,5}[SL]|[2-5]X[SL]|M)`;
const LETTER_RUN = new RegExp(String.raw`(?:^|[ (/])(${LETTER}(?:(?: ?[-/] ?| )${LETTER})*)(?![\w'])`);
/** Other spellings of the letters, each with what it becomes. */
const SPELLINGS: [RegExp, string][] = [
  [/\bEXTRA[ -]?/g, 'X'],
  [/(?:(X)[ -]?|\b)(?:(S)M(?:ALL)?|(L)(?:ARGE|R?G))\b/g, '$1$2$3'],
  [/\bM(?:ED(?:IUM)?|D)\b/g, 'M'],
  [/^(M(?=L$)|L(?=XL$))/, '$1/'],
  [/^1XL\b/, 'XL'],
  // Petite and tall: "PM", "XLT".
  [new RegExp(`^P(${LETTER})$|^(${LETTER})[PT]$`), '$1$2'],
];
/** On trousers, the leg that follows a size: "UK 12/S", "32 L", and "XL / S" but not "XS/S". */
const LEG_AFTER = new RegExp(
  String.raw`(?<=\d)[ /(-]+(?:${LEG})\b|(?<=^(?!XS ?/ ?S$|M ?/ ?L$)${LETTER}) ?/ ?[SL]$`,
);

function normalised(text: string): string {
  return text
    .slice(0, MAX_LENGTH)
    .replace(/ ?([½⅔]| (1\/2|2\/3)\b)/g, '.5')
    .replace(/ ?(⅓| 1\/3\b)/g, '')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase()
    .replace(/[–—]/g, '-')
    .replace(/×/g, 'X')
    .replace(/[’`]/g, "'")
    .replace(/[”“]|''/g, '"')
    .replace(/(\d),(\d)\b/g, '$1.$2')
    .replace(/(\d)\.0\b/g, '$1')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^(SIZE|TALLA|TAILLE|TAGLIA|GROSSE|GR\.|MAAT):? |^T\.? ?(?=\d\d)/, '');
}

/** "S-L" takes in M, and "S/M" is both. */
function lettersIn(text: string, { category }: SizeContext): Size[] {
  const spelt = SPELLINGS.reduce((result, [written, letters]) => result.replace(written, letters), text);
  const short = category === 'bottom' ? spelt.replace(LEG_AFTER, '') : spelt;
  const run = LETTER_RUN.exec(short);
  // In a jacket's "40 L" the letter is a length, but "8-10 M" is a size in two ways.
  if (!run || /(?<![-\d])\d+ $/.test(short.slice(0, run.index + 1))) return [];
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

function sizesIn(text: string, context: SizeContext): Size[] {
  const hasLetters = isSized(context.category) && context.category !== 'shoes';
  return [...(hasLetters ? lettersIn(text, context) : []), ...sizesByNumber(text, context)];
}

/** "3-6 M" is a baby's. "8-10 M" is two dress sizes and their letter, and "7-8 M" a shoe of medium width. */
function isInMonths(text: string, { category }: SizeContext): boolean {
  const [, from, to] = MONTHS.exec(text)?.map(Number) ?? [];
  if (from === undefined || category === 'shoes') return false;
  return !(from >= 6 && from % 2 === 0 && to === from + 2);
}

/** Null if it is a child's. */
function adultSizesIn(written: string, context: SizeContext): Size[] | null {
  const { category } = context;
  const text = normalised(written);
  const sizes = sizesIn(text, context);
  const isChilds =
    category === 'shoes'
      ? sizes.some(({ system, value }) => system === 'EU' && +value < SMALLEST_ADULT_EU_SHOE)
      : category !== 'bottom' && isSized(category) && SHORT_AGE.test(text);
  return isChilds || AGE.test(text) || isInMonths(text, context) ? null : sizes;
}

const listedIn = (label: string): string[] =>
  label.split(SEPARATOR).filter((written, index) => index === 0 || written.trim());

/** Whether the trousers that come in these sizes go by the waist: 26 does beside 25 and 27, and not beside 22. */
export function runsByWaist(labels: string[], context: SizeContext): boolean | undefined {
  const verdicts = labels.flatMap(listedIn).map((written) => isWaist(normalised(written), context));
  return verdicts.includes(false) ? false : verdicts.find(Boolean);
}

/** Reads a size as shops write it, or the list of them that some give in one row. Null if it is a child's. */
export function readShopSize(label: string, context: SizeContext): ShopSize | null {
  if (ONE_SIZE.test(normalised(label))) return { label, keys: [ONE_SIZE_KEY] };
  const adult = listedIn(label)
    .map((written) => adultSizesIn(written, context))
    .filter((sizes) => sizes !== null);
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
  const read = /^[\d.]+$/.test(written) ? [] : sizesIn(written, { category });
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
