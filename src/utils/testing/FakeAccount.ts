import minBy from 'lodash/minBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import type { Entitlement, Profile } from '../../../core/api/account';
import type { LostReason } from '../../../core/api/look';
import type { Correction } from '../../../core/api/pointing';
import { FILTERS, type Match, type NewSignal } from '../../../core/api/products';
import type { Collection, Entry, Favourite } from '../../../core/api/saved';
import type { Original, Person, Scan, ScanQuery, ScanSummary } from '../../../core/api/scans';
import { convertBudget, withinBudget } from '../../../core/budget';
import type { EntitlementStatus, Plan } from '../../../core/entitlement';
import { filtersOf, NO_CHOICES, termsOf } from '../../../core/choices';
import { frontier, mainPieces, nameOfLook, planLooks, type LookItem } from '../../../core/look';
import { displayPrice, toMinor, type Rates } from '../../../core/money';
import { rank, scoreOf } from '../../../core/ranking';
import { cheaperThan, withSaving } from '../../../core/saving';
import { newId } from '../api/newId';
import { profileOf, type Garment, type ShopProduct } from './samples';

interface FakeGarment extends Garment {
  id: string;
  /** An index of the scan's `people`. */
  person?: number;
  removed?: boolean;
  /** Its last correction, and how it was before that. */
  correction?: Correction;
  before?: FakeGarment;
  /** What "More like this" has found for it, which can be picked too. */
  similar?: ShopProduct[];
}

export interface FakeScan extends ScanSummary {
  garments: FakeGarment[];
  /** Its garments have matches while it is `analysing`. */
  guessed?: boolean;
  /** When its latest attempt began. */
  startedAt: number;
  /** When each of its choices was made. */
  chosenAt?: Record<string, number>;
  people?: Person[];
  original?: Original;
  /** The URI of the uploaded file. */
  upload?: string;
  /** Out of the history, and kept for a collection. */
  cleared?: boolean;
}

/** What a search reads besides the account. */
interface Shops {
  rates: Rates;
  gone: Set<string>;
}

export function listedIn({ status, garments, people }: FakeScan) {
  if (status === 'failed' || status === 'cancelled') return [];
  return garments.filter(({ removed, person = 0 }) => !removed && people?.[person]?.chosen !== false);
}

export function summaryOfItems(scan: FakeScan) {
  const listed = listedIn(scan);
  return { itemCount: listed.length, name: nameOfLook(listed), nextPiece: mainPieces(listed)[2] };
}

/** An item that is no longer listed is not the page's product. */
function originalOf(scan: FakeScan) {
  const { original } = scan;
  const isAway = original?.itemId && !listedIn(scan).some(({ id }) => id === original.itemId);
  return isAway ? { ...original, itemId: null, inDoubt: true } : original;
}

const closestColours = (matches: Match[]) =>
  uniqBy(
    sortBy(matches, ({ similarity }) => -similarity),
    'styleId',
  );

const WEEK_MS = 7 * 24 * 3600_000;

/** One user's records on the fake server and in the fake store. */
export class FakeAccount {
  profile: Profile;
  entitlement!: Entitlement;
  scans: FakeScan[] = [];
  favourites: Favourite[] = [];
  collections: Collection[] = [];
  entries: Entry[] = [];
  signals: NewSignal[] = [];
  deleted = false;
  stillReading = false;
  /** For each read that asked for the outside search, the item that it put first. */
  lookUps: string[] = [];

  constructor(status: EntitlementStatus, profile: Partial<Profile> = {}) {
    this.profile = profileOf(profile);
    this.setStatus(status);
  }

  setStatus(status: EntitlementStatus, plan: Plan = 'weekly'): void {
    const expiresAt = new Date(Date.now() + (status === 'expired' ? -WEEK_MS : WEEK_MS)).toISOString();
    const period = status === 'none' ? { plan: null, expiresAt: null } : { plan, expiresAt };
    this.entitlement = { userId: this.profile.id, status, trialUsed: status !== 'none', ...period };
  }

  addScan(fields: Partial<FakeScan>, outfit: Garment[]): FakeScan {
    const scan: FakeScan = {
      id: newId(),
      status: 'done',
      errorCode: null,
      sourceType: 'upload',
      sourceUrl: null,
      createdAt: new Date().toISOString(),
      photo: { width: 1200, height: 1600 },
      revision: 1,
      startedAt: Date.now(),
      garments: outfit.map((garment) => ({ ...garment, id: newId() })),
      ...fields,
    };
    this.scans.unshift(Object.assign(scan, summaryOfItems(scan), fields));
    return scan;
  }

  hidden(): { id: string; styleId: string }[] {
    const products = this.scans.flatMap(({ garments }) => garments.flatMap((garment) => garment.products));
    const dismissals = this.signals.filter(({ event }) => event === 'dismiss');
    return uniqBy(dismissals, 'productMatchId').map(({ productMatchId: id }) => ({
      id,
      styleId: products.find((known) => known.id === id)?.styleId ?? id,
    }));
  }

  /** Why this shopper is not shown a product, if they are not. */
  private ruledOut({
    styleId,
    department = 'all',
    shipsTo,
    secondHand,
    size,
  }: ShopProduct): LostReason | undefined {
    const { profile } = this;
    if (this.hidden().some((hidden) => hidden.styleId === styleId)) return 'hidden';
    if (department !== 'all' && ![department, 'all'].includes(profile.department)) return 'department';
    if (shipsTo && profile.country && shipsTo !== profile.country) return 'country';
    if (secondHand && profile.newOnly) return 'second_hand';
    return size?.fit === 'unknown' && profile.knownSizeOnly ? 'unknown_size' : undefined;
  }

  answer(scan: FakeScan, query: ScanQuery, { rates, gone }: Shops): Scan {
    const { profile } = this;
    const choices = scan.choices ?? NO_CHOICES;
    const saved = { min: profile.budgetMin, max: profile.budgetMax, currency: profile.currency };
    const { currency = profile.currency } = query;
    const terms = termsOf(
      choices,
      { budget: convertBudget(saved, currency, rates)!, style: profile.style },
      rates,
    );
    const limit = query.total ?? (choices.total?.active ? terms.total : null);
    const band = limit === null ? terms.budget : terms.band;
    const { min = band.min, max = band.max, style = terms.style } = query;
    const budget = { min, max, currency };
    const pieces: LookItem<Match>[] = [];
    const items = listedIn(scan).map(({ products, similar = [], before: _, ...garment }, index) => {
      const toBeat = scan.original?.itemId === garment.id && scan.original.displayPrice;
      function cardOf(product: ShopProduct): Match {
        const money = { minor: toMinor(product.price, product.currency), currency: product.currency };
        const card = {
          ...product,
          score: scoreOf(product, style),
          displayPrice: displayPrice(money, currency, rates)!,
        };
        return toBeat ? withSaving(card, toBeat) : card;
      }
      const isOnOffer = ({ id }: ShopProduct) => !gone.has(id);
      const found = scan.status === 'done' || scan.guessed ? products.filter(isOnOffer) : [];
      const priced = found
        .filter((product) => !this.ruledOut(product))
        .map(cardOf)
        .filter(({ saving }) => saving || !toBeat);
      const own = toBeat ? cheaperThan(toBeat, budget) : budget;
      const isAffordable = (match: Match) => withinBudget(match.displayPrice, own);
      const candidates = priced.filter(isAffordable);
      const matches = rank(closestColours(candidates), style);
      const nearest = minBy(priced, ({ displayPrice: { amount } }) => Math.max(min - amount, amount - max));
      const nearestPrice = (matches.length === 0 && nearest?.displayPrice) || null;
      const filter =
        priced.length === 0 && FILTERS.find((name) => found.some((one) => this.ruledOut(one) === name));

      const chosen = choices.picks.find(({ itemId }) => itemId === garment.id);
      const picked = [...products, ...similar].filter(isOnOffer).find(({ id }) => id === chosen?.productId);
      const reason = picked ? this.ruledOut(picked) : 'gone';
      const pick = picked && !reason ? cardOf(picked) : undefined;

      const isBelow = (match: Match) => match.displayPrice.amount < own.min;
      const ranges = query.options ? partition(priced, isBelow) : limit !== null && [candidates];
      const options = ranges ? ranges.flatMap((range) => frontier(range)) : undefined;
      pieces.push({
        itemId: garment.id,
        category: garment.category,
        candidates: [...matches, ...(options ?? []).filter(isAffordable)],
        fixed: pick,
        skipped: choices.skips.includes(garment.id),
        nearestPrice,
      });
      return {
        ...garment,
        index,
        matches,
        nearestPrice,
        options,
        pick,
        box: { x: 0.3, y: 0.1 + index / 8, w: 0.4, h: 0.12 },
        ...(filter && { emptiedBy: [filter] }),
        lost: chosen && reason && { ...chosen, reason },
      };
    });
    const lost = items.flatMap(({ id, lost }) => (lost && !choices.skips.includes(id) ? lost : []));
    return {
      ...scan,
      budget,
      style,
      filters: filtersOf(profile),
      ratesDate: rates.date,
      original: originalOf(scan),
      items,
      look: { ...planLooks(pieces, currency)(limit), lost },
      stillReading: this.stillReading,
    };
  }
}
