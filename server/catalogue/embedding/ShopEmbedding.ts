import type { Services } from '../../services.ts';
import type { Vision } from '../../vision/types.ts';
import type { Shop } from '../shops.ts';
import { embedDue } from './embedDue.ts';
import { adoptRecipe, countOf, dueRows, hasAny, retryLost } from './vectorsDue.ts';

export interface ShopEmbeddingRun {
  services: Pick<Services, 'db' | 'blobs' | 'now'>;
  /** Called only if a picture has to be embedded, since the models take seconds to load. */
  vision: () => Promise<Vision>;
  signal: AbortSignal;
  onProgress: (message: string) => void;
  /** Return once the pictures are stored, and leave their vectors to the workers. */
  leavesVectors?: boolean;
}

/** The import that supplies the products. */
interface Supply {
  /** How many it has been through, of how many. */
  progress: { done: number; total: number };
  /** Writes those that it holds back for a fuller batch. */
  flush(): Promise<void>;
  fail(error: unknown): void;
}

const PROGRESS_MS = 10_000;

/** An import's own share in embedding its products, beside any workers and while it is still storing more. */
export class ShopEmbedding {
  readonly #run: ShopEmbeddingRun;
  readonly #shop: Shop;
  readonly #supply: Supply;
  #begun: Promise<void> | undefined;
  #isSupplied = false;
  /** Once begun, it lasts until every product is searchable or the signal aborts. */
  working: Promise<void> | undefined;

  constructor(run: ShopEmbeddingRun, shop: Shop, supply: Supply) {
    this.#run = run;
    this.#shop = shop;
    this.#supply = supply;
  }

  /** Products are queued for the recipes that the database knows, so call it before writing a new picture. */
  begin(): Promise<void> {
    const { services, leavesVectors } = this.#run;
    return (this.#begun ??= this.#run.vision().then(async (vision) => {
      await adoptRecipe(services.db, vision.recipe, services.now());
      if (!leavesVectors) this.working = this.#embed(vision).catch(this.#supply.fail);
    }));
  }

  /** Call it once every product is written. */
  async endSupply(): Promise<void> {
    const { db } = this.#run.services;
    await retryLost(db, this.#shop.id);
    // An interrupted import may have left nothing to store but something to embed.
    if (await hasAny(db.selectFrom('vectorDue').where('shopId', '=', this.#shop.id))) await this.begin();
    this.#isSupplied = true;
  }

  async #embed(vision: Vision): Promise<void> {
    const { id: shopId, name } = this.#shop;
    const { progress, flush, fail } = this.#supply;
    const due = dueRows(this.#run.services.db, vision.recipe.version, shopId);
    const report = async (): Promise<void> => {
      const ready = Math.max(0, progress.done - (await countOf(due)));
      this.#run.onProgress(`${name}: ${ready} of ${progress.total} pictures`);
    };
    const isFinished = async (): Promise<boolean> => {
      const isSupplied = this.#isSupplied;
      // The models are idle, so nothing should wait for a fuller batch.
      await flush();
      return isSupplied && !(await hasAny(due));
    };
    await report();
    const reporting = setInterval(() => report().catch(fail), PROGRESS_MS);
    await embedDue({ ...this.#run, vision }, { shopId, isFinished }).finally(() => clearInterval(reporting));
  }
}
