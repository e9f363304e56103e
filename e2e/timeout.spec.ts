import { SCAN_DEADLINE_MS } from '../core/limits.ts';
import { startClaudeStandIn, type ClaudeStandIn } from '../server/demo/claudeStandIn.ts';
import { needsData } from '../server/testing/sharedData.ts';
import { startDemo, type Demo } from '../server/testing/startDemo.ts';
import { DEMO_START_MS, expect, test } from './testing/fixtures.ts';
import { Shopper } from './testing/Shopper.ts';

// These need an analysis that never ends, so they have a server of their own that asks a stand-in for Claude.
let claude: ClaudeStandIn;
let demo: Demo;

test.skip(Boolean(needsData), needsData || undefined);
test.beforeAll(async () => {
  test.setTimeout(DEMO_START_MS);
  claude = await startClaudeStandIn();
  demo = await startDemo(claude.environment);
});
test.beforeEach(() => {
  claude.requests.length = 0;
  claude.fault = 'hang';
});
test.afterAll(() => Promise.all([demo?.stop(), claude?.close()]));

test('acceptance 11: a scan that times out is marked failed, and Retry reruns it with the same image', async ({
  page,
}) => {
  const shopper = new Shopper(page, demo.url);
  await shopper.signIn();
  await shopper.pick('looks/beach.jpg');
  await expect(shopper.button('Retry')).toBeVisible({ timeout: SCAN_DEADLINE_MS + 5000 });
  const scans = async () => (await shopper.api('GET', '/scans')).items;
  await expect.poll(scans).toMatchObject([{ status: 'failed', errorCode: 'timeout' }]);
  const [failed] = await scans();

  claude.fault = null;
  await shopper.button('Retry').click();
  await shopper.seesResult();
  expect(await scans()).toMatchObject([{ id: failed.id, status: 'done' }]);
  expect(claude.requests.length).toBeGreaterThan(1);
  expect(claude.requests.at(-1)?.image).toEqual(claude.requests[0]?.image);
});

test('Cancel stops a scan on the phone and on the server', async ({ page }) => {
  const shopper = new Shopper(page, demo.url);
  await shopper.signIn();
  await shopper.pick('looks/beach.jpg');
  await expect.poll(() => claude.requests.length).toBe(1);
  await shopper.button('Cancel').click();

  await expect(shopper.all('scan-row')).toContainText('Cancelled');
  await expect
    .poll(async () => (await shopper.api('GET', '/scans')).items)
    .toMatchObject([{ status: 'cancelled' }]);
});

test('while Claude is silent, the first lookalikes show and can be hearted', async ({ page }) => {
  const shopper = new Shopper(page, demo.url);
  await shopper.signIn();
  await shopper.pick('looks/beach.jpg');
  await shopper
    .all('first-match')
    .first()
    .getByRole('button', { name: /^Save/ })
    .click({ timeout: SCAN_DEADLINE_MS });
  await expect.poll(async () => (await shopper.api('GET', '/favourites')).items).toHaveLength(1);
  expect((await shopper.api('GET', '/scans')).items).toMatchObject([{ status: 'analysing' }]);
  await shopper.button('Cancel').click();
});
