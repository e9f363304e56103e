import { PHOTO_LONG_EDGE, PHOTO_MAX_BYTES } from '../../../core/limits.ts';
import { Refusal } from '../../errors.ts';

export const photoTooLarge = (): Refusal =>
  new Refusal(
    'photo_too_large',
    `This photo is over ${PHOTO_MAX_BYTES / 2 ** 20} MB. Save it as a JPEG of at most ${PHOTO_LONG_EDGE} pixels a side.`,
  );
