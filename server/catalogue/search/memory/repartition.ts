import { setImmediate as breathe } from 'node:timers/promises';
import type { Bin } from './Bin.ts';
import { Centres, SLICE, type Place } from './Centres.ts';
import { Partition } from './Partition.ts';
import { VectorStore } from './VectorStore.ts';

/** Times the square root of the number of products. */
const CELLS = 2.5;
const MOST_CELLS = 1024;
const SAMPLE_PER_CELL = 24;
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2;

interface Move extends Place {
  bin: Bin;
  row: number;
}

/** Steps of the golden ratio spread evenly over the products, however few are taken. */
function sampleOf(partition: Partition, count: number): Float32Array[] {
  const bins = partition.bins();
  return Array.from({ length: Math.min(count, partition.size) }, (_, step) => {
    let row = Math.floor(((step * GOLDEN_RATIO) % 1) * partition.size);
    let bin = 0;
    while (row >= bins[bin]!.prices.length) row -= bins[bin++]!.prices.length;
    return bins[bin]!.vectors.at(row);
  });
}

async function movesByCell(old: Partition, centres: Centres): Promise<Move[][]> {
  const cells = Array.from({ length: centres.vectors.length }, (): Move[] => []);
  let placed = 0;
  for (const bin of old.bins()) {
    for (let row = 0; row < bin.prices.length; row++) {
      const { cell, distance } = centres.nearest(bin.vectors.at(row));
      cells[cell]!.push({ cell, distance, bin, row });
      if (++placed % SLICE === 0) await breathe();
    }
  }
  return cells;
}

/**
 * The same products in newly fitted cells. Each bin is written in one piece and in order of price, so that what a
 * budget admits lies together: a search spends most of its time waiting for memory.
 */
export async function repartition(old: Partition): Promise<Partition> {
  const store = await VectorStore.open(old.store.width);
  const count = Math.min(MOST_CELLS, Math.ceil(CELLS * Math.sqrt(old.size)));
  const centres = await Centres.fit(sampleOf(old, count * SAMPLE_PER_CELL), count, store);
  const fitted = new Partition(centres, store);
  for (const moves of await movesByCell(old, centres)) {
    moves.sort((a, b) => a.bin.prices[a.row]! - b.bin.prices[b.row]!);
    for (const move of [...Map.groupBy(moves, ({ bin }) => bin.label).values()].flat()) {
      fitted.add(move.bin.at(move.row), move);
      if (fitted.size % SLICE === 0) await breathe();
    }
  }
  return fitted;
}
