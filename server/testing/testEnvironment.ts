import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import pg from 'pg';

interface Servers {
  postgresUrl?: string | undefined;
  s3Endpoint?: string | undefined;
}

const TEST_SERVERS: Servers = {
  postgresUrl: process.env.TEST_DATABASE_URL,
  s3Endpoint: process.env.TEST_S3_ENDPOINT,
};

async function administer(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * The settings of an empty installation: PGlite and the disk, or a new database and bucket on the
 * given servers, by default those that TEST_DATABASE_URL and TEST_S3_ENDPOINT name.
 */
export async function testEnvironment({ postgresUrl, s3Endpoint } = TEST_SERVERS): Promise<{
  environment: Record<string, string>;
  remove(): Promise<void>;
}> {
  const name = `test${randomUUID().replaceAll('-', '')}`;
  const home = await mkdtemp(join(tmpdir(), 'outfit-'));
  const environment: Record<string, string> = { OUTFIT_HOME: home };
  if (postgresUrl) {
    await administer(postgresUrl, `create database ${name}`);
    environment.DATABASE_URL = Object.assign(new URL(postgresUrl), { pathname: name }).href;
  }
  if (s3Endpoint) {
    const client = new S3Client({ endpoint: s3Endpoint, forcePathStyle: true });
    await client.send(new CreateBucketCommand({ Bucket: name }));
    Object.assign(environment, { S3_BUCKET: name, S3_ENDPOINT: s3Endpoint });
  }
  return {
    environment,
    async remove() {
      if (postgresUrl) await administer(postgresUrl, `drop database ${name} with (force)`);
      await rm(home, { recursive: true, force: true });
    },
  };
}
