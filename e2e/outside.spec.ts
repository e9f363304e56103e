import { freePort } from '../server/cli/freePort.ts';
import { openFirstDay } from '../server/outside/testing/openFirstDay.ts';
import { outfitProcess, untilHealthy } from '../server/testing/outfitProcess.ts';
import { expect, test } from './testing/fixtures.ts';
import { Shopper } from './testing/Shopper.ts';

const DRESS = 'Felicia Maxi Dress';
/** For a search and its twenty pictures. */
const FILLING = { timeout: 90_000 };

test('with no shop at all a shopper finds the very dress, saves it, and opens it after six hours', async ({
  page,
}) => {
  test.slow();
  await using day = await openFirstDay();
  await using running = new AsyncDisposableStack();
  const PORT = String(await freePort());
  const shopper = new Shopper(page, `http://127.0.0.1:${PORT}`);
  async function startDemo() {
    const demo = running.adopt(
      outfitProcess(['demo'], { ...day.environment, PORT }),
      async (it) => void (await it.stop()),
    );
    await untilHealthy(shopper.url, demo);
    return demo;
  }

  const demo = await startDemo();
  await shopper.signIn();
  day.service.setFault({ status: 500 });
  await shopper.pick('looks/boardwalk.jpg');
  await expect(shopper.text('More shops could not be reached').first()).toBeVisible(FILLING);
  await expect(shopper.text('Nothing close yet')).toHaveCount(0);

  day.service.setFault(null);
  await shopper.button('Try again').first().click();
  await expect(shopper.text('Searching more shops').first()).toBeVisible();
  await expect(shopper.text('Searching more shops')).toHaveCount(0, FILLING);
  await expect(shopper.all('product-title').first()).toHaveText(DRESS);
  expect(Math.max(...(await shopper.prices()))).toBeLessThanOrEqual(150);
  await shopper.button(`Save ${DRESS}`).first().click();
  await expect.poll(async () => (await shopper.api('GET', '/favourites')).items).toHaveLength(1);

  const asked = day.service.searches.length;
  const slider = (await page.getByRole('slider').boundingBox())!;
  await page.mouse.move(slider.x + slider.width / 2, slider.y + slider.height / 2);
  await page.mouse.down();
  await page.mouse.move(slider.x, slider.y + slider.height / 2, { steps: 10 });
  await page.mouse.up();
  await expect(shopper.button('Search more shops')).toBeVisible();
  expect(day.service.searches).toHaveLength(asked);

  await page.goto('about:blank');
  await demo.stop();
  await day.passSixHours();
  await startDemo();
  expect((await shopper.api('GET', '/favourites')).items).toMatchObject([{ unchecked: true }]);
  await shopper.restart();
  await shopper.tab('Saved').click();
  await expect(shopper.all('product-title')).toHaveText([DRESS]);
  await shopper.all('product-title').click();
  const [shop] = await Promise.all([
    page.context().waitForEvent('page'),
    shopper.button('Open the shop').click(),
  ]);
  await expect(shop.getByText('This is a sample product')).toBeVisible();
  expect(day.service.searches).toHaveLength(asked);
});
