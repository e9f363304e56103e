import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import pg from 'pg';

const { TEST_DATABASE_URL, TEST_S3_ENDPOINT } = process.env;

async function administer(statement: string): Promise<void> {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * The settings of an empty installation: PGlite and the disk, or a new database and bucket on the
 * servers that TEST_DATABASE_URL and TEST_S3_ENDPOINT name.
 */
export async function testEnvironment(): Promise<{
  environment: Record<string, string>;
  remove(): Promise<void>;
}> {
  const name = `test${randomUUID().replaceAll('-', '')}`;
  const home = await mkdtemp(join(tmpdir(), 'outfit-'));
  const environment: Record<string, string> = { OUTFIT_HOME: home };
  if (TEST_DATABASE_URL) {
    await administer(`create database ${name}`);
    environment.DATABASE_URL = new URL(`/${name}`, TEST_DATABASE_URL).href;
  }
  if (TEST_S3_ENDPOINT) {
    const client = new S3Client({ endpoint: TEST_S3_ENDPOINT, forcePathStyle: true });
    await client.send(new CreateBucketCommand({ Bucket: name }));
    Object.assign(environment, { S3_BUCKET: name, S3_ENDPOINT: TEST_S3_ENDPOINT });
  }
  return {
    environment,
    async remove() {
      if (TEST_DATABASE_URL) await administer(`drop database ${name} with (force)`);
      await rm(home, { recursive: true, force: true });
    },
  };
}
