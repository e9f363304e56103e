import { cleanText } from '../catalogue/offers/cleanText.ts';
import type { Markup } from './Markup.ts';

/** What follows is usually the shop's name. */
const TITLE_BREAK = /\s[|–—·•-]\s|:\s|｜/;
const LEAST_SHARE = 0.75;
const LEAST_OVERLAP = 0.6;

/** Runs of three letters, which compare names in any script, with or without spaces. */
function runsOf(text: string): Set<string> {
  const letters = text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return new Set(
    Array.from({ length: Math.max(letters.length - 2, 0) }, (_, at) => letters.slice(at, at + 3)),
  );
}

/** What a page calls itself. Its own product, and that one's picture, go by much the same name. */
export class Headings {
  readonly main: string;
  readonly #runs: Set<string>[];

  constructor(markup: Markup) {
    const titles = ['og:title', 'title'].map((name) => cleanText(markup.first(name))).filter(Boolean);
    const headings = markup.all('h1').map(cleanText);
    this.main = cleanText(markup.first('og:title')) || headings[0] || titles[0] || '';
    this.#runs = [...titles, ...titles.map((title) => title.split(TITLE_BREAK)[0]!), ...headings].map(runsOf);
  }

  /** From 0, for the name of something else, to 1. A picture's name must be most of a heading, not a part. */
  rate(name: string, mayBePart = true): number {
    const runs = runsOf(name);
    const ratings = this.#runs.map((heading) => {
      const shared = runs.intersection(heading).size;
      const overlap = (2 * shared) / (runs.size + heading.size);
      return overlap >= LEAST_OVERLAP || (mayBePart && shared / runs.size >= LEAST_SHARE) ? overlap : 0;
    });
    return Math.max(0, ...ratings);
  }
}
