import { expect, test } from './testing/fixtures.ts';

const sharing = (text: string) => `/?share=${encodeURIComponent(text)}`;

test('acceptance 4: a shared post shows its preview, and Analyse completes the scan', async ({
  page,
  postSite,
  shopper,
}) => {
  await shopper.signIn();
  await page.goto(shopper.url + sharing(`Love this!\n${postSite.url}/p/beach).`));
  await expect(page.getByRole('img', { name: 'Preview of the shared post' }).first()).toBeVisible();
  await shopper.button('Analyse').click();
  await shopper.seesResult();
  expect((await shopper.api('GET', '/scans')).items).toMatchObject([
    { status: 'done', sourceType: 'share_url', sourceUrl: `${postSite.url}/p/beach` },
  ]);

  await page.reload();
  await expect(shopper.all('scan-row')).toHaveCount(1);
  await expect(shopper.button('Analyse')).toBeHidden();
});

test('a post without a picture offers a photo instead, and costs no scan', async ({
  page,
  postSite,
  shopper,
}) => {
  await shopper.signIn();
  await page.goto(shopper.url + sharing(`${postSite.url}/p/private`));
  await expect(shopper.text("Couldn't read this post, try a photo instead.")).toBeVisible();
  await expect(shopper.button('Pick a photo')).toBeVisible();
  expect((await shopper.api('GET', '/scans')).items).toEqual([]);
});

test('a pasted link is previewed and scanned', async ({ page, postSite, shopper }) => {
  await shopper.signIn();
  await shopper.button('Paste link').click();
  await page.getByRole('textbox', { name: 'Link' }).fill(`${postSite.url}/p/beach`);
  await shopper.button('Preview').click();
  await shopper.button('Analyse').click();
  await shopper.seesResult();
});

test('a share received offline waits through a restart and starts with the connection', async ({
  context,
  postSite,
  shopper,
}) => {
  await shopper.signIn();
  await context.setOffline(true);
  await shopper.restart(sharing(`${postSite.url}/p/beach`));
  await expect(shopper.all('pending-share')).toHaveCount(1);
  await shopper.restart();
  await expect(shopper.all('pending-share')).toHaveCount(1);

  await context.setOffline(false);
  await expect(shopper.all('scan-row')).toContainText(/\d items?/, { timeout: 30_000 });
  expect((await shopper.api('GET', '/scans')).items).toMatchObject([{ status: 'done' }]);
});
