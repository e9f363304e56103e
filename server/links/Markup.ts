import { Parser, type Handler } from 'htmlparser2';
import { imageSource } from './imageSource.ts';
import { parseJsonLd } from './jsonLd.ts';
import { MAX_FOUND, MAX_VALUE_LENGTH, type Thing } from './things.ts';

type Attributes = Record<string, string>;

interface Element {
  /** The item whose properties this element's children are. */
  scope: Thing;
  isLinked?: boolean;
  isHidden?: boolean;
  /** Its text is not shown as the page's own and today's. */
  isAside?: boolean;
  /** Takes the element's text when it closes. */
  finish?: (text: string) => void;
}

/** The picture on Instagram's embed page, which is larger than its preview and not cropped. */
export const EMBEDDED = 'EmbeddedMediaImage';

const MAX_DEPTH = 1000;
const MAX_VALUES = 5;
const TEXT_LENGTH = 300;
const STRUCK = /^(s|del|strike)$/;
const STRUCK_STYLE = /line-through|strike|crossed/i;
/** A copy of a crossed-out price for screen readers is no more today's than the price is. */
const FORMER_STYLE =
  /sr-only|visually-?hidden|offscreen|screen-?reader|compare-?at|(old|was|former|original)[-_]*price|price[-_]*(old|was|former|original)/i;
/** A price and no word, but for a currency's. A bare whole number could be a size. */
const ONLY_A_PRICE =
  /^(?!\d+$)(?:[A-Z]{0,3}\p{Sc}|[A-Z]{3})? ?\d[\d.,' ]{0,15}(?:\p{Sc}|[A-Z]{3}|\p{Ll}{2}\.?)? ?\*?$/u;
const HIDDEN_STYLE = /(?<!overflow-|[xy]-|:)hidden(?!-)|d-none(?! d-)|display: ?none/;
/** Their text is not shown on the page. */
const UNSHOWN = /^(script|style|svg|template|noscript)$/;

/** The parser's cost grows with the square of a page's nesting, so once that is too deep every further element is taken as empty. */
class ShallowParser extends Parser {
  readonly #depth: () => number;
  #isFlat = false;

  constructor(handler: Partial<Handler>, depth: () => number) {
    super(handler);
    this.#depth = depth;
  }

  protected override isVoidElement(name: string): boolean {
    this.#isFlat ||= this.#depth() > MAX_DEPTH;
    return this.#isFlat || super.isVoidElement(name);
  }
}

/** What a page declares, gathered as it streams by. No tree of it is kept. */
export class Markup {
  /** `<meta>` and `<link>` values by name, and the texts of `title` and `h1`. */
  readonly tags = new Map<string, string[]>();
  /** The items that are no other's property. */
  readonly things: Thing[] = [];
  /** Microdata properties that lie outside any item. */
  readonly loose: Thing = Object.create(null);
  readonly images: { alt: string; address: string }[] = [];
  /** Texts that are crossed out beside the page's heading. */
  readonly struck: { text: string; isHidden?: boolean }[] = [];
  /** Prices that are shown there, and not crossed out. */
  readonly plain: string[] = [];
  /** The text of the scripts that are not JSON-LD. */
  scripts = '';
  inBody = false;

  /** False from the first subheading or linked picture after an `h1`: other products' tiles may follow. */
  #isBesideHeading = true;
  /** The plain text since the last tag. */
  #run = '';
  readonly #open: Element[] = [];
  /** The texts being gathered, innermost last. */
  readonly #texts: { text: string; limit: number }[] = [];
  readonly #parser = new ShallowParser(
    {
      onopentag: (name, attributes) => this.#enter(name, attributes),
      ontext: (text) => this.#take(text),
      onclosetag: () => this.#leave(),
    },
    () => this.#open.length,
  );

  write(html: string): void {
    this.#parser.write(html);
  }

  all(name: string): string[] {
    return this.tags.get(name) ?? [];
  }

  first(name: string): string {
    return this.all(name)[0] ?? '';
  }

  /** One of Open Graph's facts about a product, such as `price:amount`. */
  openGraph(name: string): string {
    return this.first(`product:${name}`) || this.first(`og:${name}`);
  }

  #take(text: string): void {
    const gathered = this.#texts.at(-1);
    // Indentation would use up the limit.
    const line = (): string => text.replace(/\s+/g, ' ');
    if (gathered && gathered.text.length < gathered.limit) gathered.text += line();
    const isPlain = this.#isBesideHeading && !this.#open.at(-1)?.isAside;
    if (isPlain && this.#run.length < TEXT_LENGTH) this.#run += line();
  }

  #endRun(): void {
    const run = this.#run.trim();
    if (ONLY_A_PRICE.test(run)) keep(this.plain, run);
    this.#run = '';
  }

  #note(name: string, value = ''): void {
    const values = this.all(name);
    const usable = value.trim() !== '' && value.length <= MAX_VALUE_LENGTH;
    if (usable && values.length < MAX_VALUES && this.tags.size < MAX_FOUND)
      this.tags.set(name, [...values, value.trim()]);
  }

  #enter(name: string, attributes: Attributes): void {
    this.#endRun();
    const parent = this.#open.at(-1);
    const outer = parent?.scope ?? this.loose;
    const style = `${attributes.class} ${attributes.style}`;
    const isStruck = STRUCK.test(name) || STRUCK_STYLE.test(style);
    const element: Element = {
      scope: outer,
      isLinked: name === 'a' || parent?.isLinked,
      isHidden: parent?.isHidden || 'hidden' in attributes || HIDDEN_STYLE.test(style),
      isAside: parent?.isAside || isStruck || UNSHOWN.test(name) || FORMER_STYLE.test(style),
    };
    const takers: ((text: string) => void)[] = [];
    this.#open.push(element);
    this.inBody ||= name === 'body';

    const tag = attributes.property ?? attributes.name ?? attributes['http-equiv'];
    if (name === 'meta' && tag) this.#note(tag.toLowerCase(), attributes.content);
    if (name === 'base' || (name === 'link' && /^(canonical|image_src)$/.test(attributes.rel ?? ''))) {
      this.#note(attributes.rel ?? name, attributes.href);
    }
    if (name === 'img') this.#noteImage(attributes);
    if (name === 'h1' || (name === 'title' && !parent?.isAside))
      takers.push((text) => this.#note(name, text));
    if (/^h[1-3]$/.test(name) || (name === 'img' && element.isLinked)) this.#isBesideHeading = name === 'h1';
    if (this.#isBesideHeading && isStruck)
      takers.push((text) => keep(this.struck, { text, isHidden: element.isHidden }));
    if (name === 'script') {
      const isJsonLd = /ld\+json/i.test(attributes.type ?? '');
      takers.push((text) => (isJsonLd ? keep(this.things, parseJsonLd(text)) : (this.scripts += text)));
    }

    const properties = attributes.itemprop?.toLowerCase().split(/\s+/, MAX_VALUES) ?? [];
    const give = (value: unknown): void => {
      for (const property of properties) keep((outer[property] ??= []) as unknown[], value);
    };
    if ('itemscope' in attributes || attributes.itemtype) {
      element.scope = Object.assign(Object.create(null), { '@type': [attributes.itemtype] });
      if (properties.length === 0 || outer === this.loose) keep(this.things, element.scope);
      give(element.scope);
    } else if (properties.length > 0) {
      const value = attributes.content || (name === 'img' ? imageSource(attributes) : undefined);
      const address =
        properties.includes('name') || properties.includes('brand') ? undefined : attributes.href;
      if (value ?? address) give(value ?? address);
      else takers.push(give);
    }

    if (takers.length === 0) return;
    this.#texts.push({ text: '', limit: name === 'script' ? Infinity : TEXT_LENGTH });
    element.finish = (text) => takers.forEach((take) => take(text));
  }

  #noteImage(attributes: Attributes): void {
    if (attributes.class?.includes(EMBEDDED)) this.#note(EMBEDDED, attributes.src);
    const address = attributes.alt?.trim() && imageSource(attributes);
    if (address) keep(this.images, { alt: attributes.alt!.slice(0, TEXT_LENGTH), address });
  }

  #leave(): void {
    this.#endRun();
    const finish = this.#open.pop()?.finish;
    if (!finish) return;
    const { text, limit } = this.#texts.pop()!;
    const line = text.slice(0, limit);
    const outer = this.#texts.at(-1);
    if (outer && limit !== Infinity && outer.text.length < outer.limit) outer.text += line;
    finish(line);
  }
}

function keep<Value>(list: Value[], value: Value): void {
  if (list.length < MAX_FOUND) list.push(value);
}
