import { isDeepStrictEqual } from 'node:util';
import type { ChoiceChange, Choices } from '../../core/api/look.ts';
import { applyChange, NO_CHOICES } from '../../core/choices.ts';
import type { Services } from '../services.ts';
import { isScan, type ScanKey } from './scanState.ts';
import { noSuchScan } from './scanSummary.ts';

type Needs = Pick<Services, 'db' | 'now'>;

const TERMS = ['budget', 'style', 'total'] as const;

/** What is stored, for a request that was made at `at`. */
interface Stored {
  choices: Choices;
  /** Whether the choice of this name or item's id, or with none any choice, was made after the request. */
  isLater(name?: string): boolean;
}

/** The choices that now stand, and the names and items' ids of those that the request made. */
type Decide = (stored: Stored) => { choices: Choices; made: string[] };

/** No clock is believed past ours: a request's time is cut to now, and a stored one that lies ahead counts for nothing. */
function store(
  { db, now }: Needs,
  key: ScanKey,
  changedAt: string | undefined,
  decide: Decide,
): Promise<Choices> {
  return db.transaction().execute(async (transaction) => {
    const scan = await transaction
      .selectFrom('scan')
      .select(['choices', 'choiceTimes', 'items'])
      .where(isScan(key))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(noSuchScan);
    const before = scan.choices ?? NO_CHOICES;
    const present = now().getTime();
    const believed = (time = 0): number => (time > present ? 0 : time);
    const at = changedAt ? Math.min(Date.parse(changedAt), present) : present;
    const latest = believed(Date.parse(before.changedAt));

    const { choices, made } = decide({
      choices: before,
      isLater: (name) => (name ? believed(scan.choiceTimes[name]) : latest) > at,
    });
    const times = { ...scan.choiceTimes };
    const known = new Set([...TERMS, ...scan.items.map(({ id }) => id)]);
    for (const name of made) if (known.has(name)) times[name] = at;
    const after = {
      ...choices,
      changedAt: new Date(made.length > 0 ? Math.max(at, latest) : latest).toISOString(),
      revision: (before.revision ?? 0) + 1,
    };
    await transaction
      .updateTable('scan')
      .set({ choices: JSON.stringify(after), choiceTimes: JSON.stringify(times) })
      .where(isScan(key))
      .execute();
    return after;
  });
}

/** Each choice stands by itself, since an offline phone's may arrive after another phone's later ones. */
export const changeChoices = (
  services: Needs,
  key: ScanKey,
  { changedAt, price, items = {}, ...terms }: ChoiceChange,
): Promise<Choices> =>
  store(services, key, changedAt, ({ choices, isLater }) => {
    const standing = <T extends object>(sent: T): T =>
      Object.fromEntries(Object.entries(sent).filter(([name]) => !isLater(name))) as T;
    const [newTerms, newItems] = [standing(terms), standing(items)];
    return {
      choices: applyChange(choices, { ...newTerms, items: newItems, ...(price !== undefined && { price }) }),
      made: Object.keys({ ...newTerms, ...newItems }),
    };
  });

const byName = ({ budget, style, total, picks, skips }: Choices): Record<string, unknown> => ({
  ...{ budget, style, total },
  ...Object.fromEntries([...picks.map((pick) => [pick.itemId, pick]), ...skips.map((id) => [id, 'skip'])]),
});

/** Replaces them all, unless any stored one is later. */
export const replaceChoices = (services: Needs, key: ScanKey, sent: Partial<Choices>): Promise<Choices> =>
  store(services, key, sent.changedAt, ({ choices: stored, isLater }) => {
    const choices = isLater() ? stored : { ...NO_CHOICES, ...sent };
    const [before, after] = [byName(stored), byName(choices)];
    const made = Object.keys({ ...before, ...after }).filter(
      (name) => !isDeepStrictEqual(before[name], after[name]),
    );
    // The whole is dated even if nothing in it differs, so that an earlier whole cannot replace it.
    return { choices, made: isLater() ? [] : [...made, 'all'] };
  });
