// Hermes has no Intl.Segmenter, and the phone must count as the server does.
import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Spaces, marks with no letter to sit on, and characters that draw nothing, such as the Hangul and Braille blanks. */
const BLANK = /^[\s\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]*$/u;
/** These come along with pasted text and change no letter's look. Joiners do, in emoji and in Persian. */
const UNSEEN = /[\u00AD\u061C\u200B\u200E\u200F\u2060\uFEFF]/g;

export const visibleLength = (text: string): number => countGraphemes(text);

export const isBlank = (text: string): boolean => BLANK.test(text);

/** Two names are duplicates when their keys are equal. */
export const nameKey = (name: string): string =>
  name.replace(UNSEEN, '').trim().normalize('NFC').toLowerCase();
