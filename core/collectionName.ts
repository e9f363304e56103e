// Hermes has no Intl.Segmenter, and the phone must count as the server does.
import { countGraphemes } from 'unicode-segmenter/grapheme';

export const visibleLength = (text: string): number => countGraphemes(text);

/** Two names are duplicates when their keys are equal. */
export const nameKey = (name: string): string => name.trim().normalize('NFC').toLowerCase();
