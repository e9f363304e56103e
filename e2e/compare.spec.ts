import { expect, test } from './testing/fixtures.ts';

/** The small shops have several matches for its first item. */
const PHOTO = 'looks/lighthouse.jpg';

test('Compare shows the piece beside each match, steps by arrow and by swipe, and does so offline', async ({
  page,
  shopper,
}) => {
  await shopper.signIn();
  await shopper.scan(PHOTO);
  const titles = await shopper.all('product-title').allInnerTexts();
  const title = page.getByRole('dialog').getByTestId('product-title');
  await shopper
    .button(/^Compare/)
    .first()
    .click();
  await expect(title).toHaveText(titles[0]);

  await shopper.all('side-by-side').hover();
  const piece = (await shopper.all('compared-piece').boundingBox())!;
  const product = (await shopper.all('compared-product').boundingBox())!;
  expect(product).toMatchObject({ y: piece.y, width: piece.width, height: piece.height });
  await expect(shopper.all('compared-product').locator('[style*=background-image]').first()).toHaveCSS(
    'background-size',
    'contain',
  );

  const arrow = await shopper.button('Next match').boundingBox();
  await shopper.button('Next match').dblclick();
  await expect(title).toHaveText(titles[2]);
  expect(await shopper.button('Next match').boundingBox()).toEqual(arrow);

  await page.mouse.move(product.x + 20, product.y + 100);
  await page.mouse.down();
  await page.mouse.move(product.x + 140, product.y + 105, { steps: 8 });
  await page.mouse.up();
  await expect(title).toHaveText(titles[1]);

  await shopper.button('Shop').click();
  await expect(page.frameLocator('iframe').getByText('This is a sample product')).toBeVisible();
  await shopper.back();
  await expect(title).toHaveText(titles[1]);

  await page.context().setOffline(true);
  await shopper.restart();
  await shopper.all('scan-row').click();
  await shopper.button(`Compare: ${titles[1]}`).click();
  await expect(shopper.all('compared-product').locator('img')).toHaveCount(3);
  await shopper.button('Use this one').click();
  await expect(shopper.all('compared-product')).toContainText('In your look');
  await shopper.button('More like this').click();
  await expect(shopper.text(/needs a connection/)).toBeVisible();
});

test('More like this keeps to the budget, and what it finds can be used in the look', async ({
  page,
  shopper,
}) => {
  await shopper.signIn('trial', { budgetMax: 100 });
  await shopper.scan(PHOTO);
  const title = page.getByRole('dialog').getByTestId('product-title');
  await shopper
    .button(/^Compare/)
    .nth(1)
    .click();
  const from = await title.innerText();
  await shopper.button('More like this').click();
  await expect(shopper.button('Back to matches')).toBeVisible();
  while (await shopper.button('Next match').isEnabled()) {
    await shopper.button('Next match').click();
    expect((await shopper.prices())[0]).toBeLessThanOrEqual(100);
  }
  const found = await title.innerText();
  await shopper.button('Use this one').click();
  await shopper.button('Back to matches').click();
  await expect(title).toHaveText(from);
  await shopper.button('Close').click();
  await expect(shopper.all('pick-row')).toContainText(found);

  const [{ id }] = (await shopper.api('GET', '/scans')).items;
  await expect
    .poll(async () => (await shopper.api('GET', `/scans/${id}`)).look.picks[0])
    .toMatchObject({ fixed: true, match: { title: found } });
});

test('a chip finds the same piece in another cut, and Undo brings back its name and its cards', async ({
  page,
  shopper,
}) => {
  await shopper.signIn();
  await shopper.scan();
  const titles = () => shopper.all('product-title').allInnerTexts();
  const row = shopper.all('item-row').first();
  const [before, name, chip] = [
    await titles(),
    await row.innerText(),
    await shopper.button(/^Sleeves/).innerText(),
  ];

  await shopper.button(/^Sleeves/).click();
  await page.getByRole('radio', { name: 'Sleeveless' }).click();
  await expect(shopper.button('Sleeves: Sleeveless')).toBeVisible();
  expect(await titles()).not.toEqual(before);

  await shopper.button('Undo').click();
  await expect.poll(titles).toEqual(before);
  await expect(row).toHaveText(name, { useInnerText: true });
  await expect(shopper.button(/^Sleeves/)).toHaveText(chip, { useInnerText: true });
});
