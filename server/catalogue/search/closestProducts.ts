import { sql, type Selectable } from 'kysely';
import { MATCHES_PER_ITEM } from '../../../core/ranking.ts';
import type { Db } from '../../db/tables.ts';
import type { ProductTable } from '../tables.ts';
import { Halfvec } from './Halfvec.ts';
import type { CatalogueCopy } from './memory/CatalogueCopy.ts';
import type { Wish } from './types.ts';

/** A few more than are shown, since the copy's vectors are rounded. */
const SHORTLISTED_STYLES = 23;
const WIDENING = 4;

type Shown =
  | 'id'
  | 'sku'
  | 'styleId'
  | 'title'
  | 'retailer'
  | 'category'
  | 'tier'
  | 'price'
  | 'currency'
  | 'imageKey'
  | 'productUrl';

/** `likeness` is the exact inner product with the probe. */
export type AlikeProduct = Pick<Selectable<ProductTable>, Shown> & { likeness: number };

/**
 * Each tier's closest styles, among which are the best twenty. The database applies every rule, so a copy that is
 * behind can never put a wrong product on a card. Without a copy it reads the whole category.
 */
export async function closestProducts(
  db: Db,
  version: string,
  wish: Wish,
  copy: CatalogueCopy | undefined,
): Promise<AlikeProduct[]> {
  const { category, vector, floor, department, dismissed } = wish;
  const bands = wish.bands.map(({ currency, low, high }) => `(${currency},${low},${high})`);
  async function among(styles: string[] | null, seen: string | null): Promise<AlikeProduct[]> {
    const { rows } = await sql<AlikeProduct>`
      select * from closest_products(
        ${version}, ${category}, ${new Halfvec(vector)}, ${floor}, ${bands}::text[]::price_band[], ${department},
        ${dismissed}::uuid[], ${MATCHES_PER_ITEM}, ${styles}::uuid[], ${seen}
      )`.execute(db);
    return rows;
  }
  if (!copy) return among(null, null);

  // A listed style may be dismissed, sold out by now, or closer in a colour of another tier.
  for (let count = SHORTLISTED_STYLES; ; count *= WIDENING) {
    const { styles, scoreToBeat } = copy.shortlist(wish, count);
    const products = await among(styles, copy.seen);
    if (scoreToBeat === null) return products;
    const sure = products.filter(({ tier, likeness }) => wish.score(tier, likeness) >= scoreToBeat);
    if (sure.length >= MATCHES_PER_ITEM) return products;
  }
}
