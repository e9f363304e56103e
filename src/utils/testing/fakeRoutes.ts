// The API as core/api describes it, in memory. The browser tests run the same client against the real server.
import remove from 'lodash/remove';
import { profileChangeSchema } from '../../../core/api/account';
import { newSignalSchema } from '../../../core/api/products';
import {
  collectionChangeSchema,
  newCollectionSchema,
  newEntrySchema,
  newFavouriteSchema,
} from '../../../core/api/saved';
import { linkScanSchema, photoScanFieldsSchema, scanQuerySchema } from '../../../core/api/scans';
import { roundBudgetIn } from '../../../core/budget';
import { nameKey } from '../../../core/collectionName';
import { hasAccess } from '../../../core/entitlement';
import type { FakeAccount } from './FakeAccount';
import { find, page, refuse, type Call, type Routes } from './fakeCall';
import { fakeResultRoutes } from './fakeResultRoutes';

const now = () => new Date().toISOString();

function savedProduct({ server, account }: Call, id: string) {
  const garments = [...server.outfit, ...account.scans.flatMap((scan) => scan.garments)];
  return {
    snapshot: find(
      garments.flatMap(({ products }) => products),
      id,
    ),
    available: !server.gone.has(id),
  };
}

function requireScanning({ entitlement, profile }: FakeAccount) {
  if (!hasAccess(entitlement.status)) refuse('subscription_required');
  if (!profile.consent) refuse('consent_required');
}

function requireFreeName({ collections }: FakeAccount, name: string, id?: string) {
  if (collections.some((other) => other.id !== id && nameKey(other.name) === nameKey(name)))
    refuse('duplicate_name');
}

export const fakeRoutes: Routes = {
  ...fakeResultRoutes,
  'POST /auth/sign-out': ({ server }) => server.endSessions(),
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
    return Object.assign(account.profile, { budgetMin: min, budgetMax: max }, change);
  },
  'GET /entitlement': ({ account }) => account.entitlement,
  'POST /entitlement/sync': ({ account }) => account.entitlement,
  'GET /rates': ({ server }) => server.rates,

  'POST /links/preview': ({ body }) => ({
    url: body.url,
    image: 'data:image/jpeg;base64,',
    width: 480,
    height: 640,
  }),
  'POST /scans': ({ server, account, body }) => {
    const { id, ...source } = body.image
      ? { ...photoScanFieldsSchema.parse(body), upload: String(body.image) }
      : { id: linkScanSchema.parse(body).id, sourceType: 'share_url' as const, sourceUrl: String(body.url) };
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
    remove(account.scans, ({ id }) => !account.entries.some(({ refId }) => refId === id));
    account.scans.forEach((scan) => (scan.cleared = true));
    remove(account.signals, ({ event }) => event !== 'dismiss');
  },
  'POST /scans/:id/cancel': ({ server, account, ids }) => {
    const scan = find(account.scans, ids[0]);
    return scan.status === 'analysing' ? server.changeScan(scan, { status: 'cancelled' }) : scan;
  },
  'POST /scans/:id/retry': ({ server, account, ids }) => {
    const scan = find(account.scans, ids[0]);
    if (scan.status === 'done') return scan;
    requireScanning(account);
    return server.changeScan(scan, server.analysis);
  },

  'GET /products/:id': ({ server, ids }) => ({ available: !server.gone.has(ids[0]) }),
  'GET /products/:id/similar': ({ server, account, query }) => {
    const scan = { ...account.scans[0]!, garments: server.outfit.map((garment) => ({ ...garment, id: '' })) };
    return account.answer(scan, scanQuerySchema.parse(query), server.rates).items[0];
  },
  'POST /signals': ({ account, body }) => {
    const signal = newSignalSchema.parse(body);
    if (!account.signals.some(({ id }) => id === signal.id)) account.signals.push(signal);
  },
  'DELETE /signals/:id': ({ account, ids }) => void remove(account.signals, { id: ids[0] }),
  'GET /dismissals': ({ account }) => ({ count: account.hidden().length, products: account.hidden() }),
  'DELETE /dismissals': ({ account }) => void remove(account.signals, { event: 'dismiss' }),

  'GET /favourites': ({ account, query }) => page(account.favourites, query),
  'POST /favourites': (call) => {
    const { id, productMatchId } = newFavouriteSchema.required().parse(call.body);
    const same = call.account.favourites.find((favourite) => favourite.productMatchId === productMatchId);
    if (same) return same.id === id ? same : refuse('duplicate_favourite');
    call.account.favourites.unshift({
      id,
      productMatchId,
      ...savedProduct(call, productMatchId),
      savedAt: now(),
    });
  },
  'DELETE /favourites/:id': ({ account, ids }) => void remove(account.favourites, { productMatchId: ids[0] }),

  'GET /collections': ({ account, query }) => page(account.collections, query),
  'POST /collections': ({ account, body }) => {
    const { id = '', name, description = null } = newCollectionSchema.parse(body);
    if (account.collections.some((collection) => collection.id === id)) return;
    requireFreeName(account, name);
    account.collections.unshift({
      id,
      name,
      description,
      coverImageUrl: null,
      entryCount: 0,
      createdAt: now(),
      updatedAt: now(),
    });
  },
  'PATCH /collections/:id': ({ account, ids, body }) => {
    const change = collectionChangeSchema.parse(body);
    requireFreeName(account, change.name ?? '', ids[0]);
    return Object.assign(find(account.collections, ids[0]), change);
  },
  'DELETE /collections/:id': ({ account, ids }) => {
    remove(account.collections, { id: ids[0] });
    remove(account.entries, { collectionId: ids[0] });
  },
  'GET /collections/:id/entries': ({ account, ids, query }) =>
    page(
      account.entries.filter(({ collectionId }) => collectionId === ids[0]),
      query,
    ),
  'POST /collections/:id/entries': (call) => {
    const { collections, entries, scans } = call.account;
    const { id, kind, refId } = newEntrySchema.required().parse(call.body);
    const row = { id, refId, collectionId: find(collections, call.ids[0]).id, addedAt: now() };
    if (entries.some((entry) => entry.collectionId === row.collectionId && entry.refId === refId)) return;
    entries.unshift(
      kind === 'scan'
        ? { ...row, kind, scan: find(scans, refId) }
        : { ...row, kind, ...savedProduct(call, refId) },
    );
  },
  'DELETE /collections/:id/entries/:id': ({ account, ids }) =>
    void remove(account.entries, { collectionId: ids[0], refId: ids[1] }),
};
