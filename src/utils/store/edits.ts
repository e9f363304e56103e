import type { Choices } from '../../../core/api/look';
import { applyChange } from '../../../core/choices';
import type { Edit, Saved } from './types';

/** Applying an edit that `saved` already reflects changes nothing. */
export function applyEdit(saved: Saved, edit: Edit): Saved {
  const { favourites, collections, entries } = saved;
  switch (edit.type) {
    case 'addFavourite':
      if (favourites.some((row) => row.productMatchId === edit.favourite.productMatchId)) return saved;
      return { ...saved, favourites: [edit.favourite, ...favourites] };
    case 'removeFavourite':
      return { ...saved, favourites: favourites.filter((row) => row.productMatchId !== edit.productId) };
    case 'addCollection':
    case 'changeCollection': {
      const changed = {
        id: edit.collectionId,
        name: edit.form.name,
        description: edit.form.description ?? null,
      };
      if (edit.type === 'addCollection' && !collections.some(({ id }) => id === changed.id)) {
        return { ...saved, collections: [changed, ...collections] };
      }
      return { ...saved, collections: collections.map((row) => (row.id === changed.id ? changed : row)) };
    }
    case 'removeCollection':
      return {
        favourites,
        collections: collections.filter(({ id }) => id !== edit.collectionId),
        entries: entries.filter(({ collectionId }) => collectionId !== edit.collectionId),
      };
    case 'addEntry': {
      const { collectionId, refId } = edit.entry;
      if (entries.some((row) => row.collectionId === collectionId && row.refId === refId)) return saved;
      return { ...saved, entries: [edit.entry, ...entries] };
    }
    case 'removeEntry':
      return {
        ...saved,
        entries: entries.filter((row) => row.collectionId !== edit.collectionId || row.refId !== edit.refId),
      };
    case 'addSignal':
    case 'removeSignal':
    case 'choose':
    case 'chooseLook':
    case 'cancelScan':
      return saved;
  }
}

export function applyToHidden(hidden: string[], edit: Edit): string[] {
  if (!('groupId' in edit) || !edit.groupId) return hidden;
  const others = hidden.filter((groupId) => groupId !== edit.groupId);
  return edit.type === 'addSignal' ? [...others, edit.groupId] : others;
}

export function applyToChoices(choices: Choices, edit: Edit, scanId: string): Choices {
  if (edit.type === 'chooseLook' && edit.scanId === scanId) return edit.choices;
  return edit.type === 'choose' && edit.scanId === scanId ? applyChange(choices, edit.change) : choices;
}

/** What an edit changes, as a path: a collection's name and entries lie under the collection. */
function subjectOf(edit: Edit): string {
  switch (edit.type) {
    case 'addFavourite':
    case 'removeFavourite':
      return `favourite/${heartedProduct(edit)}`;
    case 'addSignal':
      return `signal/${edit.signal.id}`;
    case 'removeSignal':
      return `signal/${edit.signalId}`;
    case 'addCollection':
    case 'removeCollection':
      return `collection/${edit.collectionId}`;
    case 'changeCollection':
      return `collection/${edit.collectionId}/name`;
    case 'addEntry':
      return `collection/${edit.entry.collectionId}/${edit.entry.refId}`;
    case 'removeEntry':
      return `collection/${edit.collectionId}/${edit.refId}`;
    case 'choose': {
      const { items, changedAt: _, ...rest } = edit.change;
      return `scan/${edit.scanId}/chooseLook/${Object.keys({ ...rest, ...items })}`;
    }
    default:
      return `scan/${edit.scanId}/${edit.type}`;
  }
}

/** Sending `edit` before `earlier` would change the outcome. */
export const mustFollow = (edit: Edit, earlier: Edit): boolean =>
  subjectOf(edit).startsWith(subjectOf(earlier));

function heartedProduct(edit: Edit): string | null {
  if (edit.type === 'addFavourite') return edit.favourite.productMatchId;
  return edit.type === 'removeFavourite' ? edit.productId : null;
}

/** A heart keeps only its latest wish. The first edit is never touched, since the server may have it already. */
export function queueEdit(outbox: readonly Edit[], edit: Edit): Edit[] {
  // Only the latest choice of each thing matters.
  if (edit.type === 'choose')
    return [...outbox.filter((other) => subjectOf(other) !== subjectOf(edit)), edit];
  const [first, ...waiting] = outbox;
  const product = heartedProduct(edit);
  if (!first || !product) return [...outbox, edit];
  const others = waiting.filter((other) => heartedProduct(other) !== product);
  const alreadyWished = heartedProduct(first) === product && first.type === edit.type;
  return alreadyWished ? [first, ...others] : [first, ...others, edit];
}
