// What the server would answer under other terms, as far as one reply can tell.
import type { Choices, ScanLook } from './api/look.ts';
import type { Match, Snapshot } from './api/products.ts';
import type { Item, Original, Scan } from './api/scans.ts';
import { withinBudget, type Budget } from './budget.ts';
import { planLooks } from './look.ts';
import { displayPrice, toMinor, type DisplayPrice, type Rates } from './money.ts';
import { rank, scoreOf } from './ranking.ts';
import { cheaperThan, withSaving } from './saving.ts';
import type { Style } from './taxonomy.ts';

type Found = Pick<Scan, 'items' | 'original'>;

/** Null where there is no rate. */
export function priceIn(
  currency: string,
  { price, currency: own }: Pick<Snapshot, 'price' | 'currency'>,
  rates: Rates | null,
): DisplayPrice | null {
  if (own === currency) return { amount: price, currency, approximate: false };
  return rates && displayPrice({ minor: toMinor(price, own), currency: own }, currency, rates);
}

/** The price that an item's lookalikes must stay under, if it is the original's piece. */
export const priceToBeat = (itemId: string, original?: Original | null): DisplayPrice | null =>
  original?.itemId === itemId ? original.displayPrice : null;

/** As on the server, the minimum gives way to an original that costs less. */
function budgetForItem(itemId: string, budget: Budget, original?: Original | null): Budget {
  const price = priceToBeat(itemId, original);
  return price ? cheaperThan(price, budget) : budget;
}

/** One card a group, in its closest colour, and the best twenty of those. */
function bestCards(matches: readonly Match[], style: Style): Match[] {
  const closest = new Map<string, Match>();
  for (const match of matches)
    if (match.similarity > (closest.get(match.styleId)?.similarity ?? -Infinity))
      closest.set(match.styleId, match);
  // `rank` answers with copies, and a card is drawn again whenever its object changes.
  return rank([...closest.values()], style).map(({ styleId }) => closest.get(styleId)!);
}

/** The terms that no slider changes. */
interface PreviewTerms extends Pick<Choices, 'picks' | 'skips'> {
  currency: string;
  style: Style;
  /** Null keeps the reply's own prices. */
  rates: Rates | null;
  isWanted(match: Match): boolean;
  /** By item id, the card of a pick that the reply may not have. */
  picked: Readonly<Record<string, Match>>;
}

export type Preview = Found & { lookAt(limit: number | null): ScanLook };

/** Answers in two steps, the budget and then the total, so that a slider's move does only its own share of the work. */
export function previewScan(found: Found, terms: PreviewTerms): (budget: Budget) => Preview {
  const { currency, style, rates, isWanted, picks, skips, picked } = terms;
  const today = (offer: Pick<Snapshot, 'price' | 'currency'>, shown: DisplayPrice | null) =>
    rates || shown?.currency !== currency ? priceIn(currency, offer, rates) : shown;

  const { price, currency: own } = found.original ?? {};
  const original =
    found.original && price && own
      ? { ...found.original, displayPrice: today({ price, currency: own }, found.original.displayPrice) }
      : found.original;

  const priced = found.items.map((item) => {
    const toBeat = priceToBeat(item.id, original);
    function update(match: Match | undefined): Match[] {
      const shown = match && isWanted(match) && today(match, match.displayPrice);
      if (!shown) return [];
      const score = scoreOf(match, style);
      if (shown === match.displayPrice && score === match.score) return [match];
      const updated = { ...match, displayPrice: shown, score, saving: undefined };
      return [toBeat ? withSaving(updated, toBeat) : updated];
    }
    const cards = [...(item.options ?? []), ...item.matches];
    const { productId } = picks.find(({ itemId }) => itemId === item.id) ?? {};
    const lost = item.lost?.productId === productId ? item.lost : undefined;
    const card = [item.pick, ...cards, picked[item.id]].find((one) => one && one.id === productId);
    const [pick] = lost ? [] : update(card);
    const held = cards.flatMap(update);
    const { nearestPrice: nearest } = item;
    const prices = held
      .map((match) => match.displayPrice)
      .concat((nearest && today({ ...nearest, price: nearest.amount }, nearest)) ?? [])
      // No wider budget would bring in a product that costs as much as the original.
      .filter(({ amount }) => amount < (toBeat?.amount ?? Infinity));
    return { item: { ...item, pick, lost }, held, prices };
  });
  const lost = priced.flatMap(({ item }) => item.lost ?? []);

  return (budget) => {
    const items: Item[] = [];
    const lookItems = priced.map(({ item, held, prices }) => {
      const { id: itemId, category, pick: fixed } = item;
      const band = budgetForItem(itemId, budget, original);
      const candidates = held.filter((match) => withinBudget(match.displayPrice, band));
      const gap = ({ amount }: DisplayPrice): number => Math.max(band.min - amount, amount - band.max);
      const outside = candidates.length > 0 ? [] : prices.filter((price) => gap(price) > 0);
      const [nearestPrice = null] = outside.sort((a, b) => gap(a) - gap(b));
      items.push({ ...item, matches: bestCards(candidates, style), nearestPrice });
      return { itemId, category, candidates, fixed, skipped: skips.includes(itemId), nearestPrice };
    });
    const plan = planLooks(lookItems, currency);
    return { items, original, lookAt: (limit) => ({ ...plan(limit), lost }) };
  };
}
