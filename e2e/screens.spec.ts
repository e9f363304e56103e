import { expect, test } from './testing/fixtures.ts';

test('in both modes the first prices show without scrolling, and a low bar keeps the filters in reach', async ({
  shopper,
  page,
}) => {
  await shopper.signIn();
  await shopper.scan('looks/lighthouse.jpg');
  for (const mode of ['Whole look', 'Each piece']) {
    await page.setViewportSize({ width: 390, height: 844 });
    await shopper.button(mode).click();
    await expect(shopper.button(mode)).toHaveAttribute('aria-pressed', 'true');
    for (const card of [0, 1])
      await expect(shopper.all('product-price').nth(card)).toBeInViewport({ ratio: 1 });
    await page.setViewportSize({ width: 320, height: 568 });
    expect((await shopper.all('filter-bar').boundingBox())!.height).toBeLessThanOrEqual(568 / 4);
  }

  await shopper.button('Missed something?').scrollIntoViewIfNeeded();
  await expect(page.getByRole('slider')).toBeInViewport({ ratio: 1 });
  await expect(shopper.button(/^Style/)).toBeInViewport({ ratio: 1 });
});

test('a number on the photo opens its item and brings it into view', async ({ shopper }) => {
  await shopper.signIn();
  await shopper.scan();
  await shopper.all('item-box').last().click();
  await expect(shopper.all('item-row').last()).toHaveAttribute('aria-expanded', 'true');
  await expect(shopper.all('item-row').last()).toBeInViewport({ ratio: 1 });

  await shopper.all('item-row').first().click();
  await expect(shopper.all('item-box').first()).toHaveAttribute('aria-expanded', 'true');
  await expect(shopper.all('product-price').first()).toBeInViewport();
});

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  test(`Analysing ${reducedMotion === 'reduce' ? 'stands still under reduced motion' : 'moves'}`, async ({
    shopper,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await shopper.signIn();
    await page.route('**/scans', () => {});
    await shopper.pick('looks/beach.jpg');
    const line = page.getByRole('progressbar', { name: 'Analysing' });
    const places = new Set<string>();
    for (let look = 0; look < 4; look++) {
      await page.waitForTimeout(250);
      places.add(await line.evaluate((element) => element.style.transform));
    }
    expect(places.size > 1).toBe(reducedMotion !== 'reduce');
  });
}

test('in a desktop window the app is framed and marked as a demo, and its slider follows the mouse', async ({
  shopper,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await shopper.signIn();
  await expect(page.getByText('Demo', { exact: true })).toBeInViewport();
  expect((await page.locator('#root').boundingBox())?.width).toBe(390);

  await shopper.scan();
  const slider = page.getByRole('slider');
  await slider.click({ position: { x: 2, y: 22 } });
  await expect(slider).toHaveAttribute('aria-valuetext', '$5');
  await slider.hover({ position: { x: 10, y: 22 } });
  await page.mouse.down();
  await slider.hover();
  await expect(slider).toHaveAttribute('aria-valuetext', /^\$[4-7]\d$/);
  await page.mouse.up();
});

test('a tap beside a sheet closes it', async ({ shopper, page }) => {
  await shopper.signIn();
  await shopper.tab('Profile').click();
  await shopper.button(/^Style/).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.mouse.click(200, 100);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a real shop, which may refuse frames, opens in a new tab', async ({ shopper, page, postSite }) => {
  const productUrl = `${postSite.url}/p/beach`;
  await shopper.signIn();
  await page.route(/\/scans\/[\w-]+(\?|$)/, async (route) => {
    const reply = await (await route.fetch()).text();
    const json = JSON.parse(reply, (key, value) => (key === 'productUrl' ? productUrl : value));
    await route.fulfill({ json });
  });
  await shopper.scan();
  await page.getByRole('link').first().click();
  const [tab] = await Promise.all([
    page.context().waitForEvent('page'),
    shopper.button('Open the shop').click(),
  ]);
  await expect(tab).toHaveURL(productUrl);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
