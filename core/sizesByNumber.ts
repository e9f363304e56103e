// What the numbers in a size mean. Texts here are in upper case, with single spaces and a decimal point.
import { isSized, type Size, type SizeSystem } from './sizes.ts';
import type { Category, Department } from './taxonomy.ts';

export interface SizeContext {
  category: Category;
  department?: Department;
  /** The system of bare numbers: the row's `size_system`, or else its shop's. */
  system?: string;
  /** What all of a product's sizes show together, where one alone may be a waist or a dress size. */
  byWaist?: boolean;
}

type Span = readonly [least: number, most: number];

export const SMALLEST_ADULT_EU_SHOE = 33;
const SMALLEST_WAIST = 23;
/** The most that the two numbers of one size differ by, as in "8/10". */
const DOUBLE_SIZE = 2;

const NUMBER = String.raw`\d+(?:\.\d+)?`;
const NUMBERS = String.raw`${NUMBER}(?: ?[-/] ?${NUMBER}(?![\d.]))?`;
const SYSTEM = 'USA?|UK|GB|EUR?|DE|FR|IT|AU|BR|CN|JP|MEX';
const SYSTEM_FIRST = new RegExp(String.raw`\b(${SYSTEM})[ :.-]*(${NUMBERS})`, 'g');
const SYSTEM_LAST = new RegExp(String.raw`(${NUMBERS}) ?\(?(${SYSTEM})\b`, 'g');
const NAMES_SYSTEM_LAST = new RegExp(String.raw`^${NUMBERS} ?\(?(${SYSTEM})\b(?![ :.-]*\d+(\.\d)?\)?$)`);

export const LEG = 'X?[SL]|[RTP]|REG(?:ULAR)?|STANDARD|TALL|PETITE|SHORT|LONG';
const BARE = new RegExp(String.raw`^(${NUMBERS})(?:[ /(-]*(?:${LEG}|[A-EMNW]|PLUS)| ?\(${NUMBER})?\)?$`);
const WAIST =
  /(?:^|^L ?\d\d[ /X]*)(?:W|WAIST):? ?(\d\d)(?!\d)|^(\d\d) ?(?:W[ /X]*(?:\d\d|L)|X ?L?\d\d|[ /]L ?\d\d|"|IN(?:CH)?\b|WAIST)/;
const TROUSERS = new RegExp(String.raw`^(\d\d?)(?: ?([-/ ]) ?(\d\d) ?[L"]?|[ /(-]*(${LEG})\)?|W)?$`);

const [MENS, WOMENS] = ["(?:M|MEN'?S?)", "(?:W|WOMEN'?S?)"];
const shoeSizeFor = (wearer: string): RegExp[] => [
  new RegExp(String.raw`\b${wearer}:? ?(${NUMBER})`),
  new RegExp(String.raw`(${NUMBER}) ?${wearer}\b`),
];
const [MENS_SHOE, WOMENS_SHOE] = [shoeSizeFor(MENS), shoeSizeFor(WOMENS)];
/** A width, or whom a shoe is for: "10 D(M) US", "Women's 8". */
const SHOE_WORDS =
  /(?<=\d)[ (-]*(?:[2-6]E|E{2,4}|AA|WW|XW|[A-EMNRW])\b\)?(?: ?\([MNW]\))?|\b(?:(?:WO)?MEN'?S?|MED(?:IUM)?|(?:EXTRA |X-?)?WIDE|NARROW)\b|\b[MW](?= ?\d)/g;

/** German sizes are the EU ones. France and Italy share that scale for shoes, but not for clothes. */
function systemNamed(name: string | undefined, category: Category): SizeSystem | undefined {
  const code = name?.trim().toUpperCase() ?? '';
  if (/^(EUR?|DE)$/.test(code) || (category === 'shoes' && /^(FR|IT)$/.test(code))) return 'EU';
  if (code === 'UK' || code === 'GB') return 'UK';
  return /^USA?$/.test(code) ? 'US' : undefined;
}

const isWithin = (number: number, [least, most]: Span): boolean => number >= least && number <= most;

/** "8-12" takes in 10 and "8/10" is both. In "12/32" the second number is a leg, or of another system. */
function valuesOf(numbers: string, step: number): string[] {
  const [first = '', last = first] = numbers.split(/ ?[-/] ?/).map((end) => end.replace(/^0(?=[1-9])/, ''));
  const isRange = numbers.includes('-');
  if (!isWithin(+last - +first, [0, isRange ? 6 * step : DOUBLE_SIZE])) return [first];
  const between = [];
  for (let value = +first + step; isRange && value < +last; value += step) between.push(String(value));
  return [...new Set([first, last, ...between])];
}

const inSystem = (system: SizeSystem, numbers: string, category: Category): Size[] =>
  valuesOf(numbers, category === 'shoes' ? 0.5 : system === 'waist' ? 1 : 2).map((value) => ({
    system,
    value,
  }));

/** The even numbers that on such trousers can only be a waist. */
function evenWaists(
  leg: 'number' | 'word' | null,
  system: SizeSystem | undefined,
  department?: Department,
): Span {
  if (system && system !== 'EU' && department !== 'women') return [24, 44];
  if (department === 'men') return [24, leg === 'number' || !system ? 42 : 36];
  if (leg === 'number') return [24, 32];
  // Women's plus sizes end at 28 in the US and at 32 in the UK, and EU sizes start at 30.
  return system === 'EU' ? [24, 28] : system === 'UK' ? [34, 34] : [30, system ? 34 : 32];
}

/** Whether a trouser size that names no system is a waist. Undefined if that does not show. */
export function isWaist(text: string, { department, system: stated }: SizeContext): boolean | undefined {
  const [, first, mark, second, word] = TROUSERS.exec(text) ?? [];
  if (!first) return undefined;
  if (+first < SMALLEST_WAIST) return false;
  const step = Number(second) - +first;
  const isDouble =
    mark === '-' ? isWithin(step, [1, DOUBLE_SIZE]) : step === 2 && +first >= 32 && department !== 'men';
  const leg = word ? 'word' : isWithin(Number(second), [26, 38]) && !isDouble ? 'number' : null;
  const system = systemNamed(stated, 'bottom');
  if (!leg && !system) return undefined;
  return (
    isWithin(+first, +first % 2 === 1 ? [SMALLEST_WAIST, 49] : evenWaists(leg, system, department)) ||
    undefined
  );
}

/** After a slash comes the leg. */
const waistsOf = (numbers: string): Size[] => inSystem('waist', numbers.replace(/ ?\/.*/, ''), 'bottom');

function namedSizes(numbers: string, name: string, context: SizeContext): Size[] {
  const { category, department, byWaist } = context;
  const system = systemNamed(name, category);
  if (!system) return [];
  if (category !== 'bottom' || system === 'EU' || parseFloat(numbers) < SMALLEST_WAIST)
    return inSystem(system, numbers, category);
  const isByWaist = department !== 'women' || (byWaist ?? isWaist(numbers, { ...context, system }));
  if (isByWaist === undefined) return [];
  return isByWaist ? waistsOf(numbers) : inSystem(system, numbers, category);
}

function bareShoeSizes(numbers: string, stated: string | undefined): Size[] {
  const system = systemNamed(stated, 'shoes');
  const first = parseFloat(numbers);
  // No other scale of Europe or America has these numbers.
  if (isWithin(first, [SMALLEST_ADULT_EU_SHOE, 52]) && (system || !stated))
    return inSystem('EU', numbers, 'shoes');
  return system && isWithin(first, system === 'EU' ? [16, 52] : [1, 18])
    ? inSystem(system, numbers, 'shoes')
    : [];
}

/** A shop that states its system also sells brands that keep their own, so a number off its scale stays unknown. */
function bareGarmentSizes(
  numbers: string,
  { category, department, system: stated, byWaist }: SizeContext,
): Size[] {
  const system = systemNamed(stated, category);
  const first = parseFloat(numbers);
  if (!system || first % 2 !== 0) return [];
  const isChest = category === 'outerwear' && department !== 'women' && isWithin(first, [34, 56]);
  // A man's 16 is a collar.
  const isDressSize =
    department !== 'men' && first <= (category === 'bottom' && byWaist !== false ? SMALLEST_WAIST : 32);
  const isOnScale = system === 'EU' ? isWithin(first, [30, 70]) : isChest || isDressSize;
  return isOnScale ? inSystem(system, numbers, category) : [];
}

/** Leaves the numbers and their systems. Of "M 8 / W 9.5" it leaves the one for the shoe's department. */
function shoeNumbers(text: string, { department }: SizeContext): string[] {
  const form = /^\d/.test(text) ? 1 : 0;
  const [mens, womens] = [MENS_SHOE, WOMENS_SHOE].map((forms) => forms[form]!.exec(text)?.[1]);
  if (!mens || !womens)
    return [
      text
        .replace(SHOE_WORDS, '')
        .replace(/ +/g, ' ')
        .replace(/^ |[ (-]*\)?$/g, ''),
    ];
  const system = /\bUS\b/.test(text) ? 'US ' : '';
  return { men: [mens], women: [womens], all: [mens, womens] }[department ?? 'all'].map(
    (number) => system + number,
  );
}

function sizesNumbered(text: string, context: SizeContext): Size[] {
  const bare = BARE.exec(text)?.[1];
  if (bare)
    return context.category === 'shoes'
      ? bareShoeSizes(bare, context.system)
      : bareGarmentSizes(bare, context);
  return NAMES_SYSTEM_LAST.test(text)
    ? [...text.matchAll(SYSTEM_LAST)].flatMap(([, numbers, name]) => namedSizes(numbers!, name!, context))
    : [...text.matchAll(SYSTEM_FIRST)].flatMap(([, name, numbers]) => namedSizes(numbers!, name!, context));
}

export function sizesByNumber(text: string, context: SizeContext): Size[] {
  const { category, byWaist } = context;
  if (!isSized(category)) return [];
  if (category === 'shoes') return shoeNumbers(text, context).flatMap((one) => sizesNumbered(one, context));
  if (category === 'bottom') {
    const waist = WAIST.exec(text);
    if (waist) return waistsOf(waist[1] ?? waist[2]!);
    const [, first, mark, second] = TROUSERS.exec(text) ?? [];
    if (first && (byWaist ?? isWaist(text, context)))
      return waistsOf(mark === '-' && +second! - +first <= DOUBLE_SIZE ? `${first}-${second}` : first);
  }
  // "M (8-10)". A single number beside a letter is as often a brand's own.
  return sizesNumbered(/^[2-5]?X*[SML] ?\((\d+ ?[-/] ?\d+)\)$/.exec(text)?.[1] ?? text, context);
}
