import type { Match } from '../../../core/api/products.ts';
import type { Budget } from '../../../core/budget.ts';
import type { DisplayPrice } from '../../../core/money.ts';
import type { Signal } from '../../../core/ranking.ts';
import type { Department, Style } from '../../../core/taxonomy.ts';
import type { Probe, Recipe } from '../../vision/types.ts';
import type { PriceBand } from './priceBands.ts';

/** Who is searching. */
export interface Shopper {
  budget: Budget;
  style: Style;
  department: Department;
  /** The last 200, newest first. */
  signals: readonly Signal[];
  /** Ids of the products marked "Not for me". */
  dismissed: readonly string[];
}

/** An item's probes, with the version of the recipe that made them. */
export interface ItemQuery {
  version: string;
  probes: readonly Probe[];
}

export interface Found {
  matches: Match[];
  /** With no matches: the price of the good match nearest to the budget, if there is one. */
  nearestPrice: DisplayPrice | null;
}

/** What a search needs to know of the catalogue under one recipe. */
export interface CatalogueFacts {
  recipe: Recipe;
  currencies: string[];
}

/** One probe's search. */
export interface Wish extends Probe {
  floor: number;
  bands: PriceBand[];
  department: Department;
  dismissed: readonly string[];
}
