import type { Locator } from '@playwright/test';
import { expect, test } from './testing/fixtures.ts';

/** Taps one spot twice, whatever lies there by then. The page keeps the time, so a busy machine cannot stretch it. */
async function doubleTap(control: Locator, gap: number): Promise<void> {
  await control.click({ trial: true });
  await control.evaluate(async (element, pause) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const at = { clientX: x + width / 2, clientY: y + height / 2, bubbles: true, cancelable: true };
    const paused = new Promise((resolve) => setTimeout(resolve, pause));
    for (const turn of [null, paused]) {
      await turn;
      const target = document.elementFromPoint(at.clientX, at.clientY)!;
      for (const type of ['mousedown', 'mouseup', 'click']) target.dispatchEvent(new MouseEvent(type, at));
    }
  }, gap);
}

/** The app sends these by itself too, so their number says nothing about taps. */
const UNASKED = ['/entitlement/sync', '/scans/:id/choices'];
const UNASKED_CHANGES = /^{"(country|sizesOffered)"/;

const SITE_DOWN = { code: 'link_unavailable', message: '' };

for (const gap of [0, 300]) {
  test(`every control that writes acts once on two taps ${gap} ms apart`, async ({
    page,
    postSite,
    shopper,
  }) => {
    test.slow();
    const writes: string[] = [];
    page.on('request', (request) => {
      const path = new URL(request.url()).pathname.replace(/[\da-f-]{36}/g, ':id');
      const unasked = UNASKED.includes(path) || UNASKED_CHANGES.test(request.postData() ?? '');
      if (request.method() !== 'GET' && !unasked) writes.push(`${request.method()} ${path}`);
    });
    /** Writes are compared in full, so a late second one fails the next step. */
    async function twice(control: Locator | string | RegExp, ...expected: string[]) {
      const named = typeof control === 'string' || control instanceof RegExp;
      await doubleTap((named ? shopper.button(control) : control).first(), gap);
      await expect.poll(() => writes).toEqual(expected);
      writes.length = 0;
    }
    const signIn = () => twice('Continue with Apple', 'POST /demo/apple/authorize', 'POST /auth/apple');

    await page.goto(shopper.url);
    await signIn();
    await twice(page.getByRole('radio', { name: 'All', exact: true }));
    await twice(page.getByRole('switch', { name: 'Allow photo analysis' }));
    await twice('Save and continue', 'PATCH /profile');
    await twice('Start trial', 'POST /demo/store/customers/:id/purchase');

    await twice('Paste link');
    await page.getByRole('textbox', { name: 'Link' }).fill(`${postSite.url}/p/lighthouse`);
    await twice('Preview', 'POST /links/preview');
    await twice('Analyse', 'POST /scans');
    await shopper.seesResult();

    await twice(/^Save /, 'POST /favourites', 'POST /signals');
    await twice(/^Save /, 'POST /favourites', 'POST /signals');
    await twice(/^Compare/);
    await twice('Not for me', 'POST /signals');
    await twice('Undo', 'DELETE /signals/:id');
    await twice('Not for me', 'POST /signals');
    await twice('Use this one');
    await twice('Undo pick');
    await twice('Shop', 'POST /signals');
    await twice('Back');
    await twice('Close');
    await twice(/^Pattern/);
    await twice(page.getByRole('radio', { name: /^Checked/ }), 'PATCH /scans/:id/items/:id');
    await twice('Undo', 'POST /scans/:id/items/:id/undo');
    await twice(/^Skip: /);
    await twice(/^Put back: /);
    await expect(shopper.button(/^Skip: /).first()).toBeVisible();
    await twice(shopper.all('product-card').getByRole('link'), 'POST /signals');
    await twice('Back');
    await twice(/^Add (?!scan).* to a collection/);
    await twice('New collection');
    await page.getByRole('textbox', { name: 'Name' }).fill('Summer');
    await twice('Create', 'POST /collections', 'POST /collections/:id/entries');
    await twice('Done');
    await twice('Add scan to a collection');
    await twice(page.getByRole('checkbox'), 'POST /collections/:id/entries');
    await twice('Done');
    await twice('Back');

    await shopper.tab('Saved').click();
    await twice(/^Unsave /, 'DELETE /favourites/:id');
    await expect(shopper.all('product-card')).toHaveCount(1);
    await twice('Undo', 'POST /favourites', 'POST /signals');
    await expect(shopper.all('product-card')).toHaveCount(2);
    await shopper.text(/^Collections/).click();
    await twice(/^Summer/);
    await twice('Remove this look', 'DELETE /collections/:id/entries/:id');
    await twice(/^Remove: /, 'DELETE /collections/:id/entries/:id');
    await twice('Rename collection');
    await page.getByRole('textbox', { name: 'Name' }).fill('Autumn');
    await twice('Save', 'PATCH /collections/:id');
    await twice('Delete collection');
    await twice('Delete', 'DELETE /collections/:id');

    await shopper.restart(`/?share=${postSite.url}/p/beach`);
    await expect.poll(() => writes.splice(0)).toEqual(['POST /links/preview']);
    await page.route('**/scans/*', (route) => route.abort());
    await page.route('**/scans', (route) => route.fulfill({ status: 503, json: SITE_DOWN }), { times: 1 });
    await twice('Analyse', 'POST /scans');
    await twice('Retry', 'POST /scans', 'POST /scans/:id/retry');
    await twice('Cancel', 'POST /scans/:id/cancel');
    await page.unroute('**/scans/*');

    await shopper.tab('Profile').click();
    await twice(/^Style/);
    await twice(page.getByRole('radio', { name: /^Designer/ }), 'PATCH /profile');
    await twice(/^Budget/);
    await twice('Save', 'PATCH /profile');
    await twice(page.getByRole('switch', { name: 'Allow photo analysis' }), 'PATCH /profile');
    await twice(/^Hidden products/);
    await twice('Bring back', 'DELETE /dismissals');
    await twice('Clear history');
    await twice('Clear', 'DELETE /scans');
    await twice('Sign out', 'POST /auth/sign-out');
    await signIn();
    await shopper.tab('Profile').click();
    await twice('Delete account');
    await twice('Delete', 'DELETE /account');
    await expect(shopper.button('Continue with Apple')).toBeVisible();
    expect(writes).toEqual([]);
  });
}
