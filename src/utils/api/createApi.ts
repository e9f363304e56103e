import type * as z from 'zod';
import {
  entitlementSchema,
  profileSchema,
  ratesSchema,
  sessionSchema,
  type AppleSignIn,
  type Entitlement,
  type Profile,
  type ProfileChange,
  type Session,
} from '../../../core/api/account';
import { MAX_PAGE_SIZE, pagedListOf, type PagedList } from '../../../core/api/common';
import { choicesSchema, type ChoiceChange, type Choices } from '../../../core/api/look';
import type { Correction, Target } from '../../../core/api/pointing';
import {
  dismissalsSchema,
  similarSchema,
  type Dismissals,
  type NewSignal,
  type Similar,
  type SimilarQuery,
} from '../../../core/api/products';
import {
  collectionSchema,
  entrySchema,
  favouriteSchema,
  productTodaySchema,
  type Collection,
  type CollectionForm,
  type Entry,
  type Favourite,
  type NewEntry,
  type NewFavourite,
  type ProductToday,
} from '../../../core/api/saved';
import {
  changedItemSchema,
  linkPreviewSchema,
  scanCreatedSchema,
  scanSchema,
  scanSummarySchema,
  type ChangedItem,
  type LinkPreview,
  type Scan,
  type ScanQuery,
  type ScanSummary,
  type SourceType,
} from '../../../core/api/scans';
import type { Rates } from '../../../core/money';
import { config } from './config';
import type { Request } from './createRequest';

export interface Api {
  signIn(credential: AppleSignIn): Promise<Session>;
  signOut(signal: AbortSignal): Promise<void>;
  deleteAccount(): Promise<void>;
  profile(): Promise<Profile>;
  changeProfile(change: ProfileChange): Promise<Profile>;
  entitlement(): Promise<Entitlement>;
  syncEntitlement(): Promise<Entitlement>;
  rates(): Promise<Rates>;

  previewLink(url: string): Promise<LinkPreview>;
  scanPhoto(id: string, sourceType: SourceType, image: Blob, signal: AbortSignal): Promise<unknown>;
  scanLink(id: string, url: string, signal: AbortSignal): Promise<unknown>;
  scan(id: string, query: ScanQuery, signal?: AbortSignal): Promise<Scan>;
  scans(cursor?: string): Promise<PagedList<ScanSummary>>;
  scansById(ids: string[]): Promise<PagedList<ScanSummary>>;
  addItem(id: string, target: Target, query: ScanQuery): Promise<ChangedItem>;
  correctItem(id: string, itemId: string, correction: Correction, query: ScanQuery): Promise<ChangedItem>;
  undoCorrection(id: string, itemId: string, query: ScanQuery): Promise<ChangedItem>;
  removeItem(id: string, itemId: string): Promise<void>;
  restoreItem(id: string, itemId: string, query: ScanQuery): Promise<ChangedItem>;
  readPerson(id: string, index: number, query: ScanQuery): Promise<Scan>;
  answerOriginal(id: string, itemId: string | null): Promise<Scan>;
  moreLike(id: string, itemId: string, productId: string, query: ScanQuery): Promise<Similar>;
  changeChoices(id: string, change: ChoiceChange): Promise<Choices>;
  cancelScan(id: string): Promise<ScanSummary>;
  retryScan(id: string, signal: AbortSignal): Promise<ScanSummary>;
  storeChoices(id: string, choices: Choices): Promise<Choices>;
  clearHistory(): Promise<void>;

  product(id: string): Promise<ProductToday>;
  similar(productId: string, query: SimilarQuery): Promise<Similar>;
  addSignal(signal: NewSignal): Promise<void>;
  removeSignal(id: string): Promise<void>;
  dismissals(): Promise<Dismissals>;
  clearDismissals(): Promise<void>;
  favourites(): Promise<Favourite[]>;
  addFavourite(favourite: NewFavourite): Promise<void>;
  removeFavourite(productId: string): Promise<void>;
  collections(): Promise<Collection[]>;
  addCollection(id: string, form: CollectionForm): Promise<void>;
  changeCollection(id: string, form: CollectionForm): Promise<Collection>;
  removeCollection(id: string): Promise<void>;
  entries(collectionId: string): Promise<Entry[]>;
  addEntry(collectionId: string, entry: NewEntry): Promise<void>;
  removeEntry(collectionId: string, refId: string): Promise<void>;
}

const NOT_DELETED = 'Your account was not deleted, because your session had ended. Sign in and try again.';

export const scanPhotoUrl = (scanId: string): string => `${config.serverUrl}/scans/${scanId}/photo`;

const POINTING_WORDS = {
  subscription_required: 'A subscription is needed to change a scan',
  nothing_there: 'Nothing worn was found there. Try dragging a box around it.',
};

const ITEM_CHANGE = { reply: changedItemSchema, wording: POINTING_WORDS };

export function createApi(request: Request): Api {
  async function everyPage<T>(path: string, row: z.ZodType<T>): Promise<T[]> {
    const reply = pagedListOf(row);
    const rows: T[] = [];
    let cursor: string | undefined;
    do {
      const page = await request('GET', path, { reply, query: { cursor, limit: MAX_PAGE_SIZE } });
      rows.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    return rows;
  }

  return {
    signIn: (body) => request('POST', '/auth/apple', { body, reply: sessionSchema }),
    signOut: (signal) => request('POST', '/auth/sign-out', { signal }),
    deleteAccount: () => request('DELETE', '/account', { wording: { unauthorized: NOT_DELETED } }),
    profile: () => request('GET', '/profile', { reply: profileSchema }),
    changeProfile: (body) => request('PATCH', '/profile', { body, reply: profileSchema }),
    entitlement: () => request('GET', '/entitlement', { reply: entitlementSchema }),
    syncEntitlement: () => request('POST', '/entitlement/sync', { reply: entitlementSchema }),
    rates: () => request('GET', '/rates', { reply: ratesSchema }),

    previewLink: (url) => request('POST', '/links/preview', { body: { url }, reply: linkPreviewSchema }),
    scanPhoto(id, sourceType, image, signal) {
      const body = new FormData();
      body.append('id', id);
      body.append('sourceType', sourceType);
      body.append('image', image);
      return request('POST', '/scans', { body, signal, reply: scanCreatedSchema });
    },
    scanLink: (id, url, signal) =>
      request('POST', '/scans', { body: { id, url }, signal, reply: scanCreatedSchema }),
    scan: (id, query, signal) => request('GET', `/scans/${id}`, { query, signal, reply: scanSchema }),
    scans: (cursor) => request('GET', '/scans', { query: { cursor }, reply: pagedListOf(scanSummarySchema) }),
    scansById: (ids) =>
      request('GET', '/scans', { query: { ids: ids.join() }, reply: pagedListOf(scanSummarySchema) }),
    addItem: (id, body, query) => request('POST', `/scans/${id}/items`, { body, query, ...ITEM_CHANGE }),
    correctItem: (id, itemId, body, query) =>
      request('PATCH', `/scans/${id}/items/${itemId}`, { body, query, ...ITEM_CHANGE }),
    undoCorrection: (id, itemId, query) =>
      request('POST', `/scans/${id}/items/${itemId}/undo`, { query, ...ITEM_CHANGE }),
    removeItem: (id, itemId) =>
      request('DELETE', `/scans/${id}/items/${itemId}`, { wording: POINTING_WORDS }),
    restoreItem: (id, itemId, query) =>
      request('POST', `/scans/${id}/items/${itemId}/restore`, { query, ...ITEM_CHANGE }),
    readPerson: (id, index, query) =>
      request('POST', `/scans/${id}/people`, {
        body: { index },
        query,
        reply: scanSchema,
        wording: POINTING_WORDS,
      }),
    answerOriginal: (id, itemId) =>
      request('PUT', `/scans/${id}/original`, { body: { itemId }, reply: scanSchema }),
    moreLike: (id, itemId, productId, query) =>
      request('GET', `/scans/${id}/items/${itemId}/similar/${productId}`, { query, reply: similarSchema }),
    changeChoices: (id, body) => request('PATCH', `/scans/${id}/choices`, { body, reply: choicesSchema }),
    cancelScan: (id) => request('POST', `/scans/${id}/cancel`, { reply: scanSummarySchema }),
    retryScan: (id, signal) => request('POST', `/scans/${id}/retry`, { signal, reply: scanSummarySchema }),
    storeChoices: (id, body) => request('PUT', `/scans/${id}/choices`, { body, reply: choicesSchema }),
    clearHistory: () => request('DELETE', '/scans'),

    product: (id) => request('GET', `/products/${id}`, { reply: productTodaySchema }),
    similar: (id, query) => request('GET', `/products/${id}/similar`, { query, reply: similarSchema }),
    addSignal: (body) => request('POST', '/signals', { body }),
    removeSignal: (id) => request('DELETE', `/signals/${id}`),
    dismissals: () => request('GET', '/dismissals', { reply: dismissalsSchema }),
    clearDismissals: () => request('DELETE', '/dismissals'),
    favourites: () => everyPage('/favourites', favouriteSchema),
    addFavourite: (body) => request('POST', '/favourites', { body }),
    removeFavourite: (productId) => request('DELETE', `/favourites/${productId}`),
    collections: () => everyPage('/collections', collectionSchema),
    addCollection: (id, form) => request('POST', '/collections', { body: { id, ...form } }),
    changeCollection: (id, body) => request('PATCH', `/collections/${id}`, { body, reply: collectionSchema }),
    removeCollection: (id) => request('DELETE', `/collections/${id}`),
    entries: (id) => everyPage(`/collections/${id}/entries`, entrySchema),
    addEntry: (id, body) => request('POST', `/collections/${id}/entries`, { body }),
    removeEntry: (id, refId) => request('DELETE', `/collections/${id}/entries/${refId}`),
  };
}
