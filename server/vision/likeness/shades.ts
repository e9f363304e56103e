import { COLOURS, type Colour } from '../../../core/colours.ts';
import { labOfHex, type Lab } from './lab.ts';

/** As cloth takes them in photos: duller than a screen's colours, and bluish where only the sky lights a white or a grey. */
const HEXES: Record<Colour, string[]> = {
  black: ['0c0c0e', '222226', '262220'],
  charcoal: ['434448'],
  grey: ['6c6c70', '929294', 'b0b0b2', '8c94a4'],
  silver: ['b8babe', '909296'],
  white: ['f8f8f8', 'dcdce2', 'dad8d4', 'c4c8dc'],
  cream: ['f0e6d0', 'e0d8c4'],
  beige: ['ccb8a0', 'ab9c88', 'e0c8b0'],
  tan: ['b88850', 'a06c40', 'c8a070'],
  brown: ['6c452c', '45302a', '786050', '8c4c2c'],
  burgundy: ['661c2c', '48202a'],
  red: ['c0202c', '961c24', 'e04040'],
  coral: ['f08070'],
  orange: ['e87428', 'c45824', 'f0a050'],
  peach: ['f8c0a0'],
  gold: ['c8a850', 'a88c50', 'd8c088'],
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

export const shadesOf = (colour: Colour): Lab[] => HEXES[colour].map(labOfHex);

const OTHER_WORDS: Record<string, Colour> = {
  'dark blue': 'navy',
  'navy blue': 'navy',
  'pale blue': 'light blue',
  'sky blue': 'light blue',
  'baby blue': 'light blue',
  'dark grey': 'charcoal',
  'dark red': 'burgundy',
  'off white': 'cream',
  'olive green': 'olive',
  'mint green': 'mint',
  ivory: 'cream',
  khaki: 'beige',
  taupe: 'beige',
  camel: 'tan',
  maroon: 'burgundy',
  wine: 'burgundy',
  lavender: 'lilac',
};

const WORDS = [...Object.keys(OTHER_WORDS), ...COLOURS].sort((a, b) => b.length - a.length);
const ANY_WORD = new RegExp(`\\b(?:${WORDS.join('|')})\\b`, 'g');

/** The colours that a few words name: "Navy blue and off-white" gives navy and cream. */
export function coloursIn(words: string): Colour[] {
  const plain = words.toLowerCase().replaceAll('-', ' ').replaceAll('gray', 'grey');
  return (plain.match(ANY_WORD) ?? []).map((word) => OTHER_WORDS[word] ?? (word as Colour));
}
