import { centreOf, overlapOf } from '../core/boxes.ts';
import { twoFriends } from '../server/testing/joinedPhoto.ts';
import { Fingers } from './testing/Fingers.ts';
import { expect, test } from './testing/fixtures.ts';

test.use({ hasTouch: true });
const FOR_MODELS = { timeout: 30_000 };

async function scanned(shopper, photo = 'looks/beach.jpg') {
  await shopper.signIn();
  await shopper.scan(photo);
  const [{ id }] = (await shopper.api('GET', '/scans')).items;
  const read = () => shopper.api('GET', `/scans/${id}`);
  const scan = await read();
  return { scan, read, trousers: scan.items.find(({ category }) => category === 'bottom') };
}

async function edit(shopper, { description }) {
  const pencil = shopper.button(`Edit ${description}`);
  if (!(await pencil.isVisible())) await shopper.all('item-row').filter({ hasText: description }).tap();
  await pencil.tap();
}

async function remove(shopper, item) {
  await edit(shopper, item);
  await shopper.button('Remove item').tap();
  await expect(shopper.all('item-row').filter({ hasText: item.description })).toHaveCount(0);
}

const chosen = (page, name) => page.getByRole('heading', { name, exact: true });

const corners = ({ x, y, w, h }) => [
  { x: x + w, y: y + h },
  { x, y },
];

test('a double tap on a missed piece makes one item, which opens and outlives a restart', async ({
  shopper,
  page,
}) => {
  const { scan, read, trousers } = await scanned(shopper);
  await remove(shopper, trousers);
  await shopper.button('Missed something?').tap();
  const fingers = new Fingers(page);
  await fingers.tap({ x: 0.03, y: 0.03 });
  await expect(page.getByText(/^Nothing worn was found there/)).toBeVisible(FOR_MODELS);

  await fingers.tap(trousers.anchor);
  await fingers.tap(trousers.anchor);
  await shopper.button(/Shop this/).tap(FOR_MODELS);
  const row = shopper.all('item-row').filter({ hasText: trousers.description });
  await expect(row).toHaveAttribute('aria-expanded', 'true');
  await expect(row).toBeInViewport();
  expect((await read()).itemCount).toBe(scan.itemCount);

  await page.context().setOffline(true);
  await shopper.restart();
  await shopper.all('scan-row').first().tap();
  await shopper.button('Open the whole photo').tap({ position: { x: 10, y: 10 } });
  await fingers.tap({ x: trousers.anchor.x, y: trousers.anchor.y + 0.1 });
  await expect(chosen(page, trousers.description)).toBeVisible();
  await fingers.tap({ x: 0.03, y: 0.03 });
  await expect(page.getByText(/You're offline|Couldn't reach the server/).last()).toBeVisible();
});

test('two fingers zoom and move the photo, and one drags a box on it', async ({ shopper, page }) => {
  const { read, trousers } = await scanned(shopper);
  await remove(shopper, trousers);
  await shopper.button('Missed something?').tap();
  const fingers = new Fingers(page);
  const whole = await fingers.photo();
  const { x, y } = centreOf(trousers.box);
  await fingers.stroke(
    [
      { x: x - 0.15, y },
      { x: x - 0.27, y },
    ],
    [
      { x: x + 0.15, y },
      { x: x + 0.27, y },
    ],
  );
  const closer = await fingers.photo();
  expect(closer.width / whole.width).toBeGreaterThan(1.2);
  await fingers.stroke(
    [
      { x: x - 0.1, y },
      { x: x - 0.05, y },
    ],
    [
      { x: x + 0.1, y },
      { x: x + 0.15, y },
    ],
  );
  expect((await fingers.photo()).x).toBeGreaterThan(closer.x + 10);
  await expect(shopper.all('strong-box')).toHaveCount(0);

  await fingers.stroke(corners(trousers.box));
  await expect(shopper.button(/Shop this/)).toBeVisible(FOR_MODELS);
  const made = (await read()).items.find(({ category }) => category === 'bottom');
  expect(overlapOf(made.box, trousers.box)).toBeGreaterThan(0.9);
  await shopper.button('Zoom out').tap();
  expect(await fingers.photo()).toEqual(whole);
});

test('an item takes another colour, kind and box, and a failure loses no choice', async ({
  shopper,
  page,
}) => {
  const { read, trousers } = await scanned(shopper);
  await edit(shopper, trousers);
  await page.getByRole('radio', { name: 'Green' }).tap();
  await shopper.button('Skirt').tap();
  await page.route('**/items/*', (route) => route.abort(), { times: 1 });
  await shopper.button('Find lookalikes').tap();
  await expect(page.getByRole('alert')).toContainText("Couldn't reach the server");
  await page.waitForTimeout(500);
  await shopper.button('Find lookalikes').tap();
  await shopper.button('Edit Green skirt').tap(FOR_MODELS);

  await shopper.button('Box it anew').tap();
  await expect(shopper.text('Drag a new box around it')).toBeVisible();
  const box = { ...trousers.box, h: trousers.box.h / 2 };
  await new Fingers(page).stroke(corners(box));
  await expect(chosen(page, 'Green skirt')).toBeVisible(FOR_MODELS);
  const boxNow = async () => (await read()).items.find(({ id }) => id === trousers.id).box;
  expect(overlapOf(await boxNow(), box)).toBeGreaterThan(0.9);
  await shopper.button('Undo').tap();
  await expect.poll(boxNow).toEqual(trousers.box);
});

for (const way of ['a tap', 'the list']) {
  test(`the result names the other person, and ${way} reads their outfit`, async ({ shopper, page }) => {
    const { scan, read } = await scanned(shopper, await twoFriends());
    await shopper.button('1 more person in this photo').tap();
    await expect(shopper.all('person-box')).toHaveCount(1);
    if (way === 'a tap') await new Fingers(page).tap(centreOf(scan.people[1].box));
    else await shopper.button(/^Read the outfit of the person/).tap();
    await expect.poll(async () => (await read()).people[1].chosen, FOR_MODELS).toBe(true);
    await expect(page.getByRole('progressbar', { name: 'Looking' })).toHaveCount(0);

    const theirs = await read();
    expect(theirs.items.filter(({ id }) => scan.items.some((first) => first.id === id))).toEqual([]);
    await shopper.back();
    await expect(shopper.all('item-row')).toHaveCount(theirs.itemCount);

    await shopper.button('1 more person in this photo').tap();
    await shopper.button(/^Go back to the outfit/).tap();
    await expect.poll(async () => (await read()).name).toBe(scan.name);
    await shopper.back();
    await expect(shopper.all('item-row')).toHaveCount(scan.itemCount);
  });
}
