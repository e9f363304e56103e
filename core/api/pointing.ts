import * as z from 'zod';
import { COLOURS } from '../colours.ts';
import { ALL_KINDS } from '../kinds.ts';
import { idSchema } from './common.ts';
import { cutSchema } from './cut.ts';
import type { Box, Point } from './scans.ts';

/** The least width and height of a box that a shopper draws. */
export const LEAST_BOX_SIDE = 0.01;
/** A box that is drawn to the photo's edge can pass it by a rounding error. */
const EDGE = 1 + 1e-6;

const OUTSIDE = 'Must lie inside the photo, from 0 to 1';
const fraction = z.number().min(0, OUTSIDE).max(1, OUTSIDE);
const side = z.number().min(LEAST_BOX_SIDE, `The box is empty. Give it at least ${LEAST_BOX_SIDE}`);

const drawnBoxSchema = z
  .object({ x: fraction, y: fraction, w: side, h: side })
  .refine(({ x, y, w, h }) => x + w <= EDGE && y + h <= EDGE, OUTSIDE);

/** What a shopper points at, with a tap or a dragged box. */
export type Target = { point: Point } | { box: Box };

/** POST /scans/:id/items. */
export const targetSchema = z
  .object({ point: z.object({ x: fraction, y: fraction }), box: drawnBoxSchema })
  .partial()
  .refine(({ point, box }) => !point !== !box, 'Send either point or box')
  .transform(({ point, box }): Target => (box ? { box } : { point: point! }));

/** PATCH /scans/:id/items/:itemId. Another colour or cut finds the same piece in that colour or cut. */
export const correctionSchema = z
  .object({ box: drawnBoxSchema, kind: z.enum(ALL_KINDS), colour: z.enum(COLOURS), ...cutSchema.shape })
  .partial()
  .strict()
  .refine((change) => Object.keys(change).length > 0, 'Send box, kind, colour, length, sleeves or pattern');
export type Correction = z.infer<typeof correctionSchema>;

export const itemParamsSchema = z.object({ id: idSchema, itemId: idSchema });
export const similarParamsSchema = itemParamsSchema.extend({ productId: idSchema });

/** POST /scans/:id/people, where `index` counts the scan's `people` from 0. */
export const personChoiceSchema = z.object({ index: z.number().int().min(0) });
