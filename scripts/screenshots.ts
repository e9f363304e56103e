// Makes the README's pictures: npm run screenshots [-- the address of a running demo]
import { resolve } from 'node:path';
import sharp from 'sharp';
import { screensBrowser } from '../e2e/screensBrowser.ts';
import type { Shopper } from '../e2e/testing/Shopper.ts';

const FOLDER = resolve(import.meta.dirname, '../docs/screenshots');
const WIDTH = 520;

async function shoot({ page }: Shopper, name: string): Promise<void> {
  await page.mouse.move(0, 0);
  await page.waitForLoadState('networkidle');
  // The pictures of cards that have just appeared.
  await page.waitForTimeout(1500);
  const file = resolve(FOLDER, `${name}.webp`);
  await sharp(await page.locator('#root').screenshot())
    .resize(WIDTH)
    .webp({ quality: 82 })
    .toFile(file);
  console.log(file);
}

async function shootTheLook(shopper: Shopper): Promise<void> {
  await shopper.button('Whole look').click();
  await shopper.button(/in total$/).click();
  await shopper.page.getByRole('textbox').fill('250');
  await shopper.button('Fit the look').click();
  await shopper.all('look-strip').click();
  await shoot(shopper, 'look');
  await shopper.back();
}

async function shootCompare(shopper: Shopper): Promise<void> {
  await shopper
    .button(/^Compare/)
    .first()
    .click();
  // The click has scrolled the page behind the sheet.
  await shopper.page
    .getByRole('img', { name: 'Your photo', exact: true, includeHidden: true })
    .scrollIntoViewIfNeeded();
  await shoot(shopper, 'compare');
  await shopper.button('Close').click();
}

await using browser = await screensBrowser(process.argv[2]?.replace(/\/$/, ''));
const shopper = await browser.newShopper({ deviceScaleFactor: 2, reducedMotion: 'reduce' });

await shopper.page.goto(shopper.url);
await shopper.button('Continue with Apple').waitFor();
await shoot(shopper, 'welcome');

await shopper.signIn('trial', { style: 'fair_quality', department: 'women' });
for (const look of ['boardwalk', 'lighthouse', 'beach']) {
  await shopper.scan(`looks/${look}.jpg`);
  await shopper
    .button(/^Save /)
    .first()
    .click();
  if (look === 'boardwalk') await shoot(shopper, 'result');
  if (look === 'beach') await shootCompare(shopper);
  await shopper.button(/^Item 2 on the photo/).click();
  if (await shopper.button(/^Save /).count())
    await shopper
      .button(/^Save /)
      .first()
      .click();
  if (look === 'lighthouse') await shootTheLook(shopper);
  await shopper.back();
}
await shoot(shopper, 'home');

await shopper.page.emulateMedia({ colorScheme: 'dark' });
await shopper.tab('Saved').click();
await shoot(shopper, 'saved');
