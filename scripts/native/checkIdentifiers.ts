import assert from 'node:assert/strict';
import { posix } from 'node:path';
import type { Checkout } from './Checkout.ts';
import { readXcodeTargets } from './readXcodeTargets.ts';

const GRADLE = 'android/app/build.gradle';

/** `values` maps each place to what it says. */
function agree(subject: string, values: Record<string, unknown>): void {
  const places = Object.entries(values).map(([place, value]) => `\n  ${place}: ${value}`);
  assert.ok(new Set(Object.values(values).map(String)).size === 1, `${subject} differs:${places.join('')}`);
}

/** Names that several files repeat, and that no compiler compares. */
export function checkIdentifiers(checkout: Checkout): void {
  const { app, extension } = readXcodeTargets(checkout);
  const inPlists = (setting: string, key: string): Record<string, unknown> =>
    Object.fromEntries(
      [app, extension].map((target) => [
        target.setting(setting),
        checkout.plist(`ios/${target.setting(setting)}`)[key],
      ]),
    );
  const inFiles = (files: string, pattern: RegExp): Record<string, string> =>
    Object.fromEntries(checkout.find(files).map((file) => [file, checkout.capture(file, pattern)]));

  const appId = app.setting('PRODUCT_BUNDLE_IDENTIFIER');
  agree('The app id', {
    [app.name]: appId,
    [`the prefix of ${extension.name}`]: posix.parse(extension.setting('PRODUCT_BUNDLE_IDENTIFIER')).name,
    ...inFiles(GRADLE, /applicationId "(.+)"/),
  });
  agree('The Kotlin package', {
    ...inFiles(GRADLE, /namespace "(.+)"/),
    ...inFiles('android/app/src/**/*.kt', /^package (\S+)/),
  });
  agree('The App Group', {
    'from the app id': `group.${appId}`,
    ...inPlists('CODE_SIGN_ENTITLEMENTS', 'com.apple.security.application-groups'),
    ...inFiles('ios/Shared/ShareInbox.swift', /appGroup = "(.+)"/),
  });
  agree('The root component', {
    ...inFiles('app.json', /"name": "(.+)"/),
    ...inFiles('ios/OutfitFinder/SceneDelegate.swift', /withModuleName: "(.+)"/),
    ...inFiles('android/app/src/**/MainActivity.kt', /getMainComponentName\(\): String = "(.+)"/),
  });
  agree('The display name', {
    ...inFiles('app.json', /"displayName": "(.+)"/),
    ...inPlists('INFOPLIST_FILE', 'CFBundleDisplayName'),
    ...inFiles('android/app/src/main/res/values/strings.xml', /"app_name">(.+?)</),
  });
  agree('The entry file', {
    expected: 'index.ts',
    ...inFiles('ios/.xcode.env', /^export ENTRY_FILE=(\S+)/m),
    ...inFiles(GRADLE, /entryFile = file\("\.\.\/\.\.\/(.+)"\)/),
  });
  // App Store Connect wants an extension's numbers to be those of its app.
  for (const key of ['MARKETING_VERSION', 'CURRENT_PROJECT_VERSION']) {
    agree(key, { [app.name]: app.setting(key), [extension.name]: extension.setting(key) });
  }
}
