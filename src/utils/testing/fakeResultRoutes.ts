// The fake server's routes that read and change a finished scan.
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { choiceChangeSchema, newChoicesSchema, type Choices } from '../../../core/api/look';
import { originalAnswerSchema } from '../../../core/api/original';
import { correctionSchema, personChoiceSchema, targetSchema } from '../../../core/api/pointing';
import { similarQuerySchema } from '../../../core/api/products';
import { scanQuerySchema } from '../../../core/api/scans';
import { applyChange, NO_CHOICES } from '../../../core/choices';
import { describePiece } from '../../../core/colours';
import { newId } from '../api/newId';
import { listedIn, type FakeScan } from './FakeAccount';
import { find, refuse, requireAccess, type Call, type Routes } from './fakeCall';

const read = ({ server, account, ids, query }: Call) =>
  account.answer(find(account.scans, ids[0]), scanQuerySchema.parse(query), server);

function doneScan({ account, ids }: Call) {
  const scan = find(account.scans, ids[0]);
  return scan.status === 'done' ? scan : refuse('conflict');
}

/** Answers with the scan as it then reads. A change that changes nothing raises no revision. */
function changeScan(call: Call, change: (scan: FakeScan) => Partial<FakeScan>) {
  const scan = doneScan(call);
  const changed = change(scan);
  if (!isEqual(scan, { ...scan, ...changed })) call.server.changeScan(scan, changed);
  return read(call);
}

type Stored = FakeScan['garments'][number];

/** Puts the garment that `change` gives in its place or at the end, and answers with its item. */
function changeItem(call: Call, change: (scan: FakeScan) => Stored) {
  const stored = doneScan(call);
  requireAccess(call.account);
  const garment = change(stored);
  const { items, ...scan } = changeScan(call, ({ garments }) => {
    const place = garments.findIndex(({ id }) => id === garment.id);
    return { garments: place < 0 ? [...garments, garment] : garments.with(place, garment) };
  });
  const item = items.find(({ id }) => id === garment.id);
  return { ...item, scan: { ...scan, look: undefined, itemIds: items.map(({ id }) => id) } };
}

const restored = ({ removed: _, ...garment }: Stored) => garment;

/** Pointing finds the server's `outfit`, as a scan does. */
const newGarments = ({ server }: Call, person?: number) =>
  server.outfit.map((garment) => ({ ...garment, id: newId(), person }));

/** A search by a product finds those of the first garment in the server's `outfit`, but for its own colours. */
function productsLike({ outfit, gone }: Call['server'], productId = '') {
  const { products } = outfit[0]!;
  const own = gone.has(productId) ? undefined : products.find(({ id }) => id === productId);
  return products.filter(({ styleId }) => styleId !== own?.styleId);
}

const storeChoices = (scan: FakeScan, choices: Choices) =>
  (scan.choices = { ...choices, revision: (scan.choices?.revision ?? 0) + 1 });

export const fakeResultRoutes: Routes = {
  'GET /scans/:id': async (call) => {
    const scan = find(call.account.scans, call.ids[0]);
    const { after = -1, moreShops } = scanQuerySchema.parse(call.query);
    if (scan.status === 'analysing' && scan.revision <= after) await call.server.nextScanChange();
    if (moreShops) {
      call.account.lookUps.push(moreShops);
      for (const garment of scan.garments) garment.moreShops &&= 'searching';
    }
    return read(call);
  },
  'POST /scans/:id/items': (call) =>
    changeItem(call, ({ garments, people = [] }) => {
      targetSchema.parse(call.body);
      const person = people.findIndex(({ chosen }) => chosen);
      const found = newGarments(call, Math.max(person, 0))[0] ?? refuse('nothing_there');
      return restored(garments.find(({ products }) => products === found.products) ?? found);
    }),
  // The corrected item has the products of the first garment in the server's `outfit`.
  'PATCH /scans/:id/items/:id': (call) =>
    changeItem(call, (scan) => {
      const garment = find(listedIn(scan), call.ids[1]);
      const correction = correctionSchema.parse(call.body);
      if (isEqual(correction, garment.correction)) return garment;
      const { colour = garment.colour, kind = garment.kind ?? 'shirt', box: _, ...cut } = correction;
      const { products } = call.server.outfit[0]!;
      const description = describePiece(colour, kind);
      const before = { ...garment, before: undefined };
      return {
        ...garment,
        colour,
        cut: { ...garment.cut, ...cut },
        description,
        products,
        correction,
        before,
      };
    }),
  'POST /scans/:id/items/:id/undo': (call) =>
    changeItem(call, (scan) => {
      const garment = find(listedIn(scan), call.ids[1]);
      return garment.before ?? garment;
    }),
  'DELETE /scans/:id/items/:id': (call) =>
    void changeScan(call, ({ garments }) => {
      requireAccess(call.account);
      return { garments: garments.map((one) => (one.id === call.ids[1] ? { ...one, removed: true } : one)) };
    }),
  'POST /scans/:id/items/:id/restore': (call) =>
    changeItem(call, ({ garments }) => restored(find(garments, call.ids[1]))),
  'POST /scans/:id/people': (call) =>
    changeScan(call, ({ garments, people = [] }) => {
      const { index } = personChoiceSchema.parse(call.body);
      const person = people[index] ?? refuse('not_found');
      if (!person.read) requireAccess(call.account);
      return {
        people: people.map((one) => ({ ...one, chosen: one === person, read: one.read || one === person })),
        garments: person.read ? garments : [...garments, ...newGarments(call, index)],
      };
    }),
  'PUT /scans/:id/original': (call) =>
    changeScan(call, (scan) => {
      const { itemId } = originalAnswerSchema.parse(call.body);
      return {
        original: { ...scan.original!, itemId: itemId && find(listedIn(scan), itemId).id, inDoubt: false },
      };
    }),
  'GET /scans/:id/items/:id/similar/:id': ({ server, account, ids, query }) => {
    const scan = find(account.scans, ids[0]);
    const garment = find(listedIn(scan), ids[1]);
    const products = (garment.similar = productsLike(server, ids[2]));
    const asked = { ...scan, garments: [{ ...garment, products }] };
    return account.answer(asked, scanQuerySchema.parse(query), server).items[0];
  },
  'GET /products/:id/similar': ({ server, account, ids, query }) => {
    const garments = [{ ...server.outfit[0]!, id: '', products: productsLike(server, ids[0]) }];
    return account.answer({ status: 'done', garments }, similarQuerySchema.parse(query), server).items[0];
  },

  'PUT /scans/:id/choices': ({ account, ids, body }) => {
    const scan = find(account.scans, ids[0]);
    const [stored, sent] = [scan.choices ?? NO_CHOICES, { ...NO_CHOICES, ...newChoicesSchema.parse(body) }];
    return storeChoices(scan, sent.changedAt < stored.changedAt ? stored : sent);
  },
  'PATCH /scans/:id/choices': ({ account, ids, body }) => {
    const scan = find(account.scans, ids[0]);
    const { changedAt, items, price, ...rest } = choiceChangeSchema.parse(body);
    const at = changedAt ? Math.min(Date.parse(changedAt), Date.now()) : Date.now();
    const dates = (scan.chosenAt ??= {});
    const stands = (_: unknown, key: string) => at >= (dates[key] ?? 0) && (dates[key] = at);
    const change = {
      ...pickBy(rest, stands),
      items: pickBy(items, stands),
      ...(price !== undefined && { price }),
    };
    const latest = new Date(Math.max(0, ...Object.values(dates))).toISOString();
    return storeChoices(scan, applyChange(scan.choices ?? NO_CHOICES, { ...change, changedAt: latest }));
  },
};
