import * as z from 'zod';
import { MAX_BUDGET } from '../budget.ts';
import { isCurrency } from '../money.ts';

/** Lower-cased, because PostgreSQL returns ids that way and iOS makes them in upper case. */
export const idSchema = z.uuid().toLowerCase();
export const timeSchema = z.iso.datetime({ offset: true });
export const currencySchema = z.string().refine(isCurrency, 'Use an ISO 4217 currency code, such as USD');
export const amountSchema = z.number().min(0, 'Enter 0 or more').max(MAX_BUDGET, 'That amount is too large');

/** Free text that PostgreSQL can hold. */
export const textSchema = z.string().refine((text) => !text.includes('\0'), 'Remove the NUL character');

export const idParamsSchema = z.object({ id: idSchema });

export const MAX_PAGE_SIZE = 200;
export const pageQuerySchema = z.object({
  cursor: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

/** Newest first. Send `nextCursor` back as `cursor` for the following page. */
export interface PagedList<T> {
  items: T[];
  nextCursor: string | null;
}
export const pagedListOf = <T>(item: z.ZodType<T>): z.ZodType<PagedList<T>> =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
