import type { Page } from '@playwright/test';
import axe from 'axe-core';

async function axeFaults(page: Page): Promise<string[]> {
  // Loading axe takes as long as running it, so a page keeps it from one screen to the next.
  for (const frame of page.frames())
    if (await frame.evaluate('!window.axe')) await frame.evaluate(axe.source);
  const violations: axe.Result[] = await page.evaluate(
    "axe.run({ resultTypes: ['violations'] }).then(({ violations }) => violations)",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
}

/** What axe does not ask for: targets of 44 points, and nothing past the screen's edge. */
const layoutFaults = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const controls =
      'button, input, textarea, [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider]';
    const shown = [...document.querySelectorAll(`#root :is(${controls}, [dir=auto])`)].filter(
      (element) =>
        element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]'),
    );
    return shown.flatMap((element) => {
      const { width, height, left, right } = element.getBoundingClientRect();
      const name = element.getAttribute('aria-label') ?? element.textContent;
      // On a photo crowded with items the numbers are smaller; each item's row is its full-size target.
      const small =
        element.matches(controls) &&
        !element.matches('[data-testid=item-box]') &&
        Math.min(width, height) < 43.5;
      return [
        ...(small ? [`target of ${width}×${height}: ${name}`] : []),
        ...(left < -0.5 || right > innerWidth + 0.5 ? [`cut off: ${name}`] : []),
      ];
    });
  });

/** Longer than any fade, and far shorter than a notice stays. */
const FADE_MS = 600;

export async function accessibilityFaults(page: Page): Promise<string[]> {
  const look = async (): Promise<string[]> => [...(await axeFaults(page)), ...(await layoutFaults(page))];
  if ((await look()).length === 0) return [];
  // A notice that is still fading in lacks contrast.
  await page.waitForTimeout(FADE_MS);
  return look();
}
