import { setImmediate, setTimeout as sleep } from 'node:timers/promises';
import { TextDecoder } from 'node:util';
import { getEncoding } from 'encoding-sniffer';
import { postOf } from '../../core/socialPost.ts';
import { cleanText } from '../catalogue/offers/cleanText.ts';
import type { Fetched } from '../outbound/guardedFetch.ts';
import { Headings } from './Headings.ts';
import { EMBEDDED, Markup } from './Markup.ts';
import { isLogoOrAvatar, isWallTitle } from './notThePost.ts';
import { pageProduct, type PageProduct } from './pageProduct.ts';

const MAX_CHARACTERS = 3_000_000;
/** Once a picture is known, the rest of a page may add a product, but is not worth the whole link's time. */
const PATIENCE_MS = 2000;

/** Best first. */
const PICTURE_TAGS = [
  EMBEDDED,
  'og:image',
  'og:image:secure_url',
  'og:image:url',
  'twitter:image',
  'twitter:image:src',
  'image_src',
];
/** How many are tried of each source. */
const TRIED = { product: 2, tags: 4, named: 2 };

export interface HtmlDocument {
  /** Best first. A login wall and a profile have none. */
  pictures: URL[];
  product: PageProduct | null;
  /** Where a page that only forwards the browser leads, as some short links do. */
  forwardsTo: URL | null;
}

function decoderFor(start: Buffer, contentType: string | null): TextDecoder {
  const transportLayerEncodingLabel = /charset="?([\w-]+)/i.exec(contentType ?? '')?.[1];
  const encoding = getEncoding(start, { transportLayerEncodingLabel, defaultEncoding: 'utf-8' });
  // The standard's two encodings that are not meant for text.
  return new TextDecoder(/^(replacement|x-user-defined)$/.test(encoding) ? 'utf-8' : encoding);
}

async function readMarkup({ headers, body }: Fetched, isPost: boolean): Promise<Markup> {
  const markup = new Markup();
  const chunks = body[Symbol.asyncIterator]() as AsyncIterator<Buffer>;
  let decoder: TextDecoder | undefined;
  let patience: Promise<null> | undefined;
  for (let characters = 0; characters <= MAX_CHARACTERS;) {
    const next = await (patience ? Promise.race([chunks.next().catch(() => null), patience]) : chunks.next());
    if (!next || next.done) break;
    decoder ??= decoderFor(next.value, headers.get('content-type'));
    const text = decoder.decode(next.value, { stream: true });
    markup.write(text);
    characters += text.length;
    // A fast site's chunks are all there at once, and would be read with no turn for anyone else.
    await setImmediate();
    if (!markup.inBody || !(markup.tags.has('og:image') || markup.tags.has(EMBEDDED))) continue;
    if (isPost) break;
    patience ??= sleep(PATIENCE_MS, null, { ref: false });
  }
  return markup;
}

/** The pictures that the page describes with its own heading, as a shop that declares nothing does its product's. */
function namedPictures({ images }: Markup, headings: Headings): string[] {
  return images
    .map(({ alt, address }) => ({ address, alt: cleanText(alt) }))
    .map(({ alt, address }) => ({ address, alt, rating: headings.rate(alt, false) }))
    .filter(({ alt, rating }) => rating > 0 || headings.isIn(alt))
    .toSorted((a, b) => b.rating - a.rating)
    .map(({ address }) => address);
}

/** A post is read only until its picture is known. */
export async function readDocument(reply: Fetched): Promise<HtmlDocument> {
  const { url } = reply;
  const isPost = !!postOf(url.href);
  const markup = await readMarkup(reply, isPost);
  if (markup.first('og:type') === 'profile' || isWallTitle(markup.first('title'))) {
    return { pictures: [], product: null, forwardsTo: null };
  }

  const headings = new Headings(markup);
  const own = isPost ? null : pageProduct(markup, url, headings);
  const firstOf = (addresses: string[], count: number): string[] => [...new Set(addresses)].slice(0, count);
  const tagged = firstOf(
    PICTURE_TAGS.flatMap((name) => markup.all(name)),
    TRIED.tags,
  );
  const named = firstOf(isPost ? [] : namedPictures(markup, headings), TRIED.named);
  const site = isPost ? null : headings.previewedSite;
  const addresses = [
    // Before og:image, which many shops fill with their logo.
    ...firstOf(own?.pictures ?? [], TRIED.product),
    ...(site ? [...named, ...tagged] : [...tagged, ...named]),
  ];
  const base = URL.parse(markup.first('base'), url.href) ?? url;
  const pictures = [...new Set(addresses)]
    .flatMap((address) => URL.parse(address, base.href) ?? [])
    .filter((picture) => !isLogoOrAvatar(picture, site));
  // A marketplace that keeps its markup from robots still heads the page with its product's name and picture.
  const isUndeclared = site && named.length > 0 && markup.first('og:type') !== 'article';
  const undeclared = isUndeclared ? { title: headings.main, brand: null, filing: '', price: null } : null;
  const target = /^\d+\s*;\s*url=['"]?([^'"]+)/i.exec(markup.first('refresh'))?.[1];
  return {
    pictures,
    product: own?.product ?? undeclared,
    forwardsTo: target && pictures.length === 0 ? URL.parse(target, base.href) : null,
  };
}
