import assert from 'node:assert/strict';
import { test } from 'node:test';
import { outfitProcess } from '../testing/outfitProcess.ts';
import { dataPath, needsData } from '../testing/sharedData.ts';
import { openFirstDay } from './testing/openFirstDay.ts';

test('with no shop at all, outfit scan finds the very dress within --max', { skip: needsData }, async () => {
  await using day = await openFirstDay();
  const scan = async (options, settings = {}) => {
    const args = ['scan', dataPath('looks', 'boardwalk.jpg'), ...options];
    const ended = await outfitProcess(args, { ...day.environment, ...settings }).ended;
    assert.equal(ended.code, 0, ended.stderr);
    return ended;
  };

  const { stdout, stderr } = await scan(['--max', '130', '--json']);
  const { matches } = JSON.parse(stdout).items.find(({ category }) => category === 'dress');
  assert.match(matches[0].sku, /^venia-vd04-/);
  assert.ok(matches.every(({ displayPrice }) => displayPrice.amount <= 130));
  assert.equal((await fetch(matches[0].productUrl)).status, 200);
  assert.doesNotMatch(stderr, /catalogue is empty/);

  const calls = day.service.requests.length;
  const keyless = await scan([], { CHANNEL3_API_KEY: '' });
  assert.doesNotMatch(keyless.stdout, /Felicia/);
  assert.match(keyless.stderr, /catalogue is empty/);
  assert.match((await scan(['--max', '130'])).stdout, /Felicia/);
  assert.equal(day.service.requests.length, calls);

  await day.passSixHours();
  day.service.setFault({ status: 500 });
  const failed = await scan(['--max', '130']);
  assert.match(failed.stdout, /More shops could not be reached/);
  assert.doesNotMatch(failed.stdout, /Nothing close yet|Felicia/);
});
