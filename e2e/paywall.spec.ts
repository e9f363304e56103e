import { expect, test } from './testing/fixtures.ts';

for (const viewport of [
  { width: 320, height: 568 },
  { width: 375, height: 667 },
  { width: 360, height: 740 },
]) {
  test(`at ${viewport.width}×${viewport.height} the chosen plan is in sight, and a notice leaves Subscribe free`, async ({
    page,
    shopper,
  }) => {
    await page.setViewportSize(viewport);
    await shopper.signIn('expired');
    await shopper.button('Take photo').click();
    await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 0.99 });

    await shopper.button('Restore').click();
    const notice = (await shopper.text('No subscription to restore').boundingBox())!;
    const price = (await shopper.text('$39.99 a year').boundingBox())!;
    expect(notice.y + notice.height).toBeLessThan(price.y);
  });
}
