// Real PostgreSQL + pgvector and a real S3 server, from conda-forge, on loopback, for CI and the benchmarks.
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, chown, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { CreateBucketCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { freePort } from '../cli/freePort.ts';

const run = promisify(execFile);
const NOBODY = 65_534;
const S3_WAIT_MS = 90_000;

/** Installs the packages in a new temporary folder that other users can read, and returns it. */
async function installed(...packages: string[]): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'outfit-'));
  await chmod(folder, 0o755);
  const source = ['--override-channels', '--channel', 'conda-forge'];
  await run('micromamba', [
    'create',
    '--yes',
    '--quiet',
    '--prefix',
    join(folder, 'env'),
    ...source,
    ...packages,
  ]);
  return folder;
}

export interface LocalPostgres extends AsyncDisposable {
  url: string;
  /** The folder of pg_dump and the other programs. */
  bin: string;
  /** Stops it without a checkpoint, as a crash would, and starts it again. */
  restart(): Promise<void>;
}

/** `parameters` are lines of postgresql.conf, such as `shared_buffers=2GB`. */
export async function localPostgres(parameters: readonly string[] = []): Promise<LocalPostgres> {
  const folder = await installed('postgresql', 'pgvector');
  const [bin, data] = [join(folder, 'env', 'bin'), join(folder, 'data')];
  // PostgreSQL refuses to run as root.
  const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  await mkdir(data, { mode: 0o700 });
  if (user) await chown(data, user.uid, user.gid);
  const program = (name: string, ...args: string[]): Promise<unknown> =>
    run(join(bin, name), ['--pgdata', data, ...args], { ...user, cwd: data });

  const port = await freePort();
  await program('initdb', '--username=outfit', '--auth=trust', '--encoding=UTF8', '--no-locale');
  const settings = [
    `port=${port}`,
    "listen_addresses='127.0.0.1'",
    "unix_socket_directories=''",
    ...parameters,
  ];
  await writeFile(join(data, 'postgresql.conf'), `${settings.join('\n')}\n`, { flag: 'a' });
  const log = `--log=${join(data, 'log')}`;
  await program('pg_ctl', log, 'start');
  return {
    url: `postgres://outfit@127.0.0.1:${port}/postgres`,
    bin,
    restart: async () => void (await program('pg_ctl', log, '--mode=immediate', 'restart')),
    async [Symbol.asyncDispose]() {
      await program('pg_ctl', '--mode=immediate', 'stop');
      await rm(folder, { recursive: true, force: true });
    },
  };
}

const S3_KEYS = { accessKeyId: 'outfit', secretAccessKey: 'outfit-test' };
const S3_REGION = 'us-east-1';

export interface LocalS3 extends AsyncDisposable {
  url: string;
  /** The variables from which the AWS SDK signs requests to it. */
  credentials: Record<string, string>;
}

async function untilWritable(endpoint: string): Promise<void> {
  const client = new S3Client({ endpoint, forcePathStyle: true, region: S3_REGION, credentials: S3_KEYS });
  for (let attempt = 0, deadline = Date.now() + S3_WAIT_MS; ; attempt++) {
    try {
      await client.send(new CreateBucketCommand({ Bucket: `probe${attempt}` }));
      await client.send(new PutObjectCommand({ Bucket: `probe${attempt}`, Key: 'probe', Body: 'probe' }));
      return;
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(500);
    }
  }
}

export async function localS3(): Promise<LocalS3> {
  const folder = await installed('seaweedfs');
  const credentials = {
    AWS_ACCESS_KEY_ID: S3_KEYS.accessKeyId,
    AWS_SECRET_ACCESS_KEY: S3_KEYS.secretAccessKey,
    AWS_REGION: S3_REGION,
  };
  const port = await freePort();
  const flags = [`-s3.port=${port}`];
  for (const part of ['master.port', 'volume.port', 'filer.port']) flags.push(`-${part}=${await freePort()}`);
  for (const part of ['master', 'volume', 'filer', 's3'])
    flags.push(`-${part}.port.grpc=${await freePort()}`);
  // Every bucket takes volumes of its own, and every test file makes a bucket.
  flags.push(
    '-master.volumeSizeLimitMB=64',
    '-volume.max=2000',
    '-master.telemetry=false',
    '-s3.port.iceberg=0',
  );
  const weed = spawn(
    join(folder, 'env', 'bin', 'weed'),
    ['server', '-s3', '-ip=127.0.0.1', '-ip.bind=127.0.0.1', `-dir=${folder}`, ...flags],
    { env: credentials, cwd: folder, stdio: 'ignore' },
  );
  const ended = once(weed, 'close');
  async function stop(): Promise<void> {
    weed.kill('SIGKILL');
    await ended;
    await rm(folder, { recursive: true, force: true });
  }

  const url = `http://127.0.0.1:${port}`;
  try {
    await untilWritable(url);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, credentials, [Symbol.asyncDispose]: stop };
}
