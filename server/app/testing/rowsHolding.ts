import { sql } from 'kysely';
import type { Db } from '../../db/tables.ts';

/** Every row, of every table and the job queue's too, that holds any of `needles`, as `table: row`. */
export async function rowsHolding(db: Db, needles: readonly string[]): Promise<string[]> {
  const plain = db.withoutPlugins();
  const tables = await sql<{ name: string }>`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(plain);
  const found: string[] = [];
  for (const { name } of tables.rows) {
    const { rows } = await sql<{ text: string }>`
      select whole::text as text from only ${sql.raw(name)} whole where whole::text ~ ${needles.join('|')}
    `.execute(plain);
    found.push(...rows.map(({ text }) => `${name}: ${text}`));
  }
  return found.sort();
}
