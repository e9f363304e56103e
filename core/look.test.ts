import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { applyChange, NO_CHOICES } from './choices.ts';
import { frontier, nameOfLook, planLooks } from './look.ts';
import { displayPrice, toMajor, toMinor } from './money.ts';
import { CATEGORIES } from './taxonomy.ts';

const rates = { date: '2027-01-04', perEuro: { EUR: 1, USD: 1.1, JPY: 170, KWD: 0.33 } };
const currencies = fc.constantFrom(...Object.keys(rates.perEuro));

const product = (id: string, amount: number, score: number, similarity = 0.8) => ({
  id,
  score,
  similarity,
  displayPrice: { amount, currency: 'USD', approximate: false },
});
const idsOf = (look) => look.picks.map(({ match }) => match.id);

const outfits = currencies.chain((currency) => {
  // Few prices and scores, so that ties and totals met to the cent are common.
  const candidate = fc
    .record({
      euros: fc.constantFrom(5, 9.99, 10, 20, 20.01, 35, 60, 120),
      shop: currencies,
      score: fc.oneof(
        fc.constantFrom(0.5, 0.75),
        fc.nat(10_000).map((points) => points / 1e4),
      ),
      similarity: fc.constantFrom(0.2, 0.4499, 0.45, 0.6, 0.9),
    })
    .map(({ euros, shop, ...rest }) => {
      const own = { minor: toMinor(euros * rates.perEuro[shop], shop), currency: shop };
      return { ...rest, displayPrice: displayPrice(own, currency, rates) };
    });
  const piece = fc.record({
    itemId: fc.uuid(),
    category: fc.constantFrom(...CATEGORIES),
    candidates: fc.array(candidate, { maxLength: 5 }),
    fixed: fc.option(candidate, { freq: 2, nil: undefined }).chain((one) => fc.constantFrom(one, undefined)),
    skipped: fc.constantFrom(false, false, false, true),
  });
  const pieces = fc.uniqueArray(piece, { maxLength: 5, selector: ({ itemId }) => itemId });
  return fc.record({
    currency: fc.constant(currency),
    pieces: fc.tuple(pieces, fc.boolean()).map(([some, share]) => withIds(some, share)),
    limit: fc.nat(250).map((euros) => Math.round(euros * rates.perEuro[currency])),
  });
});

/** With `share`, each two pieces want the same products, at one price and with scores of their own. */
const withIds = (pieces, share) =>
  pieces.map(({ candidates, fixed, ...piece }, at) => {
    const owner = share ? at - (at % 2) : at;
    return {
      ...piece,
      fixed: fixed && { ...fixed, id: `fixed ${at}` },
      candidates: candidates.map((candidate, n) => {
        const { displayPrice } = pieces[owner].candidates[n] ?? candidate;
        return { ...candidate, id: `${owner}/${n}`, displayPrice };
      }),
    };
  });

const costOf = (set, currency) =>
  set.reduce((sum, { match }) => sum + toMinor(match.displayPrice.amount, currency), 0);
const worthOf = (set) =>
  set.reduce((sum, { category, match }) => {
    const weight = ['bag', 'accessory', 'jewellery'].includes(category) ? 1 : 2;
    const garment = ['top', 'bottom', 'dress', 'outerwear'].includes(category) ? 1e9 : 0;
    return sum + garment + weight * (10_000 + Math.round(match.score * 1e4));
  }, 0);

const everySet = (pieces) =>
  pieces
    .reduce(
      (sets, { category, candidates, fixed, skipped }) => {
        if (skipped) return sets;
        const allowed = fixed ? [fixed] : candidates.filter(({ similarity }) => similarity >= 0.45);
        const grown = allowed.flatMap((match) => sets.map((set) => [...set, { category, match }]));
        return fixed ? grown : [...sets, ...grown];
      },
      [[]],
    )
    .filter((set) => new Set(set.map(({ match }) => match.id)).size === set.length);

test('the look is the set that brute force finds, across currencies, fixed picks, skips and rivals', () => {
  const property = fc.property(outfits, ({ pieces, currency, limit }) => {
    const look = planLooks(pieces, currency)(limit);
    const pieceOf = (itemId) => pieces.find((piece) => piece.itemId === itemId);
    const picksOf = ({ picks }) =>
      picks.map(({ itemId, match }) => ({ category: pieceOf(itemId).category, match }));
    const picked = picksOf(look);

    const sets = everySet(pieces);
    const room = Math.max(toMinor(limit, currency), Math.min(...sets.map((set) => costOf(set, currency))));
    const [best] = sets
      .filter((set) => costOf(set, currency) <= room)
      .sort((a, b) => worthOf(b) - worthOf(a) || costOf(a, currency) - costOf(b, currency));

    assert.deepEqual([worthOf(picked), costOf(picked, currency)], [worthOf(best), costOf(best, currency)]);
    assert.equal(look.total, toMajor({ minor: costOf(picked, currency), currency }));
    assert.equal(worthOf(picksOf(planLooks(pieces, currency)(null))), Math.max(...sets.map(worthOf)));
    assert.equal(look.picks.length + look.leftOut.length, pieces.length);
    for (const { itemId, match, fixed } of look.picks) {
      const piece = pieceOf(itemId);
      assert.ok(!piece.skipped && (fixed ? match === piece.fixed : piece.candidates.includes(match)));
    }
  });
  fc.assert(property, { seed: 17, numRuns: 1000 });
});

test('what does not fit comes in at the least limit that is named, and not a cent sooner', () => {
  const property = fc.property(outfits, ({ pieces, currency, limit }) => {
    const lookAt = planLooks(pieces, currency);
    const has = (itemId, total) => lookAt(total).picks.some((pick) => pick.itemId === itemId);
    const totals = new Set(
      everySet(pieces).map((set) => toMajor({ minor: costOf(set, currency), currency })),
    );
    for (const { itemId, leastLimit } of lookAt(limit).leftOut) {
      const bringIn = [...totals].filter((total) => total > limit && has(itemId, total));
      assert.equal(leastLimit, bringIn.length > 0 ? Math.min(...bringIn) : null);
    }
  });
  fc.assert(property, { seed: 18, numRuns: 300 });
});

test('the order of pieces and candidates changes nothing', () => {
  const property = fc.property(outfits, ({ pieces, currency, limit }) => {
    const turned = pieces.map((piece) => ({ ...piece, candidates: piece.candidates.toReversed() })).reverse();
    const [one, other] = [pieces, turned].map((some) => idsOf(planLooks(some, currency)(limit)));
    assert.deepEqual(one, other.reverse());
  });
  fc.assert(property, { seed: 19, numRuns: 300 });
});

const shirt = {
  itemId: 'shirt',
  category: 'top',
  candidates: [product('fine', 90, 0.9), product('plain', 20.1, 0.6), product('loose', 1, 0.99, 0.3)],
};
const bag = { itemId: 'bag', category: 'bag', candidates: [product('tote', 40.2, 0.9)] };

test('every piece comes before a better one, and a total can be met to the cent', () => {
  const lookAt = planLooks([shirt, bag], 'USD');
  assert.deepEqual([idsOf(lookAt(100)), lookAt(60.3).total], [['plain', 'tote'], 60.3]);
  assert.deepEqual(idsOf(lookAt(null)), ['fine', 'tote']);
  assert.deepEqual(lookAt(60.299).leftOut, [{ itemId: 'bag', reason: 'over_limit', leastLimit: 60.3 }]);
});

test('a tight total buys the dress before a bag and a belt', () => {
  const dress = { itemId: 'dress', category: 'dress', candidates: [product('slip', 50, 0.5)] };
  const belt = { itemId: 'belt', category: 'accessory', candidates: [product('strap', 9, 0.9)] };
  assert.deepEqual(idsOf(planLooks([dress, bag, belt], 'USD')(50)), ['slip']);
});

test('of two items that want one product, the one that loses less takes another', () => {
  const top = (itemId, ...candidates) => ({ itemId, category: 'top', candidates });
  const [both, spare] = [product('both', 10, 0.9), product('spare', 10, 0.8)];
  for (const limit of [null, 20]) {
    const ids = (...pieces) => idsOf(planLooks(pieces, 'USD')(limit));
    assert.deepEqual(ids(top('a', both, spare), top('b', both, { ...spare, score: 0.5 })), ['spare', 'both']);
    assert.deepEqual(ids(top('a', both, { ...spare, score: 0.5 }), top('b', both, spare)), ['both', 'spare']);
    assert.deepEqual(ids(top('a', both, spare), { ...top('b'), fixed: both }), ['spare', 'both']);
    assert.partialDeepStrictEqual(planLooks([top('a', both), top('b', both)], 'USD')(limit).leftOut, [
      { reason: 'no_match', taken: true },
    ]);
  }
});

test('a product that is fixed for two items is bought once', () => {
  const [both, other] = [product('both', 20, 0.9), product('other', 30, 0.6)];
  const pieces = ['a', 'b'].map((itemId) => ({
    itemId,
    category: 'top',
    candidates: [both, other],
    fixed: both,
  }));
  assert.deepEqual(idsOf(planLooks(pieces, 'USD')(100)), ['both', 'other']);
});

test('picking a product for a second item takes it from the first', () => {
  const pick = { productId: 'both', title: 'Top' };
  const moved = applyChange(applyChange(NO_CHOICES, { items: { a: pick } }), { items: { b: pick } });
  assert.deepEqual(moved.picks, [{ itemId: 'b', ...pick }]);
});

test('the look counts the sizes to check, and names the band where it keeps a piece out', () => {
  const unsure = { ...bag, candidates: [{ ...bag.candidates[0], size: { fit: 'unknown', label: null } }] };
  const nearestPrice = { amount: 120, currency: 'USD', approximate: false };
  const look = planLooks([unsure, { ...shirt, candidates: [], nearestPrice }], 'USD')(500);
  assert.equal(look.sizesToCheck, 1);
  assert.deepEqual(look.leftOut, [{ itemId: 'shirt', reason: 'no_match', leastLimit: null, nearestPrice }]);
});

test('thinned to size, a look still has every garment that fits, none twice, and the very best with money to spare', () => {
  for (const isShared of [false, true]) {
    const pieces = Array.from({ length: 24 }, (_, item) => ({
      itemId: String(item),
      category: 'top',
      candidates: Array.from({ length: 200 }, (_, n) =>
        product(isShared ? `${n}` : `${item}/${n}`, 10 + n, 0.5 + n / 500 + item / 10_000),
      ),
    }));
    const lookAt = planLooks(pieces, 'USD');
    const least = isShared ? 24 * 10 + (23 * 24) / 2 : 24 * 10;
    for (const limit of [least, 2000, 9000]) {
      const look = lookAt(limit);
      assert.equal(new Set(idsOf(look)).size, 24);
      assert.ok(look.total <= limit && look.total >= 0.95 * Math.min(limit, lookAt(null).total));
    }
  }
});

test('a total of 0 buys nothing, and says what each piece would need', () => {
  const look = planLooks([shirt, bag, { ...bag, itemId: 'hat', candidates: [] }], 'USD')(0);
  assert.deepEqual([look.total, look.picks], [0, []]);
  assert.deepEqual(
    look.leftOut.map(({ reason, leastLimit }) => leastLimit ?? reason),
    [20.1, 60.3, 'no_match'],
  );
});

test('a fixed pick stays, even when it is loose or passes the total', () => {
  const [fine, , loose] = shirt.candidates;
  assert.deepEqual(idsOf(planLooks([{ ...shirt, fixed: loose }, bag], 'USD')(50)), ['loose', 'tote']);
  const over = planLooks([{ ...shirt, fixed: fine }, bag], 'USD')(50);
  assert.deepEqual([idsOf(over), over.total, over.leftOut[0].leastLimit], [['fine'], 90, 130.2]);
});

test('the frontier holds the best close product at every price', () => {
  const candidates = [...shirt.candidates, product('dear', 95, 0.9), product('poor', 30, 0.5)];
  assert.deepEqual(
    frontier(candidates).map(({ id }) => id),
    ['plain', 'fine'],
  );
});

test('a look is named after its first two different clothes', () => {
  const named = (...items) => nameOfLook(items.map(([category, description]) => ({ category, description })));
  const [hat, coat] = [
    ['accessory', 'red hat'],
    ['outerwear', 'black coat'],
  ];
  assert.equal(named(hat, coat, coat, ['bottom', 'Blue jeans']), 'Black coat and blue jeans');
  assert.deepEqual([named(hat), named()], ['Red hat', undefined]);
});
