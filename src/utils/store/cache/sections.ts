// What is stored of a user's state, and how much of it.
import { createSelector } from '@reduxjs/toolkit';
import uniq from 'lodash/uniq';
import type { RootState } from '../reducer';
import { selectSaved } from '../savedSelectors';
import { canRetry } from '../scanFailure';
import { selectRecentScans } from '../selectors';
import type { ScanRecord, Sections } from '../types';
import { readOnlyCopy, readValue } from './storage';

const RECENT_SCANS = 100;
const COLLECTED_SCANS = 100;
const SAVED_ROWS = 10_000;

export const RESULT_PREFIX = 'result/';

/** A scan that the server lacks and may yet take: the phone has the only copy of its photo or link. */
const isUnsynced = (scan: ScanRecord): boolean =>
  !scan.sent && (scan.status === 'analysing' || canRetry(scan));

/** The scans that open offline: those in collections, and then the newest. */
export const selectKeptScans = createSelector(
  [
    selectRecentScans,
    (state: RootState) => selectSaved(state).entries,
    (state: RootState) => state.scans.byId,
  ],
  (recent, entries, byId): ScanRecord[] => {
    const collected = uniq(entries.flatMap(({ kind, refId }) => (kind === 'scan' && byId[refId]) || []));
    return uniq([
      ...recent.filter(isUnsynced),
      ...collected.slice(0, COLLECTED_SCANS),
      ...recent.slice(0, RECENT_SCANS),
    ]);
  },
);

/** In the order of writing: work is stored in its new place before it leaves `unsynced`. Undefined is not stored. */
export const SECTIONS: { [Name in keyof Sections]: (state: RootState) => Sections[Name] | undefined } = {
  account: (state) => state.account,
  saved: createSelector(
    [(state: RootState) => state.saved.confirmed, (state: RootState) => state.saved.status],
    ({ favourites, collections, entries }, status) =>
      status === 'ready'
        ? {
            favourites: favourites.slice(0, SAVED_ROWS),
            collections: collections.slice(0, SAVED_ROWS),
            entries: entries.slice(0, SAVED_ROWS),
          }
        : undefined,
  ),
  hidden: (state) => state.saved.hidden,
  scans: createSelector([selectKeptScans], (scans) => scans.filter((scan) => !isUnsynced(scan))),
  unsynced: createSelector(
    [(state: RootState) => state.saved.outbox, selectRecentScans],
    (outbox, scans) => ({ outbox, scans: scans.filter(isUnsynced) }),
  ),
};

export async function readSections(userId: string): Promise<Partial<Sections>> {
  const sections = Object.keys(SECTIONS).map(async (name) => [
    name,
    await (name === 'unsynced' ? readOnlyCopy : readValue)(userId, name),
  ]);
  return Object.fromEntries(await Promise.all(sections));
}
