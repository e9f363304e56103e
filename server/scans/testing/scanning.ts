import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ListObjectsV2Command, S3Client } from '@aws-sdk/client-s3';
import sharp from 'sharp';
import type { Scan } from '../../../core/api/scans.ts';
import type { TestReply, TestUser } from '../../app/testing/openTestApp.ts';
import type { Services } from '../../services.ts';
import { userFolder } from '../../storage/types.ts';

/** A red top over blue trousers, where the Claude stand-in says that they are. */
export const drawnOutfit = (width = 300, height = 400): Promise<Buffer> =>
  sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none">
      <path d="M0 0h100v100H0z" fill="#eee"/>
      <path d="M38 20h24l8 10-6 3v17H36V33l-6-3z" fill="#b22"/>
      <path d="M36 50h28l2 40H53l-3-28-3 28H34z" fill="#126"/>
    </svg>`),
  )
    .jpeg()
    .toBuffer();

export function photoForm(image: Buffer, fields: Record<string, string> = {}): FormData {
  const form = new FormData();
  form.set('image', new Blob([new Uint8Array(image)]), 'a.jpg');
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  return form;
}

const OUTFIT = await drawnOutfit();

export const postPhoto = (user: TestUser, image = OUTFIT, fields = {}): Promise<TestReply> =>
  user.call('POST', '/scans', photoForm(image, fields));

export async function startScan(user: TestUser, image = OUTFIT): Promise<string> {
  const { status, body } = await postPhoto(user, image);
  assert.equal(status, 200, JSON.stringify(body));
  return body.scanId;
}

export async function endedScan(user: TestUser, id: string): Promise<Scan> {
  for (;;) {
    const { status, body } = await user.call('GET', `/scans/${id}?wait=25`);
    assert.equal(status, 200, JSON.stringify(body));
    if (!['pending', 'analysing'].includes(body.status)) return body;
  }
}

export async function eventually(holds: () => unknown): Promise<void> {
  for (const giveUp = Date.now() + 20_000; !(await holds()); await sleep(10)) {
    assert.ok(Date.now() < giveUp, `Never came true: ${holds}`);
  }
}

/** How many files the store holds for a user, whether or not a row names them. */
export async function storedPhotos(
  { settings }: Pick<Services, 'settings'>,
  userId: string,
): Promise<number> {
  const { S3_BUCKET: Bucket, S3_ENDPOINT: endpoint, OUTFIT_HOME } = settings;
  if (!Bucket) return (await readdir(join(OUTFIT_HOME, 'photos', userFolder(userId))).catch(() => [])).length;
  const list = new ListObjectsV2Command({ Bucket, Prefix: `${userFolder(userId)}/` });
  return (await new S3Client({ endpoint, forcePathStyle: true }).send(list)).Contents?.length ?? 0;
}

export async function countedScans({ db }: Pick<Services, 'db'>, userId: string): Promise<number> {
  const counted = db
    .selectFrom('scanAttempt')
    .select('id')
    .where('userId', '=', userId)
    .where('counted', '=', true);
  return (await counted.execute()).length;
}
