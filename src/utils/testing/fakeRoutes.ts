// The API in memory. The cases in core/api/testing hold it to the real server, and each route here needs one.
import pick from 'lodash/pick';
import remove from 'lodash/remove';
import { profileChangeSchema } from '../../../core/api/account';
import { newSignalSchema } from '../../../core/api/products';
import {
  collectionChangeSchema,
  newCollectionSchema,
  newEntrySchema,
  newFavouriteSchema,
  type Entry,
  type Favourite,
} from '../../../core/api/saved';
import { linkScanSchema, linkSchema, photoScanFieldsSchema } from '../../../core/api/scans';
import { roundBudgetIn } from '../../../core/budget';
import { nameKey } from '../../../core/collectionName';
import { SCAN_DEADLINE_MS } from '../../../core/limits';
import { findLink } from '../../../core/sharedText';
import type { FakeAccount } from './FakeAccount';
import { find, page, refuse, requireAccess, type Call, type Routes } from './fakeCall';
import { fakeResultRoutes } from './fakeResultRoutes';

const now = () => new Date().toISOString();

const linkIn = (body: Call['body']) => findLink(linkSchema.parse(body).url) ?? refuse('unreadable_url');

/** From the shops or, failing that, from what the user has saved. */
function productById({ server, account }: Call, productId: string) {
  const garments = [...server.outfit, ...account.scans.flatMap((scan) => scan.garments)];
  return (
    garments
      .flatMap(({ products, similar = [] }) => [...products, ...similar])
      .find(({ id }) => id === productId) ??
    account.favourites.find(({ productMatchId }) => productMatchId === productId)?.snapshot ??
    account.entries.find(({ refId }) => refId === productId)?.snapshot
  );
}

/** A copy, so that a snapshot keeps its price. */
const requireProduct = (call: Call, id: string) => ({ ...(productById(call, id) ?? refuse('not_found')) });

function productToday(call: Call, id: string) {
  const product = !call.server.gone.has(id) && productById(call, id);
  return { available: !!product, today: product ? pick(product, 'price', 'currency', 'productUrl') : null };
}

/** A test marks a favourite `unchecked` to keep its state from the list. */
const showFavourite = (call: Call, favourite: Favourite) =>
  favourite.unchecked
    ? { ...favourite, available: true }
    : { ...favourite, ...productToday(call, favourite.productMatchId) };

const showEntry = (call: Call, entry: Entry) =>
  entry.kind === 'product' ? { ...entry, ...productToday(call, entry.refId) } : entry;

function removeUnheldScans({ scans, entries }: FakeAccount) {
  remove(scans, ({ id, cleared }) => cleared && !entries.some(({ refId }) => refId === id));
}

function requireScanning(account: FakeAccount) {
  requireAccess(account);
  if (!account.profile.consent) refuse('consent_required');
}

function requireFreeName({ collections }: FakeAccount, name: string, id?: string) {
  if (collections.some((other) => other.id !== id && nameKey(other.name) === nameKey(name)))
    refuse('duplicate_name');
}

export const fakeRoutes: Routes = {
  ...fakeResultRoutes,
  'POST /auth/sign-out': ({ server, token }) => server.endSession(token),
  'DELETE /account': ({ account }) => void (account.deleted = true),
  'GET /profile': ({ account }) => account.profile,
  'PATCH /profile': ({ server, account, body }) => {
    const change = profileChangeSchema.parse(body);
    const { budgetMin, budgetMax, currency } = account.profile;
    const { min, max } = roundBudgetIn(
      { min: budgetMin, max: budgetMax, currency },
      change.currency ?? currency,
      server.rates,
    )!;
    const changed = { budgetMin: min, budgetMax: max, ...change };
    if (changed.budgetMin > changed.budgetMax) refuse('bad_request');
    return Object.assign(account.profile, changed);
  },
  'GET /entitlement': ({ account }) => account.entitlement,
  'POST /entitlement/sync': ({ account }) => account.entitlement,
  'GET /rates': ({ server }) => server.rates,

  'POST /links/preview': ({ body }) => ({
    url: linkIn(body),
    image: 'data:image/jpeg;base64,',
    width: 480,
    height: 640,
  }),
  'POST /scans': ({ server, account, body }) => {
    const { id, ...source } = body.image
      ? { ...photoScanFieldsSchema.parse(body), upload: String(body.image) }
      : { id: linkScanSchema.parse(body).id, sourceType: 'share_url' as const, sourceUrl: linkIn(body) };
    if (account.scans.some((scan) => scan.id === id)) return { scanId: id };
    requireScanning(account);
    return { scanId: account.addScan({ id, ...source, ...server.analysis }, server.outfit).id };
  },
  'GET /scans': ({ account, query }) =>
    page(
      account.scans.filter(({ id, cleared }) => query.ids?.includes(id) ?? !cleared),
      query.ids ? { limit: '200' } : query,
    ),
  'DELETE /scans': ({ account }) => {
    account.scans.forEach((scan) => (scan.cleared = true));
    removeUnheldScans(account);
    remove(account.signals, ({ event }) => event !== 'dismiss');
  },
  'POST /scans/:id/cancel': ({ server, account, ids }) => {
    const scan = find(account.scans, ids[0]);
    return scan.status === 'analysing' ? server.changeScan(scan, { status: 'cancelled' }) : scan;
  },
  'POST /scans/:id/retry': ({ server, account, ids }) => {
    const scan = find(account.scans, ids[0]);
    if (scan.status === 'cancelled') refuse('conflict');
    const isOverdue = scan.status === 'analysing' && Date.now() - scan.startedAt >= SCAN_DEADLINE_MS;
    if (scan.status !== 'failed' && !isOverdue) return scan;
    requireScanning(account);
    return server.changeScan(scan, { ...server.analysis, startedAt: Date.now() });
  },

  'GET /products/:id': (call) => productToday(call, call.ids[0]),
  'POST /signals': (call) => {
    const { signals } = call.account;
    const signal = newSignalSchema.parse(call.body);
    requireProduct(call, signal.productMatchId);
    if (!signals.some(({ id }) => id === signal.id)) signals.push(signal);
    return { id: signal.id };
  },
  'DELETE /signals/:id': ({ account, ids }) => void remove(account.signals, { id: ids[0] }),
  'GET /dismissals': ({ account }) => ({ count: account.hidden().length, products: account.hidden() }),
  'DELETE /dismissals': ({ account }) => void remove(account.signals, { event: 'dismiss' }),

  'GET /favourites': (call) => page(call.account.favourites, call.query, (row) => showFavourite(call, row)),
  'POST /favourites': (call) => {
    const { favourites } = call.account;
    const { id, productMatchId } = newFavouriteSchema.required().parse(call.body);
    const snapshot = requireProduct(call, productMatchId);
    if (!favourites.some((favourite) => favourite.productMatchId === productMatchId))
      favourites.unshift({ id, productMatchId, snapshot, available: true, savedAt: now() });
    return showFavourite(
      call,
      favourites.find((favourite) => favourite.id === id) ?? refuse('duplicate_favourite'),
    );
  },
  'DELETE /favourites/:id': ({ account, ids }) => void remove(account.favourites, { productMatchId: ids[0] }),

  'GET /collections': ({ account, query }) => page(account.collections, query),
  'POST /collections': ({ account, body }) => {
    const { id = '', name, description = null } = newCollectionSchema.parse(body);
    const same = account.collections.find((collection) => collection.id === id);
    if (same) return same;
    requireFreeName(account, name);
    account.collections.unshift({
      id,
      name,
      description,
      // The app works these two out from the entries.
      coverImageUrl: null,
      entryCount: 0,
      createdAt: now(),
      updatedAt: now(),
    });
    return account.collections[0];
  },
  'PATCH /collections/:id': ({ account, ids, body }) => {
    const change = collectionChangeSchema.parse(body);
    const collection = find(account.collections, ids[0]);
    requireFreeName(account, change.name ?? '', ids[0]);
    return Object.assign(collection, change, change.description === '' && { description: null });
  },
  'DELETE /collections/:id': ({ account, ids }) => {
    remove(account.collections, { id: ids[0] });
    remove(account.entries, { collectionId: ids[0] });
    removeUnheldScans(account);
  },
  'GET /collections/:id/entries': (call) => {
    const { id } = find(call.account.collections, call.ids[0]);
    const entries = call.account.entries.filter(({ collectionId }) => collectionId === id);
    return page(entries, call.query, (entry) => showEntry(call, entry));
  },
  'POST /collections/:id/entries': (call) => {
    const { collections, entries, scans } = call.account;
    const { id, kind, refId } = newEntrySchema.required().parse(call.body);
    const row = { id, refId, collectionId: find(collections, call.ids[0]).id, addedAt: now() };
    const same = entries.find((entry) => entry.collectionId === row.collectionId && entry.refId === refId);
    if (same) return showEntry(call, same);
    entries.unshift(
      kind === 'scan'
        ? { ...row, kind, scan: find(scans, refId) }
        : { ...row, kind, snapshot: requireProduct(call, refId), available: true },
    );
    return showEntry(call, entries[0]);
  },
  'DELETE /collections/:id/entries/:id': ({ account, ids }) =>
    void remove(account.entries, { collectionId: ids[0], refId: ids[1] }),
};
