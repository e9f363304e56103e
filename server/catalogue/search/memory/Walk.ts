import type { Tier } from '../../../../core/taxonomy.ts';
import type { Wish } from '../types.ts';
import type { Leaders } from './Leaders.ts';
import type { Partition, Shelf } from './Partition.ts';

/** In standard deviations. `npm run bench:speed` checks the recall that it gives. */
const FURTHEST_STRAY = 3.75;
/** In each tier. An odd product lies far from every centre, but its cell is among the first for a probe like it. */
const FEWEST_READ = 300;

/** A shelf, with the prices in its currency that the budget admits. */
interface Aisle extends Pick<Shelf, 'bins' | 'radii'> {
  low: number;
  high: number;
}

/** One search's way through a partition's cells, from the centre most like its probe outwards. */
export class Walk {
  readonly #partition: Partition;
  readonly #wish: Wish;
  readonly #centreLikeness: Float32Array;
  readonly #order: Uint32Array;
  #read = 0;
  /** Of the products read, each one's squared difference in likeness from its centre, summed. */
  #squares = 0;
  /** Likewise, the squared radius of each one's bin. */
  #squaredRadii = 0;

  /** It aims the partition's store, so it must end before another starts. */
  constructor(partition: Partition, wish: Wish) {
    this.#partition = partition;
    this.#wish = wish;
    partition.store.aim(wish.vector);
    const { vectors } = partition.centres;
    this.#centreLikeness = new Float32Array(vectors.length);
    // A typed array sorts far faster with no comparator, so each key holds a distance above its cell's number.
    const keys = new Uint32Array(vectors.length);
    for (let cell = 0; cell < keys.length; cell++) {
      const likeness = (this.#centreLikeness[cell] = vectors.likeness(cell));
      keys[cell] = (((2 - likeness) * 2 ** 14) << 16) | cell;
    }
    this.#order = keys.sort();
  }

  /** It passes over each bin whose products are too unlike the probe to stray as far as the leaders. */
  through(tier: Tier, leaders: Leaders): void {
    const aisles = this.#aislesOf(tier);
    if (aisles.length === 0) return;
    const enough = this.#read + FEWEST_READ;
    let stray = Infinity;
    for (const key of this.#order) {
      const cell = key & 0xffff;
      const leastRadius = (leaders.bar - this.#centreLikeness[cell]!) / stray;
      for (const aisle of aisles) {
        if (aisle.radii[cell]! < leastRadius || !aisle.bins[cell]) continue;
        this.#readBin(aisle, cell, leaders);
        if (this.#read >= enough) stray = this.#stray();
      }
    }
  }

  /**
   * How much more alike than its centre a product may be, for each unit of its bin's radius. Near copies say nothing
   * of other bins, so it is at least that of products which lie in random directions from their centres.
   */
  #stray(): number {
    return (
      FURTHEST_STRAY * Math.sqrt(Math.max(this.#squares / this.#squaredRadii, 1 / this.#wish.vector.length))
    );
  }

  #aislesOf(wanted: Tier): Aisle[] {
    const { bands, department: shopped } = this.#wish;
    return [...this.#partition.shelves.values()].flatMap(({ label, cheapest, bins, radii }) => {
      const band = bands.find(({ currency }) => currency === label.currency);
      const suits = shopped === 'all' || label.department === 'all' || label.department === shopped;
      return band && suits && label.tier === wanted && cheapest <= band.high ? { bins, radii, ...band } : [];
    });
  }

  #readBin({ bins, radii, low, high }: Aisle, cell: number, leaders: Leaders): void {
    const { prices, styleIds, vectors } = bins[cell]!;
    const centre = this.#centreLikeness[cell]!;
    let [read, squares] = [0, 0];
    for (let row = 0; row < prices.length; row++) {
      if (prices[row]! < low || prices[row]! > high) continue;
      const likeness = vectors.likeness(row);
      read++;
      squares += (likeness - centre) ** 2;
      if (likeness >= leaders.bar) leaders.add(styleIds[row]!, likeness);
    }
    this.#read += read;
    this.#squares += squares;
    this.#squaredRadii += read * radii[cell]! ** 2;
  }
}
