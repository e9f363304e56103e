import { sql } from 'kysely';
import type { Db } from '../../db/tables.ts';
import type { CatalogueFacts } from './types.ts';

/** For each recipe that has vectors stored. */
export const catalogueFacts = (db: Db): Promise<CatalogueFacts[]> =>
  db
    .selectFrom('recipe')
    .select(['definition as recipe', sql<string[]>`catalogue_currencies()`.as('currencies')])
    .execute();
