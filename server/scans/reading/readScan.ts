// Matches are searched for on every reading, so that they follow the catalogue and the shopper's dismissals.
import type { Similar } from '../../../core/api/products.ts';
import type { ChangedItem, Scan, ScanQuery } from '../../../core/api/scans.ts';
import { convertBudget, MAX_BUDGET, withMaximum, type Budget } from '../../../core/budget.ts';
import { filtersOf, NO_CHOICES, termsOf } from '../../../core/choices.ts';
import { loadShopper } from '../../accounts/loadShopper.ts';
import { currentRates } from '../../catalogue/rates/currentRates.ts';
import { findSimilar } from '../../catalogue/search/findSimilar.ts';
import { Search, type Searching } from '../../catalogue/search/Search.ts';
import { Refusal } from '../../errors.ts';
import { withMoreShops, type Asking } from '../../outside/withMoreShops.ts';
import { toOriginal } from '../original.ts';
import { listedItems, withWearers } from '../outfits.ts';
import { noSuchItem } from '../pointing/changeItems.ts';
import { isScan, type ScanKey } from '../scanState.ts';
import { noSuchScan, SUMMARY_COLUMNS, toSummary } from '../scanSummary.ts';
import { queryOf } from '../storedQueryVectors.ts';
import { termsFor, type Shopping } from './shopItem.ts';
import { shopItems, shopLook, type Searchable } from './shopLook.ts';

interface Reading {
  /** All of the reply that needs no search. */
  head: Omit<Scan, 'items'>;
  listed: Searchable[];
  shopping: Shopping;
}

/** The band, changed by what the query gives. An end that is left out gives way to the one that is given. */
function budgetFor(band: Budget, { min, max }: Pick<ScanQuery, 'min' | 'max'>): Budget {
  if (min === undefined) return max === undefined ? band : withMaximum(band, max);
  return { ...band, min, max: max ?? (min < band.max ? band.max : MAX_BUDGET) };
}

async function openReading(services: Searching, key: ScanKey, query: ScanQuery): Promise<Reading> {
  const [row, saved, rates] = await Promise.all([
    services.db
      .selectFrom('scan')
      .select([...SUMMARY_COLUMNS, 'recipeVersion', 'probes', 'original'])
      .where(isScan(key))
      .executeTakeFirstOrThrow(noSuchScan)
      .then(withWearers),
    loadShopper(services, key.userId),
    currentRates(services.db),
  ]);
  const choices = row.choices ?? NO_CHOICES;
  const { currency = saved.budget.currency } = query;
  const band = convertBudget(saved.budget, currency, rates);
  if (!band) throw new Refusal('bad_request', `currency: There is no exchange rate for ${currency}`);
  const terms = termsOf(choices, { ...saved, budget: band }, rates);
  const limit = query.total ?? (choices.total?.active ? terms.total : null);
  const budget = budgetFor(limit === null ? terms.budget : terms.band, query);
  const style = query.style ?? terms.style;

  const items = listedItems(row);
  const original = row.original && toOriginal(row.original, { url: row.sourceUrl!, items }, currency, rates);
  const people = row.people.map((person, place) => ({ ...person, chosen: place === row.person }));
  return {
    head: {
      ...toSummary(row),
      budget,
      style,
      filters: filtersOf(saved),
      ratesDate: rates.date,
      original,
      people,
    },
    listed: items.map((item) => {
      const queryVectors = row.probes?.[row.items.indexOf(item)];
      return { item, query: queryVectors && queryOf(queryVectors, row.recipeVersion!) };
    }),
    shopping: {
      shopper: { ...saved, budget, style },
      rates,
      original,
      choices,
      limit,
      allOptions: !!query.options,
    },
  };
}

export function readScan(services: Searching & Asking, key: ScanKey, query: ScanQuery): Promise<Scan> {
  return withMoreShops(services, { userId: key.userId, openItemId: query.moreShops }, async () => {
    const { head, listed, shopping } = await openReading(services, key, query);
    return { ...head, ...(await shopLook(services, listed, shopping, key.userId)) };
  });
}

export async function readItem(
  services: Searching & Asking,
  key: ScanKey,
  query: ScanQuery,
  itemId: string,
): Promise<ChangedItem> {
  const { userId } = key;
  const { items, ...scan } = await withMoreShops(
    services,
    { userId, openItemId: query.moreShops },
    async () => {
      const { head, listed, shopping } = await openReading(services, key, query);
      const shopped = await shopItems(services, listed, shopping, { userId, itemId });
      return { ...head, ...shopped, itemIds: listed.map(({ item }) => item.id) };
    },
  );
  if (!items[0]) throw noSuchItem();
  return { ...items[0], scan };
}

/** They are ordered by their likeness to the product, but each card is the one that the item's look would show. */
export async function readSimilar(
  services: Searching,
  key: ScanKey,
  query: ScanQuery,
  { itemId, productId }: { itemId: string; productId: string },
): Promise<Similar> {
  const { listed, shopping } = await openReading(services, key, query);
  const asked = listed.find(({ item }) => item.id === itemId);
  if (!asked?.query) throw noSuchItem();
  const { buyer, toCard } = termsFor(asked.item, shopping);
  const [found, search] = await Promise.all([
    findSimilar(services, productId, buyer, shopping.rates),
    Search.open(services, asked.query, shopping.rates),
  ]);
  if (!found || !search)
    throw new Refusal('not_found', 'There is no picture of this product to search with.');
  const ids = found.matches.map(({ id }) => id);
  const hits = (await search.among(ids, buyer)).sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id));
  return { ...found, matches: (await search.cards(hits, buyer)).map(toCard) };
}
