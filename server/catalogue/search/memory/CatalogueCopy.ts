import { setImmediate as breathe } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import type { Category } from '../../../../core/taxonomy.ts';
import type { Db } from '../../../db/tables.ts';
import type { CatalogueFacts, Wish } from '../types.ts';
import { readStyles, type StoredProduct } from './readStyles.ts';
import { Section } from './Section.ts';
import { shortlist, type Shortlist } from './shortlist.ts';

/** Small, because taking in a batch holds up requests. */
const STYLES_A_BATCH = 100;

/** The products in stock under one recipe, packed in memory, for a search to shortlist styles from. */
export class CatalogueCopy {
  facts: CatalogueFacts;
  /** A snapshot of the database whose changes it holds, as text. */
  seen = '';
  readonly #db: Db;
  readonly #sections = new Map<Category, Section>();

  private constructor(db: Db, facts: CatalogueFacts) {
    this.#db = db;
    this.facts = facts;
  }

  static async load(db: Db, facts: CatalogueFacts, signal?: AbortSignal): Promise<CatalogueCopy> {
    const copy = new CatalogueCopy(db, facts);
    await copy.#takeIn(sql`select distinct style_id from product`, signal);
    return copy;
  }

  catchUp(facts: CatalogueFacts, signal?: AbortSignal): Promise<void> {
    this.facts = facts;
    return this.#takeIn(sql`select * from styles_changed_since(${this.seen})`, signal);
  }

  shortlist(wish: Wish, count: number): Shortlist {
    const section = this.#sections.get(wish.category);
    return section ? shortlist(section, wish, count) : { styles: [], scoreToBeat: null };
  }

  /** A style that changes as it is read is newer than the snapshot, so it is read again next time. */
  async #takeIn(whichStyles: RawBuilder<unknown>, signal?: AbortSignal): Promise<void> {
    const { rows } = await sql<{ seen: string; styles: string[] }>`
      select pg_current_snapshot()::text as seen, to_json(array(${whichStyles})) as styles`.execute(this.#db);
    const { seen, styles } = rows[0]!;
    for (let start = 0; start < styles.length; start += STYLES_A_BATCH) {
      signal?.throwIfAborted();
      const batch = styles.slice(start, start + STYLES_A_BATCH);
      await this.#replace(new Set(batch), await readStyles(this.#db, this.facts.recipe.version, batch));
      await breathe();
    }
    this.seen = seen;
    for (const section of this.#sections.values()) await section.divide();
  }

  async #replace(styles: ReadonlySet<string>, products: readonly StoredProduct[]): Promise<void> {
    for (const { category, vector } of products) {
      if (!this.#sections.has(category)) this.#sections.set(category, await Section.open(vector.length));
    }
    for (const section of this.#sections.values()) section.removeStyles(styles);
    for (const product of products) this.#sections.get(product.category)!.add(product);
  }
}
