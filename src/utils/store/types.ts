import type { Entitlement, Profile } from '../../../core/api/account';
import type { ChoiceChange, Choices, ScanLook } from '../../../core/api/look';
import type { Match, NewSignal, Snapshot } from '../../../core/api/products';
import type { Collection, CollectionForm, Entry, Favourite } from '../../../core/api/saved';
import type { Filters, Item, Scan, ScanSummary } from '../../../core/api/scans';
import type { Budget } from '../../../core/budget';
import type { DisplayPrice, Rates } from '../../../core/money';
import type { Style } from '../../../core/taxonomy';
import type { Subscription } from '../device/types';

export type LoadStatus = 'loading' | 'ready' | 'failed';

export type Product = Snapshot & { id: string };

export interface SavedProduct extends Product {
  available: boolean;
  /** An outside product that only counts as available until it is read again. */
  unchecked?: boolean;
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
  /** By item id, the card last picked on this phone. The look shows it until a reply has today's. */
  picked?: Record<string, Match>;
}

/** All that the server's answer for a scan depends on, as far as the phone can know of a change. */
export interface ResultTerms extends Pick<Choices, 'picks' | 'skips'> {
  revision: number;
  budget: Budget;
  style: Style;
  limit: number | null;
  filters: Filters;
  /** A checksum of the hidden products. */
  hidden: number;
  ratesDate: string | null;
}

export interface Reply extends Pick<
  Scan,
  'id' | 'revision' | 'status' | 'items' | 'people' | 'original' | 'look' | 'stillReading'
> {
  /** What it answers. Null where it answers no terms exactly. */
  terms: ResultTerms | null;
}

/** The latest reply for a scan, flattened by normalizr. */
export interface HeldResult {
  reply: Omit<Reply, 'items' | 'look'> & {
    items: string[];
    look?: Omit<ScanLook, 'picks'> & { picks: { itemId: string; match: string; fixed: boolean }[] };
  };
  items: Record<string, Omit<Item, 'matches' | 'options'> & { matches: string[]; options?: string[] }>;
  matches: Record<string, Match>;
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
  /** `groupId` is what a dismissal hides, or what taking one back shows again. */
  | { type: 'addSignal'; signal: Required<NewSignal>; groupId?: string }
  | { type: 'removeSignal'; signalId: string; groupId?: string }
  | { type: 'addCollection'; collectionId: string; form: CollectionForm }
  | { type: 'changeCollection'; collectionId: string; form: CollectionForm }
  | { type: 'removeCollection'; collectionId: string }
  | { type: 'addEntry'; entry: Entry }
  | { type: 'removeEntry'; collectionId: string; refId: string }
  | { type: 'choose'; scanId: string; change: ChoiceChange }
  /** All of a scan's choices at once, as an earlier version queued them. */
  | { type: 'chooseLook'; scanId: string; choices: Choices }
  | { type: 'cancelScan'; scanId: string };

export interface AccountState {
  profile: Profile | null;
  /** What the server enforces. */
  entitlement: Entitlement | null;
  /** What the store last said, which is ahead of the server just after a purchase. */
  subscription: Subscription | null;
  rates: Rates | null;
}

/** What is stored of a user's state. */
export interface Sections {
  account: AccountState;
  saved: Saved;
  /** The groups of colourways that "Not for me" hides. */
  hidden: string[];
  scans: ScanRecord[];
  /** The only copy of this work, so it is never evicted. `dismissed` is where earlier versions kept `hidden`. */
  unsynced: { outbox: Edit[]; scans: ScanRecord[]; dismissed?: { styleId: string }[] };
}

export interface Share {
  id: string;
  text: string;
  link: string | null;
  /** With both a picture and a link, the picture is scanned. */
  imageUri: string | null;
}
