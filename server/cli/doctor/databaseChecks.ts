import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { fromKysely, PgBoss } from 'pg-boss';
import { counted } from '../../catalogue/importing/describeReport.ts';
import { connect, embeddedEngine, embeddedFolder, postgresEngine } from '../../db/engines.ts';
import { FolderInUse } from '../../db/lockFolder.ts';
import { STEPS } from '../../db/migrate.ts';
import { serverVersions, versionFault } from '../../db/serverVersions.ts';
import type { Db } from '../../db/tables.ts';
import { messageOf } from '../../errors.ts';
import { countScanWorkers } from '../../scans/queues.ts';
import type { CommandContext } from '../CommandContext.ts';
import { terminalLog } from '../logs.ts';
import { failed, failedWith, ok, warning, type Verdict } from './Finding.ts';

export interface DatabaseState {
  verdict: Verdict;
  /** Set if it answers. */
  db?: Db;
  /** Its tables are those of this version. */
  isCurrent?: boolean;
}

/** Node's codes for a certificate that no known authority signed, or that is for another name. */
const UNTRUSTED = /SELF_SIGNED|UNABLE_TO_(GET_ISSUER|VERIFY)|ALTNAME_INVALID/;

function unreached(error: unknown): Verdict {
  if (!UNTRUSTED.test((error as NodeJS.ErrnoException).code ?? ''))
    return failedWith('Check DATABASE_URL, and that this machine may reach that server.')(error);
  return failed(
    `The database's certificate is not trusted: ${messageOf(error)}. Unlike psql, this service checks it under sslmode=require too`,
    "Download the provider's CA certificate, and end DATABASE_URL with ?sslmode=verify-full&sslrootcert=/path/to/ca.pem. " +
      'If the certificate is for another host name, use sslmode=verify-ca and add &uselibpqcompat=true.',
  );
}

async function hasTable(db: Db, name: string): Promise<boolean> {
  const { rows } = await sql<{ found: boolean }>`select to_regclass(${name}) is not null as found`.execute(
    db,
  );
  return rows[0]!.found;
}

async function inspect(db: Db, name: string): Promise<DatabaseState> {
  const versions = await serverVersions(db);
  const fault = versionFault(versions);
  if (fault) return { db, verdict: failed(fault.cause, fault.remedy) };

  const made = (await hasTable(db, 'kysely_migration'))
    ? (await sql<{ name: string }>`select name from kysely_migration`.execute(db)).rows
    : [];
  if (made.some((step) => !(step.name in STEPS))) {
    return { db, verdict: failed(`${name} was migrated by a later version`, 'Upgrade this installation.') };
  }
  const due = Object.keys(STEPS).length - made.length;
  if (due === 0)
    return {
      db,
      isCurrent: true,
      verdict: ok(
        `${name} answers, as version ${versions.postgres} with pgvector ${versions.pgvector}, and is up to date`,
      ),
    };
  const remedy =
    'The next start of serve or worker runs them. Before an upgrade, take a backup and read the changelog.';
  return { db, verdict: warning(`${name} answers, and has ${counted(due, 'migration')} to run`, remedy) };
}

/** Connects with no migration and no job queue, both of which would write. */
export async function checkDatabase(
  { settings, heldDb }: CommandContext,
  opened: AsyncDisposableStack,
): Promise<DatabaseState> {
  const { DATABASE_URL, OUTFIT_HOME } = settings;
  const name = DATABASE_URL ? 'PostgreSQL' : "The demo's database";
  if (!DATABASE_URL && !existsSync(embeddedFolder(OUTFIT_HOME))) {
    return { verdict: failed('There is none', 'Set DATABASE_URL.') };
  }
  try {
    if (heldDb) return await inspect(heldDb, name);
    const engine = DATABASE_URL
      ? postgresEngine(DATABASE_URL, terminalLog(settings))
      : await embeddedEngine(OUTFIT_HOME);
    return await inspect(opened.adopt(connect(engine), (it) => it.close()).db, name);
  } catch (error) {
    if (error instanceof FolderInUse) throw error;
    return { verdict: unreached(error) };
  }
}

export async function checkWorker(db: Db): Promise<Verdict> {
  // Never started, so it only reads.
  const boss = new PgBoss({ db: fromKysely(db) });
  const count = (await hasTable(db, 'pgboss.instance')) ? await countScanWorkers(boss) : 0;
  return count > 0
    ? ok(`${counted(count, 'worker')} taking scans`)
    : failed(
        'No worker is taking scans',
        'Start outfit worker with these settings, and wait until it logs Ready.',
      );
}
