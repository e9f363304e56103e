import type { Match } from '../../../core/api/products.ts';
import type { Filter } from '../../../core/api/scans.ts';
import type { Budget } from '../../../core/budget.ts';
import type { DisplayPrice } from '../../../core/money.ts';
import type { Signal } from '../../../core/ranking.ts';
import type { Sizes } from '../../../core/sizes.ts';
import type { Department, Style } from '../../../core/taxonomy.ts';
import type { QueryVector } from '../../vision/types.ts';

/** Who is searching. */
export interface Shopper {
  budget: Budget;
  /** No wider budget may pass this amount, as when lookalikes must cost less than an original. */
  ceiling?: number;
  style: Style;
  department: Department;
  /** The last 200, newest first. */
  signals: readonly Signal[];
  /** Ids of the products marked "Not for me". */
  dismissed: readonly string[];
  sizes?: Sizes;
  /** Leaves out what would say "Check size". */
  knownSizeOnly?: boolean;
  /** An ISO 3166 code. Shops that say that they do not ship there are left out. */
  country?: string | null;
  newOnly?: boolean;
  /** Leaves out what the outside search has found. */
  ownShopsOnly?: boolean;
}

/** An item's query vectors, with the version of the recipe that made them. */
export interface ItemQuery {
  version: string;
  queryVectors: readonly QueryVector[];
}

export interface Found {
  matches: Match[];
  /** With no matches: the price of the good match nearest to the budget, if there is one. */
  nearestPrice: DisplayPrice | null;
  /** With no matches: the fewest filters that hide one, if any do. */
  emptiedBy?: Filter[];
}
