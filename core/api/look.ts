import * as z from 'zod';
import { LEFT_OUT_REASONS } from '../look.ts';
import { STYLES } from '../taxonomy.ts';
import { amountSchema, currencySchema, idSchema, textSchema, timeSchema } from './common.ts';
import { displayPriceSchema, matchSchema } from './products.ts';

/** Twice the items that a scan can have. */
const MAX_CHOSEN = 48;
export const PICK_TITLE_LENGTH = 200;

/** The title names the product once it has left its shop. */
const fixedPickSchema = z.object({
  itemId: idSchema,
  productId: idSchema,
  // jsonb refuses half of a surrogate pair.
  title: textSchema.max(PICK_TITLE_LENGTH).refine((title) => !/\p{Cs}/u.test(title), 'Send whole characters'),
});
export type FixedPick = z.infer<typeof fixedPickSchema>;

/** What a scan remembers. Where it has no budget or style, the profile's holds. */
export const choicesSchema = z.object({
  budget: z
    .object({ min: amountSchema, max: amountSchema, currency: currencySchema })
    .refine(({ min, max }) => min <= max, { path: ['max'], message: 'Must not be below min' })
    .nullable(),
  style: z.enum(STYLES).nullable(),
  /** The most that the whole look may cost. While it is not `active`, each piece has its own budget. */
  total: z.object({ amount: amountSchema, currency: currencySchema, active: z.boolean() }).nullable(),
  picks: z.array(fixedPickSchema).max(MAX_CHOSEN),
  /** Ids of items. */
  skips: z.array(idSchema).max(MAX_CHOSEN),
  /** What the look cost when it was last shown, for the list of scans. */
  price: displayPriceSchema.extend({ amount: z.number().min(0), currency: currencySchema }).nullable(),
  /** Of two phones' choices the later stand, whichever arrive first. */
  changedAt: timeSchema,
});
export type Choices = z.infer<typeof choicesSchema>;

/** PUT /scans/:id/choices. It replaces them all: what is left out is cleared, and the time is now. */
export const newChoicesSchema = choicesSchema.partial().strict();

export const lookSchema = z.object({
  /** What the picks cost together. */
  total: z.number(),
  currency: z.string(),
  approximate: z.boolean(),
  /** The total that was asked for. Without one, each item has its best match. */
  limit: z.number().nullable(),
  picks: z.array(z.object({ itemId: idSchema, match: matchSchema, fixed: z.boolean() })),
  leftOut: z.array(
    z.object({ itemId: idSchema, reason: z.enum(LEFT_OUT_REASONS), leastLimit: z.number().nullable() }),
  ),
  /** Fixed picks that can no longer be bought. Their items were fitted anew. */
  lost: z.array(fixedPickSchema),
});
export type ScanLook = z.infer<typeof lookSchema>;
