// Names that tell two items of a scan, or two scans, apart.
import type { Item, ScanSummary } from './api/scans.ts';
import { centreOf } from './boxes.ts';

/** Gives each thing its name, and lets `tellApart` rename those that share one. */
function distinctNames<T extends { id: string }>(
  things: readonly T[],
  nameOf: (thing: T) => string,
  tellApart: (twins: T[], name: string) => [id: string, name: string][],
): Record<string, string> {
  const byName = new Map<string, T[]>();
  for (const thing of things) {
    const key = nameOf(thing).toLowerCase();
    byName.set(key, [...(byName.get(key) ?? []), thing]);
  }
  return Object.fromEntries(
    [...byName.values()].flatMap((twins) =>
      twins.length > 1 ? tellApart(twins, nameOf(twins[0]!)) : [[twins[0]!.id, nameOf(twins[0]!)]],
    ),
  );
}

const PLACES = { x: ['left', 'middle', 'right'], y: ['upper', 'middle', 'lower'] };

/** By id. Two or three of one description are told apart by their place, "Black top (left)", and more by a number. */
export const itemNames = (
  items: readonly Pick<Item, 'id' | 'description' | 'box'>[],
): Record<string, string> =>
  distinctNames(
    items,
    ({ description }) => description,
    (twins, name) => {
      const spread = (axis: 'x' | 'y'): number => {
        const places = twins.map(({ box }) => centreOf(box)[axis]);
        return Math.max(...places) - Math.min(...places);
      };
      const axis = spread('x') >= spread('y') ? 'x' : 'y';
      const words = PLACES[axis].filter((word) => twins.length === 3 || word !== 'middle');
      return [...twins]
        .sort((a, b) => centreOf(a.box)[axis] - centreOf(b.box)[axis])
        .map(({ id }, at) => [id, `${name} (${twins.length > words.length ? at + 1 : words[at]})`]);
    },
  );

/** By id, for the scans that have a name. Namesakes get a further piece, or else a number from the oldest. */
export function scanNames(
  scans: readonly Pick<ScanSummary, 'id' | 'name' | 'nextPiece' | 'createdAt'>[],
): Record<string, string> {
  const named = scans.filter(({ name }) => name).sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const fuller = distinctNames(
    named,
    ({ name }) => name!,
    (twins, name) => {
      const helps = twins.some(({ nextPiece }) => nextPiece !== twins[0]!.nextPiece);
      return twins.map(({ id, nextPiece }) => [id, helps && nextPiece ? `${name}, ${nextPiece}` : name]);
    },
  );
  return distinctNames(
    named,
    ({ id }) => fuller[id]!,
    (twins, name) => twins.map(({ id }, at) => [id, at === 0 ? name : `${name} (${at + 1})`]),
  );
}
