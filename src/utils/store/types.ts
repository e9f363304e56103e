import type { Choices } from '../../../core/api/look';
import type { Match, NewSignal, Snapshot } from '../../../core/api/products';
import type { Collection, CollectionForm, Entry, Favourite } from '../../../core/api/saved';
import type { Item, Original, Person, ScanSummary } from '../../../core/api/scans';
import type { Budget } from '../../../core/budget';
import type { DisplayPrice } from '../../../core/money';
import type { Style } from '../../../core/taxonomy';

export type LoadStatus = 'loading' | 'ready' | 'failed';

export type Product = Snapshot & { id: string };

export interface SavedProduct extends Product {
  available: boolean;
  /** It is on sale in other sizes only. */
  outOfSize: boolean;
  /** Today's, in the shopper's currency, or in the shop's own where there is no rate. */
  displayPrice: DisplayPrice;
  /** The price when it was saved, if that was another. */
  savedPrice: DisplayPrice | null;
}

export interface CollectionView {
  id: string;
  name: string;
  description: string | null;
  entryCount: number;
  /** What its products that can be bought cost today. Null if there are none, or one has no rate. */
  sum: DisplayPrice | null;
  cover: Entry | undefined;
}

export interface ScanRecord extends Omit<ScanSummary, 'photo'> {
  /** Null until the server has read a link's picture. */
  photo: ScanSummary['photo'] | null;
  /** The server is known to have this scan. */
  sent: boolean;
  /** False for a scan that only a collection holds. */
  inHistory: boolean;
  resetAt?: string;
}

/** Its `options` also hold the shopper's fixed pick. */
export interface HeldItem extends Item {
  /** The latest reply had no matches for it, whatever is left from earlier ones. */
  foundNone?: boolean;
  /** The product that the shopper had picked, if the latest reply said that it is gone. */
  lostPick?: string;
}

/** A scan's items and every match that the phone holds for them, flattened by normalizr. */
export interface HeldResult {
  itemIds: string[];
  items: Record<string, Omit<HeldItem, 'matches' | 'options'> & { matches: string[]; options?: string[] }>;
  matches: Record<string, Match>;
  people?: Person[];
  original?: Original | null;
  /** What the latest reply answered, and the day of the rates that the phone had then. */
  answered: {
    done: boolean;
    budget: Budget;
    style: Style;
    at: number;
    ratesDate: string | null;
    /** It was asked under a total, so the items have their options. */
    whole?: boolean;
    stillReading?: boolean;
    /** The value of `selectFilters` then. */
    filters?: string;
  };
}

/** Each list is newest first. */
export interface Saved {
  favourites: Favourite[];
  collections: Pick<Collection, 'id' | 'name' | 'description'>[];
  entries: Entry[];
}

/** A change that shows at once and reaches the server later. Sending one twice does no harm. */
export type Edit =
  | { type: 'addFavourite'; favourite: Favourite }
  | { type: 'removeFavourite'; productId: string }
  | { type: 'addSignal'; signal: Required<NewSignal> }
  | { type: 'removeSignal'; signalId: string }
  | { type: 'addCollection'; collectionId: string; form: CollectionForm }
  | { type: 'changeCollection'; collectionId: string; form: CollectionForm }
  | { type: 'removeCollection'; collectionId: string }
  | { type: 'addEntry'; entry: Entry }
  | { type: 'removeEntry'; collectionId: string; refId: string }
  | { type: 'chooseLook'; scanId: string; choices: Choices }
  | { type: 'cancelScan'; scanId: string };

export interface Dismissal {
  productId: string;
  styleId: string;
  /** Undo takes this signal back. */
  signalId: string;
}

export interface Share {
  id: string;
  text: string;
  link: string | null;
  /** With both a picture and a link, the picture is scanned. */
  imageUri: string | null;
}
