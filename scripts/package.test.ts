import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { dataPath, needsData } from '../server/testing/sharedData.ts';
import { writeSmallShops } from '../server/testing/smallShops.ts';

const checkout = resolve(import.meta.dirname, '..');
const scratch = await mkdtemp(join(tmpdir(), 'outfit-'));
after(() => rm(scratch, { recursive: true, force: true }));

// npm passes this checkout's configuration down, and a user's install has none of it.
const OURS =
  /^(npm_(config_(ignore_scripts|local_prefix|loglevel)|package_.*)|ONNXRUNTIME_.*|ANTHROPIC_.*|DATABASE_URL|S3_.*)$/;
const plain = Object.fromEntries(Object.entries(process.env).filter(([name]) => !OURS.test(name)));
const run = async (cwd, command, ...args) =>
  (await promisify(execFile)(command, args, { cwd, env: { ...plain, OUTFIT_HOME: join(cwd, 'home') } }))
    .stdout;

/** In a copy, since packing builds the browser's files anew, which other tests may be serving. */
async function pack() {
  const copy = join(scratch, 'checkout');
  const files = await run(checkout, 'git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard');
  for (const file of files.split('\0').filter((file) => file && existsSync(join(checkout, file))))
    await cp(join(checkout, file), join(copy, file), { preserveTimestamps: true });
  await symlink(join(checkout, 'node_modules'), join(copy, 'node_modules'));
  return (await run(copy, 'npm', 'run', '-s', 'pack:server')).trim();
}

const sources = {
  'the package': pack,
  'a git URL': async () => `git+${pathToFileURL(checkout)}`,
};

// One folder for both, since they have the same dependencies, and those are slow to install.
const folder = join(scratch, 'project');
await mkdir(folder);
await writeFile(join(folder, 'package.json'), '{}');

for (const [name, source] of Object.entries(sources)) {
  test(`installed from ${name}, outfit imports a shop and finds matches`, { skip: needsData }, async () => {
    for (const earlier of ['node_modules/outfit-shopping-finder', 'home'])
      await rm(join(folder, earlier), { recursive: true, force: true });
    await run(folder, 'npm', 'install', '--no-audit', await source());

    assert.ok(!existsSync(join(folder, 'node_modules/react-native')));
    assert.ok(existsSync(join(folder, 'node_modules/outfit-shopping-finder/dist/web/index.html')));
    const { packages } = JSON.parse(await readFile(join(folder, 'package-lock.json'), 'utf8'));
    assert.deepEqual(
      Object.keys(packages).filter((path) => packages[path].hasInstallScript),
      [],
    );

    await writeSmallShops(folder);
    const feed = join(folder, 'venia/feed.xml');
    const lines = (await readFile(feed, 'utf8')).split('\n');
    await writeFile(
      feed,
      lines.filter((line) => !line.startsWith('<item>') || />(vsw05|vp04)</.test(line)).join('\n'),
    );

    const outfit = (...args) => run(folder, join(folder, 'node_modules/.bin/outfit'), ...args);
    await outfit('shops', 'add', 'venia/feed.xml', '--name', 'Venia');
    const { items } = JSON.parse(await outfit('scan', dataPath('looks/beach.jpg'), '--json'));
    assert.ok(items.some(({ matches }) => matches[0]?.retailer === 'Venia'));
  });
}
