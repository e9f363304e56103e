import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import {
  MAX_COLLECTION_ENTRIES,
  MAX_COLLECTIONS,
  MAX_DISMISSALS,
  MAX_FAVOURITES,
} from '../../core/limits.ts';
import { loadShopper } from '../accounts/loadShopper.ts';
import { openTestApp } from '../app/testing/openTestApp.ts';
import { inTurn, REQUEST_TURNS } from '../http/inTurn.ts';
import { startScan } from '../scans/testing/scanning.ts';
import { EDITS_PER_MINUTE } from './savedRoutes.ts';
import { SIGNALS_KEPT } from './signals.ts';
import { addProduct } from './testing/addProduct.ts';

const api = await openTestApp();
const { db } = api.services;
after(() => api.close());

const products = [await addProduct(db), await addProduct(db), await addProduct(db)];

const addSignals = ({ userId }, count, event, product = sql`gen_random_uuid()`) =>
  sql`insert into signal (user_id, id, product_id, tier, category, event, at)
    select ${userId}, gen_random_uuid(), ${product}, 'mid', 'top', ${event}, now() - n * interval '1 second'
    from generate_series(1, ${count}) n`.execute(db);

/** With room for one more: of three writes at once one gets it, and repeating that one is no error. */
async function assertRoomForOne(user, path, bodyFor) {
  const bodies = products.map((product) => ({ id: randomUUID(), ...bodyFor(product) }));
  const replies = await Promise.all(bodies.map((body) => user.call('POST', path, body)));
  assert.deepEqual(replies.map(({ status, body }) => body.code ?? status).sort(), [
    201,
    'limit_reached',
    'limit_reached',
  ]);
  assert.equal(
    (await user.call('POST', path, bodies[replies.findIndex(({ status }) => status === 201)])).status,
    201,
  );
}

test('collections, their entries, favourites and hidden products each have an exact limit', async () => {
  const user = await api.signUp();
  const { userId } = user;
  await sql`insert into collection (user_id, id, name, name_key, entry_count, created_at, updated_at)
    select ${userId}, gen_random_uuid(), n, n, ${MAX_COLLECTION_ENTRIES - 1}, now(), now()
    from generate_series(2, ${MAX_COLLECTIONS}) n`.execute(db);
  const [nearlyFull] = (await user.call('GET', '/collections')).body.items;
  await assertRoomForOne(user, '/collections', (name) => ({ name }));
  await assertRoomForOne(user, `/collections/${nearlyFull.id}/entries`, (refId) => ({
    kind: 'product',
    refId,
  }));

  await sql`insert into favourite (user_id, id, product_id, snapshot, image_key, saved_at)
    select ${userId}, gen_random_uuid(), gen_random_uuid(), '{}', '', now()
    from generate_series(2, ${MAX_FAVOURITES})`.execute(db);
  await assertRoomForOne(user, '/favourites', (productMatchId) => ({ productMatchId }));

  await addSignals(user, MAX_DISMISSALS - 1, 'dismiss');
  await assertRoomForOne(user, '/signals', (productMatchId) => ({ productMatchId, event: 'dismiss' }));
});

test('signals that can no longer count are dropped, and each hidden product stays hidden', async () => {
  const user = await api.signUp();
  await addSignals(user, 1000, 'dismiss', products[0]);
  await db
    .updateTable('signal')
    .set({ at: new Date(0) })
    .where('userId', '=', user.userId)
    .execute();
  await addSignals(user, 5000, 'click');
  await user.call('POST', '/signals', { productMatchId: products[1], event: 'save' });
  const kept = await db.selectFrom('signal').select('id').where('userId', '=', user.userId).execute();
  assert.equal(kept.length, SIGNALS_KEPT + 1);
  const { signals, dismissed } = await loadShopper(api.services, user.userId);
  assert.deepEqual([signals[0].event, dismissed], ['save', [products[0]]]);
});

test("all of a user's edits share one rate, which holds up no read and no other user", async () => {
  const [user, other] = [await api.signUp(), await api.signUp()];
  await db.deleteFrom('rateWindow').execute();
  await user.call('DELETE', `/signals/${randomUUID()}`);
  await db
    .updateTable('rateWindow')
    .set({ attempts: EDITS_PER_MINUTE - 1 })
    .execute();
  const create = async ({ call }) => (await call('POST', '/collections', { name: randomUUID() })).status;
  assert.deepEqual([await create(user), await create(user), await create(other)], [201, 429, 201]);
  assert.equal((await user.call('GET', '/collections')).body.items.length, 1);
  api.services.advanceClock(61_000);
  assert.equal(await create(user), 201);
});

test("a user's reads of a scan wait for each other, and the excess is refused", async () => {
  const [user, other] = [await api.signUp(), await api.signUp()];
  const [own, others] = [await startScan(user), await startScan(other)];
  const { eachUser, waiting } = REQUEST_TURNS;
  const release = Promise.withResolvers();
  const reply = { request: user, raw: { once() {} } };
  const held = Array.from({ length: eachUser }, () => inTurn(reply, () => release.promise));

  const reads = Array.from({ length: waiting + 1 }, () => user.call('GET', `/scans/${own}`));
  assert.equal((await Promise.race(reads)).body.code, 'rate_limited');
  assert.equal((await other.call('GET', `/scans/${others}`)).status, 200);
  release.resolve();
  await Promise.all(held);
  assert.equal((await Promise.all(reads)).filter(({ status }) => status === 200).length, waiting);
});
