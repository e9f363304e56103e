import { Parser } from 'htmlparser2';
import type { Fetched } from '../outbound/guardedFetch.ts';
import { isWallTitle } from './notThePost.ts';

const MAX_CHARACTERS = 3_000_000;
const TITLE_LENGTH = 200;
const ADDRESS_LENGTH = 8000;
const MAX_PICTURES = 4;

/** The picture on Instagram's embed page, which is larger than its preview and not cropped. */
const EMBEDDED = 'EmbeddedMediaImage';
/** Best first. */
const PICTURE_TAGS = [
  EMBEDDED,
  'og:image',
  'og:image:secure_url',
  'og:image:url',
  'twitter:image',
  'twitter:image:src',
];

export interface Page {
  /** Best first. A login wall and a profile have none. */
  pictures: URL[];
  /** Where a page that only forwards the browser leads, as some short links do. */
  forwardsTo: URL | null;
}

/** Keeps no stack of open elements, whose cost would grow with the square of a page's nesting. */
class FlatParser extends Parser {
  protected override isVoidElement(): boolean {
    return true;
  }
}

/** Reads no more of the page than it needs. */
export async function readPage({ url, body }: Pick<Fetched, 'url' | 'body'>): Promise<Page> {
  const tags = new Map<string, string[]>();
  let title = '';
  let inTitle = false;
  let inBody = false;

  function note(name: string, value = ''): void {
    const values = tags.get(name) ?? [];
    const usable = value.trim() !== '' && value.length <= ADDRESS_LENGTH;
    if (usable && values.length < MAX_PICTURES) tags.set(name, [...values, value.trim()]);
  }

  const parser = new FlatParser({
    onopentag(element, attributes) {
      inTitle = element === 'title' && !inBody;
      inBody ||= element === 'body';
      if (element === 'base') note('base', attributes.href);
      if (element === 'img' && attributes.class?.includes(EMBEDDED)) note(EMBEDDED, attributes.src);
      const name = attributes.property ?? attributes.name ?? attributes['http-equiv'];
      if (element === 'meta' && name) note(name.toLowerCase(), attributes.content);
    },
    ontext(text) {
      if (inTitle) title = (title + text).slice(0, TITLE_LENGTH);
    },
  });

  let characters = 0;
  for await (const chunk of body.setEncoding('utf8') as AsyncIterable<string>) {
    parser.write(chunk);
    characters += chunk.length;
    if (characters > MAX_CHARACTERS || (inBody && (tags.has('og:image') || tags.has(EMBEDDED)))) break;
  }

  const first = (name: string): string => tags.get(name)?.[0] ?? '';
  const base = URL.parse(first('base'), url.href) ?? url;
  const addresses = new Set(PICTURE_TAGS.flatMap((name) => tags.get(name) ?? []));
  const pictures = [...addresses].flatMap((address) => URL.parse(address, base.href) ?? []);
  const showsNoPost = first('og:type') === 'profile' || isWallTitle(title.trim());
  const target = /^\d+\s*;\s*url=['"]?([^'"]+)/i.exec(first('refresh'))?.[1];
  return {
    pictures: showsNoPost ? [] : pictures.slice(0, MAX_PICTURES),
    forwardsTo: target && pictures.length === 0 ? URL.parse(target, base.href) : null,
  };
}
