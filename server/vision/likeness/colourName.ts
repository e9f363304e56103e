import { labOf, medianLab, type Lab } from './lab.ts';

/** Shades as cloth takes them in photos, which are duller than a screen's pure colours. */
const SHADES: Record<string, string[]> = {
  black: ['0c0c0e', '222226', '262220'],
  charcoal: ['434448'],
  grey: ['6c6c70', '929294', 'b0b0b2'],
  white: ['f8f8f8', 'dcdce2', 'dad8d4'],
  cream: ['f0e6d0', 'e0d8c4'],
  beige: ['ccb8a0', 'ab9c88', 'e0c8b0'],
  tan: ['b88850', 'a06c40', 'c8a070'],
  brown: ['6c452c', '45302a', '786050', '8c4c2c'],
  burgundy: ['661c2c', '48202a'],
  red: ['c0202c', '961c24', 'e04040'],
  coral: ['f08070'],
  orange: ['e87428', 'c45824', 'f0a050'],
  peach: ['f8c0a0'],
  yellow: ['f0d840', 'f0e490'],
  mustard: ['c89c28'],
  olive: ['646438', '444830', '8c8860'],
  green: ['309050', '204834', '80b850', '78987c'],
  mint: ['b0e0c8'],
  teal: ['207880', '1c4850'],
  turquoise: ['40b8c0'],
  'light blue': ['a8c4e0', '88a4c4', 'c4dcec'],
  blue: ['2854b0', '486488', '4888cc', '283890'],
  navy: ['1c2444', '2c3854'],
  lilac: ['c4b0dc', 'd8cce8'],
  purple: ['68388c', '48284c', '9060a8'],
  pink: ['f0b8c8', 'e86c9c', 'd02c74', 'c89098', 'f0d4d4'],
};

const NAMED = Object.entries(SHADES).flatMap(([name, shades]) =>
  shades.map((shade) => ({ name, lab: labOf(Buffer.from(shade, 'hex')) })),
);

/** Light and shade change a cloth's lightness far more than its hue. */
const LIGHTNESS_WEIGHT = 0.7;

/** Light and shade keep one cloth's pixels about this near each other. */
const SAME_CLOTH = 22;
/** With less of the garment in its commonest colour, no one colour describes it. */
const LEAST_SHARE = 0.3;
const TRY_EVERY = 30;

const gap = (p: Lab, q: Lab): number =>
  Math.sqrt((LIGHTNESS_WEIGHT * (p[0] - q[0])) ** 2 + (p[1] - q[1]) ** 2 + (p[2] - q[2]) ** 2);

/** The everyday name of a garment's commonest colour. The median of a whole print would be a grey that is not in it. */
export function colourName(colours: Lab[]): string {
  const commonest = colours
    .filter((_, index) => index % TRY_EVERY === 0)
    .map((tried) => colours.filter((colour) => gap(colour, tried) < SAME_CLOTH))
    .reduce((most, group) => (group.length > most.length ? group : most));
  if (commonest.length < LEAST_SHARE * colours.length) return 'multicoloured';
  const main = medianLab(commonest);
  return NAMED.reduce((best, shade) => (gap(shade.lab, main) < gap(best.lab, main) ? shade : best)).name;
}
