// The fake server's routes that read and change a finished scan.
import pickBy from 'lodash/pickBy';
import { choiceChangeSchema, choicesSchema, type Choices } from '../../../core/api/look';
import { correctionSchema, personChoiceSchema, targetSchema } from '../../../core/api/pointing';
import { scanQuerySchema } from '../../../core/api/scans';
import { applyChange, NO_CHOICES } from '../../../core/choices';
import { describePiece } from '../../../core/colours';
import { hasAccess } from '../../../core/entitlement';
import { nameOfLook } from '../../../core/look';
import { newId } from '../api/newId';
import { listedIn, type FakeScan } from './FakeAccount';
import { find, refuse, type Call, type Routes } from './fakeCall';

const read = ({ server, account, ids, query }: Call) =>
  account.answer(find(account.scans, ids[0]), scanQuerySchema.parse(query), server.rates);

/** Lets `change` alter a scan, and answers with the scan as it then reads. */
function changeItems(call: Call, change: (scan: FakeScan) => void) {
  const scan = find(call.account.scans, call.ids[0]);
  if (!hasAccess(call.account.entitlement.status)) refuse('subscription_required');
  change(scan);
  const listed = listedIn(scan);
  call.server.changeScan(scan, { itemCount: listed.length, name: nameOfLook(listed) });
  return read(call);
}

type Stored = FakeScan['garments'][number];

function changeItem(call: Call, change: (garment: Stored) => Stored, id = call.ids[1]) {
  const { items, ...scan } = changeItems(call, (stored) => {
    const garment = find(stored.garments, id);
    stored.garments = stored.garments.with(stored.garments.indexOf(garment), change(garment));
  });
  const item = items.find((listed) => listed.id === id);
  return { ...item, scan: { ...scan, look: undefined, itemIds: items.map((listed) => listed.id) } };
}

/** Pointing finds the server's `outfit`, as a scan does. */
const newGarments = ({ server }: Call, { people }: FakeScan) =>
  server.outfit.map((garment) => ({
    ...garment,
    id: newId(),
    person: people?.findIndex(({ chosen }) => chosen),
  }));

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
  'POST /scans/:id/items': (call) => {
    targetSchema.parse(call.body);
    const scan = find(call.account.scans, call.ids[0]);
    const found = newGarments(call, scan)[0] ?? refuse('nothing_there');
    scan.garments = [...scan.garments, { ...found, removed: true }];
    return changeItem(call, () => found, found.id);
  },
  'PATCH /scans/:id/items/:id': (call) =>
    changeItem(call, (before) => {
      const { colour = before.colour, kind = 'shirt', box: _, ...cut } = correctionSchema.parse(call.body);
      const { products } = call.server.outfit[0]!;
      const description = describePiece(colour, kind);
      return { ...before, colour, cut: { ...before.cut, ...cut }, description, products, before };
    }),
  'POST /scans/:id/items/:id/undo': (call) => changeItem(call, (garment) => garment.before ?? garment),
  'DELETE /scans/:id/items/:id': (call) =>
    void changeItem(call, (garment) => ({ ...garment, removed: true })),
  'POST /scans/:id/items/:id/restore': (call) =>
    changeItem(call, (garment) => ({ ...garment, removed: false })),
  'POST /scans/:id/people': (call) =>
    changeItems(call, (scan) => {
      const person = scan.people![personChoiceSchema.parse(call.body).index]!;
      for (const other of scan.people!) other.chosen = other === person;
      if (!person.read) scan.garments = [...scan.garments, ...newGarments(call, scan)];
      person.read = true;
    }),
  'PUT /scans/:id/original': (call) =>
    changeItems(call, ({ original }) =>
      Object.assign(original!, { itemId: call.body.itemId, inDoubt: false }),
    ),
  // It finds the first garment of the server's `outfit`.
  'GET /scans/:id/items/:id/similar/:id': ({ server, account, ids, query }) => {
    const scan = find(account.scans, ids[0]);
    const garment = find(scan.garments, ids[1]);
    const products = server.outfit[0]!.products.filter(({ id }) => id !== ids[2]);
    garment.similar = products;
    const asked = { ...scan, garments: [{ ...garment, products }] };
    return account.answer(asked, scanQuerySchema.parse(query), server.rates).items[0];
  },

  'PUT /scans/:id/choices': ({ account, ids, body }) =>
    storeChoices(find(account.scans, ids[0]), choicesSchema.parse(body)),
  'PATCH /scans/:id/choices': ({ account, ids, body }) => {
    const scan = find(account.scans, ids[0]);
    const { changedAt, items, price, ...rest } = choiceChangeSchema.parse(body);
    const at = Math.min(Date.parse(changedAt!), Date.now());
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
