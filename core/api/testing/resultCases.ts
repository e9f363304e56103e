import assert from 'node:assert/strict';
import { filtersOf } from '../../choices.ts';
import { profileSchema, ratesSchema } from '../account.ts';
import { idParamsSchema } from '../common.ts';
import { choicesSchema } from '../look.ts';
import { dismissalsSchema, similarSchema } from '../products.ts';
import { scanSchema, type Scan } from '../scans.ts';
import { CHEAP_SHIRT, has, JEANS, newId, pricesOf, SHIRT, type Cases } from './contract.ts';

const dollars = (amount: number) => ({ amount, currency: 'USD', approximate: false });
const lookPrices = ({ look }: Scan): number[] => pricesOf(look!.picks.map(({ match }) => match));
const minutesAgo = (minutes: number): string => new Date(Date.now() - minutes * 60_000).toISOString();
const pickOf = ({ id }: { id: string }) => ({ productId: id, title: 'The one' });

export const resultCases: Cases = {
  async 'a read ranks one colour of each product, and states its terms'(api) {
    const { id } = await api.scan();
    const profile = await api.ok(profileSchema, 'PATCH /profile', { style: 'bargain' });
    const scan = await api.read(id);
    has(scan, {
      budget: { min: 0, max: 1000, currency: 'USD' },
      style: 'bargain',
      filters: filtersOf(profile),
      ratesDate: (await api.ok(ratesSchema, 'GET /rates')).date,
    });
    assert.deepEqual(pricesOf(scan.items[0]!.matches), [48, 24, 19, 150]);
    has(scan.items[0], { index: 0, nearestPrice: null, options: undefined });
    assert.equal(pricesOf((await api.read(id, '?style=designer')).items[0]!.matches)[0], 150);
    const inEuros = await api.read(id, '?currency=EUR&min=0&max=500');
    has(inEuros.items[0]!.matches[0]!.displayPrice, { currency: 'EUR', approximate: true });
  },

  async 'a budget includes its ends, and one without a match gives the nearest price'(api) {
    const { id } = await api.scan();
    const [shirt, jeans] = (await api.read(id, '?min=19&max=24')).items;
    assert.deepEqual(pricesOf(shirt!.matches), [24, 19]);
    has(jeans, { matches: [], nearestPrice: dollars(45), emptiedBy: undefined });
    has((await api.read(id, '?min=90&max=100')).items[1], { nearestPrice: dollars(80) });
    await api.refused('bad_request', `GET /scans/${id}?min=30&max=20`);
  },

  async 'options are the best at every price, cheapest first, and a total is fitted from them'(api) {
    const { id } = await api.scan();
    const all = await api.read(id, '?min=20&max=30&options=all&style=bargain');
    assert.deepEqual(pricesOf(all.items[0]!.options), [19, 24, 48]);
    const fitted = await api.read(id, '?min=20&max=200&total=70&style=bargain');
    assert.deepEqual(
      [pricesOf(fitted.items[0]!.options), lookPrices(fitted)],
      [
        [24, 48],
        [24, 45],
      ],
    );
    has(fitted.look, { total: 69, limit: 70 });
  },

  async "the profile's filters hide products, and an item that they empty names them"(api, backend) {
    const id = await api.startScan();
    await backend.finishScan(id, ['shirt', 'handbag'], []);
    await api.ok(profileSchema, 'PATCH /profile', { department: 'women', newOnly: true });
    const [shirt, handbag] = (await api.read(id, '?min=0&max=30')).items;
    assert.deepEqual(pricesOf(shirt!.matches), [24]);
    has(handbag, { matches: [], nearestPrice: null, emptiedBy: ['second_hand'] });
  },

  async 'a dismissal hides every colour of a product until it is taken back'(api) {
    const { id } = await api.scan();
    const shown = async () => pricesOf((await api.read(id, '?min=20&max=50')).items[0]!.matches);
    const dismiss = (signalId: string) =>
      api.created(idParamsSchema, 'POST /signals', {
        id: signalId,
        productMatchId: SHIRT.id,
        event: 'dismiss',
      });
    const first = newId();
    assert.deepEqual([await dismiss(first), await dismiss(first)], [{ id: first }, { id: first }]);
    assert.deepEqual(await shown(), [24]);
    await api.noContent(`DELETE /signals/${first}`);
    await api.noContent(`DELETE /signals/${first}`);
    assert.deepEqual(await shown(), [48, 24]);

    await dismiss(newId());
    await dismiss(newId());
    assert.deepEqual(await api.ok(dismissalsSchema, 'GET /dismissals'), {
      count: 1,
      products: [{ id: SHIRT.id, styleId: SHIRT.styleId }],
    });
    await api.noContent('DELETE /dismissals');
    assert.deepEqual(await shown(), [48, 24]);
    await api.refused('not_found', 'POST /signals', { productMatchId: newId(), event: 'click' });
  },

  async 'a pick holds at any price, until it is sold out or ruled out'(api, backend) {
    const { id, shirt, jeans } = await api.scan();
    const choose = (items: object) => api.ok(choicesSchema, `PATCH /scans/${id}/choices`, { items });
    await choose({ [shirt]: pickOf(CHEAP_SHIRT), [jeans]: pickOf(JEANS) });
    assert.deepEqual(lookPrices(await api.read(id, '?min=20&max=50')), [19, 60]);

    await backend.sellOut(JEANS.id);
    await api.ok(profileSchema, 'PATCH /profile', { department: 'women' });
    const scan = await api.read(id);
    assert.deepEqual(pricesOf(scan.items[1]!.matches), [80, 45]);
    has(scan.items[1], { pick: undefined, lost: { itemId: jeans, ...pickOf(JEANS), reason: 'gone' } });
    assert.deepEqual(
      scan.look!.lost.map(({ reason }) => reason),
      ['department', 'gone'],
    );

    await choose({ [shirt]: 'skip', [jeans]: 'best' });
    const skipped = await api.read(id);
    assert.deepEqual([lookPrices(skipped), skipped.look!.lost], [[80], []]);
    has(skipped.look!.leftOut[0], { itemId: shirt, reason: 'skipped' });
  },

  async 'each choice stands unless a later one of the same thing is stored'(api) {
    const { id, revision, shirt } = await api.scan();
    const choose = (change: object) => api.ok(choicesSchema, `PATCH /scans/${id}/choices`, change);
    const [earlier, later] = [minutesAgo(2), minutesAgo(1)];
    const budget = { min: 0, max: 30, currency: 'USD' };
    await choose({ style: 'designer', changedAt: later });
    const choices = await choose({
      style: 'bargain',
      budget,
      items: { [shirt]: 'skip' },
      changedAt: earlier,
    });
    has(choices, { style: 'designer', budget, skips: [shirt], changedAt: later, revision: 2 });
    has(await api.read(id), { choices, budget, style: 'designer', revision });

    const ahead = await choose({ style: 'bargain', changedAt: minutesAgo(-60) });
    assert.ok(Date.parse(ahead.changedAt) <= Date.now());
    await api.refused('not_found', `PATCH /scans/${newId()}/choices`, { style: null });
  },

  async 'all choices are replaced at once, unless any stored one is later'(api) {
    const { id, shirt } = await api.scan();
    const replace = (choices: object) => api.ok(choicesSchema, `PUT /scans/${id}/choices`, choices);
    await replace({ style: 'designer', skips: [shirt], changedAt: minutesAgo(2) });
    has(await replace({ style: 'bargain', changedAt: minutesAgo(3) }), { style: 'designer', revision: 2 });
    has(await replace({ style: 'bargain', changedAt: minutesAgo(1) }), { style: 'bargain', skips: [] });
  },

  async 'more like a product leaves it out, in the terms of the scan or of the profile'(api) {
    const { id, shirt } = await api.scan();
    const similar = async (path: string) => pricesOf((await api.ok(similarSchema, `GET ${path}`)).matches);
    await api.ok(choicesSchema, `PATCH /scans/${id}/choices`, {
      budget: { min: 0, max: 20, currency: 'USD' },
    });
    assert.deepEqual(await similar(`/scans/${id}/items/${shirt}/similar/${SHIRT.id}`), [19]);
    assert.deepEqual(await similar(`/products/${SHIRT.id}/similar?min=20&max=50`), [24]);
    assert.equal((await similar(`/products/${SHIRT.id}/similar`)).length, 3);
    await api.refused('not_found', `GET /scans/${id}/items/${newId()}/similar/${SHIRT.id}`);
  },

  async "a page's product has only cheaper lookalikes, and saying which it is needs no subscription"(
    api,
    backend,
  ) {
    const { id, revision, shirt, jeans } = await api.scan({
      source: { id: newId(), url: backend.productPage },
    });
    const answer = (itemId: string | null) => api.ok(scanSchema, `PUT /scans/${id}/original`, { itemId });
    const { matches } = (await api.read(id)).items[1]!;
    assert.deepEqual([pricesOf(matches), matches[0]!.saving], [[60, 45], dollars(10)]);
    has((await api.read(id, '?min=65&max=68')).items[1], { nearestPrice: dollars(60) });
    await api.noContent(`DELETE /scans/${id}/items/${jeans}`);
    has((await api.read(id)).original, { itemId: null, inDoubt: true });

    await api.lapse();
    const answered = await answer(shirt);
    has(answered.original, { itemId: shirt, inDoubt: false });
    has(answered, { revision: revision + 2 });
    has((await answer(null)).original, { itemId: null, inDoubt: false });
    await api.refused('not_found', `PUT /scans/${id}/original`, { itemId: jeans });
  },
};
