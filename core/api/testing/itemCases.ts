import assert from 'node:assert/strict';
import { changedItemSchema, scanSchema } from '../scans.ts';
import { has, idsOf, newId, pricesOf, type Cases } from './contract.ts';

const TAP = { point: { x: 0.5, y: 0.5 } };

export const itemCases: Cases = {
  async 'pointing adds an item once, and answers with it and the rest of the scan'(api, backend) {
    const { id, revision, shirt, jeans } = await api.scan();
    const point = () => api.ok(changedItemSchema, `POST /scans/${id}/items`, TAP);
    backend.see('handbag');
    const added = await point();
    assert.deepEqual([added.index, pricesOf(added.matches)], [2, [30]]);
    has(added.scan, { itemIds: [shirt, jeans, added.id], itemCount: 3, revision: revision + 1 });
    assert.deepEqual(await point(), added);
    backend.see(null);
    await api.refused('nothing_there', `POST /scans/${id}/items`, TAP);
  },

  async 'Undo takes back the last correction, even one that was sent twice'(api) {
    const { id, revision, shirt } = await api.scan();
    const item = `/scans/${id}/items/${shirt}`;
    const correct = () => api.ok(changedItemSchema, `PATCH ${item}`, { colour: 'green' });
    const undo = () => api.ok(changedItemSchema, `POST ${item}/undo`);
    const corrected = await correct();
    has(corrected, { id: shirt, colour: 'green', description: 'Green shirt' });
    has(corrected.scan, { name: 'Green shirt and navy jeans', revision: revision + 1 });
    assert.deepEqual(await correct(), corrected);
    const undone = await undo();
    assert.deepEqual([undone.description, undone.scan.revision], ['navy shirt', revision + 2]);
    assert.deepEqual(await undo(), undone);
    await api.refused('bad_request', `PATCH ${item}`, {});
  },

  async 'a removed item comes back in its place, and a repeat of either changes nothing'(api) {
    const { id, revision, shirt, jeans } = await api.scan();
    const item = `/scans/${id}/items/${shirt}`;
    for (const path of [item, item, `/scans/${id}/items/${newId()}`]) await api.noContent(`DELETE ${path}`);
    const scan = await api.read(id);
    has(scan, { itemCount: 1, name: 'Navy jeans', revision: revision + 1 });
    has(scan.items[0], { id: jeans, index: 0 });
    await api.refused('not_found', `PATCH ${item}`, { colour: 'green' });
    await api.refused('not_found', `POST ${item}/undo`);

    const restored = await api.ok(changedItemSchema, `POST ${item}/restore`);
    has(restored.scan, { itemIds: [shirt, jeans], revision: revision + 2 });
    assert.deepEqual(await api.ok(changedItemSchema, `POST ${item}/restore`), restored);
    await api.refused('not_found', `POST /scans/${id}/items/${newId()}/restore`);
  },

  async "one person's outfit is listed at a time, and going back needs no subscription"(api, backend) {
    const people = [0, 1, 2].map((place) => ({
      box: { x: place / 3, y: 0, w: 0.3, h: 1 },
      read: place === 0,
    }));
    const { id, revision, shirt, jeans } = await api.scan({ people });
    const route = `POST /scans/${id}/people`;
    backend.see('handbag');
    const second = await api.ok(scanSchema, route, { index: 1 });
    has(second, { name: 'Navy handbag', itemCount: 1, revision: revision + 1 });
    has(second.people![1], { read: true, chosen: true });
    await api.refused('not_found', route, { index: 3 });

    await api.lapse();
    const first = await api.ok(scanSchema, route, { index: 0 });
    assert.deepEqual([idsOf(first.items), first.revision], [[shirt, jeans], revision + 2]);
    await api.refused('subscription_required', route, { index: 2 });
  },

  async 'items change only in a finished scan, and only for a subscriber'(api) {
    const [{ id, shirt }, unfinished] = [await api.scan(), await api.startScan()];
    await api.lapse();
    for (const [code, scanId] of [
      ['subscription_required', id],
      ['conflict', unfinished],
    ] as const) {
      const items = `/scans/${scanId}/items`;
      await api.refused(code, `POST ${items}`, TAP);
      await api.refused(code, `PATCH ${items}/${shirt}`, { colour: 'green' });
      await api.refused(code, `POST ${items}/${shirt}/undo`);
      await api.refused(code, `DELETE ${items}/${shirt}`);
      await api.refused(code, `POST ${items}/${shirt}/restore`);
    }
    assert.equal((await api.read(id)).items.length, 2);
  },
};
