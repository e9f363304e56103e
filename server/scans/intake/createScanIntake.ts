import { randomUUID } from 'node:crypto';
import type { SourceType } from '../../../core/api/scans.ts';
import type { Billing } from '../../billing/createBilling.ts';
import type { Db } from '../../db/tables.ts';
import { Refusal } from '../../errors.ts';
import { accountDeleted } from '../../http/asRefusal.ts';
import { readLink } from '../../links/readLink.ts';
import type { Services } from '../../services.ts';
import { userFolder } from '../../storage/types.ts';
import { normalisePhoto } from '../../vision/normalisePhoto.ts';
import type { Photo } from '../../vision/types.ts';
import { admitAttempt, deadlineFrom, requireConsentingAccount } from './admitAttempt.ts';
import { requireAllowance } from './allowance.ts';
import { queueRoom, requireRoom } from './queueRoom.ts';
import { originalOf } from '../original.ts';
import { adoptPhoto, newPhotoKey, removeIfStray, storeStrayPhoto } from '../strayPhotos.ts';

export type ScanRequest = { id?: string | undefined } & (
  { url: string } | { image: Buffer; sourceType: SourceType }
);

/** Returns the scan's id once the scan is sure to end. `hungUp` aborts when nobody waits for that reply. */
export type ScanIntake = (userId: string, request: ScanRequest, hungUp: AbortSignal) => Promise<string>;

interface NewScan {
  id: string;
  userId: string;
  sourceType: SourceType;
  sourceUrl: string | null;
  /** As JSON. */
  original?: string | undefined;
}

const idTaken = (): Refusal => new Refusal('conflict', 'id: Choose a new id for this scan');

async function isRepeat(db: Db, userId: string, id: string): Promise<boolean> {
  const scan = await db.selectFrom('scan').select('userId').where('id', '=', id).executeTakeFirst();
  if (scan && scan.userId !== userId) throw idTaken();
  return scan !== undefined;
}

/** Returns false when a copy of the same request got there first. */
function insertScan(services: Services, scan: NewScan, photo: Photo, photoKey: string): Promise<boolean> {
  const { id, userId } = scan;
  return services.db.transaction().execute(async (transaction) => {
    await requireConsentingAccount(transaction, userId);
    const [attemptId, at] = [randomUUID(), services.now()];
    const inserted = await transaction
      .insertInto('scan')
      .values({
        ...scan,
        createdAt: at,
        photoKey,
        photoWidth: photo.width,
        photoHeight: photo.height,
        attemptId,
        deadline: deadlineFrom(at),
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) {
      if (await isRepeat(transaction, userId, id)) return false;
      throw idTaken();
    }
    await adoptPhoto(transaction, photoKey);
    await admitAttempt(services, transaction, { scanId: id, attemptId }, { userId, counted: true, at });
    return true;
  });
}

/** An upload that races the deletion of its account either loses its folder mid-write or makes it anew. */
async function leaveIfDeleted({ db, blobs }: Pick<Services, 'db' | 'blobs'>, userId: string): Promise<void> {
  if (await db.selectFrom('account').select('id').where('id', '=', userId).executeTakeFirst()) return;
  // This can meet another such upload, which then removes the folder itself.
  await blobs.removeFolder(userFolder(userId)).catch(() => {});
  throw accountDeleted();
}

/** The photo is stored before the scan is, so that an accepted scan always has its photo. */
async function acceptScan(
  services: Services,
  scan: NewScan,
  photo: Photo,
  hungUp: AbortSignal,
): Promise<void> {
  const photoKey = newPhotoKey(scan.userId);
  let adopted = false;
  try {
    await storeStrayPhoto(services, photoKey, photo.jpeg);
    // A shopper who cancelled during the upload could not yet cancel the scan.
    hungUp.throwIfAborted();
    adopted = await insertScan(services, scan, photo, photoKey);
  } catch (error) {
    await leaveIfDeleted(services, scan.userId);
    throw error;
  } finally {
    if (!adopted) await removeIfStray(services, photoKey);
  }
}

export function createScanIntake(services: Services, billing: Pick<Billing, 'requireAccess'>): ScanIntake {
  const { db, fetch, now } = services;
  const arriving: string[] = [];

  /** Scans on their way into the queue count as in it, so that a burst is refused before it is decoded. */
  async function withPlaceInQueue(userId: string, accept: () => Promise<void>): Promise<void> {
    requireRoom(await queueRoom(services), arriving);
    arriving.push(userId);
    await accept().finally(() => arriving.splice(arriving.indexOf(userId), 1));
  }

  return async (userId, request, hungUp) => {
    const { id = randomUUID() } = request;
    if (request.id && (await isRepeat(db, userId, id))) return id;
    // The transaction checks the last two again. Here they spare a refused request its download and decoding.
    await billing.requireAccess(userId);
    await requireConsentingAccount(db, userId);
    await requireAllowance(db, userId, { counted: true, at: now() });

    if ('image' in request) {
      const scan = { id, userId, sourceType: request.sourceType, sourceUrl: null };
      await withPlaceInQueue(userId, async () =>
        acceptScan(services, scan, await normalisePhoto(request.image, { userId, signal: hungUp }), hungUp),
      );
    } else {
      // A slow site holds no place, or one user's links could fill the queue.
      requireRoom(await queueRoom(services));
      const { url, photo, product } = await readLink(fetch, request.url, hungUp, userId);
      const original = product && JSON.stringify(originalOf(product));
      const scan = { id, userId, sourceType: 'share_url', sourceUrl: url, original } as const;
      await withPlaceInQueue(userId, () => acceptScan(services, scan, photo, hungUp));
    }
    return id;
  };
}
