import { cp, mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { dataPath } from './sharedData.ts';

// Each of these feeds has one product a line. The groups named are those worn in the outdoor looks.
const SHOPS: { name: string; feed: string; keep: (line: string, index: number) => boolean }[] = [
  {
    name: 'venia',
    feed: 'feed.xml',
    keep: (line, index) => index % 4 === 0 || />(vsw05|vp04|vsw09|vd04)</.test(line),
  },
  { name: 'luma', feed: 'feed.tsv', keep: (_, index) => index % 12 === 0 },
  { name: 'thrift', feed: 'feed.csv', keep: (_, index) => index % 24 === 0 },
];

/** Writes about 200 of the sample products into `folder`, laid out as OUTFIT_SAMPLES expects. */
export async function writeSmallShops(folder: string): Promise<void> {
  for (const { name, feed, keep } of SHOPS) {
    await mkdir(join(folder, name, 'images'), { recursive: true });
    const kept: string[] = [];
    for (const [index, line] of (await readFile(dataPath('shops', name, feed), 'utf8'))
      .split('\n')
      .entries()) {
      const picture = /images\/[\w-]+\.jpg/.exec(line)?.[0];
      if (picture && !keep(line, index)) continue;
      if (picture) await cp(dataPath('shops', name, picture), join(folder, name, picture));
      kept.push(line);
    }
    await writeFile(join(folder, name, feed), kept.join('\n'));
  }
}
