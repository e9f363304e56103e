import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import type { Box, Person, ScanFailure } from '../../../core/api/scans.ts';
import { centreOf, findSamePiece, holds } from '../../../core/boxes.ts';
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

/** Items that are not final: a first guess with its probes, or the detector's answer before it has any. */
export type Interim = Pick<Analysis, 'items'> & Partial<Analysis>;

export interface AnalysisOptions {
  vision: Vision;
  detector: Detector;
  signal: AbortSignal;
  /** Runs with the detector's first guess or, if it made none and the probes take a while, with its answer. */
  onItems?: (interim: Interim) => Promise<void>;
}

/** What agrees with an item of the first guess keeps that one's id and place. The others fill the gaps. */
function inPlaceOf(guess: readonly StoredItem[], sightings: readonly Sighting[]): StoredItem[] {
  const agreed = new Map<string, StoredItem>();
  const others: StoredItem[] = [];
  for (const sighting of sightings) {
    const same = findSamePiece(
      sighting,
      guess.filter(({ id }) => !agreed.has(id)),
    );
    if (same) agreed.set(same.id, { ...sighting, id: same.id });
    else others.push({ id: randomUUID(), ...sighting });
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
    const probesOf = (items: StoredItem[]): Promise<Probe[][]> =>
      Promise.all(items.map((item) => view.probes(item)));

    let guess: StoredItem[] = [];
    let guessShown: Promise<unknown> | undefined;
    const sightings = await detector(view, (seen) => {
      if (seen.length === 0 || !onItems) return;
      guess = inPlaceOf([], seen);
      // Only a courtesy, so failing to show it fails nothing.
      guessShown = probesOf(guess)
        .then((probes) => onItems({ items: guess, version, probes }))
        .catch(() => {});
    });
    const items = inPlaceOf(guess, sightings);
    const probing = probesOf(items);
    // Probes that need no further pass are there within this turn.
    const isSlow = await Promise.race([probing.then(() => false), setImmediate(true)]);
    const [probes, people] = await Promise.all([
      probing,
      view.people(),
      guessShown ?? (isSlow && onItems?.({ items })),
    ]);
    return { version, probes, ...withWearer(people, items) };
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
