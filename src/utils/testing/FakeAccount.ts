import minBy from 'lodash/minBy';
import type { Entitlement, Profile } from '../../../core/api/account';
import type { Match, NewSignal } from '../../../core/api/products';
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
import { profileOf, type Garment } from './samples';

export interface FakeScan extends ScanSummary {
  garments: (Garment & { id: string })[];
  people?: Person[];
  original?: Original;
  /** The URI of the uploaded file. */
  upload?: string;
  /** Out of the history, and kept for a collection. */
  cleared?: boolean;
}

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

  answer(scan: FakeScan, query: ScanQuery, rates: Rates): Scan {
    const { profile } = this;
    const choices = scan.choices ?? NO_CHOICES;
    const saved = { min: profile.budgetMin, max: profile.budgetMax, currency: profile.currency };
    const terms = termsOf(choices, { budget: saved, style: profile.style }, rates);
    const limit = query.total ?? (choices.total?.active ? terms.total : null);
    const band = limit === null ? terms.budget : terms.band;
    const { min = band.min, max = band.max, currency = profile.currency, style = terms.style } = query;
    const budget = { min, max, currency };
    const dismissed = this.signals
      .filter(({ event }) => event === 'dismiss')
      .map((signal) => signal.productMatchId);
    const pieces: Piece<Match>[] = [];
    const items = scan.garments.map(({ products, ...garment }, index) => {
      const toBeat = scan.original?.itemId === garment.id && scan.original.displayPrice;
      const priced = (scan.status === 'done' ? products : [])
        .filter(({ id }) => !dismissed.includes(id))
        .map((product) => {
          const money = { minor: toMinor(product.price, product.currency), currency: product.currency };
          return {
            ...product,
            score: scoreOf(product, style),
            displayPrice: displayPrice(money, currency, rates)!,
          };
        })
        .map((match) => (toBeat ? withSaving(match, toBeat) : match));
      const own = toBeat ? cheaperThan(toBeat, budget) : budget;
      const candidates = priced.filter((product) => withinBudget(product.displayPrice, own));
      const matches = rank(candidates, style);
      const picked = choices.picks.find(({ itemId }) => itemId === garment.id);
      const fixed = priced.find(({ id }) => id === picked?.productId);
      pieces.push({
        ...garment,
        itemId: garment.id,
        candidates,
        fixed,
        skipped: choices.skips.includes(garment.id),
      });
      const nearest = minBy(priced, ({ displayPrice: { amount } }) => Math.max(min - amount, amount - max));
      const nearestPrice = (matches.length === 0 && nearest?.displayPrice) || null;
      return {
        ...garment,
        index,
        box: { x: 0.3, y: 0.1 + index / 8, w: 0.4, h: 0.12 },
        matches,
        nearestPrice,
        options: limit === null ? undefined : frontier(candidates),
      };
    });
    const lost = choices.picks.filter((pick) =>
      pieces.some(({ itemId, fixed }) => itemId === pick.itemId && !fixed),
    );
    const look = { ...planLooks(pieces, currency)(limit), lost };
    return { ...scan, budget, style, items, look, stillReading: this.stillReading };
  }
}
