import { accessibilityFaults } from './accessibilityFaults.ts';
import { TOURS } from './screensTour.ts';
import { expect, test } from './testing/fixtures.ts';

const PHONES = [
  { colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { colorScheme: 'dark', viewport: { width: 320, height: 640 } },
] as const;

for (const phone of PHONES) {
  test.describe(`${phone.colorScheme}, ${phone.viewport.width} px`, () => {
    // Without motion, no screen is judged halfway through a transition.
    test.use({ ...phone, contextOptions: { reducedMotion: 'reduce' } });

    for (const [name, tour] of Object.entries(TOURS)) {
      test(`${name}: no serious fault on any screen`, async ({ shopper, page, postSite }) => {
        const see = async (screen: string) => {
          // For a developer to look at.
          if (!process.env.CI) await page.screenshot({ path: test.info().outputPath(`${screen}.png`) });
          expect.soft(await accessibilityFaults(page), screen).toEqual([]);
        };
        await tour(shopper, see, postSite.url);
      });
    }
  });
}
