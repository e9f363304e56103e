import pLimit from 'p-limit';
import type { Category } from '../../../core/taxonomy.ts';
import type { Services } from '../../services.ts';
import { requireRoom } from '../../storage/requireRoom.ts';
import { normalisePhoto } from '../../vision/normalisePhoto.ts';
import { ShopEmbedding, type ShopEmbeddingRun } from '../embedding/ShopEmbedding.ts';
import type { Garment } from '../offers/classify.ts';
import type { Offer } from '../offers/readOffer.ts';
import { Skip } from '../offers/Skip.ts';
import { productPictureBlob } from '../productPicture.ts';
import type { Shop } from '../shops.ts';
import { goneProducts, storedFor, type KnownProduct } from './matchStored.ts';
import { PictureLoader, pictureVersion, storePicture, UNREACHABLE } from './PictureLoader.ts';
import { productRow, type ProductRow } from './productRow.ts';
import { ProductWriter } from './ProductWriter.ts';
import { doubtMark, settleCategory, settledBefore } from './settleCategory.ts';
import type { FeedProduct, Spool } from './Spool.ts';

export interface ImportRun extends ShopEmbeddingRun {
  services: Pick<Services, 'db' | 'blobs' | 'fetch' | 'now' | 'settings'>;
}

export interface Tally {
  added: number;
  changed: number;
  unchanged: number;
  gone: number;
  /** Pictures that were new to the models, in whichever process they ran. */
  embedded: number;
  /** Products whose new picture failed, and that keep the one before. */
  keptPictures: number;
  /** Pictures that failed for a reason that may pass. */
  picturesToRetry: number;
}

type Picture = Pick<KnownProduct, 'imageKey' | 'imageVersion'>;

const DOWNLOADS = 12;
/** Colourways that share a picture lie close together in a feed. */
const REMEMBERED_ADDRESSES = 256;

/**
 * Brings a shop's products in line with its spooled feed, once `matchStored` has paired the two.
 * `checksPictures` also fetches those whose address is unchanged.
 */
export async function applyFeed(
  run: ImportRun,
  shop: Shop,
  spool: Spool,
  checksPictures: boolean,
): Promise<Tally> {
  const { blobs, fetch, now, settings } = run.services;
  const tally: Tally = {
    added: 0,
    changed: 0,
    unchanged: 0,
    gone: 0,
    embedded: 0,
    keptPictures: 0,
    picturesToRetry: 0,
  };
  const failed = new AbortController();
  const fail = (error: unknown): void => failed.abort(error);
  const signal = AbortSignal.any([run.signal, failed.signal]);
  const writer = new ProductWriter(run.services, shop);
  const loader = new PictureLoader(shop.source, { fetch, signal });
  const fetched = new Map<string, Promise<string | Skip>>();
  const settling = pLimit(1);
  const progress = { done: 0, total: 0 };
  const embedding = new ShopEmbedding({ ...run, signal }, shop, {
    progress,
    flush: () => writer.flush(),
    fail,
  });

  const rowOf = (
    feedProduct: FeedProduct,
    stored: KnownProduct | null,
    picture: Picture,
    garment = settledBefore(feedProduct.offer, stored),
  ): ProductRow =>
    productRow(
      shop,
      stored?.id ?? feedProduct.id,
      { ...feedProduct.offer, ...garment },
      spool.sizesOf(feedProduct),
      picture,
      now(),
    );

  /** Stock and prices go first, under the pictures that they have, since new pictures may take hours. */
  async function applyFacts(): Promise<void> {
    for await (const { id } of goneProducts(spool)) {
      await writer.withdraw(id);
      tally.gone++;
    }
    // Categories take turns, so that each has products from the start.
    const turns = new Map<Category, number>();
    for await (const feedProduct of spool.feedProducts()) {
      const { id, offer } = feedProduct;
      signal.throwIfAborted();
      const stored = storedFor(spool, id);
      if (stored) {
        const row = rowOf(feedProduct, stored, stored);
        if (!stored.available || row.digest !== stored.digest) await writer.put(row);
        if (row.category !== stored.category || row.kind !== stored.kind) tally.embedded++;
      }
      const turn = turns.get(offer.category) ?? 0;
      turns.set(offer.category, turn + 1);
      spool.giveTurn(id, turn);
      progress.total++;
    }
    await writer.flush();
  }

  /** Returns the stored picture's key. */
  async function fetchPicture(address: string): Promise<string | Skip> {
    await requireRoom(settings);
    const photo = await loader.load(address);
    if (photo instanceof Skip) return photo;
    const { key, isNew } = await storePicture(run.services, photo);
    if (isNew) tally.embedded++;
    return key;
  }

  async function choosePicture(
    { offer, row }: FeedProduct,
    stored: KnownProduct | null,
  ): Promise<Picture | null> {
    const imageVersion = (await pictureVersion(offer.image)) + doubtMark(offer);
    const old = stored && (await blobs.has(productPictureBlob(stored.imageKey))) ? stored : null;
    const isKnown = old?.imageVersion === imageVersion;
    if (isKnown && !checksPictures) return old;

    const fetching = fetched.get(offer.image) ?? fetchPicture(offer.image);
    fetched.set(offer.image, fetching);
    if (fetched.size > REMEMBERED_ADDRESSES) fetched.delete(fetched.keys().next().value!);
    const imageKey = await fetching;
    if (isKnown && (imageKey instanceof Skip || imageKey === old.imageKey)) return old;
    if (!(imageKey instanceof Skip)) return { imageKey, imageVersion };

    if (imageKey.reason === UNREACHABLE) tally.picturesToRetry++;
    // The old picture keeps its version, so the next refresh tries the new one again.
    if (old) tally.keptPictures++;
    else spool.skip(row, imageKey);
    return old;
  }

  /** One at a time, since these passes do not give way to scans. */
  const settle = (offer: Offer, { imageKey }: Picture): Promise<Garment | Skip> =>
    settling(async () => {
      const [vision, jpeg] = await Promise.all([run.vision(), blobs.get(productPictureBlob(imageKey))]);
      return jpeg
        ? settleCategory(offer, vision.open(await normalisePhoto(jpeg), signal))
        : new Skip(UNREACHABLE);
    });

  async function applyPicture(feedProduct: FeedProduct): Promise<void> {
    const stored = storedFor(spool, feedProduct.id);
    const picture = await choosePicture(feedProduct, stored);
    if (!picture) return;
    const garment =
      feedProduct.offer.doubt && picture !== stored ? await settle(feedProduct.offer, picture) : undefined;
    if (garment instanceof Skip && !stored) return spool.skip(feedProduct.row, garment);
    const row = rowOf(feedProduct, stored, picture, garment instanceof Skip ? undefined : garment);
    if (picture !== stored) {
      await embedding.begin();
      await writer.put(row);
    }
    if (!stored?.available) tally.added++;
    else if (stored.digest === row.digest) tally.unchanged++;
    else tally.changed++;
  }

  async function applyPictures(): Promise<void> {
    const queue = spool.feedProductsInTurn();
    async function work(): Promise<void> {
      for await (const feedProduct of queue) {
        signal.throwIfAborted();
        await applyPicture(feedProduct);
        progress.done++;
      }
    }
    await Promise.all(Array.from({ length: DOWNLOADS }, () => work().catch(fail)));
    // Also on a stop, so that finished work is not done again.
    await writer.flush();
    signal.throwIfAborted();
    await embedding.endSupply();
  }

  await applyFacts();
  await applyPictures().catch(fail);
  await embedding.working;
  signal.throwIfAborted();
  return tally;
}
