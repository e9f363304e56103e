import minBy from 'lodash/minBy';
import type { Entitlement, Profile } from '../../../core/api/account';
import type { LostReason } from '../../../core/api/look';
import { FILTERS, type Match, type NewSignal } from '../../../core/api/products';
import type { Collection, Entry, Favourite } from '../../../core/api/saved';
import type { Original, Person, Scan, ScanQuery, ScanSummary } from '../../../core/api/scans';
import { withinBudget } from '../../../core/budget';
import type { EntitlementStatus, Plan } from '../../../core/entitlement';
import { NO_CHOICES, termsOf } from '../../../core/choices';
import { frontier, nameOfLook, planLooks, type Piece } from '../../../core/look';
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
  /** As it was before its last correction. */
  before?: FakeGarment;
  /** What "More like this" has found for it, which can be picked too. */
  similar?: ShopProduct[];
}

export interface FakeScan extends ScanSummary {
  garments: FakeGarment[];
  /** Its garments have matches while it is `analysing`. */
  guessed?: boolean;
  /** When each of its choices was made. */
  chosenAt?: Record<string, number>;
  people?: Person[];
  original?: Original;
  /** The URI of the uploaded file. */
  upload?: string;
  /** Out of the history, and kept for a collection. */
  cleared?: boolean;
}

export const listedIn = ({ garments, people }: FakeScan) =>
  garments.filter(({ removed, person = 0 }) => !removed && people?.[person]?.chosen !== false);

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
      itemCount: outfit.length,
      revision: 1,
      name: nameOfLook(outfit),
      garments: outfit.map((garment) => ({ ...garment, id: newId() })),
      ...fields,
    };
    this.scans.unshift(scan);
    return scan;
  }

  hidden(): { id: string; styleId: string }[] {
    const products = this.scans.flatMap(({ garments }) => garments.flatMap((garment) => garment.products));
    return this.signals
      .filter(({ event }) => event === 'dismiss')
      .map(({ productMatchId: id }) => ({
        id,
        styleId: products.find((known) => known.id === id)?.styleId ?? id,
      }));
  }

  /** Why this shopper is not shown a product, if they are not. */
  private ruledOut({ styleId, department, shipsTo, secondHand, size }: ShopProduct): LostReason | undefined {
    const { profile } = this;
    if (this.hidden().some((hidden) => hidden.styleId === styleId)) return 'hidden';
    if (department && ![department, 'all'].includes(profile.department)) return 'department';
    if (shipsTo && profile.country && shipsTo !== profile.country) return 'country';
    if (secondHand && profile.newOnly) return 'second_hand';
    return size?.fit === 'unknown' && profile.knownSizeOnly ? 'unknown_size' : undefined;
  }

  answer(scan: FakeScan, query: ScanQuery, rates: Rates): Scan {
    const { profile } = this;
    const choices = scan.choices ?? NO_CHOICES;
    const saved = { min: profile.budgetMin, max: profile.budgetMax, currency: profile.currency };
    const terms = termsOf(choices, { budget: saved, style: profile.style }, rates);
    const limit = query.total ?? (choices.total?.active ? terms.total : null);
    const band = limit === null ? terms.budget : terms.band;
    const { min = band.min, max = band.max, currency = profile.currency, style = terms.style } = query;
    const budget = { min, max, currency };
    const pieces: Piece<Match>[] = [];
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
      const found = scan.status === 'done' || scan.guessed ? products : [];
      const priced = found.filter((product) => !this.ruledOut(product)).map(cardOf);
      const own = toBeat ? cheaperThan(toBeat, budget) : budget;
      const isAffordable = (match: Match) => withinBudget(match.displayPrice, own);
      const candidates = priced.filter(isAffordable);
      const matches = rank(candidates, style);
      const nearest = minBy(priced, ({ displayPrice: { amount } }) => Math.max(min - amount, amount - max));
      const nearestPrice = (matches.length === 0 && nearest?.displayPrice) || null;
      const filter =
        priced.length === 0 && FILTERS.find((name) => found.some((one) => this.ruledOut(one) === name));

      const chosen = choices.picks.find(({ itemId }) => itemId === garment.id);
      const picked = [...products, ...similar].find(({ id }) => id === chosen?.productId);
      const reason = picked ? this.ruledOut(picked) : 'gone';
      const pick = picked && !reason ? cardOf(picked) : undefined;

      const outside = query.options ? frontier(priced).filter((match) => !isAffordable(match)) : [];
      const options = query.options || limit !== null ? [...frontier(candidates), ...outside] : undefined;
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
    const look = { ...planLooks(pieces, currency)(limit), lost: items.flatMap(({ lost }) => lost ?? []) };
    return { ...scan, budget, style, items, look, stillReading: this.stillReading };
  }
}
