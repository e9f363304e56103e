import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { addShop } from '../../catalogue/importing/importShop.ts';
import { BUNDLED_RATES } from '../../catalogue/rates/currentRates.ts';
import { findMatches } from '../../catalogue/search/findMatches.ts';
import { shopperWith } from '../../catalogue/search/testing/searchTerms.ts';
import { DRAWINGS } from '../../catalogue/shops.ts';
import { scratchFolder } from '../../catalogue/testing/feeds.ts';
import { openTestCatalogue } from '../../catalogue/testing/openTestCatalogue.ts';
import { analysePhoto } from '../../scans/worker/analysePhoto.ts';
import { dataPath, needsData } from '../../testing/sharedData.ts';
import { normalisePhoto } from '../../vision/normalisePhoto.ts';
import { writeStarterShop } from './starterShop.ts';

const { services, vision, run } = await openTestCatalogue();

test('a real outfit finds the drawings of its own kinds and colours', { skip: needsData }, async () => {
  const folder = await scratchFolder();
  await writeStarterShop(folder, ['top', 'bottom'], run.signal);
  // A part of the shop, since each picture takes the models a moment.
  const source = join(folder, 'feed.tsv');
  const lines = (await readFile(source, 'utf8')).split('\n');
  const kept = lines.filter((line) => /^(id|(beige|white|black) (sweater|trousers|shorts))\t/.test(line));
  await writeFile(source, kept.join('\n'));
  await addShop(run, { ...DRAWINGS, source });

  const photo = await normalisePhoto(await readFile(dataPath('looks/beach.jpg')));
  const detector = (view) => view.detect();
  const { items, version, queryVectors } = await analysePhoto(photo, {
    vision,
    detector,
    signal: run.signal,
  });
  async function best(category) {
    const query = {
      version,
      queryVectors: queryVectors[items.findIndex((item) => item.category === category)],
    };
    return (await findMatches(services, query, shopperWith(), BUNDLED_RATES)).matches[0]?.title;
  }
  assert.match(await best('top'), /^Drawing: (beige|white) sweater$/);
  assert.equal(await best('bottom'), 'Drawing: white trousers');
});
