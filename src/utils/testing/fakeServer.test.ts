// The cases that also hold the real server. Where one fails here, it is the fake that is wrong.
import { cases } from '../../../core/api/testing/cases';
import { Client, GARMENTS, PAGE_PRODUCT, STOCK, type Backend } from '../../../core/api/testing/contract';
import { newId } from '../api/newId';
import { FakeAccount } from './FakeAccount';
import { fakeRoutes } from './fakeRoutes';
import { FakeServer } from './fakeServer';
import { garmentOf, productOf } from './samples';

const garmentNamed = (kind) => ({
  ...garmentOf(GARMENTS[kind], kind, []),
  kind,
  products: STOCK.filter(({ category }) => category === GARMENTS[kind]).map(productOf),
});

function originalIn({ sourceUrl: url }, garments) {
  const displayPrice = { amount: PAGE_PRODUCT.price, currency: 'USD', approximate: false };
  const itemId = garments.find(({ kind }) => kind === 'jeans').id;
  return { ...PAGE_PRODUCT, brand: null, currency: 'USD', displayPrice, url, itemId };
}

function backendOf(server: FakeServer): Backend {
  const account = (server.account = new FakeAccount('trial', { budgetMax: 1000 }));
  const scanOf = (id) => account.scans.find((scan) => scan.id === id);
  server.outfit = Object.keys(GARMENTS).map(garmentNamed);
  server.analysis = { status: 'analysing', errorCode: null };
  return {
    token: server.openSession().sessionToken,
    productPage: 'https://shop.example/jeans',
    async send(method, path, token, body) {
      const { status, text } = await server.fetch(`https://api.example${path}`, {
        method,
        headers: { Authorization: `Bearer ${token}` },
        body: body instanceof FormData ? body : JSON.stringify(body),
        signal: new AbortController().signal,
      });
      return { status, body: JSON.parse((await text()) || 'null') };
    },
    photoForm(id) {
      const form = new FormData();
      form.append('id', id);
      form.append('image', { uri: 'file:///photo.jpg' });
      return form;
    },
    credential: async () => ({ identityToken: 'token', nonce: 'nonce', authorizationCode: 'code' }),
    setStatus: (status) => account.setStatus(status),
    sellOut: async (id) => void server.gone.add(id),
    async finishScan(id, names, people) {
      const scan = scanOf(id);
      const garments = names.map((kind) => ({ ...garmentNamed(kind), id: newId() }));
      server.changeScan(scan, {
        status: 'done',
        garments,
        people: people.map((person) => ({ ...person, chosen: person.read })),
        original: scan.sourceUrl && originalIn(scan, garments),
      });
    },
    failScan: async (id, errorCode) => void server.changeScan(scanOf(id), { status: 'failed', errorCode }),
    overrun: async (id) => void (scanOf(id).startedAt = 0),
    see: (kind) => void (server.outfit = kind ? [garmentNamed(kind)] : []),
  };
}

/** Answers with the routes that the case called. */
async function play(run): Promise<string[]> {
  const server = new FakeServer();
  const backend = backendOf(server);
  await run(new Client(backend), backend);
  return server.requests;
}

test.each(Object.entries(cases))('%s', (_, run) => play(run));

test('every route of the fake has a case', async () => {
  const called = (await Promise.all(Object.values(cases).map(play))).flat();
  expect(Object.keys(fakeRoutes).filter((route) => !called.includes(route))).toEqual([]);
});
