import { isCountry } from './countries.ts';
import { SHARED_TEXT_LENGTH } from './limits.ts';
import { isShortLink, postOf } from './socialPost.ts';

/** Spaces, controls, quotes, general punctuation and symbols, East Asian punctuation, and emoji. */
const NEVER_IN_A_LINK = /[^!-~\u00c0-\u1fff\u2c00-\u2fff\u3040-\ud7ff]|["<>`]/;
const WITH_SCHEME = /https?:\/\/[^/?#].*/i;
/** After a label such as "Link:", or any marks. The second group is the domain's ending. */
const WITHOUT_SCHEME = /^(?:[a-z]+:(?!\/))?[^a-z\d]*((?:[a-z\d][a-z\d-]*\.)+([a-z\d-]+)\/.*)/i;
/** The endings that shops and link shorteners use, besides countries' codes. */
const SHOP_ENDING =
  /^(com|net|org|uk|eu|app|link|shop|store|style|fashion|boutique|clothing|online|example)$/i;
/** Thai, Chinese, Japanese and Korean put no space between a link and the next word. */
const UNSPACED = /[\u0e00-\u0e7f\u3040-\ud7ff]/;
const BRACKET_DEPTH: Record<string, number> = { '(': 1, '[': 1, '{': 1, ')': -1, ']': -1, '}': -1 };
const SENTENCE_MARKS = ".,;:!?'*";

/** Such letters are the link's own when they start a part of it, as in `/商品` and `?q=服`, or when its path goes on. */
function withoutUnspacedWords(link: string): string {
  const start = link.search(UNSPACED);
  if (start < 0 || /[/=+_-]/.test(link.charAt(start - 1))) return link;
  const [words = ''] = link.slice(start).split(/https?:/i);
  return /\/|\.html|\?\w+=/.test(words) ? link : link.slice(0, start);
}

/** A closing bracket belongs to the link only if the link opened one. */
function withoutProse(text: string): string {
  const link = withoutUnspacedWords(text);
  let end = 0;
  for (let depth = 0; end < link.length; end++) {
    depth += BRACKET_DEPTH[link.charAt(end)] ?? 0;
    if (depth < 0) break;
  }
  while (SENTENCE_MARKS.includes(link.charAt(end - 1))) end--;
  return link.slice(0, end);
}

const leadsToPost = (link: string): boolean => postOf(link) !== null || isShortLink(link);

function writtenLinkIn(word: string): string[] {
  const written = WITH_SCHEME.exec(word)?.[0];
  return written ? [withoutProse(written)].filter((link) => WITH_SCHEME.test(link)) : [];
}

/** Without a scheme, "this.or/that" is prose unless it is plainly an address. */
function bareLinkIn(word: string): string[] {
  const [, bare, ending = ''] = WITHOUT_SCHEME.exec(word) ?? [];
  if (!bare || WITH_SCHEME.test(word)) return [];
  const isAddress = /^www\./i.test(bare) || SHOP_ENDING.test(ending) || isCountry(ending.toUpperCase());
  return isAddress ? [withoutProse(`https://${bare}`)] : [];
}

/** The link in what an app shared: a post's before any other, then one with its scheme, then the first. */
export function findLink(text: string): string | null {
  const words = text.slice(0, SHARED_TEXT_LENGTH).split(NEVER_IN_A_LINK);
  const links = [...words.flatMap(writtenLinkIn), ...words.flatMap(bareLinkIn)];
  return links.find(leadsToPost) ?? links[0] ?? null;
}
