import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openTestApp } from '../app/testing/openTestApp.ts';

const api = await openTestApp();
after(() => api.close());

test('a change is stored, and what it leaves out stays', async () => {
  const user = await api.signUp();
  const change = { style: 'designer', budgetMin: 19.99, budgetMax: 250, department: 'women' };
  await user.call('PATCH', '/profile', { ...change, preferredCategories: ['bag', 'top', 'bag'] });
  const { body } = await user.call('PATCH', '/profile', { consent: false });
  assert.partialDeepStrictEqual(body, { ...change, currency: 'USD', consent: false, onboarded: true });
  assert.deepEqual(body.preferredCategories, ['bag', 'top']);
  assert.deepEqual((await user.call('GET', '/profile')).body, body);
  assert.deepEqual((await user.call('PATCH', '/profile', {})).body, body);
  assert.deepEqual(
    (await user.call('PATCH', '/profile', { preferredCategories: [] })).body.preferredCategories,
    [],
  );
});

test('sizes, a country and the second-hand switch start unset, and can be set and cleared', async () => {
  const user = await api.signUp();
  const filtersAfter = async (change) => {
    const { sizes, country, newOnly } = (await user.call('PATCH', '/profile', change)).body;
    return { sizes, country, newOnly };
  };
  const unset = { sizes: {}, country: null, newOnly: false };
  const sizes = { top: { system: 'letters', value: 'M' }, shoes: { system: 'EU', value: '39' } };
  assert.deepEqual(await filtersAfter({}), unset);
  await filtersAfter({ sizes, country: 'GB', newOnly: true });
  assert.deepEqual(await filtersAfter({ style: 'designer' }), { sizes, country: 'GB', newOnly: true });
  assert.deepEqual(await filtersAfter(unset), unset);
});

test('a new currency converts each end of the budget that is not sent with it', async () => {
  const user = await api.signUp();
  const { perEuro } = (await user.call('GET', '/rates')).body;
  const inYen = (dollars) => Number(Math.round((dollars / perEuro.USD) * perEuro.JPY).toPrecision(2));
  await user.call('PATCH', '/profile', { budgetMin: 20, budgetMax: 80 });
  const yen = (await user.call('PATCH', '/profile', { currency: 'JPY' })).body;
  assert.deepEqual([yen.currency, yen.budgetMin, yen.budgetMax], ['JPY', inYen(20), inYen(80)]);
  const dollars = (await user.call('PATCH', '/profile', { currency: 'USD', budgetMax: 45 })).body;
  assert.deepEqual([Math.round(dollars.budgetMin), dollars.budgetMax], [20, 45]);
});

test('a change that cannot hold names its field and changes nothing', async () => {
  const user = await api.signUp();
  const before = (await user.call('PATCH', '/profile', { budgetMin: 50, budgetMax: 200 })).body;
  for (const [change, field] of [
    [{ budgetMax: 30 }, 'budgetMax'],
    [{ budgetMin: 201 }, 'budgetMin'],
    [{ country: 'UK' }, 'country'],
    [{ sizes: { shoes: { system: 'letters', value: 'M' } } }, 'sizes'],
    [{ budgetMin: 0, budgetMax: 0 }, 'budgetMax'],
    [{ budgetMin: 0, budgetMax: 0.4, currency: 'JPY' }, 'budgetMax'],
    [{ budgetMin: -1 }, 'budgetMin'],
    [{ budgetMax: 1e300 }, 'budgetMax'],
    [{ budgetMax: '90' }, 'budgetMax'],
    [{ currency: 'usd' }, 'currency'],
    [{ currency: 'XXX' }, 'currency'],
    [{ preferredCategories: ['hat'] }, 'preferredCategories.0'],
    [{ appleSubject: 'mine' }, 'appleSubject'],
  ]) {
    const { status, body } = await user.call('PATCH', '/profile', { style: 'designer', ...change });
    assert.equal(status, 400, field);
    assert.ok(body.message.includes(field), body.message);
  }
  assert.deepEqual((await user.call('GET', '/profile')).body, before);
});
