import { stripVTControlCharacters } from 'node:util';
import { decodeHTMLStrict } from 'entities';
import { withoutControls } from '../../../core/controlCharacters.ts';

const MAX_LENGTH = 300;
/** Anything but single spaces between ASCII words that hold no tag or entity. Most values have none of it. */
const UNCLEAN = /[^ -~]|<|&\S|^ | $| {2}/;

/** Plain text on one line, from a value that may hold HTML entities, tags or control characters. */
export function cleanText(value: string): string {
  if (value.length <= MAX_LENGTH && !UNCLEAN.test(value)) return value;
  // Twice, since exports often escape what was already escaped.
  const decoded = decodeHTMLStrict(
    decodeHTMLStrict(stripVTControlCharacters(value.slice(0, 4 * MAX_LENGTH))),
  );
  return withoutControls(decoded)
    .replace(/<\/?[a-z][^<>]*>/gi, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .slice(0, MAX_LENGTH)
    .toWellFormed()
    .normalize();
}
