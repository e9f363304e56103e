import { sql, type RawBuilder, type Selectable } from 'kysely';
import type { Budget } from '../../../core/budget.ts';
import type { Money, Rates } from '../../../core/money.ts';
import { MATCHES_PER_ITEM } from '../../../core/ranking.ts';
import { TIERS } from '../../../core/taxonomy.ts';
import type { Db } from '../../db/tables.ts';
import type { Recipe } from '../../vision/types.ts';
import type { ProductTable } from '../tables.ts';
import { priceBands } from './priceBands.ts';
import type { ItemQuery, Shopper } from './types.ts';
import { vectorText } from './vectorText.ts';

/** In each tier, so many of the products with the best codes are scored by their whole vectors. */
const SHORTLIST = 150;
/** How far under the floor a code's estimate may be while the vector is still tried. */
const SLACK = 0.05;

const SHOWN = [
  'id',
  'sku',
  'styleId',
  'title',
  'retailer',
  'category',
  'tier',
  'price',
  'currency',
  'imageKey',
  'productUrl',
] as const;

/** `likeness` is the exact inner product with the probe. */
export type AlikeProduct = Pick<Selectable<ProductTable>, (typeof SHOWN)[number]> & { likeness: number };

interface Catalogue {
  recipe: Recipe;
  currencies: string[];
  /** Styles that the shopper dismissed; null for none. */
  hidden: string[] | null;
}

/** One item's search for one shopper: the calls of the SQL functions in the search migration. */
export class ItemSearch {
  readonly recipe: Recipe;
  readonly #db: Db;
  readonly #currencies: string[];
  readonly #rates: Rates;
  /** Each probe in each tier. They are searched side by side. */
  readonly #subjects: RawBuilder<unknown>[];
  readonly #filters: RawBuilder<unknown>;

  /** Null when nothing is stored under the item's recipe. */
  static async open(db: Db, query: ItemQuery, shopper: Shopper, rates: Rates): Promise<ItemSearch | null> {
    const catalogue = await db
      .selectFrom('recipe')
      .select([
        'definition as recipe',
        sql<string[]>`catalogue_currencies()`.as('currencies'),
        sql<
          string[] | null
        >`(select array_agg(style_id) from product where id = any(${shopper.dismissed}::uuid[]))`.as(
          'hidden',
        ),
      ])
      .where('version', '=', query.version)
      .executeTakeFirst();
    return catalogue ? new ItemSearch(db, catalogue, query, shopper, rates) : null;
  }

  private constructor(
    db: Db,
    { recipe, currencies, hidden }: Catalogue,
    { probes }: ItemQuery,
    { department }: Shopper,
    rates: Rates,
  ) {
    this.recipe = recipe;
    this.#db = db;
    this.#currencies = currencies;
    this.#rates = rates;
    this.#subjects = probes.flatMap(({ category, vector }) => {
      const [probe, { floor }] = [vectorText(vector), recipe.calibration[category]];
      return TIERS.map((tier) => sql.join([recipe.version, category, tier, probe, floor, SLACK]));
    });
    this.#filters = sql.join([department === 'all' ? null : ['all', department], hidden]);
  }

  /** Each tier's closest styles within the budget. Tier and taste are constant in a tier, so the best are among them. */
  closest(budget: Budget): Promise<AlikeProduct[]> {
    const columns = sql.join(SHOWN.map((column) => sql`(item).${sql.ref(column)}`));
    return this.#inEachTier(
      budget,
      (terms) =>
        sql`select ${columns}, likeness from closest_products(${terms}, ${SHORTLIST}, ${MATCHES_PER_ITEM})`,
    );
  }

  /** Each tier's good match that is priced within `range` and nearest to `budget`. */
  nearestPriced(budget: Budget, range: Budget): Promise<Money[]> {
    return this.#inEachTier(
      range,
      (terms) => sql`select * from nearest_priced(${terms}, ${budget.min}, ${budget.max})`,
    );
  }

  async #inEachTier<Row>(
    budget: Budget,
    query: (terms: RawBuilder<unknown>) => RawBuilder<Row>,
  ): Promise<Row[]> {
    const bands = priceBands(budget, this.#currencies, this.#rates).map(
      ({ currency, low, high, rate }) => `(${currency},${low},${high},${rate})`,
    );
    const results = await Promise.all(
      this.#subjects.map((subject) =>
        query(sql`${subject}, ${bands}::text[]::price_band[], ${this.#filters}`).execute(this.#db),
      ),
    );
    return results.flatMap(({ rows }) => rows);
  }
}
