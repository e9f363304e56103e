import { Refusal } from '../../errors.ts';
import { FEED_MAX_BYTES, FEED_MAX_ROWS, ROW_MAX_CHARACTERS } from './limits.ts';

/** The feed as a whole cannot be used. The message never holds the feed's address. */
export class FeedError extends Refusal {
  constructor(message: string) {
    super('bad_request', message);
  }
}

export const cutOff = (where: string): FeedError =>
  new FeedError(`The feed is cut off: it ends ${where}. Download or export it again.`);

export const rowTooLong = (row: number): FeedError =>
  new FeedError(`Row ${row} is longer than the limit of ${ROW_MAX_CHARACTERS / 1e6} million characters.`);

export const tooManyRows = (): FeedError =>
  new FeedError(`The feed has more rows than the limit of ${FEED_MAX_ROWS / 1e6} million.`);

export const feedTooLarge = (): FeedError =>
  new FeedError(`The feed is larger than the limit of ${FEED_MAX_BYTES / 1e9} GB.`);

/** Of a format that has no place for one, so that every row would be skipped. */
export class UnknownCurrency extends FeedError {
  constructor() {
    super('This file does not say which currency its prices are in. To add it, give that with --currency.');
  }
}
