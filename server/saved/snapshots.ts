import type { Snapshot } from '../../core/api/products.ts';
import type { Favourite } from '../../core/api/saved.ts';
import { toMajor } from '../../core/money.ts';
import { productLink } from '../catalogue/productLink.ts';
import { productPictureUrl } from '../catalogue/productPicture.ts';
import { offersOf, type SizedOffer } from '../catalogue/search/offersOf.ts';
import type { Db } from '../db/tables.ts';
import { Refusal } from '../errors.ts';
import { IS_UNCHECKED, requireProduct, type Rereading } from '../outside/readAgain.ts';
import type { Services } from '../services.ts';
import type { StoredSnapshot } from './tables.ts';

export type Saving = Pick<Services, 'db' | 'publicUrl' | 'now' | 'settings'>;

interface Kept {
  snapshot: StoredSnapshot;
  imageKey: string;
}

const noSuchProduct = (): Refusal => new Refusal('not_found', 'This product may no longer be available');

async function offersFor(db: Db, userId: string, productIds: string[]): Promise<Map<string, SizedOffer>> {
  const shopper = await db.selectFrom('account').select('sizes').where('id', '=', userId).executeTakeFirst();
  return offersOf(db, productIds, shopper ?? {});
}

/** Answers with the function that says whether each of these products is on offer, and at what in this user's size. */
export async function productsToday(
  { db, publicUrl, settings }: Saving,
  userId: string,
  productIds: string[],
): Promise<(productId: string) => Pick<Favourite, 'available' | 'today' | 'unchecked'>> {
  const offers = await offersFor(db, userId, productIds);
  const notOffered = productIds.filter((id) => !offers.has(id));
  const others =
    notOffered.length === 0
      ? []
      : await db
          .selectFrom('product')
          .select(['id', 'available', IS_UNCHECKED.as('isUnchecked')])
          .where('id', 'in', notOffered)
          .execute();
  return (productId) => {
    const offer = offers.get(productId);
    if (offer) {
      const { price: minor, currency, productUrl } = offer;
      const today = {
        price: toMajor({ minor, currency }),
        currency,
        productUrl: productLink(publicUrl, productUrl),
      };
      return { available: true, today };
    }
    const { available = false, isUnchecked } = others.find(({ id }) => id === productId) ?? {};
    return isUnchecked && settings.CHANNEL3_API_KEY
      ? { available: true, unchecked: true }
      : { available, today: null };
  };
}

function earlierSnapshot(db: Db, userId: string, productId: string): Promise<Kept | undefined> {
  const columns = ['snapshot', 'imageKey'] as const;
  return db
    .selectFrom('favourite')
    .select(columns)
    .where((eb) => eb.and({ userId, productId }))
    .unionAll(
      db
        .selectFrom('collectionEntry')
        .select(columns)
        .where((eb) => eb.and({ userId, refId: productId, productId }))
        .$castTo<Kept>(),
    )
    .limit(1)
    .executeTakeFirst();
}

/** Brings back an outside product that was saved late, as by a phone that was offline. */
export async function prepareSnapshot(services: Rereading, userId: string, productId: string): Promise<void> {
  await requireProduct(services, productId).catch(async (error) => {
    if (!(await earlierSnapshot(services.db, userId, productId))) throw error;
  });
}

/** The product as it is now in this user's size or, once it has left the catalogue, as they saved it before. */
export async function takeSnapshot(db: Db, userId: string, productId: string): Promise<Kept> {
  const product = await db
    .selectFrom('product')
    .select(['title', 'retailer', 'price', 'currency', 'productUrl', 'imageKey'])
    .where('id', '=', productId)
    // An outside product that has been erased has none.
    .where('imageKey', '!=', '')
    .executeTakeFirst();
  if (product) {
    const { imageKey, ...snapshot } = product;
    const { price, productUrl } = (await offersFor(db, userId, [productId])).get(productId) ?? snapshot;
    return { snapshot: { ...snapshot, price, productUrl }, imageKey };
  }
  const earlier = await earlierSnapshot(db, userId, productId);
  if (!earlier) throw noSuchProduct();
  return earlier;
}

export const toSnapshot = ({ snapshot, imageKey }: Kept, publicUrl: string): Snapshot => ({
  ...snapshot,
  price: toMajor({ minor: snapshot.price, currency: snapshot.currency }),
  imageUrl: productPictureUrl(publicUrl, imageKey),
  productUrl: productLink(publicUrl, snapshot.productUrl),
});
