import type { Locator } from '@playwright/test';
import { expect, test } from './testing/fixtures.ts';

const widthOfPicture = (holder: Locator) =>
  holder
    .locator('img')
    .first()
    .evaluate((image: HTMLImageElement) => image.naturalWidth);

test('acceptance 6: a heart saves a product to Favourites, and a second tap unsaves it', async ({
  shopper,
}) => {
  const favourites = async () => (await shopper.api('GET', '/favourites')).items;
  await shopper.signIn();
  await shopper.scan();
  const title = await shopper.all('product-title').first().innerText();
  await shopper.button(`Save ${title}`).first().click();
  await shopper.back();
  await shopper.tab('Saved').click();
  await expect(shopper.all('product-title')).toHaveText([title]);
  await expect.poll(favourites).toMatchObject([{ snapshot: { title } }]);

  await shopper.button(`Unsave ${title}`).click();
  await expect(shopper.text('Tap the heart to save a find')).toBeVisible();
  await expect.poll(favourites).toEqual([]);
});

test('acceptance 7: "Summer" holds two products, and a second "Summer" is rejected', async ({
  page,
  shopper,
}) => {
  async function createSummer() {
    await shopper.button('New collection').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Summer');
    await shopper.button('Create').click();
  }
  await shopper.signIn();
  await shopper.scan('looks/lighthouse.jpg');
  const [first, second] = await shopper.all('product-title').allInnerTexts();
  const collect = (index: number) =>
    shopper
      .all('product-card')
      .nth(index)
      .getByRole('button', { name: /to a collection$/ })
      .click();
  await collect(0);
  await createSummer();
  await shopper.button('Done').click();
  await collect(1);
  await page.getByRole('checkbox', { name: /^Summer/ }).click();
  await shopper.button('Done').click();

  await shopper.back();
  await shopper.tab('Saved').click();
  await shopper.text(/^Collections/).click();
  await shopper.all('collection-row').click();
  await expect(shopper.all('product-title')).toHaveText([second, first]);

  await shopper.back();
  await createSummer();
  await expect(shopper.text('You already have a collection with this name')).toBeVisible();
  await expect
    .poll(async () => (await shopper.api('GET', '/collections')).items)
    .toMatchObject([{ name: 'Summer', entryCount: 2 }]);
});

test('acceptance 8: offline, saved items show and a scan is blocked', async ({ context, page, shopper }) => {
  await shopper.signIn();
  await shopper.scan();
  const title = await shopper.all('product-title').first().innerText();
  await shopper.button(`Save ${title}`).first().click();
  const keptPictures = async () =>
    (await (await caches.open('outfit-files')).keys()).map(({ url }) => url).join();
  const favourites = async () => (await shopper.api('GET', '/favourites')).items;
  await expect.poll(favourites).toHaveLength(1);
  const [{ productMatchId }] = await favourites();
  await expect.poll(() => page.evaluate(keptPictures)).toContain(productMatchId);

  await context.setOffline(true);
  await shopper.restart();
  await shopper.tab('Saved').click();
  await expect(shopper.all('product-title')).toHaveText([title]);
  await expect.poll(() => widthOfPicture(shopper.all('product-card'))).toBeGreaterThan(0);

  await shopper.tab('Home').click();
  await shopper.button('Take photo').click();
  await expect(page.getByRole('dialog').filter({ hasText: "You're offline" })).toBeVisible();
});

test('a past scan opens offline after a restart, and a heart tapped there syncs later', async ({
  context,
  shopper,
}) => {
  await shopper.signIn();
  await shopper.scan();
  const titles = await shopper.all('product-title').allInnerTexts();

  await context.setOffline(true);
  await shopper.restart();
  await expect.poll(() => widthOfPicture(shopper.all('scan-row'))).toBeGreaterThan(0);
  await shopper.all('scan-row').click();
  await expect(shopper.all('product-title')).toHaveText(titles);
  await shopper.button(`Save ${titles[0]}`).first().click();

  await shopper.restart();
  await expect(shopper.button('Take photo')).toBeVisible();
  await context.setOffline(false);
  await expect
    .poll(async () => (await shopper.api('GET', '/favourites')).items)
    .toMatchObject([{ snapshot: { title: titles[0] } }]);
});
