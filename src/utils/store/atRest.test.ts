import { act } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { scanSchema } from '../../../core/api/scans';
import { withinBudget } from '../../../core/budget';
import { DEPARTMENTS, STYLES, TIERS } from '../../../core/taxonomy';
import { phone } from '../testing/phone';
import { garmentOf, productOf } from '../testing/samples';
import { scanAndOpen, wait } from '../testing/scanning';
import { updateProfile } from './thunks/account';
import { chooseForItem } from './thunks/choices';
import { changeScan } from './thunks/pointing';
import { dismissProduct } from './thunks/products';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const ROUTES = [
  'PATCH /scans/:id/items/:id',
  'GET /scans/:id',
  'PATCH /scans/:id/choices',
  'POST /signals',
  'DELETE /scans/:id/items/:id',
];
const nth = (list, n: number) => list[n % list.length];

/** Each is given the open result and a random number. Any function that it answers with ends what it began. */
const EVENTS = {
  slide: ({ result }, n) => result.current.setMax(5 + n),
  total: ({ result }, n) => result.current.setLimit(n % 4 === 0 ? null : n),
  style: ({ result }, n) => result.current.setStyle(nth(STYLES, n)),
  choose: ({ store, scanId, item, card }, n) =>
    store.dispatch(chooseForItem(scanId, item.id, nth([card ?? 'best', card ?? 'skip', 'skip', 'best'], n))),
  hide: ({ store, card }) => void (card && store.dispatch(dismissProduct(card))),
  remove: ({ store, scanId, item, result }) =>
    void (
      result.current.items.length > 1 &&
      store.dispatch(changeScan({ scanId, change: { itemId: item.id, remove: true } }))
    ),
  correct: ({ store, scanId, item }) =>
    void store.dispatch(changeScan({ scanId, change: { itemId: item.id, correction: { colour: 'green' } } })),
  profile: ({ store }, n) =>
    void store.dispatch(
      updateProfile(
        nth(
          [
            { department: nth(DEPARTMENTS, n >> 2) },
            { currency: 'EUR' },
            { budgetMax: 90 + n },
            { newOnly: true },
          ],
          n,
        ),
      ),
    ),
  reprice: ({ stock }, n) => void Object.assign(nth(stock, n) ?? {}, { price: 1 + n }),
  sellOut: ({ stock }, n) => void stock.splice(n % stock.length, 1),
  unhideElsewhere: ({ server }) => void (server.account.signals = []),
  newRates: ({ server }, n) =>
    void (server.rates = { date: `2027-02-${10 + (n % 9)}`, perEuro: { EUR: 1, USD: 1 + (n % 9) / 10 } }),
  offline: () => (phone.setOnline(false), () => phone.setOnline(true)),
  lose: ({ server }, n) => server.fail(nth(ROUTES, n >> 1), nth(['request lost', 'reply lost'], n)),
  delay: ({ server }, n) => server.hold(nth(ROUTES, n)),
};

const product = fc.record({
  price: fc.integer({ min: 1, max: 260 }),
  currency: fc.constantFrom('USD', 'EUR'),
  tier: fc.constantFrom(...TIERS),
  similarity: fc.integer({ min: 400, max: 1000 }).map((permille) => permille / 1000),
  department: fc.constantFrom('women', 'men', undefined),
  secondHand: fc.boolean(),
});
const stocks = fc.array(fc.array(product, { maxLength: 35, size: 'max' }), { minLength: 2, maxLength: 3 });
const step = fc.record({
  event: fc.constantFrom(...Object.keys(EVENTS)),
  n: fc.nat(300),
  pause: fc.constantFrom(0, 50, 300),
  endsOne: fc.boolean(),
});

test("after any changes of terms, catalogue and network, the screen at rest has the server's answer", async () => {
  const steps = fc.array(step, { minLength: 4, maxLength: 14, size: 'max' });
  const property = fc.asyncProperty(stocks, steps, async (catalogue, story) => {
    phone.reset();
    phone.server.outfit = catalogue.map((products) => ({
      ...garmentOf('top', 'shirt', []),
      products: products.map(productOf),
    }));
    const opened = await scanAndOpen();
    const { server, result, close } = opened;
    const [stored] = server.account.scans;
    const endings = [];
    let changedUnseen = false;
    try {
      for (const { event, n, pause, endsOne } of story) {
        const item = nth(result.current.items, n);
        const context = {
          ...opened,
          item,
          card: nth(item.matches, n),
          stock: nth(stored.garments, n).products,
        };
        await act(() => {
          if (endsOne) endings.shift()?.();
          const ending = EVENTS[event](context, n);
          if (typeof ending === 'function') endings.push(ending);
        });
        changedUnseen ||= ['reprice', 'sellOut', 'unhideElsewhere', 'newRates'].includes(event);
        await wait(pause);
        const { items, budget } = result.current;
        for (const { displayPrice } of items.flatMap(({ matches }) => matches))
          expect(withinBudget(displayPrice, budget)).toBe(true);
      }

      await act(() => endings.forEach((end) => end()));
      await wait(1000);
      // Nothing tells a phone of a change on the server, but it asks whenever it is picked up again.
      if (changedUnseen) await act(() => phone.foreground());
      for (let turn = 0; turn < 3; turn++) await wait(7000);

      const answer = scanSchema.parse(server.account.answer(stored, { options: 'all' }, server));
      const cardsOf = ({ items }) =>
        items.map(({ id, matches, nearestPrice }) => ({ id, matches, nearestPrice }));
      expect(result.current).toMatchObject({ preview: false, failure: null, budget: answer.budget });
      expect(cardsOf(result.current)).toEqual(cardsOf(answer));
      expect(result.current.look).toEqual(answer.look);
    } finally {
      await close();
      server.hangUp();
    }
  });
  await fc.assert(property, { seed: 24, numRuns: 50 });
});
