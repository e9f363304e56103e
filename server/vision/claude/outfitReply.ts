import * as z from 'zod';
import { aspectsOf, CUTS } from '../../../core/cut.ts';
import { ALL_KINDS, CATEGORY_OF_KIND } from '../../../core/kinds.ts';
import { DETECTED_ITEMS } from '../../../core/limits.ts';
import { CATEGORIES } from '../../../core/taxonomy.ts';
import type { Photo, Detection } from '../types.ts';

const COLOUR_LENGTH = 30;
const DESCRIPTION_LENGTH = 120;

// The API takes no minimum or maximum, so ranges are checked in code.
const askedItem = z.object({
  category: z.enum(CATEGORIES),
  kind: z.enum([...ALL_KINDS, 'other']),
  colour: z.string(),
  length: z.enum([...CUTS.length, 'unknown']),
  sleeves: z.enum([...CUTS.sleeves, 'unknown']),
  pattern: z.enum([...CUTS.pattern, 'unknown']),
  description: z.string(),
  box: z.object({ x1: z.number(), y1: z.number(), x2: z.number(), y2: z.number() }),
});

/** The structured output that Claude is asked for. Boxes are corners in pixels. */
export const outfitSchema = z.object({ items: z.array(askedItem) });

// Enum values can come back in another capitalisation.
const lowerCase = z.string().toLowerCase();
const givenItem = askedItem.extend({
  category: lowerCase.pipe(z.enum(CATEGORIES)),
  kind: lowerCase,
  length: lowerCase.optional(),
  sleeves: lowerCase.optional(),
  pattern: lowerCase.optional(),
});
const replySchema = z.object({ items: z.array(givenItem) });
export type ReplyItem = z.infer<typeof givenItem>;

/** Writing in a photo can steer these words, so they are cut to one short line that any store can hold. */
const oneLine = (text: string, length: number): string =>
  text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, length)
    .toWellFormed();

function span(from: number, to: number, size: number): [start: number, length: number] {
  const clamp = (pixel: number): number => Math.min(size, Math.max(0, pixel));
  return [clamp(Math.min(from, to)) / size, Math.abs(clamp(to) - clamp(from)) / size];
}

type Size = Pick<Photo, 'width' | 'height'>;

function toDetection(item: ReplyItem, size: Size): Detection {
  const { box } = item;
  const [x, w] = span(box.x1, box.x2, size.width);
  const [y, h] = span(box.y1, box.y2, size.height);
  const kind = ALL_KINDS.find((known) => known === item.kind) ?? null;
  // The kind decides, so that a blazer is outerwear here as it is in the catalogue.
  const category = kind ? CATEGORY_OF_KIND[kind] : item.category;
  const answered = aspectsOf({ category, kind }).filter((aspect) => item[aspect]);
  const told = answered.filter((aspect) => CUTS[aspect].some((value) => value === item[aspect]));
  return {
    category,
    kind,
    colour: oneLine(item.colour, COLOUR_LENGTH).toLowerCase(),
    cut: Object.fromEntries(told.map((aspect) => [aspect, item[aspect]])),
    description: oneLine(item.description, DESCRIPTION_LENGTH),
    box: { x, y, w, h },
    statedBy: Object.fromEntries(['kind', 'colour', 'box', ...answered].map((field) => [field, 'claude'])),
  };
}

/** Throws on a reply that cannot be used, because only an empty list may mean "No outfit found". */
export function readOutfitReply(json: string, size: Size): Detection[] {
  const { items } = replySchema.parse(JSON.parse(json));
  const detections = items
    .map((item) => toDetection(item, size))
    .filter(({ box }) => box.w * size.width >= 1 && box.h * size.height >= 1);
  if (items.length > 0 && detections.length === 0) throw new Error('Claude put no box inside the photo');
  return detections.slice(0, DETECTED_ITEMS);
}
