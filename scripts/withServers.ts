// Runs a command with PostgreSQL and an S3 server started on loopback, and named as the tests expect.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { localPostgres, localS3 } from '../server/testing/localServers.ts';

const [command = '', ...args] = process.argv.slice(2);
// The command gets the terminal's Ctrl-C too, and the servers stop after it.
process.on('SIGINT', () => {});

await using postgres = await localPostgres(['max_connections=300']);
await using s3 = await localS3();
const env = { ...process.env, ...s3.credentials, TEST_DATABASE_URL: postgres.url, TEST_S3_ENDPOINT: s3.url };
const [code] = await once(spawn(command, args, { env, stdio: 'inherit' }), 'close');
process.exitCode = code ?? 1;
