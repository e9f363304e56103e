import pLimit, { type LimitFunction } from 'p-limit';
import type { Services } from '../../services.ts';
import type { Photo, ProductFacts, Vision } from '../../vision/types.ts';
import { Skip } from '../offers/Skip.ts';
import { productPictureBlob } from '../productPicture.ts';
import { readProductPicture } from '../readProductPicture.ts';
import { readHalfvec } from '../search/Halfvec.ts';
import type { PictureLoader } from './PictureLoader.ts';
import { fingerprint } from './productRow.ts';

export interface Embedded {
  imageKey: string;
  vector: Float32Array;
}

type Storing = Pick<Services, 'db' | 'blobs' | 'now'>;

/** Enough to cover the products whose vectors are made but not yet written. */
const REMEMBERED = 256;

/** Stores pictures and makes their vectors, never running the models twice on the same picture. */
export class PictureEmbedder {
  readonly #services: Storing;
  readonly #vision: Vision;
  readonly #loader: PictureLoader;
  readonly #signal: AbortSignal;
  readonly #turn: LimitFunction;
  readonly #recent = new Map<string, Promise<Embedded | Skip>>();
  /** How many times the models ran. */
  passes = 0;

  constructor(services: Storing, vision: Vision, loader: PictureLoader, signal: AbortSignal) {
    this.#services = services;
    this.#vision = vision;
    this.#loader = loader;
    this.#signal = signal;
    // Two a lane keeps each busy while its next picture is prepared, and leaves little to wait for on a stop.
    this.#turn = pLimit(2 * vision.lanes);
  }

  fromAddress(address: string, facts: ProductFacts): Promise<Embedded | Skip> {
    const key = `${facts.category} ${facts.kind} ${address}`;
    const embedded = this.#recent.get(key) ?? this.#fetchAndEmbed(address, facts);
    this.#recent.set(key, embedded);
    if (this.#recent.size > REMEMBERED) this.#recent.delete(this.#recent.keys().next().value!);
    return embedded;
  }

  /** Null if the stored picture has been lost. */
  async fromStore(imageKey: string, facts: ProductFacts): Promise<Embedded | null> {
    const photo = await readProductPicture(this.#services.blobs, imageKey);
    return photo && this.#embed(imageKey, photo, facts);
  }

  async #fetchAndEmbed(address: string, facts: ProductFacts): Promise<Embedded | Skip> {
    const photo = await this.#loader.load(address);
    if (photo instanceof Skip) return photo;
    const { db, blobs, now } = this.#services;
    const key = fingerprint(photo.jpeg);
    // Noted first, so that a file is pruned even if its product is never written.
    await db
      .insertInto('picture')
      .values({ key, storedAt: now() })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ storedAt: now() }))
      .execute();
    await blobs.put(productPictureBlob(key), photo.jpeg);
    return this.#embed(key, photo, facts);
  }

  async #embed(imageKey: string, photo: Photo, { category, kind }: ProductFacts): Promise<Embedded> {
    const twin = await this.#services.db
      .selectFrom('product')
      .innerJoin('productVector', 'productId', 'product.id')
      .select(({ fn }) => fn<Uint8Array>('halfvec_send', ['embedding']).as('bytes'))
      .where('imageKey', '=', imageKey)
      .where('product.category', '=', category)
      .where('product.kind', 'is not distinct from', kind)
      .where('version', '=', this.#vision.recipe.version)
      .limit(1)
      .executeTakeFirst();
    if (twin) return { imageKey, vector: readHalfvec(twin.bytes) };

    const vector = await this.#turn(() => {
      this.#signal.throwIfAborted();
      this.passes++;
      return this.#vision.embedProduct(photo, { category, kind });
    });
    return { imageKey, vector };
  }
}
