import { expect, test } from './testing/fixtures.ts';

const amountsOf = (texts: string[]): number[] => texts.map((text) => Number(text.replace(/[^\d.]/g, '')));

test('a product page at $890 gives cheaper lookalikes of that one piece, each with its saving', async ({
  page,
  postSite,
  shopper,
}) => {
  const url = `${postSite.url}/shop/sweater`;
  await shopper.signIn('trial', { preferredCategories: ['bottom'] });
  await shopper.button('Paste link').click();
  await page.getByRole('textbox', { name: 'Link' }).fill(url);
  await shopper.button('Preview').click();
  await shopper.button('Analyse').click();
  await shopper.seesResult();

  await expect(shopper.all('original')).toContainText(/\$890\.00.*Maison Lune · Ribbed Knit Sweater/);
  await expect(shopper.all('item-row').first()).toContainText(/Top/);
  await expect(shopper.all('product-saving').first()).toContainText(/^Save /);
  await expect(shopper.all('product-price').first()).toBeInViewport({ ratio: 1 });
  const [prices, savings] = [
    await shopper.prices(),
    amountsOf(await shopper.all('product-saving').allTextContents()),
  ];
  expect(savings.map((saving, index) => Math.round(100 * (saving + prices[index]!)))).toEqual(
    prices.map(() => 89000),
  );

  await expect(shopper.all('best-saving')).toBeInViewport({ ratio: 1 });
  await expect(shopper.all('look-strip')).not.toBeInViewport();
  await expect(shopper.text('Also in this photo')).toBeVisible();
  await shopper.all('item-row').nth(1).click();
  await expect(shopper.all('product-price').first()).toBeVisible();
  await expect(shopper.all('product-saving')).toHaveCount(0);

  await shopper.restart();
  await shopper.all('scan-row').click();
  await expect(shopper.all('product-saving').first()).toBeVisible();
  const opened = page.waitForEvent('popup');
  await shopper.all('original').click();
  await shopper.button('Open in your browser').first().click();
  await expect(await opened).toHaveURL(url);
});

test('a page that does not say what it sells claims no saving until the shopper names the piece', async ({
  page,
  postSite,
  shopper,
}) => {
  await shopper.signIn();
  await shopper.button('Paste link').click();
  await page.getByRole('textbox', { name: 'Link' }).fill(`${postSite.url}/shop/edit`);
  await shopper.button('Preview').click();
  await shopper.button('Analyse').click();
  await shopper.seesResult();
  await expect(shopper.all('product-saving')).toHaveCount(0);

  await shopper
    .all('which-piece')
    .getByRole('button', { name: /trousers/ })
    .click();
  await expect(shopper.all('product-saving').first()).toBeVisible();
  await expect(shopper.all('item-row').first()).toContainText('trousers');
  await expect(shopper.all('which-piece')).toBeHidden();
});
