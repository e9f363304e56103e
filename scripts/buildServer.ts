// Writes the package's server into dist/. Node strips no types under node_modules, so it ships as JavaScript.
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

const RUNTIME = join('node_modules', 'onnxruntime-node');
const RUNTIME_PLATFORMS = ['linux/x64', 'linux/arm64', 'darwin/arm64'];

process.chdir(resolve(import.meta.dirname, '..'));
for (const folder of ['server', 'core', 'node_modules'])
  rmSync(join('dist', folder), { recursive: true, force: true });

execFileSync('tsc', ['--project', 'server/tsconfig.build.json'], { stdio: ['ignore', 'inherit', 'inherit'] });

const isTestOrConfig = (path: string): boolean => /^(testing|tsconfig.*)$/.test(basename(path));
for (const file of globSync('server/**/*.!(ts)', { exclude: isTestOrConfig })) {
  if (!file.endsWith('.ts')) cpSync(file, join('dist', file));
}

// As a dependency, onnxruntime-node would download CUDA files from outside the registry when installed.
// So the package carries its code and its CPU binaries, without the install script.
for (const part of ['dist', ...RUNTIME_PLATFORMS.map((platform) => `bin/napi-v6/${platform}`)]) {
  cpSync(join(RUNTIME, part), join('dist', RUNTIME, part), { recursive: true });
}
const { name, version, main, license, repository } = JSON.parse(
  readFileSync(join(RUNTIME, 'package.json'), 'utf8'),
);
writeFileSync(
  join('dist', RUNTIME, 'package.json'),
  JSON.stringify({ name, version, main, license, repository }),
);
