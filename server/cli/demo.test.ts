import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { outfitProcess } from '../testing/outfitProcess.ts';
import { dataPath, needsData } from '../testing/sharedData.ts';
import { startDemo } from '../testing/startDemo.ts';

describe('outfit demo', { skip: needsData }, () => {
  let demo;
  before(async () => (demo = await startDemo()));
  after(() => demo.stop());
  const outfit = (...args) => outfitProcess(args, demo.environment).ended;

  test('commands run inside it while it holds the database', async () => {
    const scan = await outfit('scan', dataPath('looks/beach.jpg'), '--max', '100', '--json');
    assert.equal(scan.code, 0, scan.stderr);
    const matches = JSON.parse(scan.stdout).items.flatMap((item) => item.matches);
    assert.ok(matches.length > 0 && matches.every(({ displayPrice }) => displayPrice.amount <= 100));
    assert.equal((await fetch(matches[0].imageUrl)).headers.get('content-type'), 'image/jpeg');

    const missing = await outfit('scan', dataPath('looks/absent.jpg'), '--json');
    assert.deepEqual([missing.code, JSON.parse(missing.stdout).status], [1, 'failed']);
  });

  test('a second demo on the same home is refused, and the first goes on', async () => {
    const second = await outfit('demo');
    assert.equal(second.code, 1);
    assert.match(second.stderr, /Another outfit process is using/);
    assert.equal((await fetch(`${demo.url}/health`)).status, 200);
  });

  test('it prints only its address, and stops cleanly', async () => {
    const { code, stdout } = await demo.stop();
    assert.deepEqual([code, stdout], [0, `Outfit Shopping Finder is at ${demo.url}\n`]);
  });
});
