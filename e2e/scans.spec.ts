import { expect, test } from './testing/fixtures.ts';

test('acceptance 3: a camera photo gives items with boxes and products within 30 s', async ({
  context,
  shopper,
}) => {
  await context.grantPermissions(['camera']);
  await shopper.signIn();
  await shopper.pick('looks/beach.jpg', 'Take photo');
  await shopper.seesResult();

  const items = await shopper.all('item-section').count();
  expect(items).toBeGreaterThan(0);
  await expect(shopper.all('item-box')).toHaveCount(items);
  expect((await shopper.api('GET', '/scans')).items).toMatchObject([
    { status: 'done', sourceType: 'camera' },
  ]);
});

test('acceptance 5: a maximum of 30 shows only products up to 30, or says that there are none', async ({
  page,
  shopper,
}) => {
  await shopper.signIn('trial', { budgetMax: 100 });
  await shopper.scan('looks/lighthouse.jpg');
  await shopper.showAllProducts();
  expect(Math.max(...(await shopper.prices()))).toBeGreaterThan(30);

  const slider = page.getByRole('slider', { name: 'Maximum price' });
  async function slideTo(max: number) {
    const answered = page.waitForResponse((response) => response.url().includes(`max=${max}&`));
    while (Number(await slider.getAttribute('aria-valuenow')) > max) await slider.press('ArrowLeft');
    return (await answered).json();
  }

  const { items } = await slideTo(30);
  for (const [index, { matches, nearestPrice }] of items.entries()) {
    if (index > 0) await shopper.all('item-row').nth(index).click();
    await shopper.showAllProducts();
    await expect(shopper.all('product-card')).toHaveCount(matches.length);
    for (const price of await shopper.prices()) expect(price).toBeLessThanOrEqual(30);
    if (nearestPrice)
      await expect(shopper.all('item-section').nth(index)).toContainText('No matches in budget');
  }

  // Every item may have had a match at 30. At 5, one has none.
  const pricedOut = (await slideTo(5)).items.findIndex(({ nearestPrice }) => nearestPrice);
  expect(pricedOut).toBeGreaterThanOrEqual(0);
  await expect(shopper.all('item-section').nth(pricedOut)).toContainText('No matches in budget');
  if (pricedOut !== items.length - 1) await shopper.all('item-row').nth(pricedOut).click();
  await shopper.button(/^Widen budget/).click();
  await shopper.seesResult();
  expect(await shopper.api('GET', '/profile')).toMatchObject({ budgetMax: 100 });
});

test('acceptance 10: a denied photo library shows an explanation and Open Settings', async ({
  page,
  shopper,
}) => {
  await shopper.signIn();
  await page.goto(`${shopper.url}/?deny=photos`);
  await shopper.button('Upload photo').click();
  await expect(shopper.text('Photo access is off')).toBeVisible();
  await expect(shopper.button('Open Settings')).toBeVisible();
});

test('a camera that the browser denies shows an explanation and Open Settings', async ({
  context,
  shopper,
}) => {
  // Granting one permission denies all the others.
  await context.grantPermissions(['geolocation']);
  await shopper.signIn();
  await shopper.button('Take photo').click();
  await expect(shopper.text('Camera access is off')).toBeVisible();
  await expect(shopper.button('Open Settings')).toBeVisible();
});

test('a photo that lies on its side is sent upright', async ({ shopper }) => {
  await shopper.signIn();
  await shopper.scan('formats/orientation-6.jpg');
  const [{ photo }] = (await shopper.api('GET', '/scans')).items;
  expect(photo.height).toBeGreaterThan(photo.width);
});

test('a picture without clothes says so, and a file that is no picture is refused', async ({ shopper }) => {
  await shopper.signIn();
  await shopper.pick('no-outfit/fox.jpg');
  await expect(shopper.text('No outfit found').first()).toBeVisible({ timeout: 30_000 });
  await shopper.back();
  await shopper.pick('README.md');
  await expect(shopper.text("This file isn't a photo we can read")).toBeVisible();
});
