import {
  DeleteObjectCommand,
  GetObjectCommand,
  HeadBucketCommand,
  HeadObjectCommand,
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import pLimit from 'p-limit';
import type { BlobStore } from './types.ts';

const REMOVALS_AT_ONCE = 16;

/** The SDK finds its region and credentials itself. `endpoint` is for a store that is not Amazon's. */
export function s3Store(Bucket: string, endpoint: string | undefined): BlobStore {
  const client = new S3Client({
    endpoint,
    forcePathStyle: endpoint !== undefined,
    // By default the SDK adds a CRC32 to every upload, which several other stores refuse.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 3000, socketTimeout: 10_000 },
  });

  async function remove(Key: string): Promise<void> {
    await client.send(new DeleteObjectCommand({ Bucket, Key }));
  }

  return {
    async put(Key, Body) {
      await client.send(new PutObjectCommand({ Bucket, Key, Body, ContentType: 'image/jpeg' }));
    },
    async get(Key) {
      try {
        const { Body } = await client.send(new GetObjectCommand({ Bucket, Key }));
        return Buffer.from(await Body!.transformToByteArray());
      } catch (error) {
        if (error instanceof NoSuchKey) return null;
        throw error;
      }
    },
    has: (Key) =>
      client.send(new HeadObjectCommand({ Bucket, Key })).then(
        () => true,
        (error) => (error instanceof NotFound ? false : Promise.reject(error)),
      ),
    async check() {
      // The reply to a HEAD has no body, so the SDK's own message says nothing.
      await client.send(new HeadBucketCommand({ Bucket })).catch((error) => {
        const status = error.$metadata?.httpStatusCode;
        throw status ? new Error(`The bucket ${Bucket} answered ${status}`) : error;
      });
    },
    remove,
    async removeFolder(folder) {
      for await (const { Contents = [] } of paginateListObjectsV2(
        { client },
        { Bucket, Prefix: `${folder}/` },
      )) {
        await pLimit(REMOVALS_AT_ONCE).map(Contents, ({ Key }) => remove(Key!));
      }
    },
  };
}
