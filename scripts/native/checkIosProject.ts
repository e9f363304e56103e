import assert from 'node:assert/strict';
import { posix } from 'node:path';
import { captures } from './captures.ts';
import type { Checkout } from './Checkout.ts';
import { readXcodeTargets, type XcodeTarget } from './readXcodeTargets.ts';

/** Copied into the app by its pod. */
const ICON_FONT =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

function checkFiles(checkout: Checkout, { name, sources, resources }: XcodeTarget): void {
  for (const file of [...sources, ...resources]) {
    assert.ok(checkout.has(file), `${name} builds ${file}, which does not exist`);
  }
  for (const file of checkout.find(`ios/{${name},Shared}/*.{swift,mm,xcassets,xcprivacy}`)) {
    assert.ok(sources.includes(file) || resources.includes(file), `${name} leaves out ${file}`);
  }
}

/** Names that are looked up only when the app runs: classes, colours, pictures and fonts. */
function checkNames(checkout: Checkout, target: XcodeTarget, podFonts: string[]): void {
  const plistFile = `ios/${target.setting('INFOPLIST_FILE')}`;
  const plist = checkout.plist(plistFile);
  const code = target.sources.map((file) => checkout.read(file)).join('\n');

  for (const name of captures(checkout.read(plistFile), /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g)) {
    assert.ok(code.includes(`class ${name}:`), `${plistFile} names the class ${name}, which is not compiled`);
  }

  const assets = target.resources.flatMap((file) => checkout.find(`${file}/*set`));
  const launchAssets = Object.values(plist.UILaunchScreen ?? {});
  for (const name of [...launchAssets, ...captures(code, /\(named: "(\w+)"\)/g)]) {
    assert.ok(
      assets.some((asset) => posix.parse(asset).name === name),
      `${target.name} uses the asset ${name}, which is in none of its catalogues`,
    );
  }
  for (const asset of assets) {
    for (const file of captures(checkout.read(`${asset}/Contents.json`), /"filename" ?: "(.+?)"/g)) {
      assert.ok(checkout.has(`${asset}/${file}`), `${asset} lacks ${file}`);
    }
  }

  const fonts = [...target.resources, ...podFonts].filter(
    (file) => file.endsWith('.ttf') && checkout.has(file),
  );
  assert.deepEqual(
    (plist.UIAppFonts as string[]).toSorted(),
    fonts.map((file) => posix.basename(file)).sort(),
    `UIAppFonts in ${plistFile} must list the fonts that ${target.name} ships`,
  );
}

function checkUsageStrings(checkout: Checkout, app: XcodeTarget): void {
  const plist = checkout.plist(`ios/${app.setting('INFOPLIST_FILE')}`);
  const permissions = checkout.capture('ios/Podfile', /^setup_permissions\(\[(.+?)\]\)/ms);
  for (const permission of captures(permissions, /'(\w+)'/g)) {
    const key = `NS${permission}UsageDescription`;
    assert.ok(plist[key], `The app asks for ${permission} without ${key}, so iOS would end it`);
  }
}

function checkTransport(checkout: Checkout, app: XcodeTarget): void {
  const plist = checkout.plist(`ios/${app.setting('INFOPLIST_FILE')}`);
  const allows = (plist.NSAppTransportSecurity ?? {}) as Record<string, boolean>;
  assert.ok(allows.NSAllowsArbitraryLoadsInWebContent, 'The web view would refuse http:// product links');
  assert.ok(!allows.NSAllowsArbitraryLoads, 'Only the web view may load http:// addresses');
}

export function checkIosProject(checkout: Checkout): void {
  const { app, extension } = readXcodeTargets(checkout);
  checkFiles(checkout, app);
  checkFiles(checkout, extension);
  checkNames(checkout, app, [ICON_FONT]);
  checkNames(checkout, extension, []);
  checkUsageStrings(checkout, app);
  checkTransport(checkout, app);
  assert.ok(app.dependencies.includes(extension.name), 'The app does not build the share extension');
  assert.ok(app.embedded.includes(`${extension.name}.appex`), 'The app does not embed the share extension');
  assert.ok(
    checkout.plist(`ios/${app.setting('CODE_SIGN_ENTITLEMENTS')}`)['com.apple.developer.applesignin'],
    'The app lacks the Sign in with Apple entitlement',
  );
}
