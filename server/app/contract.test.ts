// The cases that also hold the app's fake server. The test plays the worker's and the models' part.
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { cases } from '../../core/api/testing/cases.ts';
import { Client, GARMENTS, PAGE_PRODUCT, STOCK, type Backend } from '../../core/api/testing/contract.ts';
import { at, QUERY_VECTOR, recipeWithFloor } from '../catalogue/search/testing/searchTerms.ts';
import { productWith, stockProducts } from '../catalogue/search/testing/stockProducts.ts';
import { file, jsonLd, page } from '../links/testing/fakeWeb.ts';
import { answerPointing } from '../scans/pointing/answerPointing.ts';
import { POINTING_QUEUE } from '../scans/queues.ts';
import { claimScan, failScan, finishScan } from '../scans/scanState.ts';
import { drawnOutfit, photoForm } from '../scans/testing/scanning.ts';
import { loopbackServer } from '../testing/loopbackServer.ts';
import { caller, openTestApp } from './testing/openTestApp.ts';

const photo = await drawnOutfit();
const productPage = page(
  jsonLd({
    '@type': 'Product',
    name: PAGE_PRODUCT.title,
    image: '/a.jpg',
    offers: { price: PAGE_PRODUCT.price, priceCurrency: 'USD' },
  }),
);
const shop = await loopbackServer(({ url }, response) =>
  (url === '/a.jpg' ? file(photo) : productPage)(response),
);
const { services, standIns, url, signUp, close } = await openTestApp({ OUTFIT_FETCH_ALLOW: shop.host });
const { db, boss } = services;
after(() => Promise.all([close(), shop.close()]));

const recipe = recipeWithFloor(0.2);
await stockProducts(
  db,
  recipe,
  STOCK.map(({ styleId, price, similarity, ...facts }) =>
    productWith(at(similarity), { ...facts, groupId: styleId, price: price * 100 }),
  ),
);

/** They lie one under another, on the first person. */
const detectionOf = (kind) => ({
  kind,
  category: GARMENTS[kind],
  colour: 'navy',
  description: `navy ${kind}`,
  box: { x: 0, y: Object.keys(GARMENTS).indexOf(kind) / 4, w: 0.3, h: 0.2 },
});
const queryVectorsOf = ({ category }) => [{ category, vector: QUERY_VECTOR }];

let seen;
const view = {
  detectAt: async () => seen,
  detectPerson: async () => [seen],
  queryVectors: async (item) => queryVectorsOf(item),
};
await boss.work(POINTING_QUEUE, { pollingIntervalSeconds: 0.5 }, ([job]) =>
  answerPointing(services, { recipe, open: () => view }, job),
);

const attemptAt = (id) =>
  db.selectFrom('scan').select(['id as scanId', 'attemptId']).where('id', '=', id).executeTakeFirstOrThrow();

async function openBackend(): Promise<Backend> {
  const { userId, sessionToken } = await signUp();
  const appleAccount = randomUUID();
  seen = detectionOf('shirt');
  await db.updateTable('product').set({ available: true }).where('available', '=', false).execute();
  return {
    token: sessionToken,
    productPage: `${shop.url}/jeans`,
    send: (method, path, token, body) => caller(url, token)(method, path, body),
    photoForm: (id) => photoForm(photo, { id }),
    async credential() {
      const nonce = randomUUID();
      return { ...(await standIns.apple.authorize(appleAccount, nonce)), nonce };
    },
    setStatus: (status) => standIns.revenueCat.setStatus(userId, status),
    async sellOut(id) {
      await db.updateTable('product').set({ available: false }).where('id', '=', id).execute();
    },
    async finishScan(id, garments, people) {
      const attempt = await attemptAt(id);
      const { original } = await claimScan(db, attempt, new Date());
      const items = garments.map((kind) => ({ ...detectionOf(kind), id: randomUUID() }));
      await finishScan(
        db,
        attempt,
        { items, people, version: recipe.version, queryVectors: items.map(queryVectorsOf) },
        original,
      );
    },
    failScan: async (id, failure) => failScan(db, await attemptAt(id), failure),
    async overrun(id) {
      await db
        .updateTable('scan')
        .set({ deadline: new Date(0) })
        .where('id', '=', id)
        .execute();
    },
    see: (kind) => void (seen = kind && detectionOf(kind)),
  };
}

for (const [name, run] of Object.entries(cases)) {
  test(name, async () => {
    const backend = await openBackend();
    await run(new Client(backend), backend);
  });
}
