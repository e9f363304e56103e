import * as z from 'zod';
import { STYLES } from '../taxonomy.ts';
import { amountSchema, currencySchema, idSchema, textSchema, timeSchema } from './common.ts';
import { displayPriceSchema, FILTERS, matchSchema } from './products.ts';

/** Twice the items that a scan can have. */
export const MAX_CHOSEN = 48;
export const PICK_TITLE_LENGTH = 200;

/** The title names the product once it has left its shop. */
const fixedPickSchema = z.object({
  itemId: idSchema,
  productId: idSchema,
  // jsonb refuses half of a surrogate pair.
  title: textSchema.max(PICK_TITLE_LENGTH).refine((title) => !/\p{Cs}/u.test(title), 'Send whole characters'),
});
export type FixedPick = z.infer<typeof fixedPickSchema>;

/** `hidden` is by "Not for me". `other` is never sent: a reader takes a newer server's reason for it. */
const LOST_REASONS = ['gone', 'hidden', 'department', ...FILTERS, 'other'] as const;
export type LostReason = (typeof LOST_REASONS)[number];

export const lostPickSchema = fixedPickSchema.extend({
  reason: z.enum(LOST_REASONS).optional().catch('other'),
});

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
  /** When the latest of them was made. It is never past the server's clock. */
  changedAt: timeSchema,
  /** The server raises it with each write, so the newer of two replies is known without a clock. */
  revision: z.number().int().optional(),
});
export type Choices = z.infer<typeof choicesSchema>;

/** PUT /scans/:id/choices. It replaces them all: what is left out is cleared, and the time is now. */
export const newChoicesSchema = choicesSchema.partial().strict();

/** An item's fixed pick; `skip` to leave it out; or `best` to leave it to the rule. */
const itemChoiceSchema = z.union([fixedPickSchema.omit({ itemId: true }), z.enum(['skip', 'best'])]);

/** PATCH /scans/:id/choices. Each choice that is sent stands unless a later one of the same thing is stored. */
export const choiceChangeSchema = choicesSchema
  .pick({ budget: true, style: true, total: true, price: true, changedAt: true })
  .extend({
    /** By the item's id. */
    items: z
      .record(idSchema, itemChoiceSchema)
      .refine((items) => Object.keys(items).length <= MAX_CHOSEN, `Send at most ${MAX_CHOSEN}`),
  })
  .partial()
  .strict();
export type ChoiceChange = z.infer<typeof choiceChangeSchema>;

const leftOutSchema = z.object({
  itemId: idSchema,
  reason: z.enum(['skipped', 'over_limit', 'no_match']).catch('no_match'),
  /** The lowest limit above this one whose look has the item. */
  leastLimit: z.number().nullable(),
  /** With `no_match`: the band for one piece is the cause, and a match has this price. */
  nearestPrice: displayPriceSchema.optional(),
  /** With `no_match`: it has close matches, but other items have taken them all. */
  taken: z.boolean().optional(),
});
export type LeftOut = z.infer<typeof leftOutSchema>;

export const lookSchema = z.object({
  /** What the picks cost together. */
  total: z.number(),
  currency: z.string(),
  approximate: z.boolean(),
  /** The total that was asked for. Without one, each item has its best match. */
  limit: z.number().nullable(),
  picks: z.array(z.object({ itemId: idSchema, match: matchSchema, fixed: z.boolean() })),
  leftOut: z.array(leftOutSchema),
  /** How many of the picks say "Check size". */
  sizesToCheck: z.number().int().optional(),
  /** Fixed picks that the shopper can no longer buy. Their items were fitted anew. */
  lost: z.array(lostPickSchema),
});
export type ScanLook = z.infer<typeof lookSchema>;
