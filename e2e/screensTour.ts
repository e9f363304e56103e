import { expect, type Route } from '@playwright/test';
import { twoFriends } from '../server/testing/joinedPhoto.ts';
import type { Shopper } from './testing/Shopper.ts';

/** Called on each screen or state, once it has appeared. */
export type See = (name: string) => Promise<void>;
type Tour = (shopper: Shopper, see: See, postSite: string) => Promise<void>;

const refuse =
  (status: number, code: string, more = {}) =>
  (route: Route) =>
    route.fulfill({ status, json: { code, message: code, ...more } });
const isScan = ({ pathname }: URL) => /^\/scans\/[\w-]+$/.test(pathname);

/** Clicks a button, waits for `text`, and looks. */
const stepper =
  (shopper: Shopper, see: See) => async (button: string | RegExp, text: string | RegExp, name: string) => {
    await shopper.button(button).first().click();
    await expect(shopper.text(text).first()).toBeVisible({ timeout: 30_000 });
    await see(name);
  };

/** Between them, these reach every screen, sheet and dialog of the app. */
export const TOURS: Record<string, Tour> = {
  async 'first run'(shopper, see) {
    const { page } = shopper;
    const step = stepper(shopper, see);
    await page.goto(shopper.url);
    await expect(shopper.button('Continue with Apple')).toBeVisible();
    await see('welcome');
    await page.route('**/auth/apple', refuse(503, 'unavailable'), { times: 1 });
    await step('Continue with Apple', 'Try again', 'welcome, failed');
    await step('Try again', 'How do you shop?', 'onboarding');
    await step(/^Currency/, 'Search currencies', 'currency sheet');
    await shopper.button('Close').click();
    await step('Save and continue', 'Choose a department above', 'onboarding, no department');
    await page.getByRole('radio', { name: 'Women', exact: true }).click();
    await page.getByLabel('Minimum').fill('900');
    await step('Save and continue', 'Check your budget above', 'onboarding, wrong budget');
    await page.getByLabel('Minimum').fill('0');
    await step('Shoes', 'Shoes', 'onboarding, lower half');
    await step('Save and continue', 'Start trial', 'paywall');
    await step('Start trial', 'Share a post or snap an outfit to start', 'home, empty');
    await step('Upload photo', 'Allow photo analysis?', 'consent');
    await shopper.button('Allow').click();
    await shopper.restart('/?deny=photos');
    await step('Upload photo', 'Open Settings', 'permission denied');
    await shopper.button('Not now').click();
    await shopper.tab('Saved').click();
    await see('favourites, empty');
    await step('Collections', 'Create your first collection', 'collections, empty');
  },

  async scanning(shopper, see) {
    const { page } = shopper;
    const step = stepper(shopper, see);
    await shopper.signIn();
    // A real scan is over too soon to look at, so its replies are made to say that it goes on.
    let status = 'analysing';
    await page.route(isScan, async (route) => {
      const json = await (await route.fetch()).json();
      if (json.status === 'done') await page.waitForTimeout(300);
      await route.fulfill({ json: { ...json, status, errorCode: status === 'failed' ? 'timeout' : null } });
    });
    await shopper.pick('looks/boardwalk.jpg');
    await expect(shopper.text(/items? found/)).toBeVisible({ timeout: 30_000 });
    await expect(page.getByTestId('found-box').first().locator('..')).toHaveCSS('opacity', '1');
    await see('analysing');
    status = 'failed';
    await expect(shopper.button('Retry')).toBeVisible();
    await see('scan failed');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await shopper.back();

    await shopper.pick('no-outfit/fox.jpg');
    await expect(shopper.button('Try another photo')).toBeVisible({ timeout: 30_000 });
    await see('no outfit');
    await shopper.back();
    await page.route('**/scans', refuse(429, 'daily_limit', { resetAt: new Date().toISOString() }), {
      times: 1,
    });
    await shopper.pick('looks/beach.jpg');
    await expect(shopper.text('Daily limit reached')).toBeVisible();
    await see('daily limit');
    await step('Back', 'Recent scans', 'home');
    await page.context().setOffline(true);
    await step('Take photo', "You're offline", 'offline');
  },

  async shopping(shopper, see) {
    const { page } = shopper;
    const step = stepper(shopper, see);
    await shopper.signIn();
    await shopper.scan('looks/beach.jpg');
    await see('result');
    await step(/^Style/, 'Style for this scan', 'style sheet');
    await shopper.button('Close').click();
    await shopper
      .button(/^Save /)
      .first()
      .click();
    await step(/^Add (?!scan).* to a collection/, 'New collection', 'collect sheet, empty');
    await shopper.button('New collection').click();
    await step('Create', 'Enter a name', 'collection form, error');
    await page.getByLabel('Name').fill('Long weekend by the sea, late September');
    await page.getByLabel('Description').fill('Soft layers and flat shoes');
    await step('Close', 'Discard your changes?', 'unsaved text');
    await shopper.button('Keep editing').click();
    await step('Create', 'Done', 'collect sheet');
    await shopper.button('Done').click();
    await shopper.button('Add scan to a collection').click();
    await page.getByRole('checkbox').click();
    await shopper.button('Done').click();

    await page.getByRole('link').first().click();
    await expect(
      page
        .frameLocator('iframe')
        .getByText(/sample/i)
        .first(),
    ).toBeVisible();
    await see('browser');
    await page.route((await page.locator('iframe').getAttribute('src'))!, refuse(404, 'not_found'));
    await shopper.back();
    await page.getByRole('link').first().click();
    await expect(shopper.text('This product may no longer be available')).toBeVisible();
    await see('dead link');
    await shopper.back();

    await step(/^Item 2 on the photo/, 'Shop the look', 'result, second item');
    await page.getByRole('slider').click({ position: { x: 2, y: 22 } });
    await expect(shopper.text('No matches in budget').first()).toBeVisible();
    await see('result, nothing in budget');

    await shopper.back();
    await shopper.tab('Saved').click();
    await see('favourites');
    await step('Collections', '2 items', 'collections');
    await step(/^Long weekend/, 'Looks', 'collection');
    await step('Delete collection', 'Your favourites stay saved', 'delete collection');
  },

  async comparing(shopper, see) {
    const { page } = shopper;
    const step = stepper(shopper, see);
    await shopper.signIn();
    await shopper.scan('looks/boardwalk.jpg');
    await step(/^Compare/, 'Use this one', 'compare');
    await step('Use this one', 'Undo pick', 'compare, picked');
    await step('More like this', /^(More like (?!this)|Nothing more like this)/, 'compare, more like this');
    await page.route(/\/products\/[\w-]+$/, (route) => route.fulfill({ json: { available: false } }));
    await step('Not for me', 'This product may no longer be available', 'compare, hidden and gone');
    await page.context().setOffline(true);
    await step('Undo', /as last seen/, 'compare, offline');
    await page.context().setOffline(false);
    await shopper.button('Close').click();

    await step(/^Colour/, 'In another colour', 'colour sheet');
    await shopper.button('Close').click();
    await step(/^Length/, 'Above the knee', 'length sheet');
    const seen = Promise.withResolvers<void>();
    await page.route('**/items/*', (route) => seen.promise.then(() => route.continue()), { times: 1 });
    await page.getByRole('radio', { checked: false }).first().click();
    await expect(shopper.button(/, searching$/)).toBeVisible();
    await see('result, chip searching');
    seen.resolve();
    await expect(shopper.button('Undo')).toBeVisible({ timeout: 30_000 });
    await see('result, steered');
  },

  async 'whole look'(shopper, see) {
    const { page } = shopper;
    const step = stepper(shopper, see);
    const strip = /See your look$/;
    await shopper.signIn();
    await shopper.scan('looks/lighthouse.jpg');
    await step('Set sizes', 'Your sizes', 'sizes sheet');
    await shopper.button(/^Outerwear/).click();
    await step('M', 'S/M/L', 'sizes sheet, open');
    await step('Save', /^(Size M|Check size)/, 'result, with a size');
    await step('Whole look', / in total$/, 'whole look');
    await step(strip, 'Save as a collection', 'your look');
    await shopper.text(/may earn a commission/).scrollIntoViewIfNeeded();
    await see('your look, lower half');
    await step('Save as a collection', 'New collection', 'your look, naming');
    await shopper.button('Create').click();
    await step('Open collection', 'Looks', 'saved look');
    await shopper.back();
    await shopper.back();

    await step(/in total$/, 'Most to spend in total', 'total sheet');
    await page.getByRole('textbox').fill('4');
    await step('Fit the look', 'Nothing fits this total', 'whole look, nothing fits');
    await shopper
      .button(/^Compare/)
      .first()
      .click();
    await shopper.button('Use this one').click();
    await step('Close', /^Your picks are/, 'whole look, over');
    await page.context().setOffline(true);
    await step(strip, 'Not in this look', 'your look, offline');
    await shopper.back();
    await step('Back', 'Recent scans', 'home, with a look');
    await page.context().setOffline(false);

    // The sample shops never change, so the replies are made to say that they have.
    await page.route(/\/entries\?/, async (route) => {
      const json = await (await route.fetch()).json();
      Object.assign(json.items[0], { available: false, today: null });
      json.items[1].today.price -= 10;
      await route.fulfill({ json });
    });
    await page.route(isScan, async (route) => {
      const json = await (await route.fetch()).json();
      Object.assign(json.items[0], { matches: [], options: [], emptiedBy: ['size', 'country'] });
      Object.assign(json.items[1], { matches: [], options: [] });
      const [{ itemId, match }] = json.look.picks;
      const look = { ...json.look, picks: [], lost: [{ itemId, productId: match.id, title: match.title }] };
      await route.fulfill({ json: { ...json, look } });
    });
    await shopper.restart();
    await shopper.all('scan-row').click();
    await shopper.button('Change country').scrollIntoViewIfNeeded();
    await see('result, hidden by settings');
    await shopper.all('item-row').nth(1).click();
    await shopper.button('Search the web').scrollIntoViewIfNeeded();
    await see('result, nothing close');
    await shopper.back();
    await shopper.tab('Saved').click();
    await shopper.button('Collections').click();
    await shopper.all('collection-row').click();
    await shopper.button(/^Find similar/).scrollIntoViewIfNeeded();
    await see('collection, prices today');
    await step(/^Find similar/, /% match|similar to show|in budget/, 'similar finds');
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  async pointing(shopper, see) {
    const step = stepper(shopper, see);
    await shopper.signIn();
    await shopper.scan(await twoFriends());
    await see('result, two people');
    await step(/more person/, 'Shop someone else', 'photo, two people');
    await step(/^Read the outfit/, /^(Shop this|See why)/, 'photo, chosen item');
    await step('Zoom in', 'Your photo', 'photo, zoomed');
    await step(/^Edit /, /^The same, in/, 'correction sheet');
    await step('Something else', 'Necklace', 'correction sheet, every kind');
    await step('Box it anew', 'Drag a new box around it', 'photo, boxing anew');
    await shopper.back();
    await shopper.button(/^Edit /).click();
    await step('Remove item', / removed$/, 'item removed');
  },

  async 'product link'(shopper, see, postSite) {
    const step = stepper(shopper, see);
    await shopper.signIn();
    await shopper.button('Paste link').click();
    await shopper.page.getByRole('textbox').fill(`${postSite}/shop/sweater`);
    await shopper.button('Preview').click();
    await step('Analyse', /^Save \$/, 'result, with the original');
    await shopper.text('Also in this photo').scrollIntoViewIfNeeded();
    await see('result, also in this photo');
    await shopper.back();
    await shopper.button('Paste link').click();
    await shopper.page.getByRole('textbox').fill(`${postSite}/shop/edit`);
    await shopper.button('Preview').click();
    await step('Analyse', 'Which piece is it?', 'result, which piece');
  },

  async sharing(shopper, see, postSite) {
    const { page } = shopper;
    const step = stepper(shopper, see);
    await shopper.signIn();
    await step('Paste link', 'Preview', 'paste link');
    await page.getByRole('textbox').fill(`${postSite}/p/private`);
    await step('Preview', 'Pick a photo', 'paste link, unreadable');
    await page.getByRole('textbox').fill(`${postSite}/p/beach`);
    await step('Preview', 'Analyse', 'paste link, preview');

    await shopper.restart(`/?share=${postSite}/p/private`);
    await expect(shopper.button('Pick a photo')).toBeVisible();
    await see('share, unreadable');
    await shopper.button('Discard').click();
    await expect(shopper.button('Take photo')).toBeVisible();
    await shopper.restart(`/?share=${postSite}/p/beach`);
    await expect(page.getByRole('img', { name: 'Preview of the shared post' })).toBeVisible();
    await see('share');
    await page.context().setOffline(true);
    await step('Analyse', 'Pending', 'home, pending share');
    await step(/^Pending/, 'Cancel', 'pending share');
  },

  async profile(shopper, see) {
    const step = stepper(shopper, see);
    await shopper.signIn();
    await shopper.tab('Profile').click();
    await see('profile');
    await step(/^Budget/, 'Budget per item', 'budget sheet');
    await shopper.button('Close').click();
    await step(/^Deliver to/, 'Search countries', 'country sheet');
    await shopper.button('Close').click();
    await step(/^Show first/, 'Nothing is hidden', 'categories sheet');
    await shopper.button('Close').click();
    await step('Clear history', 'Clear your history?', 'clear history');
    await shopper.button('Cancel').click();
    await shopper.button('Delete account').scrollIntoViewIfNeeded();
    await see('profile, lower half');
    await step('Delete account', 'Delete your account?', 'delete account');
    await shopper.setStatus('expired');
    await shopper.restart();
    await shopper.tab('Profile').click();
    await expect(shopper.text('Expired')).toBeVisible();
    await see('profile, expired');
    await step('See plans', 'Subscribe', 'paywall, expired');
  },
};
