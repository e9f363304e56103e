import { DESCRIPTIONS, FIRM, LOOSE, NAMESAKES } from './englishWords.ts';
import { BORROWED, GERMANIC, GERMANIC_LOOKALIKES, ROMANCE, ROMANCE_LOOKALIKES } from './foreignWords.ts';
import type { Sense, Words } from './senses.ts';

export interface Term {
  senses: Sense[];
  /** A loose term follows the shop's filing, and gives way to any firm one. */
  firm: boolean;
  /** Of a language that names a thing first. */
  leads?: boolean;
  /** No garment is named after it, so no filing makes it one: "Sneaker Cleaner". */
  neverWorn?: boolean;
  /** An English word that the other languages use too. */
  borrowed?: boolean;
  /** It may end a longer word. */
  compounds?: boolean;
}

const TERMS = new Map<string, Term>();
function define(phrases: string, traits: Term): void {
  for (const phrase of phrases.split(', ')) {
    const term = { ...traits };
    TERMS.set(phrase, term);
    const plurals = term.leads ? ['s', 'es'] : [/(s|ch)$/.test(phrase) ? 'es' : 's'];
    for (const ending of plurals) if (!TERMS.has(phrase + ending)) TERMS.set(phrase + ending, term);
  }
}
function defineAll(words: Words, traits: Omit<Term, 'senses'>): void {
  for (const [sense, phrases] of Object.entries(words) as [Sense, string][]) {
    define(phrases, { senses: [sense], neverWorn: sense === 'other', ...traits });
  }
}
defineAll(FIRM, { firm: true });
for (const [phrase, senses] of Object.entries(LOOSE)) define(phrase, { senses, firm: false });
define(NAMESAKES, { senses: ['other'], firm: true });
define('socks', { senses: ['underwear'], firm: true, neverWorn: true });
define(DESCRIPTIONS, { senses: [], firm: false });
defineAll(ROMANCE, { firm: true, leads: true });
defineAll(ROMANCE_LOOKALIKES, { firm: false, leads: true });
defineAll(GERMANIC, { firm: true, compounds: true });
defineAll(GERMANIC_LOOKALIKES, { firm: false });
// German also makes longer words of these: "Strickpullover", "Poloshirt".
for (const word of BORROWED.split(', ')) Object.assign(TERMS.get(word)!, { borrowed: true, compounds: true });

const PREPOSITION = /^(a|en|de|di|da|con|avec)$/;
const FRENCH_ROBE: Term = { senses: ['dress'], firm: true, leads: true };
const PHRASE_STARTS = new Set([...TERMS.keys()].map((phrase) => phrase.split(' ')[0]));
const LONGEST_PHRASE = 3;
/** The least letters of each part of a compound, so that "those" is no "Hose". */
const [SHORTEST_START, SHORTEST_END] = [3, 4];
const ENDINGS = new Set(
  [...TERMS].flatMap(([word, { compounds }]) => (compounds ? [word.slice(-SHORTEST_END)] : [])),
);

/** Lower case, with no accents. */
export const folded = (text: string): string =>
  /^[ -~]*$/.test(text)
    ? text.toLowerCase()
    : text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replaceAll('ß', 'ss');

function lastPartOf(word: string): Term | undefined {
  if (!ENDINGS.has(word.slice(-SHORTEST_END))) return undefined;
  for (let start = SHORTEST_START; start <= word.length - SHORTEST_END; start++) {
    const term = TERMS.get(word.slice(start));
    // English has such words too, and its "Jackshirt" need not be a shirt.
    if (term?.compounds) return { ...term, firm: !term.borrowed };
  }
  return undefined;
}

function termAt(words: string[], at: number): { term: Term | undefined; length: number } {
  if (PHRASE_STARTS.has(words[at])) {
    for (let length = Math.min(LONGEST_PHRASE, words.length - at); length > 0; length--) {
      const term = TERMS.get(words.slice(at, at + length).join(' '));
      if (term) return { term, length };
    }
  }
  return { term: lastPartOf(words[at]!), length: 1 };
}

export interface Mention extends Term {
  /** It is the first word of its text. */
  opens: boolean;
}

/** The garments that a text names, in order. The longest phrase wins, so "tank top" is one term. */
export function termsIn(text: string, isFrench = false): Mention[] {
  const words = folded(text).match(/[\p{L}\d]+/gu) ?? [];
  const mentions: Mention[] = [];
  for (let at = 0; at < words.length;) {
    const { term, length } = termAt(words, at);
    // An English robe, which is nightwear, is the last word of its name.
    const isDress =
      length === 1 &&
      /^robes?$/.test(words[at]!) &&
      (isFrench || (at <= 1 && at < words.length - 1 && words[at] === 'robe'));
    if (term?.senses.length) {
      const mention = { ...(isDress ? FRENCH_ROBE : term), opens: at === 0 };
      // "Gonna di jeans" is plainly not English.
      if (term.leads && at === 0 && PREPOSITION.test(words[length] ?? '')) mention.firm = true;
      mentions.push(mention);
    }
    at += length;
  }
  return mentions;
}
