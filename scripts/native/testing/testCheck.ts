import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { copyCheckout, type Copy } from './copyCheckout.ts';

type Fault = [name: string, breakCopy: (copy: Copy) => void, message: RegExp];

/** A check must pass an intact copy, and name the fault in each broken one. */
export function testCheck(check: (copy: Copy) => unknown, faults: Fault[]): void {
  describe(check.name, () => {
    test('passes an intact copy', (t) => assert.doesNotReject(async () => check(copyCheckout(t))));

    for (const [fault, breakCopy, message] of faults) {
      test(`fails on ${fault}`, async (t) => {
        const copy = copyCheckout(t);
        breakCopy(copy);
        await assert.rejects(async () => check(copy), message);
      });
    }
  });
}

export const replace = (file: string, from: string | RegExp, to: string) => (copy: Copy) =>
  copy.replace(file, from, to);
export const remove = (file: string) => (copy: Copy) => copy.remove(file);

export const PBXPROJ = 'ios/OutfitFinder.xcodeproj/project.pbxproj';
export const INFO_PLIST = 'ios/OutfitFinder/Info.plist';
export const GRADLE = 'android/app/build.gradle';
export const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const KOTLIN = 'android/app/src/main/java/com/outfitshoppingfinder/app';
