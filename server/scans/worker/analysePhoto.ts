import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Box, Person, ScanFailure } from '../../../core/api/scans.ts';
import { centreOf, holds } from '../../../core/boxes.ts';
import { Refusal } from '../../errors.ts';
import type { Detector, Photo, Probe, Sighting, Vision } from '../../vision/types.ts';
import type { StoredItem } from '../tables.ts';

export interface Analysis {
  items: StoredItem[];
  /** The version of the recipe that made the probes. */
  version: string;
  /** Each item's, in the same order. */
  probes: Probe[][];
}

export interface Findings extends Analysis {
  people: Person[];
}

export interface AnalysisOptions {
  vision: Vision;
  detector: Detector;
  signal: AbortSignal;
  /** Runs with the detector's first guess, if it has one, and with its answer, if the probes take a while. */
  onItems?: (items: StoredItem[]) => Promise<void>;
}

const withIds = (sightings: Sighting[]): StoredItem[] =>
  sightings.map((sighting) => ({ id: randomUUID(), ...sighting }));

/** Claude may choose another person than we would, so the one who was read is whoever has most of the items. */
function withWearer(people: readonly Box[], items: readonly Sighting[]): Person[] {
  const counts = people.map(
    (person) => items.filter(({ box, anchor = centreOf(box) }) => holds(person, anchor)).length,
  );
  const wearer = counts.indexOf(Math.max(1, ...counts));
  return people.map((box, index) => ({ box, read: index === wearer }));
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
    let guessShown: Promise<unknown> = Promise.resolve();
    const sightings = await detector(view, (guess) => {
      // Only a courtesy, so failing to show it fails nothing.
      if (guess.length > 0 && onItems) guessShown = onItems(withIds(guess)).catch(() => {});
    });
    const items = withIds(sightings);
    const probing = Promise.all(sightings.map((sighting) => view.probes(sighting)));
    // Probes that need no further pass are there within this turn.
    const isSlow = await Promise.race([probing.then(() => false), setImmediate(true)]);
    const [probes, people] = await Promise.all([
      probing,
      view.people(),
      guessShown.then(() => (isSlow ? onItems?.(items) : undefined)),
    ]);
    return { items, version: vision.recipe.version, probes, people: withWearer(people, items) };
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
