// The native inbox knows nothing of accounts, so the app records whose each share is.
import isEqual from 'lodash/isEqual';
import pLimit from 'p-limit';
import type { InboxShare } from '../../device/NativeOutfitFiles';
import { shareInbox } from '../../device/shareInbox';
import { readOnlyCopy, removeValues, writeOnlyCopy } from './storage';

/** User ids by share id. The record belongs to the phone, and to none of its users. */
type Owners = Record<string, string>;
export const PHONE = 'phone';
const NAME = 'shareOwners';

const inTurn = pLimit(1);

/** `stored` is false if the record could not be written. */
async function claim(userId: string): Promise<{ shares: InboxShare[]; stored: boolean }> {
  const before = (await readOnlyCopy<Owners>(PHONE, NAME)) ?? {};
  const inbox = await shareInbox.list();
  const owners = Object.fromEntries(inbox.map(({ id }) => [id, before[id] ?? userId]));
  const shares = inbox.filter(({ id }) => owners[id] === userId);
  if (isEqual(owners, before)) return { shares, stored: true };
  const [write] = await Promise.allSettled([
    inbox.length > 0
      ? writeOnlyCopy(PHONE, NAME, owners)
      : removeValues((owner, name) => owner === PHONE && name === NAME),
  ]);
  return { shares, stored: write.status === 'fulfilled' };
}

const removeAll = (shares: readonly InboxShare[]): Promise<unknown> =>
  Promise.all(shares.map(({ id }) => shareInbox.remove(id)));

/** The user's shares, oldest first. One that has no owner yet becomes theirs. */
export const sharesOf = (userId: string): Promise<InboxShare[]> =>
  inTurn(async () => (await claim(userId)).shares);

/** Every account's shares. */
export const ownedShares = (): Promise<(InboxShare & { owner: string })[]> =>
  inTurn(async () => {
    const owners = (await readOnlyCopy<Owners>(PHONE, NAME)) ?? {};
    return (await shareInbox.list()).flatMap((share) => {
      const owner = owners[share.id];
      return owner ? { ...share, owner } : [];
    });
  });

/** For the end of a session. A share that cannot be marked as this user's is removed, not left to the next. */
export const setSharesAside = (userId: string): Promise<void> =>
  inTurn(async () => {
    const { shares, stored } = await claim(userId);
    if (!stored) await removeAll(shares);
  });

export const removeSharesOf = (userId: string): Promise<void> =>
  inTurn(async () => {
    await removeAll((await claim(userId)).shares);
    // Drops the record of what has gone.
    await claim(userId);
  });
