import * as z from 'zod';
import { countrySchema } from '../countries.ts';
import { ENTITLEMENT_STATUSES, PLANS } from '../entitlement.ts';
import { sizesSchema } from '../sizes.ts';
import { CATEGORIES, DEPARTMENTS, STYLES } from '../taxonomy.ts';
import { amountSchema, currencySchema, idSchema, timeSchema } from './common.ts';

/** POST /auth/apple. `nonce` is the raw value; the token holds its SHA-256. */
export const appleSignInSchema = z.object({
  identityToken: z.string().min(1).max(8000),
  nonce: z.string().min(1).max(200),
  authorizationCode: z.string().min(1).max(1000),
});
export type AppleSignIn = z.infer<typeof appleSignInSchema>;

export const sessionSchema = z.object({ userId: idSchema, sessionToken: z.string() });
export type Session = z.infer<typeof sessionSchema>;

const budgetMaxSchema = amountSchema.refine((max) => max !== 0, 'Enter a maximum above 0');

const settings = z.object({
  currency: currencySchema,
  style: z.enum(STYLES),
  budgetMin: amountSchema,
  budgetMax: amountSchema,
  preferredCategories: z.array(z.enum(CATEGORIES)).max(CATEGORIES.length),
  department: z.enum(DEPARTMENTS),
  onboarded: z.boolean(),
  /** The shopper allows photos to go to Anthropic. */
  consent: z.boolean(),
  // The server always sends these, but a profile that an older app stored lacks them.
  /** A change replaces them all. */
  sizes: sizesSchema.optional(),
  /** The app has made its one offer to set sizes. */
  sizesOffered: z.boolean().optional(),
  /** Where shops must ship to. */
  country: countrySchema.nullable().optional(),
  /** Leaves second-hand products out. */
  newOnly: z.boolean().optional(),
  /** Leaves out products marked "Check size". */
  knownSizeOnly: z.boolean().optional(),
});

/** GET /profile, and the reply of PATCH /profile. */
export const profileSchema = settings.extend({
  id: idSchema,
  createdAt: timeSchema,
  /** True if this server also looks items up, by words, in an outside product search. */
  moreShops: z.boolean().optional(),
});
export type Profile = z.infer<typeof profileSchema>;

/** PATCH /profile. A new currency converts each end of the budget that is not sent with it. */
export const profileChangeSchema = settings
  .extend({ budgetMax: budgetMaxSchema })
  .partial()
  .strict()
  .refine(({ budgetMin = 0, budgetMax = Infinity }) => budgetMin <= budgetMax, {
    path: ['budgetMax'],
    message: 'The maximum must not be below the minimum',
  });
export type ProfileChange = z.infer<typeof profileChangeSchema>;

/** GET /entitlement and POST /entitlement/sync. */
export const entitlementSchema = z.object({
  userId: idSchema,
  status: z.enum(ENTITLEMENT_STATUSES),
  plan: z.enum(PLANS).nullable(),
  expiresAt: timeSchema.nullable(),
  trialUsed: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

/** GET /rates. Its keys are the currencies that a profile may choose. */
export const ratesSchema = z.object({
  date: z.iso.date(),
  perEuro: z.record(z.string(), z.number().positive()),
});
