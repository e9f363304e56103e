import * as z from 'zod';
import { isBlank, visibleLength } from '../collectionName.ts';
import { hasControls } from '../controlCharacters.ts';
import { COLLECTION_DESCRIPTION_LENGTH, COLLECTION_NAME_LENGTH } from '../limits.ts';
import { idSchema, textSchema, timeSchema } from './common.ts';
import { snapshotSchema } from './products.ts';
import { scanSummarySchema } from './scans.ts';

/** The price and link now, in the shopper's size. Null if it cannot be bought in that size. */
const todaySchema = snapshotSchema
  .pick({ price: true, currency: true, productUrl: true })
  .nullable()
  .optional();

/** Nobody has read this outside product for hours, so it only counts as available. GET /products/:id finds out. */
const uncheckedSchema = z.boolean().optional();

/** GET /products/:id. `available` is false for a product that is sold out, has left its shop or never was. */
export const productTodaySchema = z.object({ available: z.boolean(), today: todaySchema });
export type ProductToday = z.infer<typeof productTodaySchema>;

/** A row of GET /favourites. `available` is false once the product is sold out or has left its shop. */
export const favouriteSchema = z.object({
  id: idSchema,
  productMatchId: idSchema,
  snapshot: snapshotSchema,
  available: z.boolean(),
  today: todaySchema,
  unchecked: uncheckedSchema,
  savedAt: timeSchema,
});
export type Favourite = z.infer<typeof favouriteSchema>;

/**
 * POST /favourites. Repeating an `id` returns the same favourite; another id for a saved product is a 409.
 * DELETE /favourites/:id takes the favourite's id or the product's.
 */
export const newFavouriteSchema = z.object({ id: idSchema.optional(), productMatchId: idSchema });
export type NewFavourite = z.infer<typeof newFavouriteSchema>;

const tooLong = (length: number): string => `Use ${length} characters or fewer`;
const NO_CONTROLS = 'Remove the hidden control characters';

export const collectionFormSchema = z.object({
  name: textSchema
    .trim()
    .refine((name) => !isBlank(name), { message: 'Enter a name', abort: true })
    .refine((name) => !hasControls(name), NO_CONTROLS)
    // One visible character can be a dozen code units, as in a family emoji.
    .max(COLLECTION_NAME_LENGTH * 16, { message: tooLong(COLLECTION_NAME_LENGTH), abort: true })
    .refine((name) => visibleLength(name) <= COLLECTION_NAME_LENGTH, tooLong(COLLECTION_NAME_LENGTH)),
  description: textSchema
    .trim()
    .max(COLLECTION_DESCRIPTION_LENGTH, tooLong(COLLECTION_DESCRIPTION_LENGTH))
    .refine((text) => !hasControls(text.replace(/[\t\r\n]/g, '')), NO_CONTROLS)
    .nullish(),
});
export type CollectionForm = z.infer<typeof collectionFormSchema>;

/** POST /collections. Repeating an `id` returns the same collection. */
export const newCollectionSchema = collectionFormSchema.extend({ id: idSchema.optional() });
/** PATCH /collections/:id. */
export const collectionChangeSchema = collectionFormSchema.partial();

/** A row of GET /collections, and GET /collections/:id. */
export const collectionSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string().nullable(),
  /** The picture of the product added last. */
  coverImageUrl: z.string().nullable(),
  entryCount: z.number().int(),
  createdAt: timeSchema,
  updatedAt: timeSchema,
});
export type Collection = z.infer<typeof collectionSchema>;

const entry = z.object({ id: idSchema, collectionId: idSchema, refId: idSchema, addedAt: timeSchema });

/** A row of GET /collections/:id/entries. */
export const entrySchema = z.discriminatedUnion('kind', [
  entry.extend({
    kind: z.literal('product'),
    snapshot: snapshotSchema,
    available: z.boolean(),
    today: todaySchema,
    unchecked: uncheckedSchema,
  }),
  entry.extend({ kind: z.literal('scan'), scan: scanSummarySchema }),
]);
export type Entry = z.infer<typeof entrySchema>;

/**
 * POST /collections/:id/entries. Adding what is already there returns that entry.
 * DELETE /collections/:id/entries/:entryId takes the entry's id or its `refId`.
 */
export const newEntrySchema = z.object({
  id: idSchema.optional(),
  kind: z.enum(['product', 'scan']),
  refId: idSchema,
});
export type NewEntry = z.infer<typeof newEntrySchema>;
