import { sql } from 'kysely';
import type { Match } from '../../../core/api/products.ts';
import { displayPrice, toMajor, type DisplayPrice, type Rates } from '../../../core/money.ts';
import { learnedPreference, scoreOf, type Rankable } from '../../../core/ranking.ts';
import { TIERS } from '../../../core/taxonomy.ts';
import type { Db } from '../../db/tables.ts';
import type { Services } from '../../services.ts';
import type { Recipe } from '../../vision/types.ts';
import { productLink } from '../productLink.ts';
import { productPictureUrl } from '../productPicture.ts';
import { CLOSEST, closestInPartition, type Neighbour, type Partition } from './closestInPartition.ts';
import { Halfvec } from './Halfvec.ts';
import { offersOf } from './offersOf.ts';
import { priceBands } from './priceBands.ts';
import { shopperPrice, suits } from './rules.ts';
import { similarityOf } from './similarity.ts';
import type { ItemQuery, Shopper } from './types.ts';

export type Searching = Pick<Services, 'db' | 'publicUrl'>;

/** A product that was found, with all that ranks it. */
export interface Hit extends Neighbour, Rankable {
  score: number;
  displayPrice: DisplayPrice;
}

export interface Catalogue {
  recipe: Recipe;
  /** How the names of the recipe's partitions begin. */
  prefix: string;
  currencies: string[];
  hasGraph: boolean;
}

/** Null if the recipe is not stored. */
export async function openCatalogue(db: Db, version: string): Promise<Catalogue | null> {
  const found = await db
    .selectFrom('recipe')
    .select([
      'definition as recipe',
      sql<string>`vectors_table(version)`.as('prefix'),
      sql<string[]>`catalogue_currencies()`.as('currencies'),
      sql<boolean>`keeps_graphs()`.as('hasGraph'),
    ])
    .where('version', '=', version)
    .executeTakeFirst();
  return found ?? null;
}

/**
 * The catalogue as one item sees it. Style fit and learned preference are the same for all products of a partition, so
 * the best products overall are among the closest of each partition.
 */
export class Search {
  readonly partitions: readonly Partition[];
  readonly #services: Searching;
  readonly #catalogue: Catalogue;
  readonly #rates: Rates;

  constructor(services: Searching, catalogue: Catalogue, { queryVectors }: ItemQuery, rates: Rates) {
    this.#services = services;
    this.#catalogue = catalogue;
    this.#rates = rates;
    this.partitions = queryVectors.flatMap(({ category, vector }) => {
      const queryVector = new Halfvec(vector);
      return TIERS.map((tier) => ({
        table: `${catalogue.prefix}_${category}_${tier}`,
        category,
        tier,
        queryVector,
        hasGraph: catalogue.hasGraph,
      }));
    });
  }

  /** Null if the item's recipe is not stored. */
  static async open(services: Searching, query: ItemQuery, rates: Rates): Promise<Search | null> {
    const catalogue = await openCatalogue(services.db, query.version);
    return catalogue && new Search(services, catalogue, query, rates);
  }

  /** A partition's closest products above the floor. `hasMore` says that it may hold further ones. */
  async closest(partition: Partition, shopper: Shopper): Promise<{ hits: Hit[]; hasMore: boolean }> {
    const { recipe, currencies } = this.#catalogue;
    const bands = priceBands(shopper.budget, currencies, this.#rates);
    const neighbours = await closestInPartition(this.#services.db, partition, shopper, bands);
    const alike = neighbours.filter(
      ({ likeness }) => likeness >= recipe.calibration[partition.category].floor,
    );
    return { hits: this.#score(alike, partition, shopper), hasMore: alike.length === CLOSEST };
  }

  /** Those of the given products that suit the shopper, at any price and however unlike the item. */
  async among(productIds: readonly string[], shopper: Shopper): Promise<Hit[]> {
    const inPartitions = this.partitions.map(async (partition) => {
      const { table, category, queryVector } = partition;
      const price = shopperPrice(shopper, category);
      const { rows } = await sql<Neighbour>`
        select product_id as id, group_id, currency, ${price} as price, inner_product(embedding, ${queryVector}::halfvec) as likeness
        from ${sql.id(table)}
        where product_id = any(${productIds}::uuid[]) and ${suits(shopper)} and ${price} is not null`.execute(
        this.#services.db,
      );
      return this.#score(rows, partition, shopper);
    });
    return (await Promise.all(inPartitions)).flat();
  }

  /** Leaves out a product whose price changed since it was found, so that no card is over the budget. */
  async cards(hits: readonly Hit[], shopper: Shopper): Promise<Match[]> {
    const { db, publicUrl } = this.#services;
    const offers = await offersOf(
      db,
      hits.map(({ id }) => id),
      shopper,
    );
    return hits.flatMap(({ id, price, currency, displayPrice, score, similarity, preference }) => {
      const offer = offers.get(id);
      if (offer?.price !== price || offer.currency !== currency) return [];
      const { groupId, imageKey, regularPrice, ...product } = offer;
      return {
        ...product,
        styleId: groupId,
        price: toMajor({ minor: price, currency }),
        regularPrice:
          regularPrice && regularPrice > price ? toMajor({ minor: regularPrice, currency }) : null,
        imageUrl: productPictureUrl(publicUrl, imageKey),
        productUrl: productLink(publicUrl, product.productUrl),
        displayPrice,
        score,
        similarity,
        preference,
      };
    });
  }

  #score(neighbours: readonly Neighbour[], { category, tier }: Partition, shopper: Shopper): Hit[] {
    const preference = learnedPreference(shopper.signals, tier, category);
    return neighbours.flatMap((neighbour) => {
      const { price: minor, currency, likeness } = neighbour;
      const shown = displayPrice({ minor, currency }, shopper.budget.currency, this.#rates);
      if (!shown) return [];
      const similarity = similarityOf(this.#catalogue.recipe.calibration[category], likeness);
      const score = scoreOf({ similarity, tier, preference }, shopper.style);
      return { ...neighbour, tier, similarity, preference, score, displayPrice: shown };
    });
  }
}
