import type { Cut } from './cut.ts';
import type { Kind } from './kinds.ts';

/** The colours that a piece is named by and that a shopper can ask for, each with a swatch, in a picker's order. */
export const SWATCHES = {
  black: '#1a1a1c',
  charcoal: '#434448',
  grey: '#929294',
  silver: '#c0c2c6',
  white: '#f4f4f4',
  cream: '#f0e6d0',
  beige: '#ccb8a0',
  tan: '#b88850',
  brown: '#6c452c',
  burgundy: '#661c2c',
  red: '#c0202c',
  coral: '#f08070',
  pink: '#ec9cb8',
  peach: '#f8c0a0',
  orange: '#e87428',
  mustard: '#c89c28',
  gold: '#c8a850',
  yellow: '#f0d840',
  olive: '#646438',
  green: '#308050',
  mint: '#b0e0c8',
  teal: '#207880',
  turquoise: '#40b8c0',
  'light blue': '#a8c4e0',
  blue: '#2c58a8',
  navy: '#1c2444',
  purple: '#68388c',
  lilac: '#c4b0dc',
} as const;

export type Colour = keyof typeof SWATCHES;

export const COLOURS = Object.keys(SWATCHES) as [Colour, ...Colour[]];

const PATTERN_WORDS = {
  plain: '',
  striped: 'striped',
  checked: 'checked',
  print: 'printed',
  graphic: 'graphic',
};
const SLEEVE_WORDS = { none: 'sleeveless', short: 'short-sleeved', long: 'long-sleeved' };

/** The sleeves that go without saying. */
const USUAL_SLEEVES: Partial<Record<Kind | 'piece', Cut['sleeves']>> = {
  't-shirt': 'short',
  'polo shirt': 'short',
  'tank top': 'none',
  'long-sleeve top': 'long',
  sweater: 'long',
  sweatshirt: 'long',
  hoodie: 'long',
  abaya: 'long',
};

/** What a piece is called, with all that is sure of its cut and worth saying: "Navy blazer", "Red maxi skirt". */
export function describePiece(colour: string, kind: Kind | 'piece', cut: Cut = {}): string {
  const sleeves = cut.sleeves === USUAL_SLEEVES[kind] || kind === 'sari' ? undefined : cut.sleeves;
  const isMisnamed = sleeves && (kind === 'tank top' || kind === 'long-sleeve top');
  const words = [
    colour,
    cut.pattern && PATTERN_WORDS[cut.pattern],
    sleeves && SLEEVE_WORDS[sleeves],
    (kind === 'dress' || kind === 'skirt') && cut.length,
    isMisnamed ? 'top' : kind,
  ];
  return words
    .filter(Boolean)
    .join(' ')
    .replace(/^./u, (first) => first.toUpperCase());
}
