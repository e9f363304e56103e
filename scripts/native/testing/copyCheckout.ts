import assert from 'node:assert/strict';
import { cpSync, mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { TestContext } from 'node:test';
import { Checkout } from '../Checkout.ts';

export const project = new Checkout(join(import.meta.dirname, '../../..'));

const COPIED = [
  '{ios,android,assets}/**/*.*',
  'ios/{Podfile,.xcode.env}',
  '{app,package}.json',
  '*.config.cjs',
  'src/utils/api/config.ts',
  'src/utils/device/NativeOutfitFiles.ts',
];

export class Copy extends Checkout {
  write(file: string, content: string): void {
    mkdirSync(dirname(this.path(file)), { recursive: true });
    writeFileSync(this.path(file), content);
  }

  replace(file: string, from: string | RegExp, to: string): void {
    const changed = this.read(file).replace(from, to);
    assert.notEqual(changed, this.read(file), `${file} does not contain ${from}`);
    this.write(file, changed);
  }

  remove(file: string): void {
    rmSync(this.path(file), { recursive: true });
  }
}

/** A copy of the native projects to break, removed when the test ends. It shares the installed packages. */
export function copyCheckout(t: TestContext): Copy {
  const copy = new Copy(realpathSync(mkdtempSync(join(tmpdir(), 'outfit-broken-'))));
  t.after(() => rmSync(copy.root, { recursive: true }));
  for (const file of COPIED.flatMap((pattern) => project.find(pattern))) {
    cpSync(project.path(file), copy.path(file), { recursive: true });
  }
  symlinkSync(project.path('node_modules'), copy.path('node_modules'));
  return copy;
}
