import type { Category } from '../../../core/taxonomy.ts';
import type { Services } from '../../services.ts';
import type { Vision } from '../../vision/types.ts';
import { Skip } from '../offers/Skip.ts';
import type { Shop } from '../shops.ts';
import { goneProducts, storedFor, type StoredProduct } from './matchStored.ts';
import { PictureEmbedder, type Embedded } from './PictureEmbedder.ts';
import { PictureLoader, pictureVersion, UNREACHABLE } from './PictureLoader.ts';
import { productRow } from './productRow.ts';
import { ProductWriter } from './ProductWriter.ts';
import type { Listing, Spool } from './Spool.ts';

export interface ImportRun {
  services: Pick<Services, 'db' | 'blobs' | 'fetch' | 'now' | 'settings'>;
  /** Called only if a picture has to be embedded, since the models take seconds to load. */
  vision: () => Promise<Vision>;
  signal: AbortSignal;
  onProgress: (message: string) => void;
}

export interface Tally {
  added: number;
  changed: number;
  unchanged: number;
  gone: number;
  /** Pictures that the models ran on. */
  embedded: number;
  /** Products whose new picture failed, and that keep the one before. */
  keptPictures: number;
  /** Pictures that failed for a reason that may pass. */
  picturesToRetry: number;
}

interface Change extends Listing {
  stored: StoredProduct | null;
  imageVersion: string;
}

interface Picture extends Embedded {
  imageVersion: string;
}

/** Downloads in flight, beyond those that wait for the models. */
const DOWNLOADS = 6;
const PROGRESS_MS = 10_000;

/** Brings a shop's products in line with its spooled feed, once `matchStored` has paired the two. */
export async function applyFeed(run: ImportRun, shop: Shop, spool: Spool): Promise<Tally> {
  const { services, onProgress } = run;
  const tally: Tally = {
    added: 0,
    changed: 0,
    unchanged: 0,
    gone: 0,
    embedded: 0,
    keptPictures: 0,
    picturesToRetry: 0,
  };
  const writer = new ProductWriter(services, shop);
  const failed = new AbortController();
  const signal = AbortSignal.any([run.signal, failed.signal]);

  function count(stored: StoredProduct | null, digest: string): void {
    if (!stored?.available) tally.added++;
    else if (stored.digest === digest) tally.unchanged++;
    else tally.changed++;
  }

  /** Stock and prices go first, since pictures may take hours. Returns how many listings need one. */
  async function applyFacts(): Promise<number> {
    for await (const { id } of goneProducts(spool)) {
      await writer.withdraw(id);
      tally.gone++;
    }
    // Categories take turns, so that each has products from the start.
    const turns = new Map<Category, number>();
    let pending = 0;
    for await (const listing of spool.listings()) {
      signal.throwIfAborted();
      const { offer } = listing;
      const stored = storedFor(spool, listing.id);
      const imageVersion = await pictureVersion(offer.image);
      const keepsVector =
        stored?.imageVersion === imageVersion &&
        stored.category === offer.category &&
        stored.kind === offer.kind;
      if (keepsVector && stored.available) {
        const row = productRow(shop, stored.id, offer, stored, services.now());
        if (row.digest !== stored.digest) await writer.put(row);
        count(stored, row.digest);
      } else {
        const turn = turns.get(offer.category) ?? 0;
        turns.set(offer.category, turn + 1);
        spool.run(
          'insert into pending values (?, ?)',
          turn,
          JSON.stringify({ ...listing, stored, imageVersion }),
        );
        pending++;
      }
    }
    await writer.flush();
    return pending;
  }

  async function choosePicture(
    { offer, stored, imageVersion }: Change,
    embedder: PictureEmbedder,
  ): Promise<Picture | Skip> {
    async function storedPicture(): Promise<Picture | null> {
      const embedded = stored && (await embedder.fromStore(stored.imageKey, offer));
      return embedded && { ...embedded, imageVersion: stored.imageVersion };
    }
    const current = stored?.imageVersion === imageVersion ? await storedPicture() : null;
    if (current) return current;
    const fresh = await embedder.fromAddress(offer.image, offer);
    if (!(fresh instanceof Skip)) return { ...fresh, imageVersion };

    if (fresh.reason === UNREACHABLE) tally.picturesToRetry++;
    // The old picture keeps its version, so the next refresh tries the new one again.
    const old = await storedPicture();
    if (old) tally.keptPictures++;
    return old ?? fresh;
  }

  async function applyPicture(change: Change, embedder: PictureEmbedder, { recipe }: Vision): Promise<void> {
    const { id, row, offer, stored } = change;
    const picture = await choosePicture(change, embedder);
    if (picture instanceof Skip) return spool.skip(row, picture);
    const product = productRow(shop, stored?.id ?? id, offer, picture, services.now());
    await writer.put(product, { recipe, vector: picture.vector });
    count(stored, product.digest);
  }

  async function applyPictures(total: number): Promise<void> {
    const vision = await run.vision();
    const loader = new PictureLoader(shop.source, { fetch: services.fetch, signal });
    const embedder = new PictureEmbedder(services, vision, loader, signal);
    const queue = spool.each<{ change: string }>('select change from pending order by turn');
    let done = 0;
    const report = (): void => onProgress(`${shop.name}: ${done} of ${total} pictures`);
    report();
    const reporting = setInterval(report, PROGRESS_MS);

    async function work(): Promise<void> {
      for await (const { change } of queue) {
        signal.throwIfAborted();
        await applyPicture(JSON.parse(change), embedder, vision);
        done++;
      }
    }
    const workers = Array.from({ length: 2 * vision.lanes + DOWNLOADS }, () =>
      work().catch((error) => failed.abort(error)),
    );
    await Promise.all(workers);
    clearInterval(reporting);
    // Also on a stop, so that finished work is not done again.
    await writer.flush();
    signal.throwIfAborted();
    tally.embedded = embedder.passes;
  }

  const pending = await applyFacts();
  if (pending > 0) await applyPictures(pending);
  return tally;
}
