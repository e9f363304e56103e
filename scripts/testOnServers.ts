// `npm run test:postgres`: the tests that use a database or a photo store, on PostgreSQL and an S3 server.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { cruise, type ICruiseResult } from 'dependency-cruiser';
import { localPostgres, localS3 } from '../server/testing/localServers.ts';

/** Only this file reads the servers' addresses, so a test that does not import it would run just as in `npm test`. */
const ENVIRONMENT = 'server/testing/testEnvironment.ts';

async function testsOnServers(): Promise<string[]> {
  const { output } = await cruise(['server'], { includeOnly: '^server/', reaches: ENVIRONMENT });
  return (output as ICruiseResult).modules.flatMap(({ source }) =>
    source.endsWith('.test.ts') ? source : [],
  );
}

// The tests get the terminal's Ctrl-C too, and the servers stop after them.
process.on('SIGINT', () => {});

const named = process.argv.slice(2);
const files = named.length > 0 ? named : await testsOnServers();
await using postgres = await localPostgres(['max_connections=300', 'fsync=off']);
await using s3 = await localS3();
const env = { ...process.env, ...s3.credentials, TEST_DATABASE_URL: postgres.url, TEST_S3_ENDPOINT: s3.url };
const tests = spawn(process.execPath, ['--test', '--test-concurrency=2', ...files], {
  env,
  stdio: 'inherit',
});
const [code] = await once(tests, 'close');
process.exitCode = code ?? 1;
