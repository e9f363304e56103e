import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Box, Person, ScanFailure } from '../../../core/api/scans.ts';
import { centreOf, findSamePiece, holds } from '../../../core/boxes.ts';
import { Refusal } from '../../errors.ts';
import type { Detector, Photo, QueryVector, Detection, Vision } from '../../vision/types.ts';
import type { StoredItem } from '../tables.ts';

export interface Analysis {
  items: StoredItem[];
  /** The version of the recipe that made the query vectors. */
  version: string;
  /** Each item's, in the same order. */
  queryVectors: QueryVector[][];
}

export interface Findings extends Analysis {
  people: Person[];
}

/** Items that are not final: a first guess with its query vectors, or the detector's answer before it has any. */
export type Interim = Pick<Analysis, 'items'> & Partial<Analysis>;

export interface AnalysisOptions {
  vision: Vision;
  detector: Detector;
  signal: AbortSignal;
  /** Runs with the detector's first guess or, if it made none and the query vectors take a while, with its answer. */
  onItems?: (interim: Interim) => Promise<void>;
}

/** What agrees with an item of the first guess keeps that one's id and place. The others fill the gaps. */
function inPlaceOf(guess: readonly StoredItem[], detections: readonly Detection[]): StoredItem[] {
  const agreed = new Map<string, StoredItem>();
  const others: StoredItem[] = [];
  for (const detection of detections) {
    const same = findSamePiece(
      detection,
      guess.filter(({ id }) => !agreed.has(id)),
    );
    if (same) agreed.set(same.id, { ...detection, id: same.id });
    else others.push({ id: randomUUID(), ...detection });
  }
  return [...guess.flatMap(({ id }) => agreed.get(id) ?? others.shift() ?? []), ...others];
}

/** Claude may choose another person than we would, so the one who was read is whoever has most of the items. */
function withWearer(people: readonly Box[], items: StoredItem[]): Pick<Findings, 'items' | 'people'> {
  const counts = people.map(
    (person) => items.filter(({ box, anchor = centreOf(box) }) => holds(person, anchor)).length,
  );
  const person = counts.indexOf(Math.max(1, ...counts));
  return {
    items: person < 0 ? items : items.map((item) => ({ ...item, person })),
    people: people.map((box, index) => ({ box, read: index === person })),
  };
}

/** Every model call of a scan, for the worker and the command line alike. */
export async function analysePhoto(
  photo: Photo,
  { vision, detector, signal, onItems }: AnalysisOptions,
): Promise<Findings> {
  // Passes that were started ahead are dropped when the detector fails or finds nothing.
  const finished = new AbortController();
  try {
    const view = vision.open(photo, AbortSignal.any([signal, finished.signal]));
    const { version } = vision.recipe;
    const queryVectorsOf = (items: StoredItem[]): Promise<QueryVector[][]> =>
      Promise.all(items.map((item) => view.queryVectors(item)));

    let guess: StoredItem[] = [];
    let guessShown: Promise<unknown> | undefined;
    const detections = await detector(view, (seen) => {
      if (seen.length === 0 || !onItems) return;
      guess = inPlaceOf([], seen);
      // Only a courtesy, so failing to show it fails nothing.
      guessShown = queryVectorsOf(guess)
        .then((queryVectors) => onItems({ items: guess, version, queryVectors }))
        .catch(() => {});
    });
    const items = inPlaceOf(guess, detections);
    const embedding = queryVectorsOf(items);
    // QueryVectors that need no further pass are there within this turn.
    const isSlow = await Promise.race([embedding.then(() => false), setImmediate(true)]);
    const [queryVectors, people] = await Promise.all([
      embedding,
      view.people(),
      guessShown ?? (isSlow && onItems?.({ items })),
    ]);
    return { version, queryVectors, ...withWearer(people, items) };
  } finally {
    finished.abort();
  }
}

export function failureOf(error: unknown, deadline: AbortSignal): ScanFailure {
  if (deadline.aborted) return 'timeout';
  if (error instanceof Refusal && error.code === 'consent_required') return 'consent_required';
  if (error instanceof Refusal && error.code === 'overloaded') return 'service_busy';
  return 'analysis_failed';
}
