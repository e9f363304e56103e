import * as z from 'zod';
import { ALL_KINDS } from '../kinds.ts';
import { SHARED_TEXT_LENGTH } from '../limits.ts';
import { sizesSchema } from '../sizes.ts';
import { CATEGORIES, DEPARTMENTS, STYLES } from '../taxonomy.ts';
import {
  amountSchema,
  currencySchema,
  idSchema,
  MAX_PAGE_SIZE,
  pageQuerySchema,
  timeSchema,
} from './common.ts';
import { choicesSchema, lookSchema, lostPickSchema } from './look.ts';
import { moreShopsSchema } from './outside.ts';
import { displayPriceSchema, filterSchema, matchSchema, sentCutSchema } from './products.ts';

const PHOTO_SOURCES = ['camera', 'upload', 'share_image'] as const;
const SOURCE_TYPES = [...PHOTO_SOURCES, 'share_url'] as const;
export type SourceType = (typeof SOURCE_TYPES)[number];

const SCAN_STATUSES = ['pending', 'analysing', 'done', 'failed', 'cancelled'] as const;
export type ScanStatus = (typeof SCAN_STATUSES)[number];

/** Why an accepted scan failed. None of these uses up one of the day's scans. */
export const SCAN_FAILURES = ['timeout', 'analysis_failed', 'service_busy', 'consent_required'] as const;
export type ScanFailure = (typeof SCAN_FAILURES)[number];

/** Fractions of the upright photo, from its top left corner. */
const boxSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });
export type Box = z.infer<typeof boxSchema>;

const pointSchema = boxSchema.pick({ x: true, y: true });
export type Point = z.infer<typeof pointSchema>;

export type Filter = z.infer<typeof filterSchema>;

const itemSchema = z.object({
  id: idSchema,
  index: z.number().int(),
  category: z.enum(CATEGORIES),
  colour: z.string(),
  description: z.string(),
  box: boxSchema,
  /** Finer than the category, where it is known. */
  kind: z.enum(ALL_KINDS).optional().catch(undefined),
  cut: sentCutSchema,
  /** A point on the piece itself, for its number. */
  anchor: pointSchema.optional(),
  /** While the scan is `analysing` they are those of a first guess, or there are none. */
  matches: z.array(matchSchema),
  /**
   * For a done scan's item without matches: the price of the good match nearest to the budget
   * ("No matches in budget"), or null when nothing is alike at any price ("Nothing close yet").
   */
  nearestPrice: displayPriceSchema.nullable(),
  /** For an item without matches: the fewest of the shopper's filters that hide one. Absent when none does. */
  emptiedBy: z.array(filterSchema).optional(),
  /**
   * Its best close product at every price, cheapest first: within the budget under a total, and also outside it with
   * `options=all`. The look for any other total is among these and the matches.
   */
  options: z.array(matchSchema).optional(),
  /** Today's card for the shopper's fixed pick, whatever it costs. */
  pick: matchSchema.optional(),
  /** In place of `pick`, when the shopper can no longer buy it. */
  lost: lostPickSchema.optional(),
  moreShops: moreShopsSchema.optional().catch(undefined),
});
export type Item = z.infer<typeof itemSchema>;

/** Someone in the photo who is large enough to shop. */
const personSchema = z.object({
  box: boxSchema,
  /** Their outfit has been found, so choosing them again needs no model. */
  read: z.boolean(),
  /** The items, the look and the name are this person's. */
  chosen: z.boolean().optional(),
});
export type Person = z.infer<typeof personSchema>;

/** A row of GET /scans, and the reply of POST /scans/:id/cancel and /retry. */
export const scanSummarySchema = z.object({
  id: idSchema,
  status: z.enum(SCAN_STATUSES),
  errorCode: z.string().nullable(),
  sourceType: z.enum(SOURCE_TYPES).catch('upload'),
  sourceUrl: z.string().nullable(),
  createdAt: timeSchema,
  photo: z.object({ width: z.number().int(), height: z.number().int() }),
  itemCount: z.number().int(),
  /** Rises with every change of status or items. */
  revision: z.number().int(),
  /** After its main pieces. Absent while it has none. */
  name: z.string().optional(),
  /** A piece that the name leaves out, which can tell it from a scan of the same name. */
  nextPiece: z.string().optional(),
  /** Absent until some are stored. */
  choices: choicesSchema.optional(),
});
export type ScanSummary = z.infer<typeof scanSummarySchema>;

/** The query of GET /scans. With `ids`, it gives those that still exist, also if only a collection holds them. */
export const scanListQuerySchema = pageQuerySchema.extend({
  ids: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(idSchema).max(MAX_PAGE_SIZE))
    .optional(),
});

/** The product whose page was scanned. `price` is the shop's own, and null unless the page leaves no doubt of it. */
const originalSchema = z.object({
  title: z.string(),
  brand: z.string().nullable(),
  price: z.number().nullable(),
  currency: z.string().nullable(),
  url: z.string(),
  displayPrice: displayPriceSchema.nullable(),
  /** The item that is this product. Its matches cost less than `displayPrice`, and each has a `saving`. */
  itemId: idSchema.nullable(),
  /** No item is known to be this product, so a done scan asks "Which piece is it?". */
  inDoubt: z.boolean().optional(),
});
export type Original = z.infer<typeof originalSchema>;

/** What the profile ruled out of a search. */
const filtersSchema = z.object({
  department: z.enum(DEPARTMENTS),
  sizes: sizesSchema,
  knownSizeOnly: z.boolean(),
  country: z.string().nullable(),
  newOnly: z.boolean(),
});
export type Filters = z.infer<typeof filtersSchema>;

/** GET /scans/:id. `budget`, `style`, `filters`, `ratesDate` and the look's `limit` are the terms that it answers. */
export const scanSchema = scanSummarySchema.extend({
  budget: z.object({ min: z.number(), max: z.number(), currency: z.string() }),
  style: z.enum(STYLES),
  filters: filtersSchema.optional().catch(undefined),
  /** The day of the exchange rates behind each `displayPrice`. */
  ratesDate: z.string().optional(),
  items: z.array(itemSchema),
  people: z.array(personSchema).optional(),
  look: lookSchema.optional(),
  original: originalSchema.nullable().optional(),
  /** Some of the shops' products cannot be searched yet, so a later reading may find more. */
  stillReading: z.boolean().optional(),
});
export type Scan = z.infer<typeof scanSchema>;

/** The reply to a change of one item: the item, and the rest of the scan, of which nothing else was searched. */
export const changedItemSchema = itemSchema.extend({
  scan: scanSchema.omit({ items: true, look: true }).extend({ itemIds: z.array(idSchema) }),
});
export type ChangedItem = z.infer<typeof changedItemSchema>;

export const MAX_WAIT_SECONDS = 25;

/**
 * The query of each route that searches for a scan's items. What is left out comes from the scan's choices, then the
 * profile. Neither changes.
 */
export const scanQuerySchema = z
  .object({
    min: z.coerce.number().pipe(amountSchema),
    max: z.coerce.number().pipe(amountSchema),
    currency: currencySchema,
    style: z.enum(STYLES),
    /** The most that the whole look may cost. */
    total: z.coerce.number('Give an amount such as 150').pipe(amountSchema),
    /** Gives each item its `options` at every price, so that a slider can show another budget at once. */
    options: z.literal('all'),
    /** The open item. Items with too few close matches are also looked up in the outside search, this one first. */
    moreShops: idSchema,
    /** Hold the reply of an unfinished scan until its revision is past this one, for at most `wait` seconds. */
    after: z.coerce.number().int().min(0),
    wait: z.coerce.number().min(0).max(MAX_WAIT_SECONDS),
  })
  .partial()
  .refine(({ min = 0, max = Infinity }) => min <= max, { path: ['max'], message: 'Must not be below min' });
export type ScanQuery = z.infer<typeof scanQuerySchema>;

/** The fields beside `image` in a multipart POST /scans. Sending the same `id` twice makes one scan. */
export const photoScanFieldsSchema = z.object({
  id: idSchema.optional(),
  sourceType: z.enum(PHOTO_SOURCES).default('upload'),
});

/** POST /links/preview. `url` is a link, or shared text that holds one. */
export const linkSchema = z.object({ url: z.string().min(1).max(SHARED_TEXT_LENGTH) });

/** A JSON POST /scans. */
export const linkScanSchema = linkSchema.extend({ id: idSchema.optional() });

export const scanCreatedSchema = z.object({ scanId: idSchema });

/** `image` is a small JPEG as a data: URI, so the phone never calls the post's site. */
export const linkPreviewSchema = z.object({
  url: z.string(),
  image: z.string(),
  width: z.number().int(),
  height: z.number().int(),
});
export type LinkPreview = z.infer<typeof linkPreviewSchema>;

/** The query of GET /scans/:id/photo. */
export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumb']).default('full') });
