import type { Match } from '../core/api/products.ts';
import { expect, test } from './testing/fixtures.ts';

const SIGNALS_NEEDED = 10;

test('taps and hearts move that kind of product up in a later scan', async ({ shopper }) => {
  const titles = () => shopper.all('product-title').allInnerTexts();
  async function latestMatches(): Promise<Match[]> {
    const [{ id }] = (await shopper.api('GET', '/scans')).items;
    return (await shopper.api('GET', `/scans/${id}`)).items[0].matches;
  }
  await shopper.signIn('trial', { style: 'fair_quality', budgetMax: 300 });
  await shopper.scan('looks/vt10_look.jpg');
  await shopper.showAllProducts();
  const [before, matches] = [await titles(), await latestMatches()];
  const place = matches.findIndex(({ tier }) => tier !== matches[0].tier);
  expect(place).toBeGreaterThan(0);

  const card = shopper.all('product-card').nth(place);
  await card.getByRole('button', { name: /^Save / }).click();
  for (let signals = 1; signals < SIGNALS_NEEDED; signals++) {
    await card.getByRole('link').click();
    await shopper.button(/^(Back|Close)$/).click();
  }
  await expect
    .poll(async () => (await latestMatches()).find(({ id }) => id === matches[place].id)?.preference)
    .toBe(1);

  await shopper.back();
  await shopper.scan('looks/vt10_look.jpg');
  await shopper.showAllProducts();
  expect((await titles()).indexOf(before[place])).toBeLessThan(before.indexOf(before[place]));
});

test('Not for me hides a product on the phone and the server, and Undo brings it back', async ({
  shopper,
}) => {
  await shopper.signIn();
  await shopper.scan('looks/lighthouse.jpg');
  const [{ id }] = (await shopper.api('GET', '/scans')).items;
  const bestOnServer = async () => (await shopper.api('GET', `/scans/${id}`)).items[0].matches[0].id;
  const best = await bestOnServer();
  const title = shopper.all('product-title').first();
  const shown = await title.innerText();
  await shopper.button(`Compare: ${shown}`).click();
  await shopper.button('Not for me').click();
  await expect(title).not.toHaveText(shown);
  await expect.poll(bestOnServer).not.toBe(best);

  await shopper.button('Undo').click();
  await expect(title).toHaveText(shown);
  await expect.poll(bestOnServer).toBe(best);
  await shopper.button('Close').click();
  await expect(title).toHaveText(shown);
});
