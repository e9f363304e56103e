import moment from 'moment';
import { expect, test } from './testing/fixtures.ts';

test('acceptance 1: a fresh sign-in and onboarding lead to the paywall', async ({ page, shopper }) => {
  await page.goto(shopper.url);
  await shopper.button('Continue with Apple').click();
  await page.getByRole('radio', { name: 'Women', exact: true }).click();
  await page.getByRole('radio', { name: /^Bargain/ }).click();
  await page.getByRole('textbox', { name: 'Maximum' }).fill('80');
  await page.getByRole('switch', { name: 'Allow photo analysis' }).click();
  await shopper.button('Save and continue').click();

  await expect(page.getByRole('radio', { name: /^Weekly/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Yearly/ })).toBeVisible();
  await expect(shopper.text('7-day free trial').first()).toBeVisible();
  await expect(shopper.button('Close')).toBeHidden();
});

test('acceptance 2: Start trial opens Home, and Profile shows the end seven days out', async ({
  shopper,
}) => {
  await shopper.signIn('none');
  await shopper.button('Start trial').click();
  await expect(shopper.button('Take photo')).toBeVisible();
  expect(await shopper.api('GET', '/entitlement')).toMatchObject({ status: 'trial' });

  await shopper.tab('Profile').click();
  await expect(shopper.all('subscription')).toContainText('Free trial');
  await expect(shopper.all('subscription')).toContainText(
    moment()
      .add(7 * 24, 'hours')
      .format('D MMM YYYY'),
  );
});

test('acceptance 9: an expired subscription opens the paywall and keeps Favourites', async ({
  page,
  shopper,
}) => {
  await shopper.signIn();
  await shopper.scan();
  const title = await shopper.all('product-title').first().innerText();
  await shopper.button(`Save ${title}`).first().click();
  await expect.poll(async () => (await shopper.api('GET', '/favourites')).items).toHaveLength(1);

  await shopper.setStatus('expired');
  await page.reload();
  await shopper.tab('Profile').click();
  await expect(shopper.all('subscription')).toContainText(/expired/i);
  await shopper.tab('Home').click();
  await shopper.button('Upload photo').click();
  await expect(shopper.button('Subscribe')).toBeVisible();

  await shopper.button('View saved items').click();
  await expect(shopper.all('product-title')).toHaveText([title]);
});

test('a subscription that ends unnoticed meets a 402, and the photo starts after subscribing', async ({
  shopper,
}) => {
  await shopper.signIn();
  await shopper.page.waitForLoadState('networkidle');
  await shopper.setStatus('expired');
  await shopper.pick('looks/beach.jpg');
  await shopper.button('Subscribe').click();
  await shopper.all('scan-row').click();
  await shopper.seesResult();
});

test('Clear history keeps what was saved, and Delete account leaves nothing in the browser', async ({
  page,
  shopper,
}) => {
  await shopper.signIn();
  await shopper.scan();
  await shopper
    .button(/^Save /)
    .first()
    .click();
  await shopper.back();

  await shopper.tab('Profile').click();
  await shopper.button(/^Clear history/).click();
  await shopper.button('Clear').click();
  await shopper.tab('Home').click();
  await expect(shopper.text('Share a post or snap an outfit to start')).toBeVisible();
  await shopper.tab('Saved').click();
  await expect(shopper.all('product-card')).toHaveCount(1);

  await shopper.tab('Profile').click();
  await shopper.button(/^Delete account/).click();
  await shopper.button('Delete').click();
  await expect(shopper.button('Continue with Apple')).toBeVisible();
  const leftOver = async () => [
    ...Object.keys(localStorage),
    ...(await (await caches.open('outfit-files')).keys()).map(({ url }) => url),
  ];
  await expect.poll(() => page.evaluate(leftOver)).toEqual([]);
});

test('a notice leaves an open sheet free', async ({ page, shopper }) => {
  await shopper.signIn();
  await shopper.tab('Profile').click();
  await shopper.button('Restore purchases').click();
  await shopper.button(/^Budget/).click();
  await expect(async () => {
    const notice = (await shopper.text('Your subscription is restored').boundingBox())!;
    expect(notice.y + notice.height).toBeLessThan((await page.getByRole('dialog').boundingBox())!.y);
  }).toPass();
});
