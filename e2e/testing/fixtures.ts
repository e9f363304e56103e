/* eslint-disable no-empty-pattern -- Playwright reads a fixture's needs from its first parameter */
import { test as base, expect } from '@playwright/test';
import type { LoopbackServer } from '../../server/testing/loopbackServer.ts';
import { needsData } from '../../server/testing/sharedData.ts';
import { startDemo, type Demo } from '../../server/testing/startDemo.ts';
import { Shopper } from './Shopper.ts';
import { startPostSite } from './startPostSite.ts';

/** The first start downloads the models and imports the sample shops. */
export const DEMO_START_MS = 15 * 60_000;

export const test = base.extend<
  { sampleData: void; shopper: Shopper },
  { postSite: LoopbackServer; demo: Demo }
>({
  // Per test: a skip inside a worker's fixture would report the later tests as passed.
  sampleData: [
    async ({}, use, testInfo) => {
      testInfo.skip(Boolean(needsData), needsData || undefined);
      await use();
    },
    { auto: true },
  ],

  postSite: [
    async ({}, use) => {
      const site = await startPostSite();
      await use(site);
      await site.close();
    },
    { scope: 'worker' },
  ],

  demo: [
    async ({ postSite }, use) => {
      const demo = await startDemo({ OUTFIT_DETECTOR: 'local', OUTFIT_FETCH_ALLOW: postSite.host });
      await use(demo);
      await demo.stop();
    },
    { scope: 'worker', timeout: DEMO_START_MS },
  ],

  async shopper({ page, demo }, use) {
    const crashes: Error[] = [];
    page.on('pageerror', (error) => crashes.push(error));
    await use(new Shopper(page, demo.url));
    expect(crashes).toEqual([]);
  },
});

export { expect };
