import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { outfitProcess } from '../server/testing/outfitProcess.ts';
import { startDemo, type Demo } from '../server/testing/startDemo.ts';
import { test as base, DEMO_START_MS, expect } from './testing/fixtures.ts';
import { Shopper } from './testing/Shopper.ts';

const PHOTO = 'looks/lighthouse.jpg';
const SIZED = { top: 'Tops', bottom: 'Bottoms', outerwear: 'Outerwear' };

async function outfit({ environment }: Demo, ...args: string[]): Promise<string> {
  const { code, stdout, stderr } = await outfitProcess(args, environment).ended;
  expect(code, stderr).toBe(0);
  return stdout;
}

/** Venia's products in two sizes. S always costs $5, so a look that passed over the size would show it. */
async function addSizedShop(demo: Demo): Promise<void> {
  const { OUTFIT_SAMPLES, OUTFIT_HOME } = demo.environment;
  const folder = join(OUTFIT_HOME!, 'sized');
  await cp(join(OUTFIT_SAMPLES!, 'venia'), folder, { recursive: true });
  const inSize = (item: string, size: string, price: (dollars: number) => number) =>
    item
      .replace('</g:id>', `-${size}</g:id><g:size>${size}</g:size>`)
      .replace('</g:link>', `?size=${size}</g:link>`)
      .replace(/(?<=<g:price>)[\d.]+/, (dollars) => price(Number(dollars)).toFixed(2));
  const feed = (await readFile(join(folder, 'feed.xml'), 'utf8')).replace(
    /<item>.*<\/item>/g,
    (item) => inSize(item, 'S', () => 5) + inSize(item, 'M', (dollars) => Math.round(dollars * 0.6)),
  );
  await writeFile(join(folder, 'feed.xml'), feed);
  await outfit(demo, 'shops', 'add', join(folder, 'feed.xml'), '--name', 'Venia in sizes');
}

// A real shop replaces the samples, so this test has a server of its own.
const test = base.extend({
  demo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from its first parameter
    async ({}, use) => {
      const demo = await startDemo({ OUTFIT_DETECTOR: 'local' });
      await addSizedShop(demo)
        .then(() => use(demo))
        .finally(demo.stop);
    },
    { scope: 'worker', timeout: DEMO_START_MS },
  ],
});

async function lookOf(shopper: Shopper): Promise<string[]> {
  await expect(shopper.all('look-strip')).not.toContainText('Finding');
  await shopper.all('look-strip').click();
  await expect(shopper.all('look-pick').first()).toBeVisible();
  return [
    await shopper.all('look-total').innerText(),
    ...(await shopper.all('look-pick').allInnerTexts()),
    ...(await shopper.all('look-left-out').allInnerTexts()),
  ];
}

/** The app encodes a photo anew, which can move a match across a threshold. Returns where its copy will be. */
async function keepSentPhoto(page: Page): Promise<string> {
  const path = test.info().outputPath('sent.jpg');
  await page.exposeFunction('keepPhoto', (bytes: number[]) => writeFile(path, Buffer.from(bytes)));
  await page.addInitScript(() => {
    const { convertToBlob } = OffscreenCanvas.prototype;
    OffscreenCanvas.prototype.convertToBlob = async function (options) {
      const jpeg = await convertToBlob.call(this, options);
      await globalThis.keepPhoto([...new Uint8Array(await jpeg.arrayBuffer())]);
      return jpeg;
    };
  });
  return path;
}

const dollarsIn = (text: string): number => Number(/\$([\d.]+)/.exec(text)![1]);

test('a look for $150 in size M, with a swap and a skip, is the same after a restart and on a second phone', async ({
  browser,
  demo,
  page,
  shopper,
}) => {
  test.slow();
  const sentPhoto = await keepSentPhoto(page);
  await shopper.signIn();
  await shopper.scan(PHOTO);
  await shopper.button('Set sizes').click();
  for (const label of Object.values(SIZED)) {
    await page.getByRole('dialog').getByRole('button', { name: label }).click();
    await shopper.button('M').click();
  }
  await shopper.button('Save').click();
  await expect(shopper.all('product-card').first()).toContainText('Size M');
  await shopper.button('Whole look').click();
  await shopper.button(/in total$/).click();
  await page.getByRole('textbox').fill('150');
  await shopper.button('Fit the look').click();
  await expect(shopper.all('look-price')).toContainText('of $150');

  const sizes = Object.keys(SIZED).flatMap((category) => ['--size', `${category}=M`]);
  const options = ['--total', '150', '--max', '150', ...sizes, '--json'];
  const { look } = JSON.parse(await outfit(demo, 'scan', sentPhoto, ...options));
  expect(look.picks.length).toBeGreaterThan(1);
  expect(look.total).toBeLessThanOrEqual(150);
  for (const { match } of look.picks.filter(({ match }) => match.category in SIZED)) {
    expect(match).toMatchObject({ size: { label: 'M' }, productUrl: expect.stringMatching(/size=M$/) });
    expect(match.price).toBeGreaterThan(5);
  }
  await expect(shopper.all('look-price')).toHaveText(`$${look.total} of $150`);

  const other = shopper.all('product-card').filter({ hasNotText: 'In your look' }).first();
  const swapped = await other.getByTestId('product-title').innerText();
  await other.getByRole('button', { name: /^Compare/ }).click();
  await shopper.button('Use this one').click();
  await shopper.button('Close').click();
  await expect(shopper.all('pick-row')).toContainText('Your pick');
  await lookOf(shopper);
  const unwanted = shopper.all('look-pick').filter({ hasNotText: swapped }).first();
  await unwanted.getByRole('button', { name: /^Skip/ }).click();
  await shopper.button('Save as a collection').click();
  await shopper.button('Create').click();
  await shopper.back();

  const chosen = await lookOf(shopper);
  const [price, ...rows] = chosen;
  const picks = rows.filter((row) => row.startsWith('$'));
  expect(picks.reduce((sum, row) => sum + dollarsIn(row), 0)).toBe(dollarsIn(price));
  expect(dollarsIn(price)).toBeLessThanOrEqual(150);
  expect(picks.join()).toContain(swapped);
  expect(rows.join()).toContain('Skipped');
  const stored = async () => (await shopper.api('GET', '/collections')).items[0]?.entryCount;
  await expect.poll(stored).toBe(picks.length + 1);

  async function findsItSo(phone: Shopper) {
    await expect(phone.all('scan-row')).toContainText(price);
    await phone.all('scan-row').click();
    expect(await lookOf(phone)).toEqual(chosen);
    await phone.button('Open collection').click();
    await expect(phone.text(`Products · ${price} in all`)).toBeVisible();
  }

  await page.context().setOffline(true);
  await shopper.restart();
  await findsItSo(shopper);

  const session = await page.evaluate(() => localStorage.getItem('outfit.session')!);
  await using context = await browser.newContext();
  await context.addInitScript((signedIn) => localStorage.setItem('outfit.session', signedIn), session);
  const second = new Shopper(await context.newPage(), demo.url);
  await second.page.goto(demo.url);
  await findsItSo(second);
});
