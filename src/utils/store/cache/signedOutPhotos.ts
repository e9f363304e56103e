// A phone never hears that a signed-out account was deleted, so that account's unsent photos expire.
import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import { SIGNED_OUT_PHOTO_DAYS } from '../../../../core/limits';
import { files } from '../../device/files';
import { shareInbox } from '../../device/shareInbox';
import { ownerOfPicture } from './pictureName';
import { ownedShares, PHONE } from './shareOwners';
import { readOnlyCopy, removeValues, writeOnlyCopy } from './storage';

/** By user id, when the account was first found signed out with photos on the phone. */
type SignedOutSince = Record<string, number>;
const NAME = 'signedOutSince';
const KEPT_MS = SIGNED_OUT_PHOTO_DAYS * 24 * 3600_000;

const inTurn = pLimit(1);

async function photosOnPhone(): Promise<{ owner: string; remove(): Promise<void> }[]> {
  const [pictures, shares] = await Promise.all([files.list(), ownedShares()]);
  return [
    ...Object.keys(pictures).map((name) => ({
      owner: ownerOfPicture(name),
      remove: () => files.remove(name),
    })),
    ...shares.flatMap(({ id, owner, imageUri }) =>
      imageUri ? { owner, remove: () => shareInbox.remove(id) } : [],
    ),
  ];
}

/** Starts each signed-out account's days, or removes its photos if they are over. Its unsent edits and links stay. */
export const expireSignedOutPhotos = (signedInUser: () => string | undefined): Promise<void> =>
  inTurn(async () => {
    const before = (await readOnlyCopy<SignedOutSince>(PHONE, NAME)) ?? {};
    const after: SignedOutSince = {};
    for (const { owner, remove } of await photosOnPhone()) {
      if (owner === signedInUser()) continue;
      const since = before[owner] ?? Date.now();
      if (Date.now() - since >= KEPT_MS) await remove();
      else after[owner] = since;
    }
    if (isEqual(after, before)) return;
    if (isEmpty(after)) await removeValues((owner, name) => owner === PHONE && name === NAME);
    else await writeOnlyCopy(PHONE, NAME, after);
  });
