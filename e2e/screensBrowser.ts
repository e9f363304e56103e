import { chromium, type BrowserContextOptions } from '@playwright/test';
import config from '../playwright.config.ts';
import { startDemo } from '../server/testing/startDemo.ts';
import { Shopper } from './testing/Shopper.ts';

export interface AppBrowser extends AsyncDisposable {
  version: string;
  /** A fresh phone, not yet signed in. */
  newShopper(options?: BrowserContextOptions): Promise<Shopper>;
}

/** The tests' Chromium for a script, on the demo at `url`, or else on a small demo of its own. */
export async function screensBrowser(url?: string): Promise<AppBrowser> {
  const { launchOptions, viewport, locale } = config.use ?? {};
  await using opened = new AsyncDisposableStack();
  const address =
    url ??
    opened.adopt(await startDemo({ OUTFIT_DETECTOR: 'local' }), async (demo) => void (await demo.stop())).url;
  const browser = opened.use(await chromium.launch(launchOptions));
  const kept = opened.move();
  return {
    version: browser.version(),
    newShopper: async (options) =>
      new Shopper(await (await browser.newContext({ viewport, locale, ...options })).newPage(), address),
    [Symbol.asyncDispose]: () => kept.disposeAsync(),
  };
}
