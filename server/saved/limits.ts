import type { Db } from '../db/tables.ts';
import { Refusal } from '../errors.ts';

export const limitReached = (most: number, what: string, remedy = 'Remove one first'): Refusal =>
  new Refusal(
    'limit_reached',
    `You have reached the limit of ${most.toLocaleString('en')} ${what}. ${remedy}.`,
  );

export async function countOwn(db: Db, table: 'collection' | 'favourite', userId: string): Promise<number> {
  const { count } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return count;
}
