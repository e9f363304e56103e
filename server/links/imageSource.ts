// Which of an <img>'s addresses is that of its largest picture.
import { MAX_VALUE_LENGTH } from './things.ts';

type Attributes = Record<string, string>;

/** Where a page that zooms its pictures, or loads them late, keeps the large one. */
const LARGE_SOURCE = /^data-.*(zoom|hi-?res|large|full)/;
const LATE_SOURCE = /^data-(.*src|original|lazy)$/;
const IMAGE_FILE = /\.(jpe?g|png|webp|avif)(\?|$)/i;

const named = (image: Attributes, pattern: RegExp): string[] =>
  Object.keys(image).flatMap((name) => (pattern.test(name) ? image[name]! : []));

function widest(srcset = ''): string | undefined {
  // An address may hold commas, but no space.
  const words = srcset.slice(0, MAX_VALUE_LENGTH).trim().split(/\s+/);
  const sources = words.slice(1).flatMap((word, before) => {
    const size = /^([\d.]{1,6})[wx](,|$)/.exec(word)?.[1];
    return size ? { size: Number(size), address: words[before]!.replace(/^([\d.]{1,6}[wx])?,/, '') } : [];
  });
  return sources.toSorted((a, b) => b.size - a.size)[0]?.address;
}

export function imageSource(image: Attributes): string | undefined {
  return [
    ...named(image, LARGE_SOURCE).filter((address) => IMAGE_FILE.test(address)),
    widest(image.srcset ?? image['data-srcset']),
    ...named(image, LATE_SOURCE),
    image.src,
  ].find((address) => address && address.length <= MAX_VALUE_LENGTH && !/^\s*data:/.test(address));
}
