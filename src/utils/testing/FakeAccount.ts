import minBy from 'lodash/minBy';
import type { Entitlement, Profile } from '../../../core/api/account';
import type { NewSignal } from '../../../core/api/products';
import type { Collection, Entry, Favourite } from '../../../core/api/saved';
import type { Scan, ScanQuery, ScanSummary } from '../../../core/api/scans';
import { withinBudget } from '../../../core/budget';
import type { EntitlementStatus, Plan } from '../../../core/entitlement';
import { displayPrice, toMinor, type Rates } from '../../../core/money';
import { rank } from '../../../core/ranking';
import { newId } from '../api/newId';
import { profileOf, type Garment } from './samples';

export interface FakeScan extends ScanSummary {
  garments: (Garment & { id: string })[];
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
      garments: outfit.map((garment) => ({ ...garment, id: newId() })),
      ...fields,
    };
    this.scans.unshift(scan);
    return scan;
  }

  answer(scan: FakeScan, query: ScanQuery, rates: Rates): Scan {
    const { profile } = this;
    const {
      min = profile.budgetMin,
      max = profile.budgetMax,
      currency = profile.currency,
      style = profile.style,
    } = query;
    const budget = { min, max, currency };
    const dismissed = this.signals
      .filter(({ event }) => event === 'dismiss')
      .map((signal) => signal.productMatchId);
    const items = scan.garments.map(({ products, ...garment }, index) => {
      const priced = (scan.status === 'done' ? products : [])
        .filter(({ id }) => !dismissed.includes(id))
        .map((product) => {
          const money = { minor: toMinor(product.price, product.currency), currency: product.currency };
          return { ...product, displayPrice: displayPrice(money, currency, rates)! };
        });
      const matches = rank(
        priced.filter((product) => withinBudget(product.displayPrice, budget)),
        style,
      );
      const nearest = minBy(priced, ({ displayPrice: { amount } }) => Math.max(min - amount, amount - max));
      const nearestPrice = (matches.length === 0 && nearest?.displayPrice) || null;
      return {
        ...garment,
        index,
        box: { x: 0.3, y: 0.1 + index / 8, w: 0.4, h: 0.12 },
        matches,
        nearestPrice,
      };
    });
    return { ...scan, budget, style, items };
  }
}
