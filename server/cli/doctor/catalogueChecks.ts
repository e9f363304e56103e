import { DAY_MS } from '../../../core/limits.ts';
import { CATEGORIES, TIERS, type Category, type Tier } from '../../../core/taxonomy.ts';
import { counted } from '../../catalogue/importing/describeReport.ts';
import { currentRates } from '../../catalogue/rates/currentRates.ts';
import { FAILING_DAYS } from '../../catalogue/shops.ts';
import type { Db } from '../../db/tables.ts';
import { RECIPE } from '../../vision/recipe.ts';
import { failed, ok, warning, type Verdict } from './Finding.ts';

const RATES_FRESH_DAYS = 3;
const RATES_USABLE_DAYS = 30;
/** A rule of thumb: a category has some ten kinds in some ten colours, so with fewer most items find nothing close. */
export const LEAST_GROUPS = 100;

const daysSince = (time: Date | string): number => Math.floor((Date.now() - +new Date(time)) / DAY_MS);

export async function checkRates(db: Db): Promise<Verdict> {
  const { date } = await currentRates(db);
  const days = daysSince(date);
  const detail = `The exchange rates are of ${date}, ${counted(days, 'day')} old`;
  if (days <= RATES_FRESH_DAYS) return ok(detail);
  const remedy =
    'A worker fetches them from OUTFIT_RATES_URL at its start and daily. If one is running, read its log.';
  return (days > RATES_USABLE_DAYS ? failed : warning)(detail, remedy);
}

export async function checkShops(db: Db, searchesOutside: boolean): Promise<Verdict> {
  const shops = await db
    .selectFrom('shop')
    .select(['name', 'error', 'failingSince'])
    .orderBy('name')
    .execute();
  if (shops.length === 0) {
    return searchesOutside
      ? ok('There are no shops, so every match comes from the outside search')
      : failed(
          'There are no shops',
          'Add one with outfit shops add <feed> --name NAME, or set CHANNEL3_API_KEY.',
        );
  }
  const failing = shops.flatMap(({ name, error, failingSince }) =>
    error ? [{ name, error: error.split('\n')[0], days: daysSince(failingSince ?? new Date()) }] : [],
  );
  if (failing.length === 0) return ok(`${counted(shops.length, 'shop')}, none failing`);
  return (failing.some(({ days }) => days >= FAILING_DAYS) ? failed : warning)(
    failing
      .map(
        ({ name, error, days }) =>
          `${name} has failed ${days ? `for ${counted(days, 'day')}` : 'today'}: ${error}`,
      )
      .join('\n'),
    `Mend the feed and run outfit shops refresh NAME. After ${FAILING_DAYS} days a failing shop's products stop matching.`,
  );
}

type Counts = Record<Category, Record<Tier, number>>;

/** A new scan searches only this release's recipe. A product's colourways count as one, since a list shows one of them. */
async function countGroups(db: Db): Promise<{ counts: Counts; outdated: number }> {
  const vectors = db.selectFrom('productVector').select('productId');
  const current = vectors.where('version', '=', RECIPE.version);
  const products = db
    .selectFrom('product')
    .select(({ fn }) => fn.count<number>('groupId').distinct().as('count'))
    .where('available', '=', true)
    .where('foundFor', 'is', null);
  const rows = await products
    .select(['category', 'tier'])
    .where('id', 'in', current)
    .groupBy(['category', 'tier'])
    .execute();
  const { count: outdated } = await products
    .where('id', 'in', vectors.except(current))
    .executeTakeFirstOrThrow();
  const none = (): object => Object.fromEntries(TIERS.map((tier) => [tier, 0]));
  const counts = Object.fromEntries(CATEGORIES.map((category) => [category, none()])) as Counts;
  for (const { category, tier, count } of rows) counts[category][tier] = count;
  return { counts, outdated };
}

export async function checkProducts(db: Db, searchesOutside: boolean): Promise<Verdict> {
  const { counts, outdated } = await countGroups(db);
  const all = CATEGORIES.flatMap((category) =>
    TIERS.map((tier) => ({ category, tier, count: counts[category][tier] })),
  );
  const total = all.reduce((sum, { count }) => sum + count, 0);
  const thin = all
    .filter(({ count }) => count < LEAST_GROUPS)
    .map(({ category, tier }) => ({ category, tier }));
  const data = { counts, thin, outdated };
  if (outdated > 0) {
    const detail = `A new scan can find ${counted(total, 'product')}. ${outdated} more were read only by another release's models`;
    const remedy =
      'Start a worker of this release, and wait until it logs Ready. It reads their pictures again.';
    return { ...(total > 0 ? warning : failed)(detail, remedy), data };
  }
  if (total === 0) {
    const verdict = searchesOutside
      ? ok('The shops have no products, so each item is looked up outside')
      : failed('No product can be found', 'Add a shop, or let its import finish.');
    return { ...verdict, data };
  }

  const row = (name: string, cells: readonly string[]): string =>
    (name.padEnd(10) + cells.map((cell) => cell.padStart(11)).join('')).trimEnd();
  const cell = (count: number): string => `${count}${count < LEAST_GROUPS ? ' *' : '  '}`;
  const detail = [
    `${counted(total, 'product')} can be found, not counting colours`,
    row(
      '',
      TIERS.map((tier) => `${tier}  `),
    ),
    ...CATEGORIES.map((category) =>
      row(
        category,
        TIERS.map((tier) => cell(counts[category][tier])),
      ),
    ),
  ].join('\n');
  const remedy = `Those marked * have under ${LEAST_GROUPS}, too few to match most items. Add shops that sell them.`;
  return { ...(thin.length > 0 ? warning(detail, remedy) : ok(detail)), data };
}
