import assert from 'node:assert/strict';
import type { Db } from '../../db/tables.ts';
import type { TestUser } from '../../app/testing/openTestApp.ts';
import { startScan } from '../../scans/testing/scanning.ts';
import { addProduct } from './addProduct.ts';

/** Gives the user one of everything that a user can own, and returns the ids. */
export async function saveOneOfEach(db: Db, user: TestUser) {
  async function create(path: string, body: object): Promise<string> {
    const reply = await user.call('POST', path, body);
    assert.equal(reply.status, 201, JSON.stringify(reply.body));
    return reply.body.id;
  }
  const [product, scan] = [await addProduct(db), await startScan(user)];
  const collection = await create('/collections', { name: 'Summer' });
  const entries = `/collections/${collection}/entries`;
  return {
    product,
    owned: {
      scan,
      collection,
      favourite: await create('/favourites', { productMatchId: product }),
      signal: await create('/signals', { productMatchId: product, event: 'dismiss' }),
      productEntry: await create(entries, { kind: 'product', refId: product }),
      scanEntry: await create(entries, { kind: 'scan', refId: scan }),
    },
  };
}
