import assert from 'node:assert/strict';
import { idParamsSchema, pagedListOf } from '../common.ts';
import { dismissalsSchema } from '../products.ts';
import { collectionSchema, entrySchema, favouriteSchema, productTodaySchema } from '../saved.ts';
import { scanSummarySchema } from '../scans.ts';
import { has, idsOf, JEANS, newId, SHIRT, type Cases, type Client } from './contract.ts';

const save = (api: Client, productMatchId: string, id = newId()) =>
  api.created(favouriteSchema, 'POST /favourites', { id, productMatchId });
const collect = (api: Client, name: string, id = newId()) =>
  api.created(collectionSchema, 'POST /collections', { id, name });
const addEntry = (api: Client, collectionId: string, kind: string, refId: string) =>
  api.created(entrySchema, `POST /collections/${collectionId}/entries`, { id: newId(), kind, refId });

export const savedCases: Cases = {
  async "a product is a favourite once, and is unsaved by the product's id"(api) {
    const [shirt, jeans] = [await save(api, SHIRT.id), await save(api, JEANS.id)];
    assert.deepEqual(await save(api, SHIRT.id, shirt.id), shirt);
    await api.refused('duplicate_favourite', 'POST /favourites', { id: newId(), productMatchId: SHIRT.id });
    await api.refused('not_found', 'POST /favourites', { id: newId(), productMatchId: newId() });

    const list = (query = '') => api.ok(pagedListOf(favouriteSchema), `GET /favourites${query}`);
    const first = await list('?limit=1');
    assert.deepEqual(first.items, [jeans]);
    await api.noContent(`DELETE /favourites/${JEANS.id}`);
    await api.noContent(`DELETE /favourites/${JEANS.id}`);
    assert.deepEqual(await list(`?limit=1&cursor=${first.nextCursor}`), { items: [shirt], nextCursor: null });
    assert.deepEqual((await list()).items, [shirt]);
  },

  async 'a saved product that sells out keeps its snapshot, and has no price today'(api, backend) {
    const [favourite, { id }] = [await save(api, SHIRT.id), await collect(api, 'Summer')];
    const entry = await addEntry(api, id, 'product', SHIRT.id);
    const check = (productId: string) => api.ok(productTodaySchema, `GET /products/${productId}`);
    const today = { price: 48, currency: 'USD', productUrl: favourite.snapshot.productUrl };
    has(favourite, { available: true, today });
    assert.deepEqual(await check(SHIRT.id), { available: true, today });

    await backend.sellOut(SHIRT.id);
    const gone = { available: false, today: null };
    assert.deepEqual([await check(SHIRT.id), await check(newId())], [gone, gone]);
    has(await api.ok(pagedListOf(favouriteSchema), 'GET /favourites'), {
      items: [{ ...favourite, ...gone }],
    });
    has(await api.ok(pagedListOf(entrySchema), `GET /collections/${id}/entries`), {
      items: [{ ...entry, ...gone }],
    });
  },

  async 'no two collections have one name, whatever its case'(api) {
    const [summer, work] = [await collect(api, ' Summer '), await collect(api, 'Work')];
    has(summer, { name: 'Summer', description: null });
    assert.deepEqual(await collect(api, 'Summer', summer.id), summer);
    await api.refused('duplicate_name', 'POST /collections', { id: newId(), name: 'SUMMER' });
    await api.refused('bad_request', 'POST /collections', { id: newId(), name: ' ' });
    await api.refused('duplicate_name', `PATCH /collections/${work.id}`, { name: 'summer' });
    await api.refused('not_found', `PATCH /collections/${newId()}`, { name: 'summer' });
    const change = { name: 'WORK', description: '' };
    has(await api.ok(collectionSchema, `PATCH /collections/${work.id}`, change), {
      name: 'WORK',
      description: null,
    });
    const { items } = await api.ok(pagedListOf(collectionSchema), 'GET /collections');
    assert.deepEqual(idsOf(items), [work.id, summer.id]);
  },

  async "a collection holds a product or a scan once, and shows the scan's latest state"(api) {
    const [scan, { id }] = [await api.scan(), await collect(api, 'Summer')];
    const entries = `/collections/${id}/entries`;
    const list = async () => (await api.ok(pagedListOf(entrySchema), `GET ${entries}`)).items;
    const [product, look] = [
      await addEntry(api, id, 'product', SHIRT.id),
      await addEntry(api, id, 'scan', scan.id),
    ];
    assert.deepEqual(await addEntry(api, id, 'product', SHIRT.id), product);
    assert.deepEqual(await list(), [look, product]);
    await api.refused('not_found', `POST ${entries}`, { id: newId(), kind: 'scan', refId: newId() });

    await api.noContent(`DELETE /scans/${scan.id}/items/${scan.shirt}`);
    await api.noContent(`DELETE ${entries}/${SHIRT.id}`);
    await api.noContent(`DELETE ${entries}/${SHIRT.id}`);
    assert.deepEqual(
      (await list()).map((entry) => entry.kind === 'scan' && entry.scan.itemCount),
      [1],
    );

    await api.noContent(`DELETE /collections/${id}`);
    await api.noContent(`DELETE /collections/${id}`);
    await api.refused('not_found', `GET ${entries}`);
    await api.refused('not_found', `POST ${entries}`, { id: newId(), kind: 'product', refId: SHIRT.id });
  },

  async 'clearing history keeps hidden products, and a scan for as long as it is collected'(api) {
    const [kept, other, { id }] = [await api.scan(), await api.scan(), await collect(api, 'Summer')];
    const scans = async (query = '') =>
      idsOf((await api.ok(pagedListOf(scanSummarySchema), `GET /scans${query}`)).items);
    await addEntry(api, id, 'scan', kept.id);
    await api.created(idParamsSchema, 'POST /signals', {
      id: newId(),
      productMatchId: SHIRT.id,
      event: 'dismiss',
    });
    await api.noContent('DELETE /scans');
    assert.deepEqual([await scans(), await scans(`?ids=${kept.id},${other.id}`)], [[], [kept.id]]);
    has(await api.ok(dismissalsSchema, 'GET /dismissals'), { count: 1 });

    await api.noContent(`DELETE /collections/${id}/entries/${kept.id}`);
    await addEntry(api, id, 'scan', kept.id);
    await api.noContent('DELETE /scans');
    await api.noContent(`DELETE /collections/${id}`);
    await api.refused('not_found', `GET /scans/${kept.id}`);
  },
};
