import * as z from 'zod';
import { CUTS } from '../cut.ts';

/** What is sure of an item's or a product's cut. */
export const cutSchema = z
  .object({ length: z.enum(CUTS.length), sleeves: z.enum(CUTS.sleeves), pattern: z.enum(CUTS.pattern) })
  .partial();
