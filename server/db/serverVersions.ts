import { sql } from 'kysely';
import type { Db } from './tables.ts';

const LEAST = {
  // A column's `storage` in `create table` came with it. pg-boss and pgvector would take 13.
  postgres: '16',
  // Filtered searches need the iterative scans that came with it.
  pgvector: '0.8',
};

export interface ServerVersions {
  postgres: string;
  /** The one in this database, or else the one that its first start would create. */
  pgvector: string | null;
}

export async function serverVersions(db: Db): Promise<ServerVersions> {
  const { rows } = await sql<ServerVersions>`
    select split_part(current_setting('server_version'), ' ', 1) as postgres,
      (select coalesce(installed_version, default_version) from pg_available_extensions where name = 'vector') as pgvector
  `.execute(db);
  return rows[0]!;
}

const isBefore = (version: string, least: string): boolean =>
  version.localeCompare(least, 'en', { numeric: true }) < 0;

/** What keeps the service from running on a database's server, if anything does. */
export function versionFault({
  postgres,
  pgvector,
}: ServerVersions): { cause: string; remedy: string } | null {
  if (isBefore(postgres, LEAST.postgres))
    return { cause: `This is PostgreSQL ${postgres}`, remedy: `Use PostgreSQL ${LEAST.postgres} or later.` };
  if (pgvector && !isBefore(pgvector, LEAST.pgvector)) return null;
  const update = pgvector ? ', then run: alter extension vector update' : '.';
  return {
    cause: `PostgreSQL has ${pgvector ? `pgvector ${pgvector}` : 'no pgvector'}`,
    remedy: `Install pgvector ${LEAST.pgvector} or later on the database's server${update}`,
  };
}
