import { Parser, type Handler } from 'htmlparser2';

/** A schema.org item, as JSON-LD writes it. Microdata is brought into the same shape. */
export type Thing = Record<string, unknown>;

type Attributes = Record<string, string>;

interface Element {
  /** The item whose properties this element's children are. */
  scope: Thing;
  isLinked?: boolean;
  /** Takes the element's text when it closes. */
  finish?: (text: string) => void;
}

/** The picture on Instagram's embed page, which is larger than its preview and not cropped. */
export const EMBEDDED = 'EmbeddedMediaImage';

const MAX_DEPTH = 1000;
const MAX_VALUES = 5;
const MAX_FOUND = 500;
const ADDRESS_LENGTH = 8000;
const TEXT_LENGTH = 300;
const STRUCK = /^(s|del|strike)$/;
const STRUCK_STYLE = /line-through|strike|crossed/i;
/** Where a page that loads its pictures late, or zooms them, keeps the large one. */
const LARGE_SOURCE = /^data-.*(zoom|hi-?res|large|full)/;
const LATE_SOURCE = /^data-(.*src|original|lazy)$/;
const IMAGE_FILE = /\.(jpe?g|png|webp|avif)(\?|$)/i;

function widest(srcset = ''): string | undefined {
  // An address may hold commas, but no space.
  const words = srcset.trim().split(/\s+/);
  const sources = words.slice(1).flatMap((word, before) => {
    const size = /^([\d.]{1,6})[wx](,|$)/.exec(word)?.[1];
    return size ? { size: Number(size), address: words[before]!.replace(/^([\d.]{1,6}[wx])?,/, '') } : [];
  });
  return sources.toSorted((a, b) => b.size - a.size)[0]?.address;
}

function sourceOf(image: Attributes): string | undefined {
  const named = (pattern: RegExp): string[] =>
    Object.keys(image).flatMap((name) => (pattern.test(name) ? image[name]! : []));
  const large = named(LARGE_SOURCE).filter((address) => IMAGE_FILE.test(address));
  const srcset = (image.srcset ?? image['data-srcset'])?.slice(0, ADDRESS_LENGTH);
  return [...large, widest(srcset), ...named(LATE_SOURCE), image.src].find(
    (address) => address && !/^\s*data:/.test(address),
  );
}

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
  /** Texts that are shown crossed out beside the page's heading. */
  readonly struck: string[] = [];
  inBody = false;

  /** False from the first subheading or linked picture after an `h1`: other products' tiles may follow. */
  #isBesideHeading = true;
  readonly #open: Element[] = [];
  /** The texts being gathered, innermost last. */
  readonly #texts: { text: string; limit: number }[] = [];
  readonly #parser = new ShallowParser(
    {
      onopentag: (name, attributes) => this.#enter(name, attributes),
      ontext: (text) => {
        const gathered = this.#texts.at(-1);
        // Indentation would use up the limit.
        if (gathered && gathered.text.length < gathered.limit) gathered.text += text.replace(/\s+/g, ' ');
      },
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

  #note(name: string, value = ''): void {
    const values = this.all(name);
    const usable = value.trim() !== '' && value.length <= ADDRESS_LENGTH;
    if (usable && values.length < MAX_VALUES && this.tags.size < MAX_FOUND)
      this.tags.set(name, [...values, value.trim()]);
  }

  #enter(name: string, attributes: Attributes): void {
    const outer = this.#open.at(-1)?.scope ?? this.loose;
    const element: Element = { scope: outer, isLinked: name === 'a' || this.#open.at(-1)?.isLinked };
    const takers: ((text: string) => void)[] = [];
    this.#open.push(element);
    this.inBody ||= name === 'body';

    const tag = attributes.property ?? attributes.name ?? attributes['http-equiv'];
    if (name === 'meta' && tag) this.#note(tag.toLowerCase(), attributes.content);
    if (name === 'base' || (name === 'link' && /^(canonical|image_src)$/.test(attributes.rel ?? ''))) {
      this.#note(attributes.rel ?? name, attributes.href);
    }
    if (name === 'img') this.#noteImage(attributes);
    if (name === 'h1' || (name === 'title' && !this.inBody)) takers.push((text) => this.#note(name, text));
    if (/^h[1-3]$/.test(name) || (name === 'img' && element.isLinked)) this.#isBesideHeading = name === 'h1';
    if (
      this.#isBesideHeading &&
      (STRUCK.test(name) || STRUCK_STYLE.test(`${attributes.class} ${attributes.style}`))
    ) {
      takers.push((text) => keep(this.struck, text));
    }
    const isJsonLd = name === 'script' && /ld\+json/i.test(attributes.type ?? '');
    if (isJsonLd) takers.push((text) => keep(this.things, { '@graph': parseJsonLd(text) }));

    const properties = attributes.itemprop?.toLowerCase().split(/\s+/, MAX_VALUES) ?? [];
    const give = (value: unknown): void => {
      for (const property of properties) keep((outer[property] ??= []) as unknown[], value);
    };
    if ('itemscope' in attributes || attributes.itemtype) {
      element.scope = Object.assign(Object.create(null), { '@type': [attributes.itemtype] });
      if (properties.length === 0 || outer === this.loose) keep(this.things, element.scope);
      give(element.scope);
    } else if (properties.length > 0) {
      const value = attributes.content || (name === 'img' ? sourceOf(attributes) : undefined);
      const address =
        properties.includes('name') || properties.includes('brand') ? undefined : attributes.href;
      if (value ?? address) give(value ?? address);
      else takers.push(give);
    }

    if (takers.length === 0) return;
    this.#texts.push({ text: '', limit: isJsonLd ? Infinity : TEXT_LENGTH });
    element.finish = (text) => takers.forEach((take) => take(text));
  }

  #noteImage(attributes: Attributes): void {
    if (attributes.class?.includes(EMBEDDED)) this.#note(EMBEDDED, attributes.src);
    const address = attributes.alt?.trim() && sourceOf(attributes);
    if (address) keep(this.images, { alt: attributes.alt!.slice(0, TEXT_LENGTH), address });
  }

  #leave(): void {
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

/** Its line breaks are gone by now, which mends the strings that shops' templates leave them in. */
function parseJsonLd(text: string): unknown {
  try {
    return JSON.parse(text.replace(/(\/\*|\/\/)? ?(<!\[CDATA\[|\]\]>|<!--|-->)( ?\*\/)?|; ?$/g, ''));
  } catch {
    return null;
  }
}
