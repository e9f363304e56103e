import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { withScratchFolder, type Checkout } from './Checkout.ts';

const HERMES_BUILDS: Record<string, string | undefined> = {
  'linux x64': 'linux64-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'darwin arm64': 'osx-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};
const machine = `${process.platform} ${process.arch}`;
const hermes = HERMES_BUILDS[machine];

/** Why bundles are not compiled on this machine, if they are not. */
export const noHermes = hermes ? false : `React Native ships no Hermes compiler for ${machine}`;

type IndexMap = { sections: { map: { sources: string[] } }[] };

const DEMO_MODULE = /(^|\/)core\/api\/demo\.ts$|\.web\.tsx?$/;

/** Builds a platform's release bundle as Xcode and Gradle do, looks for demo code in it, and compiles it. */
export function checkBundle(checkout: Checkout, platform: 'ios' | 'android'): Promise<void> {
  return withScratchFolder(async (folder) => {
    const bundle = join(folder, 'bundle.js');
    const sourceMap = join(folder, 'bundle.map');
    await checkout.reactNative(
      ...[
        'bundle',
        '--platform',
        platform,
        '--entry-file',
        'index.ts',
        '--dev',
        'false',
        '--minify',
        'false',
      ],
      ...['--bundle-output', bundle, '--sourcemap-output', sourceMap],
    );

    // Metro writes an index map, with a section per module.
    const { sections }: IndexMap = JSON.parse(await readFile(sourceMap, 'utf8'));
    const sources = sections.flatMap(({ map }) => map.sources);
    const demoModules = sources.filter((file) => !file.includes('node_modules') && DEMO_MODULE.test(file));
    assert.ok(demoModules.length === 0, `The ${platform} bundle holds demo code: ${demoModules.join(', ')}`);

    const route = /["'`}]\/demo\/[\w/]*/.exec(await readFile(bundle, 'utf8'));
    assert.ok(!route, `The ${platform} bundle names a demo route: ${route?.[0].slice(1)}`);

    if (!hermes) return;
    // -O0: the optimiser takes most of the time, and rejects no program.
    const compiler = checkout.path(`node_modules/hermes-compiler/hermesc/${hermes}`);
    await checkout.run(compiler, ['-emit-binary', '-O0', '-w', '-out', join(folder, 'bundle.hbc'), bundle]);
  });
}
