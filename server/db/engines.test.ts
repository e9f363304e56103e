import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

// A limit on the size of files fails the database's log as a full disk does.
const FILL = /* js */ `
  import { Kysely, sql } from 'kysely';
  import { embeddedEngine } from '${import.meta.resolve('./engines.ts')}';
  const db = new Kysely(await embeddedEngine(process.argv[1]));
  const run = (statement) => sql.raw(statement).execute(db);
  await run('create table if not exists kept as select 7 as n');
  if (process.argv[2]) for (;;) await run('update kept set n = n from generate_series(1, 9)').catch(() => {});
  console.log((await run('select n from kept')).rows[0].n);
  await db.destroy();
`;

test('the embedded database ends its process with the cause when it cannot write, and loses nothing', async () => {
  await using home = await mkdtempDisposable(join(tmpdir(), 'outfit-'));
  const run = (blocks, ...args) =>
    spawnSync(
      'sh',
      ['-c', `ulimit -f ${blocks}; exec "$@"`, 'sh', process.execPath, '-e', FILL, home.path, ...args],
      { cwd: import.meta.dirname, encoding: 'utf8', timeout: 120_000, killSignal: 'SIGKILL' },
    );
  assert.equal(run('unlimited').stdout, '7\n');
  const { status, stderr } = run(2048, 'fill');
  assert.equal(status, 1);
  assert.match(stderr, /^The database has stopped: could not write/);
  assert.equal(run('unlimited').stdout, '7\n');
});
