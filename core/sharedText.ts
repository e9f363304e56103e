import { SHARED_TEXT_LENGTH } from './limits.ts';
import { isShortLink, postOf } from './socialPost.ts';

/** Spaces, controls, quotes, general punctuation and symbols, East Asian punctuation, and emoji. */
const NEVER_IN_A_LINK = /[^!-~\u00c0-\u1fff\u2c00-\u2fff\u3040-\ud7ff]|["<>`]/;
const WITH_SCHEME = /https?:\/\/[^/?#].*/i;
const WITHOUT_SCHEME = /^[^a-z\d]*([a-z\d-]+(?:\.[a-z\d-]+)+\/.*)/i;
const BRACKET_DEPTH: Record<string, number> = { '(': 1, '[': 1, '{': 1, ')': -1, ']': -1, '}': -1 };
const SENTENCE_MARKS = ".,;:!?'*";

/** A closing bracket belongs to the link only if the link opened one. */
function withoutProse(link: string): string {
  let end = 0;
  for (let depth = 0; end < link.length; end++) {
    depth += BRACKET_DEPTH[link.charAt(end)] ?? 0;
    if (depth < 0) break;
  }
  while (SENTENCE_MARKS.includes(link.charAt(end - 1))) end--;
  return link.slice(0, end);
}

const leadsToPost = (link: string): boolean => postOf(link) !== null || isShortLink(link);

function linkIn(word: string): string[] {
  const written = WITH_SCHEME.exec(word)?.[0];
  if (written) return [withoutProse(written)].filter((link) => WITH_SCHEME.test(link));
  // Without a scheme, "this.or/that" is prose unless it is plainly an address.
  const bare = WITHOUT_SCHEME.exec(word)?.[1];
  if (!bare) return [];
  const link = withoutProse(`https://${bare}`);
  return /^www\./i.test(bare) || leadsToPost(link) ? [link] : [];
}

/** The link in what an app shared: the first that leads to a post, or else the first of all. */
export function findLink(text: string): string | null {
  const links = text.slice(0, SHARED_TEXT_LENGTH).split(NEVER_IN_A_LINK).flatMap(linkIn);
  return links.find(leadsToPost) ?? links[0] ?? null;
}
