import * as z from 'zod';
import { DIFFERENCES } from '../cut.ts';
import { SIGNAL_EVENTS } from '../ranking.ts';
import { FITS } from '../sizes.ts';
import { CATEGORIES, TIERS } from '../taxonomy.ts';
import { amountSchema, idSchema, timeSchema } from './common.ts';
import { cutSchema } from './cut.ts';

/** What a profile can rule out, besides a department. */
export const FILTERS = ['size', 'unknown_size', 'country', 'second_hand'] as const;

/** `other` is never sent. A reader takes a newer server's filter for it. */
export const filterSchema = z.enum([...FILTERS, 'other']).catch('other');

export const displayPriceSchema = z.object({
  amount: z.number(),
  currency: z.string(),
  approximate: z.boolean(),
});

/** A cut with a value that the reader does not know counts as unknown. */
export const sentCutSchema = cutSchema.optional().catch(undefined);

/** What a favourite or a collection keeps of a product. `price` is the shop's own, in major units. */
export const snapshotSchema = z.object({
  title: z.string(),
  retailer: z.string(),
  price: z.number(),
  currency: z.string(),
  imageUrl: z.string(),
  productUrl: z.string(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const matchSchema = snapshotSchema.extend({
  /** The product's id, the same in every scan. */
  id: idSchema,
  sku: z.string(),
  /** Shared by the colourways of one product, of which a list shows only the closest. */
  styleId: idSchema,
  category: z.enum(CATEGORIES),
  displayPrice: displayPriceSchema,
  tier: z.enum(TIERS),
  score: z.number(),
  similarity: z.number(),
  /** The learned term of the score, so that the phone can rank for another style by itself. */
  preference: z.number(),
  /** Null unless the shopper has a size for this category. The price and the link are then this size's. */
  size: z
    .object({ fit: z.enum(FITS).catch('unknown'), label: z.string().nullable() })
    .nullable()
    .optional(),
  secondHand: z.boolean().optional(),
  cut: sentCutSchema,
  /** The plainest way in which its cut surely differs from the item's. */
  difference: z.enum(DIFFERENCES).optional().catch(undefined),
  /** While it is on sale, the price before, in the shop's currency. */
  regularPrice: z.number().nullable().optional(),
  /** Against the scan's `original`, on that piece's matches only. */
  saving: displayPriceSchema.optional(),
});
export type Match = z.infer<typeof matchSchema>;

/** POST /signals. Sending the same `id` twice logs one signal; DELETE /signals/:id takes it back. */
export const newSignalSchema = z.object({
  id: idSchema.optional(),
  productMatchId: idSchema,
  event: z.enum(SIGNAL_EVENTS),
  at: timeSchema.optional(),
});
export type NewSignal = z.infer<typeof newSignalSchema>;

/** GET /dismissals: the products that “Not for me” hides, each with its other colours. DELETE brings them all back. */
export const dismissalsSchema = z.object({
  count: z.number().int(),
  products: z.array(matchSchema.pick({ id: true, styleId: true })),
});
export type Dismissals = z.infer<typeof dismissalsSchema>;

/** GET /products/:id/similar, in the profile's terms, and GET /scans/:id/items/:itemId/similar/:productId, in the scan's. */
export const similarSchema = z.object({
  matches: z.array(matchSchema),
  nearestPrice: displayPriceSchema.nullable(),
  emptiedBy: z.array(filterSchema).optional(),
});
export type Similar = z.infer<typeof similarSchema>;

export const similarQuerySchema = z
  .object({ min: z.coerce.number().pipe(amountSchema), max: z.coerce.number().pipe(amountSchema) })
  .partial();
export type SimilarQuery = z.infer<typeof similarQuerySchema>;
