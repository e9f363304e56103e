import uniq from 'lodash/uniq';
import { files } from '../../device/files';
import type { Sections } from '../types';
import { ownerOfPicture, pictureName } from './pictureName';
import { PHONE, removeSharesOf } from './shareOwners';
import { readOnlyCopy, removeValues } from './storage';

export async function removePictures(names: readonly string[]): Promise<void> {
  await Promise.allSettled(names.map((name) => files.remove(name)));
}

/** Removes all that the phone holds of these users, but for work that has not reached the server. */
export async function evictUsers(isEvicted: (userId: string) => boolean): Promise<void> {
  await removeValues((userId, name) => userId !== PHONE && isEvicted(userId) && name !== 'unsynced');
  const pictures = Object.keys(await files.list());
  for (const userId of uniq(pictures.map(ownerOfPicture)).filter(isEvicted)) {
    const unsynced = await readOnlyCopy<Sections['unsynced']>(userId, 'unsynced');
    const needed = unsynced?.scans.map(({ id }) => pictureName(userId, 'scan', id)) ?? [];
    await removePictures(
      pictures.filter((name) => ownerOfPicture(name) === userId && !needed.includes(name)),
    );
  }
}

export async function wipeUser(userId: string): Promise<void> {
  await removeValues((owner) => owner === userId);
  await evictUsers((owner) => owner === userId);
  await removeSharesOf(userId);
}
