import { cleanText } from '../catalogue/offers/cleanText.ts';
import type { Markup } from './Markup.ts';

/** It parts a page's own name from the site's. */
const TITLE_BREAK = /\s[|–—·•:-]\s|:\s|｜/;
const LEAST_SHARE = 0.75;
const LEAST_OVERLAP = 0.6;

const lettersOf = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');

/** Runs of three letters, which compare names in any script, with or without spaces. */
function runsOf(text: string): Set<string> {
  const letters = lettersOf(text);
  return new Set(
    Array.from({ length: Math.max(letters.length - 2, 0) }, (_, at) => letters.slice(at, at + 3)),
  );
}

/** What a page calls itself. Its own product, and that one's picture, go by much the same name. */
export class Headings {
  readonly main: string;
  /** The letters of the site's name, if Open Graph has that as its title and so tells of the site, not of this page. */
  readonly previewedSite: string | null;
  readonly #runs: Set<string>[];

  constructor(markup: Markup) {
    const [shared = '', title = ''] = ['og:title', 'title'].map((name) => cleanText(markup.first(name)));
    const longestPart = title.split(TITLE_BREAK).reduce((a, b) => (b.length > a.length ? b : a));
    const inTitle = (text: string): number => runsOf(text).intersection(runsOf(longestPart)).size;
    // A page may also have its logo, or help for screen readers, as an h1.
    const headings = markup
      .all('h1')
      .map(cleanText)
      .sort((a, b) => inTitle(b) - inTitle(a));
    const [heading = longestPart] = headings;

    const siteName = cleanText(markup.first('og:site_name'));
    // The title names the site beside the heading: "Bigshop.com: Midi Skirt", or "Midi Skirt at Bigshop's store".
    const mentions = (text: string): number => lettersOf(text).split(lettersOf(shared)).length;
    const isSite =
      (siteName === shared || mentions(title) > mentions(heading)) &&
      siteName !== heading &&
      heading.length > 2 * shared.length &&
      inTitle(heading) > 0 &&
      !/product/i.test(markup.first('og:type'));
    this.previewedSite = (isSite && lettersOf(shared)) || null;
    this.main = (!this.previewedSite && shared) || headings[0] || (this.previewedSite ? longestPart : title);

    const titles = [this.previewedSite ? longestPart : shared, title].filter(Boolean);
    this.#runs = [...titles, ...titles.map((one) => one.split(TITLE_BREAK)[0]!), ...headings]
      .filter((name) => lettersOf(name) !== this.previewedSite)
      .map(runsOf);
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

  /** Whether a text, such as "Photo 1 of Waffle Polo", has the whole of the main heading in it. */
  isIn(text: string): boolean {
    const letters = lettersOf(this.main);
    return letters.length > 2 && lettersOf(text).includes(letters);
  }
}
