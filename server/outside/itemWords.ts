import type { Item } from '../../core/api/scans.ts';

const MOST_WORDS = 8;
/** Letters alone, so that no number, handle or address that was written in the photo leaves with them. */
const PLAIN_WORD = /^\p{L}[\p{L}\p{M}'’-]{0,19}$/u;
const SLEEVES = { none: 'sleeveless', short: 'short sleeve', long: 'long sleeve' };

const plainWords = (text: string): string[] =>
  text
    .toLowerCase()
    .split(/[\s,;]+|[.!](?!\S)/)
    .filter((word) => PLAIN_WORD.test(word))
    .slice(0, MOST_WORDS);

/** What the outside search is asked for: a short line of plain words, whatever the description holds. */
export function itemWords({
  description,
  colour,
  cut = {},
  kind,
  category,
}: Pick<Item, 'description' | 'colour' | 'cut' | 'kind' | 'category'>): string {
  const described = plainWords(description);
  const isUnsaid = (word: string): boolean =>
    !described.some((said) => said.split('-').includes(word) || said === word);
  const traits = [
    colour,
    cut.pattern === 'plain' ? '' : cut.pattern,
    cut.sleeves && SLEEVES[cut.sleeves],
    cut.length,
  ];
  const before = plainWords(traits.join(' ')).filter(isUnsaid);
  // A category such as "bottom" is a poor search word, so it serves only where there is no other.
  const after = plainWords(kind ?? (described.length === 0 ? category : '')).filter(isUnsaid);
  return [...before, ...described, ...after].join(' ');
}
