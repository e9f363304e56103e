import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { MAX_BUDGET } from '../../core/budget.ts';
import { BUNDLED_RATES } from '../catalogue/rates/currentRates.ts';
import { RATES, shopperWith } from '../catalogue/search/testing/searchTerms.ts';
import { localeSchema } from '../demo/channel3Shapes.ts';
import { startChannel3StandIn } from '../demo/channel3StandIn.ts';
import { loopbackServer } from '../testing/loopbackServer.ts';
import { questionFor, readProduct, search, tryKey } from './channel3.ts';

const service = await startChannel3StandIn();
after(() => service.close());
afterEach(() => service.setFault(null));

const question = questionFor('red dress', shopperWith(), RATES);

test('every country that the service knows is asked in a currency that it knows, and no other is asked', async () => {
  for (const country of localeSchema.shape.country.unwrap().options) {
    await search(service.settings, questionFor('dress', shopperWith({ country }), BUNDLED_RATES));
    assert.equal(service.searches.at(-1).config.country, country);
    assert.deepEqual(await readProduct(service.settings, 'a/b?c', country), []);
  }
  assert.equal(questionFor('dress', shopperWith({ country: 'JP' }), RATES), null);
});

test("the band is converted to the country's currency, and one without a maximum is sent without", async () => {
  const budget = { min: 1713, max: 17_130, currency: 'JPY' };
  const inGermany = questionFor('dress', shopperWith({ country: 'DE', budget }), RATES);
  assert.deepEqual(inGermany.budget, { min: 10, max: 100, currency: 'EUR' });
  await search(
    service.settings,
    questionFor('dress', shopperWith({ budget: { ...budget, max: MAX_BUDGET } }), RATES),
  );
  assert.deepEqual(service.searches.at(-1).filters.price, { min_price: 11.37 });
});

test('the stand-in refuses what the service would', async () => {
  const post = async (body) => {
    const headers = { 'x-api-key': service.settings.CHANNEL3_API_KEY, 'content-type': 'application/json' };
    return (await fetch(`${service.url}/v1/search`, { method: 'POST', headers, body: JSON.stringify(body) }))
      .status;
  };
  const query = 'dress';
  const wrong = [
    {},
    { query, limit: 31 },
    { query, config: { country: 'JP' } },
    { query, filters: { gender: 'women' } },
  ];
  for (const body of wrong) assert.equal(await post(body), 422, JSON.stringify(body));
  assert.equal(await post({ query }), 200);
  await tryKey(service.settings);
  await assert.rejects(tryKey({ ...service.settings, CHANNEL3_API_KEY: 'wrong' }), /refused the key \(401\)/);
});

test('a malformed product or offer is passed over, and the rest are read', async () => {
  const offer = {
    url: 'https://a.example',
    domain: 'a.example',
    price: { price: 5, currency: 'USD' },
    availability: 'InStock',
  };
  const offers = [
    { ...offer, price: null },
    { ...offer, domain: '<b>' },
    { ...offer, availability: 'OutOfStock' },
    offer,
  ];
  const products = [
    null,
    { id: 7 },
    { id: '..', title: 'Dress', offers },
    { id: 'a', title: 'Dress', offers, unheardOf: 1 },
  ];
  service.setFault({ status: 200, body: JSON.stringify({ products }) });
  const rows = (await search(service.settings, question)).flat();
  assert.deepEqual(
    rows.map(({ id, retailer, price }) => [id, retailer, price]),
    [['a', 'a.example', '5.00']],
  );
});

test('a redirect is not followed, since the key would go with it', async (t) => {
  const elsewhere = await loopbackServer((_, response) => response.end('{"products":[]}'));
  t.after(() => elsewhere.close());
  service.setFault({ status: 307, headers: { location: elsewhere.url } });
  await assert.rejects(search(service.settings, question), /failed \(307\)/);
  assert.deepEqual(elsewhere.requests, []);
});
